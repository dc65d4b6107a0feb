import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';

// The library keeps a set of keys, not a count, so the whole app uses one.
const KEY = 'current-route';
const RETRY_MS = 250;
const FULL_BLUR = 1;

let wanted = false;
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
    if (wanted) await ScreenCapture.preventScreenCaptureAsync(KEY);
    else await ScreenCapture.allowScreenCaptureAsync(KEY);
    await blurSwitcher(wanted);
  } catch {
    // The library rejects while the app has no window: at launch, or behind another app.
    retry = setTimeout(() => void setCaptureBlocked(wanted), RETRY_MS);
  }
}

// Android's flag also blanks the app switcher, and these calls throw there.
async function blurSwitcher(blur: boolean): Promise<void> {
  // Each enabling adds another native observer, so only a change is passed on.
  if (Platform.OS !== 'ios' || blur === blurred) return;
  if (blur) await ScreenCapture.enableAppSwitcherProtectionAsync(FULL_BLUR);
  else await ScreenCapture.disableAppSwitcherProtectionAsync();
  blurred = blur;
}
