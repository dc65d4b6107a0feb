import { limits } from '@complaints/contracts';

import { deleteEndedTokens } from '../../db/repositories/access/endedTokens';
import { deleteExpiredNewsTokens } from '../../db/repositories/access/newsTokens';
import { deleteOldChallenges } from '../../db/repositories/access/challenges';
import { deleteExpiredQuotas } from '../../db/repositories/access/quotas';
import { deleteExpiredResetTokens } from '../../db/repositories/access/resetTokens';
import { deleteIdleSessions } from '../../db/repositories/sessions';
import { SESSION_IDLE_LIMIT } from '../admission';
import { transact, type Context } from '../context';
import { dropOldOutcomes } from '../texts/delivery';
import { DAY, SECOND, shift } from '../time';
import { RESEND_WINDOW } from './sendingCodes';

const CHALLENGE_LIFETIME = RESEND_WINDOW + limits.codeLifetimeSeconds * SECOND;
const ENDED_TOKENS_KEPT = 365 * DAY;

export function dropExpiredAccess(context: Context) {
  return transact(context, async (tx) => {
    const lastUsedBy = shift(tx.now, -SESSION_IDLE_LIMIT);
    await deleteOldChallenges(tx, shift(tx.now, -CHALLENGE_LIFETIME));
    await deleteExpiredResetTokens(tx, tx.now);
    await deleteExpiredNewsTokens(tx, tx.now);
    tx.announce('sessionsEnded', await deleteIdleSessions(tx, lastUsedBy, tx.now));
    await deleteEndedTokens(tx, shift(tx.now, -ENDED_TOKENS_KEPT));
    await dropOldOutcomes(tx);
    await deleteExpiredQuotas(tx, tx.now);
  });
}
