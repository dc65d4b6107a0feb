import { randomUUID } from 'node:crypto';

import { sql } from 'kysely';

import { compileOnce } from '../compileOnce';
import type { Db } from '../store';
import type { Tables } from '../tables';
import { toMessage } from './messages';
import { toNotification } from './notifications';

type Row = Tables['changes'];

export type ChangeMark = Pick<Row, 'number' | 'tag'>;

/** Where every account's history begins. */
const ORIGIN: ChangeMark = { number: 0, tag: '0' };

const insertNext = compileOnce(
  (query, { userId, tag, requestId, at, isReadMark }: Omit<Row, 'number'>) => {
    const number = query
      .selectFrom('changes')
      .select(sql<number>`coalesce(max(number), 0) + 1`.as('next'))
      .where('userId', '=', userId);
    return query.insertInto('changes').values({ userId, number, tag, requestId, at, isReadMark });
  }
);

/** The caller holds the account's lock, so numbers are committed in their order. */
export function insertChange(db: Db, change: Omit<Row, keyof ChangeMark>) {
  return insertNext(db, { ...change, tag: randomUUID().slice(0, 8) });
}

const selectLatest = compileOnce((query, { userId }: { userId: string }) =>
  query
    .selectFrom('changes')
    .select(['number', 'tag'])
    .where('userId', '=', userId)
    .orderBy('number', 'desc')
    .limit(sql.lit(1))
);

export async function latestChange(db: Db, userId: string): Promise<ChangeMark> {
  return (await selectLatest(db, { userId }))[0] ?? ORIGIN;
}

export async function findChange({ query }: Db, userId: string, number: number) {
  if (number === ORIGIN.number) return ORIGIN;
  return query
    .selectFrom('changes')
    .select(['number', 'tag'])
    .where('userId', '=', userId)
    .where('number', '=', number)
    .executeTakeFirst();
}

export type ChangeSpan = { userId: string; after: number; upTo: number; withReadMarks: boolean };

/** Oldest first, each with the message and the notification that it wrote or marked as read. */
export async function listChanges(db: Db, { userId, after, upTo, withReadMarks }: ChangeSpan) {
  const span = db.query
    .selectFrom('changes')
    .where('changes.userId', '=', userId)
    .where('number', '>', after)
    .where('number', '<=', upTo)
    .where('isReadMark', '<=', Number(withReadMarks) as Row['isReadMark']);

  const changes = await span.select(['number', 'requestId']).orderBy('number').execute();
  const withMessages = span.innerJoin('messages', (join) =>
    join.onRef('messages.requestId', '=', 'changes.requestId').onRef('sentAt', '=', 'changes.at')
  );
  const messages = await withMessages.selectAll('messages').select('number').execute();
  const files = await withMessages
    .innerJoin('attachments', (join) =>
      join
        .onRef('attachments.requestId', '=', 'changes.requestId')
        .onRef('messageId', '=', 'messages.id')
    )
    .selectAll('attachments')
    .distinct()
    .orderBy('position')
    .execute();
  const notifications = await span
    .innerJoin('notifications', (join) =>
      join
        .onRef('notifications.userId', '=', 'changes.userId')
        .onRef('notifications.at', '=', 'changes.at')
        .onRef('notifications.requestId', '=', 'changes.requestId')
    )
    .innerJoin('requests', 'requests.id', 'changes.requestId')
    .selectAll('notifications')
    .select(['number', 'refNo'])
    .execute();

  const messageOf = new Map(messages.map((row) => [row.number, toMessage(db, row, files)]));
  const notificationOf = new Map(
    notifications.map((row) => [row.number, toNotification(row, row.refNo)])
  );
  return changes.map((change) => ({
    ...change,
    message: messageOf.get(change.number),
    notification: notificationOf.get(change.number),
  }));
}

export type Change = Awaited<ReturnType<typeof listChanges>>[number];
