import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readdir, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { allTables } from '../db/catalog';
import type { Progress } from '../db/copyRows';
import { fillEmptyDatabase } from '../db/engines/postgresTools';
import { writeMetadata } from '../db/repositories/metadata';
import type { Store } from '../db/store';
import { openLedger } from '../files/ledger';
import { syncToDisk } from '../files/syncToDisk';
import { checkFolder, hasSqliteFile } from '../startup/claim';
import { pathsIn, readFolderRecord, writeFolderRecord } from '../startup/folderRecord';
import type { Damage } from './copyFiles';

// What backup, restore, rekey and move-to-postgres share.

/** Citizens are promised erasure within 30 days, and the server erases after 7. */
export const COPY_LIFETIME = '21 days';

export async function checkSource(folder: string, databaseUrl: string | undefined) {
  await checkFolder(folder, databaseUrl);
  if (!(databaseUrl ? await readFolderRecord(folder) : hasSqliteFile(folder))) {
    throw new Error('DATA_DIR holds no database.');
  }
}

/** Runs `fill` on a folder that is new or empty, and leaves it empty if that fails. */
export async function fillEmptyFolder<Value>(folder: string, fill: () => Promise<Value>) {
  const { unfinished, files } = pathsIn(folder);
  const contents = async () => (await readdir(folder)).filter((name) => name !== 'lost+found');
  await mkdir(folder, { recursive: true, mode: 0o700 });
  if (existsSync(unfinished)) {
    throw new Error(`${folder} is an unfinished copy. Unless it is still being made, delete it.`);
  }
  if ((await contents()).length > 0) throw new Error(`${folder} must be new or empty.`);
  // While this is there no server opens the folder, even if the command is killed.
  await writeFile(unfinished, '', { flag: 'wx' });
  try {
    await mkdir(files, { mode: 0o700 });
    const value = await fill();
    for (const path of [files, folder]) await syncToDisk(path);
    await rm(unfinished);
    await syncToDisk(folder);
    return value;
  } catch (error) {
    for (const name of await contents()) await rm(join(folder, name), { recursive: true });
    throw error;
  }
}

/** The same for the PostgreSQL database that `setting` names. A SQLite file goes with its folder. */
export function fillEmptyStore<Value>(store: Store, setting: string, fill: () => Promise<Value>) {
  const ownTables = allTables.map(({ name }) => name);
  return store.isShared ? fillEmptyDatabase(store.db.query, { setting, ownTables }, fill) : fill();
}

/** Ties a copied database to its new folder, and to the ledgers that the original wrote to. */
export async function settleIn(store: Store, folder: string, ledgers: string[]) {
  const id = randomUUID();
  await store.write((db) => writeMetadata(db, 'folderId', id));
  const { engine } = store.db;
  await writeFolderRecord(folder, { id, engine, ledgers: [...new Set(ledgers)] });
  return openLedger([pathsIn(folder).ledger], ledgers);
}

/** The report of a finished copy. With damage it is thrown, so that the command exits non-zero. */
export function conclude(lines: string[], damage: Damage[]): string {
  if (damage.length === 0) return lines.join('\n');
  const heading = `All else was copied, but these stored files are damaged (${damage.length}):`;
  const faults = damage.map(({ fault }) => `  ${fault}`);
  throw new Error([...lines, heading, ...faults].join('\n'));
}

/** A line for each thing that is finished, and one a second meanwhile. */
export function progressLines(print: (line: string) => void): Progress {
  let printedAt = performance.now();
  return (what, done, total) => {
    if (done < total && performance.now() - printedAt < 1000) return;
    printedAt = performance.now();
    print(`${what}: ${done} of ${total}`);
  };
}
