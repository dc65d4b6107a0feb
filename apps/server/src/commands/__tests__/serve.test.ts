import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync, statSync } from 'node:fs';
import { request } from 'node:http';
import { get } from 'node:https';
import { join } from 'node:path';

import { expect, test, vi } from 'vitest';

import { caller, connect } from '../../test-utils/client';
import { storedFiles, tempFolder } from '../../test-utils/folders';
import { runCli, serverProcess } from '../../test-utils/processes';
import { realServer, realSettings, smsGateway, standIn } from '../../test-utils/servers';
import { beginUpload } from '../../test-utils/slowUpload';

function selfSigned() {
  const [TLS_CERT, TLS_KEY] = ['cert.pem', 'key.pem'].map((name) => join(tempFolder(), name));
  const options = '-x509 -newkey ec -pkeyopt ec_paramgen_curve:P-256 -nodes -subj /CN=test';
  const names = ['-addext', 'subjectAltName=IP:127.0.0.1', '-out', TLS_CERT, '-keyout', TLS_KEY];
  execFileSync('openssl', ['req', ...options.split(' '), ...names], { stdio: 'ignore' });
  return { TLS_CERT, TLS_KEY };
}

test('with no settings it names all that are missing and exits non-zero', async () => {
  const { code, err } = await runCli(['serve'], {});
  expect(code).toBe(1);
  for (const name of [
    'DATA_DIR',
    'DATA_KEY',
    'ADMIN_TOKEN',
    'SMS_URL',
    'TLS_CERT',
    'TRUST_PROXY',
  ]) {
    expect(err).toContain(name);
  }
});

test('it names every weak or unusable setting at once, and repeats no value', async () => {
  const weak = {
    DATA_DIR: ':memory:',
    DATA_KEY: 'c2hvcnQga2V5',
    ADMIN_TOKEN: 'guessable',
    SMS_URL: 'ftp://sms.invalid/?password=hidden',
    TRUST_PROXY: 'anyone',
    TLS_CERT: '/nowhere/cert.pem',
    PORT: '70000',
    TIME_ZONE: 'Mars/Olympus',
    SMS_PER_HOUR: '-5',
    CALLS_PER_MINUTE: 'many',
  };

  const { message } = await realServer(weak).catch((error) => error);

  for (const [name, value] of Object.entries(weak)) {
    expect(message).toMatch(new RegExp(`^${name} `, 'm'));
    expect(message).not.toContain(value);
  }
});

test('it refuses a folder in use, a wrong key, and mixing with a stand-in', async () => {
  const first = await realServer({ DATABASE_URL: undefined });
  const { DATA_DIR, DATA_KEY } = first.settings;
  const { user } = await first.signUp();
  const tried = tempFolder();
  await (await standIn({ DATA_DIR: tried, DATA_KEY })).stop();

  expect((await runCli(['serve'], first.settings)).err).toMatch(/DATA_DIR is in use/);
  await first.stop();
  await expect(realServer({ DATA_DIR })).rejects.toThrow(/DATA_KEY is not the key/);
  await expect(realServer({ DATA_DIR: tried, DATA_KEY })).rejects.toThrow(/a stand-in's folder/);
  await expect(standIn({ DATA_DIR, DATA_KEY })).rejects.toThrow(/a real server's folder/);
  await expect(standIn({ DATA_DIR })).rejects.toThrow(/DATA_KEY is needed/);

  const again = await realServer({ DATA_DIR, DATA_KEY });
  expect((await again.logIn(user.phone)).user).toEqual(user);
  for (const name of ['database.sqlite', 'database.sqlite-wal', 'files']) {
    expect(statSync(join(DATA_DIR, name)).mode & 0o077).toBe(0);
  }
});

test('it has no clock, API page or web build', async () => {
  const { staff } = await realServer();
  expect((await staff.post('/admin/clock', { advanceSeconds: 1 })).status).toBe(404);
  for (const path of ['/', '/docs', '/docs/json']) expect((await staff.get(path)).status).toBe(404);
});

test('it speaks TLS to calls and sockets, and sends HSTS', async () => {
  const files = selfSigned();
  const ca = readFileSync(files.TLS_CERT);
  const { url } = await realServer({ ...files, TRUST_PROXY: undefined });

  const [answer] = await once(get(`${url}/health`, { ca }), 'response');

  expect(answer.resume().statusCode).toBe(200);
  expect(answer.headers['strict-transport-security']).toMatch(/^max-age=\d{8}/);
  await expect(connect(url, 'unknown', { ca })).rejects.toThrow('unauthorized');
  await expect(realServer({ ...files, TLS_KEY: selfSigned().TLS_KEY })).rejects.toThrow(
    /its own key/
  );
});

test.each([
  ['the proxy', '127.0.0.1', [200, 200, 429, 200]],
  ['anyone else', '192.0.2.1', [200, 429, 429, 429]],
])('a forwarded address from %s', async (_, TRUST_PROXY, expected) => {
  const { url, nobody } = await realServer({ TRUST_PROXY, CALLS_PER_MINUTE: '1' });
  const from = (chain) => caller(url, undefined, { 'x-forwarded-for': chain });
  const statuses = [];
  // The third caller has put an address of its own choice before the one that the proxy saw.
  for (const who of [from('192.0.2.7'), from('192.0.2.8'), from('192.0.2.9, 192.0.2.8'), nobody]) {
    statuses.push((await who.get('/health')).status);
  }
  expect(statuses).toEqual(expected);
});

test('on SIGTERM it finishes its calls, lets phones reconnect, and exits cleanly', async () => {
  const gateway = await smsGateway();
  const settings = realSettings(gateway);
  const server = await serverProcess('serve', settings, { gateway });
  const owner = await server.signUp();
  const sockets = [await owner.connect(), await owner.connect({ transports: ['polling'] })];
  const upload = beginUpload(server.url, owner.token);
  await vi.waitFor(() => expect(storedFiles(settings.DATA_DIR)).toHaveLength(1), 10_000);

  server.child.kill('SIGTERM');
  for (const { dropped } of sockets) expect(await dropped).toMatch(/^transport/);
  upload.finish();

  expect((await upload.answer).status).toBe(201);
  expect(await server.exited).toBe(0);
  const lines = server.printed.out.trim().split('\n');
  expect(JSON.parse(lines.at(-1))).toMatchObject({ method: 'POST', status: 201 });
});

test('the idle limit cuts a silent caller, but not a write that is waiting on the server', async () => {
  const { app, url, gateway, signUp } = await realServer();
  const owner = await signUp();
  app.server.setTimeout(300);
  gateway.status = null;
  const options = {
    method: 'POST',
    agent: false,
    headers: { authorization: `Bearer ${owner.token}` },
  };

  const waiting = once(request(`${url}/account/deletion`, options).end(), 'response');
  await vi.waitFor(() => expect(gateway.texts).toHaveLength(2), 10_000);
  const silent = request(`${url}/requests`, options).setHeader('content-type', 'application/json');
  silent.write('{');

  await expect(once(silent, 'response')).rejects.toThrow('socket hang up');
  gateway.close();
  expect((await waiting)[0].resume().statusCode).toBe(503);
});
