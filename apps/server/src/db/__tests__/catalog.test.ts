import { expect, test } from 'vitest';

import { onPostgres } from '../../test-utils/engine';
import { storeEverything } from '../../test-utils/everything';
import { selectRows } from '../../test-utils/folders';
import { realServer } from '../../test-utils/servers';
import { allTables } from '../catalog';

// Backup, restore, rekey, the move and erasure know only what the catalog tells them.

const names = allTables.map(({ name }) => name);

test.skipIf(onPostgres)('the catalog describes every table that the migrations make', async () => {
  const { DATA_DIR } = (await realServer()).settings;
  const list = (sql, ...values) => selectRows(DATA_DIR, sql, ...values).flatMap(Object.values);
  const made = list(
    "select name from sqlite_schema where type = 'table' and name not like 'kysely%'"
  );
  expect(made.sort()).toEqual(names.toSorted());

  for (const [place, table] of allTables.entries()) {
    const { name, primaryKey, sealed = {}, hashes = {}, fileBytes, erasedWith } = table;
    const columns = list('select name from pragma_table_info(?) order by name', name);
    const like = (pattern) => columns.filter((column) => pattern.test(column));
    const parents = list('select "table" from pragma_foreign_key_list(?)', name);

    expect(primaryKey, name).toEqual(
      list('select name from pragma_table_info(?) where pk order by pk', name)
    );
    expect(Object.keys(sealed).sort(), name).toEqual(like(/^sealed/));
    expect(Object.keys(hashes).sort(), name).toEqual(like(/Hash$/));
    expect(Boolean(fileBytes), name).toBe(columns.includes('storageKey'));
    expect(names.slice(0, place), name).toEqual(expect.arrayContaining(parents));
    // The audit trail alone names a request and outlives it.
    const isSomeones = parents.length + like(/^(user|request)Id$/).length > 0 && name !== 'audit';
    if (isSomeones) expect(erasedWith, name).not.toBeNull();
  }
});

test('the sample that the copying commands are tested on fills every table and sealed column', async () => {
  const server = await realServer();
  await storeEverything(server);
  await server.stop();

  for (const { name, primaryKey, sealed = {} } of allTables) {
    const rows = selectRows(server.settings.DATA_DIR, `select * from "${name}"`);
    for (const column of [...primaryKey, ...Object.keys(sealed)]) {
      expect
        .soft(
          rows.some((row) => row[column]),
          `${name}.${column}`
        )
        .toBe(true);
    }
  }
});
