import { Type } from '@sinclair/typebox';

import {
  freeText,
  idNumber,
  instant,
  knownDepartment,
  knownPassword,
  nameOrPlace,
  newPassword,
  oneOf,
  oneTimeCode,
  opaqueId,
  optional,
  phoneNumber,
  uuid,
  uuidList,
} from './inputs';
import { limits } from './limits';
import { services, type RequestFields } from './services';
import { locales, notificationKinds } from './shapes';
import { statuses } from './status';

// What callers send. Each goes through `check`, in the app's forms and again on the server.

export const RegisterBody = Type.Object({
  fullName: nameOrPlace,
  nationalId: optional(idNumber),
  phone: phoneNumber,
  password: newPassword,
  locale: oneOf(locales),
});

/** Logs in, and asks to move the account to a new phone. */
export const PhoneAndPasswordBody = Type.Object({ phone: phoneNumber, password: knownPassword });

export const VerifyBody = Type.Object({ challengeId: opaqueId, code: oneTimeCode });

export const ResendBody = Type.Object({ challengeId: opaqueId });

export const ResetBody = Type.Object({ phone: phoneNumber });

export const ResetConfirmBody = Type.Object({ resetToken: opaqueId, password: newPassword });

export const PasswordChangeBody = Type.Object({ oldPassword: knownPassword, newPassword });

export const AccountBody = Type.Object({ locale: oneOf(locales) });

export const UploadFields = Type.Object({
  id: uuid,
  fileName: freeText(1, limits.fileNameLength),
});

/** `checkSubmission` also checks `fields`, by the form of its `type`. */
export const SubmitBody = Type.Object({
  id: uuid,
  type: oneOf(services),
  fields: Type.Unsafe<RequestFields>({ type: 'object', default: {} }),
  attachmentIds: uuidList(limits.filesPerSubmission),
});

export const ReadBody = Type.Object({ kind: oneOf(notificationKinds), upTo: instant });

/** The `next` of the page before. */
const cursor = optional(Type.String({ pattern: '^[0-9TZ:.-]{24}_[0-9a-f-]{36}$' }));

export const PageQuery = Type.Object({ before: cursor });

export const QueueQuery = Type.Object({ status: optional(oneOf(statuses)), before: cursor });

export const JoinBody = Type.Object({ requestId: opaqueId });

/** `checkMessage` also asks for a body or a file. */
export const MessageBody = Type.Object({
  id: uuid,
  requestId: opaqueId,
  body: Type.String({ ...freeText(0, limits.messageLength), default: '' }),
  attachmentIds: uuidList(limits.filesPerMessage),
});

export const AssignBody = Type.Object({ departmentId: knownDepartment });

/** `checkStatusMove` also asks for a `note` where `needsNote` says so. */
export const StatusBody = Type.Object({
  status: oneOf(statuses),
  note: optional(freeText(1, limits.longTextLength)),
});

export const DepartmentMessageBody = Type.Object({ body: freeText(1, limits.messageLength) });

export const HoldBody = Type.Object({ held: Type.Boolean() });

const TEN_YEARS_IN_SECONDS = 10 * 366 * 24 * 60 * 60;

export const ClockBody = Type.Object({
  advanceSeconds: Type.Number({ minimum: 0, maximum: TEN_YEARS_IN_SECONDS }),
});
