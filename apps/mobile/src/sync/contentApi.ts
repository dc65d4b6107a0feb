import { contentBody, type ContentName, type PublicContent } from '@complaints/contracts';

import { sha256Hex } from '../device/storage/cipher';
import type { Caller } from './exchange';
import { jsonCalls } from './http';

export function contentApi(caller: Caller) {
  const { get } = jsonCalls(caller);
  return {
    health: () => get('/health'),

    /** The server's content, or undefined if it is the same as `held`. */
    async changedContent<Name extends ContentName>(name: Name, held: PublicContent[Name]) {
      const hash = await sha256Hex(new TextEncoder().encode(contentBody(held)));
      const answer = await get<{ items?: unknown } | undefined>(`/${name}`, {
        headers: { 'If-None-Match': `W/"${hash}"` },
      });
      return (answer?.items ?? answer) as PublicContent[Name] | undefined;
    },
  };
}
