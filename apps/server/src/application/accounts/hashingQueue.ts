import { availableParallelism } from 'node:os';

import pLimit, { type LimitFunction } from 'p-limit';

import { Refusal } from '../refusal';
import { SECOND } from '../time';
import type { Origin } from './allowances';

/** Leaves time to send the code within the 15 seconds that the app waits. */
const LONGEST_WAIT = 8 * SECOND;

type Waiter = Pick<Origin, 'hasGone'>;

export function refuseIfGone({ hasGone }: Waiter) {
  if (hasGone()) throw new Refusal('rateLimited', { retryAfterSeconds: 1 });
}

/** A line for `threads` that refuses at once whoever would wait too long, and skips who has left. */
export function createQueue(threads: LimitFunction) {
  const line = pLimit(threads.concurrency);
  let usualMs = 30;

  return async <Value>(waiter: Waiter, work: () => Promise<Value>): Promise<Value> => {
    const wait = (line.pendingCount * usualMs) / line.concurrency;
    if (wait > LONGEST_WAIT) {
      throw new Refusal('rateLimited', { retryAfterSeconds: Math.ceil(wait / SECOND) });
    }
    return line(async () => {
      refuseIfGone(waiter);
      const start = performance.now();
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
