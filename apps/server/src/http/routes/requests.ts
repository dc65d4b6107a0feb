import {
  Changes,
  ChangesQuery,
  listOf,
  Message,
  Notification,
  pageOf,
  PageQuery,
  ReadBody,
  RequestDetail,
  RequestSummary,
  SubmitBody,
} from '@complaints/contracts';

import { pullChanges } from '../../application/requests/changes';
import { listChat } from '../../application/requests/chat';
import { submitRequest } from '../../application/requests/submission';
import {
  listNotifications,
  listRequests,
  markRead,
  showRequest,
} from '../../application/requests/tracking';
import { createdOrRepeated, type Endpoint } from '../endpoint';

export const requestEndpoints: Endpoint[] = [
  {
    method: 'POST',
    url: '/requests',
    audience: 'citizen',
    summary: 'Submit a request; a repeated id answers 200 with the stored one',
    body: SubmitBody,
    example: {
      id: '3f0c1a52-7d1e-4b8a-9c55-0e6f2b7a9d10',
      type: 'complaint',
      fields: {
        subject: 'service',
        departmentId: 'civilAffairs',
        incidentDate: '2025-03-27',
        incidentPlace: 'Central office',
        description: 'The counter closed two hours before the posted time.',
      },
      attachmentIds: [],
    },
    answers: [
      [201, RequestDetail],
      [200, RequestDetail],
    ],
    refusals: ['openLimit', 'notFound'],
    handle: async ({ context, session, body, reply }) =>
      createdOrRepeated(reply, await submitRequest(context, session.userId, body)),
  },
  {
    method: 'GET',
    url: '/requests',
    audience: 'citizen',
    summary: "The user's requests, newest update first",
    answers: [[200, listOf(RequestSummary)]],
    handle: ({ context, session }) => listRequests(context, session.userId),
  },
  {
    method: 'GET',
    url: '/requests/:id',
    audience: 'citizen',
    summary: 'One request, with its answers, events and files',
    answers: [[200, RequestDetail]],
    handle: ({ context, session, id }) => showRequest(context, session.userId, id),
  },
  {
    method: 'POST',
    url: '/requests/:id/read',
    audience: 'citizen',
    summary: 'Mark one kind of update as read, up to the updatedAt that was shown',
    body: ReadBody,
    answers: [[200, RequestSummary]],
    handle: ({ context, session, id, body }) => markRead(context, session.userId, id, body),
  },
  {
    method: 'GET',
    url: '/requests/:id/messages',
    audience: 'citizen',
    summary: "A request's chat, newest first",
    query: PageQuery,
    answers: [[200, pageOf(Message)]],
    handle: ({ context, session, id, query }) => listChat(context, session.userId, id, query),
  },
  {
    method: 'GET',
    url: '/notifications',
    audience: 'citizen',
    summary: "The user's notifications, newest first",
    query: PageQuery,
    answers: [[200, pageOf(Notification)]],
    handle: ({ context, session, query }) => listNotifications(context, session.userId, query),
  },
  {
    method: 'GET',
    url: '/changes',
    audience: 'citizen',
    summary: "The user's requests, messages and notifications that changed after a cursor, or all",
    query: ChangesQuery,
    compress: { threshold: 512 },
    answers: [[200, Changes]],
    refusals: ['cursorExpired'],
    handle: ({ context, session, query }) => pullChanges(context, session.userId, query),
  },
];
