import type { Attachment } from '@complaints/contracts';

import { serverAddress } from '../device/serverAddress';
import { downloadBytes, uploadBytes } from '../device/transfer';
import type { DraftFile } from '../domain/drafts';
import { exchange, type Caller } from './exchange';

type Watcher = Readonly<{ cancel?: AbortSignal; onProgress(fraction: number): void }>;

function alsoCalling(onLife: () => void, watcher: Watcher) {
  return (fraction: number) => {
    onLife();
    watcher.onProgress(fraction);
  };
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
        onProgress: alsoCalling(onLife, watcher),
        fields: { id: file.id, fileName: file.fileName },
        mime: file.mime,
        bytes,
      });
      return { status, answer: JSON.parse(body) };
    },
    watcher.cancel
  );
}

export function downloadAttachment(
  caller: Caller,
  id: string,
  watcher: Watcher
): Promise<Uint8Array> {
  return exchange(
    caller,
    async ({ onLife, ...attempt }) => {
      const { status, bytes } = await downloadBytes({
        ...attempt,
        url: `${serverAddress()}/attachments/${id}`,
        onProgress: alsoCalling(onLife, watcher),
      });
      const answer = status === 200 ? bytes : JSON.parse(new TextDecoder().decode(bytes));
      return { status, answer };
    },
    watcher.cancel
  );
}
