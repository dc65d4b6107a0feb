// The system's notifications, local ones only. Never ask for an Expo or device push token.
import * as Notifications from 'expo-notifications';

import type { Push } from '../types';

const CHANNEL = 'updates';

let channelName = CHANNEL;

export function nameChannel(name: string): void {
  channelName = name;
}

export async function prepare(): Promise<void> {
  // In the foreground the app draws its own banner, so the system only lists the notification.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: false,
      shouldShowList: true,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
  });
  // Android shows its permission prompt only once a channel exists.
  await Notifications.setNotificationChannelAsync(CHANNEL, {
    name: channelName,
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

export async function permission(): Promise<'granted' | 'askable' | 'denied'> {
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  return granted ? 'granted' : canAskAgain ? 'askable' : 'denied';
}

export async function askPermission(): Promise<void> {
  await Notifications.requestPermissionsAsync();
}

/** It replaces the request's earlier one. Only the phone's settings keep it off the lock screen. */
export async function show({ requestId, kind, text }: Push): Promise<void> {
  if ((await permission()) !== 'granted') return;
  await Notifications.scheduleNotificationAsync({
    identifier: requestId,
    content: { title: text, data: { requestId, kind, text } },
    trigger: { channelId: CHANNEL },
  });
}

export const withdraw = (requestId: string) => Notifications.dismissNotificationAsync(requestId);

/** The library holds the last tap, so one that launched the app reaches the first handler, once. */
export function watchTaps(handler: (push: Push) => void): () => void {
  const open = (tap: Notifications.NotificationResponse) => {
    Notifications.clearLastNotificationResponse();
    handler(tap.notification.request.content.data as Push);
  };
  const subscription = Notifications.addNotificationResponseReceivedListener(open);
  const held = Notifications.getLastNotificationResponse();
  if (held) open(held);
  return () => subscription.remove();
}

export async function clear(): Promise<void> {
  Notifications.clearLastNotificationResponse();
  await Notifications.dismissAllNotificationsAsync();
}
