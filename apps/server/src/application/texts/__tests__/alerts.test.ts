import { expect, test } from 'vitest';

import { newPhone, ok } from '../../../test-utils/client';
import { moveClock, serveForAMinute } from '../../../test-utils/clock';
import { visitor } from '../../../test-utils/origins';
import { DAYS, HOURS, MINUTES } from '../../../test-utils/samples';
import { realServer, standIn } from '../../../test-utils/servers';

async function subscriber(server, locale = 'en') {
  const owner = await server.signUp({ locale });
  await ok(owner.patch('/account', { textAlerts: true }));
  const { id, refNo } = await ok(owner.submit());
  await ok(server.staff.assign(id));
  async function read(kind = 'status') {
    const { updatedAt } = await ok(owner.get(`/requests/${id}`));
    await ok(owner.post(`/requests/${id}/read`, { kind, upTo: updatedAt }));
  }
  return { owner, id, refNo, read, text: `Update on request ${refNo}` };
}

async function watched(settings?) {
  const server = await standIn(settings);
  let seen = 0;
  /** The alerts that go out while this much time passes. */
  async function after(seconds) {
    await server.staff.wait(seconds);
    const { items } = await ok(server.staff.get('/admin/texts'));
    const fresh = items.slice(seen).map(({ text }) => text);
    seen = items.length;
    return fresh.filter((text) => text.includes('R-'));
  }
  return { server, staff: server.staff, after };
}

test('texts are off until the citizen says yes, and stop when she says no', async () => {
  const { server, staff, after } = await watched();
  const { owner, id, request } = await server.underReview();
  expect(await after(2 * HOURS)).toEqual([]);

  await ok(owner.patch('/account', { textAlerts: true }));
  expect(await ok(owner.patch('/account', { locale: 'ar' }))).toMatchObject({ textAlerts: true });
  expect(await after(0)).toEqual([`تحديث على الطلب ${request.refNo}`]);

  await ok(staff.move(id, 'resolved'));
  expect(await ok(owner.patch('/account', { textAlerts: false }))).toMatchObject({
    locale: 'ar',
    textAlerts: false,
  });
  expect(await after(8 * DAYS)).toEqual([]);
});

test('one text covers all that a request has unread after an hour, and none what was read', async () => {
  const { server, staff, after } = await watched();
  const { id, text } = await subscriber(server);
  await (await subscriber(server)).read();

  expect(await after(58 * MINUTES)).toEqual([]);
  await ok(staff.say(id, 'We have begun.'));
  expect(await after(2 * MINUTES)).toEqual([text]);
  expect(await after(20 * DAYS)).toEqual([]);
});

test('a citizen gets one a day at most, an answer first', async () => {
  const { server, staff, after } = await watched();
  const { owner, text } = await subscriber(server);
  const answered = await ok(owner.submit());
  await ok(staff.assign(answered.id));
  await ok(staff.move(answered.id, 'rejected'));

  expect(await after(1 * HOURS)).toEqual([`Update on request ${answered.refNo}`]);
  expect(await after(23 * HOURS)).toEqual([]);
  expect(await after(1 * HOURS)).toEqual([text]);
});

test('an unread answer gets one reminder after a week, and its auto-close no text', async () => {
  const { server, staff, after } = await watched();
  const { id, text } = await subscriber(server);
  await ok(staff.move(id, 'needsInfo'));
  await ok(staff.move(id, 'underReview'));
  await ok(staff.move(id, 'resolved'));
  expect(await after(1 * HOURS)).toEqual([text]);
  await ok(staff.say(id, 'Your papers are ready.'));
  expect(await after(1 * DAYS)).toEqual([text]);

  expect(await after(5 * DAYS)).toEqual([]);
  expect(await after(1 * DAYS)).toEqual([text]);
  for (let week = 0; week < 6; week++) expect(await after(7 * DAYS)).toEqual([]);
  expect((await ok(staff.get(`/admin/requests/${id}`))).status).toBe('closed');
});

test('a question that was read, or whose account is deleted, gets no reminder', async () => {
  const { server, staff, after } = await watched();
  const [reader, leaver, absent] = [
    await subscriber(server),
    await subscriber(server),
    await subscriber(server),
  ];
  for (const { id } of [reader, leaver, absent]) await ok(staff.move(id, 'needsInfo'));
  expect(await after(1 * HOURS)).toHaveLength(3);

  await reader.read();
  await server.deleteAccount(leaver.owner);

  expect(await after(7 * DAYS)).toEqual([absent.text]);
});

test('a backlog leaves room for codes, and goes out as the cap allows', async () => {
  const { server, staff, after } = await watched({ SMS_PER_HOUR: '5' });
  const citizens = [];
  for (let count = 0; count < 5; count++) {
    citizens.push(await subscriber(server));
    await citizens.at(-1).read();
    await after(1 * HOURS);
  }
  for (const { id } of citizens) await ok(staff.say(id, 'News for everyone.'));

  expect(await after(1 * HOURS)).toHaveLength(3);
  await ok(visitor(server.url).register(newPhone()));
  await server.logIn(citizens[0].owner.user.phone);
  expect(await after(1 * HOURS)).toHaveLength(2);
});

test('an outage and restarts neither lose a text nor double it', async () => {
  const first = await realServer();
  const { gateway, settings } = first;
  const { owner, text } = await subscriber(first);
  await first.stop();
  moveClock(1 * HOURS + 1);
  async function textsOfOneRun(status) {
    Object.assign(gateway, { status, texts: [] });
    await serveForAMinute(settings, gateway);
    return gateway.texts;
  }

  expect(await textsOfOneRun(503)).toHaveLength(1);
  expect(await textsOfOneRun(202)).toMatchObject([{ to: owner.user.phone, text }]);
  moveClock(2 * DAYS);
  expect(await textsOfOneRun(202)).toEqual([]);
});

test('a text that a silent gateway may have sent is tried again only the next day', async () => {
  const first = await realServer();
  const { gateway, settings } = first;
  await subscriber(first);
  await first.stop();
  Object.assign(gateway, { status: null, texts: [] });
  const tries = [];

  for (const hours of [1, 12, 12]) {
    moveClock(hours * HOURS);
    await serveForAMinute(settings, gateway);
    gateway.status = 202;
    tries.push(gateway.texts.length);
  }

  expect(tries).toEqual([1, 1, 2]);
});
