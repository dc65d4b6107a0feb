import type * as contract from '@complaints/contracts';
import { create } from 'zustand';

import { readLiveChallenge, storeChallenge } from '../../db/storedChallenge';
import { noteConfirmingDeletion } from '../../db/storedSession';
import { canUseBiometrics } from '../../device/security/biometrics';
import { asFailure } from '../../domain/failure';
import { publicApi, requireOnline } from '../session/connection';
import { noteUser, refreshProfile } from '../session/profile';
import { beginSession, endSession, useSession } from '../session/session';

export const useChallenge = create(() => ({
  id: '',
  purpose: 'login' as contract.CodePurpose,
  phone: '',
  /** A moment rather than a count, since timers pause in the background. */
  resendAt: 0,
  expiresAt: 0,
  /** A try went unanswered, so the code may already be spent. */
  replyLost: false,
  resumed: false,
  resetToken: '',
}));

async function keepForRestart(replyLost = useChallenge.getState().replyLost): Promise<void> {
  const { id, purpose, phone, resendAt, expiresAt } = useChallenge.getState();
  if (useSession.getState().phase !== 'signedOut') return;
  await storeChallenge({ id, purpose, phone, resendAt, expiresAt, replyLost });
}

function noteSent({ challengeId, resendInSeconds, expiresInSeconds }: contract.Challenge): void {
  const after = (seconds: number) => Date.now() + seconds * 1000;
  const [resendAt, expiresAt] = [after(resendInSeconds), after(expiresInSeconds)];
  useChallenge.setState({ id: challengeId, resendAt, expiresAt });
}

export async function startChallenge(
  purpose: contract.CodePurpose,
  phone: string,
  ask: () => Promise<contract.Challenge>
): Promise<void> {
  await requireOnline();
  noteSent(await ask());
  useChallenge.setState({ purpose, phone, replyLost: false });
  await keepForRestart();
}

export async function resendCode(): Promise<void> {
  await requireOnline();
  noteSent(await publicApi.resend(useChallenge.getState().id));
  await keepForRestart();
}

/** Takes up a code that was on its way when the app was ended. */
export async function resumeChallenge(): Promise<void> {
  const challenge = await readLiveChallenge();
  if (challenge) useChallenge.setState({ ...challenge, resumed: true });
}

export function forgetChallenge(): Promise<unknown> {
  useChallenge.setState({ resumed: false });
  return storeChallenge(null);
}

async function spend(purpose: contract.CodePurpose, body: { challengeId: string; code: string }) {
  if (purpose === 'reset') {
    useChallenge.setState(await publicApi.verify<'reset'>(body));
  } else if (purpose === 'changePhone') {
    noteUser((await publicApi.verify<'changePhone'>(body)).user);
  } else if (purpose === 'delete') {
    await noteConfirmingDeletion(Date.now());
    await publicApi.verify<'delete'>(body);
    await endSession('deleted');
  } else {
    const { token, user } = await publicApi.verify<'login'>(body);
    useSession.setState({ offerBiometrics: await canUseBiometrics().catch(() => false) });
    await beginSession(token, user);
  }
}

/** `spent` means that an earlier try, whose reply was lost, may have used the code. */
export async function verifyCode(code: string): Promise<'verified' | 'spent'> {
  await requireOnline();
  const { id, purpose, phone, replyLost } = useChallenge.getState();
  await keepForRestart(true);
  try {
    await spend(purpose, { challengeId: id, code });
    // A reset goes on to Log in, which is given the phone.
    if (purpose !== 'reset') useChallenge.setState({ phone: '' });
    void forgetChallenge();
    return 'verified';
  } catch (error) {
    const failure = asFailure(error);
    if (failure.unanswered) useChallenge.setState({ replyLost: true });
    else if (replyLost && failure.code === 'codeExpired') {
      if (purpose === 'register' || purpose === 'login') {
        useSession.setState({ notice: 'codeUsed' });
        return 'spent';
      }
      // The account tells: it has the new phone, or it is gone and this call ends the session.
      const user = purpose === 'reset' ? null : await refreshProfile();
      if (purpose === 'changePhone' && user?.phone === phone) return 'verified';
    }
    await keepForRestart();
    if (purpose === 'delete' && !failure.unanswered) await noteConfirmingDeletion(undefined);
    throw error;
  }
}
