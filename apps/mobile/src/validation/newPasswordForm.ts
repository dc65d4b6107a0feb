import { isSamePassword, type Clean } from '@complaints/contracts';
import type { TObject } from '@sinclair/typebox';

import type { FormValues } from '../domain/formValues';
import type { Reading } from './problems';
import { readForm } from './readForm';

/** Reads a form in which the password under `name` is typed again under `confirmation`. */
export function readNewPasswordForm<Schema extends TObject>(
  schema: Schema,
  values: FormValues,
  name = 'password'
): Reading<Clean<Schema>> {
  const reading = readForm(schema, values);
  const typed = (field: string) => String(values[field] ?? '');
  if (isSamePassword(typed(name), typed('confirmation'))) return reading;
  const others = reading.ok ? {} : reading.problems;
  return { ok: false, problems: { ...others, confirmation: { code: 'passwordsDiffer' } } };
}
