import type { Context, Policy, Transaction } from '../context';
import { spend, type Quota, type QuotaUse } from '../quotas';
import { HOUR, SECOND } from '../time';

/** Before registrations stop at 80%, and before everything does. */
const WARN_AT_PERCENT = [70, 90];

const percentOf = ({ smsPerHour }: Policy, percent: number) =>
  Math.max(1, Math.floor((smsPerHour * percent) / 100));

export function shareOfTexts(policy: Policy, key: string[], percent: number): Quota {
  const allowed = percentOf(policy, percent);
  return { key, allowed, per: HOUR, step: 10 * SECOND, refusal: 'sendLimit' };
}

export const allTexts = (policy: Policy) => shareOfTexts(policy, ['sends'], 100);

/** Registrations, resets and alerts. The last fifth is kept for those who have proven an account. */
export const textsAnyoneCanCause = (policy: Policy) => shareOfTexts(policy, ['open sends'], 80);

/** Counts a text before it is sent, so that parallel calls cannot pass a limit together. */
export async function countText(
  { policy, logWarning }: Context,
  tx: Transaction,
  narrower: Quota[]
): Promise<QuotaUse[]> {
  const uses = await spend(tx, [...narrower, allTexts(policy)]);
  const { used } = uses.at(-1)!;
  if (WARN_AT_PERCENT.some((percent) => used === percentOf(policy, percent))) {
    logWarning('The texts of the last hour are nearing SMS_PER_HOUR', {
      used,
      cap: policy.smsPerHour,
    });
  }
  return uses;
}
