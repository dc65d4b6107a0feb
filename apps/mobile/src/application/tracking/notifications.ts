import type { Notification, NotificationKind } from '@complaints/contracts';

import { localPush } from '../../device/push/pushGateway';
import { ignoreFailure } from '../../domain/failure';
import { feedOf, type Feed } from '../../domain/feed';
import { accountStore, openAccount } from '../session/openAccount';
import { languageOf } from '../preferences';

export type { Push } from '../../device/push/pushGateway';

const notifications = feedOf<Notification>(({ at }) => at);

export const useNotifications = accountStore<Feed<Notification>>({ items: [] });

export const { onReceive: onPushReceived, onOpen: onPushOpened } = localPush;

export function useUnreadMessageCount(requestId: string): number {
  const counts = (item: Notification) =>
    item.requestId === requestId && item.kind === 'message' && !item.read;
  return useNotifications(({ items }) => items.filter(counts).length);
}

function keep(feed: Feed<Notification>): void {
  useNotifications.setState(feed, true);
  void openAccount().copies.keep('notifications', notifications.toStore(feed));
}

export async function registerForPush(channelName: string): Promise<void> {
  localPush.nameChannel(channelName);
  await localPush.register(openAccount().token);
}

/** Tells of the newest that is unread and not yet known. The citizen's own reply arrives read. */
function tellOfNews(arrived: readonly Notification[], known: Feed<Notification>): void {
  const news = arrived.find(({ id, read }) => !read && !known.items.some((item) => item.id === id));
  if (!news) return;
  const { requestId, kind, titleAr, titleEn } = news;
  const text = languageOf() === 'ar' ? titleAr : titleEn;
  localPush.deliver({ requestId, kind, text }).catch(ignoreFailure);
}

export function noteNotification(notification: Notification): void {
  const known = useNotifications.getState();
  keep(notifications.withItem(known, notification));
  tellOfNews([notification], known);
}

export function noteNotificationsRead(requestId: string, kind: NotificationKind, upTo: string) {
  const feed = useNotifications.getState();
  const isSeen = (item: Notification) =>
    item.requestId === requestId && item.kind === kind && item.at <= upTo;
  keep({
    ...feed,
    items: feed.items.map((item) => (isSeen(item) ? { ...item, read: true } : item)),
  });
}

export async function refreshNotifications(): Promise<void> {
  const page = await openAccount().api.notifications();
  const known = useNotifications.getState();
  keep(notifications.withLatest(known, page));
  // The first fetch meets the list's own badges; a later one fills a gap in the live events.
  if (known.next !== undefined) tellOfNews(page.items, known);
}

export async function loadOlderNotifications(): Promise<void> {
  const { next } = useNotifications.getState();
  if (!next) return;
  const page = await openAccount().api.notifications(next);
  keep(notifications.withOlder(useNotifications.getState(), page));
}
