import { readStoredSession, storeSession } from '../../db/storedSession';
import { dropGuardedToken, guardToken, releaseToken } from '../../device/security/biometrics';
import type { BiometricPrompt } from '../../device/types';
import { openAccount } from '../session/openAccount';
import { endSession, enterAccount, useSession } from '../session/session';

export { canUseBiometrics } from '../../device/security/biometrics';

const TRIES = 3;

let failedPrompts = 0;

export async function setBiometrics(on: boolean, prompt: BiometricPrompt): Promise<void> {
  const { id, token } = openAccount();
  if (on && !(await guardToken(token, prompt))) return;
  await storeSession({ accountId: id, token: on ? null : token });
  if (!on) await dropGuardedToken();
  useSession.setState({ biometricsOn: on, offerBiometrics: false });
}

export function skipBiometrics(): void {
  useSession.setState({ offerBiometrics: false });
}

export async function unlock(prompt: BiometricPrompt): Promise<void> {
  const [stored, release] = [await readStoredSession(), await releaseToken(prompt)];
  if (release.outcome === 'cancelled') return;
  if (release.outcome === 'failed' && ++failedPrompts < TRIES) return;
  failedPrompts = 0;
  if (stored && release.outcome === 'released') await enterAccount(stored.accountId, release.token);
  else await endSession('usePassword');
}
