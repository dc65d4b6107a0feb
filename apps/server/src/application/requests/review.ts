import {
  AssignBody,
  canMove,
  checkStatusMove,
  HoldBody,
  isOpen,
  QueueQuery,
  type ReviewerRequestDetail,
} from '@complaints/contracts';

import { listMessages } from '../../db/repositories/messages';
import { findRequestDetail } from '../../db/repositories/requestDetails';
import { lockRequest, pageRequests, setHeld } from '../../db/repositories/requests';
import { readAccount } from '../../db/repositories/users';
import { transact, type Context } from '../context';
import { accept, refuseFields, rulesOf } from '../input';
import { found, Refusal } from '../refusal';
import { moveRequest } from './updates';

export function listQueue(context: Context, query: unknown) {
  const { status, before } = accept(context, QueueQuery, query);
  return pageRequests(context.store.db, status, before);
}

export async function showCase({ store: { db } }: Context, id: string) {
  const request = found(await findRequestDetail(db, id));
  return {
    ...request,
    applicant: (await readAccount(db, request.userId)).user,
    messages: await listMessages(db, id),
  } satisfies ReviewerRequestDetail;
}

export function assignDepartment(context: Context, id: string, input: unknown) {
  const { departmentId } = accept(context, AssignBody, input);
  return transact(context, async (tx) => {
    const request = found(await lockRequest(tx, id));
    if (!isOpen(request.status)) throw new Refusal('badTransition');
    const status = request.status === 'submitted' ? 'underReview' : request.status;
    await moveRequest(tx, request, { status, departmentId });
    return findRequestDetail(tx, id);
  });
}

export function changeStatus(context: Context, id: string, input: unknown) {
  const checked = checkStatusMove(input, rulesOf(context));
  const move = checked.ok ? checked.value : refuseFields(checked.fields);
  return transact(context, async (tx) => {
    const request = found(await lockRequest(tx, id));
    // Only assigning a department takes a request out of `submitted`.
    if (request.status === 'submitted' || !canMove(request.status, move.status)) {
      throw new Refusal('badTransition');
    }
    await moveRequest(tx, request, move);
    return findRequestDetail(tx, id);
  });
}

export function holdRequest(context: Context, id: string, input: unknown) {
  const { held } = accept(context, HoldBody, input);
  return transact(context, async (tx) => {
    found(await lockRequest(tx, id));
    await setHeld(tx, id, held);
  });
}
