import { expect, test } from 'vitest';

import { newPhone, ok, PASSWORD, refusal } from '../../../test-utils/client';
import { moveClock } from '../../../test-utils/clock';
import { tally, times, visitor } from '../../../test-utils/origins';
import { HOURS } from '../../../test-utils/samples';
import { CODE, standIn, WRONG_CODE } from '../../../test-utils/servers';

const NEW_PASSWORD = 'another horse 2';

async function citizenAmongStrangers(settings = {}) {
  const server = await standIn({ TRUST_PROXY: '127.0.0.1', ...settings });
  const from = (origin?) => visitor(server.url, origin);
  const phone = newPhone();
  const her = from({ device: 'her phone' });
  const { token } = await ok(her.verify(her.register(phone), CODE));
  const guessPasswords = (who = from()) => times(12, () => who.logIn(phone, 'a guess'));
  const exhaustPasswords = () => times(31, () => from().logIn(phone, 'a guess'));
  return { ...server, from, phone, her, token, guessPasswords, exhaustPasswords };
}

test('each address gets ten wrong passwords, and all of them together thirty', async () => {
  const { from, phone, guessPasswords } = await citizenAmongStrangers();

  expect(tally(await guessPasswords())).toEqual({ wrongCredentials: 10, rateLimited: 2 });
  await ok(from().logIn(phone));
  const rest = await times(3, (n) => guessPasswords(from({ device: `made up ${n}` })));

  expect(tally(rest.flat())).toEqual({ wrongCredentials: 20, rateLimited: 16 });
});

test('from a phone that has signed in before, she gets in whatever strangers do', async () => {
  const { from, phone, her, token, staff, exhaustPasswords } = await citizenAmongStrangers();
  for (let hour = 0; hour < 3; hour++) {
    await staff.wait(1 * HOURS);
    const resets = await times(5, () => from().reset(phone));
    await times(25, (n) => from().verify(resets[n % 5], WRONG_CODE));
  }
  await exhaustPasswords();
  expect(await from().logIn(phone)).toMatchObject(refusal(429, 'rateLimited'));
  expect(await from().reset(phone)).toMatchObject(refusal(429, 'sendLimit'));

  await ok(her.verify(her.logIn(phone), CODE));
  await ok(her.verify(her.reset(phone), CODE));
  const signedIn = from({ token });
  await ok(signedIn.post('/auth/phone/change', { phone: newPhone(), password: PASSWORD }));
  const change = { oldPassword: PASSWORD, newPassword: NEW_PASSWORD };
  await ok(signedIn.post('/auth/password/change', change));
});

test("another account's session or device earns no allowance against her number", async () => {
  const { from, phone, exhaustPasswords } = await citizenAmongStrangers();
  const other = from({ device: 'his phone' });
  const { token } = await ok(other.verify(other.register(newPhone()), CODE));

  await exhaustPasswords();

  expect((await from({ device: 'his phone', token }).logIn(phone)).status).toBe(429);
});

test('wrong codes lock one address at twenty and all at sixty, and say for how long', async () => {
  const { from, staff } = await citizenAmongStrangers();
  const phone = newPhone();
  async function guessTwenty(who = from()) {
    const challenges = await times(4, () => who.register(phone));
    await times(20, (n) => who.verify(challenges[n % 4], WRONG_CODE));
    await staff.wait(1 * HOURS);
    return who;
  }
  const register = (who) => who.verify(who.register(phone), CODE);

  const locked = await register(await guessTwenty());
  expect(locked).toMatchObject(refusal(429, 'codeLocked'));
  expect(locked.body.retryAfterSeconds / HOURS).toBeCloseTo(23, 1);
  await ok(register(from()));

  await staff.wait(1 * HOURS);
  await guessTwenty();
  await guessTwenty();
  expect(await register(from())).toMatchObject(refusal(429, 'codeLocked'));
});

test('a finished reset clears every count of wrong passwords', async () => {
  const { from, phone, guessPasswords, exhaustPasswords } = await citizenAmongStrangers();
  const borrowed = from();
  await guessPasswords(borrowed);
  await exhaustPasswords();

  const { resetToken } = await ok(borrowed.verify(borrowed.reset(phone), CODE));
  await ok(borrowed.post('/auth/password/reset/confirm', { resetToken, password: NEW_PASSWORD }));

  await ok(borrowed.logIn(phone, NEW_PASSWORD));
});

test('the last five devices are known, and a password change keeps only its own', async () => {
  const { from, phone, token, staff, exhaustPasswords } = await citizenAmongStrangers();
  const devices = ['her phone', 'a', 'b', 'c', 'd', 'e'];
  for (const device of devices.slice(1)) {
    await ok(from({ device }).verify(from().logIn(phone), CODE));
    await staff.wait(1);
  }
  await exhaustPasswords();
  const statuses = (password) =>
    times(6, async (n) => (await from({ device: devices[n] }).logIn(phone, password)).status);

  expect(await statuses(PASSWORD)).toEqual([429, 200, 200, 200, 200, 200]);
  const change = { oldPassword: PASSWORD, newPassword: NEW_PASSWORD };
  await ok(from({ device: 'b', token }).post('/auth/password/change', change));
  expect(await statuses(NEW_PASSWORD)).toEqual([429, 429, 200, 429, 429, 429]);
});

test('a resend counts against whoever started the challenge', async () => {
  const { from, token, staff } = await citizenAmongStrangers();
  const [challenge] = await times(5, () => ok(from({ token }).post('/account/deletion')));
  await staff.wait(60);
  expect(await from().post('/auth/otp/resend', challenge)).toMatchObject(refusal(429, 'sendLimit'));
});

test("a sign-in can be finished when its carrier's address has no calls left", async () => {
  const { from, phone, staff } = await citizenAmongStrangers({ CALLS_PER_MINUTE: '4' });
  const carrier = { address: '192.0.2.1' };
  const crowd = from(carrier);
  const reset = await crowd.reset(phone);
  await staff.wait(60);
  const registrations = await times(6, () => crowd.register(newPhone()));
  expect(tally(registrations)).toEqual({ ok: 4, rateLimited: 2 });

  for (const sent of registrations.filter(({ status }) => status === 200)) {
    await ok(crowd.verify(sent, CODE));
  }
  await ok(from({ ...carrier, device: 'her phone' }).logIn(phone));
  await ok(crowd.post('/auth/otp/resend', reset.body));
  const { resetToken } = await ok(crowd.verify(reset, CODE));
  await ok(crowd.post('/auth/password/reset/confirm', { resetToken, password: NEW_PASSWORD }));
  expect(await crowd.verify(reset, CODE)).toMatchObject(refusal(429, 'rateLimited'));
});

test('log-in, phone change and deletion go on once an address has had its texts', async () => {
  const { from, phone, token } = await citizenAmongStrangers({ SMS_PER_HOUR: '200' });
  const crowd = from({ address: '192.0.2.1' });
  const signedIn = from({ address: '192.0.2.1', token });

  expect(tally(await times(3, () => crowd.register(newPhone())))).toEqual({ ok: 2, sendLimit: 1 });

  await ok(crowd.logIn(phone));
  await ok(signedIn.post('/auth/phone/change', { phone: newPhone(), password: PASSWORD }));
  await ok(signedIn.post('/account/deletion'));
});

test('one account cannot text number after number', async () => {
  const { from, token } = await citizenAmongStrangers();
  const change = () =>
    from({ token }).post('/auth/phone/change', { phone: newPhone(), password: PASSWORD });
  for (let count = 0; count < 20; count++) await ok(change());
  expect(await change()).toMatchObject(refusal(429, 'sendLimit'));
});

test("a proxy's ports neither join addresses nor split one", async () => {
  const { from } = await citizenAmongStrangers({ CALLS_PER_MINUTE: '1' });
  const statuses = [];
  for (const address of [
    '192.0.2.1:4711',
    '192.0.2.2:4711',
    '[2001:db9::1]:4711',
    '192.0.2.1:4712',
    '192.0.2.2, 127.0.0.1:80',
    '2001:db9::2',
  ]) {
    statuses.push((await from({ address }).get('/health')).status);
  }
  expect(statuses).toEqual([200, 200, 200, 429, 429, 429]);
});

test('setting the clock back stretches no limit', async () => {
  const { from, phone, guessPasswords } = await citizenAmongStrangers({ CALLS_PER_MINUTE: '13' });
  const who = from();
  const challenge = await ok(who.reset(phone));
  await guessPasswords(who);
  expect(await who.reset(phone)).toMatchObject(refusal(429, 'rateLimited'));

  moveClock(-1 * HOURS + 61);

  await ok(who.logIn(phone));
  await ok(who.post('/auth/otp/resend', challenge));
  const [{ body }] = (await guessPasswords(who)).filter(({ status }) => status === 429);
  expect(body.retryAfterSeconds).toBeLessThanOrEqual(15 * 60);
});
