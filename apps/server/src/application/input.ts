import {
  check,
  latestToday,
  type CheckContext,
  type Clean,
  type FieldReasons,
} from '@complaints/contracts';
import type { TObject } from '@sinclair/typebox';

import type { Context } from './context';
import { Refusal } from './refusal';

export function rulesOf({ now, content }: Context): CheckContext {
  return {
    get today() {
      return latestToday(new Date(now()));
    },
    isDepartment: (id) => content.departments.some((department) => department.id === id),
  };
}

export function refuseFields(fields: FieldReasons): never {
  throw new Refusal('validation', { fields });
}

/** For the reviewer API, where a mistyped filter or field must not pass as if it had worked. */
export function refuseUnknown(context: Context, schema: TObject | undefined, input: unknown) {
  const names = typeof input === 'object' && input ? Object.keys(input) : [];
  const unknown = names.filter((name) => !Object.hasOwn(schema?.properties ?? {}, name));
  if (unknown.length === 0) return;
  const known = schema && check(schema, input, rulesOf(context));
  refuseFields({
    ...(known?.ok === false && known.fields),
    ...Object.fromEntries(unknown.map((name) => [name, 'invalid'])),
  });
}

/** The input as its schema cleans it, or a refusal that names every bad field. */
export function accept<Schema extends TObject>(
  context: Context,
  schema: Schema,
  input: unknown
): Clean<Schema> {
  const checked = check(schema, input, rulesOf(context));
  return checked.ok ? checked.value : refuseFields(checked.fields);
}
