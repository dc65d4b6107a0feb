import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import {
  Authority,
  defaultContent,
  Department,
  FaqItem,
  Slide,
  tidyText,
  westernDigits,
  type ContentName,
  type PublicContent,
} from '@complaints/contracts';
import type { Static, TObject, TSchema } from '@sinclair/typebox';

function readField(name: string, field: TSchema, given: unknown) {
  if (field.type === 'integer') {
    if (Number.isInteger(given)) return given;
    throw new Error(`${name} must be a whole number`);
  }
  if (typeof (given ?? '') !== 'string') throw new Error(`${name} must be text, in quotes`);
  const text = tidyText(String(given ?? ''));
  if (!text && field.nullable) return null;
  if (given === undefined) throw new Error(`${name} is missing`);
  if (!text && field.minLength) throw new Error(`${name} is empty`);
  if (!field.pattern) return text;
  if (new RegExp(field.pattern).test(westernDigits(text))) return westernDigits(text);
  throw new Error(`${name} must be ${field.description}`);
}

/** Gives the schema's fields alone, in its order, so that equal content has one ETag. */
function readEntry<Schema extends TObject>(schema: Schema, given: unknown, place = '') {
  if (typeof given !== 'object' || given === null || Array.isArray(given)) {
    throw new Error(`${place}expected an object, in { }`);
  }
  const unknown = Object.keys(given).find((name) => !Object.hasOwn(schema.properties, name));
  if (unknown && schema.additionalProperties === false) {
    throw new Error(`${place}${unknown} is none of ${Object.keys(schema.properties).join(', ')}`);
  }
  const fields = Object.entries(schema.properties).map(([name, field]) => [
    name,
    readField(place + name, field, Reflect.get(given, name)),
  ]);
  return Object.fromEntries(fields) as Static<Schema>;
}

function readList<Schema extends TObject>(schema: Schema, given: unknown): Static<Schema>[] {
  if (!Array.isArray(given) || given.length === 0) {
    throw new Error('expected a list of one entry or more, in [ ]');
  }
  const list = given.map((entry, index) => readEntry(schema, entry, `entry ${index + 1}: `));
  const ids = list.map((entry) => entry.id);
  const repeated = ids.find((id, index) => ids.indexOf(id) < index);
  if (repeated) throw new Error(`two entries have the id "${repeated}"`);
  return list;
}

/** The built-in content, each part replaced by the file of its name in `folder`, if there is one. */
export function loadContent(folder: string | undefined): PublicContent {
  if (folder && !existsSync(folder)) throw new Error(`CONTENT_DIR: ${folder} does not exist.`);

  function load<Name extends ContentName>(
    name: Name,
    read: (json: unknown) => PublicContent[Name]
  ) {
    const path = folder && join(folder, `${name}.json`);
    if (!path || !existsSync(path)) return defaultContent[name];
    try {
      // The decoder drops a byte order mark, and refuses Arabic saved in another encoding.
      return read(JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(readFileSync(path))));
    } catch (error) {
      throw new Error(`CONTENT_DIR: ${path} is not usable: ${(error as Error).message}.`);
    }
  }

  return {
    authority: load('authority', (json) => readEntry(Authority, json)),
    departments: load('departments', (json) => readList(Department, json)),
    faq: load('faq', (json) => readList(FaqItem, json).sort((a, b) => a.order - b.order)),
    tutorials: load('tutorials', (json) => readList(Slide, json)),
  };
}
