import { AccountBody, limits, PhoneAndPasswordBody, type User } from '@complaints/contracts';

import type { Intent } from '../../db/repositories/challenges';
import type { Session } from '../../db/repositories/sessions';
import {
  findAccountByPhone,
  markLeaving,
  readAccount,
  saveAccount,
} from '../../db/repositories/users';
import { transact, type Context, type Transaction } from '../context';
import { accept } from '../input';
import { Refusal } from '../refusal';
import { DAY, shift } from '../time';
import { provePassword, revokeAccess } from './credentials';
import { startChallenge } from './sendingCodes';

async function changeProfile(tx: Transaction, userId: string, change: Partial<User>) {
  const account = await readAccount(tx, userId);
  const user = { ...account.user, ...change };
  await saveAccount(tx, { ...account, user });
  return user;
}

export async function showAccount({ store }: Context, { userId }: Session): Promise<User> {
  return (await readAccount(store.db, userId)).user;
}

export function changeLocale(context: Context, { userId }: Session, input: unknown) {
  const { locale, textAlerts } = accept(context, AccountBody, input);
  const change = { ...(locale && { locale }), ...(textAlerts !== null && { textAlerts }) };
  return transact(context, (tx) => changeProfile(tx, userId, change));
}

export async function askToChangePhone(
  context: Context,
  session: Session,
  address: string,
  input: unknown
) {
  const { phone, password } = accept(context, PhoneAndPasswordBody, input);
  const current = await showAccount(context, session);
  const provenAccount = await provePassword(context, current.phone, password);
  return startChallenge(context, address, async (tx) => {
    const { id: userId, locale } = (await provenAccount(tx)).user;
    return { purpose: 'changePhone', userId, phone, locale, askingSession: session.tokenHash };
  });
}

export async function movePhone(
  tx: Transaction,
  { userId, phone, askingSession }: Intent & { purpose: 'changePhone' }
) {
  const holder = await findAccountByPhone(tx, phone);
  if (holder && holder.user.id !== userId) return new Refusal('phoneTaken');
  await revokeAccess(tx, userId, askingSession);
  return { user: await changeProfile(tx, userId, { phone }) };
}

export function askForDeletion(context: Context, { userId }: Session, address: string) {
  return startChallenge(context, address, async (tx) => {
    const { phone, locale } = (await readAccount(tx, userId)).user;
    return { purpose: 'delete', userId, phone, locale };
  });
}

export async function confirmDeletion(tx: Transaction, userId: string) {
  await markLeaving(tx, userId, tx.now);
  await revokeAccess(tx, userId);
  return { eraseBy: shift(tx.now, limits.erasePromiseDays * DAY) };
}
