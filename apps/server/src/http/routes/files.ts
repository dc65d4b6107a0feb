import { Attachment, UploadFields } from '@complaints/contracts';
import { Type } from '@sinclair/typebox';

import { discardFile, downloadOwnFile } from '../../application/requests/attachments';
import { uploadFile } from '../../application/requests/uploads';
import { asDownload, FileBytes } from '../download';
import { createdOrRepeated, type Endpoint } from '../endpoint';
import { uploadReader } from '../readUpload';

export const fileEndpoints: Endpoint[] = [
  {
    method: 'POST',
    url: '/requests/:id/attachments',
    audience: 'citizen',
    summary: 'Upload a PDF, JPEG, PNG or DOCX, under the id that the request has or will have',
    body: Type.Object({ ...UploadFields.properties, file: FileBytes }),
    multipart: true,
    answers: [
      [201, Attachment],
      [200, Attachment],
    ],
    refusals: ['fileTooLarge', 'fileType', 'emptyFile', 'chatClosed', 'storageLimit'],
    async handle({ context, session, id, reply }) {
      const readUpload = uploadReader(reply.request.raw);
      return createdOrRepeated(reply, await uploadFile(context, session.userId, id, readUpload));
    },
  },
  {
    method: 'GET',
    url: '/attachments/:id',
    audience: 'citizen',
    summary: 'Download a file',
    answers: [[200, FileBytes]],
    handle: async ({ context, session, id, reply }) =>
      asDownload(reply, await downloadOwnFile(context, session.userId, id)),
  },
  {
    method: 'DELETE',
    url: '/attachments/:id',
    audience: 'citizen',
    summary: 'Remove a file that is part of no request or message',
    answers: [[204]],
    refusals: ['attachmentInUse'],
    handle: ({ context, session, id }) => discardFile(context, session.userId, id),
  },
];
