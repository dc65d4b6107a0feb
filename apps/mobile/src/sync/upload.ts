import type { Attachment, ByteRange, HeldRanges, UploadProgress } from '@complaints/contracts';

import { filePart } from '../device/network/filePart';
import { serverAddress } from '../device/network/serverAddress';
import { sha256Hex } from '../device/storage/cipher';
import { asFailure, Failure } from '../domain/failure';
import { exchange, type Caller } from './exchange';
import { callJson } from './http';
import { countBytes, missingRanges, moveInParts } from './parts';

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
  onLastPart(): void;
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
  let held = countBytes(ranges);
  onProgress(held);

  const sha256 = await sha256Hex(bytes);
  const missing = missingRanges(ranges, bytes.length);
  // A server that stopped before joining the parts does so at the next one, even an empty one.
  if (missing.length === 0) missing.push([0, 0]);
  const accepted = await moveInParts(missing, upload, async (part) => {
    const answer = await sendPart(caller, upload, sha256, part);
    if ('ranges' in answer) onProgress((held = Math.max(held, countBytes(answer.ranges))));
    return 'id' in answer && answer.id === id;
  });
  if (!accepted) throw new Failure('unexpected');
}
