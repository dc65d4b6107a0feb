import { serverAddress } from '../device/serverAddress';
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
