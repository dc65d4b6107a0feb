import { limits } from '@complaints/contracts';

import type { Cipher } from '../device/storage/cipher';
import {
  deleteVaultFile,
  eraseVault,
  moveVaultFile,
  readVaultFile,
  writeVaultFile,
} from '../device/storage/vault';
import { ignoreFailure } from '../domain/failure';
import type { SaveQueue } from '../domain/saveQueue';
import type { AccountCopies, KeptFile } from './repositories/accountCopies';

// Apart from the drafts' files, which are never dropped.
const FOLDER = 'kept';

const KEPT_BYTES = 10 * limits.fileBytes;

type Setup = Readonly<{
  accountId: string;
  cipher: Cipher;
  saves: SaveQueue;
  copies: AccountCopies;
}>;

/** Files that the server also has, encrypted. Past the limit, the longest unused are dropped. */
export function keptFiles(
  { accountId, cipher, saves, copies }: Setup,
  stored: readonly KeptFile[]
) {
  /** The latest used comes first. */
  let index = stored;

  function setIndex(next: readonly KeptFile[]) {
    const staying = new Set(next.map(({ name }) => name));
    for (const { name } of index.filter((file) => !staying.has(file.name))) {
      saves.add(`file ${name}`, () => deleteVaultFile(FOLDER, name)).catch(ignoreFailure);
    }
    index = next;
    void copies.keep('keptFiles', next);
  }

  function putFirst(file: KeptFile) {
    let total = 0;
    const others = index.filter(({ name }) => name !== file.name);
    setIndex([file, ...others].filter(({ sizeBytes }) => (total += sizeBytes) <= KEPT_BYTES));
  }

  /** Listed before it is written, so that a kill leaves no file that nothing would drop. */
  async function add(file: KeptFile, write: () => Promise<void>) {
    putFirst(file);
    await saves.add(`file ${file.name}`, write).catch((error) => {
      setIndex(index.filter(({ name }) => name !== file.name));
      throw error;
    });
  }

  return {
    has: (name: string) => index.some((file) => file.name === name),

    list: (prefix: string) => index.filter(({ name }) => name.startsWith(prefix)),

    remove: (prefix: string) => setIndex(index.filter(({ name }) => !name.startsWith(prefix))),

    /** A damaged file counts as one that is not here. */
    async read(name: string): Promise<Uint8Array | null> {
      const file = index.find((each) => each.name === name);
      if (!file) return null;
      await saves.settled();
      const bytes = await readVaultFile(FOLDER, name)
        .then((sealed) => sealed && cipher.openBytes(sealed))
        .catch(() => null);
      if (bytes) putFirst(file);
      else setIndex(index.filter((each) => each.name !== name));
      return bytes;
    },

    write: (name: string, bytes: Uint8Array) =>
      add({ name, sizeBytes: bytes.length }, async () =>
        writeVaultFile(FOLDER, name, await cipher.sealBytes(bytes))
      ),

    takeFromDraft: ({ id, sizeBytes }: { id: string; sizeBytes: number }) =>
      add({ name: id, sizeBytes }, () => moveVaultFile(accountId, FOLDER, id)),
  };
}

export const eraseKeptFiles = () => eraseVault(FOLDER);
