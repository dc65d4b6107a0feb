import { Type, type Static } from '@sinclair/typebox';

import { oneOf } from './schemas/inputs';

export const reasons = [
  'required',
  'tooShort',
  'tooLong',
  'invalid',
  'future',
  'beforeBirth',
] as const;
export type Reason = (typeof reasons)[number];
export type FieldReasons = Record<string, Reason>;

/** Every error code, with its HTTP status. The server sends codes; the app owns the words. */
export const errorStatuses = {
  badRequest: 400,
  unauthorized: 401,
  wrongCredentials: 403,
  forbidden: 403,
  notFound: 404,
  phoneTaken: 409,
  openLimit: 409,
  storageLimit: 409,
  attachmentInUse: 409,
  badTransition: 409,
  chatUnassigned: 409,
  chatClosed: 409,
  codeExpired: 410,
  cursorExpired: 410,
  bodyTooLarge: 413,
  fileTooLarge: 413,
  fileType: 415,
  badRange: 416,
  validation: 422,
  wrongCode: 422,
  samePhone: 422,
  samePassword: 422,
  emptyFile: 422,
  fileDamaged: 422,
  rateLimited: 429,
  codeLocked: 429,
  resendTooSoon: 429,
  sendLimit: 429,
  internal: 500,
  smsUnavailable: 503,
  unavailable: 503,
  storageFull: 507,
} as const;
export type ErrorCode = keyof typeof errorStatuses;

export const ErrorBody = Type.Object({
  code: oneOf(Object.keys(errorStatuses) as ErrorCode[]),
  fields: Type.Optional(
    Type.Unsafe<FieldReasons>({ type: 'object', additionalProperties: oneOf(reasons) })
  ),
  retryAfterSeconds: Type.Optional(Type.Integer()),
  attemptsLeft: Type.Optional(Type.Integer()),
  accountDeleted: Type.Optional(Type.Boolean()),
});
export type ErrorBody = Static<typeof ErrorBody>;
