import { Platform } from 'react-native';

import { phone } from '../../../test-utils';
import { setCaptureBlocked } from '../captureBlock';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('blocking twice needs one release, and covers the iOS app switcher', async () => {
  await setCaptureBlocked(true);
  await setCaptureBlocked(true);
  expect(phone.state.captureBlocked).toBe(true);
  expect(phone.state.switcherBlurred).toBe(Platform.OS === 'ios');
  expect(jest.getTimerCount()).toBe(0);

  await setCaptureBlocked(false);
  expect(phone.state).toMatchObject({ captureBlocked: false, switcherBlurred: false });
});

test('the latest of several calls wins', async () => {
  await Promise.all([true, false, true].map(setCaptureBlocked));
  expect(phone.state.captureBlocked).toBe(true);
});

test('a block asked for before the window is ready holds once it is', async () => {
  phone.state.failing.captureCalls = 20;
  await setCaptureBlocked(true);
  expect(phone.state.captureBlocked).toBe(false);

  await jest.runAllTimersAsync();
  expect(phone.state.captureBlocked).toBe(true);
});

test('a retry does not undo a later call', async () => {
  phone.state.failing.captureCalls = 1;
  await setCaptureBlocked(false);
  await setCaptureBlocked(true);
  await jest.runAllTimersAsync();
  expect(phone.state.captureBlocked).toBe(true);
});

const onAndroid = Platform.OS === 'android' ? test : test.skip;

onAndroid('a window that the system has made anew is blocked again', async () => {
  await setCaptureBlocked(true);
  phone.state.captureBlocked = false;
  await setCaptureBlocked(true);
  expect(phone.state.captureBlocked).toBe(true);
});
