import { writeMetadata } from '../db/repositories/metadata';
import { cleanTraces, eraseLeavers } from './accounts/erasure';
import { dropExpiredAccess } from './accounts/expiry';
import type { Context } from './context';
import { sweepDaily } from './operations/sweep';
import { closeDecidedRequests, dropAbandonedFiles } from './requests/jobs';
import { sendDueTexts } from './texts/sendDue';

/** A server does these before it listens, so that it never serves what should be gone. */
const quickJobs = { dropExpiredAccess, dropAbandonedFiles, closeDecidedRequests, eraseLeavers };
const allJobs = { ...quickJobs, sweepDaily, cleanTraces, sendDueTexts };

export type LastJobs = { at: string; failed: string[] };

/** A job that fails is logged and holds up no other. False if any process is running them now. */
function run(context: Context, jobs: Record<string, (context: Context) => Promise<unknown>>) {
  return context.store.alone('jobs', async () => {
    const failed: string[] = [];
    for (const [name, job] of Object.entries(jobs)) {
      await job(context).catch((error) => {
        failed.push(name);
        context.logFault(error);
      });
    }
    const last = JSON.stringify({ at: context.now(), failed } satisfies LastJobs);
    await context.store.write((db) => writeMetadata(db, 'lastJobs', last)).catch(context.logFault);
  });
}

export const runQuickJobs = (context: Context) => run(context, quickJobs);
export const runDueJobs = (context: Context) => run(context, allJobs);
