import { Platform } from 'react-native';

import { phone } from '../../../test-utils';
import { canUseBiometrics, dropGuardedToken, guardToken, releaseToken } from '../biometrics';
import { readSecret, writeSecret } from '../../storage/secrets';

const prompt = { message: 'Unlock', cancel: 'Use password' };

test.each([
  ['none', false],
  ['notEnrolled', false],
  ['weak', true],
  ['strong', true],
])('with sensor %s, biometrics are offered: %s', async (sensor, offered) => {
  phone.state.sensor = sensor;
  expect(await canUseBiometrics()).toBe(offered);
});

describe.each(['strong', 'weak'])('a %s sensor', (sensor) => {
  beforeEach(() => {
    phone.state.sensor = sensor;
  });

  test('asks once to guard the token and once to release it', async () => {
    expect(await guardToken('token', prompt)).toBe(true);
    expect(phone.state.prompts).toEqual(['Unlock']);
    expect([...phone.state.keychain.values()]).toMatchObject([{ guarded: sensor === 'strong' }]);

    expect(await releaseToken(prompt)).toEqual({ outcome: 'released', token: 'token' });
    expect(phone.state.prompts).toHaveLength(2);
  });

  test('keeps nothing when the first prompt is cancelled', async () => {
    phone.willTouch('cancel');
    expect(await guardToken('token', prompt)).toBe(false);
    expect(phone.state.keychain.size).toBe(0);
  });

  test('tells the refusals apart', async () => {
    await guardToken('token', prompt);
    phone.willTouch('fail', 'cancel', 'lockout');
    const keychainHidesLockout = sensor === 'strong' && Platform.OS === 'ios';

    for (const outcome of ['failed', 'cancelled', keychainHidesLockout ? 'failed' : 'lockedOut']) {
      expect(await releaseToken(prompt)).toEqual({ outcome });
    }
  });

  test('a prompt that the system ends, as for a call, is no failure', async () => {
    await guardToken('token', prompt);
    phone.willTouch('systemCancel');
    expect(await releaseToken(prompt)).toEqual({ outcome: 'cancelled' });
  });

  test('has nothing to release once dropped', async () => {
    await guardToken('token', prompt);
    await dropGuardedToken();
    expect(await releaseToken(prompt)).toEqual({ outcome: 'voided' });
  });

  test('is void once every fingerprint is removed', async () => {
    await guardToken('token', prompt);
    phone.state.sensor = 'notEnrolled';
    expect(await releaseToken(prompt)).toEqual({ outcome: 'voided' });
  });
});

test('a new fingerprint voids the token, but not the key to the drafts', async () => {
  phone.state.sensor = 'strong';
  await writeSecret('key', 'drafts');
  await guardToken('token', prompt);
  phone.enrolNewFingerprint();

  expect(await releaseToken(prompt)).toEqual({ outcome: 'voided' });
  expect(await readSecret('key')).toBe('drafts');
});
