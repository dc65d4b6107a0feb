import { expect, test } from 'vitest';

import { invalid, newPhone, ok, refusal } from '../../../test-utils/client';
import { serveForAMinute } from '../../../test-utils/clock';
import { rawBytes } from '../../../test-utils/folders';
import { newsReader, times, visitor } from '../../../test-utils/origins';
import { DAYS } from '../../../test-utils/samples';
import { CODE, realServer, standIn } from '../../../test-utils/servers';

const REASON = 'Her ID card was checked at the front desk.';

async function lostSim(server) {
  const { owner, id } = await server.underReview();
  const move = (phone, reason = REASON) =>
    server.staff.post(`/admin/requests/${id}/applicant-phone`, { phone, reason });
  return { ...server, owner, id, lost: owner.user.phone, found: newPhone(), move };
}

test('the account moves with its password, and every earlier way in is shut', async () => {
  const { url, owner, id, lost, found, move, staff, logIn } = await lostSim(await standIn());
  const thief = visitor(url, { device: 'the lost phone' });
  await ok(thief.verify(thief.logIn(lost), CODE));
  const halfReset = await thief.reset(lost);
  const closedApp = await newsReader(url, owner);
  await ok(owner.patch('/account', { textAlerts: true }));
  const { dropped } = await owner.connect();

  expect((await move(found)).status).toBe(204);

  await dropped;
  const notices = (await ok(staff.get('/admin/texts'))).items.slice(-2);
  expect(notices.map(({ to }) => to).sort()).toEqual([lost, found]);
  for (const { text } of notices) expect(text).toMatch(/^Your account was moved\D+$/);
  expect((await owner.get('/account')).body).toEqual({ code: 'unauthorized' });
  expect((await closedApp.get('/news')).status).toBe(401);
  expect(await thief.verify(halfReset, CODE)).toMatchObject(refusal(410, 'codeExpired'));
  expect(await thief.logIn(lost)).toMatchObject(refusal(403, 'wrongCredentials'));

  const back = await logIn(found);
  expect(back.user).toEqual({ ...owner.user, phone: found, textAlerts: null });
  await ok(move(found));
  await ok(back.get(`/requests/${id}`));
  const trail = (await ok(staff.get(`/admin/audit?requestId=${id}`))).items;
  expect(trail.filter(({ action }) => action === 'changeApplicantPhone')).toHaveLength(1);
  expect(JSON.stringify(trail)).not.toMatch(/front desk|\+963/);

  await times(10, () => visitor(url).logIn(found, 'a guess'));
  expect(await thief.logIn(found, 'a guess')).toMatchObject(refusal(429, 'rateLimited'));
});

test('no code opens a reset for seven days', async () => {
  const { url, found, move, staff } = await lostSim(await standIn());
  const newHolder = visitor(url);
  await ok(move(found));

  await staff.wait(7 * DAYS - 60);
  expect(await newHolder.verify(newHolder.reset(found), CODE)).toMatchObject(
    refusal(422, 'wrongCode')
  );
  await staff.wait(60);
  await ok(newHolder.verify(newHolder.reset(found), CODE));
});

test('a taken number, a missing reason and a deleted account are refused', async () => {
  const { owner, found, move, signUp, deleteAccount } = await lostSim(await standIn());

  expect(await move((await signUp()).user.phone)).toMatchObject(refusal(409, 'phoneTaken'));
  expect(await move('0944', ' ')).toMatchObject(invalid({ phone: 'invalid', reason: 'required' }));
  await deleteAccount(owner);
  expect(await move(found)).toMatchObject(refusal(404, 'notFound'));
});

test('both texts outlast an outage and a restart, sealed like the reason', async () => {
  const { lost, found, move, gateway, settings, stop } = await lostSim(await realServer());
  gateway.status = 503;
  await ok(move(found));
  await stop();
  for (const secret of [REASON, lost, found]) {
    expect(rawBytes(settings.DATA_DIR).includes(secret)).toBe(false);
  }

  Object.assign(gateway, { status: 202, texts: [] });
  await serveForAMinute(settings, gateway);

  expect(gateway.texts.map(({ to }) => to).sort()).toEqual([lost, found]);
});
