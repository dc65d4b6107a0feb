import { once } from 'node:events';
import { request } from 'node:http';
import { setImmediate as nextTurn } from 'node:timers/promises';

import { hash } from '@node-rs/argon2';
import pLimit from 'p-limit';
import { expect, onTestFinished, test, vi } from 'vitest';

import { newPhone, ok, PASSWORD } from '../../../test-utils/client';
import { times } from '../../../test-utils/origins';
import { realServer } from '../../../test-utils/servers';
import { createQueue } from '../hashingQueue';

vi.mock('@node-rs/argon2', { spy: true });

function gate() {
  let open;
  const opened = new Promise((resolve) => (open = resolve));
  return { open, opened };
}

test('a full line refuses at once, saying when to return, and another line still serves', async () => {
  const threads = pLimit(2);
  const [rushed, calm] = [createQueue(threads), createQueue(threads)];
  const waiter = { hasGone: () => false };
  const { open, opened } = gate();
  const served = [];
  const refusals = [];
  const join = (line, name) =>
    line(waiter, () => opened.then(() => served.push(name))).catch(({ body }) =>
      refusals.push(body)
    );

  const everyone = Promise.all([times(4000, () => join(rushed, 'rushed')), join(calm, 'calm')]);
  await vi.waitFor(() => expect(refusals.length).toBeGreaterThan(3000));
  open();
  await everyone;

  expect(refusals[0]).toEqual({ code: 'rateLimited', retryAfterSeconds: 8 });
  expect(served.length + refusals.length).toBe(4001);
  expect(served.slice(0, 3)).toContain('calm');
});

test('a burst is let in before any of it is served, but an endless one stops nothing', async () => {
  vi.useFakeTimers({ toFake: ['performance'] });
  onTestFinished(() => void vi.useRealTimers());
  const line = createQueue(pLimit(1));
  const work = vi.fn(async () => {});
  async function arriveEachTurn(count) {
    for (let n = 0; n < count; n++) {
      void line({ hasGone: () => false }, work);
      await nextTurn();
    }
  }

  await arriveEachTurn(50);
  expect(work).not.toHaveBeenCalled();
  vi.advanceTimersByTime(500);
  await arriveEachTurn(50);
  expect(work).toHaveBeenCalled();
});

test('whoever has waited too long for a code to reach them in time is refused', async () => {
  vi.useFakeTimers({ toFake: ['performance'] });
  onTestFinished(() => void vi.useRealTimers());
  const line = createQueue(pLimit(1));
  const slowHash = async () => void vi.advanceTimersByTime(6000);

  const outcomes = await Promise.allSettled(
    [1, 2, 3].map(() => line({ hasGone: () => false }, slowHash))
  );

  expect(outcomes.map(({ reason }) => reason?.body.code)).toEqual([
    undefined,
    undefined,
    'rateLimited',
  ]);
});

test('hashing leaves a thread for files, and a caller who has gone gets no text', async () => {
  const { url, app, gateway, register } = await realServer();
  const { open, opened } = gate();
  vi.mocked(hash)
    .mockClear()
    .mockImplementation(() => opened.then(() => 'a hash'));
  onTestFinished(() => void vi.mocked(hash).mockReset());
  const closings = [];
  app.server.on('request', ({ socket }) => closings.push(once(socket, 'close')));
  const leavers = Array.from({ length: 10 }, () =>
    request(`${url}/auth/register`, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
    })
      .on('error', () => {})
      .end(JSON.stringify({ fullName: 'A', phone: newPhone(), password: PASSWORD, locale: 'en' }))
  );
  await vi.waitFor(
    () => expect([closings.length, vi.mocked(hash).mock.calls.length > 0]).toEqual([10, true]),
    10_000
  );

  for (const leaver of leavers) leaver.destroy();
  await Promise.all(closings);
  open();
  const phone = newPhone();
  await ok(register({ phone }));

  expect(vi.mocked(hash).mock.calls.length - 1).toBeLessThan(4);
  expect(gateway.texts.map(({ to }) => to)).toEqual([phone]);
});
