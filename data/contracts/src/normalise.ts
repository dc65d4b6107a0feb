import { parsePhoneNumberFromString, type CountryCode } from 'libphonenumber-js/min';

const EASTERN_DIGITS = /[\u0660-\u0669\u06f0-\u06f9]/g;
const SPACES_AND_MARKS = /[\s\u061c\u200b-\u200f\u202a-\u202e\u2060-\u2069]/g;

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
    .replace(/[-.()\u2010-\u2015\u2212]/g, '')
    .replace(/^00/, '+');
  if (!/^\+?\d{1,20}$/.test(dialled)) return null;
  const number = parsePhoneNumberFromString(dialled, localTo as CountryCode | undefined);
  return number?.isPossible() ? number.number : null;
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
  password: (typed: string) => typed.normalize('NFKC'),
  lowerCase: (typed: string) => typed.toLowerCase(),
  upperCase: (typed: string) => typed.trim().toUpperCase(),
};

export type NormaliserName = keyof typeof normalisers;
