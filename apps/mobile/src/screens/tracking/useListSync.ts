import { retryCatchUp, useCatchUps } from '../../application/tracking/catchUp';
import { useAction } from '../shared/useAction';

/** How the last catch-up ended, and the props with which pulling a list starts another. */
export function useListSync() {
  const failure = useCatchUps((catchUps) => catchUps.failure);
  const pulling = useAction(retryCatchUp);
  return {
    sync: { failure, retry: retryCatchUp },
    pullToRefresh: { refreshing: pulling.busy, onRefresh: pulling.run },
  };
}
