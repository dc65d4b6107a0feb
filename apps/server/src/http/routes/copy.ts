import { fileMimes } from '@complaints/contracts';
import contentDisposition from 'content-disposition';

import { copyRequest } from '../../application/requests/copy';
import { FileBytes } from '../download';
import type { Endpoint } from '../endpoint';

export const copyEndpoint: Endpoint = {
  method: 'GET',
  url: '/requests/:id/copy',
  audience: 'citizen',
  allowance: 'documents',
  summary: "A PDF of the request and its answer, in the account's language",
  answers: [[200, FileBytes]],
  async handle({ context, session, id, reply }) {
    const { fileName, bytes } = await copyRequest(context, session.userId, id);
    reply.type(fileMimes.pdf).header('content-disposition', contentDisposition(fileName));
    return bytes;
  },
};
