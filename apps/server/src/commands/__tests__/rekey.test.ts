import { readdirSync, rmSync, writeFileSync } from 'node:fs';
import { join, relative } from 'node:path';

import { expect, test } from 'vitest';

import { allTables } from '../../db/catalog';
import { ok } from '../../test-utils/client';
import { databaseOf, onEngine } from '../../test-utils/engine';
import { expectEverything, storeEverything } from '../../test-utils/everything';
import {
  foundIn,
  rawBytes,
  selectRows,
  storedBytes,
  storedFiles,
  tempFolder,
} from '../../test-utils/folders';
import { changeKey, newKey } from '../../test-utils/operator';
import { runCli } from '../../test-utils/processes';
import { realServer } from '../../test-utils/servers';
import { rekey } from '../rekey';

async function stoppedServer() {
  const server = await realServer();
  const stored = await storeEverything(server);
  await server.stop();
  return { stored, settings: server.settings };
}

test('everything opens under the new key, which alone opens anything', async () => {
  const { stored, settings } = await stoppedServer();
  const underOldKey = allTables.flatMap(({ name, sealed = {}, hashes = {} }) => {
    const keyed = Object.entries({ ...sealed, ...hashes }).filter(([, rule]) => rule !== 'unkeyed');
    const rows = selectRows(settings.DATA_DIR, `select * from "${name}"`);
    return rows.flatMap((row) => keyed.flatMap(([column]) => row[column] ?? []));
  });
  const untouched = rawBytes(settings.DATA_DIR);

  const rekeyed = await changeKey(settings);

  expect(rekeyed.report).toContain(`${settings.DATA_DIR}, within 21 days`);
  expect(rawBytes(settings.DATA_DIR).equals(untouched)).toBe(true);
  expect(foundIn(storedBytes(rekeyed.settings.DATA_DIR), underOldKey)).toEqual([]);
  const withOldKey = { ...rekeyed.settings, DATA_KEY: settings.DATA_KEY };
  await expect(realServer(withOldKey)).rejects.toThrow(/DATA_KEY is not the key/);

  rmSync(settings.DATA_DIR, { recursive: true });
  const server = await realServer(rekeyed.settings);
  await expectEverything(server, stored);
  await server.deleteAccount(await server.signUp());
});

test('it refuses a running server, a wrong key, the same key and a folder inside the old', async () => {
  const server = await realServer();
  const { settings } = server;
  await expect(changeKey(settings)).rejects.toThrow(/is in use/);
  await server.stop();

  await expect(changeKey({ ...settings, DATA_KEY: newKey() })).rejects.toThrow(/is not the key/);
  await expect(changeKey({ ...settings, NEW_DATA_KEY: settings.DATA_KEY })).rejects.toThrow(
    /the same/
  );
  await expect(rekey(onEngine(settings), join(settings.DATA_DIR, 'new'))).rejects.toThrow(
    /NEW_DATA_KEY is missing[^]*not be inside/
  );
  expect(readdirSync(settings.DATA_DIR)).not.toContain('new');
});

test('it shows its progress, names a damaged file, copies the rest and exits non-zero', async () => {
  const { stored, settings } = await stoppedServer();
  const [damaged, ...whole] = storedFiles(settings.DATA_DIR);
  writeFileSync(join(settings.DATA_DIR, 'files', damaged), 'altered', { flag: 'r+' });
  const to = { DATA_DIR: tempFolder(), DATA_KEY: newKey() };
  const asked = { NEW_DATA_KEY: to.DATA_KEY, NEW_DATABASE_URL: databaseOf(to.DATA_DIR) };

  const { code, out, err } = await runCli(['rekey', relative('.', to.DATA_DIR)], {
    ...settings,
    ...asked,
  });

  expect(code).toBe(1);
  expect(err).toContain(`DATA_DIR=${to.DATA_DIR},`);
  expect(out).toMatch(/^requests: 5 of 5$[^]*^files: 7 of 7$/m);
  expect(err).toContain(`files/${damaged} is altered`);
  expect(storedFiles(to.DATA_DIR)).toEqual(whole);
  await ok((await (await realServer(to)).logIn(stored.account.user.phone)).get('/requests'));
});
