import type { Locale, Notification } from '@complaints/contracts';
import { create } from 'zustand';

import { readToldIds, storeToldIds } from '../../db/storedNews';
import { localPush, type Push } from '../../device/push/pushGateway';
import { ignoreFailure } from '../../domain/failure';
import { unreadOf } from '../../domain/trackedRequests';
import { languageOf } from '../preferences';
import { openAccount, type Account } from '../session/openAccount';
import { findRequest } from './requests';

export type { Push };

const TOLD_IDS_KEPT = 500;

export const usePushes = create(() => ({
  permission: null as Awaited<ReturnType<typeof localPush.permission>> | null,
  /** Android lets an app ask again after a refusal, which need not be at once. */
  asked: false,
  /** A tap in the system's tray, which waits here through Unlock and Log in. */
  tapped: null as Push | null,
}));

export const onPushReceived = localPush.onReceive;

export const notePermission = () =>
  localPush.permission().then((permission) => usePushes.setState({ permission }), ignoreFailure);

export async function registerForPush(channelName: string): Promise<void> {
  localPush.nameChannel(channelName);
  await localPush.register(openAccount().token);
}

export function askToNotify(): Promise<void> {
  usePushes.setState({ asked: true });
  return localPush.askPermission().then(notePermission, ignoreFailure);
}

/** Drops the tap at the next sync. Until then the session may prove to be over. */
export function releaseTapOnceSynced(): () => void {
  return openAccount().stores.tracking.subscribe((now, before) => {
    if (now.syncedAt !== before.syncedAt) usePushes.setState({ tapped: null });
  });
}

/** Changes to the tray, one at a time. */
let telling: Promise<unknown> = Promise.resolve();

/** One push for each request with news that this phone has not told of, whichever way it came. */
export function tellOnce(
  unread: readonly Notification[],
  language: Locale,
  isWanted: () => unknown
) {
  async function tell() {
    const told = await readToldIds().catch((): string[] => []);
    const news = unread.filter(({ id }) => !told.includes(id));
    if (news.length === 0 || !(await isWanted())) return;

    const pushes = new Map<string, Push>();
    for (const { requestId, kind, titleAr, titleEn } of news) {
      // A change of status matters more than a message, so the tap leads there.
      if (kind === 'message' && pushes.has(requestId)) continue;
      pushes.set(requestId, { requestId, kind, text: language === 'ar' ? titleAr : titleEn });
    }
    const ids = [...new Set([...unread.map(({ id }) => id), ...told])];
    await Promise.all([
      ...[...pushes.values()].map(localPush.deliver),
      storeToldIds(ids.slice(0, Math.max(TOLD_IDS_KEPT, unread.length))),
    ]);
  }
  return (telling = telling.then(tell).catch(ignoreFailure));
}

/** Takes a request's push out of the tray once all of its updates are read, on whichever phone. */
export function withdrawOnceRead({ stores }: Account): void {
  stores.tracking.subscribe((now, before) => {
    if (now.requests === before.requests) return;
    const unchanged = new Set(before.requests.map(({ notifications }) => notifications));
    for (const request of now.requests) {
      if (unchanged.has(request.notifications) || unreadOf(request).length > 0) continue;
      telling = telling.then(() => localPush.withdraw(request.id)).catch(ignoreFailure);
    }
  });
}

/** Tells of what a pull brought that is unread and not yet in the copy. */
export function tellOfNews(account: Account, arrived: readonly Notification[]): void {
  const isKnown = ({ id, requestId }: Notification) =>
    findRequest(account, requestId)?.notifications.some((known) => known.id === id);
  const unread = arrived.filter((each) => !each.read && !isKnown(each));
  if (unread.length > 0) void tellOnce(unread, languageOf(), () => !account.signal.aborted);
}
