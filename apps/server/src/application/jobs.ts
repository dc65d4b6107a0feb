import { limits } from '@complaints/contracts';

import { deleteAbandonedAttachments } from '../db/repositories/attachments';
import { deleteOldChallenges } from '../db/repositories/challenges';
import { deleteExpiredQuotas } from '../db/repositories/quotas';
import { listRequestsToClose } from '../db/repositories/requests';
import { deleteExpiredResetTokens } from '../db/repositories/resetTokens';
import { deleteIdleSessions } from '../db/repositories/sessions';
import { cleanTraces, eraseLeavers } from './accounts/erasure';
import { RESEND_WINDOW } from './accounts/sendingCodes';
import { SESSION_IDLE_LIMIT } from './admission';
import { transact, type Context } from './context';
import { moveRequest } from './requests/updates';
import { DAY, SECOND, shift } from './time';

const UNBOUND_FILE_LIFETIME = 7 * DAY;
const CHALLENGE_LIFETIME = RESEND_WINDOW + limits.codeLifetimeSeconds * SECOND;

/** Small enough that calls are still answered while a backlog is worked off. */
const CLOSE_AT_ONCE = 200;

async function closeDecidedRequests(context: Context) {
  const closeSome = () =>
    transact(context, async (tx) => {
      const due = await listRequestsToClose(tx, tx.now, CLOSE_AT_ONCE);
      for (const request of due) await moveRequest(tx, request, { status: 'closed' });
      return due.length;
    });
  while ((await closeSome()) === CLOSE_AT_ONCE);
}

async function dropExpired(context: Context) {
  const storageKeys = await transact(context, async (tx) => {
    tx.announce('sessionsEnded', await deleteIdleSessions(tx, shift(tx.now, -SESSION_IDLE_LIMIT)));
    await deleteOldChallenges(tx, shift(tx.now, -CHALLENGE_LIFETIME));
    await deleteExpiredResetTokens(tx, tx.now);
    await deleteExpiredQuotas(tx, tx.now);
    return deleteAbandonedAttachments(tx, shift(tx.now, -UNBOUND_FILE_LIFETIME));
  });
  await context.files.remove(storageKeys);
}

/** Does all that has fallen due. A job that fails is logged and holds up no other. */
export async function runDueJobs(context: Context) {
  for (const job of [dropExpired, closeDecidedRequests, eraseLeavers, cleanTraces]) {
    await job(context).catch(context.logFault);
  }
}
