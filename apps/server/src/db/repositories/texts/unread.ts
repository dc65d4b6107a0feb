import { compileOnce } from '../../compileOnce';

/** More than anyone reads, and a bound on the answer. */
const MOST_UNREAD = 500;

/** Newest first, each with the event that it tells of, if it tells of one. */
export const listUnread = compileOnce((query, { userId }: { userId: string }) =>
  query
    .selectFrom('notifications')
    .innerJoin('requests', 'requests.id', 'notifications.requestId')
    .leftJoin('statusEvents as event', (join) =>
      join.onRef('event.requestId', '=', 'requests.id').onRef('event.at', '=', 'notifications.at')
    )
    .selectAll('notifications')
    .select(['requests.refNo', 'event.fromStatus', 'event.toStatus'])
    .where('notifications.userId', '=', userId)
    .where('notifications.read', '=', 0)
    .orderBy('notifications.at', 'desc')
    .limit(MOST_UNREAD)
);
