import { randomUUID } from 'node:crypto';

import { decidedStatuses, limits, type Status, type StatusEvent } from '@complaints/contracts';

import { insertChange } from '../../db/repositories/changes';
import { insertNotification } from '../../db/repositories/notifications';
import { toSummary, updateRequest, type StoredRequest } from '../../db/repositories/requests';
import { insertStatusEvent } from '../../db/repositories/statusEvents';
import type { Transaction } from '../context';
import { queueAlert } from '../texts/alerts';
import { DAY, shift } from '../time';

/** Who caused an update. */
type Cause = 'staff' | 'citizen' | 'clock';

/** Later than its last update even within one millisecond, so that an instant names one update. */
export function touched(tx: Transaction, request: StoredRequest): StoredRequest {
  const updatedAt = tx.now > request.updatedAt ? tx.now : shift(request.updatedAt, 1);
  return { ...request, updatedAt };
}

/** Puts a request's latest update in its account's change feed. */
export function recordChange(
  tx: Transaction,
  { id, userId, updatedAt }: Pick<StoredRequest, 'id' | 'userId' | 'updatedAt'>
) {
  return insertChange(tx, { userId, requestId: id, at: updatedAt, isReadMark: 0 });
}

export async function saveUpdate(tx: Transaction, request: StoredRequest) {
  await updateRequest(tx, request);
  await recordChange(tx, request);
}

type EventContent = Pick<StatusEvent, 'id' | 'note' | 'attachments'>;

/** Writes the event that brought `request` to its present status. */
export async function recordEvent(
  tx: Transaction,
  request: StoredRequest,
  fromStatus: Status | null,
  { id, note, attachments }: EventContent = { id: randomUUID(), note: null, attachments: [] }
): Promise<StatusEvent> {
  const { id: requestId, status: toStatus, departmentId, updatedAt: at } = request;
  const event = { id, requestId, fromStatus, toStatus, departmentId, note, at };
  await insertStatusEvent(tx, event);
  return { ...event, attachments };
}

/** Saves a request that an event, or else a message, has updated, and tells its citizen. */
export async function saveAndNotify(
  tx: Transaction,
  updated: StoredRequest,
  by: Cause,
  event?: StatusEvent
) {
  const { id: requestId, userId, refNo, updatedAt: at } = updated;
  const read = by === 'citizen' ? 1 : 0;
  const request = { ...updated, unreadCount: updated.unreadCount + 1 - read };
  await saveUpdate(tx, request);
  const kind = event ? 'status' : 'message';
  const row = { id: randomUUID(), userId, requestId, kind, read, at } as const;
  const notification = await insertNotification(tx, row, refNo);
  if (by === 'staff') await queueAlert(tx, row, event);

  if (event) tx.announce('statusChange', userId, { request: toSummary(request), event });
  tx.announce('notification', userId, notification);
  return request;
}

type Move = { status: Status; by?: Cause; departmentId?: string; content?: EventContent };

/** Every change of status or department goes through here. The caller has checked that it may. */
export async function moveRequest(tx: Transaction, before: StoredRequest, move: Move) {
  const { status, by = 'staff', departmentId = before.departmentId, content } = move;
  const decided = decidedStatuses.includes(status);
  const moved: StoredRequest = {
    ...touched(tx, before),
    status,
    departmentId,
    closesAt: decided ? shift(tx.now, limits.autoCloseDays * DAY) : null,
    citizenWroteLast: content?.note ? 0 : before.citizenWroteLast,
  };

  const event = await recordEvent(tx, moved, before.status, content);
  return saveAndNotify(tx, moved, by, event);
}
