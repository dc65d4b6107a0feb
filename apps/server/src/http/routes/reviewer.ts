import {
  AssignBody,
  AuditEntry,
  AuditQuery,
  DepartmentMessageBody,
  HoldBody,
  listOf,
  Message,
  NewReviewerAccount,
  pageOf,
  QueueQuery,
  RequestDetail,
  ReviewerAccount,
  ReviewerBody,
  ReviewerRequestDetail,
  ReviewerRequestSummary,
  ReviewersQuery,
  StatusBody,
} from '@complaints/contracts';

import {
  assignDepartment,
  changeStatus,
  holdRequest,
  sendDepartmentMessage,
} from '../../application/reviewers/actions';
import { listAudit } from '../../application/reviewers/audit';
import { listQueue, openCase } from '../../application/reviewers/cases';
import { downloadSentFile, uploadStaffFile } from '../../application/reviewers/files';
import { addReviewer, removeReviewer, showReviewers } from '../../application/reviewers/manage';
import { asDownload, downloadRoute } from '../download';
import { createdOrRepeated, type Endpoint } from '../endpoint';
import { uploadReader } from '../readUpload';
import { answerUpload, uploadRoute } from '../upload';

const caseEndpoints: Endpoint[] = [
  {
    method: 'GET',
    url: '/admin/requests',
    audience: 'reviewer',
    summary: "The requests within the reviewer's reach, newest update first",
    query: QueueQuery,
    answers: [[200, pageOf(ReviewerRequestSummary)]],
    handle: ({ context, reviewer, query }) => listQueue(context, reviewer, query),
  },
  {
    method: 'GET',
    url: '/admin/requests/:id',
    audience: 'reviewer',
    summary: 'One request, with its applicant and chat',
    answers: [[200, ReviewerRequestDetail]],
    handle: ({ context, reviewer, id }) => openCase(context, reviewer, id),
  },
  {
    method: 'POST',
    url: '/admin/requests/:id/assign',
    audience: 'reviewer',
    summary: 'Give a request to a department, which starts its review',
    body: AssignBody,
    example: { departmentId: 'legalAffairs' },
    answers: [[200, RequestDetail]],
    refusals: ['badTransition'],
    handle: ({ context, reviewer, id, body }) => assignDepartment(context, reviewer, id, body),
  },
  {
    method: 'POST',
    url: '/admin/requests/:id/status',
    audience: 'reviewer',
    summary: 'Ask (needsInfo), answer (resolved, rejected), resume (underReview) or close',
    body: StatusBody,
    example: { status: 'resolved', note: 'Your request has been granted.' },
    answers: [[200, RequestDetail]],
    refusals: ['badTransition'],
    handle: ({ context, reviewer, id, body }) => changeStatus(context, reviewer, id, body),
  },
  {
    method: 'POST',
    url: '/admin/requests/:id/messages',
    audience: 'reviewer',
    summary: 'Write to the applicant',
    body: DepartmentMessageBody,
    example: { body: 'Please send a photo of your passport.' },
    answers: [
      [201, Message],
      [200, Message],
    ],
    refusals: ['chatUnassigned', 'chatClosed'],
    handle: async ({ context, reviewer, id, body, reply }) =>
      createdOrRepeated(reply, await sendDepartmentMessage(context, reviewer, id, body)),
  },
  {
    method: 'POST',
    url: '/admin/requests/:id/attachments',
    audience: 'reviewer',
    summary: 'Upload a file, which the applicant sees once a status or message names it',
    ...uploadRoute,
    async handle({ context, reviewer, id, reply }) {
      const readUpload = uploadReader(reply.request.raw);
      return answerUpload(reply, await uploadStaffFile(context, reviewer, id, readUpload));
    },
  },
  {
    method: 'POST',
    url: '/admin/requests/:id/hold',
    audience: 'reviewer',
    summary: "Keep a request and its applicant's identity past a deletion, or release it",
    body: HoldBody,
    example: { held: true },
    answers: [[204]],
    handle: ({ context, reviewer, id, body }) => holdRequest(context, reviewer, id, body),
  },
  {
    method: 'GET',
    url: '/admin/attachments/:id',
    audience: 'reviewer',
    summary: 'Download a file that is part of a request, an event or a message',
    ...downloadRoute,
    handle: async ({ context, reviewer, id, reply }) =>
      asDownload(context, reply, await downloadSentFile(context, reviewer, id)),
  },
];

const adminEndpoints: Endpoint[] = [
  {
    method: 'POST',
    url: '/admin/reviewers',
    audience: 'admin',
    summary: 'Add a reviewer, whose token is shown this once',
    body: ReviewerBody,
    example: { name: 'Rana Aziz', departmentId: 'legalAffairs' },
    answers: [[201, NewReviewerAccount]],
    handle: ({ context, reviewer, body }) => addReviewer(context, reviewer, body),
  },
  {
    method: 'GET',
    url: '/admin/reviewers',
    audience: 'admin',
    summary: 'The reviewers, or those who have been revoked',
    query: ReviewersQuery,
    answers: [[200, listOf(ReviewerAccount)]],
    handle: ({ context, query }) => showReviewers(context, query),
  },
  {
    method: 'DELETE',
    url: '/admin/reviewers/:id',
    audience: 'admin',
    summary: "Revoke a reviewer's token",
    answers: [[204]],
    handle: ({ context, reviewer, id }) => removeReviewer(context, reviewer, id),
  },
  {
    method: 'GET',
    url: '/admin/audit',
    audience: 'admin',
    summary: 'Who opened a case, fetched a file or changed anything, newest first',
    query: AuditQuery,
    answers: [[200, pageOf(AuditEntry)]],
    handle: ({ context, query }) => listAudit(context, query),
  },
];

export const reviewerEndpoints = [...caseEndpoints, ...adminEndpoints];
