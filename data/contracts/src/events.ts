import type { Clean } from './check';
import type { ErrorBody } from './errors';
import type { Locale } from './schemas/account';
import type {
  Message,
  MessageBody,
  Notification,
  RequestSummary,
  StatusEvent,
} from './schemas/requests';

export type Acknowledged<Answer> = Answer | { error: ErrorBody };

export type StatusChange = { request: RequestSummary; event: StatusEvent };

export type EventsToServer = {
  'request:join': (
    payload: { requestId: string },
    acknowledge: (answer: Acknowledged<object>) => void
  ) => void;
  'message:send': (
    payload: Clean<typeof MessageBody>,
    acknowledge: (answer: Acknowledged<{ message: Message }>) => void
  ) => void;
};

export type EventsToPhone = {
  'message:new': (message: Message) => void;
  'status:changed': (change: StatusChange) => void;
  'notification:new': (notification: Notification) => void;
  /** For a change that writes no notification: a submission, a citizen's message, a read mark. */
  changed: (nothing: Record<string, never>) => void;
};

/** All that a notification says: it may show on a shared phone. */
export function notificationTitle(refNo: string, locale: Locale): string {
  return locale === 'ar' ? `تحديث على الطلب ${refNo}` : `Update on request ${refNo}`;
}
