import { randomUUID } from 'node:crypto';

import { copyRows, type Progress } from '../db/copyRows';
import { writeMetadata } from '../db/repositories/metadata';
import { withStore, type Store } from '../db/store';
import { checkPair, lockFolder } from '../startup/claim';
import { pathsIn, readFolderRecord, writeFolderRecord } from '../startup/folderRecord';
import { readPlaces, settingsReader, type Environment } from '../startup/settings';
import { checkSource, COPY_LIFETIME, fillEmptyStore } from './copying';

async function move(sqlite: Store, postgres: Store, dataDir: string, progress: Progress) {
  await sqlite.migrate();
  const record = await checkPair(sqlite.db, dataDir);
  const id = randomUUID();
  await postgres.migrate();
  await postgres.writeInBulk(async (db) => {
    await copyRows(sqlite.db, db, progress);
    await writeMetadata(db, 'folderId', id);
  });
  // This one write is the move: before it only SQLite is served, and after it only PostgreSQL.
  await writeFolderRecord(dataDir, { ledgers: [], ...record, id, engine: 'postgres' });
}

export async function moveToPostgres(environment: Environment, progress: Progress = () => {}) {
  const read = settingsReader(environment);
  if (!read.has('DATABASE_URL')) read.complain('DATABASE_URL', 'is missing');
  const { dataDir, databaseUrl } = read.finish(readPlaces(read));
  if ((await readFolderRecord(dataDir))?.engine === 'postgres') {
    throw new Error("DATA_DIR's data is in PostgreSQL already.");
  }
  await checkSource(dataDir, undefined);
  const { database } = pathsIn(dataDir);

  const release = lockFolder(dataDir);
  await withStore(database, async (sqlite) => {
    await withStore(databaseUrl!, (postgres) =>
      fillEmptyStore(postgres, 'DATABASE_URL', () => move(sqlite, postgres, dataDir, progress))
    );
    // So that the file is refused in any other folder too.
    await sqlite.write((db) => writeMetadata(db, 'movedAt', new Date().toISOString()));
  }).finally(release);

  return [
    'Moved, and every table has as many rows as before. Serve with DATABASE_URL and the same DATA_DIR.',
    `Delete ${database} within ${COPY_LIFETIME}, as you would a backup.`,
  ].join('\n');
}
