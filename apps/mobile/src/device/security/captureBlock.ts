import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';

const RETRY_MS = 250;
const FULL_BLUR = 1;

let wanted = false;
// The library keeps a set of keys, not a count, so the whole app holds one.
let key = 0;
let blurred = false;
let turns = Promise.resolve();
let retry: ReturnType<typeof setTimeout> | undefined;

/** Calls take turns and the latest wins. A refusal is retried until it holds, never reported. */
export function setCaptureBlocked(blocked: boolean): Promise<void> {
  wanted = blocked;
  turns = turns.then(applyWanted);
  return turns;
}

async function applyWanted(): Promise<void> {
  clearTimeout(retry);
  try {
    if (wanted) await block();
    else await ScreenCapture.allowScreenCaptureAsync(`${key}`);
    await blurSwitcher(wanted);
  } catch {
    // The library rejects while the app has no window: at launch, or behind another app.
    retry = setTimeout(() => void setCaptureBlocked(wanted), RETRY_MS);
  }
}

async function block(): Promise<void> {
  // Android may have replaced the window, as it does when the text size changes. The library
  // ignores a key that it holds, so only a new one puts the flag on the new window.
  const [old, next] = [key, Platform.OS === 'android' ? key + 1 : key];
  await ScreenCapture.preventScreenCaptureAsync(`${next}`);
  key = next;
  if (old !== next) await ScreenCapture.allowScreenCaptureAsync(`${old}`);
}

// Android's flag also blanks the app switcher, and these calls throw there.
async function blurSwitcher(blur: boolean): Promise<void> {
  // Each enabling adds another native observer, so only a change is passed on.
  if (Platform.OS !== 'ios' || blur === blurred) return;
  if (blur) await ScreenCapture.enableAppSwitcherProtectionAsync(FULL_BLUR);
  else await ScreenCapture.disableAppSwitcherProtectionAsync();
  blurred = blur;
}
