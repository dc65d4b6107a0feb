// Tests of going offline and of restarts mean nothing unless the fake phone really cuts the link.
import { phone, withStandIn } from '..';

const standIn = withStandIn();

const next = (socket, event) => new Promise((resolve) => socket.once(event, resolve));

test('a socket drops while the phone is offline, returns with the link, and dies with the app', async () => {
  const { token } = await standIn.registerCitizen();
  const { io } = require('socket.io-client');
  const socket = io(standIn.address, {
    auth: { token },
    transports: ['websocket', 'polling'],
    tryAllTransports: true,
    reconnectionDelay: 10,
  });
  await next(socket, 'connect');

  phone.goOffline();
  await next(socket.io, 'reconnect_attempt');
  await new Promise((resolve) => setTimeout(resolve, 200));
  expect(socket.connected).toBe(false);
  expect(await standIn.reviewer.list()).toEqual([]);

  phone.goOnline();
  await next(socket, 'connect');
  await phone.killApp();
  expect(socket.active).toBe(false);
});

test('a call in flight fails with the link, and is never answered after a kill', async () => {
  const dropped = fetch(`${standIn.address}/health`);
  phone.goOffline();
  await expect(dropped).rejects.toThrow('Network request failed');

  phone.goOnline();
  const answered = jest.fn();
  void fetch(`${standIn.address}/health`).finally(answered);
  await phone.killApp();
  expect((await fetch(`${standIn.address}/health`)).status).toBe(200);
  expect(answered).not.toHaveBeenCalled();
});
