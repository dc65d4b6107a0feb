import type { Attachment } from '@complaints/contracts';

import { compileInsert, compileOnce } from '../compileOnce';
import type { Db } from '../store';
import type { Tables } from '../tables';

export type AttachmentRow = Tables['attachments'];

/** Staff's files are kept under the applicant's id too, so that they are erased with the case. */
export type Uploader = Pick<AttachmentRow, 'userId' | 'byStaff'>;

export type StoredAttachment = Uploader & {
  attachment: Attachment;
  storageKey: string;
  bound: boolean;
};

export function toAttachment({ vault }: Db, row: AttachmentRow): Attachment {
  const { id, requestId, messageId, mime, sizeBytes } = row;
  const fileName = vault.open<string>(`attachment ${id}`, row.sealedName);
  return { id, requestId, messageId, fileName, mime, sizeBytes };
}

const insertRow = compileInsert('attachments');

export function insertAttachment(
  db: Db,
  { fileName, ...attachment }: Attachment,
  upload: Uploader & Pick<AttachmentRow, 'storageKey' | 'uploadedAt'>
) {
  const sealedName = db.vault.seal(`attachment ${attachment.id}`, fileName);
  return insertRow(db, { ...attachment, ...upload, sealedName, eventId: null, position: null });
}

const selectById = compileOnce((query, { id }: { id: string }) =>
  query.selectFrom('attachments').selectAll().where('id', '=', id)
);

export async function findAttachment(db: Db, id: string): Promise<StoredAttachment | undefined> {
  const [row] = await selectById(db, { id });
  if (!row) return undefined;
  const { userId, byStaff, storageKey, position } = row;
  const attachment = toAttachment(db, row);
  return { attachment, userId, byStaff, storageKey, bound: position !== null };
}

/** A request has few files, so one query serves its submission, its events and its messages. */
export const selectBoundFiles = compileOnce((query, { requestId }: { requestId: string }) =>
  query
    .selectFrom('attachments')
    .selectAll()
    .where('requestId', '=', requestId)
    .where('position', 'is not', null)
    .orderBy('position')
);

/** With neither a message nor an event, the files are the submission's. */
export type Binding = Uploader & { requestId: string; messageId?: string; eventId?: string };

/** Binds the files in the order given, skipping any that is not this uploader's to bind here. */
export async function bindAttachments(db: Db, ids: string[], binding: Binding) {
  const { messageId = null, eventId = null } = binding;
  const bound: Attachment[] = [];
  for (const [position, id] of ids.entries()) {
    const row = await db.query
      .updateTable('attachments')
      .set({ position, messageId, eventId })
      .where('id', '=', id)
      .where('userId', '=', binding.userId)
      .where('byStaff', '=', binding.byStaff)
      .where('requestId', '=', binding.requestId)
      .where('position', 'is', null)
      .returningAll()
      .executeTakeFirst();
    if (row) bound.push(toAttachment(db, row));
  }
  return bound;
}

const keysOf = (rows: { storageKey: string }[]) => rows.map((row) => row.storageKey);

const deletingUnbound = ({ query }: Db) =>
  query.deleteFrom('attachments').where('position', 'is', null).returning('storageKey');

export async function deleteUnboundAttachment(db: Db, id: string) {
  return keysOf(await deletingUnbound(db).where('id', '=', id).execute());
}

export async function deleteAbandonedAttachments(db: Db, uploadedBy: string) {
  return keysOf(await deletingUnbound(db).where('uploadedAt', '<=', uploadedBy).execute());
}
