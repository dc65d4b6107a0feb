import { existsSync } from 'node:fs';
import { readFile, rename, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import type { EngineName } from '../db/engines/engine';
import { syncToDisk } from '../files/syncToDisk';

export function pathsIn(folder: string) {
  return {
    database: join(folder, 'database.sqlite'),
    dump: join(folder, 'database.dump'),
    files: join(folder, 'files'),
    setAside: join(folder, 'set-aside'),
    ledger: join(folder, 'ledger'),
    record: join(folder, 'folder.json'),
    lock: join(folder, 'lock'),
    standInKey: join(folder, 'stand-in.key'),
    backupNote: join(folder, 'backup.json'),
    unfinished: join(folder, 'unfinished'),
  };
}

/** What a data folder knows about itself, whichever database is put beside it. */
export type FolderRecord = {
  /** Its database holds the same one. */
  id: string;
  engine: EngineName;
  /** LEDGER_DIR at the last start. */
  ledgerDir?: string;
  /** Every ledger outside the folder that this data has written to. */
  ledgers: string[];
};

/** A new folder has none, nor has one of 0.1.0. */
export async function readFolderRecord(folder: string): Promise<FolderRecord | undefined> {
  const { record } = pathsIn(folder);
  return existsSync(record) ? JSON.parse(await readFile(record, 'utf8')) : undefined;
}

export async function writeFolderRecord(folder: string, record: FolderRecord) {
  const path = pathsIn(folder).record;
  await writeFile(`${path}.new`, `${JSON.stringify(record)}\n`, { mode: 0o600, flush: true });
  await rename(`${path}.new`, path);
  await syncToDisk(folder);
}
