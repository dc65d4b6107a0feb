import { checkSubmission, limits, type RequestDetail } from '@complaints/contracts';

import { findRequestDetail } from '../../db/repositories/requestDetails';
import {
  countOpenRequests,
  insertRequest,
  type StoredRequest,
} from '../../db/repositories/requests';
import { lockLiveUser } from '../accounts/lock';
import { transact, type Context } from '../context';
import { rulesOf } from '../input';
import { owned, Refusal } from '../refusal';
import { acceptWithFiles } from './attachments';
import { takeReference } from './references';
import { recordChange, recordEvent } from './updates';

/** Exactly once per client id: a repeat is answered with what the first call stored. */
export function submitRequest(context: Context, userId: string, input: unknown) {
  const checked = checkSubmission(input, rulesOf(context));
  const clientId = checked.value.id;

  return transact(context, async (tx): Promise<{ created: boolean; answer: RequestDetail }> => {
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

    await recordChange(tx, { id, userId, updatedAt: tx.now });
    tx.announce('changed', userId);
    // Every submission waits for the reference counter, so it is taken as late as can be.
    const request: StoredRequest = {
      id,
      refNo: await takeReference(tx, context.policy.timeZone, tx.now),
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
    return { created: true, answer: { ...request, fields, events, attachments } };
  });
}
