import { tidyText, type Message } from '@complaints/contracts';
import { useShallow } from 'zustand/react/shallow';

import { newId } from '../../device/storage/cipher';
import type { MessageDraft } from '../../domain/drafts';
import { asFailure, Failure, ignoreFailure } from '../../domain/failure';
import { feedOf, type Feed } from '../../domain/feed';
import { newestFirst } from '../../domain/requestList';
import type { LiveLink } from '../../sync/socket';
import { requireOnline } from '../session/connection';
import { filesPrepared } from '../filing/draftFiles';
import { allDrafts, draftAt, dropDraft, saveDraft, showDraft, useDrafts } from '../filing/drafts';
import { accountIfOpen, accountStore, openAccount } from '../session/openAccount';
import { refreshRequest } from './requests';
import { sendWithFiles } from '../outbox/uploads';

const messages = feedOf<Message>(({ sentAt }) => sentAt);

export const useLiveLink = accountStore({ link: null as LiveLink | null });

export const useThreads = accountStore<Record<string, Feed<Message> | undefined>>({});

/** A queued message that is not marked `sending` here has failed, maybe before a restart. */
export const useSending = accountStore<Record<string, 'sending' | Failure | undefined>>({});

function liveLink(): LiveLink {
  const { link } = useLiveLink.getState();
  if (!link) throw new Failure('cancelled');
  return link;
}

function keep(requestId: string, thread: Feed<Message>): void {
  useThreads.setState({ [requestId]: thread });
  void openAccount().copies.keep(`chat/${requestId}`, messages.toStore(thread));
  // A message that the server holds has been sent, even if its acknowledgement was lost.
  for (const { id } of thread.items) if (draftAt(id)) void dropDraft(id);
}

export function noteMessage(message: Message): void {
  keep(message.requestId, messages.withItem(useThreads.getState()[message.requestId], message));
}

export async function refreshThread(requestId: string): Promise<void> {
  const page = await openAccount().api.messages(requestId);
  keep(requestId, messages.withLatest(useThreads.getState()[requestId], page));
}

export async function openThread(requestId: string): Promise<void> {
  const account = openAccount();
  if (liveLink().isConnected()) liveLink().join(requestId).catch(ignoreFailure);
  const stored = await account.copies.read(`chat/${requestId}`).catch(() => null);
  if (stored && account === accountIfOpen() && !useThreads.getState()[requestId]) {
    useThreads.setState({ [requestId]: stored });
  }
  await refreshThread(requestId);
}

export async function loadOlderMessages(requestId: string): Promise<void> {
  const thread = useThreads.getState()[requestId];
  if (!thread?.next) return;
  const page = await openAccount().api.messages(requestId, thread.next);
  keep(requestId, messages.withOlder(useThreads.getState()[requestId] ?? thread, page));
}

/** Makes sure that this request's composer has a draft. */
export function beginMessage(requestId: string): void {
  const composing = allDrafts().some(
    (draft) => draft.kind === 'message' && draft.requestId === requestId && !draft.queuedAt
  );
  const blank = { text: '', files: [], queuedAt: null, updatedAt: null };
  if (!composing) showDraft({ kind: 'message', id: newId(), requestId, ...blank });
}

const messageDraft = (id: string) => draftAt(id) as MessageDraft | undefined;

export function editMessage(id: string, text: string): void {
  const draft = messageDraft(id);
  if (draft && !draft.queuedAt) saveDraft({ ...draft, text }).catch(ignoreFailure);
}

/** Sends, or sends again under the same id, so that it is never doubled. */
export async function sendMessage(id: string): Promise<void> {
  if (useSending.getState()[id] === 'sending') return;
  useSending.setState({ [id]: 'sending' });
  try {
    await filesPrepared(id);
    const draft = messageDraft(id);
    if (!draft) return;
    const { requestId } = draft;
    const saved = saveDraft({ ...draft, queuedAt: draft.queuedAt ?? new Date().toISOString() });
    beginMessage(requestId);
    await saved;
    await requireOnline();
    const attachmentIds = draft.files.map((file) => file.id);
    const body = { id, requestId, body: tidyText(draft.text), attachmentIds };
    noteMessage((await sendWithFiles(id, () => liveLink().send(body))).message);
    refreshRequest(requestId).catch(ignoreFailure);
  } catch (error) {
    useSending.setState({ [id]: asFailure(error) });
  }
}

export function useMessageDrafts(requestId: string, which: 'composing' | 'queued') {
  return useDrafts(
    useShallow(({ drafts }) =>
      Object.values(drafts)
        .filter((draft) => draft?.kind === 'message')
        .filter(
          (draft) => draft.requestId === requestId && !draft.queuedAt === (which === 'composing')
        )
        .sort((a, b) => newestFirst(b.queuedAt ?? '', a.queuedAt ?? ''))
    )
  );
}

export function useHasUnsentMessage(requestId: string): boolean {
  const queued = useMessageDrafts(requestId, 'queued');
  return useSending((states) => queued.some(({ id }) => states[id] !== 'sending'));
}
