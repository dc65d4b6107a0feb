import { findDevice, saveDevice } from '../../db/repositories/access/devices';
import type { Intent } from '../../db/repositories/access/challenges';
import { findAccountByPhone } from '../../db/repositories/users';
import type { Db } from '../../db/store';
import type { Policy, Transaction } from '../context';
import type { Quota } from '../quotas';
import { shareOfTexts, textsAnyoneCanCause } from '../texts/hourlyCap';
import { DAY, HOUR, MINUTE } from '../time';

const DEVICES_KEPT = 5;

/** Where a call comes from. */
export type Origin = Readonly<{
  address: string;
  deviceId: string | undefined;
  /** The account that it is signed in to. */
  userId: string | undefined;
  hasGone: () => boolean;
}>;

/** A caller whom the account knows has allowances of its own, which no stranger can use up. */
type Claimant = { knownAs?: string; address: string };

/** How the account of `phone` knows this caller, if it does. */
export async function recognise(db: Db, phone: string, { userId, deviceId }: Origin) {
  if (!userId && !deviceId) return undefined;
  const holderId = (await findAccountByPhone(db, phone))?.user.id ?? '';
  if (userId === holderId) return `account ${userId}`;
  return deviceId ? findDevice(db, holderId, deviceId) : undefined;
}

export async function rememberDevice(tx: Transaction, userId: string, deviceId?: string) {
  if (deviceId) await saveDevice(tx, { userId, deviceId, signedInAt: tx.now }, DEVICES_KEPT);
}

function guessQuotas({ knownAs, address }: Claimant, quota: Quota): Quota[] {
  const own = { ...quota, group: quota.key, key: [...quota.key, knownAs ?? address] };
  const ofAllAddresses = { ...quota, group: quota.key, allowed: 3 * quota.allowed };
  return knownAs ? [own] : [own, ofAllAddresses];
}

export function wrongCodeQuotas({ phone, purpose }: Intent, claimant: Claimant): Quota[] {
  const key = ['wrong codes', phone, purpose];
  return guessQuotas(claimant, { key, allowed: 20, per: DAY, refusal: 'codeLocked' });
}

export const wrongPasswordGroup = (phone: string) => ['wrong passwords', phone];

export function wrongPasswordQuotas(phone: string, claimant: Claimant): Quota[] {
  const key = wrongPasswordGroup(phone);
  return guessQuotas(claimant, { key, allowed: 10, per: 15 * MINUTE, refusal: 'rateLimited' });
}

export function sendQuotas(intent: Intent, { knownAs, address }: Claimant, policy: Policy) {
  const { phone, purpose } = intent;
  const hourly = { per: HOUR, refusal: 'sendLimit' } as const;
  const quotas: Quota[] = [
    { ...hourly, key: ['sends to', phone, purpose, knownAs ?? 'any address'], allowed: 5 },
  ];
  if (intent.purpose === 'changePhone') {
    // It texts any number, so one account could otherwise use up what is kept for logging in.
    quotas.push({ ...hourly, key: ['phone changes', intent.userId], allowed: 20 });
  }
  if (purpose === 'register' || purpose === 'reset') {
    if (!knownAs) quotas.push(shareOfTexts(policy, ['sends from', address], 1));
    quotas.push(textsAnyoneCanCause(policy));
  }
  return quotas;
}
