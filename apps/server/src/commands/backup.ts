import { chmod } from 'node:fs/promises';
import { resolve } from 'node:path';

import type { Progress } from '../db/copyRows';
import { dump } from '../db/engines/postgresTools';
import { snapshot, turnLogOff } from '../db/engines/sqlite';
import { listStoredFiles } from '../db/repositories/operations/wholeTables';
import { withStore } from '../db/store';
import { syncToDisk } from '../files/syncToDisk';
import { checkPair } from '../startup/claim';
import { pathsIn } from '../startup/folderRecord';
import { readPlaces, settingsReader, type Environment } from '../startup/settings';
import { version } from '../version';
import { describeLedger, writeBackupNote } from './backupNote';
import { copyFiles } from './copyFiles';
import { checkSource, conclude, fillEmptyFolder } from './copying';

const filesIn = (database: string) => withStore(database, ({ db }) => listStoredFiles(db));

// Each copies one moment of a database that may be in use, and gives the files that it names.
// Neither migrates it, so the release that wrote the data can restore its backup.

async function copySqlite(dataDir: string, file: string) {
  snapshot(pathsIn(dataDir).database, file);
  const files = await filesIn(file);
  turnLogOff(file);
  return files;
}

function copyPostgres(dataDir: string, url: string, file: string) {
  return withStore(url, async ({ db }) => {
    await checkPair(db, dataDir);
    return dump({ query: db.query, url }, file, (query) => listStoredFiles({ ...db, query }));
  });
}

export async function backUp(
  environment: Environment,
  folder: string,
  progress: Progress = () => {}
) {
  const read = settingsReader(environment);
  const { dataDir, databaseUrl } = read.finish(readPlaces(read));
  await checkSource(dataDir, databaseUrl);

  const damage = await fillEmptyFolder(folder, async () => {
    const takenAt = new Date().toISOString();
    const file = pathsIn(folder)[databaseUrl ? 'dump' : 'database'];
    const files = await (databaseUrl
      ? copyPostgres(dataDir, databaseUrl, file)
      : copySqlite(dataDir, file));
    await chmod(file, 0o600);
    await syncToDisk(file);

    const faulty = await copyFiles(files, dataDir, folder, progress);
    // A file whose row has gone too is no damage: the server has removed it since that moment.
    const current =
      faulty.length > 0 ? await filesIn(databaseUrl ?? pathsIn(dataDir).database) : [];
    const named = new Set(current.map(({ storageKey }) => storageKey));
    const removedFiles = faulty
      .map(({ storageKey }) => storageKey)
      .filter((key) => !named.has(key));
    const ledger = await describeLedger(dataDir);
    await writeBackupNote(folder, { takenAt, version, removedFiles, ledger });
    return faulty.filter(({ storageKey }) => named.has(storageKey));
  });
  return conclude(
    [`Backed up to ${resolve(folder)}. It opens only with DATA_KEY, which is not in it.`],
    damage
  );
}
