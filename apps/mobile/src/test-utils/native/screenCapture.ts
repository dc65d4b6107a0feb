import { failIfDue, nativeCall, state } from '../state';

// A set, not a count.
const keys = new Set();

function setBlocked(change) {
  // As before the window is ready.
  failIfDue('captureCalls');
  change();
  state().captureBlocked = keys.size > 0;
}

function setBlurred(blurred) {
  if (process.env.EXPO_OS === 'android') throw new Error('Not available on Android.');
  if (blurred && state().switcherBlurred) throw new Error('This would add a second observer.');
  state().switcherBlurred = blurred;
}

export const preventScreenCaptureAsync = nativeCall((key) => setBlocked(() => keys.add(key)));
export const allowScreenCaptureAsync = nativeCall((key) => setBlocked(() => keys.delete(key)));
export const enableAppSwitcherProtectionAsync = nativeCall(() => setBlurred(true));
export const disableAppSwitcherProtectionAsync = nativeCall(() => setBlurred(false));
