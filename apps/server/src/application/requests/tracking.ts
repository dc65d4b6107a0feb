import {
  PageQuery,
  ReadBody,
  type RequestDetail,
  type RequestFields,
  type RequestSummary,
} from '@complaints/contracts';

import { listSubmittedAttachments } from '../../db/repositories/attachments';
import { markMessagesRead } from '../../db/repositories/messages';
import { markNotificationsRead, pageNotifications } from '../../db/repositories/notifications';
import {
  findRequestWithFields,
  listUserRequests,
  lockRequest,
  saveRequest,
} from '../../db/repositories/requests';
import { listStatusEvents } from '../../db/repositories/statusEvents';
import type { Db } from '../../db/store';
import { transact, type Context } from '../context';
import { accept } from '../input';
import { owned } from '../refusal';

export async function withHistory(
  db: Db,
  request: RequestSummary & { fields: RequestFields }
): Promise<RequestDetail> {
  return {
    ...request,
    events: await listStatusEvents(db, request.id),
    attachments: await listSubmittedAttachments(db, request.id),
  };
}

export async function listRequests({ store }: Context, userId: string) {
  return { items: await listUserRequests(store.db, { userId }) };
}

export async function showRequest({ store: { db } }: Context, userId: string, id: string) {
  return withHistory(db, owned(userId, await findRequestWithFields(db, id)));
}

export function markRead(context: Context, userId: string, id: string, input: unknown) {
  const { kind, upTo } = accept(context, ReadBody, input);
  return transact(context, async (tx): Promise<RequestSummary> => {
    const before = owned(userId, await lockRequest(tx, id));
    const newlyRead = await markNotificationsRead(tx, id, kind, upTo);
    if (newlyRead === 0) return before;
    if (kind === 'message') await markMessagesRead(tx, id, upTo, tx.now);
    const request = { ...before, unreadCount: before.unreadCount - newlyRead };
    await saveRequest(tx, request);
    return request;
  });
}

export function listNotifications(context: Context, userId: string, query: unknown) {
  return pageNotifications(context.store.db, userId, accept(context, PageQuery, query).before);
}
