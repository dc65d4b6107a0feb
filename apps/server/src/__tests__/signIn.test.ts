import { describe, expect, test } from 'vitest';

import { caller, invalid, newPhone, ok, PASSWORD, refusal } from '../test-utils/client';
import { DAYS, HOURS, MINUTES } from '../test-utils/samples';
import { CODE, standIn, WRONG_CODE } from '../test-utils/servers';

const resend = (nobody, { challengeId }) => nobody.post('/auth/otp/resend', { challengeId });
const statusesOf = (answers) => answers.map(({ status }) => status).sort();
const times = (count, make) => Promise.all(Array.from({ length: count }, make));

describe('registering', () => {
  test('normalises what was typed, and only a right code makes the account', async () => {
    const { register, verify, nobody, url, logIn } = await standIn();
    const challenge = await ok(
      register({
        fullName: ' ليلى حداد ',
        nationalId: '٠١٢ ٣٤٥',
        phone: '\u202d00963 944 567 890\u202c',
        password: 'كلمةسرية١٢',
        locale: 'ar',
      })
    );
    expect(challenge).toMatchObject({ expiresInSeconds: 300, resendInSeconds: 60 });
    expect(
      await nobody.post('/auth/login', { phone: '+963944567890', password: 'كلمةسرية١٢' })
    ).toMatchObject(refusal(403, 'wrongCredentials'));

    const { token, user } = await ok(verify(challenge, '١٢٣٤٥٦'));

    expect(user).toEqual({
      id: expect.any(String),
      fullName: 'ليلى حداد',
      nationalId: '012345',
      phone: '+963944567890',
      locale: 'ar',
      createdAt: expect.stringMatching(/\.\d{3}Z$/),
      textAlerts: null,
    });
    expect(await ok(caller(url, token).get('/account'))).toEqual(user);
    expect((await logIn(user.phone, 'كلمةسرية١٢')).user).toEqual(user);
  });

  test('names every bad field', async () => {
    const { register } = await standIn();
    expect(await register({ fullName: ' ', phone: '0944', password: 'lettersonly' })).toMatchObject(
      invalid({ fullName: 'required', phone: 'invalid', password: 'invalid' })
    );
  });

  test('tells that a phone is taken only after a right code, also in a race', async () => {
    const { register, verify } = await standIn();
    const phone = newPhone();
    const challenges = await times(3, () => ok(register({ phone })));

    const race = await Promise.all(challenges.map((challenge) => verify(challenge, CODE)));
    const later = await ok(register({ phone }));

    expect(statusesOf(race)).toEqual([200, 409, 409]);
    expect(await verify(later, WRONG_CODE)).toMatchObject(refusal(422, 'wrongCode'));
    expect(await verify(later, CODE)).toMatchObject(refusal(409, 'phoneTaken'));
  });
});

describe('a code', () => {
  test('locks at the fifth wrong try, until a resend gives five more', async () => {
    const { register, verify, nobody, staff } = await standIn();
    const challenge = await ok(register());

    for (const attemptsLeft of [4, 3, 2, 1]) {
      expect(await verify(challenge, WRONG_CODE)).toMatchObject(
        refusal(422, 'wrongCode', { attemptsLeft })
      );
    }
    expect(await verify(challenge, WRONG_CODE)).toMatchObject(refusal(429, 'codeLocked'));
    expect(await verify(challenge, CODE)).toMatchObject(refusal(429, 'codeLocked'));

    await staff.wait(30);
    const tooSoon = await resend(nobody, challenge);
    expect(tooSoon).toMatchObject(refusal(429, 'resendTooSoon'));
    await staff.wait(tooSoon.body.retryAfterSeconds);
    expect(await ok(resend(nobody, challenge))).toEqual(challenge);
    expect((await verify(challenge, WRONG_CODE)).body.attemptsLeft).toBe(4);
    expect((await verify(challenge, CODE)).status).toBe(200);
  });

  test('gives parallel callers no extra tries, uses or resends', async () => {
    const { register, verify, nobody, staff } = await standIn();
    const [guessed, used] = await times(2, () => ok(register()));

    const guesses = await times(12, () => verify(guessed, WRONG_CODE));
    const uses = await times(3, () => verify(used, CODE));
    await staff.wait(60);

    expect(statusesOf(guesses)).toEqual([...Array(4).fill(422), ...Array(8).fill(429)]);
    expect(statusesOf(uses)).toEqual([200, 410, 410]);
    expect(statusesOf(await times(3, () => resend(nobody, guessed)))).toEqual([200, 429, 429]);
    expect(await resend(nobody, used)).toMatchObject(refusal(410, 'codeExpired'));
  });

  test('lasts five minutes, and can be resent for an hour after its first send', async () => {
    const { register, verify, nobody, staff } = await standIn();
    const [revived, left] = await times(2, () => ok(register()));

    await staff.wait(5 * MINUTES);
    expect(await verify(revived, CODE)).toMatchObject(refusal(410, 'codeExpired'));
    await staff.wait(54 * MINUTES);
    await ok(resend(nobody, revived));
    await staff.wait(4 * MINUTES);

    expect(await resend(nobody, left)).toMatchObject(refusal(410, 'codeExpired'));
    expect((await verify(revived, CODE)).status).toBe(200);
  });

  test('goes to a phone five times an hour for one purpose, across challenges', async () => {
    const { register, nobody, staff } = await standIn();
    const phone = newPhone();

    const sends = await times(7, () => register({ phone }));
    await staff.wait(60);

    expect(statusesOf(sends)).toEqual([200, 200, 200, 200, 200, 429, 429]);
    const sent = sends.find(({ status }) => status === 200).body;
    expect(await resend(nobody, sent)).toMatchObject(refusal(429, 'sendLimit'));
    await ok(nobody.post('/auth/password/reset', { phone }));
    await staff.wait(1 * HOURS);
    await ok(register({ phone }));
  });

  test('is refused for a day after twenty wrong ones for that phone', async () => {
    const { register, verify, staff } = await standIn();
    const phone = newPhone();
    for (const challenge of await times(4, () => ok(register({ phone })))) {
      await times(5, () => verify(challenge, WRONG_CODE));
    }
    const tryAfresh = async () => verify(await ok(register({ phone })), CODE);

    await staff.wait(23 * HOURS);
    expect(await tryAfresh()).toMatchObject(refusal(429, 'codeLocked'));
    await staff.wait(1 * HOURS);
    expect((await tryAfresh()).status).toBe(200);
  });
});

describe('logging in', () => {
  test('allows ten wrong passwords in 15 minutes, alike with and without an account', async () => {
    const { signUp, nobody, staff, logIn } = await standIn();
    const { user } = await signUp();
    await logIn(user.phone);

    for (const phone of [user.phone, newPhone()]) {
      const guesses = await times(12, () => nobody.post('/auth/login', { phone, password: 'x' }));
      expect(statusesOf(guesses)).toEqual([...Array(10).fill(403), 429, 429]);
      expect(await nobody.post('/auth/login', { phone, password: PASSWORD })).toMatchObject(
        refusal(429, 'rateLimited', { retryAfterSeconds: expect.any(Number) })
      );
    }
    await staff.wait(15 * MINUTES);
    expect((await logIn(user.phone)).user).toEqual(user);
  });

  test('gives a session that ends after 30 days without use, with its sockets', async () => {
    const { signUp, staff } = await standIn();
    const [active, idle] = await times(2, () => signUp());
    const { dropped } = await idle.connect();

    await staff.wait(29 * DAYS);
    await ok(active.get('/account'));
    await staff.wait(1 * DAYS);

    await dropped;
    expect(await idle.get('/account')).toMatchObject(refusal(401, 'unauthorized'));
    expect((await active.get('/account')).status).toBe(200);
  });

  test('and out ends that session and its sockets alone', async () => {
    const { signUp, logIn } = await standIn();
    const leaving = await signUp();
    const staying = await logIn(leaving.user.phone);
    const [gone, kept] = [await leaving.connect(), await staying.connect()];

    expect((await leaving.send('POST', '/auth/logout')).status).toBe(204);

    await gone.dropped;
    expect(await leaving.get('/account')).toMatchObject(refusal(401, 'unauthorized'));
    await expect(leaving.connect()).rejects.toThrow('unauthorized');
    expect(await kept.join('none')).toEqual({ error: { code: 'notFound' } });
  });
});
