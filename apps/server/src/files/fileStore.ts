import { randomBytes } from 'node:crypto';
import { mkdir, open, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { Readable } from 'node:stream';

import type { ByteRange } from '@complaints/contracts';

import type { Vault } from '../crypto/vault';
import { DamagedFile, decryptRange, encryptSegments, type SavedFile } from './segments';
import { syncToDisk } from './syncToDisk';

export { DamagedFile, isWholeLength, type SavedFile } from './segments';

export type FileStore = Awaited<ReturnType<typeof openFileStore>>;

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

  return {
    /** On disk when it resolves; leaves nothing behind when it rejects. */
    async save(
      source: AsyncIterable<Buffer>,
      storageKey = randomBytes(16).toString('hex')
    ): Promise<SavedFile> {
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
      Readable.from(decrypted(file, range), { objectMode: false }),

    remove,
  };
}
