import { randomBytes } from 'node:crypto';
import { mkdir, open, readdir, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { Readable } from 'node:stream';

import { NONCE_BYTES, TAG_BYTES, type Vault } from '../crypto/vault';
import { syncToDisk } from './syncToDisk';

export type SavedFile = { storageKey: string; sizeBytes: number };

export type FileStore = Awaited<ReturnType<typeof openFileStore>>;

const CHUNK_BYTES = 64 * 1024;

/** Files under random names, each its nonce, its encrypted bytes and its tag. */
export async function openFileStore(folder: string, vault: Vault) {
  await mkdir(folder, { recursive: true, mode: 0o700 });
  const pathOf = (storageKey: string) => join(folder, storageKey);

  async function remove(storageKeys: string[]) {
    for (const storageKey of storageKeys) await rm(pathOf(storageKey), { force: true });
  }

  async function* decrypted({ storageKey, sizeBytes }: SavedFile) {
    const file = await open(pathOf(storageKey));
    const bytesAt = async (position: number, length: number) =>
      (await file.read(Buffer.alloc(length), 0, length, position)).buffer;
    try {
      const nonce = await bytesAt(0, NONCE_BYTES);
      const tag = await bytesAt(NONCE_BYTES + sizeBytes, TAG_BYTES);
      const decipher = vault.decrypter(`file ${storageKey}`, nonce, tag);
      for (let done = 0; done < sizeBytes; done += CHUNK_BYTES) {
        const length = Math.min(CHUNK_BYTES, sizeBytes - done);
        const chunk = decipher.update(await bytesAt(NONCE_BYTES + done, length));
        // The last chunk waits for the tag, so that an altered file never arrives whole.
        if (done + length === sizeBytes) decipher.final();
        yield chunk;
      }
    } finally {
      await file.close();
    }
  }

  return {
    /** On disk when it resolves; leaves nothing behind when it rejects. */
    async save(source: AsyncIterable<Buffer>): Promise<SavedFile> {
      const saved = { storageKey: randomBytes(16).toString('hex'), sizeBytes: 0 };
      async function* encrypted() {
        const { nonce, cipher } = vault.encrypter(`file ${saved.storageKey}`);
        yield nonce;
        for await (const chunk of source) {
          saved.sizeBytes += chunk.length;
          yield cipher.update(chunk);
        }
        yield Buffer.concat([cipher.final(), cipher.getAuthTag()]);
      }
      try {
        await writeFile(pathOf(saved.storageKey), encrypted(), { mode: 0o600, flag: 'wx' });
        await Promise.all([syncToDisk(pathOf(saved.storageKey)), syncToDisk(folder)]);
        return saved;
      } catch (error) {
        await remove([saved.storageKey]);
        throw error;
      }
    },

    read: (file: SavedFile) => Readable.from(decrypted(file), { objectMode: false }),

    remove,

    /** Removes what a crash left without a row. Only safe while nothing is being uploaded. */
    async keepOnly(storageKeys: Set<string>) {
      await remove((await readdir(folder)).filter((name) => !storageKeys.has(name)));
    },
  };
}
