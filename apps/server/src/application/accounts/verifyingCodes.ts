import { limits, VerifyBody, type CodePurpose, type Verified } from '@complaints/contracts';

import { isSameSecret } from '../../crypto/secrets';
import {
  deleteChallenge,
  lockChallenge,
  saveChallenge,
  type Intent,
  type StoredChallenge,
} from '../../db/repositories/challenges';
import { transact, type Context, type Transaction } from '../context';
import { accept } from '../input';
import { refusalIfSpent, spend, wrongCodeQuota } from '../quotas';
import { Refusal } from '../refusal';
import { SECOND, shift } from '../time';
import { confirmDeletion, movePhone } from './account';
import { issueResetToken } from './passwords';
import { hashCode } from './sendingCodes';
import { createAccount, openSession } from './signIn';

type Outcome = Verified[CodePurpose] | Refusal;

function fulfil(tx: Transaction, intent: Intent): Promise<Outcome> {
  switch (intent.purpose) {
    case 'register':
      return createAccount(tx, intent);
    case 'login':
      return openSession(tx, intent.userId);
    case 'reset':
      // No code opens a reset that has no user.
      return issueResetToken(tx, intent.userId!);
    case 'changePhone':
      return movePhone(tx, intent);
    case 'delete':
      return confirmDeletion(tx, intent.userId);
  }
}

async function countWrongTry(tx: Transaction, challenge: StoredChallenge): Promise<Refusal> {
  const quota = wrongCodeQuota(challenge.intent);
  const wrongTries = challenge.wrongTries + 1;
  await saveChallenge(tx, { ...challenge, wrongTries });
  await spend(tx, [quota]);
  const attemptsLeft = limits.codeTries - wrongTries;
  return (
    (await refusalIfSpent(tx, quota)) ??
    (attemptsLeft > 0 ? new Refusal('wrongCode', { attemptsLeft }) : new Refusal('codeLocked'))
  );
}

export async function verifyCode(context: Context, input: unknown) {
  const { challengeId, code } = accept(context, VerifyBody, input);
  // Refusals are returned here, not thrown, so that the try that they count is committed.
  const outcome = await transact(context, async (tx): Promise<Outcome> => {
    const challenge = await lockChallenge(tx, challengeId);
    if (!challenge) return new Refusal('codeExpired');

    const lockedForToday = await refusalIfSpent(tx, wrongCodeQuota(challenge.intent));
    if (lockedForToday) return lockedForToday;
    if (challenge.wrongTries >= limits.codeTries) return new Refusal('codeLocked');
    if (shift(challenge.sentAt, limits.codeLifetimeSeconds * SECOND) <= tx.now) {
      return new Refusal('codeExpired');
    }
    if (!isSameSecret(hashCode(tx, challengeId, code), challenge.codeHash)) {
      return countWrongTry(tx, challenge);
    }

    await deleteChallenge(tx, challengeId);
    return fulfil(tx, challenge.intent);
  });
  if (outcome instanceof Refusal) throw outcome;
  return outcome;
}
