import { createDecipheriv } from 'node:crypto';

import fc from 'fast-check';

import { loadCipher, makeKey, sha256Hex } from '../cipher';

test('any text comes back as typed', async () => {
  const cipher = await loadCipher(await makeKey());
  const roundTrips = fc.asyncProperty(fc.string({ unit: 'binary' }), async (text) => {
    expect(await cipher.openText(await cipher.sealText(text))).toBe(text);
  });
  await fc.assert(roundTrips, { examples: [[''], ['\ufeffابني 😢\n'], ['موقوف '.repeat(15_000)]] });
});

test('sealed text is standard AES-256-GCM, with a new nonce each time', async () => {
  const key = await makeKey();
  const cipher = await loadCipher(key);
  const sealed = Buffer.from(await cipher.sealText('سر'), 'base64');

  const aes = createDecipheriv('aes-256-gcm', Buffer.from(key, 'base64'), sealed.subarray(0, 12));
  aes.setAuthTag(sealed.subarray(-16));
  expect(Buffer.concat([aes.update(sealed.subarray(12, -16)), aes.final()]).toString()).toBe('سر');
  expect(await cipher.sealText('سر')).not.toBe(sealed.toString('base64'));
});

test('bytes open only unchanged, and only under their own key', async () => {
  const [mine, other] = [await loadCipher(await makeKey()), await loadCipher(await makeKey())];
  const sealed = await mine.sealBytes(Uint8Array.of(1, 2, 3));

  expect(await mine.openBytes(sealed)).toEqual(Uint8Array.of(1, 2, 3));
  await expect(other.openBytes(sealed)).rejects.toBeDefined();
  sealed[13] ^= 1;
  await expect(mine.openBytes(sealed)).rejects.toBeDefined();
  await expect(mine.openText('not base64!')).rejects.toBeDefined();
});

test('a hash is SHA-256 in hex, with its zeros', async () => {
  expect(await sha256Hex(Buffer.from('abc'))).toBe(
    'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad'
  );
});
