import { randomUUID } from 'node:crypto';
import { statSync } from 'node:fs';
import { join } from 'node:path';
import { Worker } from 'node:worker_threads';

import { describe, expect, onTestFinished, test, vi } from 'vitest';

import { readMetadata, writeMetadata } from '../../../db/repositories/metadata';
import { withStore } from '../../../db/store';
import { ok } from '../../../test-utils/client';
import { onPostgres } from '../../../test-utils/engine';
import { selectRows, tempFolder } from '../../../test-utils/folders';
import { serverProcess } from '../../../test-utils/processes';
import { DAYS, HOURS } from '../../../test-utils/samples';
import { ADMIN_TOKEN, standIn } from '../../../test-utils/servers';

/** Moves the clock to half past this hour of UTC, at least `days` on. */
async function waitUntil(staff, hour, days = 0) {
  const now = Date.parse((await staff.wait(0)).now) / 1000;
  const untilThen = ((hour + 0.5) * HOURS - (now % DAYS) + DAYS + 600) % DAYS;
  await staff.wait(days * DAYS + Math.max(0, untilThen - 600));
}

describe.skipIf(onPostgres)('the rewrite that follows an erasure', () => {
  test('waits for the small hours of TIME_ZONE, and comes at most once a week', async () => {
    const DATA_DIR = tempFolder();
    const { staff, signUp, deleteAccount } = await standIn({ DATA_DIR, TIME_ZONE: 'Asia/Tokyo' });
    const [noon, night] = [3, 18];
    // SQLite counts each rewrite as a change of schema.
    const schemaVersion = () => selectRows(DATA_DIR, 'pragma schema_version')[0].schema_version;
    const atFirst = schemaVersion();
    async function rewritesBy(hour, days) {
      await waitUntil(staff, hour, days);
      return schemaVersion() - atFirst;
    }
    await waitUntil(staff, noon);
    await deleteAccount(await signUp());
    await waitUntil(staff, noon, 2);
    await deleteAccount(await signUp());

    expect(await rewritesBy(noon, 6)).toBe(0);
    expect(await rewritesBy(night)).toBe(1);
    expect(await rewritesBy(night, 6)).toBe(1);
    expect(await rewritesBy(night, 1)).toBe(2);
    expect(await rewritesBy(night, 30)).toBe(2);
  });

  test('holds writes up without failing them, and reads not at all', async () => {
    await withStore(join(tempFolder(), 'database.sqlite'), async (store) => {
      await store.migrate();
      const finished = [];
      const noting = (name, work) => work.then(() => finished.push(name));

      const rewriting = noting('rewrite', store.rewrite());
      await new Promise(setImmediate);
      const writes = Array.from({ length: 300 }, (_, n) =>
        store.write((db) => writeMetadata(db, `${n}`, 'x'))
      );
      await Promise.all([
        rewriting,
        noting('a write', Promise.race(writes)),
        noting('read', readMetadata(store.db, 'kind')),
        ...writes,
      ]);

      expect(finished).toEqual(['read', 'rewrite', 'a write']);
    });
  });

  test('cuts no call that waits for it beyond the idle limit', async () => {
    const { app, staff, signUp, deleteAccount, underReview } = await standIn({
      DATA_DIR: tempFolder(),
    });
    const { owner, id } = await underReview();
    await deleteAccount(await signUp());
    const { postMessage } = Worker.prototype;
    let letRewriteRun;
    const slowDisk = vi.spyOn(Worker.prototype, 'postMessage').mockImplementation(function (task) {
      if (task === 'rewrite') letRewriteRun = () => postMessage.call(this, task);
      else postMessage.call(this, task);
    });
    onTestFinished(() => slowDisk.mockRestore());
    const night = waitUntil(staff, 3, 8);
    await vi.waitUntil(() => letRewriteRun, 30_000);
    await ok(owner.get(`/requests/${id}`));

    const waiting = [];
    app.server.on('request', (request) => waiting.push(request));
    const calls = Promise.allSettled([
      ok(owner.submit()),
      ok(owner.upload(randomUUID())),
      ok(staff.get(`/admin/requests/${id}`)),
      staff.get('/admin/health'),
    ]);
    await vi.waitUntil(() => waiting.filter(({ complete }) => complete).length === 4, 30_000);
    for (const { socket } of waiting) socket.emit('timeout');
    letRewriteRun();

    expect(await calls).toMatchObject(Array(4).fill({ status: 'fulfilled' }));
    await night;
  });

  test("puts nothing in the system's temporary folder", async () => {
    const [DATA_DIR, TMPDIR] = [tempFolder(), tempFolder()];
    const first = await standIn({ DATA_DIR });
    await first.deleteAccount(await first.signUp());
    await first.stop();
    // More than SQLite keeps in memory.
    await withStore(join(DATA_DIR, 'database.sqlite'), (store) =>
      store.write((db) => writeMetadata(db, 'ballast', 'x'.repeat(40_000_000)))
    );
    const { staff } = await serverProcess('stand-in', { PORT: '0', ADMIN_TOKEN, DATA_DIR, TMPDIR });
    const { mtimeMs } = statSync(TMPDIR);

    await waitUntil(staff, 3, 8);

    const names = selectRows(DATA_DIR, "select name from metadata where name like 'rewrit%'");
    expect(names).toEqual([{ name: 'rewrittenAt' }]);
    expect(statSync(TMPDIR).mtimeMs).toBe(mtimeMs);
  });
});
