import { isRootedExperimentalAsync } from 'expo-device';

/** A weak check that may throw. It only decides whether to show a warning. */
export function isRooted(): Promise<boolean> {
  return isRootedExperimentalAsync().catch(() => false);
}
