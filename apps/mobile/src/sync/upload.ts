import type { Attachment, ByteRange, HeldRanges, UploadProgress } from '@complaints/contracts';

import { filePart } from '../device/network/filePart';
import { serverAddress } from '../device/network/serverAddress';
import { sha256Hex } from '../device/storage/cipher';
import { countBytes, missingRanges } from '../domain/bytes';
import { asFailure, Failure } from '../domain/failure';
import { PATIENCE_MS } from '../domain/timing';
import { exchange, type Caller } from './exchange';
import { callJson } from './http';

// A cut loses the parts on their way, so they are small where the link is slow or was just cut.
const PART_BYTES = 64 * 1024;
const SMALL_PART_BYTES = 16 * 1024;
const CAUTIOUS_FOR_BYTES = 1024 * 1024;

/** One part travels while the other's answer does. */
const PARTS_AT_ONCE = 2;

const NOTHING: UploadProgress = { ranges: [], attachment: null };

export function uploadProgress(caller: Caller, id: string): Promise<UploadProgress> {
  return callJson<UploadProgress>(caller, 'GET', `/attachments/${id}/progress`).catch((error) =>
    asFailure(error).code === 'notFound' ? NOTHING : Promise.reject(error)
  );
}

type Upload = Readonly<{
  requestId: string;
  id: string;
  fileName: string;
  bytes: Uint8Array;
  /** An earlier try may have left some of it on the server. */
  resumed: boolean;
  /** Told how many of the bytes the server holds. */
  onProgress(heldBytes: number): void;
}>;

function sendPart(caller: Caller, upload: Upload, sha256: string, [start, end]: ByteRange) {
  const { requestId, id, fileName, bytes } = upload;
  const inParts = end - start < bytes.length && { offset: start, sizeBytes: bytes.length, sha256 };
  const body = new FormData();
  for (const [name, value] of Object.entries({ id, fileName, ...inParts })) {
    body.append(name, String(value));
  }
  body.append('file', filePart(bytes.subarray(start, end)));

  return exchange<Attachment | HeldRanges>(caller, async ({ headers, signal }) => {
    const url = `${serverAddress()}/requests/${requestId}/attachments`;
    const response = await fetch(url, { method: 'POST', headers, body, signal });
    return { status: response.status, answer: await response.json() };
  });
}

/** Sends what the server lacks of a file. It resolves once the server has accepted it whole. */
export async function uploadFile(caller: Caller, upload: Upload): Promise<void> {
  const { id, bytes, resumed, onProgress } = upload;
  const { ranges, attachment } = resumed ? await uploadProgress(caller, id) : NOTHING;
  if (attachment) return;
  const heldBefore = countBytes(ranges);
  onProgress(heldBefore);

  const sha256 = await sha256Hex(bytes);
  const missing = missingRanges(ranges, bytes.length);
  // A server that stopped before joining the parts does so at the next one.
  if (missing.length === 0) missing.push([0, 0]);
  let held = heldBefore;
  let slow = false;
  let outcome: 'accepted' | Failure | undefined;

  function takePart(small: boolean): ByteRange {
    const [start, end] = missing.shift()!;
    const partEnd = Math.min(end, start + (small ? SMALL_PART_BYTES : PART_BYTES));
    if (partEnd < end) missing.unshift([partEnd, end]);
    return [start, partEnd];
  }

  async function sendParts(_: unknown, sender: number) {
    // One sender starts small, which keeps the two out of step.
    for (let first = sender === 0; missing.length > 0 && !outcome; first = false) {
      const cautious = resumed && held - heldBefore < CAUTIOUS_FOR_BYTES;
      const part = takePart(first || slow || cautious);
      const sentAt = performance.now();
      // After a failure the other sender finishes its part, which would otherwise be wasted.
      const answer = await sendPart(caller, upload, sha256, part).catch(asFailure);
      const scaledMs = ((performance.now() - sentAt) * PART_BYTES) / countBytes([part]);
      slow = scaledMs > PATIENCE_MS * (2 / 3);
      if (answer instanceof Failure) outcome ??= answer;
      else if ('ranges' in answer) onProgress((held = Math.max(held, countBytes(answer.ranges))));
      else if (answer.id === id) outcome = 'accepted';
    }
  }

  await Promise.all(Array.from({ length: PARTS_AT_ONCE }, sendParts));
  if (outcome !== 'accepted') throw outcome ?? new Failure('unexpected');
}
