import { defaultDepartments } from '@complaints/contracts';

import { phone, STAND_IN_CODE, withStandIn } from '../../test-utils';
import { cutLink, intercept } from '../../test-utils/link';
import { eventually, filledForm, withRunningApp } from '../../test-utils/runningApp';

const standIn = withStandIn();
const app = withRunningApp();

let citizen;

beforeEach(async () => {
  citizen = await standIn.registerCitizen();
  await app.open();
});

test('a phone that has signed in before gets in while a stranger is locked out', async () => {
  await app.signIn(citizen);
  await app.logOut();

  const body = { phone: citizen.phone, password: 'a guess' };
  const guess = () => standIn.call('/auth/login', { body });
  for (let tries = 0; tries < 10; tries++) await expect(guess()).rejects.toThrow();
  await expect(guess()).rejects.toThrow(/rateLimited/);

  await app.restart();
  await app.signIn(citizen);
  expect(app.phase()).toBe('signedIn');

  await app.kill();
  await phone.reinstallApp();
  await app.open();
  await expect(app.signIn(citizen)).rejects.toMatchObject({ code: 'rateLimited' });
});

test("the phone's id goes only with calls whose tries the server counts", async () => {
  const named = [];
  intercept(/./, (send, { url, options }) => {
    if (options.headers?.['X-Device-Id']) named.push(new URL(url).pathname);
    return send();
  });
  await app.signIn(citizen);
  await app.refreshContent('faq');
  await app.askDeletion();
  expect(named).toEqual(['/auth/login', '/auth/otp/verify', '/account/deletion']);
});

test('a deletion cut off at Verify erases nothing when the session later ends', async () => {
  await app.signIn(citizen);
  await app.type('detainee', { fullName: 'Samer' });
  await app.askDeletion();
  const cut = intercept(/verify$/, cutLink);
  await expect(app.verifyCode(STAND_IN_CODE)).rejects.toMatchObject({ code: 'offline' });
  cut.stop();

  await standIn.call('/auth/logout', { token: app.openAccount().token, body: {} });
  await eventually(() => expect(app.isNoticeWaiting('expired')).toBe(true));
  await app.signIn(citizen);
  expect(app.draftAt('detainee').values.fullName).toBe('Samer');
});

test("one person's awaited code is forgotten, not shown, when the phone passes to another", async () => {
  await app.signIn(citizen);
  await app.askDeletion();
  await app.logOut();
  await app.restart();
  expect(await app.resumeChallenge()).toBeNull();
  expect(JSON.stringify([...phone.state.keychain])).not.toContain(citizen.phone);
});

test('a phone whose clock is in 2015 takes a date in 2024, also offline after a restart', async () => {
  const values = filledForm('complaint', 'Nobody answered at the counter.');
  const problemsWith = (year) =>
    require('../../validation/serviceForm').readServiceForm(
      'complaint',
      { ...values, incidentDate: { day: '1', month: '3', year } },
      defaultDepartments
    ).problems;
  const { now } = Date;
  const behind = now() - Date.UTC(2015, 0, 1);
  const clock = jest.spyOn(Date, 'now').mockImplementation(() => now() - behind);
  await app.restart();
  await app.signIn(citizen);
  expect(problemsWith('2024')).toBeUndefined();

  phone.goOffline();
  await app.restart();
  expect(problemsWith('2024')).toBeUndefined();
  expect(problemsWith('2999')).toEqual({ incidentDate: { code: 'future' } });
  clock.mockRestore();
});

test('an awaited code outlives a restart during which the clock was set a year on', async () => {
  await app.logIn(citizen);
  const { now } = Date;
  const clock = jest.spyOn(Date, 'now').mockImplementation(() => now() + 365 * 86_400_000);
  await app.restart();
  expect(await app.resumeChallenge()).toEqual({ purpose: 'login', phone: citizen.phone });
  clock.mockRestore();
});
