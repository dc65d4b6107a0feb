import * as LocalAuthentication from 'expo-local-authentication';
import { canUseBiometricAuthentication } from 'expo-secure-store';
import { Platform } from 'react-native';

import { deleteSecret, readSecret, writeSecret } from '../storage/secrets';
import type { BiometricPrompt, TokenRelease } from '../types';

export type { BiometricPrompt, TokenRelease };

/** Encrypted under a key that only a strong sensor releases. Reading it is the one prompt. */
const BOUND_TOKEN = 'biometrics.boundToken';
/** A weak sensor cannot hold a key, so the app asks it before reading this. */
const GATED_TOKEN = 'biometrics.gatedToken';

// A new fingerprint voids this service's key, so no other secret may share it.
const boundService = { keychainService: 'biometrics' };

const boundBy = (prompt: BiometricPrompt) => ({
  ...boundService,
  requireAuthentication: true,
  authenticationPrompt: prompt.message,
});

const askSensor = (prompt: BiometricPrompt) =>
  LocalAuthentication.authenticateAsync({
    promptMessage: prompt.message,
    cancelLabel: prompt.cancel,
    // On a shared phone, others know the passcode.
    disableDeviceFallback: true,
    fallbackLabel: '',
  });

/** The system ended the prompt or never showed it. 5 is Android's ERROR_CANCELED. */
const INTERRUPTED =
  /\(code: 5\)|not in the foreground|already in progress|interaction is not allowed/;

/** secure-store gives one error code for every refusal, so only its words tell them apart. */
function refusal(reason: string): TokenRelease {
  if (/lockout/i.test(reason)) return { outcome: 'lockedOut' };
  if (/cancel/i.test(reason) || INTERRUPTED.test(reason)) return { outcome: 'cancelled' };
  if (/enrolled|not_available/i.test(reason)) return { outcome: 'voided' };
  return { outcome: 'failed' };
}

export async function canUseBiometrics(): Promise<boolean> {
  return (await LocalAuthentication.hasHardwareAsync()) && LocalAuthentication.isEnrolledAsync();
}

/** True once the user has passed a prompt and the token is stored behind it. */
export async function guardToken(token: string, prompt: BiometricPrompt): Promise<boolean> {
  await dropGuardedToken();
  const guarded = await storeBehindPrompt(token, prompt).catch(() => false);
  if (!guarded) await dropGuardedToken();
  return guarded;
}

async function storeBehindPrompt(token: string, prompt: BiometricPrompt): Promise<boolean> {
  if (canUseBiometricAuthentication()) {
    await writeSecret(BOUND_TOKEN, token, boundBy(prompt));
    // Android prompts on the write; iOS only on a read.
    return Platform.OS !== 'ios' || (await readSecret(BOUND_TOKEN, boundBy(prompt))) === token;
  }
  const { success } = await askSensor(prompt);
  if (success) await writeSecret(GATED_TOKEN, token);
  return success;
}

export async function releaseToken(prompt: BiometricPrompt): Promise<TokenRelease> {
  try {
    const gated = await readSecret(GATED_TOKEN);
    if (gated !== null) {
      const answer = await askSensor(prompt);
      return answer.success ? { outcome: 'released', token: gated } : refusal(answer.error);
    }
    const token = await readSecret(BOUND_TOKEN, boundBy(prompt));
    return token === null ? { outcome: 'voided' } : { outcome: 'released', token };
  } catch (error) {
    return refusal(String(error));
  }
}

export async function dropGuardedToken(): Promise<void> {
  await Promise.all([deleteSecret(BOUND_TOKEN, boundService), deleteSecret(GATED_TOKEN)]);
}
