import { Platform } from 'react-native';

import { killApp } from './lifecycle';
import { leaveInCache } from './native/disk';
import { emit, state } from './state';

type Picked = { name: string; bytes: Uint8Array | null; uri?: string; fails?: boolean };

/** What a test can do to the fake phone. Every test starts with an empty one. */
export const phone = {
  /** Its make-up, and what it has shown so far: see state.ts. */
  get state() {
    return state();
  },

  killApp,

  /** The iOS keychain outlives a reinstall; nothing else does. */
  async reinstallApp() {
    await killApp();
    const { files, folders, asyncStorage, databases, keychain } = state();
    for (const store of [files, folders, asyncStorage, databases]) store.clear();
    if (Platform.OS === 'android') keychain.clear();
  },

  /** What the next picker returns: files (null bytes are unreadable), or none to cancel. */
  willPick: (...files: Picked[]) => void state().picks.push(files),

  /** A photo taken while Android had killed the app. */
  leavePendingPhoto: ({ name, bytes }: Picked) => void leaveInCache('ImagePicker', name, bytes),

  /** How the next biometric prompts end. With none queued, they pass. */
  willTouch: (...touches: ('pass' | 'fail' | 'cancel' | 'systemCancel' | 'lockout')[]) =>
    void state().touches.push(...touches),

  enrolNewFingerprint() {
    for (const [key, item] of state().keychain) if (item.guarded) state().keychain.delete(key);
  },

  goOffline: () => setConnected(false),
  goOnline: () => setConnected(true),
  toBackground: () => setAppState('background'),
  toForeground: () => setAppState('active'),

  tapNotification(shown = state().tray.at(-1)) {
    state().lastTap = { notification: { request: { content: shown.content } } };
    emit('tap', state().lastTap);
  },

  cacheFiles: () => [...state().files.keys()].filter((uri) => /\/(cache|tmp)\//.test(uri)),

  /** Everything at rest outside the keychain, names included, as text to search. */
  rawStorage() {
    const { files, asyncStorage, databases } = state();
    const images = [...databases.values()].map((database) => database.serialize());
    return [...asyncStorage, ...files, ...images]
      .flat()
      .map((part) => Buffer.from(part).toString())
      .join('\n');
  },
};

function setConnected(connected) {
  state().connected = connected;
  emit('link', { isConnected: connected, isInternetReachable: connected && null });
}

function setAppState(appState) {
  state().appState = appState;
  emit('appState', appState);
}
