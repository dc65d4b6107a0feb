import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { endpoints } from '../http/routes';
import { socketEvents } from '../realtime/socketEvents';
import { caller, connect, ok } from '../test-utils/client';
import { ADMIN_TOKEN, realServer } from '../test-utils/servers';

/** Who must get which kind of answer. An audience that is not here fails the walk. */
const expectations = {
  anyone: { nobody: 'served', stranger: 'served', staff: 'served', owner: 'served' },
  citizen: { nobody: 401, stranger: 'served', staff: 401, owner: 'served' },
  reviewer: { nobody: 401, stranger: 401, staff: 'served', owner: 401 },
  admin: { nobody: 401, stranger: 401, staff: 'served', owner: 401 },
};

test('the server has no route but those that declare an audience', async () => {
  const { app } = await realServer();
  const methods = app
    .printRoutes({ commonPrefix: false })
    .match(/\b(GET|POST|PUT|PATCH|DELETE)\b/g);
  expect(methods.sort()).toEqual(endpoints.map(({ method }) => method).sort());
});

test.each(endpoints)('$method $url serves $audience alone', async (endpoint) => {
  const { nobody, staff, signUp, underReview, url } = await realServer();
  const { owner, id } = await underReview();
  const file = await ok(owner.upload(id));
  await (await owner.connect()).say(id, '', { attachmentIds: [file.id] });
  const stranger = await signUp();
  const ownId = endpoint.url.includes('attachments/:id') ? file.id : id;
  const body = { kind: 'status', upTo: new Date().toISOString() };
  function call(who, target) {
    if (endpoint.multipart && who.upload) return who.upload(target);
    const path = endpoint.url.replace(':id', target);
    return endpoint.method === 'GET' ? who.get(path) : who.json(endpoint.method, path, body);
  }

  const expected = { ...expectations[endpoint.audience] };
  const isPrivate = endpoint.audience === 'citizen' && endpoint.url.includes(':id');
  if (isPrivate) expected.stranger = 404;
  const outcomes = {};
  for (const [name, who] of Object.entries({ nobody, stranger, staff, owner })) {
    const { status, headers } = await call(who, ownId);
    outcomes[name] = [401, 404, 500].includes(status) ? status : 'served';
    expect(headers.get('cache-control')).toBe('no-store');
    expect(headers.get('x-content-type-options')).toBe('nosniff');
  }

  expect(outcomes).toEqual(expected);
  expect((await call(caller(url, 'forged'), ownId)).status).toBe(
    (await call(nobody, ownId)).status
  );
  // An upload to an id that does not exist yet is how a draft begins.
  if (isPrivate && !endpoint.multipart) {
    expect((await call(stranger, ownId)).body).toEqual((await call(stranger, randomUUID())).body);
  }
});

test.each(Object.entries(socketEvents))('%s serves the owner alone', async (name, event) => {
  const { signUp, underReview, url } = await realServer();
  const { owner, id } = await underReview();
  const ask = async (who) =>
    (await who.connect()).ask(name, { id: randomUUID(), requestId: id, body: 'Hello' });

  expect(event.audience).toBe('citizen');
  await expect(connect(url, undefined)).rejects.toThrow('unauthorized');
  await expect(connect(url, ADMIN_TOKEN)).rejects.toThrow('unauthorized');
  expect(await ask(await signUp())).toEqual({ error: { code: 'notFound' } });
  expect(await ask(owner)).not.toHaveProperty('error');
});
