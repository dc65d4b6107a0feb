import type { IncomingMessage, ServerResponse } from 'node:http';

import compress from '@fastify/compress';
import Fastify, { type FastifyInstance, type FastifyReply } from 'fastify';
import type { Logger } from 'pino';

import type { Context } from '../application/context';
import { Refusal } from '../application/refusal';
import { MINUTE, SECOND } from '../application/time';
import { acceptJsonAndUploads, sendError } from './api';
import { LARGEST_BODY_READ } from './readUpload';

export const JSON_BODY_BYTES = 64 * 1024;

export type Tls = { cert: Buffer; key: Buffer };

type Options = { tls?: Tls; strictTransport: boolean; log: Logger };

/** Node would read a refused body to its end, however long. Its sender gets time to hear why. */
function cutOffEndlessBody(request: IncomingMessage) {
  if (request.complete || Number(request.headers['content-length']) <= LARGEST_BODY_READ) return;
  setTimeout(() => request.complete || request.destroy(), 2 * SECOND).unref();
}

/** The idle limit is for silent callers, not for one whose write or audit entry waits for a rewrite. */
function waitWhileWorking(request: IncomingMessage, response: ServerResponse) {
  response.on('timeout', () => {
    if (!request.complete || response.headersSent) request.socket.destroy();
  });
}

/** A server with the rules that hold for every route, and no route yet. */
export async function createHttpServer(
  context: Context,
  options: Options
): Promise<FastifyInstance> {
  const headers = {
    'cache-control': 'no-store',
    'x-content-type-options': 'nosniff',
    ...(options.strictTransport && { 'strict-transport-security': 'max-age=63072000' }),
  };
  const app = Fastify({
    ...(options.tls && { https: options.tls }),
    bodyLimit: JSON_BODY_BYTES,
    // Longer than Socket.IO's 25 s between pings, and than a full file takes at 100 kbit/s.
    connectionTimeout: 30 * SECOND,
    requestTimeout: 15 * MINUTE,
    return503OnClosing: false,
    frameworkErrors: (error, _request, reply) =>
      sendError(context, error, (reply as FastifyReply).headers(headers)),
  }) as unknown as FastifyInstance;

  app.decorateRequest('session');
  app.addHook('onRequest', (request, reply, done) => {
    reply.headers(headers);
    waitWhileWorking(request.raw, reply.raw);
    done();
  });
  app.addHook('onResponse', (request, reply, done) => {
    cutOffEndlessBody(request.raw);
    // The route's pattern, never its path: no id, address or header is logged.
    options.log.info({
      method: request.method,
      route: request.routeOptions.url,
      status: reply.statusCode,
      ms: Math.round(reply.elapsedTime),
    });
    done();
  });
  acceptJsonAndUploads(app);
  app.setErrorHandler((error: Error, _request, reply) => sendError(context, error, reply));
  app.setNotFoundHandler((_request, reply) => sendError(context, new Refusal('notFound'), reply));
  await app.register(compress, {
    encodings: ['gzip'],
    globalDecompression: false,
    customTypes: /^application\/json/,
    // A smaller answer would save a few hundred bytes, for a fifth of its call's work.
    threshold: 2048,
    syncThreshold: 16 * 1024,
    // For a usual answer of 2 KB, making zlib's default buffers costs as much as compressing.
    zlibOptions: { windowBits: 13, memLevel: 5, chunkSize: 2048 },
  });
  return app;
}
