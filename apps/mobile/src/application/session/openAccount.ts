import { create } from 'zustand';

import type { DraftStorage } from '../../db/draftStorage';
import type { AccountCopies } from '../../db/repositories/accountCopies';
import { Failure } from '../../domain/failure';
import type { Api } from '../../sync/api';
import type { Caller } from '../../sync/exchange';

/** All that a use case needs of the signed-in account. Its calls fail once it has ended. */
export type OpenAccount = Readonly<{
  id: string;
  token: string;
  caller: Caller;
  api: Api;
  copies: AccountCopies;
  drafts: DraftStorage;
  ending: AbortController;
}>;

let current: OpenAccount | null = null;
const resets: (() => void)[] = [];

export function openAccount(): OpenAccount {
  if (!current) throw new Failure('cancelled');
  return current;
}

export function accountIfOpen(): OpenAccount | null {
  return current;
}

/** Stops the last account's calls and empties its stores. */
export function replaceOpenAccount(next: OpenAccount | null): void {
  current?.ending.abort();
  current = next;
  resets.forEach((reset) => reset());
}

/** A store that never outlives the account that filled it. */
export function accountStore<State>(empty: State) {
  const store = create<State>(() => empty);
  resets.push(() => store.setState(empty, true));
  return store;
}
