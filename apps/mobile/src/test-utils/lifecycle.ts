import { cleanup } from '@testing-library/react-native';

import { emit, state } from './state';

/** Kept across a kill, so that a test's own `render` and `screen` go on working. */
const KEPT_MODULES = ['react', '@testing-library/react-native', '@complaints/contracts'];

/** Ends what the app holds open: its sockets and its subscriptions to the phone. */
export function endLaunch() {
  emit('exit');
  globalThis.fakePhone.listeners.clear();
}

/** A power cut: memory is lost and storage stays. Open the app again with `require`. */
export async function killApp() {
  globalThis.fakePhone.launch++;
  await cleanup();
  endLaunch();
  for (const database of state().databases.values()) {
    if (database.inTransaction) database.exec('ROLLBACK');
  }
  Object.assign(state(), {
    captureBlocked: false,
    captureKeys: new Set(),
    switcherBlurred: false,
    awakeTags: new Set(),
    notificationHandler: null,
    netInfoSettings: null,
  });

  for (const name of KEPT_MODULES) {
    const kept = require(name);
    jest.doMock(name, () => kept);
  }
  // Loaded again, Expo's runtime would put its own fetch in place of the phone's.
  jest.doMock('expo/src/winter', () => ({}));
  jest.resetModules();
}
