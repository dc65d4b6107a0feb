import type { User } from '@complaints/contracts';
import type { Selectable } from 'kysely';

import { compileOnce } from '../compileOnce';
import type { Db, WritingDb } from '../store';
import type { Tables } from '../tables';

export type Account = { user: User; passwordHash: string };

const phoneHashOf = ({ vault }: Db, phone: string) => vault.fingerprint('phone', phone);

function toRow(db: Db, { user: { id, textAlerts, ...profile }, passwordHash }: Account) {
  return {
    id,
    phoneHash: phoneHashOf(db, profile.phone),
    passwordHash,
    sealedProfile: db.vault.seal(`user ${id}`, profile),
    textAlerts: textAlerts === null ? null : (Number(textAlerts) as 0 | 1),
  };
}

function toAccount({ vault }: Db, row: Selectable<Tables['users']>): Account {
  const { id, passwordHash, sealedProfile } = row;
  const profile = vault.open<Omit<User, 'id' | 'textAlerts'>>(`user ${id}`, sealedProfile);
  const textAlerts = row.textAlerts === null ? null : row.textAlerts === 1;
  return { user: { id, ...profile, textAlerts }, passwordHash };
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

/** As `lockUser`, and one statement whether or not the phone has an account. */
export async function lockAccountByPhone(db: Db, phone: string): Promise<Account | undefined> {
  const row = await db.query
    .updateTable('users')
    .set((user) => ({ passwordHash: user.ref('passwordHash') }))
    .where('phoneHash', '=', phoneHashOf(db, phone))
    .returningAll()
    .executeTakeFirst();
  return row && toAccount(db, row);
}

/** False if the number has an account. Otherwise nobody else can take it during this transaction. */
export async function reservePhone(db: WritingDb, phone: string): Promise<boolean> {
  await db.lock('phone', phone);
  return !(await findAccountByPhone(db, phone));
}

export async function insertAccount(db: Db, account: Account) {
  await db.query.insertInto('users').values(toRow(db, account)).execute();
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
    .set({ phoneHash: null, passwordHash: '', textAlerts: null, deletionRequestedAt: at })
    .where('id', '=', id)
    .execute();
}
