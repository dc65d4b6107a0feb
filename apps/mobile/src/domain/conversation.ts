import type { Message, StatusEvent } from '@complaints/contracts';

import type { Feed } from './feed';
import { newestFirst } from './requestList';

export type Question = StatusEvent & { note: string };

export type Said = Message | Question;

export const timeOf = (said: Said) => ('sentAt' in said ? said.sentAt : said.at);

export const isMine = (said: Said) => 'sentAt' in said && said.senderRole === 'citizen';

/** The messages and the department's questions, which a reply answers, oldest first. */
export function conversationOf(thread: Feed<Message> | undefined, events: readonly StatusEvent[]) {
  const messages = thread?.items ?? [];
  // A question from before the loaded pages would hide the gap.
  const since = (thread?.next && messages.at(-1)?.sentAt) || '';
  const questions = events.filter(
    (event): event is Question =>
      event.toStatus === 'needsInfo' && !!event.note && event.at >= since
  );
  return [...messages, ...questions].sort((a, b) => newestFirst(timeOf(b), timeOf(a)));
}
