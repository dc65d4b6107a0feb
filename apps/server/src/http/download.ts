import { Readable } from 'node:stream';

import type { ByteRange } from '@complaints/contracts';
import { Type } from '@sinclair/typebox';
import contentDisposition from 'content-disposition';
import type { FastifyReply } from 'fastify';
import parseRange from 'range-parser';

import type { Context } from '../application/context';
import { Refusal } from '../application/refusal';
import type { Download } from '../application/requests/attachments';
import { MINUTE } from '../application/time';
import type { Endpoint } from './endpoint';

export const FileBytes = Type.String({ format: 'binary' });

/** What the reference says of every download route. */
export const downloadRoute = {
  answers: [
    [200, FileBytes],
    [206, FileBytes],
  ],
  refusals: ['badRange'],
} satisfies Partial<Endpoint>;

/** A proxy takes megabytes at once, and then nothing for as long as a slow phone needs for them. */
const SILENCE_ALLOWED = 20 * MINUTE;

/** As HTTP allows, anything but one well-formed range of bytes gets the whole file. */
function wantedRange(reply: FastifyReply, sizeBytes: number): ByteRange | null {
  const header = reply.request.headers.range;
  if (!header || !/^bytes=(\d+-\d*|-\d+)$/.test(header)) return null;
  // range-parser refuses a suffix longer than the file, which HTTP takes as all of it.
  if (Number(/=-(\d+)/.exec(header)?.[1]) > sizeBytes) return [0, sizeBytes];
  const ranges = parseRange(sizeBytes, header);
  if (typeof ranges !== 'number') return [ranges[0]!.start, ranges[0]!.end + 1];
  reply.header('content-range', `bytes */${sizeBytes}`);
  throw new Refusal('badRange');
}

export function asDownload(context: Context, reply: FastifyReply, { attachment, read }: Download) {
  const { mime, sizeBytes } = attachment;
  const range = wantedRange(reply, sizeBytes);
  const [start, end] = range ?? [0, sizeBytes];
  const name = attachment.fileName.toWellFormed();
  // The plain `filename` stays ASCII, which every client reads alike; `filename*` has the name.
  const fallback = name.replace(/[^ -~]/gu, '_');
  reply.code(range ? 206 : 200).headers({
    'accept-ranges': 'bytes',
    'content-type': mime,
    'content-length': end - start,
    'content-disposition': contentDisposition(name, { fallback }),
    'content-security-policy': "sandbox; default-src 'none'",
    ...(range && { 'content-range': `bytes ${start}-${end - 1}/${sizeBytes}` }),
  });
  if (reply.request.method === 'HEAD') return Readable.from([]);

  reply.raw.setTimeout(SILENCE_ALLOWED);
  // Once the answer has begun, Fastify only cuts it, and tells no error handler.
  return read([start, end]).on('error', (error) => {
    if (reply.raw.headersSent) context.logFault(error);
  });
}
