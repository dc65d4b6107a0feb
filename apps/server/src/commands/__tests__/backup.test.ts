import { randomUUID } from 'node:crypto';
import { cpSync, readdirSync, rmSync, truncateSync } from 'node:fs';
import { join } from 'node:path';

import { expect, test, vi } from 'vitest';

import { backUp } from '../backup';
import { copyFiles } from '../copyFiles';
import { restore } from '../restore';
import { citizen, ok, refusal } from '../../test-utils/client';
import { onEngine, onPostgres } from '../../test-utils/engine';
import { expectEverything, storeEverything } from '../../test-utils/everything';
import { rawBytes, selectRows, storedFiles, tempFolder } from '../../test-utils/folders';
import { restoreBackup, takeBackup } from '../../test-utils/operator';
import { runCli } from '../../test-utils/processes';
import { forms, pdf } from '../../test-utils/samples';
import { realServer } from '../../test-utils/servers';

vi.mock('../copyFiles', { spy: true });

async function serverWithCase() {
  const server = await realServer();
  const owner = await server.signUp();
  const [id, bytes] = [randomUUID(), pdf()];
  const file = await ok(owner.upload(id, { bytes }));
  const request = await ok(owner.submit({ id, attachmentIds: [file.id] }));
  return { ...server, owner, request, file, bytes, backup: join(tempFolder(), 'backup') };
}

test('a backup taken under load restores whole, with no session and no reused number', async () => {
  const { owner, request, file, bytes, backup, settings } = await serverWithCase();
  let busy = true;
  const churn = [1, 2, 3].map(async () => {
    while (busy) await owner.delete(`/attachments/${(await ok(owner.upload(randomUUID()))).id}`);
  });
  const backedUp = await runCli(['backup', backup], { DATA_DIR: settings.DATA_DIR });
  busy = false;
  await Promise.all(churn);
  const lost = await ok(owner.submit());
  const next = lost.refNo.replace('000002', '000010');
  const DATA_DIR = join(tempFolder(), 'restored');

  const restored = await runCli(['restore', backup, '--next-reference', next], { DATA_DIR });

  expect([backedUp, restored]).toMatchObject(Array(2).fill({ code: 0, err: '' }));
  const keys = selectRows(DATA_DIR, 'select "storageKey" from attachments').flatMap(Object.values);
  expect(storedFiles(DATA_DIR).sort()).toEqual(keys.sort());
  expect(rawBytes(backup).includes(forms.complaint.description)).toBe(false);
  const after = await realServer({ DATA_DIR, DATA_KEY: settings.DATA_KEY });
  expect(await citizen(after.url, owner).get('/account')).toMatchObject(
    refusal(401, 'unauthorized')
  );
  const back = await after.logIn(owner.user.phone);
  expect(await ok(back.get(`/requests/${request.id}`))).toEqual(request);
  expect(bytes.equals(await ok(back.get(`/attachments/${file.id}`)))).toBe(true);
  expect((await back.get(`/requests/${lost.id}`)).status).toBe(404);
  expect((await ok(back.submit())).refNo).toBe(next);
});

test('a restore needs an unused reference, an empty folder and a whole backup', async () => {
  const { request, backup, settings } = await serverWithCase();
  await backUp(onEngine(settings), backup);
  const target = onEngine({ DATA_DIR: tempFolder() });

  expect((await runCli(['restore', backup], target)).err).toContain('--next-reference');
  for (const reference of [request.refNo, 'R-1999-000050', 'soon']) {
    await expect(restore(target, backup, { nextReference: reference })).rejects.toThrow(
      /-000002 or later/
    );
  }
  await expect(restore(onEngine(settings), backup, { nextReference: '2' })).rejects.toThrow(
    /new or empty.*keep.*ledger/
  );
  await expect(restore(target, settings.DATA_DIR, { nextReference: '2' })).rejects.toThrow(
    /not a finished backup/
  );
  await expect(realServer({ ...settings, DATA_DIR: backup })).rejects.toThrow(/is a backup/);
  await expect(backUp(onEngine(settings), backup)).rejects.toThrow(/new or empty/);
  await expect(backUp(target, tempFolder())).rejects.toThrow(/no database/);
  expect(readdirSync(target.DATA_DIR)).toEqual([]);
});

test('every kind of data comes back from a backup', async () => {
  const server = await realServer();
  const stored = await storeEverything(server);

  const { settings } = await restoreBackup(await takeBackup(server.settings), server.settings);

  await expectEverything(await realServer(settings), stored, { restored: true });
});

test('a missing or cut file is named, exits non-zero, and stops neither backup nor restore', async () => {
  const { owner, file, bytes, backup, settings } = await serverWithCase();
  const [whole] = storedFiles(settings.DATA_DIR);
  await Promise.all([1, 2].map(() => ok(owner.upload(randomUUID()))));
  const [missing, cut] = storedFiles(settings.DATA_DIR).filter((name) => name !== whole);
  rmSync(join(settings.DATA_DIR, 'files', missing));
  truncateSync(join(settings.DATA_DIR, 'files', cut), 100);
  const target = { DATA_DIR: tempFolder(), DATA_KEY: settings.DATA_KEY };

  const backedUp = await runCli(['backup', backup], settings);
  const restored = await runCli(['restore', backup, '--next-reference', '9'], target);

  for (const { code, err } of [backedUp, restored]) {
    expect(code).toBe(1);
    expect(err).toContain(`files/${missing} is missing`);
    expect(err).toContain(`files/${cut} is of the wrong length`);
    expect(err).not.toContain(whole);
  }
  const back = await (await realServer(target)).logIn(owner.user.phone);
  expect(bytes.equals(await ok(back.get(`/attachments/${file.id}`)))).toBe(true);
});

test('files that their owner removes during a backup are no damage', async () => {
  const { owner, backup, settings } = await serverWithCase();
  const drafts = await Promise.all(
    Array.from({ length: 20 }, () => ok(owner.upload(randomUUID())))
  );
  const { copyFiles: realCopy } = await vi.importActual('../copyFiles');
  vi.mocked(copyFiles).mockImplementationOnce(async (...given) => {
    for (const { id } of drafts) await ok(owner.delete(`/attachments/${id}`));
    return realCopy(...given);
  });

  await backUp(onEngine(settings), backup);
  const { DATA_DIR } = (await restoreBackup(backup, settings)).settings;

  expect(storedFiles(DATA_DIR)).toHaveLength(1);
  expect(selectRows(DATA_DIR, 'select id from attachments')).toHaveLength(1);
});

test('a restore that was killed leaves a folder that no server opens', async () => {
  const { settings } = await serverWithCase();
  const [backup, target, leftBehind] = [await takeBackup(settings), tempFolder(), tempFolder()];
  const asIfKilledNow = () => cpSync(target, leftBehind, { recursive: true });

  await restore(onEngine({ DATA_DIR: target }), backup, { nextReference: '9' }, asIfKilledNow);

  await expect(realServer({ ...settings, DATA_DIR: leftBehind })).rejects.toThrow(/cut short/);
  const again = restoreBackup(backup, settings, { settings: { DATA_DIR: leftBehind } });
  await expect(again).rejects.toThrow(/unfinished copy/);
});

test.runIf(onPostgres)(
  'a backup of one engine is refused by the other, with the way on',
  async () => {
    const [sqlite, postgres] = [await realServer({ DATABASE_URL: undefined }), await realServer()];
    const toSqlite = { settings: { DATABASE_URL: undefined } };

    await expect(restoreBackup(await takeBackup(sqlite.settings), {})).rejects.toThrow(
      /move-to-postgres/
    );
    await expect(restoreBackup(await takeBackup(postgres.settings), {}, toSqlite)).rejects.toThrow(
      /DATABASE_URL/
    );
  }
);
