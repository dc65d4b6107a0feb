import { AccessibilityInfo } from 'react-native';

import { phone } from '../../test-utils';
import { copyText } from '../ui/clipboard';
import { isRooted } from '../security/integrity';
import { openLink } from '../ui/links';
import { announce, moveFocusTo } from '../ui/screenReader';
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

test.each([
  [true, true],
  [false, false],
  ['throws', false],
])('a root check that gives %s means rooted: %s', async (check, rooted) => {
  phone.state.rooted = check;
  expect(await isRooted()).toBe(rooted);
});

test('a reference is copied as it is', async () => {
  await copyText('R-2027-000123');
  expect(phone.state.clipboard).toBe('R-2027-000123');
});

test('only https links open', async () => {
  const links = ['https://help.invalid', 'http://help.invalid', 'tel:112', 'intent:https://x'];
  for (const link of links) await openLink(link);
  expect(phone.state.openedLinks).toEqual(['https://help.invalid']);
});

test('the screen reader is told what to say and where to go', () => {
  const view = {};
  announce('Uploaded');
  moveFocusTo(null);
  moveFocusTo(view);
  expect(phone.state.announced).toEqual(['Uploaded']);
  expect(AccessibilityInfo.sendAccessibilityEvent.mock.calls).toEqual([[view, 'focus']]);
});
