import { ErrorBody, errorStatuses, type ErrorCode } from '@complaints/contracts';
import { Type } from '@sinclair/typebox';

import type { Endpoint } from './endpoint';

const IdInPath = Type.Object({ id: Type.String() });

function refusalsOf(endpoint: Endpoint): ErrorCode[] {
  const codes = new Set(endpoint.refusals);
  if (endpoint.audience !== 'anyone') codes.add('unauthorized');
  if (endpoint.audience === 'admin') codes.add('forbidden');
  if (endpoint.url.includes(':id')) codes.add('notFound');
  if (endpoint.body ?? endpoint.query) codes.add('validation');
  return [...codes];
}

/** What Fastify writes answers by, and what the OpenAPI document is made from. */
export function routeSchema(endpoint: Endpoint, documented: boolean) {
  const { summary, audience, url, body, query, example, multipart } = endpoint;
  const response: Record<number, object> = {};
  for (const [status, schema = Type.Null()] of endpoint.answers) response[status] = schema;
  if (!documented) return { response };

  const refusals = refusalsOf(endpoint);
  for (const status of refusals.map((code) => errorStatuses[code])) {
    const description = refusals.filter((code) => errorStatuses[code] === status).join(', ');
    response[status] = { ...ErrorBody, description };
  }
  return {
    summary,
    tags: [audience],
    security: audience === 'anyone' ? [] : [{ [audience === 'admin' ? 'reviewer' : audience]: [] }],
    response,
    ...(url.includes(':id') && { params: IdInPath }),
    ...(query && { querystring: query }),
    ...(body && { body: { ...body, example } }),
    ...(multipart && { consumes: ['multipart/form-data'] }),
  };
}
