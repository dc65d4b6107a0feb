import { useShallow } from 'zustand/react/shallow';

import { newId } from '../../device/storage/cipher';
import { blankDraft, queued, type Draft, type MessageDraft } from '../../domain/drafts';
import {
  draftAt,
  draftsOf,
  dropDraft,
  editDraft,
  hideDraft,
  showDraft,
  useOutbox,
} from '../filing/drafts';
import { openAccount } from '../session/openAccount';
import { dequeue, enqueue } from './queue';

const messagesIn = (drafts: readonly Draft[], requestId: string) =>
  drafts.filter(
    (draft): draft is MessageDraft => draft.kind === 'message' && draft.requestId === requestId
  );

const composedIn = (drafts: readonly Draft[], requestId: string) =>
  messagesIn(drafts, requestId).find(({ queuedAt }) => !queuedAt);

export const useComposedMessage = (requestId: string) =>
  useOutbox(({ drafts }) => composedIn(Object.values(drafts), requestId));

/** Those for which Send was pressed, and that the server is not yet known to have. */
export const useUnsentMessages = (requestId: string) =>
  useOutbox(useShallow(({ drafts }) => queued(messagesIn(Object.values(drafts), requestId))));

/** Makes sure that this request's composer has a draft. */
export function beginMessage(requestId: string): void {
  const account = openAccount();
  if (composedIn(draftsOf(account), requestId)) return;
  showDraft(account, { ...blankDraft, kind: 'message', id: newId(), requestId, text: '' });
}

export function editMessage(id: string, text: string): void {
  if (!draftAt(id)?.queuedAt) void editDraft(openAccount(), id, (draft) => ({ ...draft, text }));
}

export async function sendMessage(id: string): Promise<void> {
  const draft = draftAt(id);
  if (!draft) return;
  const queuing = enqueue(openAccount(), draft);
  beginMessage(draft.requestId);
  await queuing;
}

/** Takes a message back into the composer, ahead of whatever was written there since. */
export async function cancelMessage(id: string): Promise<void> {
  const account = openAccount();
  const message = draftAt(id);
  if (message?.kind !== 'message' || !message.queuedAt || message.dispatched) return;
  const later = composedIn(draftsOf(account), message.requestId);
  const dequeuing = dequeue(account, message);
  if (!later) return dequeuing;
  const isNew = ({ pickedHash }: { pickedHash: string | null }) =>
    !pickedHash || message.files.every((file) => file.pickedHash !== pickedHash);
  const merged = {
    ...later,
    text: [message.text, later.text].filter(Boolean).join('\n'),
    files: [...message.files, ...later.files.filter(isNew)],
    pendingFiles: [...message.pendingFiles, ...later.pendingFiles],
  };
  hideDraft(account, message);
  await Promise.all([dequeuing, editDraft(account, later.id, () => merged)]);
  await dropDraft(account, { ...message, files: [], pendingFiles: [] });
}
