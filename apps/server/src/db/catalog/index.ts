import type { Kysely } from 'kysely';

import type { Tables } from '../tables';
import { accountCatalog } from './accounts';
import { requestCatalog } from './requests';
import type { Catalog, HashRule } from './rules';

const catalog: Catalog<Tables> = {
  metadata: { primaryKey: ['name'], erasedWith: null },
  ...accountCatalog,
  ...requestCatalog,
};

export type AnyRow = Record<string, string | number | null>;

export type AnyTable = {
  name: string;
  primaryKey: string[];
  erasedWith: [column: string, parent: string] | null;
  droppedByRestore?: true;
  droppedByRekey?: true;
  sealed?: Record<string, (row: AnyRow) => string>;
  hashes?: Record<string, HashRule<AnyRow>>;
  fileBytes?: (row: AnyRow) => number;
};

/** Every stored table, parents first, for the code that treats them all alike. */
export const allTables = Object.entries(catalog).map(
  ([name, rules]) => ({ name, ...rules }) as AnyTable
);

export const untyped = (query: Kysely<Tables>) =>
  query as unknown as Kysely<Record<string, AnyRow>>;
