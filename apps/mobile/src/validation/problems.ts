import type { TSchema } from '@sinclair/typebox';
import type { Reason } from '@complaints/contracts';

export type DateProblem =
  | 'dateIncomplete'
  | 'yearNeeded'
  | 'monthNeeded'
  | 'digitsOnly'
  | 'yearDigits'
  | 'yearTooEarly'
  | 'noSuchMonth'
  | 'noSuchDay';

export type ProblemCode =
  | Reason
  | DateProblem
  | 'choose'
  | 'countryCodeNeeded'
  | 'phoneInvalid'
  | 'letterAndDigit'
  | 'passwordsDiffer'
  | 'codeDigits';

/** What is wrong with one field; `count` is the limit that its message names. */
export type Problem = Readonly<{ code: ProblemCode; count?: number }>;

export type Problems = Record<string, Problem>;

export type Reading<Value> = { ok: true; value: Value } | { ok: false; problems: Problems };

/** Sharpens the contracts' reason into advice for that kind of field. */
export function problemFor(field: TSchema | undefined, reason: Reason): Problem {
  if (!field) return { code: reason };
  if (reason === 'tooShort') return { code: reason, count: field.minLength };
  if (reason === 'tooLong') return { code: reason, count: field.maxLength };
  if (field.enum || field['x-department']) return { code: 'choose' };
  if (reason === 'invalid' && field['x-letterAndDigit']) return { code: 'letterAndDigit' };
  if (reason === 'invalid' && field['x-normalise'] === 'phone') return { code: 'phoneInvalid' };
  return { code: reason };
}
