import { phone } from '../../../test-utils';

const secrets = () => require('../secrets');

test('a secret outlives a restart, on this device only, until it is deleted', async () => {
  await secrets().writeSecret('session.token', 'first');
  await secrets().writeSecret('session.token', 'second');
  await phone.killApp();

  expect(await secrets().readSecret('session.token')).toBe('second');
  expect([...phone.state.keychain.values()]).toMatchObject([
    { access: 'whenUnlockedThisDeviceOnly' },
  ]);
  expect(phone.rawStorage()).not.toContain('second');

  await secrets().deleteSecret('session.token');
  expect(await secrets().readSecret('session.token')).toBeNull();
});

test('a failed read is not mistaken for an absent secret', async () => {
  await secrets().writeSecret('key', 'kept');
  phone.state.failing.secretReads = 1;

  await expect(secrets().readSecret('key')).rejects.toThrow();
  expect(await secrets().readSecret('key')).toBe('kept');
});

test('what an earlier install left in the keychain is erased, not read', async () => {
  await secrets().writeSecret('session.token', 'old');
  await phone.reinstallApp();

  expect(await secrets().readSecret('session.token')).toBeNull();
  expect(phone.state.keychain.size).toBe(0);
});
