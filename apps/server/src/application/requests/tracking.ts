import { PageQuery, ReadBody, type RequestSummary } from '@complaints/contracts';

import { insertChange } from '../../db/repositories/changes';
import { markMessagesRead } from '../../db/repositories/messages';
import { markNotificationsRead, pageNotifications } from '../../db/repositories/notifications';
import { findRequestDetail } from '../../db/repositories/requestDetails';
import { findRequest, listUserRequests, setUnreadCount } from '../../db/repositories/requests';
import { lockLiveUser } from '../accounts/lock';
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
    await lockLiveUser(tx, userId);
    const before = owned(userId, await findRequest(tx, id));
    const marked = before.unreadCount ? await markNotificationsRead(tx, before, kind, upTo) : [];
    if (marked.length === 0) return before;

    if (kind === 'message') await markMessagesRead(tx, id, upTo, tx.now);
    const request = { ...before, unreadCount: before.unreadCount - marked.length };
    await setUnreadCount(tx, request);
    for (const at of marked) await insertChange(tx, { userId, requestId: id, at, isReadMark: 1 });
    tx.announce('changed', userId);
    return request;
  });
}

export function listNotifications(context: Context, userId: string, query: unknown) {
  return pageNotifications(context.store.db, userId, accept(context, PageQuery, query).before);
}
