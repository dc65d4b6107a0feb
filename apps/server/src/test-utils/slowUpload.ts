import { randomUUID } from 'node:crypto';
import { request } from 'node:http';
import { json } from 'node:stream/consumers';

/** An upload that has begun its file, and goes on only as the test says. */
export function beginUpload(url, token, headers = {}) {
  const call = request(`${url}/requests/${randomUUID()}/attachments`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${token}`,
      'content-type': 'multipart/form-data; boundary=b',
      ...headers,
    },
  });
  const answer = new Promise((resolve) => {
    call.on('error', () => resolve('cut off'));
    call.on('response', async (reply) =>
      resolve({ status: reply.statusCode, body: await json(reply) })
    );
  });
  const part = (name) => `--b\r\nContent-Disposition: form-data; name="${name}"\r\n\r\n`;
  call.write(`${part('id')}${randomUUID()}\r\n${part('fileName')}a.pdf\r\n${part('file')}%PDF-1.7`);
  return { call, answer, finish: () => call.end('\r\n--b--\r\n') };
}
