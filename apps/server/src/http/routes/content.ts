import { createHash } from 'node:crypto';

import {
  Authority,
  contentBody,
  Department,
  FaqItem,
  listOf,
  Slide,
  type ContentName,
  type PublicContent,
} from '@complaints/contracts';
import { Type, type TSchema } from '@sinclair/typebox';

import type { Endpoint } from '../endpoint';

/** Content does not change while a server runs, so each part is written and hashed once. */
const answers = new WeakMap<object, { body: string; tag: string }>();

function answerFor(content: PublicContent[ContentName]) {
  if (!answers.has(content)) {
    const body = contentBody(content);
    answers.set(content, { body, tag: `"${createHash('sha256').update(body).digest('hex')}"` });
  }
  return answers.get(content)!;
}

function publicContent(name: ContentName, schema: TSchema, summary: string): Endpoint {
  return {
    method: 'GET',
    url: `/${name}`,
    audience: 'anyone',
    summary,
    answers: [[200, schema], [304]],
    handle({ context, reply }) {
      const { body, tag } = answerFor(context.content[name]);
      // Weak, since the same tag also stands for the compressed body.
      reply.headers({ etag: `W/${tag}`, 'cache-control': 'no-cache' });
      if (reply.request.headers['if-none-match']?.includes(tag)) return reply.code(304).send();
      return reply.type('application/json').send(body);
    },
  };
}

export const contentEndpoints: Endpoint[] = [
  {
    method: 'GET',
    url: '/health',
    audience: 'anyone',
    summary: 'Whether the server and its database answer',
    answers: [[200, Type.Object({ ok: Type.Boolean() })]],
    handle: () => ({ ok: true }),
  },
  publicContent('authority', Authority, 'Who runs this service, and how to reach them'),
  publicContent('departments', listOf(Department), 'The departments'),
  publicContent('faq', listOf(FaqItem), 'Questions and their answers, in markdown'),
  publicContent('tutorials', listOf(Slide), 'The introductory slides'),
];
