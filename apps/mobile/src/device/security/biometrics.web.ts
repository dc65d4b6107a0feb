// A browser is a phone with no sensor.
import type { TokenRelease } from '../types';

export const canUseBiometrics = async () => false;

export const guardToken = async () => false;

export const releaseToken = async (): Promise<TokenRelease> => ({ outcome: 'voided' });

export async function dropGuardedToken(): Promise<void> {}
