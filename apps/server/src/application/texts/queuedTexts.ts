import type { Text } from '../../sms/gateway';
import { transact, type Context, type Transaction } from '../context';
import type { Quota } from '../quotas';
import { Refusal } from '../refusal';
import { DAY, MINUTE, SECOND, shift } from '../time';
import { deliver } from './delivery';
import { countText } from './hourlyCap';

/** A claim outlasts the gateway's timeout. If its process dies, another then sends the text. */
export const CLAIM_LIFETIME = 2 * MINUTE;

/** So that a slow gateway holds up neither the other jobs nor a shutdown. */
const LONGEST_RUN = 20 * SECOND;

/** A stored text that this process alone may send, for `CLAIM_LIFETIME`. */
export type ClaimedText = {
  text: Text;
  quotas: Quota[];
  postpone: (tx: Transaction, until: string) => Promise<void>;
  finish: (tx: Transaction) => Promise<void>;
};

type Claim = (tx: Transaction, id: string) => Promise<ClaimedText | undefined>;

/** False when the next text would fare no better. */
async function sendOne(context: Context, id: string, claim: Claim): Promise<boolean> {
  const claimed = await transact(context, async (tx) => {
    const mine = await claim(tx, id);
    return mine && { ...mine, uses: await countText(context, tx, mine.quotas) };
  });
  if (!claimed) return true;

  const outcome = await deliver(context, claimed.text, claimed.uses);
  const isSettled = outcome === 'taken' || outcome === 'rejected';
  // An unanswered text may have arrived, so it is not repeated on the same day.
  const wait = outcome === 'unanswered' ? DAY : 0;
  await transact(context, (tx) =>
    isSettled ? claimed.finish(tx) : claimed.postpone(tx, shift(tx.now, wait))
  );
  return isSettled;
}

/** Sends in turn until the gateway fails, or the time or the hourly cap is up. The rest wait. */
export async function sendEach(context: Context, ids: string[], claim: Claim) {
  const deadline = performance.now() + LONGEST_RUN;
  try {
    for (const id of ids) {
      if (performance.now() > deadline || !(await sendOne(context, id, claim))) return;
    }
  } catch (error) {
    if (!(error instanceof Refusal && error.body.code === 'sendLimit')) throw error;
  }
}
