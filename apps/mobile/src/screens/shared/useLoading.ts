import { useEffect, useEffectEvent, useState } from 'react';

import { catchUpAfter, useCatchUps } from '../../application/tracking/catchUp';
import type { Failure } from '../../domain/failure';
import { overlappingTries } from '../../domain/overlappingTries';

/**
 * Loads when the screen opens, and again whenever live events may have been missed. No load waits
 * for an earlier one, which may be stuck on the link that dropped.
 */
export function useLoading(load: () => Promise<unknown>) {
  const [failure, setFailure] = useState<Failure | null>(null);
  const [track] = useState(() => overlappingTries(setFailure));
  const catchUps = useCatchUps(({ count }) => count);
  const reload = useEffectEvent(() => track(load()));
  useEffect(() => void reload(), [catchUps]);
  useEffect(() => {
    if (failure) catchUpAfter(failure);
  }, [failure]);

  function retry() {
    setFailure(null);
    void track(load());
  }
  return { failure, retry };
}
