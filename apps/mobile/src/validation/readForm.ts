import {
  check,
  compact,
  toE164,
  type Clean,
  type Department,
  type FieldReasons,
} from '@complaints/contracts';
import type { TObject, TSchema } from '@sinclair/typebox';

import { emptyDate, type DateParts, type FormValues, type PhoneParts } from '../domain/formValues';
import { serverToday } from '../domain/serverClock';
import { problemFor, type Problem, type Problems, type Reading } from './problems';
import { readTypedDate } from './typedDate';

function readTypedPhone({ country, number }: PhoneParts): string | Problem {
  if (!country && /^(?!00)\d/.test(compact(number))) return { code: 'countryCodeNeeded' };
  return toE164(number, country || undefined) ?? number;
}

function joinParts(field: TSchema, value: FormValues[string]): string | Problem | undefined {
  // Only an exact date has a pattern.
  if (field['x-pastDate']) return readTypedDate((value ?? emptyDate) as DateParts, !field.pattern);
  return typeof value === 'object' ? readTypedPhone(value as PhoneParts) : value;
}

export function problemsFor(schema: TObject, reasons: FieldReasons): Problems {
  return Object.fromEntries(
    Object.entries(reasons).map(([name, reason]) => [
      name,
      problemFor(schema.properties[name], reason),
    ])
  );
}

/** Turns what was typed into a body, by the same rules as the server's. */
export function readForm<Schema extends TObject>(
  schema: Schema,
  values: FormValues,
  departments: readonly Department[] = []
): Reading<Clean<Schema>> {
  const input: Record<string, string | undefined> = {};
  const inParts: Problems = {};
  for (const [name, field] of Object.entries(schema.properties)) {
    const joined = joinParts(field, values[name]);
    if (typeof joined === 'object') inParts[name] = joined;
    else input[name] = joined;
  }

  const checked = check(schema, input, {
    today: serverToday(),
    isDepartment: (id) => departments.some((department) => department.id === id),
  });
  if (checked.ok) return checked;
  return { ok: false, problems: { ...problemsFor(schema, checked.fields), ...inParts } };
}
