import type { User } from '@complaints/contracts';

import { compileOnce } from '../compileOnce';
import type { Db } from '../store';
import type { Tables } from '../tables';

export type Account = { user: User; passwordHash: string };

const phoneHashOf = ({ vault }: Db, phone: string) => vault.fingerprint('phone', phone);

function toRow(db: Db, { user: { id, ...profile }, passwordHash }: Account) {
  const sealedProfile = db.vault.seal(`user ${id}`, profile);
  return { id, phoneHash: phoneHashOf(db, profile.phone), passwordHash, sealedProfile };
}

function toAccount({ vault }: Db, { id, passwordHash, sealedProfile }: Tables['users']): Account {
  const profile = vault.open<Omit<User, 'id'>>(`user ${id}`, sealedProfile);
  return { user: { id, ...profile, textAlerts: profile.textAlerts ?? null }, passwordHash };
}

export async function readAccount(db: Db, id: string): Promise<Account> {
  const select = db.query.selectFrom('users').selectAll().where('id', '=', id);
  return toAccount(db, await select.executeTakeFirstOrThrow());
}

export async function findAccountByPhone(db: Db, phone: string): Promise<Account | undefined> {
  const row = await db.query
    .selectFrom('users')
    .selectAll()
    .where('phoneHash', '=', phoneHashOf(db, phone))
    .executeTakeFirst();
  return row && toAccount(db, row);
}

/** False when the phone has an account already. */
export async function insertAccount(db: Db, account: Account): Promise<boolean> {
  const inserted = await db.query
    .insertInto('users')
    .values(toRow(db, account))
    .onConflict((conflict) => conflict.column('phoneHash').doNothing())
    .returning('id')
    .execute();
  return inserted.length > 0;
}

export async function saveAccount(db: Db, account: Account) {
  const { id, ...columns } = toRow(db, account);
  await db.query
    .updateTable('users')
    .set(columns)
    .where('id', '=', id)
    .where('deletionRequestedAt', 'is', null)
    .execute();
}

/** Changes nothing, but holds other writers off this user's things. It is the first lock taken. */
export const lockUser = compileOnce((query, { userId }: { userId: string }) =>
  query
    .updateTable('users')
    .set((row) => ({ passwordHash: row.ref('passwordHash') }))
    .where('id', '=', userId)
    .returning('deletionRequestedAt')
);

/** Frees the phone number and forgets the password; the rest waits for erasure. */
export async function markLeaving({ query }: Db, id: string, at: string) {
  await query
    .updateTable('users')
    .set({ phoneHash: null, passwordHash: '', deletionRequestedAt: at })
    .where('id', '=', id)
    .execute();
}
