import { randomUUID } from 'node:crypto';

import {
  AssignBody,
  canMove,
  checkPartly,
  checkStatusMove,
  DepartmentMessageBody,
  HoldBody,
  isOpen,
  type AuditEntry,
} from '@complaints/contracts';

import { findMessage } from '../../db/repositories/messages';
import { findRequestDetail } from '../../db/repositories/requestDetails';
import { setHeld } from '../../db/repositories/requests';
import { insertReviewerCall } from '../../db/repositories/reviewers';
import { transact, type Context, type Transaction } from '../context';
import { accept, refuseFields, rulesOf } from '../input';
import { found, Refusal } from '../refusal';
import { acceptWithFiles } from '../requests/attachments';
import { postMessage } from '../requests/chat';
import { moveRequest, saveAndNotify } from '../requests/updates';
import { recordAction } from './audit';
import { lockCase } from './cases';
import type { Reviewer } from './identify';

/** A version 7 UUID. New ones share the last page of their index, where random ones each change their own. */
function timeOrderedId(): string {
  const time = Date.now().toString(16).padStart(12, '0');
  return `${time.slice(0, 8)}-${time.slice(8)}-7${randomUUID().slice(15)}`;
}

/** A call that is then refused is rolled back, and leaves its id free. */
async function isRepeat(
  tx: Transaction,
  action: AuditEntry['action'],
  requestId: string,
  clientId?: string | null
) {
  return clientId ? !(await insertReviewerCall(tx, { requestId, action, id: clientId })) : false;
}

/** The answer still shows the case, so the trail has it as a look. */
async function answerUnchanged(tx: Transaction, reviewer: Reviewer, id: string) {
  await recordAction(tx, reviewer, 'openCase', id);
  return findRequestDetail(tx, id);
}

export function assignDepartment(context: Context, reviewer: Reviewer, id: string, input: unknown) {
  const checked = checkPartly(AssignBody, input, rulesOf(context));
  return transact(context, async (tx) => {
    const request = await lockCase(tx, reviewer, id);
    if (await isRepeat(tx, 'assign', id, checked.value.id)) {
      return answerUnchanged(tx, reviewer, id);
    }

    const { departmentId } = checked.ok ? checked.value : refuseFields(checked.fields);
    if (!isOpen(request.status)) throw new Refusal('badTransition');
    if (departmentId === request.departmentId) return answerUnchanged(tx, reviewer, id);
    const status = request.status === 'submitted' ? 'underReview' : request.status;
    await moveRequest(tx, request, { status, departmentId });
    await recordAction(tx, reviewer, 'assign', id, departmentId);
    return findRequestDetail(tx, id);
  });
}

export function changeStatus(context: Context, reviewer: Reviewer, id: string, input: unknown) {
  const checked = checkStatusMove(input, rulesOf(context));
  return transact(context, async (tx) => {
    const request = await lockCase(tx, reviewer, id);
    if (await isRepeat(tx, 'changeStatus', id, checked.value.id)) {
      return answerUnchanged(tx, reviewer, id);
    }

    const eventId = randomUUID();
    const binding = { userId: request.userId, byStaff: 1, requestId: id, eventId } as const;
    const { value, attachments } = await acceptWithFiles(tx, checked, binding);
    const { status, note } = value;
    // Only assigning a department takes a request out of `submitted`.
    if (request.status === 'submitted' || !canMove(request.status, status)) {
      throw new Refusal('badTransition');
    }
    const content = { id: eventId, note, attachments };
    await moveRequest(tx, request, { status, content });
    await recordAction(tx, reviewer, 'changeStatus', id, status);
    return findRequestDetail(tx, id);
  });
}

export function sendDepartmentMessage(
  context: Context,
  reviewer: Reviewer,
  requestId: string,
  input: unknown
) {
  const checked = checkPartly(DepartmentMessageBody, input, rulesOf(context));
  const clientId = checked.value.id;
  return transact(context, async (tx) => {
    const target = await lockCase(tx, reviewer, requestId);
    const earlier = clientId && (await findMessage(tx, clientId));
    if (earlier) {
      const isSame = earlier.requestId === requestId && earlier.senderRole === 'department';
      return { created: false, answer: found(isSame ? earlier : undefined) };
    }

    const messageId = clientId ?? timeOrderedId();
    const binding = { userId: target.userId, byStaff: 1, requestId, messageId } as const;
    const { value, attachments } = await acceptWithFiles(tx, checked, binding);
    const draft = { id: messageId, senderRole: 'department', body: value.body } as const;
    const { message, request } = await postMessage(tx, target, draft, attachments);
    await saveAndNotify(tx, request, 'staff');
    await recordAction(tx, reviewer, 'sendMessage', requestId, messageId);
    return { created: true, answer: message };
  });
}

export function holdRequest(context: Context, reviewer: Reviewer, id: string, input: unknown) {
  const { held } = accept(context, HoldBody, input);
  const action = held ? 'hold' : 'release';
  return transact(context, async (tx) => {
    await lockCase(tx, reviewer, id);
    await setHeld(tx, id, held);
    await recordAction(tx, reviewer, action, id);
    tx.noteInLedger(action, id);
  });
}
