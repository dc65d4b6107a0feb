import { compileInsert, compileOnce } from '../compileOnce';
import type { Db } from '../store';
import type { Tables } from '../tables';
import { endTokens } from './access/endedTokens';

export type Session = Tables['sessions'];

export const insertSession = compileInsert('sessions');

const selectSession = compileOnce((query, { tokenHash }: { tokenHash: string }) =>
  query.selectFrom('sessions').selectAll().where('tokenHash', '=', tokenHash)
);

export async function findSession(db: Db, tokenHash: string): Promise<Session | undefined> {
  return (await selectSession(db, { tokenHash }))[0];
}

export const touchSession = compileOnce((query, { tokenHash, lastUsedAt }: Session) =>
  query.updateTable('sessions').set({ lastUsedAt }).where('tokenHash', '=', tokenHash)
);

export async function deleteSession({ query }: Db, tokenHash: string) {
  await query.deleteFrom('sessions').where('tokenHash', '=', tokenHash).execute();
}

export function deleteIdleSessions(db: Db, lastUsedBy: string, now: string) {
  return endTokens(db, 'sessions', now, (row) => row('lastUsedAt', '<=', lastUsedBy));
}

export function deleteUserSessions(db: Db, userId: string, now: string, exceptTokenHash = '') {
  return endTokens(db, 'sessions', now, (row) =>
    row('userId', '=', userId).and('tokenHash', '!=', exceptTokenHash)
  );
}

/** Ends every session, news token, challenge and reset token. */
export async function deleteAllAccess(db: Db) {
  for (const table of ['sessions', 'newsTokens'] as const) {
    await endTokens(db, table, new Date().toISOString(), ({ lit }) => lit(true));
  }
  for (const table of ['challenges', 'resetTokens'] as const) {
    await db.query.deleteFrom(table).execute();
  }
}
