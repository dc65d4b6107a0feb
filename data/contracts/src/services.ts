import { Type } from '@sinclair/typebox';

import type { Clean } from './check';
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

const relationships = [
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
    subject: oneOf(['employee', 'service']),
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

export type Service = keyof typeof serviceForms;

export const services = Object.keys(serviceForms) as Service[];

export type FieldName<Of extends Service> = keyof (typeof serviceForms)[Of]['properties'] & string;

export type FieldKind =
  'text' | 'longText' | 'idNumber' | 'date' | 'choice' | 'department' | 'country';

export type ServiceDefinition<Name extends string = string> = Readonly<{
  /** How each field is asked and put in words. */
  kinds: Record<Name, FieldKind>;
  /** The field that says whom a request is about. */
  subjectField: Name;
  /** Fields that are asked only after a certain answer to another. */
  askedWhen?: Partial<Record<Name, Readonly<{ field: Name; is: string }>>>;
  /** Fields that start with a detail of the account. */
  prefill?: Partial<Record<Name, 'fullName' | 'nationalId'>>;
  /** The answer may be grave news, so nothing may present it as a success. */
  neutralAnswer?: boolean;
}>;

export const serviceDefinitions: { [Of in Service]: ServiceDefinition<FieldName<Of>> } = {
  complaint: {
    kinds: {
      subject: 'choice',
      departmentId: 'department',
      employee: 'text',
      incidentDate: 'date',
      incidentPlace: 'text',
      description: 'longText',
    },
    subjectField: 'departmentId',
    askedWhen: { employee: { field: 'subject', is: 'employee' } },
  },
  travelBan: {
    kinds: {
      fullName: 'text',
      motherName: 'text',
      dateOfBirth: 'date',
      nationalId: 'idNumber',
      passportNumber: 'idNumber',
      countryOfResidence: 'country',
      reason: 'longText',
    },
    subjectField: 'fullName',
    prefill: { fullName: 'fullName', nationalId: 'nationalId' },
  },
  detainee: {
    kinds: {
      fullName: 'text',
      motherName: 'text',
      dateOfBirth: 'date',
      relationship: 'choice',
      detentionDate: 'date',
      detentionPlace: 'text',
      description: 'longText',
    },
    subjectField: 'fullName',
    neutralAnswer: true,
  },
};

export type ServiceFields<Of extends Service> = Clean<(typeof serviceForms)[Of]>;

/** Any service's answers, as they travel and rest. */
export type RequestFields = Record<string, string | null>;
