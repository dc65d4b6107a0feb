import { PasswordChangeBody, ResetBody, ResetConfirmBody } from '@complaints/contracts';

import { drawToken, hashPassword, hashToken } from '../../crypto/secrets';
import { insertResetToken, takeResetToken } from '../../db/repositories/resetTokens';
import type { Session } from '../../db/repositories/sessions';
import { findAccountByPhone, readAccount, saveAccount } from '../../db/repositories/users';
import { transact, type Context, type Transaction } from '../context';
import { accept } from '../input';
import { Refusal } from '../refusal';
import { MINUTE, shift } from '../time';
import { provePassword, revokeAccess } from './credentials';
import { startChallenge } from './sendingCodes';

const RESET_TOKEN_LIFETIME = 10 * MINUTE;

export function askForReset(context: Context, address: string, input: unknown) {
  const { phone } = accept(context, ResetBody, input);
  return startChallenge(context, address, async (tx) => {
    const user = (await findAccountByPhone(tx, phone))?.user;
    return { purpose: 'reset', userId: user?.id ?? null, phone, locale: user?.locale ?? 'en' };
  });
}

export async function issueResetToken(tx: Transaction, userId: string) {
  const resetToken = drawToken();
  const expiresAt = shift(tx.now, RESET_TOKEN_LIFETIME);
  await insertResetToken(tx, { tokenHash: hashToken(resetToken), userId, expiresAt });
  return { resetToken };
}

export async function confirmReset(context: Context, input: unknown) {
  const { resetToken, password } = accept(context, ResetConfirmBody, input);
  const passwordHash = await hashPassword(password);
  await transact(context, async (tx) => {
    const userId = await takeResetToken(tx, hashToken(resetToken), tx.now);
    if (!userId) throw new Refusal('codeExpired');
    await saveAccount(tx, { ...(await readAccount(tx, userId)), passwordHash });
    await revokeAccess(tx, userId);
  });
}

export async function changePassword(context: Context, session: Session, input: unknown) {
  const { oldPassword, newPassword } = accept(context, PasswordChangeBody, input);
  const { user } = await readAccount(context.store.db, session.userId);
  const provenAccount = await provePassword(context, user.phone, oldPassword);
  const passwordHash = await hashPassword(newPassword);
  await transact(context, async (tx) => {
    await saveAccount(tx, { ...(await provenAccount(tx)), passwordHash });
    await revokeAccess(tx, user.id, session.tokenHash);
  });
}
