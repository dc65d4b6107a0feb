import type * as contract from '@complaints/contracts';
import { create } from 'zustand';

import { noteConfirmingDeletion } from '../db/storedSession';
import { canUseBiometrics } from '../device/biometrics';
import { asFailure } from '../domain/failure';
import { publicApi, requireOnline } from './connection';
import { noteUser, refreshProfile } from './profile';
import { beginSession, endSession, useSession } from './session';

export const useChallenge = create(() => ({
  id: '',
  purpose: 'login' as contract.CodePurpose,
  phone: '',
  /** A moment rather than a count, since timers pause in the background. */
  resendAt: 0,
  /** A try went unanswered, so the code may already be spent. */
  replyLost: false,
  resetToken: '',
}));

function noteSent({ challengeId, resendInSeconds }: contract.Challenge): void {
  useChallenge.setState({ id: challengeId, resendAt: Date.now() + resendInSeconds * 1000 });
}

export async function startChallenge(
  purpose: contract.CodePurpose,
  phone: string,
  ask: () => Promise<contract.Challenge>
): Promise<void> {
  await requireOnline();
  noteSent(await ask());
  useChallenge.setState({ purpose, phone, replyLost: false });
}

export async function resendCode(): Promise<void> {
  await requireOnline();
  noteSent(await publicApi.resend(useChallenge.getState().id));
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
  try {
    await spend(purpose, { challengeId: id, code });
    useChallenge.setState({ phone: '' });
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
    if (purpose === 'delete' && !failure.unanswered) await noteConfirmingDeletion(undefined);
    throw error;
  }
}
