import type { Health, HealthCheck } from '@complaints/contracts';

import { DatabaseDown } from '../../db/engines/engine';
import { readMetadata, writeMetadata } from '../../db/repositories/metadata';
import { isDiskFull } from '../../files/diskSpace';
import { version } from '../../version';
import { transact, type Context } from '../context';
import type { LastJobs } from '../jobs';
import { checkSms } from '../texts/health';
import { MINUTE, shift } from '../time';

const MEBIBYTE = 1024 * 1024;

/** Time to act before uploads fail. */
const SPARE_BYTES = 1024 * MEBIBYTE;

/** They run every minute, but a rewrite or a slow gateway makes one run long. */
const JOBS_LATE_AFTER = 15 * MINUTE;

/** By a write, since a database that can only be read lets nobody log in. */
async function checkDatabase(context: Context): Promise<HealthCheck> {
  const started = performance.now();
  await transact(context, (tx) => writeMetadata(tx, 'checkedAt', tx.now));
  return { ok: true, detail: `A write took ${Math.round(performance.now() - started)} ms.` };
}

async function checkDisk(context: Context): Promise<HealthCheck> {
  const { freeBytes, databaseBytes } = await context.measureDisk();
  // A rewrite needs room for its working copy, and as much again for the log.
  const needed = 2 * databaseBytes + SPARE_BYTES;
  const [free, wanted] = [freeBytes, needed].map((bytes) => Math.round(bytes / MEBIBYTE));
  return { ok: freeBytes >= needed, detail: `${free} MiB are free; keep ${wanted} MiB or more.` };
}

async function checkJobs({ store, now }: Context): Promise<HealthCheck> {
  const noted = await readMetadata(store.db, 'lastJobs');
  if (!noted) return { ok: false, detail: 'They have not run yet.' };
  const { at, failed }: LastJobs = JSON.parse(noted);
  return {
    ok: failed.length === 0 && now() < shift(at, JOBS_LATE_AFTER),
    detail: `They last ran at ${at}. Failed: ${failed.join(', ') || 'none'}.`,
  };
}

function causeOf(error: NodeJS.ErrnoException): string {
  if (error instanceof DatabaseDown) return 'The database is not answering.';
  return isDiskFull(error) ? 'The disk is full.' : `It failed with ${error.code ?? error.name}.`;
}

export async function checkHealth(context: Context): Promise<Health> {
  const outcomeOf = (check: (context: Context) => Promise<HealthCheck>) =>
    check(context).catch((error) => ({ ok: false, detail: causeOf(error) }));
  const [database, disk, sms, jobs] = await Promise.all([
    outcomeOf(checkDatabase),
    outcomeOf(checkDisk),
    outcomeOf(checkSms),
    outcomeOf(checkJobs),
  ]);
  return { version, checks: { database, disk, sms, jobs } };
}
