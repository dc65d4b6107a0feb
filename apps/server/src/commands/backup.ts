import { existsSync } from 'node:fs';
import { chmod, copyFile, mkdir, readdir, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { listStorageKeys } from '../db/repositories/attachments';
import { snapshot } from '../db/sqlite';
import { withKeylessStore } from '../db/store';
import { syncToDisk } from '../files/syncToDisk';
import { pathsIn } from '../startup/dataFolder';
import { readLastingFolder, settingsReader, type Environment } from '../startup/settings';

const TRIES = 5;

/** Copies one moment of the database, then the files that it names. Gives those not found. */
async function copyOnce(fromFolder: string, toFolder: string): Promise<string[]> {
  const [from, to] = [pathsIn(fromFolder), pathsIn(toFolder)];
  await rm(to.database, { force: true });
  snapshot(from.database, to.database);
  await chmod(to.database, 0o600);
  const wanted = await withKeylessStore(to.database, (store) => listStorageKeys(store.db));

  for (const copied of await readdir(to.files)) {
    if (!wanted.delete(copied)) await rm(join(to.files, copied));
  }
  const missing: string[] = [];
  for (const storageKey of wanted) {
    try {
      await copyFile(join(from.files, storageKey), join(to.files, storageKey));
      await syncToDisk(join(to.files, storageKey));
    } catch (error) {
      if ((error as NodeJS.ErrnoException).code !== 'ENOENT') throw error;
      missing.push(storageKey);
    }
  }
  return missing;
}

/** Fills the new or empty `to` with a consistent copy of `from`, which may be in use. */
export async function copyData(from: string, to: string) {
  const { files, database } = pathsIn(to);
  await mkdir(files, { mode: 0o700 });
  // A file removed after the snapshot is gone from the next snapshot too, and files never change.
  for (let tries = 1; ; tries++) {
    const missing = await copyOnce(from, to);
    if (missing.length === 0) break;
    if (tries === TRIES) throw new Error(`These files are missing: ${missing.join(', ')}`);
  }
  for (const path of [database, files]) await syncToDisk(path);
}

/** Runs `fill` on a folder that is new or empty, and leaves it empty if that fails. */
export async function fillEmptyFolder<Value>(folder: string, fill: () => Promise<Value>) {
  await mkdir(folder, { recursive: true, mode: 0o700 });
  if ((await readdir(folder)).length > 0) throw new Error(`${folder} must be new or empty.`);
  try {
    const value = await fill();
    await syncToDisk(folder);
    return value;
  } catch (error) {
    for (const name of await readdir(folder)) await rm(join(folder, name), { recursive: true });
    throw error;
  }
}

export async function backUp(environment: Environment, folder: string): Promise<string> {
  const read = settingsReader(environment);
  const dataDir = read.finish(readLastingFolder(read));
  if (!existsSync(pathsIn(dataDir).database)) throw new Error('DATA_DIR holds no database.');

  await fillEmptyFolder(folder, async () => {
    const note = JSON.stringify({ takenAt: new Date().toISOString() });
    await copyData(dataDir, folder);
    // Written last: a backup that has it is whole.
    await writeFile(pathsIn(folder).backupNote, `${note}\n`, { flush: true });
  });
  return `Backed up to ${folder}. It opens only with DATA_KEY, which is not in it.`;
}
