import { phone } from '../../test-utils';
import { isRooted } from '../security/integrity';
import { openLink } from '../ui/links';
import { serverAddress } from '../network/serverAddress';

afterEach(() => {
  globalThis.__DEV__ = true;
});

test('only a development build accepts a server that is not https', () => {
  process.env.EXPO_PUBLIC_SERVER_URL = 'http://127.0.0.1:4000/';
  expect(serverAddress()).toBe('http://127.0.0.1:4000');
  globalThis.__DEV__ = false;
  expect(serverAddress).toThrow('https');

  process.env.EXPO_PUBLIC_SERVER_URL = 'https://requests.invalid';
  expect(serverAddress()).toBe('https://requests.invalid');
  delete process.env.EXPO_PUBLIC_SERVER_URL;
  expect(serverAddress).toThrow('not set');
});

test('a root check that fails shows no warning', async () => {
  phone.state.rooted = 'throws';
  expect(await isRooted()).toBe(false);
});

test('only https links open', async () => {
  const links = ['https://help.invalid', 'http://help.invalid', 'tel:112', 'intent:https://x'];
  for (const link of links) await openLink(link);
  expect(phone.state.openedLinks).toEqual(['https://help.invalid']);
});
