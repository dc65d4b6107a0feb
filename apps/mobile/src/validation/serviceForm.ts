import {
  askedFields,
  serviceForms,
  type Department,
  type RequestFields,
  type Service,
} from '@complaints/contracts';

import type { DateParts, FormValues } from '../domain/formValues';
import type { Reading } from './problems';
import { readForm } from './readForm';
import { readTypedDate } from './typedDate';

/** What was typed in a field that is now hidden stays in the draft, and is not sent. */
const askedValues = (service: Service, values: FormValues) =>
  askedFields(service, values).map((name) => [name, values[name]] as const);

export function readServiceForm(
  service: Service,
  values: FormValues,
  departments: readonly Department[]
): Reading<RequestFields> {
  const asked = Object.fromEntries(askedValues(service, values));
  return readForm(serviceForms[service], asked, departments);
}

/** The answers of a form that cannot be sent as it is, so that the sound ones can be shown. */
export function uncheckedFields(service: Service, values: FormValues): RequestFields {
  const fields = askedValues(service, values).map(([name, value]) => {
    const joined = typeof value === 'object' ? readTypedDate(value as DateParts, true) : value;
    return [name, typeof joined === 'string' ? joined.trim() : null];
  });
  return Object.fromEntries(fields);
}
