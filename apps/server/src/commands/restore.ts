import { existsSync } from 'node:fs';
import { copyFile, readFile, rm } from 'node:fs/promises';

import { skipToReference } from '../application/requests/references';
import { deleteAllAccess } from '../db/repositories/sessions';
import { withKeylessStore } from '../db/store';
import { pathsIn } from '../startup/dataFolder';
import {
  readLastingFolder,
  readTimeZone,
  settingsReader,
  type Environment,
} from '../startup/settings';
import { copyData, fillEmptyFolder } from './backup';

export async function restore(environment: Environment, folder: string, nextReference: string) {
  const read = settingsReader(environment);
  const { dataDir, timeZone } = read.finish({
    dataDir: readLastingFolder(read),
    timeZone: readTimeZone(read),
  });
  const { backupNote } = pathsIn(folder);
  if (!existsSync(backupNote)) throw new Error(`${folder} is not a finished backup.`);
  const { takenAt } = JSON.parse(await readFile(backupNote, 'utf8'));

  const target = pathsIn(dataDir);
  const next = await fillEmptyFolder(dataDir, async () => {
    // While the note is there no server opens the folder, even if this is cut short.
    await copyFile(backupNote, target.backupNote);
    await copyData(folder, dataDir);
    const reference = await withKeylessStore(target.database, (store) =>
      store.write(async (db) => {
        await deleteAllAccess(db);
        return skipToReference(db, timeZone, new Date().toISOString(), nextReference);
      })
    );
    await rm(target.backupNote);
    return reference;
  });

  return [
    `Restored the backup of ${takenAt}. All sessions have ended, and the next reference is ${next}.`,
    'Deletions confirmed since then are not in it, and must be repeated.',
  ].join('\n');
}
