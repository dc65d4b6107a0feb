import { Department, FaqItem, listOf, Slide } from '@complaints/contracts';
import { Type, type TSchema } from '@sinclair/typebox';

import type { Content } from '../../application/context';
import type { Endpoint } from '../endpoint';

function publicList(name: keyof Content, item: TSchema, summary: string): Endpoint {
  return {
    method: 'GET',
    url: `/${name}`,
    audience: 'anyone',
    summary,
    answers: [[200, listOf(item)]],
    handle: ({ context }) => ({ items: context.content[name] }),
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
  publicList('departments', Department, 'The departments'),
  publicList('faq', FaqItem, 'Questions and their answers, in markdown'),
  publicList('tutorials', Slide, 'The introductory slides'),
];
