import { randomBytes } from 'node:crypto';
import { mkdir, open, rename, rm, stat, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { Readable } from 'node:stream';

import type { ByteRange } from '@complaints/contracts';

import type { Vault } from '../crypto/vault';
import {
  DamagedFile,
  decryptRange,
  encryptSegments,
  isOneLongSegment,
  type SavedFile,
} from './segments';
import { syncToDisk } from './syncToDisk';

export { DamagedFile, isWholeLength, type SavedFile } from './segments';

export type FileStore = Awaited<ReturnType<typeof openFileStore>>;

const newStorageKey = () => randomBytes(16).toString('hex');

/** Encrypted files under random names. */
export async function openFileStore(folder: string, vault: Vault) {
  await mkdir(folder, { recursive: true, mode: 0o700 });
  const pathOf = (storageKey: string) => join(folder, storageKey);

  async function remove(storageKeys: string[]) {
    for (const storageKey of storageKeys) await rm(pathOf(storageKey), { force: true });
  }

  async function* decrypted(file: SavedFile, range: ByteRange) {
    const handle = await open(pathOf(file.storageKey)).catch((error: NodeJS.ErrnoException) => {
      throw error.code === 'ENOENT' ? new DamagedFile(file, 'missing') : error;
    });
    try {
      yield* decryptRange(vault, handle, file, range);
    } finally {
      await handle.close();
    }
  }

  async function cutIntoSegments(file: SavedFile) {
    const { storageKey, sizeBytes } = file;
    if (!isOneLongSegment(sizeBytes, (await stat(pathOf(storageKey))).size)) return;
    const draft = newStorageKey();
    try {
      const encrypted = encryptSegments(vault, storageKey, decrypted(file, [0, sizeBytes]));
      await writeFile(pathOf(draft), encrypted, { mode: 0o600, flush: true });
      await rename(pathOf(draft), pathOf(storageKey));
    } finally {
      await remove([draft]);
    }
  }

  /** The app asks for many ranges, each of which would cost all of a file from release 0.1.0. */
  async function* readRange(file: SavedFile, range: ByteRange) {
    // If this fails, on a full disk say, the file still reads as it is.
    if (range[1] - range[0] < file.sizeBytes) await cutIntoSegments(file).catch(() => {});
    yield* decrypted(file, range);
  }

  return {
    /** On disk when it resolves; leaves nothing behind when it rejects. */
    async save(source: AsyncIterable<Buffer>, storageKey = newStorageKey()): Promise<SavedFile> {
      let sizeBytes = 0;
      async function* counted() {
        for await (const chunk of source) {
          sizeBytes += chunk.length;
          yield chunk;
        }
      }
      try {
        const encrypted = encryptSegments(vault, storageKey, counted());
        await writeFile(pathOf(storageKey), encrypted, { mode: 0o600, flag: 'wx' });
        await Promise.all([syncToDisk(pathOf(storageKey)), syncToDisk(folder)]);
        return { storageKey, sizeBytes };
      } catch (error) {
        await remove([storageKey]);
        throw error;
      }
    },

    /** The stream fails with a `DamagedFile`, short of its end, if its bytes were altered. */
    read: (file: SavedFile, range: ByteRange = [0, file.sizeBytes]) =>
      Readable.from(readRange(file, range), { objectMode: false }),

    remove,
  };
}
