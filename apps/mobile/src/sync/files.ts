import type { Attachment } from '@complaints/contracts';

import { serverAddress } from '../device/network/serverAddress';
import { downloadBytes, uploadBytes } from '../device/network/transfer';
import type { DraftFile } from '../domain/drafts';
import { exchange, type Caller } from './exchange';

type Watcher = Readonly<{ cancel?: AbortSignal; onProgress(fraction: number): void }>;

const SEND_BUFFER_BYTES = 512 * 1024;
const SLOWEST_BYTES_PER_MS = 16;

/** Progress counts bytes handed to the system, which a slow link is still sending afterwards. */
function drainingMs(handedBytes: number): number {
  return Math.min(handedBytes, SEND_BUFFER_BYTES) / SLOWEST_BYTES_PER_MS;
}

/** Whether an upload whose reply was lost did arrive, so that it need not be sent again. */
export function serverHasFile(caller: Caller, id: string, cancel: AbortSignal): Promise<boolean> {
  return exchange(
    caller,
    async ({ headers, signal }) => {
      const url = `${serverAddress()}/attachments/${id}`;
      const { ok } = await fetch(url, { method: 'HEAD', headers, signal });
      // A refusal has no body here. The upload that follows will meet it again, with its cause.
      return { status: 200, answer: ok };
    },
    cancel
  );
}

export function uploadAttachment(
  caller: Caller,
  upload: Readonly<{ requestId: string; file: DraftFile; bytes: Uint8Array }>,
  watcher: Watcher
): Promise<Attachment> {
  const { requestId, file, bytes } = upload;
  return exchange(
    caller,
    async ({ onLife, ...attempt }) => {
      const { status, body } = await uploadBytes({
        ...attempt,
        url: `${serverAddress()}/requests/${requestId}/attachments`,
        onProgress(fraction) {
          onLife(drainingMs(fraction * bytes.length));
          watcher.onProgress(fraction);
        },
        fields: { id: file.id, fileName: file.fileName },
        mime: file.mime,
        bytes,
      });
      return { status, answer: JSON.parse(body) };
    },
    watcher.cancel
  );
}

export function downloadAttachment(caller: Caller, id: string): Promise<Uint8Array> {
  return exchange(caller, async ({ onLife, ...attempt }) => {
    const { status, bytes } = await downloadBytes({
      ...attempt,
      url: `${serverAddress()}/attachments/${id}`,
      onProgress: () => onLife(),
    });
    const answer = status === 200 ? bytes : JSON.parse(new TextDecoder().decode(bytes));
    return { status, answer };
  });
}
