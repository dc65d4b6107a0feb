import { compileOnce } from '../../compileOnce';
import type { Db } from '../../store';
import type { Tables } from '../../tables';

export type PendingAlert = Tables['pendingAlerts'];

/** Stores nothing unless the citizen has asked for texts. */
export const insertAlertIfWanted = compileOnce((query, alert: PendingAlert) =>
  query
    .insertInto('pendingAlerts')
    .columns(['userId', 'requestId', 'at', 'dueAt', 'kind'])
    .expression(
      query
        .selectFrom('users')
        .select(({ val }) => [
          'id',
          ...(['requestId', 'at', 'dueAt', 'kind'] as const).map((name) =>
            val(alert[name]).as(name)
          ),
        ])
        .where('id', '=', alert.userId)
        .where('textAlerts', '=', 1)
    )
);

/** Those who have waited longest come first. */
export async function listUsersDueAnAlert({ query }: Db, now: string, limit: number) {
  const due = await query
    .selectFrom('pendingAlerts')
    .innerJoin('users', 'users.id', 'pendingAlerts.userId')
    .select('userId')
    .where('dueAt', '<=', now)
    .where((row) => row('nextAlertAt', 'is', null).or('nextAlertAt', '<=', now))
    .orderBy('dueAt')
    .limit(limit)
    .execute();
  return [...new Set(due.map((row) => row.userId))];
}

/** Locks the user, as `lockUser` does. False if they may not be texted yet. */
export async function lockUserForAlert({ query }: Db, userId: string, now: string) {
  const locked = await query
    .updateTable('users')
    .set({ nextAlertAt: null })
    .where('id', '=', userId)
    .where((row) => row('nextAlertAt', 'is', null).or('nextAlertAt', '<=', now))
    .returning('id')
    .execute();
  return locked.length > 0;
}

export async function setNextAlertAt({ query }: Db, userId: string, nextAlertAt: string | null) {
  await query.updateTable('users').set({ nextAlertAt }).where('id', '=', userId).execute();
}

/** Drops the alerts whose update has been read: one user's, or everyone's that are due. */
export async function deleteReadAlerts({ query }: Db, of: { userId: string } | { dueBy: string }) {
  await query
    .deleteFrom('pendingAlerts')
    .where((row) => ('userId' in of ? row('userId', '=', of.userId) : row('dueAt', '<=', of.dueBy)))
    .where(({ not, exists, selectFrom }) =>
      not(
        exists(
          selectFrom('notifications as update')
            .select('update.id')
            .whereRef('update.userId', '=', 'pendingAlerts.userId')
            .whereRef('update.at', '=', 'pendingAlerts.at')
            .whereRef('update.requestId', '=', 'pendingAlerts.requestId')
            .where('update.read', '=', 0)
        )
      )
    )
    .execute();
}

/** Oldest first. */
export function listUserAlerts({ query }: Db, userId: string) {
  return query
    .selectFrom('pendingAlerts')
    .innerJoin('requests', 'requests.id', 'pendingAlerts.requestId')
    .selectAll('pendingAlerts')
    .select('requests.refNo')
    .where('pendingAlerts.userId', '=', userId)
    .orderBy('pendingAlerts.at')
    .execute();
}

/** Drops `last` and the earlier alerts of its request. */
export async function deleteAlertsUpTo({ query }: Db, last: PendingAlert) {
  await query
    .deleteFrom('pendingAlerts')
    .where('userId', '=', last.userId)
    .where('requestId', '=', last.requestId)
    .where('at', '<=', last.at)
    .execute();
}

export async function deleteUserAlerts({ query }: Db, userId: string) {
  await query.deleteFrom('pendingAlerts').where('userId', '=', userId).execute();
}
