import type { Attachment } from '@complaints/contracts';

import { compileInsert, compileOnce } from '../compileOnce';
import type { Db } from '../store';
import type { Tables } from '../tables';

type Row = Tables['attachments'];

export type StoredAttachment = {
  attachment: Attachment;
  userId: string;
  storageKey: string;
  bound: boolean;
};

function toAttachment({ vault }: Db, row: Row): Attachment {
  const { id, requestId, messageId, mime, sizeBytes } = row;
  const fileName = vault.open<string>(`attachment ${id}`, row.sealedName);
  return { id, requestId, messageId, fileName, mime, sizeBytes };
}

const insertRow = compileInsert('attachments');

export function insertAttachment(
  db: Db,
  { fileName, ...attachment }: Attachment,
  upload: Pick<Row, 'userId' | 'storageKey' | 'uploadedAt'>
) {
  const sealedName = db.vault.seal(`attachment ${attachment.id}`, fileName);
  return insertRow(db, { ...attachment, ...upload, sealedName, position: null });
}

export async function findAttachment(db: Db, id: string): Promise<StoredAttachment | undefined> {
  const select = db.query.selectFrom('attachments').selectAll().where('id', '=', id);
  const row = await select.executeTakeFirst();
  if (!row) return undefined;
  const { userId, storageKey, position } = row;
  return { attachment: toAttachment(db, row), userId, storageKey, bound: position !== null };
}

const selectBound = compileOnce((query, { requestId }: { requestId: string }) =>
  query
    .selectFrom('attachments')
    .selectAll()
    .where('requestId', '=', requestId)
    .where('position', 'is not', null)
    .orderBy('position')
);

export async function listSubmittedAttachments(db: Db, requestId: string) {
  const rows = await selectBound(db, { requestId });
  return rows.filter((row) => !row.messageId).map((row) => toAttachment(db, row));
}

export async function listMessageAttachments(db: Db, requestId: string) {
  const rows = await selectBound(db, { requestId });
  return rows.filter((row) => row.messageId).map((row) => toAttachment(db, row));
}

export type Binding = { userId: string; requestId: string; messageId: string | null };

/** Binds the files in the order given, skipping any that is not this user's to bind here. */
export async function bindAttachments(db: Db, ids: string[], binding: Binding) {
  const bound: Attachment[] = [];
  for (const [position, id] of ids.entries()) {
    const row = await db.query
      .updateTable('attachments')
      .set({ position, messageId: binding.messageId })
      .where('id', '=', id)
      .where('userId', '=', binding.userId)
      .where('requestId', '=', binding.requestId)
      .where('position', 'is', null)
      .returningAll()
      .executeTakeFirst();
    if (row) bound.push(toAttachment(db, row));
  }
  return bound;
}

export async function measureUploads({ query }: Db, userId: string, requestId: string) {
  const { unboundBytes, requestFiles } = await query
    .selectFrom('attachments')
    .select(({ fn }) => [
      fn.sum('sizeBytes').filterWhere('position', 'is', null).as('unboundBytes'),
      fn.countAll().filterWhere('requestId', '=', requestId).as('requestFiles'),
    ])
    .where('userId', '=', userId)
    .executeTakeFirstOrThrow();
  return { unboundBytes: Number(unboundBytes), requestFiles: Number(requestFiles) };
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

export async function listStorageKeys({ query }: Db): Promise<Set<string>> {
  return new Set(keysOf(await query.selectFrom('attachments').select('storageKey').execute()));
}
