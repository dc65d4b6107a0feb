import type { Failure } from '../domain/failure';
import { en } from './en';
import type { Translation } from './translation';

export function failureText({ t }: Translation, { code, details }: Failure): string {
  const worded = (code in en.failure ? code : 'unexpected') as keyof typeof en.failure;
  return t(`failure.${worded}`, details);
}
