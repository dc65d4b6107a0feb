import { limits, type Challenge, type CodePurpose } from '@complaints/contracts';
import { create } from 'zustand';

import {
  readStoredChallenge,
  storeChallenge,
  type StoredChallenge,
} from '../../db/storedChallenge';
import { canUseBiometrics } from '../../device/security/biometrics';
import { asFailure, Failure } from '../../domain/failure';
import { serverNow } from '../../domain/serverClock';
import { renewNewsToken } from '../tracking/backgroundCheck';
import { probe, publicApi, requireOnline } from '../session/connection';
import { openAccount } from '../session/openAccount';
import { noteUser, refreshProfile, useProfile } from '../session/profile';
import { beginSession, endSession, useSession } from '../session/session';
import { leaveNotice } from './notice';

export type SentCode = Readonly<{ purpose: CodePurpose; phone: string }>;

export type Verification =
  | { outcome: 'done' }
  | { outcome: 'resetAllowed'; resetToken: string }
  /** An earlier try, whose reply was lost, may have used the code. */
  | { outcome: 'spent' };

/** The one code that is awaited. */
const useChallenge = create(() => ({ awaited: null as StoredChallenge | null }));

export const useResendAt = () => useChallenge(({ awaited }) => awaited?.resendAt ?? 0);

const inSeconds = (seconds: number) => serverNow() + seconds * 1000;

const apiOf = ({ accountId }: StoredChallenge) => (accountId ? openAccount().api : publicApi);

function setAwaited(awaited: StoredChallenge | null): Promise<unknown> {
  useChallenge.setState({ awaited });
  return storeChallenge(awaited);
}

function awaitedChallenge(): StoredChallenge {
  const { awaited } = useChallenge.getState();
  if (!awaited) throw new Failure('codeExpired');
  return awaited;
}

const update = (change: Partial<StoredChallenge>) =>
  setAwaited({ ...awaitedChallenge(), ...change });

export async function startChallenge(
  sent: SentCode,
  ask: () => Promise<Challenge>,
  signal?: AbortSignal
): Promise<SentCode> {
  await requireOnline();
  const { challengeId, resendInSeconds } = await ask();
  await setAwaited({
    ...sent,
    id: challengeId,
    accountId: useProfile.getState().user?.id,
    resendAt: inSeconds(resendInSeconds),
    expiresAt: inSeconds(limits.resendWindowSeconds),
    replyLost: false,
  });
  if (!signal?.aborted) return sent;
  await setAwaited(null);
  throw new Failure('cancelled');
}

/** Takes up a code that was awaited when the app ended, if it is this account's, or nobody's. */
export async function resumeChallenge(accountId?: string): Promise<SentCode | null> {
  const before = useChallenge.getState();
  const stored = await readStoredChallenge();
  if (!stored) return null;
  // The phone's clock may have been set forward, and any reply tells the server's time.
  if (stored.expiresAt <= serverNow()) await probe();
  if (useChallenge.getState() !== before) return null;
  const usable = stored.accountId === accountId && stored.expiresAt > serverNow();
  await setAwaited(usable ? stored : null);
  return usable ? { purpose: stored.purpose, phone: stored.phone } : null;
}

export function abandonChallenge(): Promise<unknown> {
  const { awaited } = useChallenge.getState();
  if (awaited?.purpose === 'changePhone' && awaited.replyLost) leaveNotice('phoneMayHaveChanged');
  return setAwaited(null);
}

export async function resendCode(signal?: AbortSignal): Promise<void> {
  await requireOnline();
  const challenge = awaitedChallenge();
  try {
    const sent = await apiOf(challenge).resend(challenge.id, signal);
    const expiresAt = Math.max(challenge.expiresAt, inSeconds(sent.expiresInSeconds));
    // A used challenge is never resent, so no lost try has spent this one.
    await update({ resendAt: inSeconds(sent.resendInSeconds), expiresAt, replyLost: false });
  } catch (error) {
    const { code, details } = asFailure(error);
    if (code === 'resendTooSoon')
      await update({ resendAt: inSeconds(details.retryAfterSeconds ?? 0) });
    if (code === 'codeExpired') await abandonChallenge();
    throw error;
  }
}

async function spend(
  challenge: StoredChallenge,
  code: string,
  signal?: AbortSignal
): Promise<Verification> {
  const { verify } = apiOf(challenge);
  const body = { challengeId: challenge.id, code };
  if (challenge.purpose === 'reset') {
    return { outcome: 'resetAllowed', ...(await verify<'reset'>(body, signal)) };
  }
  if (challenge.purpose === 'changePhone') {
    noteUser((await verify<'changePhone'>(body, signal).finally(renewNewsToken)).user);
    leaveNotice('phoneChanged');
  } else if (challenge.purpose === 'delete') {
    await verify<'delete'>(body, signal);
    await endSession('deleted');
  } else {
    const { token, user } = await verify<'login'>(body, signal);
    useSession.setState({ offerBiometrics: await canUseBiometrics().catch(() => false) });
    await beginSession(token, user);
  }
  return { outcome: 'done' };
}

/** What it means that a code is refused as used or expired, after a try that went unanswered. */
async function settleLostReply(challenge: StoredChallenge): Promise<Verification> {
  if (!challenge.accountId) {
    leaveNotice(challenge.purpose === 'reset' ? 'resetCodeUsed' : 'codeUsed');
    return { outcome: 'spent' };
  }
  // The account tells: it has the new phone, or the server answers that it is deleted.
  const { phone } = await refreshProfile();
  if (challenge.purpose === 'delete' || phone !== challenge.phone) throw new Failure('codeExpired');
  leaveNotice('phoneChanged');
  return { outcome: 'done' };
}

export async function verifyCode(code: string, signal?: AbortSignal): Promise<Verification> {
  await requireOnline();
  const challenge = awaitedChallenge();
  // Stored first, since the app may be ended before the reply.
  await update({ replyLost: true });
  const verification = await spend(challenge, code, signal).catch(async (error) => {
    const failure = asFailure(error);
    if (failure.code === 'codeExpired' && challenge.replyLost) return settleLostReply(challenge);
    if (failure.code === 'phoneTaken') await setAwaited(null);
    else if (failure.status) await update({ replyLost: challenge.replyLost });
    throw error;
  });
  await setAwaited(null);
  return verification;
}
