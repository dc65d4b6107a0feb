import { Type } from '@sinclair/typebox';

import { check, type CheckContext, type Checked, type Clean } from './check';
import {
  approximatePastDate,
  country,
  freeText,
  idNumber,
  knownDepartment,
  nameOrPlace,
  oneOf,
  optional,
  pastDate,
} from './schemas/inputs';
import { limits } from './limits';

export const services = ['complaint', 'travelBan', 'detainee'] as const;
export type Service = (typeof services)[number];

export const complaintSubjects = ['employee', 'service'] as const;

export const relationships = [
  'child',
  'parent',
  'spouse',
  'sibling',
  'relative',
  'client',
  'other',
] as const;

const explanation = freeText(limits.explanationMinLength, limits.longTextLength);

/** Each service's form, in the order that it is asked and shown. */
export const serviceForms = {
  complaint: Type.Object({
    subject: oneOf(complaintSubjects),
    departmentId: knownDepartment,
    employee: optional(nameOrPlace),
    incidentDate: pastDate,
    incidentPlace: nameOrPlace,
    description: explanation,
  }),
  travelBan: Type.Object({
    fullName: nameOrPlace,
    motherName: nameOrPlace,
    dateOfBirth: pastDate,
    nationalId: idNumber,
    passportNumber: idNumber,
    countryOfResidence: country,
    reason: explanation,
  }),
  detainee: Type.Object({
    fullName: nameOrPlace,
    motherName: nameOrPlace,
    dateOfBirth: approximatePastDate,
    relationship: oneOf(relationships),
    detentionDate: Type.String({ ...approximatePastDate, 'x-notBefore': 'dateOfBirth' }),
    detentionPlace: optional(nameOrPlace),
    description: freeText(1, limits.longTextLength),
  }),
};

export type ServiceFields<Of extends Service> = Clean<(typeof serviceForms)[Of]>;

/** Any service's answers, as they travel and rest. */
export type RequestFields = Record<string, string | null>;

export function checkServiceFields(
  service: Service,
  input: unknown,
  context: CheckContext
): Checked<RequestFields> {
  return check(serviceForms[service], input, context);
}
