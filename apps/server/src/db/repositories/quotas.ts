import { randomUUID } from 'node:crypto';

import { compileOnce } from '../compileOnce';
import type { Db } from '../store';

/** When a quota of `allowed` uses has room again, or undefined if it has room now. */
export async function quotaFullUntil(db: Db, key: string[], allowed: number, now: string) {
  const blocking = await db.query
    .selectFrom('quotaUses')
    .select('expiresAt')
    .where('keyHash', '=', db.vault.fingerprint(...key))
    .where('expiresAt', '>', now)
    .orderBy('expiresAt', 'desc')
    .limit(1)
    .offset(allowed - 1)
    .executeTakeFirst();
  return blocking?.expiresAt;
}

export async function insertQuotaUse({ query, vault }: Db, key: string[], expiresAt: string) {
  const id = randomUUID();
  await query
    .insertInto('quotaUses')
    .values({ id, keyHash: vault.fingerprint(...key), expiresAt })
    .execute();
  return id;
}

export async function deleteQuotaUses({ query }: Db, ids: string[]) {
  await query.deleteFrom('quotaUses').where('id', 'in', ids).execute();
}

/** Counts one call in the caller's window, which starts anew once it is over. */
export const countCall = compileOnce(
  (query, { caller, now, resetsAt }: { caller: string; now: string; resetsAt: string }) =>
    query
      .insertInto('unlogged.callCounts')
      .values({ caller, calls: 1, resetsAt })
      .onConflict((conflict) =>
        conflict.column('caller').doUpdateSet((row) => {
          const whenOver = row.case().when('unlogged.callCounts.resetsAt', '<=', now);
          return {
            calls: whenOver
              .then(1)
              .else(row('unlogged.callCounts.calls', '+', 1))
              .end(),
            resetsAt: whenOver.then(resetsAt).else(row.ref('unlogged.callCounts.resetsAt')).end(),
          };
        })
      )
      .returning(['calls', 'resetsAt'])
);

export async function deleteExpiredQuotas({ query }: Db, now: string) {
  await query.deleteFrom('quotaUses').where('expiresAt', '<=', now).execute();
  await query.deleteFrom('unlogged.callCounts').where('resetsAt', '<=', now).execute();
}
