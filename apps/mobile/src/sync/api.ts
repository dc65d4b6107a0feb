import { accountApi } from './accountApi';
import { contentApi } from './contentApi';
import type { Caller } from './exchange';
import { requestApi } from './requestApi';

/** The server's JSON routes, for one caller. */
export function apiFor(caller: Caller) {
  return { ...contentApi(caller), ...accountApi(caller), ...requestApi(caller) };
}

export type Api = ReturnType<typeof apiFor>;
