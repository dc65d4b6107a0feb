import { setTimeout as sleep } from 'node:timers/promises';

import { ClockBody } from '@complaints/contracts';

import { readMetadata, writeMetadata } from '../db/repositories/metadata';
import type { Store } from '../db/store';
import type { Context } from './context';
import { accept, refuseFields } from './input';
import { runDueJobs } from './jobs';
import { SECOND } from './time';

/** Well short of the year 10000, where ISO text would stop sorting. */
const LATEST = Date.UTC(9000, 0);

export type MovableClock = Awaited<ReturnType<typeof openMovableClock>>;

/** The stand-in's clock. How far it was moved is stored, so a restart does not turn it back. */
export async function openMovableClock(store: Store) {
  let offset = Number((await readMetadata(store.db, 'clockOffset')) ?? 0);
  store.peers.on('message', (name, moved) => {
    if (name === 'clockMoved') offset = Math.max(offset, Number(moved));
  });
  return {
    now: () => new Date(Date.now() + offset).toISOString(),
    async advance(milliseconds: number) {
      if (Date.now() + offset + milliseconds > LATEST) refuseFields({ advanceSeconds: 'invalid' });
      offset += milliseconds;
      await store.write(async (db) => {
        await writeMetadata(db, 'clockOffset', String(offset));
        await store.tellPeers(db, [['clockMoved', String(offset)]]);
      });
    },
  };
}

export async function advanceClock(context: Context, clock: MovableClock, input: unknown) {
  await clock.advance(Math.round(accept(context, ClockBody, input).advanceSeconds * SECOND));
  // A run that is under way began by the old time.
  while (!(await runDueJobs(context))) await sleep(20);
  return { now: clock.now() };
}
