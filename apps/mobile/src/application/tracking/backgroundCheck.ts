// How a closed app hears: the system wakes it now and then, and it asks the server for news.
import { createStore } from 'zustand';

import { eraseAccountStorage } from '../../db/accountStorage';
import { storedNewsToken, storeToldIds } from '../../db/storedNews';
import { readPreferences } from '../../db/storedPreferences';
import { watchForeground } from '../../device/network/network';
import { scheduleBackgroundCheck } from '../../device/push/backgroundCheck';
import { localPush } from '../../device/push/pushGateway';
import { sha256Hex } from '../../device/storage/cipher';
import { asFailure, ignoreFailure } from '../../domain/failure';
import { serverNow } from '../../domain/serverClock';
import { askForNewsToken, fetchNews } from '../../sync/newsApi';
import { languageOf } from '../preferences';
import { useOpenAccount, type Account } from '../session/openAccount';
import { createWorker, type Job } from '../worker';
import { notePermission, tellOnce, usePushes, withdrawOnceRead } from './pushes';

/** A token lasts a year, so an app that is left closed has most of that year ahead. */
const RENEWED_AFTER_MS = 30 * 24 * 60 * 60 * 1000;

/** Null until this launch has arranged it for the open account. */
const check = createStore(() => ({ scheduled: null as boolean | null }));

/** For a logout, a deletion or another account. An expired session keeps its news. */
export async function forgetNews(): Promise<void> {
  usePushes.setState({ tapped: null });
  await Promise.allSettled([
    storedNewsToken.write(null),
    storeToldIds([]),
    scheduleBackgroundCheck(false),
    localPush.clear(),
  ]);
}

/** The task that the system runs. It opens no account, since the phone may be locked. */
export async function checkForNews(): Promise<void> {
  const stored = await storedNewsToken.read();
  if (!stored) return scheduleBackgroundCheck(false);
  if ((await localPush.permission()) !== 'granted') return;

  const isStillStored = async () => (await storedNewsToken.read())?.token === stored.token;
  try {
    const { items } = await fetchNews(stored.token);
    await tellOnce(items, languageOf(await readPreferences()), isStillStored);
  } catch (error) {
    const { code, details } = asFailure(error);
    if (code !== 'unauthorized') throw error;
    if (!(await isStillStored())) return;
    // An open account hears of its own deletion, and may be able to get another token.
    if (useOpenAccount.getState().account) return renewNewsToken();
    if (details.accountDeleted) await eraseAccountStorage(stored.accountId);
    await forgetNews();
  }
}

/** For after a change of password or phone, which ends the token on the server. */
export async function renewNewsToken(): Promise<void> {
  const stored = await storedNewsToken.read().catch(() => null);
  if (stored) await storedNewsToken.write({ ...stored, renewAt: 0 }).catch(ignoreFailure);
  check.setState({ scheduled: null });
}

async function keepTokenFresh({ id, token, caller }: Account): Promise<void> {
  const stored = await storedNewsToken.read();
  const session = await sha256Hex(new TextEncoder().encode(token));
  if (stored?.session === session && stored.renewAt > serverNow()) return;
  const issued = await askForNewsToken(caller);
  const renewAt = serverNow() + RENEWED_AFTER_MS;
  await storedNewsToken.write({ token: issued.token, accountId: id, session, renewAt });
}

function schedulingJobs(account: Account): Job[] {
  const { requests, syncedAt } = account.stores.tracking.getState();
  const { permission } = usePushes.getState();
  const wanted = permission === 'granted' && requests.some(({ status }) => status !== 'closed');
  if (!permission || !syncedAt || wanted === check.getState().scheduled) return [];
  async function run() {
    if (wanted) await keepTokenFresh(account);
    await scheduleBackgroundCheck(wanted && !account.signal.aborted);
    check.setState({ scheduled: wanted });
  }
  return [{ id: 'schedule', lane: 'schedule', run }];
}

async function followAccount(account: Account): Promise<void> {
  withdrawOnceRead(account);
  const stored = await storedNewsToken.read().catch(() => null);
  if (stored && stored.accountId !== account.id) await forgetNews();
  check.setState({ scheduled: null });
  const sources = [account.stores.tracking, usePushes, check];
  createWorker(account.signal).start(() => schedulingJobs(account), sources);
}

/** Follows the permission, the taps and the open account, for as long as the app runs. */
export function watchNews(): () => void {
  void notePermission();
  const stops = [
    watchForeground(notePermission),
    localPush.onOpen((push) => usePushes.setState({ tapped: { ...push } })),
    useOpenAccount.subscribe(({ account }) => account && void followAccount(account)),
  ];
  return () => stops.forEach((stop) => stop());
}
