import { existsSync } from 'node:fs';
import { copyFile, mkdtemp, rm } from 'node:fs/promises';
import { join, resolve, sep } from 'node:path';

import { createVault, type Vault } from '../crypto/vault';
import { copyRows, type Progress } from '../db/copyRows';
import { whileStopped } from '../db/engines/postgresTools';
import { writeMetadata } from '../db/repositories/metadata';
import { listStoredFiles } from '../db/repositories/operations/wholeTables';
import { withStore, type Store } from '../db/store';
import { openFileStore } from '../files/fileStore';
import { checkKey, checkPair, keyCheckOf, lockFolder } from '../startup/claim';
import { pathsIn } from '../startup/folderRecord';
import { readPlaces, settingsReader, type Environment } from '../startup/settings';
import { resealFiles } from './copyFiles';
import {
  checkSource,
  conclude,
  COPY_LIFETIME,
  fillEmptyFolder,
  fillEmptyStore,
  settleIn,
} from './copying';

type Settings = ReturnType<typeof readRekeySettings>;

function readRekeySettings(environment: Environment, folder: string) {
  const read = settingsReader(environment);
  const places = readPlaces(read);
  const [oldKey, newKey] = [read.required('DATA_KEY'), read.required('NEW_DATA_KEY')];
  const newUrl = places.databaseUrl && read.required('NEW_DATABASE_URL');
  if (oldKey && newKey?.equals(oldKey)) read.report('NEW_DATA_KEY is the same as DATA_KEY.');
  if (places.dataDir && resolve(folder).startsWith(resolve(places.dataDir) + sep)) {
    read.report('The new folder must not be inside DATA_DIR, which is to be deleted.');
  }
  return read.finish({ ...places, oldKey, newKey, newUrl });
}

/** Opens the data of a stopped server. SQLite's is read from a copy, since opening it changes it. */
async function withStoppedStore<Value>(
  { dataDir, databaseUrl }: Settings,
  { vault, scratchIn }: { vault: Vault; scratchIn: string },
  use: (store: Store) => Promise<Value>
) {
  if (databaseUrl) {
    return withStore(databaseUrl, (store) => whileStopped(store.db.query, () => use(store)), vault);
  }
  const { database, lock } = pathsIn(dataDir);
  const release = existsSync(lock) ? lockFolder(dataDir) : undefined;
  const scratch = await mkdtemp(join(scratchIn, 'old-'));
  const copy = pathsIn(scratch).database;
  try {
    await copyFile(database, copy);
    if (existsSync(`${database}-wal`)) await copyFile(`${database}-wal`, `${copy}-wal`);
    return await withStore(copy, use, vault);
  } finally {
    await rm(scratch, { recursive: true });
    release?.();
  }
}

type Side = { store: Store; folder: string };

async function copyUnderNewKey(from: Side, to: Side, progress: Progress) {
  await from.store.migrate();
  await checkKey(from.store.db);
  const record = await checkPair(from.store.db, from.folder);

  await to.store.migrate();
  await to.store.writeInBulk(async (db) => {
    await copyRows(from.store.db, db, progress, { rekey: true });
    await writeMetadata(db, 'keyCheck', keyCheckOf(db));
  });
  const ledgers = [resolve(pathsIn(from.folder).ledger), ...(record?.ledgers ?? [])];
  await settleIn(to.store, to.folder, ledgers);

  const filesOf = ({ folder, store }: Side) => openFileStore(pathsIn(folder).files, store.db.vault);
  const files = await listStoredFiles(from.store.db);
  return resealFiles(files, await filesOf(from), await filesOf(to), progress);
}

export async function rekey(
  environment: Environment,
  folder: string,
  progress: Progress = () => {}
) {
  const settings = readRekeySettings(environment, folder);
  const { dataDir, databaseUrl, oldKey, newKey, newUrl } = settings;
  await checkSource(dataDir, databaseUrl);

  const fillFrom = (old: Store) => (store: Store) =>
    fillEmptyStore(store, 'NEW_DATABASE_URL', () =>
      copyUnderNewKey({ store: old, folder: dataDir }, { store, folder }, progress)
    );
  const damage = await fillEmptyFolder(folder, () =>
    withStoppedStore(settings, { vault: createVault(oldKey), scratchIn: folder }, (old) =>
      withStore(newUrl ?? pathsIn(folder).database, fillFrom(old), createVault(newKey))
    )
  );

  const also = (what: string) => (databaseUrl ? what : '');
  const lines = [
    `Copied. Serve with DATA_DIR=${resolve(folder)}, the new key as DATA_KEY${also(' and the new database as DATABASE_URL')}.`,
    `Delete ${also('the old database and ')}the old folder, ${resolve(dataDir)}, within ${COPY_LIFETIME}, as you would a backup.`,
    'Keep its `ledger` folder and the old key for as long as you keep older backups, which need both.',
  ];
  return conclude(lines, damage);
}
