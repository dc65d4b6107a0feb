import { isOpen } from '@complaints/contracts';

import { asFailure, type Failure } from '../../domain/failure';
import { serverNow } from '../../domain/serverClock';
import { sleep } from '../../domain/timing';
import { learnDepartments, refreshIfStale } from '../content';
import { retryJobs } from '../outbox/queue';
import { useJob } from '../outbox/status';
import { useOpenAccount, type Account } from '../session/openAccount';
import type { Attempt, Job } from '../worker';
import { tellOfNews } from './pushes';
import { saveRows, useTracking } from './requests';

const PULL = 'pull';

/** One change arrives as several events, a moment apart. */
const GATHERING_MS = 20;
/** However many events come, pulls take a small share of the calls that a session may make. */
const GAP_MS = 400;

async function noteSynced({ stores, storage }: Account, syncedAt: string | null) {
  stores.tracking.setState({ syncedAt });
  // On disk, the time speaks of the copy that is on disk.
  if (!syncedAt || (await storage.changes.isSaved()))
    await storage.copies.keep('syncedAt', syncedAt);
}

async function pullPage(account: Account): Promise<{ more: boolean }> {
  const { cursor: since, requests: known } = account.stores.tracking.getState();
  let replace = !since && known.length > 0;
  const { cursor, more, requests, messages, notifications } = await account.api
    .changes(since)
    .catch((error) => {
      if (asFailure(error).code !== 'cursorExpired') throw error;
      replace = true;
      return account.api.changes(null);
    });
  const updates = notifications.map(({ titleAr, titleEn, ...update }) => update);
  if (replace) await noteSynced(account, null);
  else if (since) tellOfNews(account, notifications);
  await saveRows(account, { requests, messages, notifications: updates }, { cursor, replace });
  // The names that these requests show are then at hand offline too.
  void learnDepartments(
    requests.flatMap(({ events }) => events.map((event) => event.departmentId))
  );
  if (requests.some(({ status }) => !isOpen(status))) void refreshIfStale('authority');
  return { more };
}

async function pull(account: Account, { onProgress }: Attempt): Promise<void> {
  const { tracking } = account.stores;
  const sinceLast = serverNow() - Date.parse(tracking.getState().syncedAt ?? '');
  await sleep(sinceLast < GAP_MS ? GAP_MS : GATHERING_MS);
  tracking.setState({ stale: false, pulling: true });
  try {
    while ((await pullPage(account)).more) onProgress();
  } catch (error) {
    tracking.setState({ stale: true, pulling: false });
    throw error;
  }
  await noteSynced(account, new Date(serverNow()).toISOString());
  tracking.setState({ pulling: false });
}

export function pullJobs(account: Account): Job[] {
  const job: Job = { id: PULL, lane: PULL, run: (attempt) => pull(account, attempt) };
  return account.stores.tracking.getState().stale ? [job] : [];
}

/** All that ask during one pull are served by the next. */
export function askForPull({ stores }: Pick<Account, 'stores'>): void {
  stores.tracking.setState({ stale: true });
}

/** Pull to refresh, and Retry. */
export function refresh(): void {
  const { account } = useOpenAccount.getState();
  // An account that is still opening is about to pull anyway.
  if (!account) return;
  askForPull(account);
  retryJobs([PULL]);
}

export type SyncState = Readonly<{
  state: 'neverSynced' | 'syncing' | 'current' | 'behind';
  /** When the copy was last known to be whole and true. */
  syncedAt: string | null;
  failure: Failure | null;
}>;

export function useSyncState(): SyncState {
  const { failure } = useJob(PULL);
  const syncedAt = useTracking((tracking) => tracking.syncedAt);
  const busy = useTracking(({ stale, pulling }) => stale || pulling);
  const state = !syncedAt ? 'neverSynced' : failure ? 'behind' : busy ? 'syncing' : 'current';
  return { state, syncedAt, failure };
}
