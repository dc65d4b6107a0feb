// The fake phone lives on globalThis, so that it outlives jest.resetModules() as a disk would.

function newState() {
  return {
    // What the phone is like. Tests set these.
    locale: { languageCode: 'en', regionCode: 'DE' },
    sensor: 'none' as 'none' | 'notEnrolled' | 'weak' | 'strong',
    rooted: false as boolean | 'throws',
    allows: { camera: true, storage: true, notifications: true },
    hasViewer: true,
    screenLocked: false,
    /** A longer write is cut short, with no error. */
    roomPerFile: Infinity,
    /** How many of the next calls fail. */
    failing: { secretReads: 0, storageWrites: 0, fileWrites: 0, captureCalls: 0, wakeLocks: 0 },

    // What the user or a bystander would have seen. Tests read these.
    asked: [],
    prompts: [],
    announced: [],
    reloads: [],
    viewed: [],
    shared: [],
    openedLinks: [],
    tray: [],
    clipboard: '',
    settingsOpened: 0,
    captureBlocked: false,
    switcherBlurred: false,
    /** The screen stays on while this holds a tag. */
    awakeTags: new Set(),

    // The native modules' own.
    files: new Map(),
    folders: new Set(),
    modified: new Map(),
    keychain: new Map(),
    asyncStorage: new Map(),
    databases: new Map(),
    captureKeys: new Set(),
    scheduledTasks: new Map(),
    channels: new Map(),
    direction: { allowed: true, forced: false },
    touches: [],
    picks: [],
    sheetOpen: false,
    lastTap: null,
    notificationHandler: null,
    netInfoSettings: null,
    heldBitmaps: 0,
    connected: true,
    appState: 'active',
  };
}

// Bound at load, so that two module registries can each have a phone.
const fakePhone = (globalThis.fakePhone ??= { state: newState(), launch: 0, listeners: new Set() });

export const state = () => fakePhone.state;

export function resetState() {
  for (const database of state().databases.values()) database.close();
  fakePhone.state = newState();
}

export function failIfDue(kind) {
  if (state().failing[kind] === 0) return;
  state().failing[kind]--;
  throw new Error(`The phone refused one of its ${kind}.`);
}

export function listen(event, handler) {
  const listener = { event, handler };
  fakePhone.listeners.add(listener);
  return { remove: () => void fakePhone.listeners.delete(listener) };
}

export function emit(event, value?) {
  for (const listener of [...fakePhone.listeners]) {
    if (listener.event === event) listener.handler(value);
  }
}

// This module is loaded afresh with each launch, so it knows which one its callers belong to.
const launch = fakePhone.launch;

export const isKilled = () => launch !== fakePhone.launch;

export const never = () => new Promise(() => {});

/** An async native call. Code left over from a killed app gets no further than its next one. */
export const nativeCall =
  (implementation) =>
  async (...args) => {
    if (isKilled()) return never();
    try {
      return await implementation(...args);
    } finally {
      if (isKilled()) await never();
    }
  };
