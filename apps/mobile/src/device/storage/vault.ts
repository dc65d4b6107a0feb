// Durable bytes, which the caller has already encrypted.
import { Directory, File, Paths } from 'expo-file-system';

import { listIfPresent, removeIfPresent, writeWhole } from './disk';

// Worked out at each use: on iOS the documents path changes with every update.
const folderOf = (folder: string) => new Directory(Paths.document, 'vault', folder);
const fileOf = (folder: string, name: string) => new File(folderOf(folder), name);

export async function writeVaultFile(
  folder: string,
  name: string,
  bytes: Uint8Array
): Promise<void> {
  const file = fileOf(folder, name);
  file.create({ intermediates: true, overwrite: true });
  writeWhole(file, bytes);
}

export async function readVaultFile(folder: string, name: string): Promise<Uint8Array | null> {
  const file = fileOf(folder, name);
  return file.exists ? file.bytes() : null;
}

/** Overwrites, and rejects if there is no such file. */
export async function moveVaultFile(from: string, to: string, name: string): Promise<void> {
  const file = fileOf(from, name);
  // The library may remove the target before it notices.
  if (!file.exists) throw new Error('There is no such file in the vault.');
  folderOf(to).create({ intermediates: true, idempotent: true });
  await file.move(fileOf(to, name), { overwrite: true });
}

export async function deleteVaultFile(folder: string, name: string): Promise<void> {
  removeIfPresent(fileOf(folder, name));
}

export async function listVaultFiles(folder: string): Promise<string[]> {
  return listIfPresent(folderOf(folder)).map((entry) => entry.name);
}

export async function eraseVault(folder: string): Promise<void> {
  removeIfPresent(folderOf(folder));
}
