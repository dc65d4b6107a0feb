import {
  deleteDecoySends,
  insertDecoySend,
  insertOutcome,
  keepLatestOutcomes,
  listLatestOutcomes,
  takeDecoySends,
} from '../../db/repositories/texts/outcomes';
import type { Db } from '../../db/store';
import type { SmsOutcome, Text } from '../../sms/gateway';
import { transact, type Context, type Transaction } from '../context';
import { horizonOf, refund, type QuotaUse } from '../quotas';
import { MINUTE, shift } from '../time';

const OUTCOMES_KEPT = 20;
const OUTAGE_LOCK = 'sms outage';

/** With no news to the contrary, an outage is taken to last this long either side of a failure. */
const OUTAGE_REACH = 5 * MINUTE;

export const latestOutcomes = (db: Db, now: string) =>
  listLatestOutcomes(db, horizonOf(now), OUTCOMES_KEPT);

async function lockRecentOutcomes(tx: Transaction) {
  await tx.lock(OUTAGE_LOCK);
  const since = shift(tx.now, -OUTAGE_REACH);
  return { since, recent: (await latestOutcomes(tx, tx.now)).filter(({ at }) => at >= since) };
}

async function takeDecoysOfOutage(tx: Transaction) {
  const { since, recent } = await lockRecentOutcomes(tx);
  const lastUp = recent.find(({ outcome }) => outcome !== 'down');
  return takeDecoySends<QuotaUse[]>(tx, lastUp?.at ?? since);
}

/** Hands a counted text to the gateway. If that is down, the text's `uses` are given back. */
export async function deliver(context: Context, text: Text, uses: QuotaUse[]): Promise<SmsOutcome> {
  const { outcome, cause } = await context.sendText(text);
  if (outcome !== 'taken') context.logWarning('A text was not taken', { outcome, code: cause });
  const uncounted = await transact(context, async (tx) => {
    await insertOutcome(tx, outcome, tx.now);
    return outcome === 'down' ? [uses, ...(await takeDecoysOfOutage(tx))] : [];
  });
  for (const each of uncounted) await transact(context, (tx) => refund(tx, each));
  return outcome;
}

/**
 * For a reset that sends nothing. It must stay counted exactly when a real text would have, or the
 * limit would tell who has an account, so it shares the fate of the texts around it.
 */
export function deliverDecoy(context: Context, uses: QuotaUse[]): Promise<void> {
  return transact(context, async (tx) => {
    const { recent } = await lockRecentOutcomes(tx);
    await (recent[0]?.outcome === 'down' ? refund(tx, uses) : insertDecoySend(tx, uses, tx.now));
  });
}

export async function dropOldOutcomes(tx: Transaction) {
  await keepLatestOutcomes(tx, horizonOf(tx.now), OUTCOMES_KEPT);
  await deleteDecoySends(tx, shift(tx.now, -OUTAGE_REACH));
}
