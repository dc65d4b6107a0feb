import type { Attachment } from '@complaints/contracts';

import { exposeFile, handToOtherApp, type PlainFile } from '../../device/storage/plainFiles';
import { downloadAttachment } from '../../sync/files';
import { openAccount } from '../session/openAccount';

export type Viewable = Pick<Attachment, 'id' | 'fileName' | 'mime' | 'sizeBytes'>;

async function bytesOf({ id }: Viewable): Promise<Uint8Array> {
  const account = openAccount();
  const inDraft = await account.drafts.readFile(id);
  return inDraft ?? downloadAttachment(account.caller, id);
}

/** A plain copy to draw. The caller releases it. */
export async function exposeImage(file: Viewable): Promise<PlainFile> {
  return exposeFile(await bytesOf(file), file.fileName, file.mime);
}

export async function openInOtherApp(file: Viewable): Promise<void> {
  await handToOtherApp(await bytesOf(file), file.fileName, file.mime);
}
