import type { ErrorCode } from '@complaints/contracts';

import {
  addQuotaUse,
  deleteQuotaGroup,
  deleteQuotaUsesBeyond,
  removeQuotaUse,
  selectQuotaUsage,
} from '../db/repositories/access/quotas';
import type { Db } from '../db/store';
import type { Transaction } from './context';
import { Refusal } from './refusal';
import { SECOND, secondsBetween, shift } from './time';

/** At most `allowed` uses in any `per` milliseconds. */
export type Quota = {
  key: string[];
  /** The quotas of one group are locked, and can be cleared, together. */
  group?: string[];
  allowed: number;
  per: number;
  /** Uses within this many milliseconds share a row, which keeps a large quota quick to count. */
  step?: number;
  refusal: ErrorCode;
};

/** What hands a use back. `used` is the quota's count with this use in it. */
export type QuotaUse = { id: string; lock: string; used: number };

const CLOCK_SKEW = 30 * SECOND;

/** Anything stamped later than this was stamped before the clock was set back. */
export const horizonOf = (now: string) => shift(now, CLOCK_SKEW);

export async function usageOf(db: Db, { key }: Quota, now: string) {
  const [usage] = await selectQuotaUsage(db, { keyHash: db.vault.fingerprint(...key), now });
  return { used: Number(usage!.used), freesAt: usage!.freesAt };
}

/** Every caller lists its quotas from the narrowest to the widest, so their locks never cross. */
async function lockAndCount(tx: Transaction, quotas: Quota[]) {
  const counted = [];
  for (const quota of quotas) {
    const keyHash = tx.vault.fingerprint(...quota.key);
    const groupHash = quota.group ? tx.vault.fingerprint(...quota.group) : null;
    await tx.lock(groupHash ?? keyHash);
    await deleteQuotaUsesBeyond(tx, { keyHash, horizon: horizonOf(shift(tx.now, quota.per)) });
    counted.push({ ...quota, keyHash, groupHash, ...(await usageOf(tx, quota, tx.now)) });
  }
  const [longest] = counted
    .filter(({ used, allowed }) => used >= allowed)
    .sort((one, other) => other.freesAt.localeCompare(one.freesAt));
  const refusal =
    longest &&
    new Refusal(longest.refusal, { retryAfterSeconds: secondsBetween(tx.now, longest.freesAt) });
  return { counted, refusal };
}

export async function refusalIfSpent(tx: Transaction, quotas: Quota[]) {
  return (await lockAndCount(tx, quotas)).refusal;
}

/** Takes one use from each quota, or from none. */
export async function spend(tx: Transaction, quotas: Quota[]): Promise<QuotaUse[]> {
  const { counted, refusal } = await lockAndCount(tx, quotas);
  if (refusal) throw refusal;
  const uses = [];
  for (const { keyHash, groupHash, per, step = 1, used } of counted) {
    const expiresAt = shift(tx.now, per - (Date.parse(tx.now) % step));
    const id = `${keyHash} ${expiresAt}`;
    await addQuotaUse(tx, { id, keyHash, groupHash, expiresAt });
    uses.push({ id, lock: groupHash ?? keyHash, used: used + 1 });
  }
  return uses;
}

export async function refund(tx: Transaction, uses: QuotaUse[]) {
  for (const { id, lock } of uses) {
    await tx.lock(lock);
    await removeQuotaUse(tx, { id });
  }
}

export async function clearGroup(tx: Transaction, group: string[]) {
  const groupHash = tx.vault.fingerprint(...group);
  await tx.lock(groupHash);
  await deleteQuotaGroup(tx, groupHash);
}
