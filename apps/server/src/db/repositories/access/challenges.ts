import type { Locale } from '@complaints/contracts';

import type { Db } from '../../store';
import type { Tables } from '../../tables';
import { lockUser } from '../users';

/** What a right code will do, and where the code goes. */
export type Intent = {
  phone: string;
  locale: Locale;
  /** Who asked for it, so that later calls on it are counted as theirs. */
  knownAs?: string;
  deviceId?: string;
} & (
  | {
      purpose: 'register';
      userId: null;
      fullName: string;
      nationalId: string | null;
      passwordHash: string;
    }
  | { purpose: 'login'; userId: string; renewedHash?: string }
  | { purpose: 'delete'; userId: string }
  | { purpose: 'changePhone'; userId: string; askingSession: string }
  | { purpose: 'reset'; userId: string | null }
);

export type StoredChallenge = Omit<Tables['challenges'], 'userId' | 'purpose' | 'sealedDetails'> & {
  intent: Intent;
};

export async function insertChallenge({ query, vault }: Db, { intent, ...rest }: StoredChallenge) {
  const { userId, purpose, ...details } = intent;
  const sealedDetails = vault.seal(`challenge ${rest.id}`, details);
  await query
    .insertInto('challenges')
    .values({ ...rest, userId, purpose, sealedDetails })
    .execute();
}

export async function findChallenge({ query }: Db, id: string) {
  // No id holds one, and PostgreSQL refuses to look for it.
  if (id.includes('\0')) return undefined;
  return query
    .selectFrom('challenges')
    .select(['id', 'userId'])
    .where('id', '=', id)
    .executeTakeFirst();
}

/** Reads it by a no-op update, so that parallel guesses are counted one by one. */
export async function lockChallenge(db: Db, id: string): Promise<StoredChallenge | undefined> {
  const found = await findChallenge(db, id);
  if (!found) return undefined;
  // Its account is locked first, as by whatever voids challenges, or the two could deadlock.
  await lockUser(db, { userId: found.userId ?? '' });
  const row = await db.query
    .updateTable('challenges')
    .set((current) => ({ wrongTries: current.ref('wrongTries') }))
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirst();
  if (!row) return undefined;
  const { userId, purpose, sealedDetails, ...rest } = row;
  const details = db.vault.open<object>(`challenge ${id}`, sealedDetails);
  return { ...rest, intent: { userId, purpose, ...details } as Intent };
}

export async function saveChallenge({ query }: Db, challenge: StoredChallenge) {
  const { id, codeHash, wrongTries, sentAt } = challenge;
  await query
    .updateTable('challenges')
    .set({ codeHash, wrongTries, sentAt })
    .where('id', '=', id)
    .execute();
}

export async function deleteChallenge({ query }: Db, id: string) {
  await query.deleteFrom('challenges').where('id', '=', id).execute();
}

export async function deleteUserChallenges({ query }: Db, userId: string) {
  await query.deleteFrom('challenges').where('userId', '=', userId).execute();
}

export async function deleteOldChallenges({ query }: Db, firstSentBy: string) {
  await query.deleteFrom('challenges').where('firstSentAt', '<=', firstSentBy).execute();
}
