import { del, delMany, get, keys, set } from 'idb-keyval';

const keyOf = (accountId: string, name: string) => `vault/${accountId}/${name}`;

export function writeVaultFile(accountId: string, name: string, bytes: Uint8Array): Promise<void> {
  return set(keyOf(accountId, name), bytes);
}

export async function readVaultFile(accountId: string, name: string): Promise<Uint8Array | null> {
  return (await get<Uint8Array>(keyOf(accountId, name))) ?? null;
}

export function deleteVaultFile(accountId: string, name: string): Promise<void> {
  return del(keyOf(accountId, name));
}

export async function listVaultFiles(accountId: string): Promise<string[]> {
  const prefix = keyOf(accountId, '');
  const all = await keys<string>();
  return all.filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length));
}

export async function eraseVault(accountId: string): Promise<void> {
  const names = await listVaultFiles(accountId);
  await delMany(names.map((name) => keyOf(accountId, name)));
}
