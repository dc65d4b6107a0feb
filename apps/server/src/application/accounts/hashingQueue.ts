import { availableParallelism } from 'node:os';
import { setImmediate as nextTurn } from 'node:timers/promises';

import pLimit, { type LimitFunction } from 'p-limit';

import { Refusal } from '../refusal';
import { SECOND } from '../time';
import type { Origin } from './allowances';

/** A line takes as many as it expects to serve in this time. */
const LONGEST_LINE = 7 * SECOND;
/** For when it expected wrongly. Leaves time to send the code within the app's 15 seconds. */
const LONGEST_WAIT = 11 * SECOND;
const LONGEST_PAUSE = SECOND / 2;

type Waiter = Pick<Origin, 'hasGone'>;

const busyFor = (wait: number) =>
  new Refusal('rateLimited', { retryAfterSeconds: Math.ceil(wait / SECOND) });

export function refuseIfGone({ hasGone }: Waiter) {
  if (hasGone()) throw busyFor(SECOND);
}

/** A line for `threads` that refuses at once whoever would wait too long, and skips who has left. */
export function createQueue(threads: LimitFunction) {
  const line = pLimit(threads.concurrency);
  let usualMs = 30;
  let arrivals = 0;
  let arrivalsAtLastLull = 0;

  // Node accepts one connection per turn of its loop. Serving in the middle of a burst makes each
  // turn long, and the rest of the burst would wait seconds, unseen, only to be refused.
  async function letBurstArrive() {
    const deadline = performance.now() + LONGEST_PAUSE;
    let seen = arrivalsAtLastLull;
    while (seen !== arrivals && performance.now() < deadline) {
      seen = arrivals;
      await nextTurn();
      await nextTurn();
    }
    arrivalsAtLastLull = seen;
  }

  return async <Value>(waiter: Waiter, work: () => Promise<Value>): Promise<Value> => {
    arrivals++;
    const wait = (line.pendingCount * usualMs) / line.concurrency;
    if (wait > LONGEST_LINE) throw busyFor(wait);
    const joinedAt = performance.now();
    return line(async () => {
      await letBurstArrive();
      refuseIfGone(waiter);
      const start = performance.now();
      if (start - joinedAt > LONGEST_WAIT) throw busyFor(LONGEST_LINE);
      const value = await threads(work);
      usualMs += (performance.now() - start - usualMs) / 50;
      return value;
    });
  };
}

// Passwords are hashed on the threads that also read files, so one thread and one core stay free.
const poolSize = Number(process.env.UV_THREADPOOL_SIZE) || 4;
const hashingThreads = pLimit(Math.max(1, Math.min(poolSize, availableParallelism()) - 1));

/** They take turns, so that a rush in one refuses nobody in another. */
export const hashingQueues = {
  registering: createQueue(hashingThreads),
  unknownCallers: createQueue(hashingThreads),
  knownCallers: createQueue(hashingThreads),
};
