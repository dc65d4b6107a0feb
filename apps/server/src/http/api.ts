import { errorStatuses } from '@complaints/contracts';
import type { FastifyError, FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';

import type { Origin } from '../application/accounts/allowances';
import {
  admitAdmin,
  admitAnyone,
  admitCitizen,
  admitNewsReader,
  admitReviewer,
  type NewsGrant,
  type Reviewer,
  type Session,
} from '../application/admission';
import type { Context } from '../application/context';
import { errorBodyOf, Refusal } from '../application/refusal';
import type { AddressOf } from './callerAddress';
import type { Endpoint } from './endpoint';
import { strictForStaff } from './routes/strict';
import { routeSchema } from './routeSchema';

declare module 'fastify' {
  interface FastifyRequest {
    /** What its audience's admitter gave. */
    session: Session | NewsGrant | Reviewer | undefined;
  }
}

const admitters = {
  anyone: admitAnyone,
  citizen: admitCitizen,
  news: admitNewsReader,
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

type Mount = { context: Context; addressOf: AddressOf; documented: boolean };

function originOf(request: FastifyRequest, addressOf: AddressOf): Origin {
  const { socket } = request.raw;
  return {
    address: addressOf(request.raw),
    deviceId: String(request.headers['x-device-id'] ?? '').slice(0, 200) || undefined,
    userId: (request.session as Session | undefined)?.userId,
    hasGone: () => !socket.writable,
  };
}

function admission({ context, addressOf }: Mount, endpoint: Endpoint) {
  const { audience, method, allowance, countedAgainst } = endpoint;
  // Apps poll the public pages, which must not use up the sign-ins of a shared address.
  const prefix = audience === 'anyone' && method === 'GET' ? 'reading ' : '';

  async function admit(request: FastifyRequest) {
    const { headers, body } = request;
    request.session = await admitters[audience](context, {
      token: /^Bearer (.+)$/i.exec(headers.authorization ?? '')?.[1],
      address: () => prefix + addressOf(request.raw),
      holder: countedAgainst && (await countedAgainst(context, body, originOf(request, addressOf))),
      allowance: typeof allowance === 'function' ? allowance(headers) : allowance,
    });
  }
  // Before the body is read wherever it can be, so that a stranger's costs nothing.
  return countedAgainst ? { preHandler: admit } : { onRequest: admit };
}

export function addEndpoint(app: FastifyInstance, mount: Mount, declared: Endpoint) {
  const endpoint = strictForStaff(declared);
  const usualStatus = endpoint.answers[0]![0];
  app.route<{ Params: { id?: string } }>({
    method: endpoint.method,
    url: endpoint.url,
    schema: routeSchema(endpoint, mount.documented),
    compress: endpoint.compress,
    ...admission(mount, endpoint),

    async handler(request, reply) {
      return endpoint.handle({
        context: mount.context,
        id: request.params.id?.toLowerCase() ?? '',
        body: request.body,
        query: request.query,
        session: request.session as Session,
        grant: request.session as NewsGrant,
        reviewer: request.session as Reviewer,
        origin: () => originOf(request, mount.addressOf),
        reply: reply.code(usualStatus),
      });
    },
  });
}
