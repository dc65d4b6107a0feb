import { limits, type User } from '@complaints/contracts';

import { noteConfirmingDeletion, readStoredSession } from '../../db/storedSession';
import { accountStore, openAccount } from './openAccount';
import { languageOf } from '../preferences';

export const useProfile = accountStore({ user: null as User | null });

export function noteUser(user: User): void {
  useProfile.setState({ user });
  void openAccount().copies.keep('user', user);
}

/** An account that outlives the code was not deleted, so a later 401 must spare its drafts. */
async function forgetFailedDeletion(aliveAt: number): Promise<void> {
  const since = (await readStoredSession())?.confirmingDeletionSince;
  if (since && aliveAt - since > limits.codeLifetimeSeconds * 1000)
    await noteConfirmingDeletion(undefined);
}

/** Also tells the server the app's language, in which it then sends codes. */
export async function refreshProfile(): Promise<User> {
  const { api } = openAccount();
  const askedAt = Date.now();
  const found = await api.account();
  const user = found.locale === languageOf() ? found : await api.setLocale(languageOf());
  noteUser(user);
  await forgetFailedDeletion(askedAt);
  return user;
}
