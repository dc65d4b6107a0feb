import { randomUUID } from 'node:crypto';
import { existsSync, statSync } from 'node:fs';
import { isDeepStrictEqual } from 'node:util';

import { hasOwnData } from '../db/engines/postgresTools';
import { hasForeignLog, lockFile } from '../db/engines/sqlite';
import { readMetadata, writeMetadata } from '../db/repositories/metadata';
import { withStore, type Db, type Store } from '../db/store';
import { namesIn } from '../files/namesIn';
import { pathsIn, readFolderRecord, writeFolderRecord, type FolderRecord } from './folderRecord';

// The checks that a folder, a database and a key belong together.

export type Kind = 'stand-in' | 'real';

const wrongKind = {
  real: "DATA_DIR is a stand-in's folder, whose accounts anyone could open. Use another.",
  'stand-in': "DATA_DIR is a real server's folder, which a stand-in's fixed code must not open.",
};

export const hasSqliteFile = (folder: string) =>
  Boolean(statSync(pathsIn(folder).database, { throwIfNoEntry: false })?.size);

/** Creates nothing, so that a wrong DATABASE_URL leaves that database as it was. */
async function hasDatabase(folder: string, databaseUrl: string | undefined) {
  if (!databaseUrl) return hasSqliteFile(folder);
  return withStore(databaseUrl, ({ db }) => hasOwnData(db.query));
}

async function isUsedFolder(folder: string) {
  const { record, files, setAside } = pathsIn(folder);
  return existsSync(record) || [await namesIn(files), await namesIn(setAside)].flat().length > 0;
}

/** Refuses a backup, a copy that was cut short, and a folder that is without its database. */
export async function checkFolder(folder: string, databaseUrl: string | undefined) {
  const paths = pathsIn(folder);
  if (existsSync(paths.unfinished)) {
    throw new Error('DATA_DIR is a copy that was cut short. Delete it, and make it again.');
  }
  if (existsSync(paths.backupNote)) {
    throw new Error('DATA_DIR is a backup. Use the restore command to make a folder from it.');
  }
  const engine = (await readFolderRecord(folder))?.engine ?? (hasSqliteFile(folder) && 'sqlite');
  if (engine === 'postgres' && !databaseUrl) {
    throw new Error("DATA_DIR's data is in PostgreSQL now. Set DATABASE_URL.");
  }
  if (engine === 'sqlite' && databaseUrl) {
    throw new Error("DATA_DIR's data is in SQLite. Run move-to-postgres, or unset DATABASE_URL.");
  }
  if (engine === 'sqlite' && hasSqliteFile(folder) && (await hasForeignLog(paths.database))) {
    throw new Error(
      "database.sqlite is a backup's, but database.sqlite-wal holds the last writes of the one that it replaced. Put that one back, or restore the backup into a new folder."
    );
  }
  // The folder first, since another process that is starting now claims it after the database.
  if ((await isUsedFolder(folder)) && !(await hasDatabase(folder, databaseUrl))) {
    await refuseUsedFolder(folder, databaseUrl);
  }
}

/** For a database with nothing in it: serving that would orphan the files and reuse references. */
export async function refuseUsedFolder(folder: string, databaseUrl: string | undefined) {
  if (!(await isUsedFolder(folder))) return;
  throw new Error(
    databaseUrl
      ? "DATA_DIR has files, but the database at DATABASE_URL is empty or another program's. Name the one that they belong to."
      : 'DATA_DIR has files, but database.sqlite is missing or empty. Put it back, or restore a backup into a new folder.'
  );
}

/** Keeps other processes off a SQLite folder. Gives the way to let it go. */
export function lockFolder(folder: string): () => void {
  const release = lockFile(pathsIn(folder).lock);
  if (!release) throw new Error('DATA_DIR is in use by another server or command.');
  return release;
}

export const keyCheckOf = ({ vault }: Db) => vault.fingerprint('key check');

export async function checkKey(db: Db) {
  if ((await readMetadata(db, 'keyCheck')) !== keyCheckOf(db)) {
    throw new Error('DATA_KEY is not the key that this data was written with.');
  }
}

/** Gives the folder's record. A database that names no folder yet takes any. */
export async function checkPair(db: Db, folder: string) {
  if (await readMetadata(db, 'movedAt')) {
    throw new Error('This database.sqlite is out of date: its data was moved to PostgreSQL.');
  }
  const [folderId, record] = [await readMetadata(db, 'folderId'), await readFolderRecord(folder)];
  // A SQLite file that was copied with its files, but without the record, is still in its folder.
  const unrecorded = !record && hasSqliteFile(folder);
  if (folderId && folderId !== record?.id && !unrecorded) {
    throw new Error("DATA_DIR is not this database's folder: its files belong to other data.");
  }
  return record;
}

/** Marks a new database with its kind and key, and refuses an old one that has others. */
export function claimDatabase(store: Store, kind: Kind, ifNew: () => Promise<void>) {
  return store.write(async (db) => {
    await db.lock('claim');
    const claimedAs = await readMetadata(db, 'kind');
    if (claimedAs === kind) return checkKey(db);
    if (claimedAs) throw new Error(wrongKind[kind]);
    await ifNew();
    await writeMetadata(db, 'kind', kind);
    await writeMetadata(db, 'keyCheck', keyCheckOf(db));
  });
}

/** Ties the folder and the database to each other, and records where the ledger is. */
export function claimFolder(store: Store, folder: string, ledgerDir: string | undefined) {
  return store.write(async (db) => {
    await db.lock('claim');
    const [before, folderId] = [await checkPair(db, folder), await readMetadata(db, 'folderId')];
    const record: FolderRecord = {
      id: before?.id ?? folderId ?? randomUUID(),
      engine: db.engine,
      ...(ledgerDir && { ledgerDir }),
      ledgers: [...new Set([before?.ledgers ?? [], ledgerDir ?? []].flat())],
    };
    if (!isDeepStrictEqual(record, before)) await writeFolderRecord(folder, record);
    if (!folderId) await writeMetadata(db, 'folderId', record.id);
    return record;
  });
}
