import type { Message, StatusEvent } from '@complaints/contracts';

import { oldestFirst, type TrackedRequest } from './trackedRequests';

export type Question = StatusEvent & { note: string };

export type Said = Message | Question;

export const timeOf = (said: Said) => ('sentAt' in said ? said.sentAt : said.at);

export const isMine = (said: Said) => 'sentAt' in said && said.senderRole === 'citizen';

/** The messages and the department's questions, which a reply answers, oldest first. */
export function conversationOf({ messages, events }: TrackedRequest): Said[] {
  const questions = events.filter(
    (event): event is Question => event.toStatus === 'needsInfo' && !!event.note
  );
  return [...messages, ...questions].sort(oldestFirst(timeOf));
}
