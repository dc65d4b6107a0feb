import { loadCipher, makeKey } from '../device/storage/cipher';
import { deleteSecret, readSecret, writeSecret } from '../device/storage/secrets';
import { draftStorage, eraseDrafts, hasDrafts } from './draftStorage';
import { accountCopies, dropAccountCopies, hasAccountCopies } from './repositories/accountCopies';

const keyName = (accountId: string) => `key.${accountId}`;

async function keyFor(accountId: string): Promise<string> {
  const stored = await readSecret(keyName(accountId));
  if (stored) return stored;
  // A new key would make what is already here unreadable for good.
  if ((await hasDrafts(accountId)) || (await hasAccountCopies(accountId))) {
    throw new Error('The key to this account’s stored data is missing.');
  }
  const key = await makeKey();
  await writeSecret(keyName(accountId), key);
  return key;
}

/** All that one account keeps on this phone, under that account's key. */
export async function openAccountStorage(accountId: string) {
  const cipher = await loadCipher(await keyFor(accountId));
  return { copies: accountCopies(accountId, cipher), drafts: draftStorage(accountId, cipher) };
}

export async function eraseAccountStorage(accountId: string): Promise<void> {
  await dropAccountCopies();
  await eraseDrafts(accountId);
  await deleteSecret(keyName(accountId));
}
