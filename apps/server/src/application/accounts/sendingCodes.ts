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
} from '../../db/repositories/access/challenges';
import type { Text } from '../../sms/gateway';
import { codeText } from '../../sms/wording';
import { transact, type Context, type Transaction } from '../context';
import { accept } from '../input';
import { horizonOf, refund, type QuotaUse } from '../quotas';
import { Refusal } from '../refusal';
import { deliver, deliverDecoy } from '../texts/delivery';
import { countText } from '../texts/hourlyCap';
import { SECOND, secondsBetween, shift } from '../time';
import { recognise, sendQuotas, type Origin } from './allowances';
import { refuseIfGone } from './hashingQueue';

export const RESEND_WINDOW = limits.resendWindowSeconds * SECOND;

export function hashCode({ vault }: Transaction, challengeId: string, code: string): string {
  return vault.fingerprint('code', challengeId, code);
}

/** A reset that no account may have: it looks like any other, but nothing opens it. */
const isDecoy = (intent: Intent) => intent.purpose === 'reset' && intent.userId === null;

type Sending = { id: string; intent: Intent; earlier?: StoredChallenge };
type CountedSending = Sending & { uses: QuotaUse[] };

async function storeCode(tx: Transaction, { id, intent, earlier }: Sending, code: string) {
  const codeHash = hashCode(tx, id, isDecoy(intent) ? drawToken() : code);
  const fresh = { id, intent, codeHash, wrongTries: 0, sentAt: tx.now };
  if (earlier) await saveChallenge(tx, { ...earlier, ...fresh });
  else await insertChallenge(tx, { ...fresh, firstSentAt: tx.now });
}

async function sendOrRefuse(context: Context, text: Text, { id, earlier, uses }: CountedSending) {
  const outcome = await deliver(context, text, uses);
  if (outcome === 'taken') return;
  // An unanswered text may yet arrive, so it stays counted and its code stays good.
  if (outcome !== 'unanswered') {
    await transact(context, async (tx) => {
      await (earlier ? saveChallenge(tx, earlier) : deleteChallenge(tx, id));
      if (outcome === 'rejected') await refund(tx, uses);
    });
  }
  throw new Refusal('smsUnavailable');
}

/** Neither the gateway's delay nor its failure may tell who has an account. */
async function sendAfterAnswering(context: Context, text: Text, { intent, uses }: CountedSending) {
  await nextTurn();
  await (isDecoy(intent) ? deliverDecoy(context, uses) : deliver(context, text, uses));
}

async function sendCode(context: Context, sending: CountedSending, code: string) {
  const { phone, purpose, locale } = sending.intent;
  const validMinutes = limits.codeLifetimeSeconds / 60;
  const text = { to: phone, text: codeText(purpose, locale, code), validMinutes };
  if (purpose === 'reset') context.background.add(sendAfterAnswering(context, text, sending));
  else await sendOrRefuse(context, text, sending);

  return {
    challengeId: sending.id,
    expiresInSeconds: limits.codeLifetimeSeconds,
    resendInSeconds: limits.resendWaitSeconds,
  };
}

/** Stored and counted. Sending is a step of its own, so that a slow gateway holds up no line. */
type UnsentCode = { send: () => Promise<Challenge> };

async function prepareCode(
  context: Context,
  origin: Origin,
  prepare: (tx: Transaction) => Promise<Sending>
): Promise<UnsentCode> {
  const { address, deviceId } = origin;
  const code = context.drawCode();
  const sending = await transact(context, async (tx): Promise<CountedSending> => {
    const { intent, ...rest } = await prepare(tx);
    const knownAs = intent.knownAs ?? (await recognise(tx, intent.phone, origin));
    await storeCode(tx, { ...rest, intent: { ...intent, knownAs, deviceId } }, code);
    const quotas = sendQuotas(intent, { knownAs, address }, context.policy);
    const uses = await countText(context, tx, quotas);
    refuseIfGone(origin);
    return { ...rest, intent, uses };
  });
  return { send: () => sendCode(context, sending, code) };
}

type Intend = (tx: Transaction) => Promise<Intent>;

export function prepareChallenge(context: Context, origin: Origin, intend: Intend) {
  return prepareCode(context, origin, async (tx) => ({
    id: randomUUID(),
    intent: await intend(tx),
  }));
}

export async function startChallenge(context: Context, origin: Origin, intend: Intend) {
  return (await prepareChallenge(context, origin, intend)).send();
}

export async function resendCode(context: Context, origin: Origin, input: unknown) {
  const { challengeId } = accept(context, ResendBody, input);
  const code = await prepareCode(context, origin, async (tx) => {
    const earlier = await lockChallenge(tx, challengeId);
    if (!earlier || shift(earlier.firstSentAt, RESEND_WINDOW) <= tx.now) {
      throw new Refusal('codeExpired');
    }
    const allowedAt = shift(earlier.sentAt, limits.resendWaitSeconds * SECOND);
    if (tx.now < allowedAt && earlier.sentAt <= horizonOf(tx.now)) {
      throw new Refusal('resendTooSoon', { retryAfterSeconds: secondsBetween(tx.now, allowedAt) });
    }
    return { id: earlier.id, intent: earlier.intent, earlier };
  });
  return code.send();
}
