// Durable bytes, which the caller has already encrypted.
import { Directory, File, Paths } from 'expo-file-system';

import { listIfPresent, removeIfPresent, writeWhole } from './disk';

// Worked out at each use: on iOS the documents path changes with every update.
const folderOf = (accountId: string) => new Directory(Paths.document, 'vault', accountId);
const fileOf = (accountId: string, name: string) => new File(folderOf(accountId), name);

export async function writeVaultFile(
  accountId: string,
  name: string,
  bytes: Uint8Array
): Promise<void> {
  const file = fileOf(accountId, name);
  file.create({ intermediates: true, overwrite: true });
  writeWhole(file, bytes);
}

export async function readVaultFile(accountId: string, name: string): Promise<Uint8Array | null> {
  const file = fileOf(accountId, name);
  return file.exists ? file.bytes() : null;
}

export async function deleteVaultFile(accountId: string, name: string): Promise<void> {
  removeIfPresent(fileOf(accountId, name));
}

export async function listVaultFiles(accountId: string): Promise<string[]> {
  return listIfPresent(folderOf(accountId)).map((entry) => entry.name);
}

export async function eraseVault(accountId: string): Promise<void> {
  removeIfPresent(folderOf(accountId));
}
