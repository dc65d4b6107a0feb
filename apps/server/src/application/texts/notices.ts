import {
  claimNotice,
  deleteNotice,
  listDueNotices,
  setNoticeDueAt,
} from '../../db/repositories/texts/notices';
import type { Context } from '../context';
import { shift } from '../time';
import { CLAIM_LIFETIME, sendEach } from './queuedTexts';

/** Texts about the account itself, which go out whether or not the citizen asked for alerts. */
export async function sendDueNotices(context: Context) {
  const ids = await listDueNotices(context.store.db, context.now());
  await sendEach(context, ids, async (tx, id) => {
    const text = await claimNotice(tx, id, tx.now, shift(tx.now, CLAIM_LIFETIME));
    return (
      text && {
        text,
        quotas: [],
        postpone: (later, until) => setNoticeDueAt(later, id, until),
        finish: (later) => deleteNotice(later, id),
      }
    );
  });
}
