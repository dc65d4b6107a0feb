import { listOf, SentText } from '@complaints/contracts';

import type { Endpoint } from '../endpoint';
import { strict } from './strict';

export function textsEndpoint(texts: SentText[]): Endpoint {
  return strict({
    method: 'GET',
    url: '/admin/texts',
    audience: 'reviewer',
    summary: 'The texts that the stand-in would have sent since it started, oldest first',
    answers: [[200, listOf(SentText)]],
    handle: () => ({ items: texts }),
  });
}
