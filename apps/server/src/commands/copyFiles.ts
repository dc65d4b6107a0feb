import { copyFile, stat } from 'node:fs/promises';
import { join } from 'node:path';

import type { Progress } from '../db/copyRows';
import type { StoredFile } from '../db/repositories/operations/wholeTables';
import { DamagedFile, isWholeLength, type FileStore } from '../files/fileStore';
import { syncToDisk } from '../files/syncToDisk';
import { pathsIn } from '../startup/folderRecord';

export type Damage = { storageKey: string; fault: string };

const FILES_AT_ONCE = 8;

/** `copy` gives what is wrong with a file, if anything. One damaged file stops no other. */
async function copyEach(
  files: StoredFile[],
  progress: Progress,
  copy: (file: StoredFile) => Promise<string | undefined>
): Promise<Damage[]> {
  const damage: Damage[] = [];
  for (let first = 0; first < files.length; first += FILES_AT_ONCE) {
    const some = files.slice(first, first + FILES_AT_ONCE);
    for (const [index, outcome] of (await Promise.allSettled(some.map(copy))).entries()) {
      if (outcome.status === 'rejected') throw outcome.reason;
      if (outcome.value) damage.push({ storageKey: some[index]!.storageKey, fault: outcome.value });
    }
    progress('files', first + some.length, files.length);
  }
  return damage;
}

const faults: Record<string, string> = {
  ENOENT: 'is missing',
  EACCES: 'cannot be read',
  EIO: 'cannot be read',
};

/** Copies them as they are, which needs no key. */
export function copyFiles(files: StoredFile[], from: string, to: string, progress: Progress) {
  return copyEach(files, progress, async ({ storageKey, sizeBytes }) => {
    const copy = join(pathsIn(to).files, storageKey);
    const fault = await copyFile(join(pathsIn(from).files, storageKey), copy).catch(
      (error) => faults[error.code] ?? Promise.reject(error)
    );
    if (fault) return `files/${storageKey} ${fault}`;
    await syncToDisk(copy);
    if (!isWholeLength(sizeBytes, (await stat(copy)).size))
      return `files/${storageKey} is of the wrong length`;
  });
}

/** Opens each with one store's key, and seals it with the other's. */
export function resealFiles(
  files: StoredFile[],
  from: FileStore,
  to: FileStore,
  progress: Progress
) {
  return copyEach(files, progress, async (file) => {
    try {
      await to.save(from.read(file), file.storageKey);
    } catch (error) {
      if (!(error instanceof DamagedFile)) throw error;
      return error.message;
    }
  });
}
