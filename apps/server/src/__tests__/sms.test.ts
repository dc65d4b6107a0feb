import { describe, expect, test, vi } from 'vitest';

import { caller, newPhone, ok, PASSWORD, refusal } from '../test-utils/client';
import { hasKannel, startKannel } from '../test-utils/kannel';
import { realServer } from '../test-utils/servers';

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

test('texts are capped by the hour, and one address may cause a hundredth of them', async () => {
  const { url } = await realServer({ SMS_PER_HOUR: '100' });
  const resetFrom = async (address) => {
    const from = caller(url, undefined, { 'x-forwarded-for': address });
    return (await from.post('/auth/password/reset', { phone: newPhone() })).body.code ?? 'sent';
  };

  expect(await resetFrom('2001:db8:0:1::1')).toBe('sent');
  expect(await resetFrom('2001:db8:0:1::2')).toBe('sendLimit');
  for (let host = 1; host < 80; host++) expect(await resetFrom(`192.0.2.${host}`)).toBe('sent');
  expect(await resetFrom('192.0.2.200')).toBe('sendLimit');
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
