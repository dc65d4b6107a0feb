import { limits, VerifyBody, type CodePurpose, type Verified } from '@complaints/contracts';

import { isSameSecret } from '../../crypto/secrets';
import {
  deleteChallenge,
  lockChallenge,
  saveChallenge,
  type Intent,
  type StoredChallenge,
} from '../../db/repositories/access/challenges';
import { transact, type Context, type Transaction } from '../context';
import { accept } from '../input';
import { refusalIfSpent, spend, type Quota } from '../quotas';
import { Refusal } from '../refusal';
import { SECOND, shift } from '../time';
import { confirmDeletion, movePhone } from './account';
import { recognise, wrongCodeQuotas, type Origin } from './allowances';
import { issueResetToken } from './passwords';
import { hashCode } from './sendingCodes';
import { createAccount, finishLogIn } from './signIn';

type Outcome = Verified[CodePurpose] | Refusal;

function fulfil(tx: Transaction, intent: Intent): Promise<Outcome> {
  switch (intent.purpose) {
    case 'register':
      return createAccount(tx, intent);
    case 'login':
      return finishLogIn(tx, intent);
    case 'reset':
      // No code opens a reset that has no user.
      return issueResetToken(tx, intent.userId!);
    case 'changePhone':
      return movePhone(tx, intent);
    case 'delete':
      return confirmDeletion(tx, intent.userId);
  }
}

async function countWrongTry(tx: Transaction, challenge: StoredChallenge, quotas: Quota[]) {
  const wrongTries = challenge.wrongTries + 1;
  await saveChallenge(tx, { ...challenge, wrongTries });
  await spend(tx, quotas);
  const attemptsLeft = limits.codeTries - wrongTries;
  return (
    (await refusalIfSpent(tx, quotas)) ??
    (attemptsLeft > 0 ? new Refusal('wrongCode', { attemptsLeft }) : new Refusal('codeLocked'))
  );
}

export async function verifyCode(context: Context, origin: Origin, input: unknown) {
  const { challengeId, code } = accept(context, VerifyBody, input);
  // Refusals are returned here, not thrown, so that the try that they count is committed.
  const outcome = await transact(context, async (tx): Promise<Outcome> => {
    const challenge = await lockChallenge(tx, challengeId);
    if (!challenge) return new Refusal('codeExpired');

    const { intent } = challenge;
    const knownAs = intent.knownAs ?? (await recognise(tx, intent.phone, origin));
    const quotas = wrongCodeQuotas(intent, { knownAs, address: origin.address });
    const lockedForToday = await refusalIfSpent(tx, quotas);
    if (lockedForToday) return lockedForToday;
    if (challenge.wrongTries >= limits.codeTries) return new Refusal('codeLocked');
    if (shift(challenge.sentAt, limits.codeLifetimeSeconds * SECOND) <= tx.now) {
      return new Refusal('codeExpired');
    }
    if (!isSameSecret(hashCode(tx, challengeId, code), challenge.codeHash)) {
      return countWrongTry(tx, challenge, quotas);
    }

    await deleteChallenge(tx, challengeId);
    return fulfil(tx, { ...intent, deviceId: origin.deviceId ?? intent.deviceId });
  });
  if (outcome instanceof Refusal) throw outcome;
  return outcome;
}
