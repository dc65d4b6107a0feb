import {
  isSamePassword,
  PasswordChangeBody,
  ResetBody,
  ResetConfirmBody,
} from '@complaints/contracts';

import { drawToken, hashPassword, hashToken } from '../../crypto/secrets';
import { hasPhoneMoveAfter } from '../../db/repositories/access/phoneMoves';
import { findResetToken, insertResetToken } from '../../db/repositories/access/resetTokens';
import type { Session } from '../../db/repositories/sessions';
import {
  lockAccountByPhone,
  lockUser,
  readAccount,
  saveAccount,
} from '../../db/repositories/users';
import type { Db } from '../../db/store';
import { transact, type Context, type Transaction } from '../context';
import { accept } from '../input';
import { clearGroup } from '../quotas';
import { Refusal } from '../refusal';
import { DAY, MINUTE, shift } from '../time';
import { wrongPasswordGroup, type Origin } from './allowances';
import { revokeAccess } from './closing';
import { proveOwnPassword } from './credentials';
import { hashingQueues } from './hashingQueue';
import { startChallenge } from './sendingCodes';

const RESET_TOKEN_LIFETIME = 10 * MINUTE;

/** Whoever talked staff into moving an account still needs its password, while its owner objects. */
const RESET_WAIT_AFTER_MOVE = 7 * DAY;

export function askForReset(context: Context, origin: Origin, input: unknown) {
  const { phone } = accept(context, ResetBody, input);
  return startChallenge(context, origin, async (tx) => {
    const { id = null, locale = 'en' } = (await lockAccountByPhone(tx, phone))?.user ?? {};
    const mustWait = await hasPhoneMoveAfter(tx, id ?? '', shift(tx.now, -RESET_WAIT_AFTER_MOVE));
    return { purpose: 'reset', userId: mustWait ? null : id, phone, locale };
  });
}

export async function issueResetToken(tx: Transaction, userId: string) {
  const resetToken = drawToken();
  const expiresAt = shift(tx.now, RESET_TOKEN_LIFETIME);
  await insertResetToken(tx, { tokenHash: hashToken(resetToken), userId, expiresAt });
  return { resetToken };
}

export async function confirmReset(context: Context, origin: Origin, input: unknown) {
  const { resetToken, password } = accept(context, ResetConfirmBody, input);
  async function holderOfToken(db: Db) {
    const live = await findResetToken(db, hashToken(resetToken), context.now());
    if (!live) throw new Refusal('codeExpired');
    return live.userId;
  }

  const userId = await holderOfToken(context.store.db);
  const passwordHash = await hashingQueues.knownCallers(origin, () => hashPassword(password));
  await transact(context, async (tx) => {
    await lockUser(tx, { userId });
    const { user } = await readAccount(tx, await holderOfToken(tx));
    await saveAccount(tx, { user, passwordHash });
    await revokeAccess(tx, userId, { deviceId: origin.deviceId });
    await clearGroup(tx, wrongPasswordGroup(user.phone));
  });
}

export async function changePassword(
  context: Context,
  { userId, tokenHash }: Session,
  origin: Origin,
  input: unknown
) {
  const { oldPassword, newPassword } = accept(context, PasswordChangeBody, input);
  const proof = await proveOwnPassword(context, origin, userId, oldPassword);
  if (isSamePassword(newPassword, oldPassword)) throw new Refusal('samePassword');
  const passwordHash = await hashingQueues.knownCallers(origin, () => hashPassword(newPassword));
  await transact(context, async (tx) => {
    await saveAccount(tx, { ...(await proof.lockAccount(tx)), passwordHash });
    await revokeAccess(tx, userId, { session: tokenHash, deviceId: origin.deviceId });
  });
}
