import { describe, expect, test, vi } from 'vitest';

import { kannelGateway } from '../sms/kannel';
import { newPhone, ok, PASSWORD, refusal } from '../test-utils/client';
import { hasKannel, startKannel } from '../test-utils/kannel';
import { tally, times, visitor } from '../test-utils/origins';
import { realServer, smsGateway } from '../test-utils/servers';

const unavailable = refusal(503, 'smsUnavailable');

test("a code goes out in the account's language, and is not the stand-in's", async () => {
  const { signUp, logIn, gateway } = await realServer();
  const owner = await signUp({ locale: 'en' });
  await ok(owner.patch('/account', { locale: 'ar' }));
  await logIn(owner.user.phone);

  const [english, arabic] = gateway.texts;
  expect(english).toMatchObject({ to: owner.user.phone, text: expect.stringMatching(/^Your/) });
  expect(arabic).toMatchObject({ coding: '2', charset: 'UTF-8', password: 'sms-secret' });
  expect(arabic.text.length).toBeLessThanOrEqual(70);
  expect(english.text.match(/\d+/)[0]).not.toBe(arabic.text.match(/\d+/)[0]);
});

test('a send that the gateway does not take is not counted', async () => {
  const { register, gateway } = await realServer();
  const phone = newPhone();

  gateway.status = 503;
  for (let tries = 0; tries < 6; tries++)
    expect(await register({ phone })).toMatchObject(unavailable);
  gateway.status = 202;
  for (let sends = 0; sends < 5; sends++) await ok(register({ phone }));
  gateway.close();

  expect(await register({ phone })).toMatchObject(refusal(429, 'sendLimit'));
  expect(await register()).toMatchObject(unavailable);
});

test('a resend voids the earlier code only if the gateway takes it', async () => {
  const { register, verify, nobody, gateway } = await realServer();
  const [kept, voided] = [newPhone(), newPhone()];
  const challenges = [await ok(register({ phone: kept })), await ok(register({ phone: voided }))];
  const earlier = [kept, voided].map(gateway.codeFor);
  vi.useFakeTimers({ toFake: ['Date'], now: Date.now() + 61_000 });
  try {
    await ok(nobody.post('/auth/otp/resend', challenges[1]));
    gateway.status = 503;
    expect(await nobody.post('/auth/otp/resend', challenges[0])).toMatchObject(unavailable);

    expect((await verify(challenges[0], earlier[0])).status).toBe(200);
    expect(await verify(challenges[1], earlier[1])).toMatchObject(refusal(422, 'wrongCode'));
    expect((await verify(challenges[1], gateway.codeFor(voided))).status).toBe(200);
  } finally {
    vi.useRealTimers();
  }
});

test('a silent gateway fails a login within 10 seconds, and does not hold up a reset', async () => {
  const { signUp, nobody, gateway } = await realServer();
  const { phone } = (await signUp()).user;
  const unknown = newPhone();
  gateway.status = null;
  let login;
  nobody.post('/auth/login', { phone, password: PASSWORD }).then((answer) => (login = answer));

  for (const to of [phone, unknown]) {
    const statuses = [];
    for (let tries = 0; tries < 6; tries++) {
      statuses.push((await nobody.post('/auth/password/reset', { phone: to })).status);
    }
    expect(statuses).toEqual([200, 200, 200, 200, 200, 429]);
  }

  expect(login).toBeUndefined();
  await vi.waitFor(() => expect(login).toMatchObject(unavailable), { timeout: 10_000 });
  expect(gateway.texts.map(({ to }) => to)).toEqual(Array(7).fill(phone));
});

test.each([
  ['en', /^Your code to delete your account/],
  ['ar', /^رمز حذف حسابك.{0,57}$/],
])('the code of a deletion says what it is for (%s)', async (locale, words) => {
  const { signUp, gateway } = await realServer();
  await ok((await signUp({ locale })).post('/account/deletion'));
  expect(gateway.texts.at(-1)).toMatchObject({ text: expect.stringMatching(words), validity: '5' });
});

test('texts that a silent gateway may have sent are counted', async () => {
  const { register, gateway } = await realServer();
  const phone = newPhone();
  gateway.status = null;

  expect(tally(await times(5, () => register({ phone })))).toEqual({ smsUnavailable: 5 });

  expect(await register({ phone })).toMatchObject(refusal(429, 'sendLimit'));
});

test('resets during an outage are not counted, alike with and without an account', async () => {
  const gateway = await smsGateway();
  const { signUp, settings, stop } = await realServer({}, gateway);
  const phones = [newPhone(), (await signUp()).user.phone, newPhone()];
  await stop();
  // Stopping waits for the texts that a reset sends after its answer.
  async function resets(phone, count) {
    const server = await realServer(settings, gateway);
    const answers = await times(count, () => visitor(server.url).reset(phone));
    await server.stop();
    return tally(answers);
  }

  gateway.status = 503;
  for (const phone of phones) expect(await resets(phone, 5)).toEqual({ ok: 5 });
  gateway.status = 202;

  for (const index of [1, 0, 2])
    expect(await resets(phones[index], 6)).toEqual({ ok: 5, sendLimit: 1 });
});

test('strangers may cause four fifths of the texts of an hour, and one address a hundredth', async () => {
  const { url, signUp, logIn, logLines, staff } = await realServer({ SMS_PER_HOUR: '100' });
  const { user } = await signUp();
  const resetFrom = (address?) => visitor(url, { address }).reset(newPhone());
  const smsCheck = async () => (await staff.get('/admin/health')).body.checks.sms;

  await ok(resetFrom('2001:db9:0:1::1'));
  expect(await resetFrom('2001:db9:0:1::2')).toMatchObject(refusal(429, 'sendLimit'));
  await times(68, () => ok(resetFrom()));
  expect(logLines.filter((line) => line.includes('SMS_PER_HOUR'))).toHaveLength(1);
  expect(await smsCheck()).toEqual({ ok: true, detail: expect.stringContaining('70%') });

  expect(tally(await times(12, () => resetFrom()))).toEqual({ ok: 10, sendLimit: 2 });
  expect(await smsCheck()).toMatchObject({ ok: false });
  await logIn(user.phone);
});

test('health follows the gateway, and one bad number does not spoil it', async () => {
  const { register, gateway, staff } = await realServer();
  const verdicts = [];
  for (gateway.status of [202, 400, 503, 202]) {
    await register();
    verdicts.push((await staff.get('/admin/health')).body.checks.sms.ok);
  }
  expect(verdicts).toEqual([true, true, false, true]);
});

if (!hasKannel) console.warn("Kannel's tests were skipped: install kannel and kannel-extras.");

describe.skipIf(!hasKannel)('through Kannel', () => {
  test('a code arrives intact in either language, and opens the account', async () => {
    const kannel = await startKannel();
    await kannel.connectCarrier();
    const { signUp } = await realServer({}, kannel);

    const [arabic, english] = [await signUp({ locale: 'ar' }), await signUp({ locale: 'en' })];

    expect(await kannel.textTo(arabic.user.phone)).toMatch(
      /^رمز التحقق: \d{6}\. لا تشاركه مع أحد\.$/
    );
    expect(await kannel.textTo(english.user.phone)).toMatch(
      /^Your verification code: \d{6}\. Do not share it with anyone\.$/
    );
  });

  test('a URL with no sender is an outage, which loses no stored text, and not a bad number', async () => {
    const { url } = await startKannel();
    const send = (via, to) => kannelGateway(via)({ to, text: 'Hello' });
    expect(await send(url.replace('&from=1000', ''), newPhone())).toMatchObject({
      outcome: 'down',
    });
    expect(await send(url, 'nobody')).toMatchObject({ outcome: 'rejected' });
  });

  test('a full queue, wrong credentials and a dead gateway each give smsUnavailable', async () => {
    const kannel = await startKannel({ queueLimit: 1 });
    const { register, logLines } = await realServer({}, kannel);
    const misconfigured = await realServer({ SMS_URL: kannel.url.replace('secret', 'wrong') });

    await ok(register());
    await vi.waitFor(async () => expect(await register()).toMatchObject(unavailable), 10_000);
    expect(logLines.join()).toContain('KANNEL_503');
    expect(await misconfigured.register()).toMatchObject(unavailable);
    kannel.smsbox.child.kill('SIGKILL');
    await kannel.smsbox.exited;
    expect(await register()).toMatchObject(unavailable);
  });
});
