import { needsNote, type Attachment } from '@complaints/contracts';

import type { MessageDraft } from './drafts';
import { oldestFirst, type TrackedRequest } from './trackedRequests';

export type ChatEntry = Readonly<{
  id: string;
  from: 'citizen' | 'department' | 'question' | 'answer';
  text: string;
  files: readonly Attachment[];
  /** The same instant as its notification has. */
  at: string;
  /** Set while it is in the outbox. */
  unsent?: MessageDraft;
}>;

/** The messages, with the department's questions and answer, oldest first; then the unsent. */
export function conversationOf(
  { messages, events }: Pick<TrackedRequest, 'messages' | 'events'>,
  queued: readonly MessageDraft[]
): ChatEntry[] {
  const entries: ChatEntry[] = [];
  for (const { id, senderRole, body, attachments, sentAt } of messages) {
    entries.push({ id, from: senderRole, text: body, files: attachments, at: sentAt });
  }
  for (const { id, toStatus, note, attachments, at } of events) {
    const from = toStatus === 'needsInfo' ? 'question' : 'answer';
    if (note && needsNote(toStatus)) entries.push({ id, from, text: note, files: attachments, at });
  }
  entries.sort(oldestFirst(({ at }) => at));
  for (const unsent of queued) {
    if (messages.some(({ id }) => id === unsent.id)) continue;
    entries.push({ id: unsent.id, from: 'citizen', text: unsent.text, files: [], at: '', unsent });
  }
  return entries;
}
