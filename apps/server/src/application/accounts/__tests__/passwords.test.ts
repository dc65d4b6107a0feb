import { hash, verify } from '@node-rs/argon2';
import { expect, test, vi } from 'vitest';

import { newPhone, ok, PASSWORD, refusal } from '../../../test-utils/client';
import { visitor } from '../../../test-utils/origins';
import { standIn } from '../../../test-utils/servers';

vi.mock('@node-rs/argon2', { spy: true });

test('the digits of a password are the same in any script', async () => {
  const { url, signUp } = await standIn();
  const { phone } = (await signUp({ password: 'كلمةسرية١٢' })).user;

  for (const digits of ['12', '١٢', '۱۲']) await ok(visitor(url).logIn(phone, `كلمةسرية${digits}`));
  expect((await visitor(url).logIn(phone, 'كلمةسرية١٣')).status).toBe(403);
});

test('a password that 0.1.0 hashed as typed still works, and after that in any script', async () => {
  const { signUp, logIn } = await standIn();
  vi.mocked(hash).mockResolvedValueOnce(await hash('كلمةسرية١٢'));
  const { user } = await signUp({ password: 'كلمةسرية١٢' });
  await expect(logIn(user.phone, 'كلمةسرية12')).rejects.toThrow('wrongCredentials');

  expect((await logIn(user.phone, 'كلمةسرية١٢')).user).toEqual(user);
  expect((await logIn(user.phone, 'كلمةسرية12')).user).toEqual(user);
});

test('a wrong password costs as many hashes for an unknown phone as for a known one', async () => {
  const { url, signUp } = await standIn();
  const costs = [];
  for (const phone of [(await signUp()).user.phone, newPhone()]) {
    for (const guess of ['guess 12', 'guess ١٢']) {
      vi.clearAllMocks();
      await visitor(url).logIn(phone, guess);
      costs.push(vi.mocked(hash).mock.calls.length + vi.mocked(verify).mock.calls.length);
    }
  }
  expect(costs).toEqual([1, 2, 1, 2]);
});

test('a change to the same password or phone is refused, and a retry is told apart', async () => {
  const owner = await (await standIn()).signUp();
  const change = (newPassword) =>
    owner.post('/auth/password/change', { oldPassword: PASSWORD, newPassword });

  expect(await change(PASSWORD.replace('1', '١'))).toMatchObject(refusal(422, 'samePassword'));
  expect(
    await owner.post('/auth/phone/change', { phone: owner.user.phone, password: PASSWORD })
  ).toMatchObject(refusal(422, 'samePhone'));
  await ok(change('another horse 2'));
  expect(await change('another horse 2')).toMatchObject(refusal(403, 'wrongCredentials'));
});
