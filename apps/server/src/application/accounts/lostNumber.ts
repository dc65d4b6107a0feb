import { ApplicantPhoneBody } from '@complaints/contracts';

import { insertPhoneMove } from '../../db/repositories/access/phoneMoves';
import { insertNotice } from '../../db/repositories/texts/notices';
import { lockUser, readAccount, reservePhone } from '../../db/repositories/users';
import { movedAwayText, movedHereText } from '../../sms/wording';
import type { Reviewer } from '../admission';
import { transact, type Context } from '../context';
import { accept } from '../input';
import { Refusal } from '../refusal';
import { recordAction } from '../reviewers/audit';
import { lockCase } from '../reviewers/cases';
import { sendDueNotices } from '../texts/notices';
import { changeProfile } from './account';
import { revokeAccess } from './closing';

/** For a citizen who has lost the number, once staff have checked who is asking. */
export async function moveApplicant(
  context: Context,
  reviewer: Reviewer,
  requestId: string,
  input: unknown
) {
  const { phone, reason } = accept(context, ApplicantPhoneBody, input);
  await transact(context, async (tx) => {
    const { userId } = await lockCase(tx, reviewer, requestId);
    const [locked] = await lockUser(tx, { userId });
    if (locked!.deletionRequestedAt) throw new Refusal('notFound');
    const { phone: lost, locale } = (await readAccount(tx, userId)).user;
    // A repeat must not end the session that the citizen has opened since.
    if (phone === lost) return;
    if (!(await reservePhone(tx, phone))) throw new Refusal('phoneTaken');

    await changeProfile(tx, userId, { phone, textAlerts: null });
    await revokeAccess(tx, userId);
    await insertPhoneMove(tx, userId, reason, tx.now);
    await insertNotice(tx, userId, { to: lost, text: movedAwayText[locale] }, tx.now);
    await insertNotice(tx, userId, { to: phone, text: movedHereText[locale] }, tx.now);
    await recordAction(tx, reviewer, 'changeApplicantPhone', requestId);
  });
  await sendDueNotices(context);
}
