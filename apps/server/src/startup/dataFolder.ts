import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import type { Context } from '../application/context';
import { createVault, KEY_BYTES } from '../crypto/vault';
import { IN_MEMORY } from '../db/engines/sqlite';
import { openStore, type Store } from '../db/store';
import { measureDisk } from '../files/diskSpace';
import { openFileStore } from '../files/fileStore';
import { openLedger } from '../files/ledger';
import { openStrays } from '../files/strays';
import {
  checkFolder,
  claimDatabase,
  claimFolder,
  lockFolder,
  refuseUsedFolder,
  type Kind,
} from './claim';
import { pathsIn } from './folderRecord';

export type Data = Pick<Context, 'store' | 'files' | 'strays' | 'ledger' | 'measureDisk'> & {
  close: () => Promise<void>;
};

type Places = { databaseUrl?: string; ledgerDir?: string };

async function openData(
  folder: string,
  kind: Kind,
  key: Buffer,
  { database, databaseUrl, ledgerDir }: Places & { database: string },
  release: () => unknown
): Promise<Data> {
  const paths = pathsIn(folder);
  const vault = createVault(key);
  let store: Store | undefined;
  async function close() {
    await store?.close();
    await release();
  }
  try {
    store = openStore(database, vault, { serving: true });
    await store.migrate();
    await claimDatabase(store, kind, () => refuseUsedFolder(folder, databaseUrl));
    const { ledgers } = await claimFolder(store, folder, ledgerDir);
    await store.listenToPeers();
    return {
      store,
      files: await openFileStore(paths.files, vault),
      strays: openStrays(paths.files, paths.setAside),
      ledger: await openLedger(ledgerDir ? [paths.ledger, ledgerDir] : [paths.ledger], ledgers),
      measureDisk: () => measureDisk(folder, database),
      close,
    };
  } catch (error) {
    await close();
    throw error;
  }
}

/** Rows in memory, and files in a temporary folder under a key that dies with the process. */
export async function openTemporaryData(): Promise<Data> {
  const folder = await mkdtemp(join(tmpdir(), 'complaint-service-'));
  const release = () => rm(folder, { recursive: true, force: true });
  return openData(folder, 'stand-in', randomBytes(KEY_BYTES), { database: IN_MEMORY }, release);
}

export async function openDataFolder(folder: string, kind: Kind, key: Buffer, places: Places = {}) {
  const { databaseUrl } = places;
  await checkFolder(folder, databaseUrl);
  await mkdir(folder, { recursive: true, mode: 0o700 });
  const release = databaseUrl ? () => {} : lockFolder(folder);
  const database = databaseUrl ?? pathsIn(folder).database;
  return openData(folder, kind, key, { ...places, database }, release);
}

/** The key that a stand-in keeps beside its data. A folder that has data never gets a new one. */
export async function keptKey(folder: string): Promise<Buffer> {
  const { standInKey, database, record } = pathsIn(folder);
  if (!existsSync(standInKey)) {
    if ([database, record].some(existsSync)) {
      throw new Error('DATA_KEY is needed to open this DATA_DIR.');
    }
    await mkdir(folder, { recursive: true, mode: 0o700 });
    const key = randomBytes(KEY_BYTES).toString('base64');
    await writeFile(standInKey, key, { flag: 'wx', mode: 0o600, flush: true });
  }
  return Buffer.from(await readFile(standInKey, 'utf8'), 'base64');
}
