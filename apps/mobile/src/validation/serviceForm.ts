import {
  serviceForms,
  type Department,
  type RequestFields,
  type Service,
} from '@complaints/contracts';

import type { FormValues } from '../domain/formValues';
import type { Reading } from './problems';
import { readForm } from './readForm';

/** The fields that the form asks for, in order, given what has been chosen so far. */
export function askedFields(service: Service, values: { subject?: unknown }): string[] {
  const names = Object.keys(serviceForms[service].properties);
  return names.filter((name) => name !== 'employee' || values.subject === 'employee');
}

/** What was typed in a field that is now hidden stays in the draft, and is not sent. */
export function readServiceForm(
  service: Service,
  values: FormValues,
  departments: readonly Department[]
): Reading<RequestFields> {
  const asked = askedFields(service, values).map((name) => [name, values[name]]);
  return readForm(serviceForms[service], Object.fromEntries(asked), departments);
}
