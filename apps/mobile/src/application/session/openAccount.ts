import { useSyncExternalStore } from 'react';
import { create, type ExtractState, type StoreApi } from 'zustand';

import type { AccountStorage } from '../../db/accountStorage';
import { Failure } from '../../domain/failure';
import type { TrackedRequest } from '../../domain/trackedRequests';
import type { Api } from '../../sync/api';
import type { Caller } from '../../sync/exchange';
import type { LiveLink } from '../../sync/socket';
import type { Worker } from '../worker';
import { createAccountStores, type AccountStores } from './accountStores';

/**
 * All that belongs to the signed-in account. Logout aborts its signal, which fails its calls and
 * stops its worker. Whatever finishes later changes only this object, which no screen shows.
 */
export type Account = Readonly<{
  id: string;
  token: string;
  signal: AbortSignal;
  end(): void;
  caller: Caller;
  api: Api;
  socket: LiveLink;
  storage: AccountStorage;
  stores: AccountStores;
  worker: Worker;
}>;

export const useOpenAccount = create(() => ({ account: null as Account | null }));

export function openAccount(): Account {
  const { account } = useOpenAccount.getState();
  if (!account) throw new Failure('cancelled');
  return account;
}

const noAccountStores = createAccountStores();

export function showWhileOpening(requests: readonly TrackedRequest[]): void {
  noAccountStores.tracking.setState({ requests });
}

/** The hook for one of the open account's stores, which is empty while none is open. */
export function accountStoreHook<Name extends keyof AccountStores>(name: Name) {
  type State = ExtractState<AccountStores[Name]>;
  const storeOf = ({ account }: { account: Account | null }) =>
    (account?.stores ?? noAccountStores)[name] as unknown as StoreApi<State>;

  function useAccountStore<Part = State>(select = (state: State) => state as Part): Part {
    const store = useOpenAccount(storeOf);
    return useSyncExternalStore(store.subscribe, () => select(store.getState()));
  }
  return Object.assign(useAccountStore, {
    getState: () => storeOf(useOpenAccount.getState()).getState(),
  });
}
