import AsyncStorage from '@react-native-async-storage/async-storage';

import type { Cipher } from '../device/storage/cipher';
import {
  deleteVaultFile,
  eraseVault,
  listVaultFiles,
  readVaultFile,
  writeVaultFile,
} from '../device/storage/vault';
import { keyOf, type Draft } from '../domain/drafts';
import { createSaveQueue } from '../domain/saveQueue';

const FORMAT = 1;

// Shared by all accounts and sessions, so that a save begun before logout lands before the next read.
const saves = createSaveQueue();

const prefixOf = (accountId: string) => `draft/${accountId}/`;

async function storedNames(accountId: string): Promise<string[]> {
  await saves.settled();
  const names = await AsyncStorage.getAllKeys();
  return names.filter((name) => name.startsWith(prefixOf(accountId)));
}

/** One account's drafts and their files, encrypted. */
export function draftStorage(accountId: string, cipher: Cipher) {
  // Even a name would tell which service someone is using, so it holds only a random id.
  const nameOf = (draft: Draft) =>
    prefixOf(accountId) + (draft.kind === 'filing' ? draft.requestId : draft.id);

  return {
    async readAll(): Promise<Record<string, Draft>> {
      const drafts: Record<string, Draft> = {};
      for (const name of await storedNames(accountId)) {
        const sealed = await AsyncStorage.getItem(name);
        if (sealed === null) continue;
        const { draft } = JSON.parse(await cipher.openText(sealed)) as { draft: Draft };
        const rival = drafts[keyOf(draft)];
        // A discarded draft whose removal failed must not hide the one that replaced it.
        if (!rival || (rival.updatedAt ?? '') < (draft.updatedAt ?? '')) {
          drafts[keyOf(draft)] = draft;
        }
      }
      return drafts;
    },

    save: (draft: Draft) =>
      saves.add(nameOf(draft), async () => {
        const sealed = await cipher.sealText(JSON.stringify({ format: FORMAT, draft }));
        await AsyncStorage.setItem(nameOf(draft), sealed);
      }),

    remove: (draft: Draft) =>
      saves.add(nameOf(draft), () => AsyncStorage.removeItem(nameOf(draft))),

    async writeFile(id: string, bytes: Uint8Array): Promise<void> {
      await writeVaultFile(accountId, id, await cipher.sealBytes(bytes));
    },

    async readFile(id: string): Promise<Uint8Array | null> {
      const sealed = await readVaultFile(accountId, id);
      return sealed && cipher.openBytes(sealed);
    },

    deleteFile: (id: string) => deleteVaultFile(accountId, id),

    /** A kill between writing a file and saving its draft leaves the file behind. */
    async deleteFilesOutside(drafts: readonly Draft[]): Promise<void> {
      const wanted = new Set(drafts.flatMap((draft) => draft.files.map((file) => file.id)));
      const strays = (await listVaultFiles(accountId)).filter((id) => !wanted.has(id));
      await Promise.all(strays.map((id) => deleteVaultFile(accountId, id)));
    },
  };
}

export type DraftStorage = ReturnType<typeof draftStorage>;

export async function hasDrafts(accountId: string): Promise<boolean> {
  return (await storedNames(accountId)).length > 0;
}

export async function eraseDrafts(accountId: string): Promise<void> {
  await AsyncStorage.multiRemove(await storedNames(accountId));
  await eraseVault(accountId);
}
