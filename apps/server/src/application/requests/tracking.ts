import { PageQuery, ReadBody, type RequestSummary } from '@complaints/contracts';

import { markMessagesRead } from '../../db/repositories/messages';
import { markNotificationsRead, pageNotifications } from '../../db/repositories/notifications';
import { findRequestDetail } from '../../db/repositories/requestDetails';
import { listUserRequests, lockRequest, saveRequest } from '../../db/repositories/requests';
import { transact, type Context } from '../context';
import { accept } from '../input';
import { owned } from '../refusal';

export async function listRequests({ store }: Context, userId: string) {
  return { items: await listUserRequests(store.db, { userId }) };
}

export async function showRequest({ store: { db } }: Context, userId: string, id: string) {
  return owned(userId, await findRequestDetail(db, id));
}

export function markRead(context: Context, userId: string, id: string, input: unknown) {
  const { kind, upTo } = accept(context, ReadBody, input);
  return transact(context, async (tx): Promise<RequestSummary> => {
    const before = owned(userId, await lockRequest(tx, id));
    const newlyRead = before.unreadCount && (await markNotificationsRead(tx, before, kind, upTo));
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
