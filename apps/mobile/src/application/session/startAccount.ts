import type { User } from '@complaints/contracts';

import { openAccountStorage } from '../../db/accountStorage';
import { apiFor } from '../../sync/api';
import type { Caller } from '../../sync/exchange';
import { connectLive } from '../../sync/socket';
import { preparingJobs } from '../outbox/preparing';
import { readMarkJobs } from '../outbox/readMarks';
import { sendingJobs } from '../outbox/sending';
import { uploadJobs } from '../outbox/uploads';
import { usePreferences } from '../preferences';
import { downloadJobs } from '../tracking/downloads';
import { askForPull, pullJobs } from '../tracking/pull';
import { createWorker } from '../worker';
import { createAccountStores } from './accountStores';
import { noteReach } from './connection';
import { showWhileOpening, type Account } from './openAccount';
import { languageJobs, noteUser } from './profile';

const jobLists = [
  pullJobs,
  sendingJobs,
  uploadJobs,
  preparingJobs,
  readMarkJobs,
  downloadJobs,
  languageJobs,
];

type Setup = Readonly<{ id: string; token: string; user?: User } & Pick<Caller, 'onUnauthorized'>>;

/** Opens what the phone holds of an account, and sets its worker going. */
export async function startAccount({ id, token, user, onUnauthorized }: Setup): Promise<Account> {
  const { storage, stored } = await openAccountStorage(id, showWhileOpening);
  const stores = createAccountStores();
  stores.outbox.setState(stored.unsent);
  stores.profile.setState({ user: stored.user });
  stores.tracking.setState(stored.tracking);

  const ending = new AbortController();
  const { signal } = ending;
  const caller = { token, ended: signal, onReach: noteReach, onUnauthorized };
  const worker = createWorker(signal, stores.jobs);
  const socket = connectLive(caller, () => askForPull({ stores }));
  const end = () => ending.abort();
  const api = apiFor(caller);
  const account = { id, token, signal, end, caller, api, socket, storage, stores, worker };
  if (user) noteUser(user, account);

  const { outbox, tracking, downloads, profile } = stores;
  worker.start(
    () => jobLists.flatMap((list) => list(account)),
    [outbox, tracking, downloads, profile, usePreferences]
  );
  return account;
}

/** For when the app or the link is back, and events may have been missed. */
export function wakeAccount(account: Account): void {
  account.socket.hurry();
  account.worker.hurry();
  askForPull(account);
}
