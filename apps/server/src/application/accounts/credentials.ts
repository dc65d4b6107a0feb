import { matchesPassword } from '../../crypto/secrets';
import { deleteUserChallenges } from '../../db/repositories/challenges';
import { deleteQuotaUses } from '../../db/repositories/quotas';
import { deleteUserResetTokens } from '../../db/repositories/resetTokens';
import { deleteUserSessions } from '../../db/repositories/sessions';
import { findAccountByPhone, type Account } from '../../db/repositories/users';
import { transact, type Context, type Transaction } from '../context';
import { spend, wrongPasswordQuota } from '../quotas';
import { Refusal } from '../refusal';

/**
 * Checks a password, which is too slow to do inside a transaction. What it gives reads the
 * account within one, and refuses if its phone or password has changed in between.
 */
export async function provePassword(context: Context, phone: string, password: string) {
  // Counted as wrong until proven right, so that parallel guesses cannot pass the limit.
  const useIds = await transact(context, (tx) => spend(tx, [wrongPasswordQuota(phone)]));
  const passwordHash = (await findAccountByPhone(context.store.db, phone))?.passwordHash;
  if (!(await matchesPassword(password, passwordHash))) throw new Refusal('wrongCredentials');
  await transact(context, (tx) => deleteQuotaUses(tx, useIds));

  return async (tx: Transaction): Promise<Account> => {
    const account = await findAccountByPhone(tx, phone);
    if (!account || account.passwordHash !== passwordHash) throw new Refusal('wrongCredentials');
    return account;
  };
}

/** Shuts every way into the account that was opened under its former credentials. */
export async function revokeAccess(tx: Transaction, userId: string, exceptSession?: string) {
  await deleteUserChallenges(tx, userId);
  await deleteUserResetTokens(tx, userId);
  tx.announce('sessionsEnded', await deleteUserSessions(tx, userId, exceptSession));
}
