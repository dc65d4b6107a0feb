import { setImmediate as nextTurn } from 'node:timers/promises';

import { HASHING_THREADS } from '../../crypto/secrets';
import { Refusal } from '../refusal';
import { SECOND } from '../time';
import type { Origin } from './allowances';

/** A line takes as many as it would serve in this time, at the pace that it is seen to move. */
const LONGEST_LINE = 10 * SECOND;
/** And always this many, which the slowest machine serves in time. */
const LEAST_ROOM = 50;
/** For when it slows down later. Leaves time to send the code within the app's 15 seconds. */
const LONGEST_WAIT = 13.5 * SECOND;
const LONGEST_PAUSE = 3 * SECOND;

/** A line that outgrows `LEAST_ROOM` is timed until either of these, and then refuses its excess. */
const TRIAL = { ms: 800, servedPerThread: 8 };
const PACE_SAMPLES = 500;

/** So that no thread idles while callers are at the database. */
const PLACES_PER_THREAD = 3;

type Waiter = Pick<Origin, 'hasGone'>;

// Made once, since a rush would capture thousands of stacks that nobody reads.
const BUSY = new Refusal('rateLimited', { retryAfterSeconds: LONGEST_LINE / SECOND });

export function refuseIfGone({ hasGone }: Waiter) {
  if (hasGone()) throw BUSY;
}

/**
 * A line for `threads` that refuses early whoever would wait too long, and skips who has left. Its
 * work should include the writes that follow the hash, since the database may be the slower one.
 */
export function createQueue(threads: number) {
  const waiting: { start: () => void; refuse: (refusal: Refusal) => void }[] = [];
  let freePlaces = PLACES_PER_THREAD * threads;
  let trial: 'due' | 'running' | 'over' = 'due';
  let trialTimer: NodeJS.Timeout | undefined;
  let servedAt: number[] = [];
  let arrivals = 0;
  let arrivalsAtLastLull = 0;

  function room() {
    // The first on each thread only start the clock.
    const served = servedAt.length - threads;
    const pace = served > 0 ? served / (servedAt.at(-1)! - servedAt[0]!) : 0;
    return Math.max(LEAST_ROOM, pace * LONGEST_LINE);
  }

  function beginTrial() {
    trial = 'running';
    trialTimer = setTimeout(endTrial, TRIAL.ms);
    servedAt = [];
  }

  function endTrial() {
    trial = 'over';
    clearTimeout(trialTimer);
    for (const { refuse } of waiting.splice(room())) refuse(BUSY);
  }

  function noteServed() {
    if (servedAt.push(performance.now()) > PACE_SAMPLES) servedAt.shift();
    if (trial === 'running' && servedAt.length >= TRIAL.servedPerThread * threads) endTrial();
  }

  async function takePlace() {
    arrivals++;
    if (trial === 'over' && waiting.length === 0) trial = 'due';
    if (trial === 'due' && waiting.length >= LEAST_ROOM) beginTrial();
    if (trial === 'over' && waiting.length >= room()) throw BUSY;
    if (freePlaces > 0) freePlaces--;
    else await new Promise<void>((start, refuse) => waiting.push({ start, refuse }));
  }

  function leavePlace() {
    const next = waiting.shift();
    if (next) next.start();
    else freePlaces++;
  }

  // Node accepts one connection per turn of its loop. Serving in the middle of a burst makes each
  // turn long, and the rest of the burst would wait seconds, unseen, only to be refused.
  async function letBurstArrive() {
    const deadline = performance.now() + LONGEST_PAUSE;
    let seen = arrivalsAtLastLull;
    while (seen !== arrivals && trial !== 'running' && performance.now() < deadline) {
      seen = arrivals;
      await nextTurn();
      await nextTurn();
    }
    arrivalsAtLastLull = seen;
  }

  return async <Value>(waiter: Waiter, work: () => Promise<Value>): Promise<Value> => {
    const deadline = performance.now() + LONGEST_WAIT;
    await takePlace();
    try {
      await letBurstArrive();
      if (waiter.hasGone() || performance.now() > deadline) throw BUSY;
      return await work().finally(noteServed);
    } finally {
      leavePlace();
    }
  };
}

/** They share the threads evenly, so that a rush in one refuses nobody in another. */
export const hashingQueues = {
  registering: createQueue(HASHING_THREADS),
  unknownCallers: createQueue(HASHING_THREADS),
  knownCallers: createQueue(HASHING_THREADS),
};
