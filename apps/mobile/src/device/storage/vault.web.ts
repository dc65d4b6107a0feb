import { del, delMany, get, keys, set } from 'idb-keyval';

const keyOf = (folder: string, name: string) => `vault/${folder}/${name}`;

export function writeVaultFile(folder: string, name: string, bytes: Uint8Array): Promise<void> {
  return set(keyOf(folder, name), bytes);
}

export async function readVaultFile(folder: string, name: string): Promise<Uint8Array | null> {
  return (await get<Uint8Array>(keyOf(folder, name))) ?? null;
}

export async function moveVaultFile(from: string, to: string, name: string): Promise<void> {
  const bytes = await readVaultFile(from, name);
  if (!bytes) throw new Error('There is no such file in the vault.');
  await writeVaultFile(to, name, bytes);
  await deleteVaultFile(from, name);
}

export function deleteVaultFile(folder: string, name: string): Promise<void> {
  return del(keyOf(folder, name));
}

export async function listVaultFiles(folder: string): Promise<string[]> {
  const prefix = keyOf(folder, '');
  const all = await keys<string>();
  return all.filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length));
}

export async function eraseVault(folder: string): Promise<void> {
  const names = await listVaultFiles(folder);
  await delMany(names.map((name) => keyOf(folder, name)));
}
