import { randomUUID } from 'node:crypto';

import { errorStatuses } from '@complaints/contracts';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { endpoints } from '../http/routes';
import { socketEvents } from '../realtime/socketEvents';
import { caller, ok, refusal } from '../test-utils/client';
import { forms } from '../test-utils/samples';
import { realServer, standIn } from '../test-utils/servers';

const JSON_TYPE = { 'content-type': 'application/json' };
const seeded = (numRuns) => ({ seed: 2027, numRuns });

const oddValue = fc.oneof(
  fc.jsonValue({ maxDepth: 2 }),
  fc.string({ unit: 'binary' }),
  fc.constantFrom('\0', '\ud800', '__proto__', 'x'.repeat(5000), '../../etc', 1e308, -1, [[]])
);

/** Anything at all, or a sound body with some of its fields made odd or dropped. */
function oddBody(sound) {
  const spoil = (values) =>
    fc.record(
      Object.fromEntries(
        Object.entries(values).map(([name, value]) => {
          const kept = name === 'fields' ? spoil(value) : fc.constant(value);
          const chosen = name === 'id' ? fc.uuid() : kept;
          return [
            name,
            fc.oneof({ arbitrary: chosen, weight: 3 }, oddValue, fc.constant(undefined)),
          ];
        })
      )
    );
  return fc.oneof(oddValue, { arbitrary: spoil(sound), weight: 4 });
}

function expectNoFault({ status, body }) {
  expect(status).toBeLessThan(500);
  if (status >= 400) expect(errorStatuses[body.code]).toBe(status);
}

async function serverWithCase() {
  const server = await realServer();
  const { owner, id } = await server.underReview();
  const faults = () => server.logLines.filter((line) => line.includes('fault'));
  return { ...server, owner, id, faults };
}

test.each(endpoints)('$method $url survives odd bodies, paths and queries', async (endpoint) => {
  const { nobody, owner, staff, id, faults } = await serverWithCase();
  const who =
    { anyone: nobody, citizen: owner, reviewer: staff, admin: staff }[endpoint.audience] ?? owner;
  const blank = Object.keys(endpoint.body?.properties ?? {}).map((name) => [name, 'text 1234']);
  const sound = { ...Object.fromEntries(blank), ...endpoint.example };
  const oddText = fc.string({ unit: 'grapheme' }).map(encodeURIComponent);
  const target = fc.oneof(fc.constant(id), oddText, fc.constantFrom('%', '%00', 'x'.repeat(500)));
  const query = fc.oneof(
    fc
      .tuple(fc.constantFrom('other', ...Object.keys(endpoint.query?.properties ?? {})), oddText)
      .map((pair) => pair.join('=')),
    fc.constant(''),
    fc.constantFrom('before=a&before=b', 'before=%ff', '__proto__=1')
  );

  await fc.assert(
    fc.asyncProperty(oddBody(sound), target, query, async (body, target, query) => {
      const path = `${endpoint.url.replace(':id', target)}?${query}`;
      const isGet = endpoint.method === 'GET';
      expectNoFault(await (isGet ? who.get(path) : who.json(endpoint.method, path, body)));
    }),
    seeded(endpoint.body ? 50 : 20)
  );
  expect(faults()).toEqual([]);
});

test.each(Object.keys(socketEvents))('%s survives odd payloads', async (name) => {
  const { owner, id, faults } = await serverWithCase();
  const phone = await owner.connect();
  const sound = { id: randomUUID(), requestId: id, body: 'Hello', attachmentIds: [] };
  phone.socket.emit(name).emit(name, sound, 'no acknowledgement').emit(name, Buffer.from('binary'));

  await fc.assert(
    fc.asyncProperty(oddBody(sound), async (payload) => {
      const { error } = await phone.ask(name, payload);
      expect([undefined, 'validation', 'notFound']).toContain(error?.code);
    }),
    seeded(200)
  );
  expect(faults()).toEqual([]);
});

test('the upload route survives damaged forms', async () => {
  const { owner, id, faults } = await serverWithCase();
  const piece = fc.constantFrom(
    ...['id', 'fileName', 'file', '__proto__'].map(
      (name) => `\r\n--b\r\nContent-Disposition: form-data; name="${name}"\r\n\r\n`
    ),
    '\r\n--b\r\nContent-Type: text/plain; charset=utf-16le\r\n\r\n',
    '\r\n--b--\r\n',
    '%PDF-',
    'PK\x03\x04',
    randomUUID()
  );

  await fc.assert(
    fc.asyncProperty(fc.array(fc.oneof(piece, piece, fc.string())), async (pieces) => {
      const type = { 'content-type': 'multipart/form-data; boundary=b' };
      expectNoFault(await owner.send('POST', `/requests/${id}/attachments`, pieces.join(''), type));
    }),
    seeded(300)
  );
  expect(faults()).toEqual([]);
});

test('a body that cannot be read gets its own code', async () => {
  const owner = await (await standIn()).signUp();
  const send = (body, headers = JSON_TYPE) => owner.send('POST', '/requests', body, headers);
  const nested = '['.repeat(30_000) + ']'.repeat(30_000);
  const submission = JSON.stringify({
    id: randomUUID(),
    type: 'complaint',
    fields: forms.complaint,
  });

  expect(await send('{"id":')).toMatchObject(refusal(400, 'badRequest'));
  expect(await send('{"__proto__":{}}')).toMatchObject(refusal(400, 'badRequest'));
  expect(await send('a=1', { 'content-type': 'text/plain' })).toMatchObject(
    refusal(400, 'badRequest')
  );
  for (const size of [64 * 1024 + 1, 5_000_000]) {
    expect(await send(submission.padEnd(size))).toMatchObject(refusal(413, 'bodyTooLarge'));
  }
  expect(await send(`{"attachmentIds":${nested}}`)).toMatchObject(refusal(422, 'validation'));
  expect((await send(submission.padEnd(64 * 1024))).status).toBe(201);
  expect(await owner.get('/nowhere')).toMatchObject(refusal(404, 'notFound'));
  expect((await owner.send('POST', '/auth/logout', '', JSON_TYPE)).status).toBe(204);
});

test('calls are limited per session, and per address without one, public pages apart', async () => {
  const { signUp, staff, nobody, url } = await standIn({ CALLS_PER_MINUTE: '6' });
  const [busy, quiet] = [await signUp(), await signUp()];
  const phone = await busy.connect();
  const limited = refusal(429, 'rateLimited', { retryAfterSeconds: expect.any(Number) });

  for (let call = 0; call < 5; call++) await ok(busy.get('/requests'));
  expect(await busy.get('/requests')).toMatchObject(limited);
  expect(await phone.join('any')).toEqual({ error: limited.body });
  for (let call = 0; call < 6; call++) await ok(nobody.get('/health'));
  expect(await nobody.get('/faq')).toMatchObject(limited);
  for (let call = 0; call < 3; call++) {
    await ok(nobody.post('/auth/password/reset', { phone: quiet.user.phone }));
  }
  expect((await caller(url, 'guess').get('/admin/requests')).status).toBe(401);
  expect(await caller(url, 'another guess').get('/admin/requests')).toMatchObject(limited);
  await ok(quiet.get('/requests'));

  await staff.wait(60);
  await ok(busy.get('/requests'));
  await ok(nobody.get('/health'));
});
