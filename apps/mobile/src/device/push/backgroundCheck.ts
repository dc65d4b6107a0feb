import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY } from 'expo-secure-store';
import { defineTask } from 'expo-task-manager';
import { AppState } from 'react-native';

const TASK = 'check-for-news';

/** The shortest that Android allows. Either system may wait far longer. */
const INTERVAL_MINUTES = 15;

/** How to store a secret that the check needs, since it mostly runs while the phone is locked. */
export const readableWhileLocked = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** Call it as the bundle loads: Android runs the task with no screen mounted. */
export function defineBackgroundCheck(check: () => Promise<void>): void {
  const { Success, Failed } = BackgroundTaskResult;
  defineTask(TASK, () =>
    check().then(
      () => Success,
      () => Failed
    )
  );
}

export function scheduleBackgroundCheck(on: boolean): Promise<void> {
  return on
    ? registerTaskAsync(TASK, { minimumInterval: INTERVAL_MINUTES })
    : unregisterTaskAsync(TASK);
}

/** iOS starts the whole app for the check, when the keychain may refuse every other secret. */
export function whenInForeground(): Promise<void> {
  return new Promise((resolve) => {
    if (AppState.currentState !== 'background') return resolve();
    const waiting = AppState.addEventListener('change', (state) => {
      if (state !== 'active') return;
      waiting.remove();
      resolve();
    });
  });
}
