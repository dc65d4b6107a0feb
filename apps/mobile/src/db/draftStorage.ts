import AsyncStorage from '@react-native-async-storage/async-storage';

import type { Cipher } from '../device/storage/cipher';
import {
  deleteVaultFile,
  eraseVault,
  listVaultFiles,
  readVaultFile,
  writeVaultFile,
} from '../device/storage/vault';
import { fileIdsOf, keyOf, type Draft, type ReadMark } from '../domain/drafts';
import { ignoreFailure } from '../domain/failure';
import type { SaveQueue } from '../domain/saveQueue';
import { oldestFirst } from '../domain/trackedRequests';
import { upgradeDraft } from './upgrades';

const FORMAT = 2;

// Even a name would tell which service someone is using, so it holds only random ids.
const prefixOf = (accountId: string) => `draft/${accountId}/`;

async function storedNames(accountId: string): Promise<string[]> {
  const names = await AsyncStorage.getAllKeys();
  return names.filter((name) => name.startsWith(prefixOf(accountId)));
}

/** What one account has yet to send, encrypted: its drafts, their files and its read marks. */
export function draftStorage(accountId: string, cipher: Cipher, saves: SaveQueue) {
  const write = (id: string, record: object) =>
    saves.add(id, async () => {
      const sealed = await cipher.sealText(JSON.stringify({ format: FORMAT, ...record }));
      await AsyncStorage.setItem(prefixOf(accountId) + id, sealed);
    });

  const remove = ({ id }: Draft) =>
    saves.add(id, () => AsyncStorage.removeItem(prefixOf(accountId) + id));

  const deleteFile = (id: string) => saves.add(id, () => deleteVaultFile(accountId, id));

  /** A kill can leave a discarded draft, or a file that no draft names. */
  async function removeLeftovers(discarded: readonly Draft[], drafts: readonly Draft[]) {
    const wanted = new Set(drafts.flatMap(fileIdsOf));
    const strays = (await listVaultFiles(accountId)).filter((id) => !wanted.has(id));
    await Promise.all([...discarded.map(remove), ...strays.map(deleteFile)]);
  }

  return {
    async readAll() {
      const stored: Draft[] = [];
      let readMarks: readonly ReadMark[] = [];
      for (const name of await storedNames(accountId)) {
        const sealed = await AsyncStorage.getItem(name);
        if (sealed === null) continue;
        const record = JSON.parse(await cipher.openText(sealed));
        if (record.readMarks) readMarks = record.readMarks;
        else stored.push(record.format === 1 ? upgradeDraft(record.draft) : record.draft);
      }

      const drafts: Record<string, Draft> = {};
      for (const draft of stored.sort(oldestFirst(({ updatedAt }) => updatedAt ?? ''))) {
        // Whatever was being copied is now either here or lost.
        const pendingFiles = draft.pendingFiles.map((file) => ({ ...file, copying: false }));
        drafts[keyOf(draft)] = { ...draft, pendingFiles };
      }
      const discarded = stored.filter((draft) => drafts[keyOf(draft)]?.id !== draft.id);
      await removeLeftovers(discarded, Object.values(drafts)).catch(ignoreFailure);
      return { drafts, readMarks };
    },

    save: (draft: Draft) => write(draft.id, { draft }),
    remove,
    saveReadMarks: (readMarks: readonly ReadMark[]) => write('readMarks', { readMarks }),

    writeFile: (id: string, bytes: Uint8Array) =>
      saves.add(id, async () => writeVaultFile(accountId, id, await cipher.sealBytes(bytes))),

    async readFile(id: string): Promise<Uint8Array | null> {
      const sealed = await readVaultFile(accountId, id);
      return sealed && cipher.openBytes(sealed);
    },

    deleteFile,
  };
}

export async function hasDrafts(accountId: string): Promise<boolean> {
  return (await storedNames(accountId)).length > 0;
}

export async function eraseDamagedDrafts(accountId: string, cipher: Cipher): Promise<void> {
  for (const [name, sealed] of await AsyncStorage.multiGet(await storedNames(accountId))) {
    await cipher.openText(sealed ?? '').catch(() => AsyncStorage.removeItem(name));
  }
}

export async function eraseDrafts(accountId: string): Promise<void> {
  await AsyncStorage.multiRemove(await storedNames(accountId));
  await eraseVault(accountId);
}
