import { Type, type Static } from '@sinclair/typebox';

import { limits } from '../limits';
import { services } from '../services';
import { statuses } from '../status';
import { User } from './account';
import {
  freeText,
  instant,
  knownDepartment,
  nameOrPlace,
  nullable,
  oneOf,
  optional,
  text,
  uuid,
  uuidList,
} from './inputs';
import { pageCursor } from './lists';
import { Message, RequestDetail, RequestSummary } from './requests';

const staffOnly = {
  held: Type.Boolean(),
  citizenWroteLast: Type.Boolean(),
  eraseAt: nullable(instant),
};

export const ReviewerRequestSummary = Type.Object({ ...RequestSummary.properties, ...staffOnly });
export type ReviewerRequestSummary = Static<typeof ReviewerRequestSummary>;

export const ReviewerRequestDetail = Type.Object({
  ...RequestDetail.properties,
  ...staffOnly,
  applicant: User,
  messages: Type.Array(Message),
});
export type ReviewerRequestDetail = Static<typeof ReviewerRequestDetail>;

const trueOrFalse = optional(oneOf(['true', 'false']));

export const QueueQuery = Type.Object({
  status: optional(oneOf(statuses)),
  type: optional(oneOf(services)),
  departmentId: optional(text),
  refNo: optional(text),
  updatedAfter: optional(
    Type.String({ pattern: '^\\d{4}-\\d\\d-\\d\\d(T[\\d:.]+(Z|[-+ ]\\d\\d:\\d\\d))?$' })
  ),
  held: trueOrFalse,
  citizenWroteLast: trueOrFalse,
  before: pageCursor,
});

/** Chosen by the caller, so that a call can be repeated safely. */
const clientId = optional(uuid);

export const AssignBody = Type.Object({ id: clientId, departmentId: knownDepartment });

/** `checkStatusMove` also asks for a `note` where `needsNote` says so, or files are attached. */
export const StatusBody = Type.Object({
  id: clientId,
  status: oneOf(statuses),
  note: optional(freeText(1, limits.longTextLength)),
  attachmentIds: uuidList(limits.filesPerMessage),
});

export const DepartmentMessageBody = Type.Object({
  id: clientId,
  body: freeText(1, limits.messageLength),
  attachmentIds: uuidList(limits.filesPerMessage),
});

export const HoldBody = Type.Object({ held: Type.Boolean() });

export const ReviewerBody = Type.Object({
  name: nameOrPlace,
  departmentId: optional(knownDepartment),
});

export const ReviewersQuery = Type.Object({ revoked: trueOrFalse });

export const ReviewerAccount = Type.Object({
  id: text,
  name: text,
  departmentId: nullable(text),
  createdAt: instant,
  revokedAt: nullable(instant),
});
export type ReviewerAccount = Static<typeof ReviewerAccount>;

export const NewReviewerAccount = Type.Object({ ...ReviewerAccount.properties, token: text });

export const AuditEntry = Type.Object({
  id: text,
  at: instant,
  reviewerId: nullable(text),
  action: oneOf([
    'openCase',
    'downloadFile',
    'uploadFile',
    'assign',
    'changeStatus',
    'sendMessage',
    'hold',
    'release',
    'changeApplicantPhone',
    'addReviewer',
    'revokeReviewer',
  ]),
  requestId: nullable(text),
  /** The department, the status, or the id of the file, message or reviewer. */
  detail: nullable(text),
});
export type AuditEntry = Static<typeof AuditEntry>;

export const AuditQuery = Type.Object({
  requestId: optional(uuid),
  reviewerId: optional(uuid),
  before: pageCursor,
});
