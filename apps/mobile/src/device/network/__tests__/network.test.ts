import { phone } from '../../../test-utils';
import { emit } from '../../../test-utils/state';

const network = () => require('../network');

beforeEach(async () => {
  process.env.EXPO_PUBLIC_SERVER_URL = 'https://requests.invalid/';
  await phone.killApp();
});

test('netinfo polls no host', () => {
  network().watchNetwork(() => {});
  expect(phone.state.netInfoSettings.reachabilityShouldRun()).toBe(false);
});

test('each change of link is told once', () => {
  const seen = [];
  const stop = network().watchNetwork((online) => seen.push(online));
  phone.goOnline();
  phone.goOffline();
  phone.goOnline();
  stop();
  phone.goOffline();
  expect(seen).toEqual([false, true]);
});

test('Android calling the link unreachable, as where Google is blocked, changes nothing', () => {
  const onChange = jest.fn();
  network().watchNetwork(onChange);
  emit('link', { isConnected: true, isInternetReachable: false });
  expect(onChange).not.toHaveBeenCalled();
});

test('a network of an unknown kind is not taken for none', () => {
  const onChange = jest.fn();
  network().watchNetwork(onChange);
  emit('link', { type: 'unknown', isConnected: false });
  expect(onChange.mock.calls).toEqual([[true]]);
});

test('coming to the foreground is told until stopped', () => {
  const onForeground = jest.fn();
  const stop = network().watchForeground(onForeground);
  phone.toBackground();
  phone.toForeground();
  stop();
  phone.toForeground();
  expect(onForeground).toHaveBeenCalledTimes(1);
});
