import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { expect, test } from 'vitest';

import { readStandInSettings } from '../standIn';
import { endpoints } from '../../http/routes';
import { citizen, ok, refusal, reviewer } from '../../test-utils/client';
import { tempFolder } from '../../test-utils/folders';
import { serverProcess } from '../../test-utils/processes';
import { DAYS } from '../../test-utils/samples';
import { CODE, standIn } from '../../test-utils/servers';

test('it prints its address, its code and an admin token that works', async () => {
  const { url, printed, nobody } = await serverProcess('stand-in', { PORT: '0' });
  const token = /Admin token: +(\S+)/.exec(printed.out)[1];

  expect(printed.out).toContain(CODE);
  expect(printed.out).toContain(`${url}/docs`);
  expect(await ok(reviewer(url, token).get('/admin/requests'))).toEqual({ items: [], next: null });
  expect((await nobody.send('HEAD', '/health')).status).toBe(200);
  expect(await nobody.post('/admin/clock')).toMatchObject(refusal(401, 'unauthorized'));
});

test('its folder keeps the data, the key and the clock over a restart', async () => {
  const DATA_DIR = join(tempFolder(), 'new');
  const before = await standIn({ DATA_DIR });
  const { now } = await before.staff.wait(100 * DAYS);
  const { owner, request } = await before.underReview();
  await before.stop();

  const after = await standIn({ DATA_DIR });

  expect(await ok(citizen(after.url, owner).get(`/requests/${request.id}`))).toEqual(request);
  expect((await after.staff.wait(0)).now > now).toBe(true);
});

test('its Date header follows its clock', async () => {
  const { staff, nobody } = await standIn();
  const { now } = await staff.wait(100 * DAYS);

  for (const path of ['/health', '/account']) {
    const told = Date.parse((await nobody.get(path)).headers.get('date'));
    expect(Math.abs(told - Date.parse(now))).toBeLessThan(60_000);
  }
});

test('off loopback it must be in memory, and draws its code', () => {
  const codes = (HOST) => new Set([1, 2, 3].map(() => readStandInSettings({ HOST }).code));

  for (const host of ['127.0.0.1', 'localhost', '::1']) expect([...codes(host)]).toEqual([CODE]);
  for (const HOST of ['0.0.0.0', '::', '192.168.1.5', '127.example.invalid']) {
    expect(codes(HOST).size).toBeGreaterThan(1);
    expect(() => readStandInSettings({ HOST, DATA_DIR: '.data' })).toThrow(/DATA_DIR/);
    expect(() => readStandInSettings({ HOST, ADMIN_TOKEN: 'short' })).toThrow(/ADMIN_TOKEN/);
  }
});

test('its API page describes every route, with examples that work', async () => {
  const { nobody, staff, signUp } = await standIn();
  const { paths } = await ok(nobody.get('/docs/json'));
  const exampleOf = (path) =>
    paths[path].post.requestBody.content['application/json'].schema.example;

  for (const { method, url } of endpoints) {
    expect(paths[url.replace(':id', '{id}')]).toHaveProperty(method.toLowerCase());
  }
  expect(String(await ok(nobody.get('/docs')))).not.toMatch(/https?:\/\//);
  await ok(nobody.post('/auth/register', exampleOf('/auth/register')));
  const { id } = await ok((await signUp()).post('/requests', exampleOf('/requests')));
  for (const action of ['assign', 'messages', 'status', 'hold']) {
    const path = `/admin/requests/{id}/${action}`;
    await ok(staff.post(path.replace('{id}', id), exampleOf(path)));
  }
});

test('it serves a web build beside the API, caching only what is named by its hash', async () => {
  const web = tempFolder();
  const wasm = `/assets/sqlite.${'0f'.repeat(16)}.wasm`;
  await expect(standIn({}, web)).rejects.toThrow(/no index.html/);
  mkdirSync(join(web, 'assets'));
  writeFileSync(join(web, 'index.html'), '<title>App</title>');
  writeFileSync(join(web, wasm), '\0asm');
  const { nobody } = await standIn({}, web);
  const headersOf = async (path) => Object.fromEntries((await nobody.get(path)).headers);

  expect(String(await ok(nobody.get('/')))).toBe('<title>App</title>');
  expect(await headersOf('/')).toMatchObject({ 'cache-control': 'no-cache' });
  expect(await headersOf(wasm)).toMatchObject({
    'content-type': 'application/wasm',
    'cache-control': expect.stringContaining('immutable'),
  });
  expect(await headersOf('/health')).toMatchObject({ 'cache-control': 'no-store' });
  expect(await nobody.get('/missing.js')).toMatchObject(refusal(404, 'notFound'));
});
