import { hash as digest, randomBytes, randomInt, timingSafeEqual } from 'node:crypto';
import { availableParallelism } from 'node:os';

import { limits, westernDigits } from '@complaints/contracts';
import { hash, verify } from '@node-rs/argon2';
import pLimit from 'p-limit';

// Passwords are hashed on the threads that also read files, so one thread and one core stay free.
const poolSize = Number(process.env.UV_THREADPOOL_SIZE) || 4;
export const HASHING_THREADS = Math.max(1, Math.min(poolSize, availableParallelism()) - 1);
const onHashingThread = pLimit(HASHING_THREADS);

export function drawToken(): string {
  return randomBytes(32).toString('base64url');
}

export function drawCode(): string {
  return String(randomInt(10 ** limits.codeLength)).padStart(limits.codeLength, '0');
}

export function hashToken(token: string): string {
  return digest('sha256', token, 'base64url');
}

export function isSameSecret(given: string, known: string): boolean {
  return timingSafeEqual(digest('sha256', given, 'buffer'), digest('sha256', known, 'buffer'));
}

/** argon2id with 19 MiB and two passes: the library's default, and OWASP's minimum. */
export function hashPassword(password: string): Promise<string> {
  return onHashingThread(() => hash(westernDigits(password)));
}

/**
 * A hash is `outdated` if it was made, as 0.1.0 made it, from the digits as they were typed. Takes
 * as long without a hash as with one, so that timing does not tell who has an account.
 */
export async function checkPassword(
  typed: string,
  passwordHash?: string
): Promise<'right' | 'outdated' | 'wrong'> {
  const matches = (password: string) =>
    onHashingThread(() =>
      passwordHash ? verify(passwordHash, password) : hash(password).then(() => false)
    );
  const usual = westernDigits(typed);
  if (await matches(usual)) return 'right';
  return usual !== typed && (await matches(typed)) ? 'outdated' : 'wrong';
}
