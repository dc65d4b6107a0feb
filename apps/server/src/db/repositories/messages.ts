import type { Attachment, Message, Page } from '@complaints/contracts';

import { compileInsert, compileOnce } from '../compileOnce';
import { newestFirst } from '../paging';
import type { Db } from '../store';
import type { Tables } from '../tables';
import { selectBoundFiles, toAttachment, type AttachmentRow } from './attachments';

export type BareMessage = Omit<Message, 'attachmentIds' | 'attachments'>;

export function withAttachments(message: BareMessage, attachments: Attachment[]): Message {
  return { ...message, attachmentIds: attachments.map(({ id }) => id), attachments };
}

/** `files` may hold other messages' too. */
export function toMessage(db: Db, row: Tables['messages'], files: AttachmentRow[]): Message {
  const { id, requestId, senderRole, sentAt, readAt } = row;
  const body = db.vault.open<string>(`message ${id}`, row.sealedBody);
  return withAttachments(
    { id, requestId, senderRole, body, sentAt, readAt },
    files.filter((file) => file.messageId === id).map((file) => toAttachment(db, file))
  );
}

async function toMessages(db: Db, rows: Tables['messages'][]): Promise<Message[]> {
  const files = rows[0] ? await selectBoundFiles(db, rows[0]) : [];
  return rows.map((row) => toMessage(db, row, files));
}

const insertRow = compileInsert('messages');

export function insertMessage(db: Db, { body, ...message }: BareMessage) {
  return insertRow(db, { ...message, sealedBody: db.vault.seal(`message ${message.id}`, body) });
}

const selectMessage = compileOnce((query, { id }: { id: string }) =>
  query.selectFrom('messages').selectAll().where('id', '=', id)
);

export async function findMessage(db: Db, id: string): Promise<Message | undefined> {
  return (await toMessages(db, await selectMessage(db, { id })))[0];
}

const inRequest = ({ query }: Db, requestId: string) =>
  query.selectFrom('messages').selectAll().where('requestId', '=', requestId);

export async function listMessages(db: Db, requestId: string): Promise<Message[]> {
  return toMessages(db, await inRequest(db, requestId).orderBy('sentAt').execute());
}

export async function pageMessages(
  db: Db,
  requestId: string,
  before: string | null
): Promise<Page<Message>> {
  const { items, next } = await newestFirst(inRequest(db, requestId), 'messages', 'sentAt', before);
  return { items: await toMessages(db, items), next };
}

export async function markMessagesRead(db: Db, requestId: string, upTo: string, now: string) {
  await db.query
    .updateTable('messages')
    .set({ readAt: now })
    .where('requestId', '=', requestId)
    .where('sentAt', '<=', upTo)
    .where('senderRole', '=', 'department')
    .where('readAt', 'is', null)
    .execute();
}
