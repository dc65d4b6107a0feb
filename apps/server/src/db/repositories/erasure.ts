import type { Db } from '../store';

/**
 * Deletes all that belongs to the accounts that asked by `askedBy`, except held requests and
 * their applicants. Gives the files to remove, or null if there was nothing to delete.
 */
export async function deleteLeavers({ query }: Db, askedBy: string): Promise<string[] | null> {
  const leavers = query
    .selectFrom('users')
    .select('id')
    .where('deletionRequestedAt', '<=', askedBy);

  const held = query
    .selectFrom('requests')
    .select('id')
    .where('userId', 'in', leavers)
    .where('held', '=', 1);

  const requests = await query
    .deleteFrom('requests')
    .where('userId', 'in', leavers)
    .where('held', '=', 0)
    .executeTakeFirstOrThrow();

  await query
    .deleteFrom('notifications')
    .where('userId', 'in', leavers)
    .where('requestId', 'not in', held)
    .execute();

  const files = await query
    .deleteFrom('attachments')
    .where('userId', 'in', leavers)
    .where((row) => row('position', 'is', null).or('requestId', 'not in', held))
    .returning('storageKey')
    .execute();

  const users = await query
    .deleteFrom('users')
    .where('deletionRequestedAt', '<=', askedBy)
    .where(({ not, exists, selectFrom }) =>
      not(exists(selectFrom('requests').select('id').whereRef('requests.userId', '=', 'users.id')))
    )
    .executeTakeFirstOrThrow();

  const deleted = Number(requests.numDeletedRows) + files.length + Number(users.numDeletedRows);
  return deleted > 0 ? files.map((file) => file.storageKey) : null;
}
