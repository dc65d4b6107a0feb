import { rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { expect, onTestFinished, test, vi } from 'vitest';

import { measureDisk } from '../../../files/diskSpace';
import { ok } from '../../../test-utils/client';
import { tempFolder } from '../../../test-utils/folders';
import { runCli } from '../../../test-utils/processes';
import { realServer, standIn } from '../../../test-utils/servers';

vi.mock('../../../files/diskSpace', { spy: true });

async function troubleSeenBy(staff) {
  const { status, body } = await staff.get('/admin/health');
  const failing = Object.entries(body.checks).filter(([, check]) => !check.ok);
  expect(status).toBe(failing.length > 0 ? 503 : 200);
  return Object.fromEntries(failing.map(([name, { detail }]) => [name, detail]));
}

test('a server that is well says so, with the version that --version prints', async () => {
  const { staff } = await realServer();

  const { version, checks } = await ok(staff.get('/admin/health'));

  expect(Object.keys(checks)).toEqual(['database', 'disk', 'sms', 'jobs']);
  expect(version).toMatch(/^\d+\.\d+\.\d+$/);
  expect((await runCli(['--version'], {})).out).toBe(`${version}\n`);
});

test('it shows a gateway that lets nobody log in, until it takes a text again', async () => {
  const { staff, gateway, register, signUp } = await realServer();
  gateway.status = 503;
  await register();
  expect(await troubleSeenBy(staff)).toEqual({ sms: expect.stringContaining('down') });

  gateway.status = 202;
  await signUp();
  expect(await troubleSeenBy(staff)).toEqual({});
});

test('it shows a disk with no room for a rewrite', async () => {
  const { staff } = await realServer();
  vi.mocked(measureDisk).mockResolvedValueOnce({ freeBytes: 2 ** 32, databaseBytes: 2 ** 31 });

  expect(await troubleSeenBy(staff)).toEqual({ disk: '4096 MiB are free; keep 5120 MiB or more.' });
});

test('it names a job that fails, until it succeeds', async () => {
  const DATA_DIR = tempFolder();
  const { staff } = await standIn({ DATA_DIR });
  writeFileSync(join(DATA_DIR, 'set-aside'), 'in the way');
  await staff.wait(0);
  expect(await troubleSeenBy(staff)).toEqual({ jobs: expect.stringContaining('sweepDaily') });

  rmSync(join(DATA_DIR, 'set-aside'));
  await staff.wait(0);
  expect(await troubleSeenBy(staff)).toEqual({});
});

test('it shows jobs that have stopped running', async () => {
  const { staff } = await realServer();
  vi.useFakeTimers({ toFake: ['Date'], now: Date.now() + 3_600_000 });
  onTestFinished(() => void vi.useRealTimers());

  expect(await troubleSeenBy(staff)).toEqual({ jobs: expect.stringContaining('last ran at') });
});
