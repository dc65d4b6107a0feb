import type { Failure } from '../domain/failure';
import { en } from './en';
import type { Words } from './words';

export function failureText({ t }: Words, { code, details }: Failure): string {
  const worded = (code in en.failure ? code : 'unexpected') as keyof typeof en.failure;
  return t(`failure.${worded}`, details);
}
