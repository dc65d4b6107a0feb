import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import {
  defaultDepartments,
  defaultFaq,
  defaultSlides,
  Department,
  FaqItem,
  Slide,
} from '@complaints/contracts';
import { Type, type Static, type TObject } from '@sinclair/typebox';
import { Value } from '@sinclair/typebox/value';

import type { Content } from '../application/context';

function readList<Item extends TObject>(path: string, item: Item): Static<Item>[] {
  try {
    const list = JSON.parse(readFileSync(path, 'utf8'));
    const fault = Value.Errors(Type.Array(item, { minItems: 1 }), list).First();
    if (fault) throw new Error(`${fault.message} at ${fault.path || '/'}`);
    if (new Set(list.map(({ id }: { id: string }) => id)).size < list.length) {
      throw new Error('Two entries have the same id');
    }
    return list;
  } catch (error) {
    throw new Error(`CONTENT_DIR: ${path} is not usable. ${(error as Error).message}`);
  }
}

/** The built-in lists, each replaced by the file of its name in `folder`, if there is one. */
export function loadContent(folder: string | undefined): Content {
  if (folder && !existsSync(folder)) throw new Error(`CONTENT_DIR: ${folder} does not exist.`);
  function replacement<Item extends TObject>(name: keyof Content, item: Item) {
    const path = folder && join(folder, `${name}.json`);
    return path && existsSync(path) ? readList(path, item) : undefined;
  }
  return {
    departments: replacement('departments', Department) ?? defaultDepartments,
    faq: (replacement('faq', FaqItem) ?? defaultFaq).toSorted((a, b) => a.order - b.order),
    tutorials: replacement('tutorials', Slide) ?? defaultSlides,
  };
}
