import { randomUUID } from 'node:crypto';

import {
  chatBlock,
  checkMessage,
  DepartmentMessageBody,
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
import {
  findRequest,
  lockRequest,
  saveRequest,
  type StoredRequest,
} from '../../db/repositories/requests';
import { transact, type Context, type Transaction } from '../context';
import { accept, rulesOf } from '../input';
import { found, owned, Refusal } from '../refusal';
import { acceptWithFiles } from './attachments';
import { moveRequest, saveAndNotify, touched } from './updates';

/** Writes a message, and gives it with the request as the caller must then save it. */
async function post(
  tx: Transaction,
  before: StoredRequest,
  draft: Pick<Message, 'id' | 'senderRole' | 'body'>,
  attachments: Attachment[]
) {
  const block = chatBlock(before);
  if (block) throw new Refusal(block);
  const request = touched(tx, before);
  const bare = { ...draft, requestId: request.id, sentAt: request.updatedAt, readAt: null };
  await insertMessage(tx, bare);
  const message = withAttachments(bare, attachments);
  tx.announce('message', message);
  return { message, request };
}

/** Exactly once per client id: a repeat is answered with what the first call stored. */
export function sendCitizenMessage(context: Context, userId: string, input: unknown) {
  const checked = checkMessage(input, rulesOf(context));
  const { id: messageId = null, requestId } = checked.value;

  return transact(context, async (tx): Promise<Message> => {
    const target = requestId ? await lockRequest(tx, requestId) : undefined;
    const earlier = messageId && (await findMessage(tx, messageId));
    if (earlier) {
      owned(userId, await findRequest(tx, earlier.requestId));
      return found(earlier.senderRole === 'citizen' ? earlier : undefined);
    }

    if (requestId) owned(userId, target);
    const binding = { userId, requestId, messageId };
    const { value, attachments } = await acceptWithFiles(tx, checked, binding);
    const draft = { id: value.id, senderRole: 'citizen', body: value.body } as const;
    const { message, request } = await post(tx, found(target), draft, attachments);
    if (request.status === 'needsInfo') {
      await moveRequest(tx, request, { status: 'underReview', byCitizen: true });
    } else {
      await saveRequest(tx, request);
    }
    return message;
  });
}

export function sendDepartmentMessage(context: Context, requestId: string, input: unknown) {
  const { body } = accept(context, DepartmentMessageBody, input);
  const draft = { id: randomUUID(), senderRole: 'department', body } as const;
  return transact(context, async (tx): Promise<Message> => {
    const { message, request } = await post(tx, found(await lockRequest(tx, requestId)), draft, []);
    const { notification } = await saveAndNotify(tx, request, 'message');
    tx.announce('notification', request.userId, notification);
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
