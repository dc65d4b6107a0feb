import { randomUUID } from 'node:crypto';

import type { Db } from '../../store';

export type Notice = { to: string; text: string };

export async function insertNotice(db: Db, userId: string, notice: Notice, dueAt: string) {
  const id = randomUUID();
  const sealedText = db.vault.seal(`notice ${id}`, notice);
  await db.query.insertInto('pendingNotices').values({ id, userId, sealedText, dueAt }).execute();
}

export async function listDueNotices({ query }: Db, now: string): Promise<string[]> {
  const due = query.selectFrom('pendingNotices').select('id').where('dueAt', '<=', now);
  return (await due.orderBy('dueAt').execute()).map(({ id }) => id);
}

/** Gives it if it was still due, and then no other process sees it before `until`. */
export async function claimNotice({ query, vault }: Db, id: string, now: string, until: string) {
  const row = await query
    .updateTable('pendingNotices')
    .set({ dueAt: until })
    .where('id', '=', id)
    .where('dueAt', '<=', now)
    .returning('sealedText')
    .executeTakeFirst();
  return row && vault.open<Notice>(`notice ${id}`, row.sealedText);
}

export async function setNoticeDueAt({ query }: Db, id: string, dueAt: string) {
  await query.updateTable('pendingNotices').set({ dueAt }).where('id', '=', id).execute();
}

export async function deleteNotice({ query }: Db, id: string) {
  await query.deleteFrom('pendingNotices').where('id', '=', id).execute();
}
