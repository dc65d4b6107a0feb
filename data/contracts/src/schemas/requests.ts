import { Type, type Static } from '@sinclair/typebox';

import { fileMimes, limits } from '../limits';
import { type RequestFields, services } from '../services';
import { statuses } from '../status';
import {
  count,
  freeText,
  instant,
  nullable,
  oneOf,
  opaqueId,
  optional,
  text,
  uuid,
  uuidList,
} from './inputs';

export const notificationKinds = ['status', 'message'] as const;
export type NotificationKind = (typeof notificationKinds)[number];

export const Attachment = Type.Object({
  id: text,
  requestId: text,
  messageId: nullable(text),
  fileName: text,
  mime: oneOf(Object.values(fileMimes)),
  sizeBytes: count,
});
export type Attachment = Static<typeof Attachment>;

export const StatusEvent = Type.Object({
  id: text,
  requestId: text,
  fromStatus: nullable(oneOf(statuses)),
  toStatus: oneOf(statuses),
  departmentId: nullable(text),
  note: nullable(text),
  at: instant,
  attachments: Type.Array(Attachment),
});
export type StatusEvent = Static<typeof StatusEvent>;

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

/** Rows as they are now, each with its request. Call again with `cursor` while there is `more`. */
export const Changes = Type.Object({
  requests: Type.Array(RequestDetail),
  messages: Type.Array(Message),
  notifications: Type.Array(Notification),
  cursor: text,
  more: Type.Boolean(),
});
export type Changes = Static<typeof Changes>;

export const ChangesQuery = Type.Object({ since: optional(opaqueId) });

export const UploadFields = Type.Object({
  id: uuid,
  fileName: freeText(1, limits.fileNameLength),
});

const wholeNumber = (description: string) => Type.String({ pattern: '^\\d{1,15}$', description });

/** The fields of an upload whose `file` is one part of the whole. */
export const PartFields = Type.Object({
  ...UploadFields.properties,
  offset: wholeNumber('Where the part begins.'),
  sizeBytes: wholeNumber('Of the whole file.'),
  sha256: Type.String({ pattern: '^[0-9a-fA-F]{64}$', description: 'Of the whole file.' }),
});

/** From `start` up to, but not including, `end`. */
export type ByteRange = [start: number, end: number];

export const HeldRanges = Type.Object({
  ranges: Type.Unsafe<ByteRange[]>(Type.Array(Type.Array(count))),
});
export type HeldRanges = Static<typeof HeldRanges>;

export const UploadProgress = Type.Object({
  ...HeldRanges.properties,
  attachment: nullable(Attachment),
});
export type UploadProgress = Static<typeof UploadProgress>;

/** `checkSubmission` also checks `fields`, by the form of its `type`. */
export const SubmitBody = Type.Object({
  id: uuid,
  type: oneOf(services),
  fields: Type.Unsafe<RequestFields>({ type: 'object', default: {} }),
  attachmentIds: uuidList(limits.filesPerSubmission),
});

export const ReadBody = Type.Object({ kind: oneOf(notificationKinds), upTo: instant });

export const JoinBody = Type.Object({ requestId: opaqueId });

/** `checkMessage` also asks for a body or a file. */
export const MessageBody = Type.Object({
  id: uuid,
  requestId: opaqueId,
  body: Type.String({ ...freeText(0, limits.messageLength), default: '' }),
  attachmentIds: uuidList(limits.filesPerMessage),
});
