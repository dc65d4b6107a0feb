import type { User } from '@complaints/contracts';

import { languageOf } from '../preferences';
import type { Job } from '../worker';
import { accountStoreHook, openAccount, type Account } from './openAccount';

export const useProfile = accountStoreHook('profile');

export function noteUser(user: User, account = openAccount()): User {
  account.stores.profile.setState({ user });
  void account.storage.copies.keep('user', user);
  return user;
}

export async function refreshProfile(): Promise<User> {
  const account = openAccount();
  const { getState } = account.stores.profile;
  const before = getState();
  const user = await account.api.account();
  // A change made meanwhile is the later word.
  return getState() === before ? noteUser(user, account) : user;
}

/** The server writes its codes, texts and copies in the app's language. */
export function languageJobs(account: Account): Job[] {
  if (account.stores.profile.getState().user?.locale === languageOf()) return [];
  const run = async () => noteUser(await account.api.setLocale(languageOf()), account);
  return [{ id: 'language', lane: 'language', run }];
}
