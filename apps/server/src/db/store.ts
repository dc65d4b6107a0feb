import { randomBytes } from 'node:crypto';

import type { Kysely } from 'kysely';

import { createVault, KEY_BYTES, type Vault } from '../crypto/vault';
import { groupCommits } from './groupCommit';
import { migrate } from './migrations';
import { connect, emptyLog, rewrite } from './sqlite';
import type { Tables } from './tables';

/** What a repository works through. Repositories seal and open, so callers see plain values. */
export type Db = Readonly<{ query: Kysely<Tables>; vault: Vault }>;

export type WritingDb = Db &
  Readonly<{
    /** Until this transaction ends, any other that locks the same key waits, in any process. */
    lock: (...key: string[]) => Promise<void>;
  }>;

export type Store = Awaited<ReturnType<typeof openStore>>;

export async function openStore(path: string, vault: Vault) {
  const query = connect(path);
  await migrate(query);
  const commit = groupCommits(query);

  return {
    /** For use outside transactions only: inside one, it would wait for it for ever. */
    db: { query, vault } as Db,

    /** One transaction, on disk when it resolves. `work` must await nothing but the database. */
    write: <Value>(work: (db: WritingDb) => Promise<Value>) =>
      commit((transaction) => work({ query: transaction, vault, lock: async () => {} })),

    emptyLog: () => emptyLog(query),
    rewrite: () => rewrite(query),

    async close() {
      // Writes commit in order, so this one is the last.
      await commit(async () => {});
      await query.destroy();
    },
  };
}

/** For backups, which move sealed data without reading it and so have no need of DATA_KEY. */
export async function withKeylessStore<Value>(path: string, use: (store: Store) => Promise<Value>) {
  const store = await openStore(path, createVault(randomBytes(KEY_BYTES)));
  try {
    return await use(store);
  } finally {
    await store.close();
  }
}
