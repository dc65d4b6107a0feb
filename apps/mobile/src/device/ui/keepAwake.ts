import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import { ignoreFailure } from '../../domain/failure';

let holds = 0;

/** Keeps the screen on until the returned function is called. Holds may overlap. */
export function keepAwake(): () => void {
  const tag = `hold-${holds++}`;
  // Android refuses while the app has no window, and a browser while the page is hidden.
  const held = activateKeepAwakeAsync(tag).catch(ignoreFailure);
  return () => void held.then(() => deactivateKeepAwake(tag)).catch(ignoreFailure);
}
