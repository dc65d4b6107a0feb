import { randomBytes } from 'node:crypto';

import { expect, test } from 'vitest';

import { createVault } from '../vault';

const [vault, otherVault] = [1, 2].map(() => createVault(randomBytes(32)));

test('a sealed value opens only unaltered, in its own place, under its own key', () => {
  const value = { name: 'سامر \ud800' };
  const sealed = vault.seal('user 1', value);
  const altered = Buffer.from(sealed, 'base64');
  altered[20] ^= 1;

  expect(vault.open('user 1', sealed)).toEqual(value);
  expect(vault.seal('user 1', value)).not.toBe(sealed);
  expect(() => vault.open('user 2', sealed)).toThrow();
  expect(() => otherVault.open('user 1', sealed)).toThrow();
  expect(() => vault.open('user 1', altered.toString('base64'))).toThrow();
});

test('a fingerprint cannot be made without the key', () => {
  const of = (someVault) => someVault.fingerprint('phone', '+963944567890');
  expect(of(vault)).toBe(of(vault));
  expect(of(vault)).not.toBe(of(otherVault));
});
