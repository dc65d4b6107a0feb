import {
  AssignBody,
  DepartmentMessageBody,
  HoldBody,
  Message,
  pageOf,
  QueueQuery,
  RequestDetail,
  RequestSummary,
  ReviewerRequestDetail,
  StatusBody,
} from '@complaints/contracts';

import { downloadSentFile } from '../../application/requests/attachments';
import { sendDepartmentMessage } from '../../application/requests/chat';
import {
  assignDepartment,
  changeStatus,
  holdRequest,
  listQueue,
  showCase,
} from '../../application/requests/review';
import { asDownload, FileBytes } from '../download';
import type { Endpoint } from '../endpoint';

export const reviewerEndpoints: Endpoint[] = [
  {
    method: 'GET',
    url: '/admin/requests',
    audience: 'reviewer',
    summary: 'All requests, newest update first',
    query: QueueQuery,
    answers: [[200, pageOf(RequestSummary)]],
    handle: ({ context, query }) => listQueue(context, query),
  },
  {
    method: 'GET',
    url: '/admin/requests/:id',
    audience: 'reviewer',
    summary: 'One request, with its applicant and chat',
    answers: [[200, ReviewerRequestDetail]],
    handle: ({ context, id }) => showCase(context, id),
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
    handle: ({ context, id, body }) => assignDepartment(context, id, body),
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
    handle: ({ context, id, body }) => changeStatus(context, id, body),
  },
  {
    method: 'POST',
    url: '/admin/requests/:id/messages',
    audience: 'reviewer',
    summary: 'Write to the applicant',
    body: DepartmentMessageBody,
    example: { body: 'Please send a photo of your passport.' },
    answers: [[201, Message]],
    refusals: ['chatUnassigned', 'chatClosed'],
    handle: ({ context, id, body }) => sendDepartmentMessage(context, id, body),
  },
  {
    method: 'POST',
    url: '/admin/requests/:id/hold',
    audience: 'reviewer',
    summary: "Keep a request and its applicant's identity past a deletion, or release it",
    body: HoldBody,
    example: { held: true },
    answers: [[204]],
    handle: ({ context, id, body }) => holdRequest(context, id, body),
  },
  {
    method: 'GET',
    url: '/admin/attachments/:id',
    audience: 'reviewer',
    summary: 'Download a file that was submitted or sent in chat',
    answers: [[200, FileBytes]],
    handle: async ({ context, id, reply }) =>
      asDownload(reply, await downloadSentFile(context, id)),
  },
];
