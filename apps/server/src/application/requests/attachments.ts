import type { Readable } from 'node:stream';

import type { Attachment, ByteRange, PartlyChecked, UploadProgress } from '@complaints/contracts';

import {
  bindAttachments,
  deleteUnboundAttachment,
  findAttachment,
  type Binding,
  type StoredAttachment,
  type Uploader,
} from '../../db/repositories/attachments';
import { deleteUpload, findUpload } from '../../db/repositories/uploads';
import { lockLiveUser } from '../accounts/lock';
import { transact, type Context, type Transaction } from '../context';
import { refuseFields } from '../input';
import { owned, Refusal } from '../refusal';

export type Download = { attachment: Attachment; read: (range: ByteRange) => Readable };

export function toDownload({ files }: Context, stored: StoredAttachment): Download {
  const { attachment, storageKey } = stored;
  const file = { storageKey, sizeBytes: attachment.sizeBytes };
  return { attachment, read: (range) => files.read(file, range) };
}

/** A citizen sees nothing of a file that staff have uploaded until they send it. */
function seenBy<File extends Uploader & { bound?: boolean }>(userId: string, file?: File): File {
  return owned(userId, file?.byStaff && !file.bound ? undefined : file);
}

export async function downloadOwnFile(context: Context, userId: string, id: string) {
  return toDownload(context, seenBy(userId, await findAttachment(context.store.db, id)));
}

export async function showUploadProgress(
  { store: { db } }: Context,
  userId: string,
  id: string
): Promise<UploadProgress> {
  // In this order, an upload that is finished between the two reads is still found.
  const upload = await findUpload(db, id);
  if (upload) return { ranges: seenBy(userId, upload).ranges, attachment: null };
  const { attachment } = seenBy(userId, await findAttachment(db, id));
  return { ranges: [[0, attachment.sizeBytes]], attachment };
}

export async function discardFile(context: Context, userId: string, id: string) {
  const storageKeys = await transact(context, async (tx) => {
    await lockLiveUser(tx, userId);
    const upload = await findUpload(tx, id);
    if (upload) return deleteUpload(tx, seenBy(userId, upload).id);
    if (seenBy(userId, await findAttachment(tx, id)).bound) throw new Refusal('attachmentInUse');
    return deleteUnboundAttachment(tx, id);
  });
  await context.files.remove(storageKeys);
}

/**
 * Binds the files that a body names, or refuses it with every bad field at once, its files
 * included. The refusal rolls the binding back.
 */
export async function acceptWithFiles<Body extends { attachmentIds: string[] }>(
  tx: Transaction,
  checked: PartlyChecked<Body>,
  { requestId, ...binding }: Omit<Binding, 'requestId'> & { requestId?: string }
) {
  const ids = (requestId && checked.value.attachmentIds) || [];
  const attachments = requestId ? await bindAttachments(tx, ids, { ...binding, requestId }) : [];
  const reasons = checked.ok ? {} : checked.fields;
  if (attachments.length < ids.length) refuseFields({ ...reasons, attachmentIds: 'invalid' });
  return checked.ok ? { value: checked.value, attachments } : refuseFields(reasons);
}
