import { UploadProgress } from '@complaints/contracts';

import {
  discardFile,
  downloadOwnFile,
  showUploadProgress,
} from '../../application/requests/attachments';
import { uploadOwnFile } from '../../application/uploads/receive';
import { asDownload, downloadRoute } from '../download';
import type { Endpoint } from '../endpoint';
import { uploadReader } from '../readUpload';
import { answerUpload, uploadRoute } from '../upload';

export const fileEndpoints: Endpoint[] = [
  {
    method: 'POST',
    url: '/requests/:id/attachments',
    audience: 'citizen',
    allowance: 'transfers',
    summary:
      'Upload a PDF, JPEG, PNG or DOCX, whole or in parts, under the id that the request has or will have',
    ...uploadRoute,
    async handle({ context, session, id, reply }) {
      const readUpload = uploadReader(reply.request.raw);
      return answerUpload(reply, await uploadOwnFile(context, session.userId, id, readUpload));
    },
  },
  {
    method: 'GET',
    url: '/attachments/:id/progress',
    audience: 'citizen',
    allowance: 'transfers',
    summary: 'The bytes of an upload that have arrived, and its attachment once it is whole',
    answers: [[200, UploadProgress]],
    handle: ({ context, session, id }) => showUploadProgress(context, session.userId, id),
  },
  {
    method: 'GET',
    url: '/attachments/:id',
    audience: 'citizen',
    allowance: (headers) => (headers.range ? 'transfers' : undefined),
    summary: 'Download a file, or a Range of it',
    ...downloadRoute,
    handle: async ({ context, session, id, reply }) =>
      asDownload(context, reply, await downloadOwnFile(context, session.userId, id)),
  },
  {
    method: 'DELETE',
    url: '/attachments/:id',
    audience: 'citizen',
    summary: 'Remove a file, whole or unfinished, that is part of no request or message',
    answers: [[204]],
    refusals: ['attachmentInUse'],
    handle: ({ context, session, id }) => discardFile(context, session.userId, id),
  },
];
