import type { Locale, User } from './schemas/account';
import type { Department } from './schemas/content';
import {
  serviceDefinitions,
  type FieldKind,
  type RequestFields,
  type Service,
  type ServiceDefinition,
} from './services';
import { countryName, formatCalendarDate, serviceStrings } from './serviceStrings';

// A newer server may send a service, field or choice that is not known here. It is shown as sent.

/** A request, or a draft of one. */
export type Answered = Readonly<{ type: string; fields: RequestFields }>;

export type Answer = Readonly<{ name: string; kind: FieldKind; label: string; value: string }>;

type ByField<Value> = Record<string, Record<string, Value | undefined> | undefined>;

const definitions: Record<string, ServiceDefinition | undefined> = serviceDefinitions;

export function isService(type: string): type is Service {
  return Object.hasOwn(definitions, type);
}

export function serviceName(type: string, locale: Locale): string {
  const { service, missing } = serviceStrings[locale];
  return isService(type) ? service[type].name : missing.service;
}

/** Nobody can tell whether the answer of an unknown service is good news. */
export function hasNeutralAnswer(type: string): boolean {
  return !isService(type) || !!serviceDefinitions[type].neutralAnswer;
}

export function fieldStrings(type: string, name: string, locale: Locale) {
  const strings: Record<'field' | 'hint', ByField<string>> & {
    choice: ByField<Record<string, string>>;
  } = serviceStrings[locale];
  return {
    label: strings.field[type]?.[name] ?? name,
    hint: strings.hint[type]?.[name],
    choices: strings.choice[type]?.[name] ?? {},
  };
}

/** The fields that the form asks for, in order, given what has been chosen so far. */
export function askedFields(type: string, values: Record<string, unknown>): string[] {
  const { kinds = {}, askedWhen } = definitions[type] ?? {};
  return Object.keys(kinds).filter((name) => {
    const condition = askedWhen?.[name];
    return !condition || values[condition.field] === condition.is;
  });
}

/** What a new form starts with. */
export function prefillFor(
  service: Service,
  user: Pick<User, 'fullName' | 'nationalId'> | null | undefined
): Record<string, string> {
  const sources = Object.entries(serviceDefinitions[service].prefill ?? {});
  return Object.fromEntries(sources.map(([name, detail]) => [name, user?.[detail] ?? '']));
}

function answerTo(
  name: string,
  { type, fields }: Answered,
  locale: Locale,
  departments: readonly Department[]
): Answer {
  const kind = definitions[type]?.kinds[name] ?? 'text';
  const { label, choices } = fieldStrings(type, name, locale);

  function inWords(value: string): string {
    switch (kind) {
      case 'choice':
        return choices[value] ?? value;
      case 'country':
        return countryName(value, locale);
      case 'date':
        return formatCalendarDate(value, locale);
      case 'department': {
        const department = departments.find(({ id }) => id === value);
        return department?.[locale === 'ar' ? 'nameAr' : 'nameEn'] ?? value;
      }
      default:
        return value;
    }
  }

  const given = fields[name];
  const value = given ? inWords(given) : serviceStrings[locale].missing.answer;
  return { name, kind, label, value };
}

/** Every field that was asked or answered, in words and in the form's order. */
export function answersOf(
  request: Answered,
  locale: Locale,
  departments: readonly Department[]
): Answer[] {
  const { type, fields } = request;
  const answered = Object.keys(fields).filter((name) => fields[name]);
  const names = new Set([...askedFields(type, fields), ...answered]);
  return [...names].map((name) => answerTo(name, request, locale, departments));
}

/** Whom a request is about: the detainee, the department complained of, the applicant. */
export function subjectOf(
  request: Answered,
  locale: Locale,
  departments: readonly Department[]
): string | null {
  const name = definitions[request.type]?.subjectField;
  return name && request.fields[name] ? answerTo(name, request, locale, departments).value : null;
}
