import type { Static, TObject, TSchema } from '@sinclair/typebox';

import { endsBefore, isCalendarDate } from './dates';
import type { FieldReasons, Reason } from './errors';
import { normalisers, type NormaliserName } from './normalise';
import { validatorFor } from './validator';

/** What the rules need to know of the world: the two sides have different clocks and lists. */
export type CheckContext = Readonly<{
  /** `YYYY-MM-DD` */
  today: string;
  isDepartment: (id: string) => boolean;
}>;

/** A schema's value after `check`, where what was left out is null. */
export type Clean<Schema extends TObject> = Required<Static<Schema>>;

export type Checked<Value> = { ok: true; value: Value } | { ok: false; fields: FieldReasons };

/** A check that, when it fails, still gives the fields that are sound. */
export type PartlyChecked<Value> =
  { ok: true; value: Value } | { ok: false; fields: FieldReasons; value: Partial<Value> };

type Values = Record<string, unknown>;

const reasonOfKeyword: Record<string, Reason> = {
  minLength: 'tooShort',
  maxLength: 'tooLong',
  maxItems: 'tooLong',
};

function normalise(schema: TSchema, value: unknown): unknown {
  if (Array.isArray(value) && schema.items) {
    return value.map((item) => normalise(schema.items, item));
  }
  const name: NormaliserName | undefined = schema['x-normalise'];
  return name && typeof value === 'string' ? normalisers[name](value) : value;
}

function pickNormalised(schema: TObject, input: unknown): Values {
  const given = (typeof input === 'object' && input !== null ? input : {}) as Values;
  const values: Values = {};
  for (const [name, field] of Object.entries(schema.properties)) {
    const value = normalise(field, given[name]);
    if (value !== undefined && value !== null && value !== '') values[name] = value;
    else if ('default' in field) values[name] = field.default;
    else if (field.nullable) values[name] = null;
  }
  return values;
}

function schemaBroken(field: TSchema, value: unknown, required: boolean): Reason | null {
  if (value === undefined) return required ? 'required' : null;
  const validate = validatorFor(field);
  if (validate(value)) return null;
  return reasonOfKeyword[validate.errors?.[0]?.keyword ?? ''] ?? 'invalid';
}

function ruleBroken(field: TSchema, value: string, context: CheckContext): Reason | null {
  if (field['x-pastDate']) {
    if (!isCalendarDate(value)) return 'invalid';
    if (endsBefore(context.today, value)) return 'future';
  }
  if (field['x-department'] && !context.isDepartment(value)) return 'invalid';
  if (field['x-letterAndDigit'] && !(/\p{L}/u.test(value) && /\p{Nd}/u.test(value))) {
    return 'invalid';
  }
  return null;
}

/** The verdict on `value`, given all that was found wrong with it. */
export function verdict<Value>(value: Partial<Value>, fields: FieldReasons): PartlyChecked<Value> {
  if (Object.keys(fields).length === 0) return { ok: true, value: value as Value };
  const sound = Object.entries(value).filter(([name]) => !fields[name]);
  return { ok: false, fields, value: Object.fromEntries(sound) as Partial<Value> };
}

export function checkPartly<Schema extends TObject>(
  schema: Schema,
  input: unknown,
  context: CheckContext
): PartlyChecked<Clean<Schema>> {
  const values = pickNormalised(schema, input);
  const fields: FieldReasons = {};

  for (const [name, field] of Object.entries(schema.properties)) {
    const reason = schemaBroken(field, values[name], schema.required?.includes(name) ?? false);
    if (reason) fields[name] = reason;
  }

  const soundText = (name: string) => {
    const value = values[name];
    return !fields[name] && typeof value === 'string' ? value : null;
  };
  for (const [name, field] of Object.entries(schema.properties)) {
    const value = soundText(name);
    if (value === null) continue;
    const birth = field['x-notBefore'] ? soundText(field['x-notBefore']) : null;
    const reason =
      ruleBroken(field, value, context) ?? (birth && endsBefore(value, birth) && 'beforeBirth');
    if (reason) fields[name] = reason;
  }

  return verdict<Clean<Schema>>(values as Clean<Schema>, fields);
}

/** Normalises a flat form or body, drops unknown keys, and names every field that is wrong. */
export function check<Schema extends TObject>(
  schema: Schema,
  input: unknown,
  context: CheckContext
): Checked<Clean<Schema>> {
  const checked = checkPartly(schema, input, context);
  return checked.ok ? checked : { ok: false, fields: checked.fields };
}
