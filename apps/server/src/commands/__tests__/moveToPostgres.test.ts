import { copyFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';

import { describe, expect, test } from 'vitest';

import { allPages, ok } from '../../test-utils/client';
import { databaseOf, emptyDatabase, onPostgres } from '../../test-utils/engine';
import { expectEverything, storeEverything } from '../../test-utils/everything';
import { tempFolder } from '../../test-utils/folders';
import { psql } from '../../test-utils/postgresCluster';
import { runCli } from '../../test-utils/processes';
import { realServer } from '../../test-utils/servers';
import { moveToPostgres } from '../moveToPostgres';

async function onSqlite() {
  const server = await realServer({ DATABASE_URL: undefined });
  const { DATA_DIR, DATA_KEY } = server.settings;
  return { server, moved: { DATA_DIR, DATA_KEY, DATABASE_URL: emptyDatabase() } };
}

describe.runIf(onPostgres)('move-to-postgres', () => {
  test('carries everything over, and the old file is never served again', async () => {
    const { server, moved } = await onSqlite();
    const stored = await storeEverything(server);
    await server.stop();
    const file = join(moved.DATA_DIR, 'database.sqlite');

    const { code, out } = await runCli(['move-to-postgres'], { ...moved, DATA_KEY: undefined });

    expect(code).toBe(0);
    expect(out).toContain('requests: 5 of 5');
    expect(out).toContain(`Delete ${file} within 21 days`);
    await expect(realServer(server.settings)).rejects.toThrow(/in PostgreSQL now/);
    const elsewhere = { ...server.settings, DATA_DIR: tempFolder() };
    copyFileSync(file, join(elsewhere.DATA_DIR, 'database.sqlite'));
    await expect(realServer(elsewhere)).rejects.toThrow(/was moved to PostgreSQL/);
    await expect(moveToPostgres({ ...moved, DATABASE_URL: emptyDatabase() })).rejects.toThrow(
      /already/
    );
    rmSync(file);
    await expectEverything(await realServer(moved), stored);
  });

  test('copies tables of more than one page whole', async () => {
    const { server, moved } = await onSqlite();
    const { owner, id } = await server.underReview();
    for (let round = 0; round < 11; round++) {
      await Promise.all(Array.from({ length: 50 }, () => ok(server.staff.say(id, 'More.'))));
    }
    const before = await allPages(owner, '/notifications');
    await server.stop();

    await moveToPostgres(moved);

    const back = await (await realServer(moved)).logIn(owner.user.phone);
    expect(await allPages(back, '/notifications')).toEqual(before);
  });

  test('refuses a running server and a database that holds anything, and harms neither', async () => {
    const { server, moved } = await onSqlite();
    const { user } = await server.signUp();
    await expect(moveToPostgres(moved)).rejects.toThrow(/in use/);
    await server.stop();
    await expect(realServer(moved)).rejects.toThrow(/Run move-to-postgres/);

    const other = await realServer();
    psql(moved.DATABASE_URL, "create table users as select 'theirs' as name");
    for (const DATABASE_URL of [moved.DATABASE_URL, databaseOf(other.settings.DATA_DIR)]) {
      await expect(moveToPostgres({ ...moved, DATABASE_URL })).rejects.toThrow(/must be empty/);
    }

    expect(psql(moved.DATABASE_URL, 'select name from users')).toBe('theirs\n');
    await other.signUp();
    expect(
      (await (await realServer(server.settings, server.gateway)).logIn(user.phone)).user
    ).toEqual(user);
  });
});
