import type { IncomingHttpHeaders } from 'node:http';

import type { ErrorCode } from '@complaints/contracts';
import type { TObject, TSchema } from '@sinclair/typebox';
import type { FastifyReply } from 'fastify';

import type { Origin } from '../application/accounts/allowances';
import type { CallHolder } from '../application/accounts/callHolders';
import type { Allowance, NewsGrant, Reviewer, Session } from '../application/admission';
import type { Context } from '../application/context';

/** Bodies and queries come unchecked: each use case checks its own, against the contracts. */
export type Call = Readonly<{
  context: Context;
  /** The `:id` in the path. */
  id: string;
  body: unknown;
  query: unknown;
  origin: () => Origin;
  reply: FastifyReply;
}>;

/** One route: who may call it, what the reference says of it, and what it does. */
export type Endpoint = Readonly<
  {
    method: 'GET' | 'POST' | 'PATCH' | 'DELETE';
    url: string;
    summary: string;
    body?: TObject;
    query?: TObject;
    example?: object;
    multipart?: boolean;
    /** For a route that phones call so often that small answers are worth compressing too. */
    compress?: { threshold: number };
    allowance?: Allowance | ((headers: IncomingHttpHeaders) => Allowance | undefined);
    countedAgainst?: CallHolder;
    /** By status, the usual one first. An answer holds only the keys that its schema names. */
    answers: [status: number, schema?: TSchema][];
    refusals?: ErrorCode[];
  } & (
    | { audience: 'anyone'; handle: (call: Call) => unknown }
    | { audience: 'reviewer' | 'admin'; handle: (call: Call & { reviewer: Reviewer }) => unknown }
    | { audience: 'citizen'; handle: (call: Call & { session: Session }) => unknown }
    | { audience: 'news'; handle: (call: Call & { grant: NewsGrant }) => unknown }
  )
>;

/** 201 for what this call stored, 200 for what an earlier call with the same client id did. */
export function createdOrRepeated(
  reply: FastifyReply,
  { created, answer }: { created: boolean; answer: object }
) {
  reply.code(created ? 201 : 200);
  return answer;
}
