import { limits } from './limits';
import { parseDialled } from './phone';

const EASTERN_DIGITS = /[\u0660-\u0669\u06f0-\u06f9]/g;
const SPACES_AND_MARKS = /[\s\u061c\u200b-\u200f\u202a-\u202e\u2060-\u2069]/g;
const SEPARATORS = /[-./()\u2010-\u2015\u2212]/g;

/** Arabic-Indic and Persian digits become 0-9; both blocks start on a multiple of 16. */
export function westernDigits(text: string): string {
  return text.replace(EASTERN_DIGITS, (digit) => String(digit.charCodeAt(0) % 16));
}

/** For codes, dates and ID numbers, where spaces and direction marks carry no meaning. */
export function compact(text: string): string {
  return westernDigits(text).replace(SPACES_AND_MARKS, '');
}

export function tidyText(text: string): string {
  const tidy = text.replace(/\r\n?/g, '\n').trim();
  // Text made only of invisible marks would pass as an answer that nobody can read.
  return tidy.replace(SPACES_AND_MARKS, '') === '' ? '' : tidy;
}

/** The E.164 form, or null. A number without `+` or `00` needs the country that it is local to. */
export function toE164(typed: string, localTo?: string): string | null {
  const dialled = compact(typed)
    .replace(SEPARATORS, '')
    // In Arabic text people put the + last, so that it shows on the left.
    .replace(/^(\d+)\+$/, '+$1')
    .replace(/^\+?00/, '+');
  return /^\+?\d{1,20}$/.test(dialled) ? parseDialled(dialled, localTo) : null;
}

/** A code typed in groups, or the one code in a pasted text message. Anything else stays wrong. */
function codeIn(typed: string): string {
  const numbers = westernDigits(typed).match(/\d+/g) ?? [];
  const [code, another] = new Set(numbers.filter(({ length }) => length === limits.codeLength));
  return code && !another ? code : compact(typed).replace(SEPARATORS, '');
}

export function countCharacters(text: string): number {
  return text.length - (text.match(/[\ud800-\udbff][\udc00-\udfff]/g)?.length ?? 0);
}

/** What a schema's `x-normalise` names. Each runs before the schema is checked. */
export const normalisers = {
  text: tidyText,
  compact,
  // A number that cannot be dialled keeps its text, marked so that the pattern refuses it.
  phone: (typed: string) => toE164(typed) ?? (compact(typed) && `?${typed}`),
  code: codeIn,
  password: (typed: string) => typed.normalize('NFKC'),
  lowerCase: (typed: string) => typed.toLowerCase(),
  upperCase: (typed: string) => typed.trim().toUpperCase(),
};

export type NormaliserName = keyof typeof normalisers;

/** `١٢` and `12` are one password, since a keyboard's digits change with its language. */
export function isSamePassword(one: string, other: string): boolean {
  return westernDigits(normalisers.password(one)) === westernDigits(normalisers.password(other));
}
