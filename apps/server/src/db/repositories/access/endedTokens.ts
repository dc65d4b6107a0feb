import type { Expression, ExpressionBuilder, SqlBool } from 'kysely';

import { compileOnce } from '../../compileOnce';
import type { Db } from '../../store';
import type { Tables } from '../../tables';

// A phone may hold a token long after it has ended. Its hash is kept, so that the phone can still
// be told if the account is deleted.

type TokenTable = 'sessions' | 'newsTokens';
type Filter = (row: ExpressionBuilder<Tables, TokenTable>) => Expression<SqlBool>;

const dayOf = (instant: string) => instant.slice(0, 10);

/** Gives the hashes of the tokens that it ended. */
export async function endTokens({ query }: Db, table: TokenTable, now: string, which: Filter) {
  const ending = query
    .selectFrom(table)
    .select(({ val }) => ['tokenHash', 'userId', val(dayOf(now)).as('endedOn')])
    .where(which);
  await query
    .insertInto('endedTokens')
    .columns(['tokenHash', 'userId', 'endedOn'])
    .expression(ending)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  const ended = await query.deleteFrom(table).where(which).returning('tokenHash').execute();
  return ended.map((row) => row.tokenHash);
}

export async function unlinkEndedTokens({ query }: Db, userId: string, now: string) {
  await query
    .updateTable('endedTokens')
    .set({ userId: null, endedOn: dayOf(now) })
    .where('userId', '=', userId)
    .execute();
}

const selectEnded = compileOnce((query, { tokenHash }: { tokenHash: string }) =>
  query.selectFrom('endedTokens').select('userId').where('tokenHash', '=', tokenHash)
);

export async function isTokenOfDeletedAccount(db: Db, tokenHash: string): Promise<boolean> {
  const [ended] = await selectEnded(db, { tokenHash });
  return ended?.userId === null;
}

export async function deleteEndedTokens({ query }: Db, endedBefore: string) {
  await query.deleteFrom('endedTokens').where('endedOn', '<', dayOf(endedBefore)).execute();
}
