import { randomUUID } from 'node:crypto';

import { PhoneAndPasswordBody, RegisterBody, type Verified } from '@complaints/contracts';

import { drawToken, hashPassword, hashToken } from '../../crypto/secrets';
import type { Intent } from '../../db/repositories/challenges';
import { deleteSession, insertSession, type Session } from '../../db/repositories/sessions';
import { insertAccount, readAccount } from '../../db/repositories/users';
import { transact, type Context, type Transaction } from '../context';
import { accept } from '../input';
import { Refusal } from '../refusal';
import { provePassword } from './credentials';
import { startChallenge } from './sendingCodes';

export async function register(context: Context, address: string, input: unknown) {
  const { password, ...profile } = accept(context, RegisterBody, input);
  const passwordHash = await hashPassword(password);
  const intent: Intent = { purpose: 'register', userId: null, passwordHash, ...profile };
  return startChallenge(context, address, async () => intent);
}

export async function createAccount(
  tx: Transaction,
  { fullName, nationalId, phone, locale, passwordHash }: Intent & { purpose: 'register' }
) {
  const user = {
    id: randomUUID(),
    fullName,
    nationalId,
    phone,
    locale,
    createdAt: tx.now,
    textAlerts: null,
  };
  const created = await insertAccount(tx, { user, passwordHash });
  return created ? openSession(tx, user.id) : new Refusal('phoneTaken');
}

export async function logIn(context: Context, address: string, input: unknown) {
  const { phone, password } = accept(context, PhoneAndPasswordBody, input);
  const provenAccount = await provePassword(context, phone, password);
  return startChallenge(context, address, async (tx) => {
    const { user } = await provenAccount(tx);
    return { purpose: 'login', userId: user.id, phone, locale: user.locale };
  });
}

export async function openSession(tx: Transaction, userId: string): Promise<Verified['login']> {
  const token = drawToken();
  await insertSession(tx, { tokenHash: hashToken(token), userId, lastUsedAt: tx.now });
  return { token, user: (await readAccount(tx, userId)).user };
}

export function logOut(context: Context, session: Session) {
  return transact(context, async (tx) => {
    tx.announce('sessionsEnded', await deleteSession(tx, session.tokenHash));
  });
}
