import { compileInsert, compileOnce } from '../compileOnce';
import type { Db } from '../store';
import type { Tables } from '../tables';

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

// Each of these gives the token hashes of the sessions that it ended.

const deleting = ({ query }: Db) => query.deleteFrom('sessions').returning('tokenHash');
const hashesOf = (rows: { tokenHash: string }[]) => rows.map((row) => row.tokenHash);

export async function deleteSession(db: Db, tokenHash: string) {
  return hashesOf(await deleting(db).where('tokenHash', '=', tokenHash).execute());
}

export async function deleteUserSessions(db: Db, userId: string, exceptTokenHash = '') {
  const others = deleting(db)
    .where('userId', '=', userId)
    .where('tokenHash', '!=', exceptTokenHash);
  return hashesOf(await others.execute());
}

export async function deleteIdleSessions(db: Db, lastUsedBy: string) {
  return hashesOf(await deleting(db).where('lastUsedAt', '<=', lastUsedBy).execute());
}

/** Ends every session, challenge and reset token. */
export async function deleteAllAccess({ query }: Db) {
  for (const table of ['sessions', 'challenges', 'resetTokens'] as const) {
    await query.deleteFrom(table).execute();
  }
}
