import type { Locale } from '@complaints/contracts';

import type { Db } from '../store';
import type { Tables } from '../tables';

/** What a right code will do, and where the code goes. */
export type Intent = { phone: string; locale: Locale } & (
  | {
      purpose: 'register';
      userId: null;
      fullName: string;
      nationalId: string | null;
      passwordHash: string;
    }
  | { purpose: 'login' | 'delete'; userId: string }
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

/** Reads it by a no-op update, so that parallel guesses are counted one by one. */
export async function lockChallenge(db: Db, id: string): Promise<StoredChallenge | undefined> {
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
