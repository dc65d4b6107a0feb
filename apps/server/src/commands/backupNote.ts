import { existsSync } from 'node:fs';
import { readFile, writeFile } from 'node:fs/promises';
import { resolve } from 'node:path';

import { ledgerOrigins } from '../files/ledger';
import { pathsIn, readFolderRecord } from '../startup/folderRecord';

/** A backup of 0.1.0 has only `takenAt`. */
export type BackupNote = {
  takenAt: string;
  version?: string;
  /** Files that the server removed while they were being copied. Their rows are not restored. */
  removedFiles?: string[];
  ledger?: {
    origins: string[];
    /** Where the ledger is. Any one of them will do. */
    folders: string[];
    /** Further copies, which still older backups may look for. */
    copies: string[];
  };
};

export async function describeLedger(dataDir: string): Promise<BackupNote['ledger']> {
  const own = resolve(pathsIn(dataDir).ledger);
  const { ledgerDir, ledgers = [] } = (await readFolderRecord(dataDir)) ?? {};
  const all = [own, ...ledgers];
  const folders = ledgerDir ? [ledgerDir] : all;
  const copies = all.filter((folder) => !folders.includes(folder));
  return { origins: await ledgerOrigins(own), folders, copies };
}

/** The ledger folders that restored data must take up. Refuses if the ledger is in none of them. */
export async function findLedger({ ledger }: BackupNote, ledgerDir: string | undefined) {
  const named = [ledger?.folders ?? [], ledgerDir ?? []].flat();
  const found: string[] = [];
  let isWhole = false;
  for (const folder of [...named, ...(ledger?.copies ?? [])]) {
    const origins = await ledgerOrigins(folder);
    if (origins.length > 0) found.push(folder);
    if (named.includes(folder) && ledger?.origins.every((one) => origins.includes(one)))
      isWhole = true;
  }
  if (!ledger || isWhole) return found;
  throw new Error(
    [
      `This backup's ledger is gone from ${ledger.folders.join(' and ')}.`,
      'If it has moved, name it in LEDGER_DIR. The `ledger` folder in the DATA_DIR last served is a whole copy.',
      'Or pass --without-ledger: accounts deleted and reviewers revoked since the backup then come back, and holds are forgotten.',
    ].join('\n')
  );
}

export async function readBackupNote(folder: string): Promise<BackupNote> {
  const { backupNote, unfinished } = pathsIn(folder);
  if (!existsSync(backupNote) || existsSync(unfinished)) {
    throw new Error(`${folder} is not a finished backup.`);
  }
  return JSON.parse(await readFile(backupNote, 'utf8'));
}

export function writeBackupNote(folder: string, note: BackupNote) {
  const text = `${JSON.stringify(note, null, 2)}\n`;
  return writeFile(pathsIn(folder).backupNote, text, { flush: true });
}
