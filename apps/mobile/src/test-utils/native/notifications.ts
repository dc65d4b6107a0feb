// It has no push-token calls, so asking for a token fails the test.
import { listen, nativeCall, state } from '../state';

export const AndroidImportance = { DEFAULT: 'default' };

const isAndroid = process.env.EXPO_OS === 'android';

function permission() {
  const granted = state().asked.includes('notifications') && state().allows.notifications;
  return { granted, canAskAgain: !state().asked.includes('notifications') };
}

export const getPermissionsAsync = nativeCall(permission);

export const requestPermissionsAsync = nativeCall(() => {
  // Android shows no prompt until a channel exists.
  if (!isAndroid || state().channels.size > 0) state().asked.push('notifications');
  return permission();
});

export const setNotificationChannelAsync = nativeCall((id, channel) => {
  if (isAndroid) state().channels.set(id, channel);
});

export const setNotificationHandler = (handler) => void (state().notificationHandler = handler);

function dismiss(identifier) {
  state().tray = state().tray.filter((shown) => shown.identifier !== identifier);
}

export const scheduleNotificationAsync = nativeCall(async ({ identifier, content, trigger }) => {
  if (!permission().granted) throw new Error('Notifications are not allowed.');
  // With no handler, a notification that arrives in the foreground is dropped.
  const shown =
    state().appState === 'active'
      ? await state().notificationHandler?.handleNotification()
      : { shouldShowBanner: true, shouldShowList: true };
  if (!shown?.shouldShowList) return;
  const channel = state().channels.get(trigger?.channelId);
  dismiss(identifier);
  state().tray.push({ identifier, content, channel, banner: shown.shouldShowBanner });
});

export const dismissNotificationAsync = nativeCall(dismiss);

export const dismissAllNotificationsAsync = nativeCall(() => void (state().tray = []));

export const addNotificationResponseReceivedListener = (handler) => listen('tap', handler);
export const getLastNotificationResponse = () => state().lastTap;
export const clearLastNotificationResponse = () => void (state().lastTap = null);
