import { Type } from '@sinclair/typebox';
import contentDisposition from 'content-disposition';
import type { FastifyReply } from 'fastify';

import type { Download } from '../application/requests/attachments';

export const FileBytes = Type.String({ format: 'binary' });

export function asDownload(reply: FastifyReply, { attachment, bytes }: Download) {
  const name = attachment.fileName.toWellFormed();
  // The plain `filename` stays ASCII, which every client reads alike; `filename*` has the name.
  const fallback = name.replace(/[^ -~]/gu, '_');
  reply.headers({
    'content-type': attachment.mime,
    'content-length': attachment.sizeBytes,
    'content-disposition': contentDisposition(name, { fallback }),
    'content-security-policy': "sandbox; default-src 'none'",
  });
  return bytes;
}
