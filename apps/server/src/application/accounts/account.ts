import { AccountBody, limits, PhoneAndPasswordBody, type User } from '@complaints/contracts';

import type { Intent } from '../../db/repositories/access/challenges';
import type { Session } from '../../db/repositories/sessions';
import { readAccount, reservePhone, saveAccount } from '../../db/repositories/users';
import { transact, type Context, type Transaction } from '../context';
import { accept } from '../input';
import { Refusal } from '../refusal';
import { requeueAlerts } from '../texts/alerts';
import { DAY, shift } from '../time';
import type { Origin } from './allowances';
import { closeAccount, revokeAccess } from './closing';
import { proveOwnPassword } from './credentials';
import { lockLiveUser } from './lock';
import { startChallenge } from './sendingCodes';

/** The caller holds the user's lock. */
export async function changeProfile(tx: Transaction, userId: string, change: Partial<User>) {
  const account = await readAccount(tx, userId);
  const user = { ...account.user, ...change };
  await saveAccount(tx, { ...account, user });
  if (user.textAlerts !== account.user.textAlerts) await requeueAlerts(tx, userId);
  return user;
}

export async function showAccount({ store }: Context, { userId }: Session): Promise<User> {
  return (await readAccount(store.db, userId)).user;
}

export function changePreferences(context: Context, { userId }: Session, input: unknown) {
  const { locale, textAlerts } = accept(context, AccountBody, input);
  const change = { ...(locale && { locale }), ...(textAlerts !== null && { textAlerts }) };
  return transact(context, async (tx) => {
    await lockLiveUser(tx, userId);
    return changeProfile(tx, userId, change);
  });
}

export async function askToChangePhone(
  context: Context,
  session: Session,
  origin: Origin,
  input: unknown
) {
  const { phone, password } = accept(context, PhoneAndPasswordBody, input);
  const proof = await proveOwnPassword(context, origin, session.userId, password);
  if (phone === proof.phone) throw new Refusal('samePhone');
  return startChallenge(context, origin, async (tx) => {
    const { id: userId, locale } = (await proof.lockAccount(tx)).user;
    return { purpose: 'changePhone', userId, phone, locale, askingSession: session.tokenHash };
  });
}

export async function movePhone(
  tx: Transaction,
  { userId, phone, askingSession, deviceId }: Intent & { purpose: 'changePhone' }
) {
  if (!(await reservePhone(tx, phone))) return new Refusal('phoneTaken');
  await revokeAccess(tx, userId, { session: askingSession, deviceId });
  return { user: await changeProfile(tx, userId, { phone }) };
}

export function askForDeletion(context: Context, { userId }: Session, origin: Origin) {
  return startChallenge(context, origin, async (tx) => {
    await lockLiveUser(tx, userId);
    const { phone, locale } = (await readAccount(tx, userId)).user;
    return { purpose: 'delete', userId, phone, locale };
  });
}

export async function confirmDeletion(tx: Transaction, userId: string) {
  tx.announce('sessionsEnded', await closeAccount(tx, userId, tx.now));
  tx.noteInLedger('deletion', userId);
  return { eraseBy: shift(tx.now, limits.erasePromiseDays * DAY) };
}
