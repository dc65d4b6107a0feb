import { listOf, SentText } from '@complaints/contracts';

import { Refusal } from '../../application/refusal';
import type { Endpoint } from '../endpoint';

export function textsEndpoint(texts: SentText[]): Endpoint {
  return {
    method: 'GET',
    url: '/admin/texts',
    audience: 'reviewer',
    summary: 'The texts that the stand-in would have sent since it started, oldest first',
    answers: [[200, listOf(SentText)]],
    refusals: ['forbidden'],
    handle({ reviewer }) {
      // They name the phones and references of every department's cases.
      if (reviewer.departmentId) throw new Refusal('forbidden');
      return { items: texts };
    },
  };
}
