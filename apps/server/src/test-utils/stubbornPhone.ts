import { setTimeout as sleep } from 'node:timers/promises';

import { io } from 'socket.io-client';
import { onTestFinished } from 'vitest';

import { phoneCopy } from './client';

/** Repeats a call until a server has answered it. A 500 is an answer: nothing may cause one. */
export async function untilAnswered(call, signal) {
  for (;;) {
    const answer = await call().catch(() => undefined);
    const isDown = answer?.status >= 502 || answer?.error?.code === 'unavailable';
    if (answer && !isDown) return answer;
    await sleep(25, undefined, { signal });
  }
}

/** Reconnects whatever happens, and pulls only when it has connected or heard an event. */
export function stubbornPhone(url, owner, signal) {
  const options = { transports: ['websocket'], reconnection: false, forceNew: true };
  const socket = io(url, { auth: { token: owner.token }, ...options });
  const reconnect = () =>
    sleep(25, undefined, { signal }).then(
      () => socket.connect(),
      () => {}
    );
  onTestFinished(() => void socket.off().close());

  const copy = phoneCopy();
  const patient = { get: (path) => untilAnswered(() => owner.get(path), signal) };
  let pulled = Promise.resolve();
  let isWaiting = false;
  function pull() {
    if (isWaiting) return;
    isWaiting = true;
    pulled = pulled.then(() => ((isWaiting = false), copy.pull(patient)));
    pulled.catch(() => {});
  }
  socket.on('connect', pull).on('disconnect', reconnect).on('connect_error', reconnect).onAny(pull);

  return {
    rows: () => pulled.then(() => copy.rows),
    send: (message) =>
      untilAnswered(
        async () => socket.connected && socket.timeout(20_000).emitWithAck('message:send', message),
        signal
      ),
  };
}
