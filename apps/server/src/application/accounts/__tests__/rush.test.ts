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

const staying = { hasGone: () => false };

/** Three threads on a clock of the test's own. Gives `rush`, which sends a crowd to a new line. */
function machine(hashMs) {
  vi.useFakeTimers({ toFake: ['performance', 'setTimeout', 'clearTimeout'] });
  onTestFinished(() => void vi.useRealTimers());
  const threads = pLimit(3);
  const work = () => threads(() => new Promise((done) => setTimeout(done, hashMs())));
  return async function rush(count) {
    const line = createQueue(3);
    const [served, refused] = [[], []];
    await times(count, () =>
      line(staying, work).then(
        () => served.push(performance.now()),
        ({ body }) => refused.push({ body, at: performance.now() })
      )
    );
    return { served, refused };
  };
}

async function withTimePassing(pending) {
  let isOver = false;
  void pending.then(() => (isOver = true));
  while (!isOver) await vi.advanceTimersByTimeAsync(10);
  return pending;
}

test.each([12, 40, 150, 600])(
  'at %i ms a hash, the excess is refused within a second and all the rest are served',
  async (hashMs) => {
    const { served, refused } = await withTimePassing(machine(() => hashMs)(4000));

    expect(refused[0].body).toEqual({ code: 'rateLimited', retryAfterSeconds: 10 });
    expect(refused.at(-1).at).toBeLessThan(1000);
    expect(served.at(-1)).toBeGreaterThan(10_000);
    expect(served.at(-1)).toBeLessThan(14_000);
  }
);

test('a rush in one line neither refuses nor holds up another', async () => {
  const rush = machine(() => 40);
  const [, calm] = await withTimePassing(Promise.all([rush(4000), rush(20)]));
  expect(calm.refused).toEqual([]);
  expect(calm.served.at(-1)).toBeLessThan(1000);
});

test('when the machine slows down, nobody is served too late for a code to reach them', async () => {
  const rush = machine(() => (performance.now() < 2000 ? 20 : 200));
  const { served, refused } = await withTimePassing(rush(1000));
  expect(served.at(-1)).toBeGreaterThan(13_000);
  expect(served.at(-1)).toBeLessThan(14_500);
  expect(refused[0].body.code).toBe('rateLimited');
});

test('a burst is let in before any of it is served, but an endless one stops nothing', async () => {
  vi.useFakeTimers({ toFake: ['performance'] });
  onTestFinished(() => void vi.useRealTimers());
  const line = createQueue(1);
  const work = vi.fn(async () => {});
  async function arriveEachTurn(count) {
    for (let n = 0; n < count; n++) {
      void line(staying, work);
      await nextTurn();
    }
  }

  await arriveEachTurn(20);
  expect(work).not.toHaveBeenCalled();
  vi.advanceTimersByTime(3000);
  await arriveEachTurn(20);
  expect(work).toHaveBeenCalled();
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
  const leavers = Array.from({ length: 20 }, () =>
    request(`${url}/auth/register`, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
    })
      .on('error', () => {})
      .end(JSON.stringify({ fullName: 'A', phone: newPhone(), password: PASSWORD, locale: 'en' }))
  );
  await vi.waitFor(
    () => expect([closings.length, vi.mocked(hash).mock.calls.length > 0]).toEqual([20, true]),
    10_000
  );

  for (const leaver of leavers) leaver.destroy();
  await Promise.all(closings);
  expect(vi.mocked(hash).mock.calls.length).toBeLessThan(4);
  open();
  const phone = newPhone();
  await ok(register({ phone }));

  expect(vi.mocked(hash).mock.calls.length).toBeLessThan(leavers.length);
  expect(gateway.texts.map(({ to }) => to)).toEqual([phone]);
});

test('a slow gateway holds up no line', async () => {
  const { gateway, register } = await realServer();
  gateway.status = null;
  const answered = vi.fn();

  const crowd = times(12, () => register().then(answered));
  await vi.waitFor(() => expect(gateway.texts).toHaveLength(12), 30_000);

  expect(answered).not.toHaveBeenCalled();
  gateway.close();
  await crowd;
});
