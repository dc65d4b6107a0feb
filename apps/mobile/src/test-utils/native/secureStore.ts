import { failIfDue, nativeCall, state } from '../state';
import { showPrompt } from './localAuthentication';

// The library's own words. iOS does not tell a lockout from a failure.
const REFUSALS = {
  android: {
    fail: 'Timeout',
    cancel: 'User canceled the authentication',
    // The library has no name for this one, and Android words it in the phone's language.
    systemCancel: 'Unknown error (code: 5). تم إلغاء تشغيل بصمة الإصبع.',
    lockout: 'Lockout',
  },
  ios: {
    fail: 'Authentication failed.',
    cancel: 'User canceled the operation.',
    systemCancel: 'User interaction is not allowed.',
    lockout: 'Authentication failed.',
  },
}[process.env.EXPO_OS];

export const AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY = 'afterFirstUnlockThisDeviceOnly';
export const WHEN_UNLOCKED_THIS_DEVICE_ONLY = 'whenUnlockedThisDeviceOnly';

export const canUseBiometricAuthentication = () => state().sensor === 'strong';

function slot(key, options) {
  if (!/^[\w.-]+$/.test(key)) throw new Error('Invalid key provided to SecureStore.');
  return `${options?.keychainService ?? 'app'}/${key}`;
}

function authenticate(options) {
  if (!canUseBiometricAuthentication()) throw new Error('No biometrics are currently enrolled');
  const touch = showPrompt(options.authenticationPrompt);
  if (touch !== 'pass') throw new Error(REFUSALS[touch]);
}

export const getItemAsync = nativeCall((key, options) => {
  failIfDue('secretReads');
  const item = state().keychain.get(slot(key, options));
  const needsUnlock =
    process.env.EXPO_OS === 'ios' && item?.access === WHEN_UNLOCKED_THIS_DEVICE_ONLY;
  if (needsUnlock && state().screenLocked) throw new Error('User interaction is not allowed.');
  if (item?.guarded) authenticate(options);
  return item?.value ?? null;
});

export const setItemAsync = nativeCall((key, value, options) => {
  const guarded = Boolean(options.requireAuthentication);
  // iOS adds a guarded item without asking.
  if (guarded && process.env.EXPO_OS === 'android') authenticate(options);
  state().keychain.set(slot(key, options), { value, guarded, access: options.keychainAccessible });
});

export const deleteItemAsync = nativeCall(
  (key, options) => void state().keychain.delete(slot(key, options))
);
