import assert from 'node:assert/strict';
import { test } from 'node:test';

import { phoneSettings } from '../lib/phoneSettings.mjs';

const loopback = { lo: [{ address: '127.0.0.1' }, { address: '::1' }] };
const publicLink = { eth0: [{ address: '203.0.113.7' }] };

test('the app is pointed at the stand-in, on the private network', () => {
  const { standIn, expo } = phoneSettings(
    {},
    { ...loopback, ...publicLink, wlan0: [{ address: '192.168.1.20' }] }
  );
  assert.equal(standIn.HOST, '192.168.1.20');
  assert.equal(expo.EXPO_PUBLIC_SERVER_URL, 'http://192.168.1.20:4000');
});

test('a public address is never chosen', () => {
  assert.throws(() => phoneSettings({}, { ...loopback, ...publicLink }), /HOST/);
});

test('the stand-in keeps nothing, whatever DATA_DIR says', () => {
  const settings = phoneSettings({ HOST: '127.0.0.1', PORT: '4100', DATA_DIR: '.data' }, loopback);
  assert.deepEqual(settings.standIn, { HOST: '127.0.0.1', PORT: '4100', DATA_DIR: ':memory:' });
  assert.equal(settings.expoHost, 'localhost');
});
