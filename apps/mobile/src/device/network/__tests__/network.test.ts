import { phone } from '../../../test-utils';
import { emit } from '../../../test-utils/state';

const network = () => require('../network');

beforeEach(async () => {
  process.env.EXPO_PUBLIC_SERVER_URL = 'https://requests.invalid/';
  await phone.killApp();
});

test('only our own server is polled', () => {
  network().watchNetwork(() => {});
  expect(phone.state.netInfoSettings).toMatchObject({
    reachabilityUrl: 'https://requests.invalid/health',
    useNativeReachability: false,
  });
});

test('unknown counts as online, and each change is told once', () => {
  const seen = [];
  const stop = network().watchNetwork((online) => seen.push(online));
  phone.goOnline();
  phone.goOffline();
  phone.goOnline();
  stop();
  phone.goOffline();
  expect(seen).toEqual([true, false, true]);
});

test('an answer from our server overrules Android calling the link unreachable', async () => {
  const onChange = jest.fn();
  network().watchNetwork(onChange);
  const { reachabilityTest } = phone.state.netInfoSettings;
  emit('link', { isConnected: true, isInternetReachable: false });

  expect(await reachabilityTest(new Response(null, { status: 502 }))).toBe(false);
  expect(onChange).toHaveBeenLastCalledWith(false);
  expect(await reachabilityTest(new Response(null, { status: 200 }))).toBe(true);
  expect(onChange).toHaveBeenLastCalledWith(true);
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
