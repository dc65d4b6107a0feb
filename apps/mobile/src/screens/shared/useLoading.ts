import { useEffect, useEffectEvent, useRef } from 'react';

import { useCatchUps } from '../../application/catchUp';
import { useAction } from './useAction';

/** Loads when the screen opens, and again whenever live events may have been missed. */
export function useLoading(load: () => Promise<unknown>) {
  const loading = useAction(load);
  const catchUps = useCatchUps(({ count }) => count);
  const loadedAt = useRef<number>(null);
  const reload = useEffectEvent(loading.run);
  // A load under way may be stuck on the link that dropped, so another follows it.
  useEffect(() => {
    if (loading.busy || loadedAt.current === catchUps) return;
    loadedAt.current = catchUps;
    void reload();
  }, [catchUps, loading.busy]);
  return loading;
}
