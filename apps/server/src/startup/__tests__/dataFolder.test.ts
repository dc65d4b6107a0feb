import { randomUUID } from 'node:crypto';
import { copyFileSync, readdirSync, renameSync, utimesSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { sql } from 'kysely';
import { describe, expect, test } from 'vitest';

import { withStore } from '../../db/store';
import { citizen, ok } from '../../test-utils/client';
import { databaseOf, emptyDatabase, onPostgres } from '../../test-utils/engine';
import { storedFiles, tempFolder } from '../../test-utils/folders';
import { changeKey, restoreBackup, takeBackup } from '../../test-utils/operator';
import { psql } from '../../test-utils/postgresCluster';
import { serverProcess } from '../../test-utils/processes';
import { DAYS } from '../../test-utils/samples';
import { ADMIN_TOKEN, CODE, realServer, standIn } from '../../test-utils/servers';

const databaseIn = (folder) => join(folder, 'database.sqlite');
const setAside = (folder) => readdirSync(join(folder, 'set-aside'));

/** A stopped server's settings, and a check that its one file still opens. */
async function withOneFile() {
  const server = await realServer();
  const older = await takeBackup(server.settings);
  const owner = await server.signUp();
  const file = await ok(owner.upload(randomUUID()));
  await server.stop();
  async function expectFileOpens() {
    const { url } = await realServer(server.settings);
    expect((await citizen(url, owner).get(`/attachments/${file.id}`)).status).toBe(200);
  }
  return { settings: server.settings, older, expectFileOpens };
}

describe.skipIf(onPostgres)('on SQLite', () => {
  test("a folder whose database is missing, empty or another's is refused, and loses nothing", async () => {
    const { settings, expectFileOpens } = await withOneFile();
    const [database, kept] = [databaseIn(settings.DATA_DIR), databaseIn(tempFolder())];
    const other = await realServer({ DATA_KEY: settings.DATA_KEY });
    await other.stop();

    renameSync(database, kept);
    await expect(realServer(settings)).rejects.toThrow(/database.sqlite is missing/);
    writeFileSync(database, '');
    await expect(realServer(settings)).rejects.toThrow(/missing or empty/);
    copyFileSync(databaseIn(other.settings.DATA_DIR), database);
    await expect(realServer(settings)).rejects.toThrow(/not this database's folder/);

    renameSync(kept, database);
    await expectFileOpens();
  });

  test('an older database sets the newer files aside, and they return with their rows', async () => {
    const { settings, older, expectFileOpens } = await withOneFile();
    const [database, kept] = [databaseIn(settings.DATA_DIR), databaseIn(tempFolder())];
    renameSync(database, kept);
    copyFileSync(databaseIn(older), database);

    const mistaken = await realServer(settings);
    await mistaken.stop();

    expect(mistaken.logLines.join()).toContain('"setAside":1');
    renameSync(kept, database);
    await expectFileOpens();
    expect(setAside(settings.DATA_DIR)).toEqual([]);
  });

  test('an older database does not erase a file that was submitted after its time', async () => {
    const DATA_DIR = tempFolder();
    const first = await standIn({ DATA_DIR });
    const [owner, id] = [await first.signUp(), randomUUID()];
    const early = await ok(owner.upload(id));
    const older = databaseIn(await takeBackup({ DATA_DIR }));
    await ok(owner.submit({ id, attachmentIds: [early.id, (await ok(owner.upload(id))).id] }));
    await first.stop();
    const kept = databaseIn(tempFolder());
    renameSync(databaseIn(DATA_DIR), kept);
    const eightDaysOn = { name: 'clockOffset', value: String(8 * DAYS * 1000) };
    await withStore(older, ({ db }) =>
      db.query.insertInto('metadata').values(eightDaysOn).execute()
    );
    copyFileSync(older, databaseIn(DATA_DIR));

    await (await standIn({ DATA_DIR })).stop();

    renameSync(kept, databaseIn(DATA_DIR));
    const { url } = await standIn({ DATA_DIR });
    expect((await citizen(url, owner).get(`/attachments/${early.id}`)).status).toBe(200);
  });

  test("a backup's database is refused beside the log of one that crashed", async () => {
    const settings = { PORT: '0', ADMIN_TOKEN, DATA_DIR: tempFolder() };
    const crashing = await serverProcess('stand-in', settings, {
      gateway: { codeFor: () => CODE },
    });
    const older = databaseIn(await takeBackup(settings));
    const owner = await crashing.signUp();
    const request = await ok(owner.submit());
    crashing.child.kill('SIGKILL');
    await crashing.exited;
    const [database, kept] = [databaseIn(settings.DATA_DIR), databaseIn(tempFolder())];
    renameSync(database, kept);
    copyFileSync(older, database);

    await expect(standIn(settings)).rejects.toThrow(/sqlite-wal holds the last writes/);

    renameSync(kept, database);
    const { url } = await standIn(settings);
    expect(await ok(citizen(url, owner).get(`/requests/${request.id}`))).toEqual(request);
  });

  test('a start on a disk that takes nothing names the cause', async () => {
    const { settings, expectFileOpens } = await withOneFile();
    const wrapper = ['bash', '-c', 'ulimit -f 0 && exec "$@"', 'bash'];

    for (const DATA_DIR of [settings.DATA_DIR, tempFolder()]) {
      const starting = serverProcess('serve', { ...settings, DATA_DIR }, { wrapper });
      await expect(starting).rejects.toThrow(/^The disk is full/m);
    }
    await expectFileOpens();
  });
});

test.runIf(onPostgres)(
  "a process whose folder is not its database's refuses to start",
  async () => {
    const { settings, expectFileOpens } = await withOneFile();
    const other = await realServer({ DATA_KEY: settings.DATA_KEY });
    const DATABASE_URL = databaseOf(settings.DATA_DIR);

    for (const DATA_DIR of [tempFolder(), other.settings.DATA_DIR]) {
      const starting = realServer({ ...settings, DATA_DIR, DATABASE_URL });
      await expect(starting).rejects.toThrow(/not this database's folder/);
    }
    await expect(realServer({ ...settings, DATABASE_URL: undefined })).rejects.toThrow(
      /Set DATABASE_URL/
    );
    await expectFileOpens();
  }
);

test.runIf(onPostgres)('no command takes or changes a database that lacks its data', async () => {
  const wrong = { ...(await withOneFile()).settings, DATABASE_URL: emptyDatabase() };
  async function expectRefusals() {
    for (const command of [realServer, takeBackup, changeKey]) {
      await expect(command(wrong)).rejects.toThrow(/DATABASE_URL is empty/);
    }
  }

  await expectRefusals();
  expect(psql(wrong.DATABASE_URL, 'select count(*) from pg_stat_user_tables')).toBe('0\n');

  await withStore(wrong.DATABASE_URL, (store) => store.migrate());
  await expectRefusals();
});

test('a file that no row names is set aside once it has settled, and erased 7 days later', async () => {
  const DATA_DIR = tempFolder();
  const { staff } = await standIn({ DATA_DIR });
  const [stray, uploading] = ['a', 'b'].map((digit) => digit.repeat(32));
  for (const name of [stray, uploading]) writeFileSync(join(DATA_DIR, 'files', name), 'bytes');
  utimesSync(join(DATA_DIR, 'files', stray), 0, 0);

  await staff.wait(DAYS);
  await staff.wait(6 * DAYS);
  expect(setAside(DATA_DIR)).toEqual([expect.stringContaining(stray)]);

  await staff.wait(DAYS);
  expect(setAside(DATA_DIR)).toEqual([]);
  expect(storedFiles(DATA_DIR)).toEqual([uploading]);
});

test('data and backups of a newer release are refused', async () => {
  const { settings } = await withOneFile();
  const database = databaseOf(settings.DATA_DIR) ?? databaseIn(settings.DATA_DIR);
  const migrate = sql`insert into kysely_migration values ('9999-later', '9999-01-01T00:00:00.000Z')`;
  await withStore(database, ({ db }) => migrate.execute(db.query));

  await expect(realServer(settings)).rejects.toThrow(/written by a newer release/);
  await expect(restoreBackup(await takeBackup(settings), settings)).rejects.toThrow(
    /newer release/
  );
  expect(storedFiles(settings.DATA_DIR)).toHaveLength(1);
});
