import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { endpoints } from '../http/routes';
import { socketEvents } from '../realtime/socketEvents';
import { caller, connect, ok } from '../test-utils/client';
import { newsReader } from '../test-utils/origins';
import { ADMIN_TOKEN, realServer } from '../test-utils/servers';

/** Who gets past each audience; everyone else gets 401. An audience that is not here fails the walk. */
const admitted = {
  anyone: ['nobody', 'forger', 'closedApp', 'stranger', 'outsider', 'handler', 'admin', 'owner'],
  citizen: ['stranger', 'owner'],
  news: ['closedApp'],
  reviewer: ['outsider', 'handler', 'admin'],
  admin: ['outsider', 'handler', 'admin'],
};

function expectedOutcome({ audience, url }, who) {
  if (!admitted[audience].includes(who)) return 401;
  if (audience === 'admin' && who !== 'admin') return 403;
  return url.includes(':id') && ['stranger', 'outsider'].includes(who) ? 404 : 'served';
}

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
  const everyone = {
    nobody,
    forger: caller(url, 'forged'),
    closedApp: await newsReader(url, owner),
    stranger: await signUp(),
    outsider: await staff.addReviewer('traffic'),
    handler: await staff.addReviewer('police'),
    admin: staff,
    owner,
  };
  const ids = { attachments: file.id, reviewers: everyone.handler.id, requests: id };
  const ownId = ids[/(\w+)\/:id/.exec(endpoint.url)?.[1]];
  const bodies = {
    read: { kind: 'status', upTo: new Date().toISOString() },
    assign: { departmentId: 'police' },
    status: { status: 'needsInfo', note: 'Which day?' },
    messages: { body: 'Hello' },
    hold: { held: true },
  };
  function call(name, target) {
    const who = everyone[name];
    if (endpoint.multipart && admitted[endpoint.audience].includes(name)) return who.upload(target);
    const path = endpoint.url.replace(':id', target);
    const body = bodies[path.split('/').at(-1)];
    return endpoint.method === 'GET' ? who.get(path) : who.json(endpoint.method, path, body);
  }

  for (const name of Object.keys(everyone)) {
    const { status, headers, body } = await call(name, ownId);
    const outcome = [401, 403, 404, 500].includes(status) ? status : 'served';
    expect(outcome, name).toBe(expectedOutcome(endpoint, name));
    expect(headers.get('x-content-type-options')).toBe('nosniff');
    if (endpoint.audience !== 'anyone' || !headers.has('etag')) {
      expect(headers.get('cache-control')).toBe('no-store');
    }
    // A citizen's upload to an id that does not exist yet is how a draft begins.
    if (status === 404 && !(endpoint.multipart && name === 'stranger')) {
      expect((await call(name, randomUUID())).body).toEqual(body);
    }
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
