import { setCaptureBlocked } from '../device/security/captureBlock';
import type { RouteName } from './routes';

const TRANSITION_MS = 500;

// Lists what may be captured, so that a new screen is blocked until someone decides otherwise.
// None of these shows a phone, an ID or a password.
const capturable: readonly RouteName[] = [
  'Language',
  'FirstTutorial',
  'Welcome',
  'Unlock',
  'BiometricOffer',
  'New',
  'Help',
  'SignInHelp',
  'Account',
  'Tutorial',
  'DeleteData',
];

let lifting: ReturnType<typeof setTimeout> | undefined;

/** Stacked screens and tabs stay mounted, so the route in front decides, not each screen. */
export function guardCapture(route: RouteName | undefined): void {
  clearTimeout(lifting);
  if (!route || !capturable.includes(route)) void setCaptureBlocked(true);
  // The screen being left shows until its transition ends.
  else lifting = setTimeout(() => void setCaptureBlocked(false), TRANSITION_MS);
}
