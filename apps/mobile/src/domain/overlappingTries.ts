import { asFailure, type Failure } from './failure';

/** Reports how each try of one load ends, unless a later try has already worked. */
export function overlappingTries(report: (failure: Failure | null) => void) {
  let started = 0;
  let lastGood = 0;
  return async (attempt: Promise<unknown>): Promise<void> => {
    const turn = ++started;
    const failure = await attempt.then(() => null, asFailure);
    if (turn < lastGood || failure?.code === 'cancelled') return;
    if (!failure) lastGood = turn;
    report(failure);
  };
}
