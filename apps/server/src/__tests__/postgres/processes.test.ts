import pg from 'pg';
import { describe, expect, onTestFinished, test } from 'vitest';

import { citizen, ok, refusal } from '../../test-utils/client';
import { databaseOf, onPostgres } from '../../test-utils/engine';
import { tempFolder } from '../../test-utils/folders';
import { psql, startCluster } from '../../test-utils/postgresCluster';
import { serverProcess } from '../../test-utils/processes';
import { DAYS } from '../../test-utils/samples';
import { realServer, realSettings, smsGateway, standIn } from '../../test-utils/servers';

const soon = (read) => expect.poll(read, { timeout: 20_000 });

/** A request filed on one server, whose owner listens on another. */
async function twoServers() {
  const DATA_DIR = tempFolder();
  const [here, there] = [await standIn({ DATA_DIR }), await standIn({ DATA_DIR })];
  const owner = await here.signUp();
  const { id } = await ok(owner.submit());
  const phone = await citizen(there.url, owner).connect();
  await phone.join(id);
  return { here, there, owner, id, phone, databaseUrl: databaseOf(DATA_DIR) };
}

describe.runIf(onPostgres)('several servers', () => {
  test('that start together on an empty database set it up once, and share it', async () => {
    const gateway = await smsGateway();
    const settings = realSettings(gateway);

    const servers = await Promise.all([1, 2, 3].map(() => realServer(settings, gateway)));

    const owner = await servers[0].signUp();
    const filed = await Promise.all(servers.map(({ url }) => ok(citizen(url, owner).submit())));
    expect(filed.map(({ refNo }) => Number(refNo.slice(-6))).sort()).toEqual([1, 2, 3]);
  });

  test('tell a socket anywhere the same events in the same order, and each other only ids', async () => {
    const { here, owner, id, phone, databaseUrl } = await twoServers();
    const nearby = await owner.connect();
    await nearby.join(id);
    const [listener, notified] = [new pg.Client(databaseUrl), []];
    await listener.on('notification', ({ payload }) => notified.push(payload)).connect();
    onTestFinished(() => listener.end());
    await listener.query('listen announcements');

    await ok(here.staff.assign(id));
    await ok(here.staff.move(id, 'needsInfo', 'Where was he last seen? '.repeat(120)));
    await nearby.say(id, 'Near the northern checkpoint');
    await nearby.say(id, 'At night');
    await ok(here.staff.say(id, 'Thank you.'));

    const events = await nearby.heard();
    expect(events.length).toBeGreaterThan(9);
    await soon(async () => (await phone.heard()).slice(-events.length)).toEqual(events);
    await soon(() => notified.length).toBe(events.length);
    for (const payload of notified) expect(payload).toMatch(/^\S{36} \w+( [\da-f:.TZ-]{24,36})+$/);
  });

  test('drop the socket of a session that ended on another', async () => {
    const { owner, phone } = await twoServers();
    await ok(owner.post('/auth/logout'));
    expect(await phone.dropped).toBe('io server disconnect');
  });

  test('do a job once, though it falls due on both', async () => {
    const { here, there, owner, id } = await twoServers();
    await ok(here.staff.assign(id));
    await ok(here.staff.move(id, 'resolved'));
    await here.staff.wait(20 * DAYS);
    await ok(owner.get('/account'));
    const daysAhead = async ({ nobody }) =>
      (Date.parse((await nobody.get('/health')).headers.get('date')) - Date.now()) / 1000 / DAYS;
    await soon(() => daysAhead(there)).toBeCloseTo(20);

    await Promise.all([here, there].map(({ staff }) => staff.wait(11 * DAYS)));

    const { events } = await ok(here.staff.get(`/admin/requests/${id}`));
    expect(events.filter(({ toStatus }) => toStatus === 'closed')).toHaveLength(1);
  });

  test('go on answering when an upgraded one adds columns', async () => {
    const { here, owner, databaseUrl } = await twoServers();
    const use = async () => [
      await ok(owner.patch('/account', { locale: 'ar' })),
      await ok(owner.get('/account')),
    ];
    const before = await use();

    psql(databaseUrl, 'alter table users add column later text');
    expect(await use()).toEqual(before);
    psql(databaseUrl, 'alter table users add column "stillLater" text');
    await ok(owner.get('/account'));
    await here.logIn(owner.user.phone);
  });

  test('answer 503 while the database is down, and resume when it returns', async () => {
    const cluster = await startCluster();
    onTestFinished(cluster.remove);
    const gateway = await smsGateway();
    const settings = realSettings(gateway, { DATABASE_URL: cluster.createDatabase('service') });
    const server = await serverProcess('serve', settings, { gateway });
    const other = await realServer(settings, gateway);
    const { owner, id } = await server.underReview();
    const phone = await owner.connect();

    await cluster.crash();

    for (const call of [server.nobody.get('/health'), owner.get('/requests'), owner.submit()]) {
      expect(await call).toMatchObject(refusal(503, 'unavailable'));
    }
    expect(await phone.say(id, 'Hello?')).toEqual({ error: { code: 'unavailable' } });
    expect(await server.staff.get('/admin/health')).toMatchObject({
      status: 503,
      body: { checks: { database: { ok: false } } },
    });
    await expect(realServer(settings)).rejects.toThrow(/^PostgreSQL cannot be used/);

    await cluster.start();

    // It may have missed events meanwhile, so it is made to come back and pull.
    expect(await phone.dropped).toMatch(/^transport/);
    const again = await owner.connect();
    await ok(owner.submit());
    await ok(other.staff.say(id, 'We are back.'));
    await soon(() => again.heard('notification:new')).toHaveLength(1);
    expect(server.printed.out).not.toContain(new URL(cluster.url).password);
  });
});
