import { renameSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import Sqlite from 'better-sqlite3';
import { expect, onTestFinished, test, vi } from 'vitest';

import { caller, citizen, ok, PASSWORD, refusal } from '../../test-utils/client';
import { onPostgres } from '../../test-utils/engine';
import { rawBytes, tempFolder } from '../../test-utils/folders';
import { changeKey, restoreBackup, takeBackup } from '../../test-utils/operator';
import { DAYS, HOURS } from '../../test-utils/samples';
import { realServer, standIn } from '../../test-utils/servers';

function moveClock(seconds) {
  vi.useFakeTimers({ toFake: ['Date'], now: Date.now() + seconds * 1000 });
  onTestFinished(() => void vi.useRealTimers());
}

const hasAccount = async ({ nobody }, { user: { phone } }) =>
  (await nobody.post('/auth/login', { phone, password: PASSWORD })).status === 200;

const serveRestored = async (...given) => realServer((await restoreBackup(...given)).settings);

test('a restore keeps the deletions, holds, releases and revocations made since its backup', async () => {
  const { settings, staff, signUp, deleteAccount, stop } = await realServer();
  const [leaver, dismissed] = [await signUp(), await staff.addReviewer()];
  const [held, released] = [await ok(leaver.submit()), await ok(leaver.submit())];
  await ok(staff.hold(released.id, true));
  const backup = await takeBackup(settings);
  await ok(staff.hold(held.id, true));
  await ok(staff.hold(released.id, false));
  await ok(staff.delete(`/admin/reviewers/${dismissed.id}`));
  await deleteAccount(leaver);
  await stop();
  moveClock(8 * DAYS);

  const restored = await restoreBackup(backup, settings);
  const after = await realServer(restored.settings);

  expect(restored.report).toContain('holds 2, deletions 1, revocations 1');
  expect(await hasAccount(after, leaver)).toBe(false);
  expect(await citizen(after.url, leaver).get('/account')).toMatchObject(
    refusal(401, 'unauthorized', { accountDeleted: true })
  );
  expect((await ok(after.staff.get(`/admin/requests/${held.id}`))).held).toBe(true);
  expect((await after.staff.get(`/admin/requests/${released.id}`)).status).toBe(404);
  expect((await caller(after.url, dismissed.token).get('/admin/requests')).status).toBe(401);
  expect(String(rawBytes(join(settings.DATA_DIR, 'ledger')))).toMatch(/^([\da-f-]{36}_\d{13})+$/);
});

test('a hold placed after the clock was set back still outlives the release before it', async () => {
  const { settings, staff, underReview, stop } = await realServer();
  const { id } = await underReview();
  await ok(staff.hold(id, true));
  await ok(staff.hold(id, false));
  moveClock(-HOURS);
  await ok(staff.hold(id, true));
  await stop();

  const after = await realServer(settings);

  expect((await ok(after.staff.get(`/admin/requests/${id}`))).held).toBe(true);
});

test('restored and then rekeyed data writes to the ledger where the oldest backup looks', async () => {
  const first = await realServer();
  const [one, two, stayer] = [await first.signUp(), await first.signUp(), await first.signUp()];
  const oldest = await takeBackup(first.settings);
  await first.stop();
  const second = await serveRestored(oldest, first.settings);
  await second.deleteAccount(await second.logIn(one.user.phone));
  await second.stop();
  const rekeyed = await changeKey(second.settings);
  const third = await realServer({ ...rekeyed.settings, LEDGER_DIR: tempFolder() });
  await third.deleteAccount(await third.logIn(two.user.phone));

  const last = await serveRestored(oldest, first.settings);

  const found = await Promise.all([one, two, stayer].map((who) => hasAccount(last, who)));
  expect(found).toEqual([false, false, true]);
});

test('LEDGER_DIR outlives the data; without it a restore refuses until told where, or to go on', async () => {
  const LEDGER_DIR = join(tempFolder(), 'ledger');
  const { settings, signUp, deleteAccount, stop } = await realServer({ LEDGER_DIR });
  const leaver = await signUp();
  const backup = await takeBackup({ DATA_DIR: settings.DATA_DIR });
  await deleteAccount(leaver);
  await stop();
  rmSync(settings.DATA_DIR, { recursive: true });
  expect(await hasAccount(await serveRestored(backup, settings), leaver)).toBe(false);

  renameSync(LEDGER_DIR, `${LEDGER_DIR}-moved`);
  const named = (folder) => ({ settings: { LEDGER_DIR: folder } });

  await expect(restoreBackup(backup, settings)).rejects.toThrow(/gone[^]*--without-ledger/);
  await expect(restoreBackup(backup, settings, named(tempFolder()))).rejects.toThrow(/gone/);
  const told = await serveRestored(backup, settings, named(`${LEDGER_DIR}-moved`));
  expect(await hasAccount(told, leaver)).toBe(false);
  const without = await restoreBackup(backup, settings, { withoutLedger: true });
  expect(without.report).toContain('must be repeated');
  expect(await hasAccount(await realServer(without.settings), leaver)).toBe(true);
});

test('what the ledger cannot take is not done', async () => {
  const LEDGER_DIR = tempFolder();
  const { settings, staff, underReview, stop } = await realServer({ LEDGER_DIR });
  const { id } = await underReview();
  writeFileSync(join(LEDGER_DIR, 'hold'), 'in the way');

  expect((await staff.hold(id, true)).status).toBe(500);

  await stop();
  rmSync(join(LEDGER_DIR, 'hold'));
  const after = await realServer(settings);
  expect((await ok(after.staff.get(`/admin/requests/${id}`))).held).toBe(false);
});

test.skipIf(onPostgres)(
  'a deletion that was noted but failed to commit is finished by the jobs',
  async () => {
    const DATA_DIR = tempFolder();
    const server = await standIn({ DATA_DIR });
    const leaver = await server.signUp();
    const alter = (sql) => new Sqlite(join(DATA_DIR, 'database.sqlite')).exec(sql).close();
    alter(`
    create table trap (id text references users deferrable initially deferred);
    create trigger spring after update of "deletionRequestedAt" on users
      begin insert into trap values ('nobody'); end`);
    await expect(server.deleteAccount(leaver)).rejects.toThrow('internal');
    alter('drop trigger spring');
    expect(await hasAccount(server, leaver)).toBe(true);

    await server.staff.wait(0);

    expect(await hasAccount(server, leaver)).toBe(false);
  }
);
