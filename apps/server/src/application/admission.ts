import { hashToken, isSameSecret } from '../crypto/secrets';
import { countCall } from '../db/repositories/quotas';
import { findSession, touchSession, type Session } from '../db/repositories/sessions';
import type { Context } from './context';
import { Refusal } from './refusal';
import { identifyReviewer, type Reviewer } from './reviewers/identify';
import { DAY, HOUR, MINUTE, secondsBetween, shift } from './time';

export type { Reviewer, Session };

export const SESSION_IDLE_LIMIT = 30 * DAY;

/** Who is calling. The address is worked out only for callers with no session. */
export type Caller = { token: string | undefined; address: () => string };

/** Calls that are counted apart from the rest. */
export type Allowance = 'transfers';

/** Ten full files in the smallest parts, with room for repeats. */
const TRANSFERS_PER_MINUTE = 12_000;

async function limitCalls(
  { store, policy }: Context,
  who: string,
  now: string,
  allowance?: Allowance
) {
  const caller = allowance ? `${allowance} ${who}` : who;
  const allowed = Math.max(policy.callsPerMinute, allowance ? TRANSFERS_PER_MINUTE : 0);
  const [window] = await countCall(store.db, { caller, now, resetsAt: shift(now, MINUTE) });
  if (window && window.calls > allowed) {
    throw new Refusal('rateLimited', { retryAfterSeconds: secondsBetween(now, window.resetsAt) });
  }
}

async function liveSession(context: Context, token: string | undefined, now: string) {
  const session = token ? await findSession(context.store.db, hashToken(token)) : undefined;
  if (!session) return undefined;
  const idleFor = Date.parse(now) - Date.parse(session.lastUsedAt);
  if (idleFor >= SESSION_IDLE_LIMIT) return undefined;
  // Noted once an hour and not waited for, so that reading costs no disk sync.
  if (idleFor >= HOUR) {
    const touched = { ...session, lastUsedAt: now };
    context.background.add(context.store.write((db) => touchSession(db, touched)));
  }
  return session;
}

/** Counts the call against its session, or against its address if it has none. */
export async function admitAnyone(
  context: Context,
  caller: Caller,
  allowance?: Allowance
): Promise<Session | undefined> {
  const now = context.now();
  const session = await liveSession(context, caller.token, now);
  await limitCalls(context, session?.tokenHash ?? caller.address(), now, allowance);
  return session;
}

export async function admitCitizen(
  context: Context,
  caller: Caller,
  allowance?: Allowance
): Promise<Session> {
  const session = await admitAnyone(context, caller, allowance);
  if (!session) throw new Refusal('unauthorized');
  return session;
}

/** The staff console speaks for every reviewer from one address, so it has no call limit. */
export async function admitReviewer(context: Context, caller: Caller): Promise<Reviewer> {
  const reviewer = caller.token && (await identifyReviewer(context, caller.token));
  if (reviewer) return reviewer;
  await admitAnyone(context, caller);
  throw new Refusal('unauthorized');
}

export async function admitAdmin(context: Context, caller: Caller): Promise<Reviewer> {
  const reviewer = await admitReviewer(context, caller);
  if (reviewer.id !== null) throw new Refusal('forbidden');
  return reviewer;
}
