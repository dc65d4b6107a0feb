import { expect, test } from 'vitest';

import { invalid, newPhone, ok, PASSWORD, refusal } from '../test-utils/client';
import { newsReader } from '../test-utils/origins';
import { MINUTES } from '../test-utils/samples';
import { CODE, standIn } from '../test-utils/servers';

const NEW_PASSWORD = 'another horse 2';

/** An account on two phones, with a login and a reset each left half done. */
async function busyAccount() {
  const server = await standIn();
  const { signUp, logIn, nobody, verify } = server;
  const here = await signUp();
  const { phone } = here.user;
  const there = await logIn(phone);
  const socketThere = await there.connect();
  const closedApp = await newsReader(server.url, here);
  const halfLogin = await ok(nobody.post('/auth/login', { phone, password: PASSWORD }));
  const getResetToken = async () =>
    (await ok(verify(await ok(nobody.post('/auth/password/reset', { phone })), CODE))).resetToken;
  const confirmReset = (resetToken, password = NEW_PASSWORD) =>
    nobody.post('/auth/password/reset/confirm', { resetToken, password });
  const spareToken = await getResetToken();

  async function expectOtherWaysInShut() {
    await socketThere.dropped;
    expect(await closedApp.get('/news')).toMatchObject(refusal(401, 'unauthorized'));
    expect(await there.get('/account')).toMatchObject(refusal(401, 'unauthorized'));
    expect(await verify(halfLogin, CODE)).toMatchObject(refusal(410, 'codeExpired'));
    expect(await confirmReset(spareToken)).toMatchObject(refusal(410, 'codeExpired'));
    expect(await nobody.post('/auth/login', { phone, password: PASSWORD })).toMatchObject(
      refusal(403, 'wrongCredentials')
    );
  }
  return { ...server, here, phone, getResetToken, confirmReset, expectOtherWaysInShut };
}

test('a reset works once and ends every session', async () => {
  const { here, phone, logIn, getResetToken, confirmReset, expectOtherWaysInShut } =
    await busyAccount();
  const resetToken = await getResetToken();

  expect(await confirmReset(resetToken, 'short1')).toMatchObject(invalid({ password: 'tooShort' }));
  const race = await Promise.all([confirmReset(resetToken), confirmReset(resetToken)]);

  expect(race.map(({ status }) => status).sort()).toEqual([204, 410]);
  await expectOtherWaysInShut();
  expect((await here.get('/account')).status).toBe(401);
  expect((await logIn(phone, NEW_PASSWORD)).user).toEqual(here.user);
});

test('a reset token lasts ten minutes', async () => {
  const { staff, getResetToken, confirmReset } = await busyAccount();
  const resetToken = await getResetToken();
  await staff.wait(10 * MINUTES);
  expect(await confirmReset(resetToken)).toMatchObject(refusal(410, 'codeExpired'));
});

test('no code opens a reset for a phone without an account, even once it has one', async () => {
  const { nobody, verify, staff, signUp } = await standIn();
  const phone = newPhone();
  const challenge = await ok(nobody.post('/auth/password/reset', { phone }));

  expect(await verify(challenge, CODE)).toMatchObject(refusal(422, 'wrongCode'));
  await signUp({ phone });
  await staff.wait(60);
  await ok(nobody.post('/auth/otp/resend', challenge));
  expect(await verify(challenge, CODE)).toMatchObject(refusal(422, 'wrongCode'));
});

test('a password change needs the old one, and keeps only this session', async () => {
  const { here, phone, logIn, expectOtherWaysInShut } = await busyAccount();
  const change = (oldPassword) =>
    here.post('/auth/password/change', { oldPassword, newPassword: NEW_PASSWORD });

  expect(await change('wrong')).toMatchObject(refusal(403, 'wrongCredentials'));
  const race = await Promise.all([change(PASSWORD), change(PASSWORD)]);

  expect(race.map(({ status }) => status).sort()).toEqual([204, 403]);
  await expectOtherWaysInShut();
  expect((await logIn(phone, NEW_PASSWORD)).user).toEqual(await ok(here.get('/account')));
});

test('a phone change moves the login to the new number and frees the old one', async () => {
  const { here, phone, logIn, verify, signUp, expectOtherWaysInShut } = await busyAccount();
  const change = (to, password = PASSWORD) =>
    here.post('/auth/phone/change', { phone: to, password });
  const [taken, free] = [(await signUp()).user.phone, newPhone()];

  expect(await change(free, 'wrong')).toMatchObject(refusal(403, 'wrongCredentials'));
  expect(await verify(await ok(change(taken)), CODE)).toMatchObject(refusal(409, 'phoneTaken'));
  const answer = await ok(verify(await ok(change(free)), CODE));

  expect(answer).toEqual({ user: { ...here.user, phone: free } });
  await expectOtherWaysInShut();
  expect((await logIn(free)).user).toEqual(await ok(here.get('/account')));
  expect((await signUp({ phone })).user.id).not.toBe(here.user.id);
});

test('a deletion ends every session and frees the number at once', async () => {
  const { here, phone, staff, signUp, deleteAccount, expectOtherWaysInShut } = await busyAccount();
  await ok(here.submit());
  const { now } = await staff.wait(0);

  const { eraseBy } = await deleteAccount(here);

  expect((Date.parse(eraseBy) - Date.parse(now)) / 86_400_000).toBeCloseTo(30);
  await expectOtherWaysInShut();
  expect((await here.get('/account')).status).toBe(401);
  expect(await ok((await signUp({ phone })).get('/requests'))).toEqual({ items: [] });
});

test('the phone cannot be patched along with the language', async () => {
  const owner = await (await standIn()).signUp();

  const patched = await ok(owner.patch('/account', { locale: 'ar', phone: newPhone() }));

  expect(patched).toEqual({ ...owner.user, locale: 'ar' });
  expect(await ok(owner.get('/account'))).toEqual(patched);
  expect(await owner.patch('/account', { locale: 'fr' })).toMatchObject(
    invalid({ locale: 'invalid' })
  );
});
