import { sql, type Expression, type SqlBool } from 'kysely';

import { allTables, untyped, type AnyTable } from '../../catalog';
import type { Db } from '../../store';

export async function listLeavers({ query }: Db, askedBy: string): Promise<string[]> {
  const leavers = query
    .selectFrom('users')
    .select('id')
    .where('deletionRequestedAt', '<=', askedBy);
  return (await leavers.execute()).map(({ id }) => id);
}

/** The rows of `table` that belong to these accounts, less what a hold keeps. */
function erasable({ name, erasedWith }: AnyTable, userIds: string[]): Expression<SqlBool> {
  const [column, parentName] = erasedWith!;
  const parent = allTables.find((table) => table.name === parentName)!;
  const leavers = sql.join(userIds);
  const owners =
    parentName === 'users'
      ? leavers
      : sql`select id from ${sql.table(parentName)} where ${erasable(parent, userIds)}`;
  const held = sql`from requests where "userId" in (${leavers}) and held = 1`;
  const kept = {
    users: sql`id in (select "userId" ${held})`,
    requests: sql`held = 1`,
    attachments: sql`position is not null and "requestId" in (select id ${held})`,
  }[name];
  return sql`${sql.ref(column)} in (${owners}) and not (${kept ?? sql`false`})`;
}

/**
 * Deletes all that belongs to these accounts, except held requests and their applicants. Gives the
 * files to remove, or null if there was nothing to delete.
 */
export async function deleteLeavers({ query }: Db, userIds: string[]): Promise<string[] | null> {
  // A hold that another process is placing right now has the account's row, and so comes first.
  await query.updateTable('users').set({ phoneHash: null }).where('id', 'in', userIds).execute();

  const storageKeys: string[] = [];
  let deleted = 0;
  for (const table of allTables.filter(({ erasedWith }) => erasedWith).reverse()) {
    const deletion = untyped(query).deleteFrom(table.name).where(erasable(table, userIds));
    if (table.fileBytes) {
      const files = await deletion.returning('storageKey').execute();
      for (const { storageKey } of files) storageKeys.push(storageKey as string);
    } else {
      deleted += Number((await deletion.executeTakeFirstOrThrow()).numDeletedRows);
    }
  }
  return deleted + storageKeys.length > 0 ? storageKeys : null;
}
