import {
  fileMimes,
  fileTypeOf,
  limits,
  type Attachment,
  type Clean,
  type FileMime,
  type PartlyChecked,
  type UploadFields,
} from '@complaints/contracts';
import pLimit from 'p-limit';

import { insertAttachment } from '../../db/repositories/attachments';
import { deleteUpload } from '../../db/repositories/uploads';
import type { SavedFile } from '../../files/fileStore';
import { transact, type Context } from '../context';
import { refuseFields } from '../input';
import { Refusal } from '../refusal';
import { enforceStorageLimits, lockUpload, type Destination } from './destination';
import { removeUnlessKept } from './savedFiles';

export type StoredUpload = { created: boolean; answer: Attachment };

/** A file's type is judged with all of it in memory. */
const inspecting = pLimit(2);

async function mimeOf({ files }: Context, file: SavedFile): Promise<FileMime | null> {
  const bytes = Buffer.allocUnsafe(file.sizeBytes);
  let filled = 0;
  for await (const chunk of files.read(file)) filled += chunk.copy(bytes, filled);
  const type = fileTypeOf(bytes);
  return type && fileMimes[type];
}

/** Refuses a form with every bad field at once, its file included. */
export function acceptForm<Fields>(checked: PartlyChecked<Fields>, file: SavedFile | undefined) {
  if (file && file.sizeBytes > limits.fileBytes) throw new Refusal('fileTooLarge');
  if (checked.ok && file) return { ...checked.value, file };
  refuseFields({ ...(!checked.ok && checked.fields), ...(!file && { file: 'required' }) });
}

/** Makes an attachment of a saved file, in place of any parts held under its id. */
export async function storeWholeFile(
  context: Context,
  destination: Destination,
  checked: PartlyChecked<Clean<typeof UploadFields>>,
  saved: SavedFile | undefined
): Promise<StoredUpload> {
  const { userId, byStaff, requestId } = destination;

  const { kept, answer, parts } = await removeUnlessKept(context, saved, async () => {
    const mime = saved && (await inspecting(mimeOf, context, saved));
    return transact(context, async (tx) => {
      const { finished, unfinished } = await lockUpload(tx, destination, checked.value.id);
      if (finished) return { kept: false, answer: finished, parts: [] };

      const { id, fileName, file } = acceptForm(checked, saved);
      const { storageKey, sizeBytes } = file;
      if (sizeBytes === 0) throw new Refusal('emptyFile');
      if (!mime) throw new Refusal('fileType');

      const parts = unfinished ? await deleteUpload(tx, id) : [];
      const answer: Attachment = { id, requestId, messageId: null, fileName, mime, sizeBytes };
      await insertAttachment(tx, answer, { userId, byStaff, storageKey, uploadedAt: tx.now });
      await enforceStorageLimits(tx, destination);
      await destination.onStored?.(tx, answer);
      return { kept: true, answer, parts };
    });
  });
  await context.files.remove(parts);
  return { created: kept, answer };
}
