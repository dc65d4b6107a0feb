import { Type, type Static, type TSchema } from '@sinclair/typebox';

import { instant, nullable, oneOf } from './inputs';
import { fileMimes } from './limits';
import { services, type RequestFields } from './services';
import { statuses } from './status';

// What the server answers with.

const text = Type.String();
const count = Type.Integer();

export const locales = ['ar', 'en'] as const;
export type Locale = (typeof locales)[number];

export const notificationKinds = ['status', 'message'] as const;
export type NotificationKind = (typeof notificationKinds)[number];

export const codePurposes = ['register', 'login', 'reset', 'changePhone', 'delete'] as const;
export type CodePurpose = (typeof codePurposes)[number];

export const User = Type.Object({
  id: text,
  fullName: text,
  nationalId: nullable(text),
  phone: text,
  locale: oneOf(locales),
  createdAt: instant,
});
export type User = Static<typeof User>;

export const Challenge = Type.Object({
  challengeId: text,
  expiresInSeconds: count,
  resendInSeconds: count,
});
export type Challenge = Static<typeof Challenge>;

/** What a right code gives, by the purpose that it was sent for. */
export type Verified = {
  register: { token: string; user: User };
  login: { token: string; user: User };
  reset: { resetToken: string };
  changePhone: { user: User };
  delete: { eraseBy: string };
};

export const VerifiedAnswer = Type.Partial(
  Type.Object({ token: text, user: User, resetToken: text, eraseBy: instant })
);

export const Department = Type.Object({ id: text, nameAr: text, nameEn: text });
export type Department = Static<typeof Department>;

export const FaqItem = Type.Object({
  id: text,
  questionAr: text,
  questionEn: text,
  answerAr: text,
  answerEn: text,
  order: count,
});
export type FaqItem = Static<typeof FaqItem>;

export const Slide = Type.Object({
  id: text,
  titleAr: text,
  titleEn: text,
  bodyAr: text,
  bodyEn: text,
});
export type Slide = Static<typeof Slide>;

export const StatusEvent = Type.Object({
  id: text,
  requestId: text,
  fromStatus: nullable(oneOf(statuses)),
  toStatus: oneOf(statuses),
  departmentId: nullable(text),
  note: nullable(text),
  at: instant,
});
export type StatusEvent = Static<typeof StatusEvent>;

export const Attachment = Type.Object({
  id: text,
  requestId: text,
  messageId: nullable(text),
  fileName: text,
  mime: oneOf(Object.values(fileMimes)),
  sizeBytes: count,
});
export type Attachment = Static<typeof Attachment>;

export const RequestSummary = Type.Object({
  id: text,
  refNo: text,
  type: oneOf(services),
  status: oneOf(statuses),
  departmentId: nullable(text),
  createdAt: instant,
  updatedAt: instant,
  unreadCount: count,
});
export type RequestSummary = Static<typeof RequestSummary>;

export const RequestDetail = Type.Object({
  ...RequestSummary.properties,
  fields: Type.Unsafe<RequestFields>({ type: 'object', additionalProperties: nullable(text) }),
  events: Type.Array(StatusEvent),
  attachments: Type.Array(Attachment),
});
export type RequestDetail = Static<typeof RequestDetail>;

export const Message = Type.Object({
  id: text,
  requestId: text,
  senderRole: oneOf(['citizen', 'department']),
  body: text,
  attachmentIds: Type.Array(text),
  attachments: Type.Array(Attachment),
  sentAt: instant,
  readAt: nullable(instant),
});
export type Message = Static<typeof Message>;

export const Notification = Type.Object({
  id: text,
  requestId: text,
  kind: oneOf(notificationKinds),
  titleAr: text,
  titleEn: text,
  read: Type.Boolean(),
  at: instant,
});
export type Notification = Static<typeof Notification>;

export const ReviewerRequestDetail = Type.Object({
  ...RequestDetail.properties,
  applicant: User,
  messages: Type.Array(Message),
});
export type ReviewerRequestDetail = Static<typeof ReviewerRequestDetail>;

export type List<Item> = { items: Item[] };
export function listOf<Item extends TSchema>(item: Item) {
  return Type.Object({ items: Type.Array(item) });
}

/** Newest first; continue with `?before=<next>` until `next` is null. */
export type Page<Item> = { items: Item[]; next: string | null };
export function pageOf<Item extends TSchema>(item: Item) {
  return Type.Object({ items: Type.Array(item), next: nullable(text) });
}
