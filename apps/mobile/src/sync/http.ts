import { serverAddress } from '../device/network/serverAddress';
import { exchange, type Caller } from './exchange';

type Method = 'GET' | 'POST' | 'PATCH' | 'DELETE';

export function callJson<Answer = void>(
  caller: Caller,
  method: Method,
  path: string,
  body?: object
): Promise<Answer> {
  return exchange(caller, async ({ headers, signal }) => {
    const response = await fetch(serverAddress() + path, {
      method,
      signal,
      headers: body ? { ...headers, 'Content-Type': 'application/json' } : headers,
      body: body && JSON.stringify(body),
    });
    const answer = response.status === 204 ? undefined : await response.json();
    return { status: response.status, answer };
  });
}

export function jsonCalls(caller: Caller) {
  return {
    get: <Answer>(path: string) => callJson<Answer>(caller, 'GET', path),
    post: <Answer = void>(path: string, body: object = {}) =>
      callJson<Answer>(caller, 'POST', path, body),
  };
}
