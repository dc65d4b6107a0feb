import { randomUUID } from 'node:crypto';
import { readdirSync } from 'node:fs';
import { join } from 'node:path';

import { expect, test } from 'vitest';

import { backUp } from '../commands/backup';
import { restore } from '../commands/restore';
import { citizen, ok, refusal } from '../test-utils/client';
import { onEngine } from '../test-utils/engine';
import { rawBytes, selectRows, storedFiles, tempFolder } from '../test-utils/folders';
import { runCli } from '../test-utils/processes';
import { forms, pdf } from '../test-utils/samples';
import { realServer } from '../test-utils/servers';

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
    /new or empty/
  );
  await expect(restore(target, settings.DATA_DIR, { nextReference: '2' })).rejects.toThrow(
    /not a finished backup/
  );
  await expect(realServer({ ...settings, DATA_DIR: backup })).rejects.toThrow(/is a backup/);
  await expect(backUp(onEngine(settings), backup)).rejects.toThrow(/new or empty/);
  await expect(backUp(target, tempFolder())).rejects.toThrow(/no database/);
  expect(readdirSync(target.DATA_DIR)).toEqual([]);
});
