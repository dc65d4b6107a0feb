import type { Failure } from '../domain/failure';
import { en } from './en';
import type { Translation } from './translation';

/** Rounded up, so that nobody comes back too early. */
function waitText(t: Translation['t'], seconds: number): string {
  const minutes = Math.ceil(seconds / 60);
  if (seconds < 60) return t('wait.seconds', { count: seconds });
  if (minutes < 120 && minutes !== 60) return t('wait.minutes', { count: minutes });
  return t('wait.hours', { count: Math.ceil(minutes / 60) });
}

export function failureText({ t }: Translation, { code, details }: Failure): string {
  if (details.retryAfterSeconds && code in en.locked) {
    const wait = waitText(t, details.retryAfterSeconds);
    return t(`locked.${code as keyof typeof en.locked}`, { wait });
  }
  const worded = (code in en.failure ? code : 'unexpected') as keyof typeof en.failure;
  return t(`failure.${worded}`, details);
}
