import { checkSubmission, limits, type RequestDetail } from '@complaints/contracts';

import { giveReference, pendingReference } from '../../db/repositories/references';
import { findRequestDetail } from '../../db/repositories/requestDetails';
import {
  countOpenRequests,
  findRequest,
  insertRequest,
  type StoredRequest,
} from '../../db/repositories/requests';
import { lockLiveUser } from '../accounts/lock';
import { transact, type Context } from '../context';
import { rulesOf } from '../input';
import { found, owned, Refusal } from '../refusal';
import { acceptWithFiles } from './attachments';
import { yearIn } from './references';
import { recordChange, recordEvent } from './updates';

type Submitted = { created: boolean; answer: RequestDetail };

/** Exactly once per client id: a repeat is answered with what the first call stored. */
export async function submitRequest(context: Context, userId: string, input: unknown) {
  const checked = checkSubmission(input, rulesOf(context));
  const clientId = checked.value.id;

  const { created, answer } = await transact(context, async (tx): Promise<Submitted> => {
    await lockLiveUser(tx, userId);
    const earlier = clientId && (await findRequestDetail(tx, clientId));
    if (earlier) return { created: false, answer: owned(userId, earlier) };

    const { value, attachments } = await acceptWithFiles(tx, checked, {
      userId,
      byStaff: 0,
      requestId: clientId,
    });
    const { id, type, fields } = value;
    if ((await countOpenRequests(tx, userId, type)) >= limits.openRequestsPerService) {
      throw new Refusal('openLimit');
    }

    const request: StoredRequest = {
      id,
      refNo: pendingReference(id),
      userId,
      type,
      status: 'submitted',
      departmentId: null,
      createdAt: tx.now,
      updatedAt: tx.now,
      unreadCount: 0,
      closesAt: null,
      citizenWroteLast: 0,
    };
    await insertRequest(tx, request, fields);
    const events = [await recordEvent(tx, request, null)];
    await recordChange(tx, request);
    tx.announce('changed', userId);
    await giveReference(tx, id, yearIn(context.policy.timeZone, tx.now));
    return { created: true, answer: { ...request, fields, events, attachments } };
  });
  const { refNo } = found(await findRequest(context.store.db, answer.id));
  return { created, answer: { ...answer, refNo } };
}
