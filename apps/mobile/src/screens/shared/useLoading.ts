import { useEffect, useEffectEvent } from 'react';

import { useCatchUps } from '../../application/liveUpdates';
import { useAction } from './useAction';

/** Loads when the screen opens, and again whenever live events may have been missed. */
export function useLoading(load: () => Promise<unknown>) {
  const loading = useAction(load);
  const catchUps = useCatchUps(({ count }) => count);
  const reload = useEffectEvent(loading.run);
  useEffect(() => void reload(), [catchUps]);
  return loading;
}
