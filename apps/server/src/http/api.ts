import { errorStatuses } from '@complaints/contracts';
import type { FastifyError, FastifyInstance, FastifyReply } from 'fastify';

import {
  admitAdmin,
  admitAnyone,
  admitCitizen,
  admitReviewer,
  type Reviewer,
  type Session,
} from '../application/admission';
import type { Context } from '../application/context';
import { errorBodyOf, Refusal } from '../application/refusal';
import type { AddressOf } from './callerAddress';
import type { Endpoint } from './endpoint';
import { routeSchema } from './routeSchema';

declare module 'fastify' {
  interface FastifyRequest {
    session: Session | Reviewer | undefined;
  }
}

const admitters = {
  anyone: admitAnyone,
  citizen: admitCitizen,
  reviewer: admitReviewer,
  admin: admitAdmin,
};

/** Fastify's own errors about a call that it could not read. */
function asRefusal(error: FastifyError) {
  if (error.statusCode === 413) return new Refusal('bodyTooLarge');
  return error.statusCode && error.statusCode < 500 ? new Refusal('badRequest') : error;
}

export function sendError(context: Context, error: Error, reply: FastifyReply) {
  const body = errorBodyOf(asRefusal(error as FastifyError), context.logFault);
  if (body.retryAfterSeconds) reply.header('retry-after', body.retryAfterSeconds);
  // Closing on a caller that is still sending would lose it the answer.
  reply.removeHeader('connection').removeHeader('content-disposition');
  reply.code(errorStatuses[body.code]).type('application/json').send(body);
}

export function acceptJsonAndUploads(app: FastifyInstance) {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('application/json', { parseAs: 'string' }, (request, text, done) =>
    text === '' ? done(null, {}) : parseJson(request, text as string, done)
  );
  // The upload route reads its own body, as a stream.
  app.addContentTypeParser('multipart/form-data', (_request, _body, done) => done(null));
  // Schemas only describe input here: use cases check it, with the code that the app uses.
  app.setValidatorCompiler(() => () => true);
}

export function addEndpoint(
  app: FastifyInstance,
  {
    context,
    addressOf,
    documented,
  }: { context: Context; addressOf: AddressOf; documented: boolean },
  endpoint: Endpoint
) {
  const admit = admitters[endpoint.audience];
  // Apps poll the public pages, which must not use up the sign-ins of a shared address.
  const allowance = endpoint.audience === 'anyone' && endpoint.method === 'GET' ? 'reading ' : '';
  const usualStatus = endpoint.answers[0]![0];
  app.route<{ Params: { id?: string } }>({
    method: endpoint.method,
    url: endpoint.url,
    schema: routeSchema(endpoint, documented),

    // Before the body is read, so that a stranger's costs nothing.
    async onRequest(request) {
      const token = /^Bearer (.+)$/i.exec(request.headers.authorization ?? '')?.[1];
      request.session = await admit(
        context,
        {
          token,
          address: () => allowance + addressOf(request.raw),
        },
        typeof endpoint.allowance === 'function'
          ? endpoint.allowance(request.headers)
          : endpoint.allowance
      );
    },

    async handler(request, reply) {
      return endpoint.handle({
        context,
        id: request.params.id?.toLowerCase() ?? '',
        body: request.body,
        query: request.query,
        session: request.session as Session,
        reviewer: request.session as Reviewer,
        address: () => addressOf(request.raw),
        reply: reply.code(usualStatus),
      });
    },
  });
}
