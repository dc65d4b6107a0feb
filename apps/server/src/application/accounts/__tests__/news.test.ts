import { expect, test } from 'vitest';

import { caller, ok } from '../../../test-utils/client';
import { changeKey, restoreBackup, takeBackup } from '../../../test-utils/operator';
import { newsReader } from '../../../test-utils/origins';
import { DAYS } from '../../../test-utils/samples';
import { realServer, standIn } from '../../../test-utils/servers';

test("the news is this account's unread notifications, newest first", async () => {
  const { url, underReview, staff } = await standIn();
  const { owner, id, request } = await underReview();
  await underReview();
  const closedApp = await newsReader(url, owner);
  await ok(owner.post(`/requests/${id}/read`, { kind: 'status', upTo: request.updatedAt }));
  expect(await ok(closedApp.get('/news'))).toEqual({ items: [] });

  await ok(staff.say(id, 'Please send more.'));
  await ok(staff.move(id, 'needsInfo'));

  const { items } = await ok(owner.get('/notifications'));
  expect(await ok(closedApp.get('/news'))).toEqual({ items: items.slice(0, 2) });
});

test('a news token outlives its idle session, without keeping it alive, for a year', async () => {
  const { url, signUp, staff } = await standIn();
  const owner = await signUp();
  const closedApp = await newsReader(url, owner);

  for (const days of [20, 20]) {
    await staff.wait(days * DAYS);
    await ok(closedApp.get('/news'));
  }
  expect((await owner.get('/account')).status).toBe(401);
  await staff.wait(324 * DAYS);
  await ok(closedApp.get('/news'));
  await staff.wait(1 * DAYS);
  expect((await closedApp.get('/news')).body).toEqual({ code: 'unauthorized' });
});

test("logging out ends that session's news token alone", async () => {
  const { url, signUp, logIn } = await standIn();
  const leaving = await signUp();
  const ended = await newsReader(url, leaving);
  const kept = await newsReader(url, await logIn(leaving.user.phone));

  await ok(leaving.post('/auth/logout'));

  expect((await ended.get('/news')).status).toBe(401);
  await ok(kept.get('/news'));
});

test('a news token survives a change of key, and not a restore', async () => {
  const { signUp, settings, stop } = await realServer();
  const { token } = await ok((await signUp()).post('/account/news-token'));
  await stop();
  const statusOn = async (data) =>
    (await caller((await realServer(data.settings)).url, token).get('/news')).status;

  expect(await statusOn(await changeKey(settings))).toBe(200);
  expect(await statusOn(await restoreBackup(await takeBackup(settings), settings))).toBe(401);
});
