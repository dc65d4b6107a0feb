import { Platform } from 'react-native';

import { phone } from '../../../test-utils';

const gateway = () => require('../pushGateway').localPush;
const push = { requestId: 'id', kind: 'status', text: 'Update on request R-2027-000123' };

async function showPush() {
  gateway().nameChannel('Request updates');
  await gateway().register('token');
  await gateway().askPermission();
  await gateway().deliver(push);
}

test('a push is listed in the foreground, and a banner only in the background', async () => {
  await showPush();
  phone.toBackground();
  await gateway().deliver({ ...push, requestId: 'another' });

  const android = {
    name: 'Request updates',
    importance: 'default',
  };
  const channel = Platform.OS === 'android' ? android : undefined;
  expect(phone.state.tray).toMatchObject([
    { content: { title: push.text }, channel, banner: false },
    { banner: true },
  ]);
});

test('after a refusal the app still hears pushes', async () => {
  phone.state.allows.notifications = false;
  const onReceive = jest.fn();
  const stop = gateway().onReceive(onReceive);
  await showPush();
  stop();
  await gateway().deliver(push);
  expect(await gateway().permission()).toBe('denied');

  expect(onReceive.mock.calls).toEqual([[push]]);
  expect(phone.state).toMatchObject({ tray: [], asked: ['notifications'] });
});

test.each(['running', 'closed'])('a tap on a %s app is opened once', async (app) => {
  await showPush();
  const [first, second] = [jest.fn(), jest.fn()];
  if (app === 'running') gateway().onOpen(first);
  else await phone.killApp();
  phone.tapNotification();
  if (app === 'closed') gateway().onOpen(first);
  gateway().onOpen(second);

  expect(first.mock.calls).toEqual([[push]]);
  expect(second).not.toHaveBeenCalled();
});

test('clearing empties the tray and forgets a held tap', async () => {
  await showPush();
  phone.tapNotification();
  await gateway().clear();

  const onOpen = jest.fn();
  gateway().onOpen(onOpen);
  expect(onOpen).not.toHaveBeenCalled();
  expect(phone.state.tray).toEqual([]);
});
