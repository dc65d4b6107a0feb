import { existsSync } from 'node:fs';
import { chmod, copyFile } from 'node:fs/promises';

import { replayLedger } from '../application/operations/replay';
import { skipToReference } from '../application/requests/references';
import type { Progress } from '../db/copyRows';
import { loadDump } from '../db/engines/postgresTools';
import { deleteAllAccess } from '../db/repositories/sessions';
import {
  deleteFileRows,
  deleteUnrestorable,
  listStoredFiles,
} from '../db/repositories/operations/wholeTables';
import { withStore } from '../db/store';
import { syncToDisk } from '../files/syncToDisk';
import { pathsIn } from '../startup/folderRecord';
import { readPlaces, readTimeZone, settingsReader, type Environment } from '../startup/settings';
import { findLedger, readBackupNote } from './backupNote';
import { copyFiles } from './copyFiles';
import { conclude, fillEmptyFolder, fillEmptyStore, settleIn } from './copying';

type Options = { nextReference: string; withoutLedger?: boolean };

function checkEngine(folder: string, databaseUrl: string | undefined) {
  const isDump = existsSync(pathsIn(folder).dump);
  if (isDump && !databaseUrl) {
    throw new Error('This is a backup of PostgreSQL. Name an empty database in DATABASE_URL.');
  }
  if (!isDump && databaseUrl) {
    throw new Error(
      'This is a backup of SQLite. Restore it without DATABASE_URL, then run move-to-postgres.'
    );
  }
}

/** Told only that the folder must be empty, an operator would empty it. */
function refuseDataFolder(dataDir: string) {
  const { ledger, unfinished } = pathsIn(dataDir);
  if (!existsSync(ledger) || existsSync(unfinished)) return;
  throw new Error(
    `DATA_DIR must be new or empty. Name another, and keep ${dataDir}: it holds the ledger.`
  );
}

export async function restore(
  environment: Environment,
  folder: string,
  { nextReference, withoutLedger }: Options,
  progress: Progress = () => {}
) {
  const read = settingsReader(environment);
  const timeZone = readTimeZone(read);
  const { dataDir, databaseUrl, ledgerDir } = read.finish(readPlaces(read));
  const note = await readBackupNote(folder);
  checkEngine(folder, databaseUrl);
  refuseDataFolder(dataDir);
  const ledgers = withoutLedger ? [] : await findLedger(note, ledgerDir);
  const { database } = pathsIn(dataDir);

  const { next, counts, damage } = await fillEmptyFolder(dataDir, async () => {
    if (!databaseUrl) {
      await copyFile(pathsIn(folder).database, database);
      await chmod(database, 0o600);
      await syncToDisk(database);
    }
    return withStore(databaseUrl ?? database, (store) =>
      fillEmptyStore(store, 'DATABASE_URL', async () => {
        if (databaseUrl) await loadDump(databaseUrl, pathsIn(folder).dump);
        await store.migrate();
        const ledger = await settleIn(store, dataDir, ledgers);
        const { counts } = await replayLedger({ store, ledger });
        const next = await store.write(async (db) => {
          await deleteAllAccess(db);
          await deleteUnrestorable(db);
          await deleteFileRows(db, note.removedFiles ?? []);
          return skipToReference(db, timeZone, new Date().toISOString(), nextReference);
        });
        const damage = await copyFiles(await listStoredFiles(store.db), folder, dataDir, progress);
        return { next, counts, damage };
      })
    );
  });

  const replayed = Object.entries(counts).map(([what, count]) => `${what} ${count}`);
  const lines = [
    `Restored the backup of ${note.takenAt}. All sessions have ended, and the next reference is ${next}.`,
    ledgers.length > 0
      ? `Done again from the ledger: ${replayed.join(', ')}.`
      : 'No ledger was read: deletions, holds and revocations since then must be repeated.',
  ];
  return conclude(lines, damage);
}
