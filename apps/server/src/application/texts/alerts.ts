import { needsNote, notificationTitle, type Status } from '@complaints/contracts';

import {
  deleteAlertsUpTo,
  deleteReadAlerts,
  deleteUserAlerts,
  insertAlertIfWanted,
  listUserAlerts,
  listUsersDueAnAlert,
  lockUserForAlert,
  setNextAlertAt,
  type PendingAlert,
} from '../../db/repositories/texts/alerts';
import { listUnread } from '../../db/repositories/texts/unread';
import { readAccount } from '../../db/repositories/users';
import { transact, type Context, type Transaction } from '../context';
import { DAY, HOUR, shift } from '../time';
import { shareOfTexts, textsAnyoneCanCause } from './hourlyCap';
import { CLAIM_LIFETIME, sendEach, type ClaimedText } from './queuedTexts';

const UNREAD_FOR = HOUR;
const REMIND_AFTER = 7 * DAY;

/** The job runs every minute. More at once would put codes behind them in the gateway's queue. */
const ALERTS_PER_RUN = 1000;

type Update = { userId: string; requestId: string; at: string };
type Move = { fromStatus: Status | null; toStatus: Status | null };

const isQuestionOrAnswer = ({ fromStatus, toStatus }: Move) =>
  toStatus !== null && toStatus !== fromStatus && needsNote(toStatus);

/** For an unread notification, with the move that it tells of. Not for an auto-close. */
export async function queueAlert(tx: Transaction, { userId, requestId, at }: Update, move?: Move) {
  const kind = move && isQuestionOrAnswer(move) ? 'important' : 'plain';
  await insertAlertIfWanted(tx, { userId, requestId, at, dueAt: shift(at, UNREAD_FOR), kind });
}

/** After the citizen has turned texts on or off. */
export async function requeueAlerts(tx: Transaction, userId: string) {
  await deleteUserAlerts(tx, userId);
  for (const unread of await listUnread(tx, { userId })) {
    if (unread.toStatus !== 'closed') await queueAlert(tx, unread, unread);
  }
}

/** Of all that one text covered, only the latest question or answer is brought up again. */
function reminderAfter(covered: PendingAlert[], sentAt: string): PendingAlert | undefined {
  const latest = covered.findLast(({ kind }) => kind !== 'plain');
  if (latest?.kind !== 'important') return latest && latest.dueAt > sentAt ? latest : undefined;
  const weekOn = shift(latest.at, REMIND_AFTER);
  const dueAt = weekOn > sentAt ? weekOn : shift(sentAt, REMIND_AFTER);
  return { ...latest, kind: 'reminder', dueAt };
}

async function claimAlert({ policy }: Context, tx: Transaction, userId: string) {
  const { now } = tx;
  if (!(await lockUserForAlert(tx, userId, now))) return undefined;
  await deleteReadAlerts(tx, { userId });
  const alerts = await listUserAlerts(tx, userId);
  const due = alerts.filter(({ dueAt }) => dueAt <= now);
  const chosen = due.find(({ kind }) => kind === 'important') ?? due[0];
  if (!chosen) return undefined;

  await setNextAlertAt(tx, userId, shift(now, CLAIM_LIFETIME));
  const { phone, locale } = (await readAccount(tx, userId)).user;
  const covered = alerts.filter(({ requestId }) => requestId === chosen.requestId);
  return {
    text: { to: phone, text: notificationTitle(chosen.refNo, locale) },
    // A share of their own, so that they always leave room for registrations and resets.
    quotas: [shareOfTexts(policy, ['alerts'], 60), textsAnyoneCanCause(policy)],
    postpone: (later, until) => setNextAlertAt(later, userId, until),
    async finish(later) {
      await setNextAlertAt(later, userId, shift(now, DAY));
      await deleteAlertsUpTo(later, covered.at(-1)!);
      const reminder = reminderAfter(covered, now);
      if (reminder) await insertAlertIfWanted(later, reminder);
    },
  } satisfies ClaimedText;
}

export async function sendDueAlerts(context: Context) {
  const userIds = await transact(context, async (tx) => {
    await deleteReadAlerts(tx, { dueBy: tx.now });
    return listUsersDueAnAlert(tx, tx.now, ALERTS_PER_RUN);
  });
  await sendEach(context, userIds, (tx, userId) => claimAlert(context, tx, userId));
}
