import {
  checkPartly,
  limits,
  UploadFields,
  uuid,
  type Attachment,
  type FileMime,
} from '@complaints/contracts';

import {
  findAttachment,
  insertAttachment,
  measureUploads,
} from '../../db/repositories/attachments';
import { findRequest } from '../../db/repositories/requests';
import { lockUser } from '../../db/repositories/users';
import { acceptedMime } from '../../files/acceptedMime';
import type { SavedFile } from '../../files/fileStore';
import { transact, type Context, type Transaction } from '../context';
import { refuseFields, rulesOf } from '../input';
import { owned, Refusal } from '../refusal';

const UNBOUND_BYTES_PER_USER = 200 * 1024 * 1024;
const FILES_PER_REQUEST = 100;
const DRAFT_ID = new RegExp(uuid.pattern!);

/** Reads an upload, handing its file to `save` on the way, and gives its other fields. */
export type ReadUpload = (save: (bytes: AsyncIterable<Buffer>) => Promise<void>) => Promise<object>;

type Upload = {
  userId: string;
  requestId: string;
  fields: object;
  file?: SavedFile & { mime: FileMime | null };
};

async function recordUpload(context: Context, tx: Transaction, upload: Upload) {
  const { userId, requestId, file } = upload;
  await lockUser(tx, { userId });
  const checked = checkPartly(UploadFields, upload.fields, rulesOf(context));
  const earlier = checked.value.id && (await findAttachment(tx, checked.value.id));
  if (earlier) return { created: false, answer: owned(userId, earlier).attachment };

  // Before submission there is no request, only the id that it will have.
  const request = await findRequest(tx, requestId);
  if (request && owned(userId, request).status === 'closed') throw new Refusal('chatClosed');
  if (file && file.sizeBytes > limits.fileBytes) throw new Refusal('fileTooLarge');
  if (!checked.ok || !file) {
    refuseFields({ ...(!checked.ok && checked.fields), ...(!file && { file: 'required' }) });
  }
  const { storageKey, sizeBytes, mime } = file;
  if (sizeBytes === 0) throw new Refusal('emptyFile');
  if (!mime) throw new Refusal('fileType');

  const { unboundBytes, requestFiles } = await measureUploads(tx, userId, requestId);
  if (unboundBytes + sizeBytes > UNBOUND_BYTES_PER_USER || requestFiles >= FILES_PER_REQUEST) {
    throw new Refusal('storageLimit');
  }
  const answer: Attachment = { ...checked.value, requestId, messageId: null, mime, sizeBytes };
  await insertAttachment(tx, answer, { userId, storageKey, uploadedAt: tx.now });
  return { created: true, answer };
}

/** The bytes reach the disk before the row does, and are removed unless a row then names them. */
export async function uploadFile(
  context: Context,
  userId: string,
  requestId: string,
  readUpload: ReadUpload
) {
  if (!DRAFT_ID.test(requestId)) throw new Refusal('notFound');
  const { files } = context;
  let saved: SavedFile | undefined;
  let kept = false;
  try {
    const fields = await readUpload(async (bytes) => void (saved = await files.save(bytes)));
    const file = saved && { ...saved, mime: await acceptedMime(() => files.read(saved!)) };
    const upload = { userId, requestId, fields, file };
    const outcome = await transact(context, (tx) => recordUpload(context, tx, upload));
    kept = outcome.created;
    return outcome;
  } finally {
    if (saved && !kept) await files.remove([saved.storageKey]);
  }
}
