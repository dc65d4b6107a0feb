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
    lockscreenVisibility: Notifications.AndroidNotificationVisibility.SECRET,
  });
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (!granted && canAskAgain) await Notifications.requestPermissionsAsync();
}

export async function show({ requestId, kind, text }: Push): Promise<void> {
  if (!(await Notifications.getPermissionsAsync()).granted) return;
  await Notifications.scheduleNotificationAsync({
    content: { title: text, data: { requestId, kind, text } },
    trigger: { channelId: CHANNEL },
  });
}

/** The library holds the last tap, so one made before unlock reaches the first handler, once. */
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
