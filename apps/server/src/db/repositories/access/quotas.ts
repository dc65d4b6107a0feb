import { compileOnce } from '../../compileOnce';
import type { Db } from '../../store';
import type { Tables } from '../../tables';

/** How much of a quota is used, and when the oldest of those uses lapses. */
export const selectQuotaUsage = compileOnce(
  (query, { keyHash, now }: { keyHash: string; now: string }) =>
    query
      .selectFrom('quotaUses')
      .select(({ fn }) => [fn.sum('uses').as('used'), fn.min('expiresAt').as('freesAt')])
      .where('keyHash', '=', keyHash)
      .where('expiresAt', '>', now)
      .where('uses', '>', 0)
);

export const addQuotaUse = compileOnce(
  (query, { id, keyHash, groupHash, expiresAt }: Omit<Tables['quotaUses'], 'uses'>) =>
    query
      .insertInto('quotaUses')
      .values({ id, keyHash, groupHash, expiresAt, uses: 1 })
      .onConflict((conflict) =>
        conflict.column('id').doUpdateSet((row) => ({ uses: row('quotaUses.uses', '+', 1) }))
      )
);

export const removeQuotaUse = compileOnce((query, { id }: { id: string }) =>
  query
    .updateTable('quotaUses')
    .set((row) => ({ uses: row('uses', '-', 1) }))
    .where('id', '=', id)
);

export const deleteQuotaUsesBeyond = compileOnce(
  (query, { keyHash, horizon }: { keyHash: string; horizon: string }) =>
    query.deleteFrom('quotaUses').where('keyHash', '=', keyHash).where('expiresAt', '>', horizon)
);

export async function deleteQuotaGroup({ query }: Db, groupHash: string) {
  await query.deleteFrom('quotaUses').where('groupHash', '=', groupHash).execute();
}

type CountedCall = { caller: string; now: string; resetsAt: string; horizon: string };

/** Counts one call in the caller's window, which starts anew once over, or ending past `horizon`. */
export const countCall = compileOnce((query, { caller, now, resetsAt, horizon }: CountedCall) =>
  query
    .insertInto('unlogged.callCounts')
    .values({ caller, calls: 1, resetsAt })
    .onConflict((conflict) =>
      conflict.column('caller').doUpdateSet((row) => {
        const end = row.ref('unlogged.callCounts.resetsAt');
        const whenOver = row.case().when(row(end, '<=', now).or(end, '>', horizon));
        return {
          calls: whenOver
            .then(1)
            .else(row('unlogged.callCounts.calls', '+', 1))
            .end(),
          resetsAt: whenOver.then(resetsAt).else(end).end(),
        };
      })
    )
    .returning(['calls', 'resetsAt'])
);

export async function deleteExpiredQuotas({ query }: Db, now: string) {
  await query.deleteFrom('quotaUses').where('expiresAt', '<=', now).execute();
  await query.deleteFrom('unlogged.callCounts').where('resetsAt', '<=', now).execute();
}
