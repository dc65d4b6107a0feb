import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { statSync } from 'node:fs';
import { join } from 'node:path';

import { sql } from 'kysely';
import { expect, onTestFinished, test, vi } from 'vitest';

import { createVault } from '../../crypto/vault';
import { emptyDatabase, onPostgres } from '../../test-utils/engine';
import { tempFolder } from '../../test-utils/folders';
import { compileInsert, compileOnce } from '../compileOnce';
import { openStore } from '../store';

const newFile = () => join(tempFolder(), 'database.sqlite');

async function emptyStore(location = onPostgres ? emptyDatabase() : newFile()) {
  const store = openStore(location, createVault(randomBytes(32)));
  await store.migrate();
  onTestFinished(() => store.close());
  return store;
}

const insert = compileInsert('metadata');
const select = compileOnce((query, { name }) =>
  query.selectFrom('metadata').select('value').where('name', '=', name)
);

test('a transaction sees its own writes, and one bad write takes back all and names its cause', async () => {
  const store = await emptyStore();

  const failed = store.write(async (db) => {
    await insert(db, { name: 'before', value: 'x' });
    expect(await select(db, { name: 'before' })).toEqual([{ value: 'x' }]);
    await insert(db, { name: 'bad', value: null });
    await insert(db, { name: 'after', value: 'x' });
  });

  await expect(failed).rejects.toThrow(/not.null/i);
  await store.write((db) => insert(db, { name: 'later', value: 'x' }));
  expect(await store.db.query.selectFrom('metadata').select('name').execute()).toEqual([
    { name: 'later' },
  ]);
});

test('of many reads at once, each gets its own answer, and one that fails spoils no other', async () => {
  const store = await emptyStore();
  const names = Array.from({ length: 300 }, (_, index) => `name ${index}`);
  await Promise.all(names.map((name) => store.write((db) => insert(db, { name, value: name }))));
  const broken = compileOnce((query) => query.selectFrom('metadata').select(sql`nothing()`));

  const answers = await Promise.all(
    names.map((name) => {
      const failure = broken(store.db, {}).catch(() => 'failed');
      return Promise.all([failure, select(store.db, { name })]);
    })
  );

  expect(answers).toEqual(names.map((value) => ['failed', [{ value }]]));
});

test.runIf(onPostgres)('peers hear of a transaction only if it commits', async () => {
  const url = emptyDatabase();
  const [store, peer] = [await emptyStore(url), await emptyStore(url)];
  await peer.listenToPeers();
  const heard = once(peer.peers, 'message');
  const write = (name, value) =>
    store.write(async (db) => {
      await store.tellPeers(db, [[name]]);
      await insert(db, { name, value });
    });

  await expect(write('failed', null)).rejects.toThrow();
  await write("it's\\stored", 'x');

  expect(await heard).toEqual(["it's\\stored"]);
});

test("SQLite's log is copied into its file while writes go on", async () => {
  const path = newFile();
  const store = await emptyStore(path);
  const value = 'x'.repeat(3000);

  for (let index = 0; index < 1200; index++) {
    await store.write((db) => insert(db, { name: `name ${index}`, value }));
  }

  await vi.waitFor(() => expect(statSync(path).size).toBeGreaterThan(960 * 3000), 20_000);
  expect(await select(store.db, { name: 'name 1199' })).toEqual([{ value }]);
});
