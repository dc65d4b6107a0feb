import { randomUUID } from 'node:crypto';
import { setImmediate as nextTurn } from 'node:timers/promises';

import { limits, ResendBody, type Challenge } from '@complaints/contracts';

import { drawToken } from '../../crypto/secrets';
import {
  deleteChallenge,
  insertChallenge,
  lockChallenge,
  saveChallenge,
  type Intent,
  type StoredChallenge,
} from '../../db/repositories/challenges';
import { deleteQuotaUses } from '../../db/repositories/quotas';
import { transact, type Context, type Transaction } from '../context';
import { accept } from '../input';
import { sendQuotas, spend } from '../quotas';
import { Refusal } from '../refusal';
import { HOUR, SECOND, secondsBetween, shift } from '../time';

export const RESEND_WINDOW = HOUR;

export function hashCode({ vault }: Transaction, challengeId: string, code: string): string {
  return vault.fingerprint('code', challengeId, code);
}

/** A reset for a phone with no account: it looks like any other, but nothing opens it. */
const isDecoy = (intent: Intent) => intent.purpose === 'reset' && intent.userId === null;

type Sending = { id: string; intent: Intent; earlier?: StoredChallenge };

/** Counts the send before making it, so that parallel calls cannot pass a limit together. */
async function sendNewCode(
  context: Context,
  address: string,
  prepare: (tx: Transaction) => Promise<Sending>
): Promise<Challenge> {
  const code = context.drawCode();
  const { id, intent, earlier, useIds } = await transact(context, async (tx) => {
    const sending = await prepare(tx);
    const { id, intent, earlier } = sending;
    const useIds = await spend(tx, sendQuotas(intent, address, context.policy));
    const codeHash = hashCode(tx, id, isDecoy(intent) ? drawToken() : code);
    const fresh = { id, intent, codeHash, wrongTries: 0, sentAt: tx.now };
    if (earlier) await saveChallenge(tx, { ...earlier, ...fresh });
    else await insertChallenge(tx, { ...fresh, firstSentAt: tx.now });
    return { ...sending, useIds };
  });

  const send = () => context.sendCode({ phone: intent.phone, locale: intent.locale, code });
  if (intent.purpose === 'reset') {
    // Neither the gateway's delay nor its failure may tell who has an account.
    if (!isDecoy(intent)) context.background.add(nextTurn().then(send));
  } else {
    await send().catch(async (error) => {
      context.logFault(error);
      await transact(context, async (tx) => {
        await deleteQuotaUses(tx, useIds);
        await (earlier ? saveChallenge(tx, earlier) : deleteChallenge(tx, id));
      });
      throw new Refusal('smsUnavailable');
    });
  }

  return {
    challengeId: id,
    expiresInSeconds: limits.codeLifetimeSeconds,
    resendInSeconds: limits.resendWaitSeconds,
  };
}

export function startChallenge(
  context: Context,
  address: string,
  intend: (tx: Transaction) => Promise<Intent>
): Promise<Challenge> {
  return sendNewCode(context, address, async (tx) => ({
    id: randomUUID(),
    intent: await intend(tx),
  }));
}

export function resendCode(context: Context, address: string, input: unknown): Promise<Challenge> {
  const { challengeId } = accept(context, ResendBody, input);
  return sendNewCode(context, address, async (tx) => {
    const earlier = await lockChallenge(tx, challengeId);
    if (!earlier || shift(earlier.firstSentAt, RESEND_WINDOW) <= tx.now) {
      throw new Refusal('codeExpired');
    }
    const allowedAt = shift(earlier.sentAt, limits.resendWaitSeconds * SECOND);
    if (tx.now < allowedAt) {
      throw new Refusal('resendTooSoon', { retryAfterSeconds: secondsBetween(tx.now, allowedAt) });
    }
    return { id: earlier.id, intent: earlier.intent, earlier };
  });
}
