import { nativeCall, state } from '../state';

const ERRORS = { fail: 'authentication_failed', cancel: 'user_cancel', lockout: 'lockout' };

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
  if (!isEnrolled()) return { success: false, error: 'not_enrolled' };
  const touch = showPrompt(promptMessage);
  return touch === 'pass' ? { success: true } : { success: false, error: ERRORS[touch] };
});
