import { randomBytes } from 'node:crypto';

import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';

import { createVault } from '../../crypto/vault';
import { pageMessages } from '../repositories/messages';
import { pageNotifications } from '../repositories/notifications';
import { readMetadata, writeMetadata } from '../repositories/metadata';
import { IN_MEMORY } from '../engines/sqlite';
import { openStore } from '../store';

async function emptyStore() {
  const store = openStore(IN_MEMORY, createVault(randomBytes(32)));
  await store.migrate();
  onTestFinished(() => store.close());
  return store;
}

const outcomesOf = async (writes) =>
  (await Promise.allSettled(writes)).map((outcome) => outcome.reason?.message ?? 'done');

test('a write that fails takes back only its own part of a shared commit', async () => {
  const store = await emptyStore();

  const outcomes = await outcomesOf([
    store.write((db) => writeMetadata(db, 'before', 'kept')),
    store.write((db) =>
      writeMetadata(db, 'own', 'lost').then(() => Promise.reject(new Error('no')))
    ),
    store.write((db) => writeMetadata(db, 'after', 'kept')),
  ]);

  expect(outcomes).toEqual(['done', 'no', 'done']);
  const values = await Promise.all(
    ['before', 'own', 'after'].map((n) => readMetadata(store.db, n))
  );
  expect(values).toEqual(['kept', undefined, 'kept']);
});

test('when a full database ends the shared commit, nobody is told that they succeeded', async () => {
  const store = await emptyStore();
  await sql`pragma max_page_count = 100`.execute(store.db.query);

  const outcomes = await outcomesOf([
    store.write((db) => writeMetadata(db, 'small', 'x')),
    store.write((db) => writeMetadata(db, 'large', 'x'.repeat(1_000_000))),
  ]);

  expect(outcomes).toEqual(Array(2).fill('database or disk is full'));
  expect(await readMetadata(store.db, 'small')).toBeUndefined();
  await store.write((db) => writeMetadata(db, 'small', 'x'));
  expect(await readMetadata(store.db, 'small')).toBe('x');
});

test.each([
  ['messages', (db, before) => pageMessages(db, 'id', before)],
  ['notifications', (db, before) => pageNotifications(db, 'id', before)],
])('a page of %s seeks its cursor in an index and sorts nothing', async (_, page) => {
  const { db } = await emptyStore();
  let node;
  const spy = { transformQuery: (query) => (node = query.node), transformResult: (r) => r.result };
  await page({ ...db, query: db.query.withPlugin(spy) }, 'instant_id');

  const explained = {
    ...node,
    explain: { kind: 'ExplainNode', options: sql`query plan`.toOperationNode() },
  };
  const { rows } = await db.query.executeQuery(db.query.getExecutor().compileQuery(explained));

  const plan = rows.map(({ detail }) => detail).join('\n');
  expect(plan).toMatch(/^SEARCH .*,id\)<\(\?,\?\)/);
  expect(plan).not.toMatch(/SCAN|TEMP B-TREE/);
});
