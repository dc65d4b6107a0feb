import {
  chatBlock,
  checkMessage,
  JoinBody,
  PageQuery,
  type Attachment,
  type Message,
} from '@complaints/contracts';

import {
  findMessage,
  insertMessage,
  pageMessages,
  withAttachments,
} from '../../db/repositories/messages';
import { findRequest, type StoredRequest } from '../../db/repositories/requests';
import { lockLiveUser } from '../accounts/lock';
import { transact, type Context, type Transaction } from '../context';
import { accept, rulesOf } from '../input';
import { found, owned, Refusal } from '../refusal';
import { acceptWithFiles } from './attachments';
import { moveRequest, saveUpdate, touched } from './updates';

/** Writes a message, and gives it with the request as the caller must then save it. */
export async function postMessage(
  tx: Transaction,
  before: StoredRequest,
  draft: Pick<Message, 'id' | 'senderRole' | 'body'>,
  attachments: Attachment[]
) {
  const block = chatBlock(before);
  if (block) throw new Refusal(block);
  const citizenWroteLast = draft.senderRole === 'citizen' ? 1 : 0;
  const request = touched(tx, { ...before, citizenWroteLast });
  const bare = { ...draft, requestId: request.id, sentAt: request.updatedAt, readAt: null };
  await insertMessage(tx, bare);
  const message = withAttachments(bare, attachments);
  tx.announce('message', message);
  return { message, request };
}

/** Exactly once per client id: a repeat is answered with what the first call stored. */
export function sendCitizenMessage(context: Context, userId: string, input: unknown) {
  const checked = checkMessage(input, rulesOf(context));
  const { id: messageId, requestId } = checked.value;

  return transact(context, async (tx): Promise<Message> => {
    await lockLiveUser(tx, userId);
    const earlier = messageId && (await findMessage(tx, messageId));
    if (earlier) {
      owned(userId, await findRequest(tx, earlier.requestId));
      return found(earlier.senderRole === 'citizen' ? earlier : undefined);
    }

    const target = requestId ? owned(userId, await findRequest(tx, requestId)) : undefined;
    const binding = { userId, byStaff: 0, requestId, messageId } as const;
    const { value, attachments } = await acceptWithFiles(tx, checked, binding);
    const draft = { id: value.id, senderRole: 'citizen', body: value.body } as const;
    const { message, request } = await postMessage(tx, found(target), draft, attachments);
    await saveUpdate(tx, request);
    if (request.status === 'needsInfo') {
      await moveRequest(tx, request, { status: 'underReview', by: 'citizen' });
    }
    tx.announce('changed', userId);
    return message;
  });
}

/** Gives the id of the request whose chat this user may listen to. */
export async function admitToChat(context: Context, userId: string, input: unknown) {
  const { requestId } = accept(context, JoinBody, input);
  return owned(userId, await findRequest(context.store.db, requestId)).id;
}

export async function listChat(context: Context, userId: string, id: string, query: unknown) {
  const { before } = accept(context, PageQuery, query);
  owned(userId, await findRequest(context.store.db, id));
  return pageMessages(context.store.db, id, before);
}
