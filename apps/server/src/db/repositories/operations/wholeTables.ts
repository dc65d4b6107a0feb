import { setImmediate as nextTurn } from 'node:timers/promises';

import { sql } from 'kysely';

import { allTables, untyped, type AnyRow, type AnyTable } from '../../catalog';
import type { Db } from '../../store';

// What is done to every table of the catalog alike.

const PAGE_ROWS = 500;

const fileTables = allTables.filter((table) => table.fileBytes);

/** All rows, a page at a time in the order of `key`. Calls are answered between the pages. */
export async function* pagesOf({ query }: Db, table: string, key: string[], onlyKey = false) {
  const from = untyped(query).selectFrom(table);
  const columns = sql.join(key.map((column) => sql.ref(column)));
  const first = (onlyKey ? from.select(key) : from.selectAll()).orderBy(columns).limit(PAGE_ROWS);
  let page = (await first.execute()) as AnyRow[];
  while (page.length > 0) {
    const last = sql.join(key.map((column) => page.at(-1)![column]));
    yield page;
    await nextTurn();
    page = (await first.where(sql<boolean>`(${columns}) > (${last})`).execute()) as AnyRow[];
  }
}

export async function countRows({ query }: Db, { name }: AnyTable): Promise<number> {
  const counting = untyped(query)
    .selectFrom(name)
    .select(sql`count(*)`.as('rows'));
  return Number((await counting.executeTakeFirstOrThrow()).rows);
}

export async function listStorageKeys(db: Db): Promise<Set<string>> {
  const storageKeys = new Set<string>();
  for (const { name } of fileTables) {
    for await (const page of pagesOf(db, name, ['storageKey'], true)) {
      for (const { storageKey } of page) storageKeys.add(storageKey as string);
    }
  }
  return storageKeys;
}

export type StoredFile = { storageKey: string; sizeBytes: number };

/** Also of data that an earlier release wrote, which lacks some of the tables. */
export async function listStoredFiles(db: Db): Promise<StoredFile[]> {
  const present = (await db.query.introspection.getTables()).map(({ name }) => name);
  const files: StoredFile[] = [];
  for (const { name, fileBytes } of fileTables.filter(({ name }) => present.includes(name))) {
    for await (const page of pagesOf(db, name, ['storageKey'])) {
      for (const row of page) {
        files.push({ storageKey: row.storageKey as string, sizeBytes: fileBytes!(row) });
      }
    }
  }
  return files;
}

export async function deleteFileRows({ query }: Db, storageKeys: string[]) {
  for (const { name } of fileTables) {
    for (const storageKey of storageKeys) {
      await untyped(query).deleteFrom(name).where('storageKey', '=', storageKey).execute();
    }
  }
}

export async function deleteUnrestorable({ query }: Db) {
  for (const { name } of allTables.filter((table) => table.droppedByRestore).reverse()) {
    await untyped(query).deleteFrom(name).execute();
  }
}
