import { serverAddress } from '../device/network/serverAddress';
import { noteServerTime } from '../domain/serverClock';
import { exchange, type Caller } from './exchange';

type Method = 'GET' | 'POST' | 'PATCH' | 'DELETE';

export type CallOptions = Readonly<{
  /** Abandons the call, which then fails as `cancelled`. */
  signal?: AbortSignal;
  headers?: Record<string, string>;
}>;

const NO_CONTENT = 204;
const NOT_MODIFIED = 304;

/** Gives the answer, or undefined where the server has nothing, or nothing new, to send. */
export function callJson<Answer = void>(
  caller: Caller,
  method: Method,
  path: string,
  body?: object,
  options: CallOptions = {}
): Promise<Answer> {
  const ownHeaders = { ...options.headers, ...(body && { 'Content-Type': 'application/json' }) };
  return exchange(
    caller,
    async ({ headers, signal }) => {
      const response = await fetch(serverAddress() + path, {
        method,
        signal,
        headers: { ...headers, ...ownHeaders },
        body: body && JSON.stringify(body),
      });
      const status = response.status === NOT_MODIFIED ? NO_CONTENT : response.status;
      const answer = status === NO_CONTENT ? undefined : await response.json();
      // After the parsing, which a captive portal's page does not survive.
      noteServerTime(response.headers.get('date'));
      return { status, answer };
    },
    options.signal
  );
}

export function jsonCalls(caller: Caller) {
  return {
    get: <Answer>(path: string, options?: CallOptions) =>
      callJson<Answer>(caller, 'GET', path, undefined, options),
    post: <Answer = void>(path: string, body: object = {}, options?: CallOptions) =>
      callJson<Answer>(caller, 'POST', path, body, options),
  };
}
