import { nativeCall, state } from '../state';

const ERRORS = {
  cancel: 'user_cancel',
  lockout: 'lockout',
  ...{
    android: { fail: 'timeout', systemCancel: 'user_cancel', notEnrolled: 'not_available' },
    ios: {
      fail: 'authentication_failed',
      systemCancel: 'system_cancel',
      notEnrolled: 'not_enrolled',
    },
  }[process.env.EXPO_OS],
};

const isEnrolled = () => ['weak', 'strong'].includes(state().sensor);

/** One prompt. Single failed touches never reach JavaScript, only how the prompt ends. */
export function showPrompt(message) {
  state().prompts.push(message);
  return state().touches.shift() ?? 'pass';
}

export const hasHardwareAsync = nativeCall(() => state().sensor !== 'none');

export const isEnrolledAsync = nativeCall(isEnrolled);

export const authenticateAsync = nativeCall(({ promptMessage, disableDeviceFallback }) => {
  if (!disableDeviceFallback) throw new Error("The phone's passcode would pass this prompt.");
  if (!isEnrolled()) return { success: false, error: ERRORS.notEnrolled };
  const touch = showPrompt(promptMessage);
  return touch === 'pass' ? { success: true } : { success: false, error: ERRORS[touch] };
});
