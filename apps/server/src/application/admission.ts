import { hashToken } from '../crypto/secrets';
import { isTokenOfDeletedAccount } from '../db/repositories/access/endedTokens';
import { findNewsToken, type NewsGrant } from '../db/repositories/access/newsTokens';
import { countCall } from '../db/repositories/access/quotas';
import { findSession, touchSession, type Session } from '../db/repositories/sessions';
import type { Context } from './context';
import { horizonOf } from './quotas';
import { Refusal } from './refusal';
import { identifyReviewer, type Reviewer } from './reviewers/identify';
import { DAY, HOUR, MINUTE, secondsBetween, shift } from './time';

export type { NewsGrant, Reviewer, Session };

export const SESSION_IDLE_LIMIT = 30 * DAY;

/** A session's calls that are counted apart from the rest, and their limit given the usual one. */
const allowances = {
  // Ten full files in the smallest parts, with room for repeats.
  transfers: (usual: number) => Math.max(usual, 12_000),
  // One costs as much as hundreds of other calls.
  documents: (usual: number) => Math.ceil(usual / 10),
};
export type Allowance = keyof typeof allowances;

export type Caller = {
  token: string | undefined;
  /** Worked out only for a call that has nothing else to be counted against. */
  address: () => string;
  /** What the call is counted against before all else, such as its challenge. */
  holder?: string;
  allowance?: Allowance;
};

/** Its holder, its token or its address: the first that it has. The count may reach a disk. */
function countedAs({ store }: Context, caller: Caller, proven?: { tokenHash: string }): string {
  if (proven && !caller.holder) return proven.tokenHash;
  return store.db.vault.fingerprint('calls', caller.holder ?? caller.address());
}

async function limitCalls(
  context: Context,
  caller: string,
  now: string,
  allowed = context.policy.callsPerMinute
) {
  const resetsAt = shift(now, MINUTE);
  const call = { caller, now, resetsAt, horizon: horizonOf(resetsAt) };
  const [window] = await countCall(context.store.db, call);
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

async function unauthorized({ store }: Context, { token }: Caller): Promise<Refusal> {
  const isDeleted = token && (await isTokenOfDeletedAccount(store.db, hashToken(token)));
  return new Refusal('unauthorized', isDeleted ? { accountDeleted: true } : {});
}

export async function admitAnyone(context: Context, caller: Caller): Promise<Session | undefined> {
  const now = context.now();
  const session = await liveSession(context, caller.token, now);
  if (session && caller.allowance) {
    const allowed = allowances[caller.allowance](context.policy.callsPerMinute);
    await limitCalls(context, `${caller.allowance} ${session.tokenHash}`, now, allowed);
  } else {
    await limitCalls(context, countedAs(context, caller, session), now);
  }
  return session;
}

export async function admitCitizen(context: Context, caller: Caller): Promise<Session> {
  const session = await admitAnyone(context, caller);
  if (!session) throw await unauthorized(context, caller);
  return session;
}

export async function admitNewsReader(context: Context, caller: Caller): Promise<NewsGrant> {
  const now = context.now();
  const grant = await findNewsToken(context.store.db, hashToken(caller.token ?? ''), now);
  await limitCalls(context, countedAs(context, caller, grant), now);
  if (!grant) throw await unauthorized(context, caller);
  return grant;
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
