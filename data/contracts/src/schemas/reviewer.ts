import { Type, type Static } from '@sinclair/typebox';

import { limits } from '../limits';
import { statuses } from '../status';
import { User } from './account';
import { freeText, knownDepartment, oneOf, optional } from './inputs';
import { pageCursor } from './lists';
import { Message, RequestDetail } from './requests';

export const ReviewerRequestDetail = Type.Object({
  ...RequestDetail.properties,
  applicant: User,
  messages: Type.Array(Message),
});
export type ReviewerRequestDetail = Static<typeof ReviewerRequestDetail>;

export const QueueQuery = Type.Object({ status: optional(oneOf(statuses)), before: pageCursor });

export const AssignBody = Type.Object({ departmentId: knownDepartment });

/** `checkStatusMove` also asks for a `note` where `needsNote` says so. */
export const StatusBody = Type.Object({
  status: oneOf(statuses),
  note: optional(freeText(1, limits.longTextLength)),
});

export const DepartmentMessageBody = Type.Object({ body: freeText(1, limits.messageLength) });

export const HoldBody = Type.Object({ held: Type.Boolean() });
