import { randomUUID } from 'node:crypto';

import {
  decidedStatuses,
  limits,
  type NotificationKind,
  type Status,
  type StatusEvent,
} from '@complaints/contracts';

import { insertNotification } from '../../db/repositories/notifications';
import { saveRequest, toSummary, type StoredRequest } from '../../db/repositories/requests';
import { insertStatusEvent } from '../../db/repositories/statusEvents';
import type { Transaction } from '../context';
import { DAY, shift } from '../time';

/** Later than its last update even within one millisecond, so that `upTo` is never ambiguous. */
export function touched(tx: Transaction, request: StoredRequest): StoredRequest {
  const updatedAt = tx.now > request.updatedAt ? tx.now : shift(request.updatedAt, 1);
  return { ...request, updatedAt };
}

/** Writes the event that brought `request` to its present status. */
export async function recordEvent(
  tx: Transaction,
  request: StoredRequest,
  fromStatus: Status | null,
  note: string | null
): Promise<StatusEvent> {
  const { id: requestId, status: toStatus, departmentId, updatedAt: at } = request;
  const event = { id: randomUUID(), requestId, fromStatus, toStatus, departmentId, note, at };
  await insertStatusEvent(tx, event);
  return { ...event, attachments: [] };
}

/** Saves an updated request together with the notification of that update. */
export async function saveAndNotify(
  tx: Transaction,
  updated: StoredRequest,
  kind: NotificationKind,
  alreadySeen = false
) {
  const { id: requestId, userId, refNo, updatedAt: at } = updated;
  const request = { ...updated, unreadCount: updated.unreadCount + (alreadySeen ? 0 : 1) };
  await saveRequest(tx, request);
  const read = alreadySeen ? 1 : 0;
  const row = { id: randomUUID(), userId, requestId, kind, read, at } as const;
  return { request, notification: await insertNotification(tx, row, refNo) };
}

type Move = { status: Status; departmentId?: string; note?: string | null; byCitizen?: boolean };

/** Every change of status or department goes through here. The caller has checked that it may. */
export async function moveRequest(tx: Transaction, before: StoredRequest, move: Move) {
  const { status, departmentId = before.departmentId, note = null, byCitizen } = move;
  const decided = decidedStatuses.includes(status);
  const closesAt = decided ? shift(tx.now, limits.autoCloseDays * DAY) : null;
  const moved = { ...touched(tx, before), status, departmentId, closesAt };

  const event = await recordEvent(tx, moved, before.status, note);
  const { request, notification } = await saveAndNotify(tx, moved, 'status', byCitizen);
  tx.announce('statusChange', request.userId, { request: toSummary(request), event });
  tx.announce('notification', request.userId, notification);
}
