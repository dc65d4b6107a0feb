import type { CodePurpose, ErrorCode } from '@complaints/contracts';

import { insertQuotaUse, quotaFullUntil } from '../db/repositories/quotas';
import type { Policy, Transaction } from './context';
import { Refusal } from './refusal';
import { DAY, HOUR, MINUTE, secondsBetween, shift } from './time';

type Quota = { key: string[]; allowed: number; per: number; refusal: ErrorCode };

type Recipient = { phone: string; purpose: CodePurpose };

export function sendQuotas(
  { phone, purpose }: Recipient,
  address: string,
  policy: Policy
): Quota[] {
  const hourly = { per: HOUR, refusal: 'sendLimit' } as const;
  return [
    { ...hourly, key: ['sends to', phone, purpose], allowed: 5 },
    { ...hourly, key: ['sends from', address], allowed: Math.ceil(policy.smsPerHour / 100) },
    { ...hourly, key: ['sends'], allowed: policy.smsPerHour },
  ];
}

export function wrongCodeQuota({ phone, purpose }: Recipient): Quota {
  return { key: ['wrong codes', phone, purpose], allowed: 20, per: DAY, refusal: 'codeLocked' };
}

export function wrongPasswordQuota(phone: string): Quota {
  return { key: ['wrong passwords', phone], allowed: 10, per: 15 * MINUTE, refusal: 'rateLimited' };
}

export async function refusalIfSpent(tx: Transaction, quota: Quota): Promise<Refusal | null> {
  const fullUntil = await quotaFullUntil(tx, quota.key, quota.allowed, tx.now);
  if (!fullUntil) return null;
  return new Refusal(quota.refusal, { retryAfterSeconds: secondsBetween(tx.now, fullUntil) });
}

/** Takes one use from each quota or refuses. The ids that it gives can hand the uses back. */
export async function spend(tx: Transaction, quotas: Quota[]): Promise<string[]> {
  const useIds = [];
  for (const quota of quotas) {
    const refusal = await refusalIfSpent(tx, quota);
    if (refusal) throw refusal;
    useIds.push(await insertQuotaUse(tx, quota.key, shift(tx.now, quota.per)));
  }
  return useIds;
}
