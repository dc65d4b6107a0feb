import type { Vault } from '../crypto/vault';
import { allTables, untyped, type AnyRow, type AnyTable } from './catalog';
import { countRows, pagesOf } from './repositories/operations/wholeTables';
import type { Db } from './store';

export type Progress = (what: string, done: number, total: number) => void;

const isDroppedByRekey = ({ droppedByRekey, hashes = {} }: AnyTable) =>
  droppedByRekey || Object.values(hashes).includes('dropRow');

function rekeyed({ sealed = {}, hashes = {} }: AnyTable, before: AnyRow, from: Vault, to: Vault) {
  const row = { ...before };
  for (const [column, placeOf] of Object.entries(sealed)) {
    const [place, value] = [placeOf(before), before[column]];
    if (value) row[column] = to.seal(place, from.open(place, value as string));
  }
  for (const [column, rule] of Object.entries(hashes)) {
    if (typeof rule === 'function') row[column] = rule(row, to);
  }
  return row;
}

/**
 * Copies every table into a new database of either engine, and checks the counts. With `rekey`,
 * what is sealed or hashed under the key of `from` is put under that of `to`.
 */
export async function copyRows(from: Db, to: Db, progress: Progress, { rekey = false } = {}) {
  for (const table of allTables) {
    if (rekey && isDroppedByRekey(table)) continue;
    const total = await countRows(from, table);
    let done = 0;
    for await (const page of pagesOf(from, table.name, table.primaryKey)) {
      const rows = rekey ? page.map((row) => rekeyed(table, row, from.vault, to.vault)) : page;
      await untyped(to.query).insertInto(table.name).values(rows).execute();
      progress(table.name, (done += rows.length), total);
    }
    const copied = await countRows(to, table);
    if (copied !== total) throw new Error(`${table.name} has ${total} rows, its copy ${copied}.`);
  }
}
