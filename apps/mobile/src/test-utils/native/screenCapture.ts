import { failIfDue, nativeCall, state } from '../state';

// A set, not a count.
const keys = () => state().captureKeys;

function flagWindow(blocked) {
  // As before the window is ready.
  failIfDue('captureCalls');
  state().captureBlocked = blocked;
}

function setBlurred(blurred) {
  if (process.env.EXPO_OS === 'android') throw new Error('Not available on Android.');
  if (blurred && state().switcherBlurred) throw new Error('This would add a second observer.');
  state().switcherBlurred = blurred;
}

export const preventScreenCaptureAsync = nativeCall((key) => {
  if (!keys().has(key)) flagWindow(true);
  keys().add(key);
});
export const allowScreenCaptureAsync = nativeCall((key) => {
  keys().delete(key);
  if (keys().size === 0) flagWindow(false);
});
export const enableAppSwitcherProtectionAsync = nativeCall(() => setBlurred(true));
export const disableAppSwitcherProtectionAsync = nativeCall(() => setBlurred(false));
