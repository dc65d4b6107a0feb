import type * as contract from '@complaints/contracts';

import type { Caller } from './exchange';
import { jsonCalls } from './http';

export function contentApi(caller: Caller) {
  const { get } = jsonCalls(caller);
  return {
    health: () => get('/health'),
    departments: () => get<contract.List<contract.Department>>('/departments'),
    faq: () => get<contract.List<contract.FaqItem>>('/faq'),
    slides: () => get<contract.List<contract.Slide>>('/tutorials'),
  };
}
