import { randomUUID } from 'node:crypto';

import {
  PhoneAndPasswordBody,
  RegisterBody,
  type User,
  type Verified,
} from '@complaints/contracts';

import { drawToken, hashPassword, hashToken } from '../../crypto/secrets';
import { deleteSessionNewsTokens } from '../../db/repositories/access/newsTokens';
import type { Intent } from '../../db/repositories/access/challenges';
import { deleteSession, insertSession, type Session } from '../../db/repositories/sessions';
import { insertAccount, readAccount, reservePhone, saveAccount } from '../../db/repositories/users';
import { transact, type Context, type Transaction } from '../context';
import { accept } from '../input';
import { Refusal } from '../refusal';
import { rememberDevice, type Origin } from './allowances';
import { withProvenPassword } from './credentials';
import { hashingQueues } from './hashingQueue';
import { lockLiveUser } from './lock';
import { prepareChallenge } from './sendingCodes';

async function openSession(
  tx: Transaction,
  user: User,
  deviceId?: string
): Promise<Verified['login']> {
  const token = drawToken();
  await insertSession(tx, { tokenHash: hashToken(token), userId: user.id, lastUsedAt: tx.now });
  await rememberDevice(tx, user.id, deviceId);
  return { token, user };
}

export async function register(context: Context, origin: Origin, input: unknown) {
  const code = await hashingQueues.registering(origin, async () => {
    // Checked only once admitted, so that the excess of a rush is refused at the least cost.
    const { password, ...profile } = accept(context, RegisterBody, input);
    const passwordHash = await hashPassword(password);
    const intent: Intent = { purpose: 'register', userId: null, passwordHash, ...profile };
    return prepareChallenge(context, origin, async () => intent);
  });
  return code.send();
}

export async function createAccount(tx: Transaction, intent: Intent & { purpose: 'register' }) {
  const { fullName, nationalId, phone, locale, passwordHash, deviceId } = intent;
  if (!(await reservePhone(tx, phone))) return new Refusal('phoneTaken');
  const profile = { fullName, nationalId, phone, locale, textAlerts: null };
  const user = { id: randomUUID(), ...profile, createdAt: tx.now };
  await insertAccount(tx, { user, passwordHash });
  return openSession(tx, user, deviceId);
}

export async function logIn(context: Context, origin: Origin, input: unknown) {
  const credentials = accept(context, PhoneAndPasswordBody, input);
  const code = await withProvenPassword(
    context,
    origin,
    credentials,
    ({ lockAccount, renewedHash }) =>
      prepareChallenge(context, origin, async (tx) => {
        const { id: userId, phone, locale } = (await lockAccount(tx)).user;
        return { purpose: 'login', userId, phone, locale, renewedHash };
      })
  );
  return code.send();
}

export async function finishLogIn(tx: Transaction, intent: Intent & { purpose: 'login' }) {
  const { user } = await readAccount(tx, intent.userId);
  if (intent.renewedHash) await saveAccount(tx, { user, passwordHash: intent.renewedHash });
  return openSession(tx, user, intent.deviceId);
}

export function logOut(context: Context, { userId, tokenHash }: Session) {
  return transact(context, async (tx) => {
    await lockLiveUser(tx, userId);
    await deleteSessionNewsTokens(tx, userId, tokenHash);
    await deleteSession(tx, tokenHash);
    tx.announce('sessionsEnded', [tokenHash]);
  });
}
