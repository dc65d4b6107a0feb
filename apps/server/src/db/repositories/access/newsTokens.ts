import { compileOnce } from '../../compileOnce';
import type { Db } from '../../store';
import type { Tables } from '../../tables';
import { endTokens } from './endedTokens';

export type NewsGrant = Tables['newsTokens'];

/** The account keeps its `kept` newest. */
export async function insertNewsToken({ query }: Db, grant: NewsGrant, kept: number) {
  await query.insertInto('newsTokens').values(grant).execute();
  const newest = query
    .selectFrom('newsTokens')
    .select('tokenHash')
    .where('userId', '=', grant.userId)
    .orderBy('expiresAt', 'desc')
    .limit(kept);
  await query
    .deleteFrom('newsTokens')
    .where('userId', '=', grant.userId)
    .where('tokenHash', 'not in', newest)
    .execute();
}

const selectLive = compileOnce((query, { tokenHash, now }: { tokenHash: string; now: string }) =>
  query
    .selectFrom('newsTokens')
    .selectAll()
    .where('tokenHash', '=', tokenHash)
    .where('expiresAt', '>', now)
);

export async function findNewsToken(db: Db, tokenHash: string, now: string) {
  return (await selectLive(db, { tokenHash, now }))[0];
}

export async function deleteSessionNewsTokens({ query }: Db, userId: string, sessionHash: string) {
  await query
    .deleteFrom('newsTokens')
    .where('userId', '=', userId)
    .where('sessionHash', '=', sessionHash)
    .execute();
}

export function deleteUserNewsTokens(db: Db, userId: string, now: string) {
  return endTokens(db, 'newsTokens', now, (row) => row('userId', '=', userId));
}

export function deleteExpiredNewsTokens(db: Db, now: string) {
  return endTokens(db, 'newsTokens', now, (row) => row('expiresAt', '<=', now));
}
