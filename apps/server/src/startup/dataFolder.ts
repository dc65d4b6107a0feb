import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { createVault, KEY_BYTES } from '../crypto/vault';
import { listStorageKeys } from '../db/repositories/attachments';
import { readMetadata, writeMetadata } from '../db/repositories/metadata';
import { IN_MEMORY, lockFile } from '../db/sqlite';
import { openStore, type Db, type Store } from '../db/store';
import { openFileStore, type FileStore } from '../files/fileStore';
import { openLedger, type Ledger } from '../files/ledger';

export type Data = { store: Store; files: FileStore; ledger: Ledger; close: () => Promise<void> };

type Kind = 'stand-in' | 'real';

export function pathsIn(folder: string) {
  return {
    database: join(folder, 'database.sqlite'),
    files: join(folder, 'files'),
    ledger: join(folder, 'ledger'),
    lock: join(folder, 'lock'),
    standInKey: join(folder, 'stand-in.key'),
    backupNote: join(folder, 'backup.json'),
  };
}

const wrongKind = {
  real: "DATA_DIR is a stand-in's folder, whose accounts anyone could open. Use another.",
  'stand-in': "DATA_DIR is a real server's folder, which a stand-in's fixed code must not open.",
};

/** Marks a new database with its kind and key, and refuses an old one that has others. */
async function claim(db: Db, kind: Kind) {
  const keyCheck = db.vault.fingerprint('key check');
  const claimedAs = await readMetadata(db, 'kind');
  if (!claimedAs) {
    await writeMetadata(db, 'kind', kind);
    await writeMetadata(db, 'keyCheck', keyCheck);
  } else if (claimedAs !== kind) {
    throw new Error(wrongKind[kind]);
  } else if ((await readMetadata(db, 'keyCheck')) !== keyCheck) {
    throw new Error('DATA_KEY is not the key that this data was written with.');
  }
}

async function openData(
  paths: { database: string; files: string; ledger: string },
  kind: Kind,
  key: Buffer,
  release: () => unknown
): Promise<Data> {
  const vault = createVault(key);
  let store: Store | undefined;
  async function close() {
    await store?.close();
    await release();
  }
  try {
    store = await openStore(paths.database, vault);
    await store.write((db) => claim(db, kind));
    const files = await openFileStore(paths.files, vault);
    await files.keepOnly(await listStorageKeys(store.db));
    return { store, files, ledger: await openLedger([paths.ledger]), close };
  } catch (error) {
    await close();
    throw error;
  }
}

/** Rows in memory, and files in a temporary folder under a key that dies with the process. */
export async function openTemporaryData(): Promise<Data> {
  const folder = await mkdtemp(join(tmpdir(), 'complaint-service-'));
  const release = () => rm(folder, { recursive: true, force: true });
  return openData(
    { ...pathsIn(folder), database: IN_MEMORY },
    'stand-in',
    randomBytes(KEY_BYTES),
    release
  );
}

export async function openDataFolder(folder: string, kind: Kind, key: Buffer): Promise<Data> {
  const paths = pathsIn(folder);
  if (existsSync(paths.backupNote)) {
    throw new Error('DATA_DIR is a backup. Use the restore command to make a folder from it.');
  }
  await mkdir(folder, { recursive: true, mode: 0o700 });
  const release = lockFile(paths.lock);
  if (!release) throw new Error('DATA_DIR is in use by another server.');
  // SQLite gives its side files the mode of this one.
  await writeFile(paths.database, '', { flag: 'a', mode: 0o600 });
  return openData(paths, kind, key, release);
}

/** The key that a stand-in keeps beside its data. A folder that has data never gets a new one. */
export async function keptKey(folder: string): Promise<Buffer> {
  const { standInKey, database } = pathsIn(folder);
  if (!existsSync(standInKey)) {
    if (existsSync(database)) throw new Error('DATA_KEY is needed to open this DATA_DIR.');
    await mkdir(folder, { recursive: true, mode: 0o700 });
    const key = randomBytes(KEY_BYTES).toString('base64');
    await writeFile(standInKey, key, { flag: 'wx', mode: 0o600, flush: true });
  }
  return Buffer.from(await readFile(standInKey, 'utf8'), 'base64');
}
