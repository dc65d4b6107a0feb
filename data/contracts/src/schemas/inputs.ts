import { Type, type Static, type TSchema } from '@sinclair/typebox';
import isoCountries from 'i18n-iso-countries/codes.json';

import { limits } from '../limits';
import type { NormaliserName } from '../normalise';

// The kinds of input that forms and bodies are built from. `check` gives the `x-` keywords effect.

const normalised = (name: NormaliserName) => ({ 'x-normalise': name });

export function oneOf<const Values extends readonly string[]>(values: Values, options = {}) {
  return Type.Unsafe<Values[number]>({ type: 'string', enum: values, ...options });
}

export function nullable<Schema extends TSchema>(schema: Schema) {
  const choices = schema.enum ? { enum: [...schema.enum, null] } : {};
  return Type.Unsafe<Static<Schema> | null>({ ...schema, ...choices, nullable: true });
}

/** May be left out, blank or null; `check` gives null for all three. */
export function optional<Schema extends TSchema>(schema: Schema) {
  return Type.Optional(nullable(schema));
}

export function freeText(minLength: number, maxLength: number) {
  return Type.String({ minLength, maxLength, ...normalised('text') });
}

export const nameOrPlace = freeText(1, limits.nameLength);

export const idNumber = Type.String({
  minLength: 1,
  maxLength: limits.idNumberLength,
  ...normalised('compact'),
});

export const phoneNumber = Type.String({
  pattern: '^\\+\\d{4,17}$',
  description: 'International, from + or 00; stored as E.164.',
  ...normalised('phone'),
});

/** A password being chosen. */
export const newPassword = Type.String({
  minLength: limits.passwordMinLength,
  maxLength: limits.passwordLength,
  description: 'With a letter and a digit, in any script.',
  'x-letterAndDigit': true,
  ...normalised('password'),
});

/** A password being proven: one that breaks the rules is simply wrong. */
export const knownPassword = Type.String({ minLength: 1, ...normalised('password') });

export const oneTimeCode = Type.String({
  pattern: `^\\d{${limits.codeLength}}$`,
  ...normalised('code'),
});

export const uuid = Type.String({
  pattern: '^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$',
  ...normalised('lowerCase'),
});

export function uuidList(maxItems: number) {
  return Type.Array(uuid, { maxItems, uniqueItems: true, default: [] });
}

/** A handle that the server gave out. */
export const opaqueId = Type.String({ minLength: 1, maxLength: 200 });

export const instant = Type.String({
  pattern: '^\\d{4}-\\d{2}-\\d{2}T\\d{2}:\\d{2}:\\d{2}\\.\\d{3}Z$',
});

export const pastDate = Type.String({
  pattern: '^\\d{4}-\\d{2}-\\d{2}$',
  description: 'YYYY-MM-DD, from 1900 to today.',
  'x-pastDate': true,
  ...normalised('compact'),
});

export const approximatePastDate = Type.String({
  description: 'YYYY-MM-DD, YYYY-MM or YYYY, from 1900 to today.',
  'x-pastDate': true,
  ...normalised('compact'),
});

export const countryCodes = isoCountries.map(([alpha2]) => alpha2 as string);

export const country = oneOf(countryCodes, normalised('upperCase'));

export const knownDepartment = Type.String({
  description: 'An id from GET /departments.',
  'x-department': true,
});

export const text = Type.String();

export const count = Type.Integer();
