import {
  notificationTitle,
  type Notification,
  type NotificationKind,
  type Page,
} from '@complaints/contracts';

import { compileInsert } from '../compileOnce';
import { newestFirst } from '../paging';
import type { Db } from '../store';
import type { Tables } from '../tables';

type Row = Tables['notifications'];

export function toNotification(
  { id, requestId, kind, read, at }: Row,
  refNo: string
): Notification {
  const titleAr = notificationTitle(refNo, 'ar');
  const titleEn = notificationTitle(refNo, 'en');
  return { id, requestId, kind, titleAr, titleEn, read: read === 1, at };
}

const insertRow = compileInsert('notifications');

export async function insertNotification(db: Db, row: Row, refNo: string): Promise<Notification> {
  await insertRow(db, row);
  return toNotification(row, refNo);
}

const selectOwn = ({ query }: Db, userId: string) =>
  query
    .selectFrom('notifications')
    .innerJoin('requests', 'requests.id', 'notifications.requestId')
    .selectAll('notifications')
    .select('requests.refNo')
    .where('notifications.userId', '=', userId);

export async function findNotification(
  db: Db,
  { userId, at, id }: Pick<Row, 'userId' | 'at' | 'id'>
) {
  const select = selectOwn(db, userId).where('at', '=', at).where('notifications.id', '=', id);
  const row = await select.executeTakeFirst();
  return row && toNotification(row, row.refNo);
}

export async function pageNotifications(
  db: Db,
  userId: string,
  before: string | null
): Promise<Page<Notification>> {
  const select = selectOwn(db, userId);
  const { items, next } = await newestFirst(select, 'notifications', 'at', before);
  return { items: items.map((row) => toNotification(row, row.refNo)), next };
}

/** Gives the instants of those that were unread. */
export async function markNotificationsRead(
  { query }: Db,
  request: { id: string; userId: string; createdAt: string },
  kind: NotificationKind,
  upTo: string
): Promise<string[]> {
  const marked = await query
    .updateTable('notifications')
    .set({ read: 1 })
    .where('userId', '=', request.userId)
    .where('at', '>', request.createdAt)
    .where('requestId', '=', request.id)
    .where('read', '=', 0)
    .where('kind', '=', kind)
    .where('at', '<=', upTo)
    .returning('at')
    .execute();
  return marked.map(({ at }) => at);
}
