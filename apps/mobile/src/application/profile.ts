import type { User } from '@complaints/contracts';

import { accountStore, openAccount } from './openAccount';
import { languageOf } from './preferences';

export const useProfile = accountStore({ user: null as User | null });

export function noteUser(user: User): void {
  useProfile.setState({ user });
  void openAccount().copies.keep('user', user);
}

/** Also tells the server the app's language, in which it then sends codes. */
export async function refreshProfile(): Promise<User> {
  const { api } = openAccount();
  const found = await api.account();
  const user = found.locale === languageOf() ? found : await api.setLocale(languageOf());
  noteUser(user);
  return user;
}
