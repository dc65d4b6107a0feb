import type { Notification, NotificationKind } from '@complaints/contracts';

import { localPush } from '../device/pushGateway';
import { ignoreFailure } from '../domain/failure';
import { feedOf, type Feed } from '../domain/feed';
import { accountStore, openAccount } from './openAccount';
import { languageOf } from './preferences';

export type { Push } from '../device/pushGateway';

const notifications = feedOf<Notification>(({ at }) => at);

export const useNotifications = accountStore<Feed<Notification>>({ items: [] });

export const { onReceive: onPushReceived, onOpen: onPushOpened } = localPush;

function keep(feed: Feed<Notification>): void {
  useNotifications.setState(feed, true);
  void openAccount().copies.keep('notifications', notifications.toStore(feed));
}

export async function registerForPush(channelName: string): Promise<void> {
  localPush.nameChannel(channelName);
  await localPush.register(openAccount().token);
}

export function noteNotification(notification: Notification): void {
  keep(notifications.withItem(useNotifications.getState(), notification));
  // What the citizen's own reply causes arrives already read.
  if (notification.read) return;
  const { requestId, kind, titleAr, titleEn } = notification;
  const text = languageOf() === 'ar' ? titleAr : titleEn;
  localPush.deliver({ requestId, kind, text }).catch(ignoreFailure);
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
  keep(notifications.withLatest(useNotifications.getState(), page));
}

export async function loadOlderNotifications(): Promise<void> {
  const { next } = useNotifications.getState();
  if (!next) return;
  const page = await openAccount().api.notifications(next);
  keep(notifications.withOlder(useNotifications.getState(), page));
}
