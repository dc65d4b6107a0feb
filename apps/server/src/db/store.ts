import { randomBytes } from 'node:crypto';
import { EventEmitter } from 'node:events';

import { createVault, KEY_BYTES, type Vault } from '../crypto/vault';
import type { EngineName, PeerMessage, Peers, Query } from './engines/engine';
import { isPostgresUrl, openPostgres } from './engines/postgres';
import { openSqlite } from './engines/sqlite';

/** What a repository works through. Repositories seal and open, so callers see plain values. */
export type Db = Readonly<{ query: Query; vault: Vault; engine: EngineName }>;

export type WritingDb = Db &
  Readonly<{
    /** Until this transaction ends, any other that locks the same key waits, in any process. */
    lock: (...key: string[]) => Promise<void>;
  }>;

export type Store = ReturnType<typeof openStore>;

/** `location` is a PostgreSQL URL or a SQLite file. Nothing is written before `migrate`. */
export function openStore(location: string, vault: Vault, { serving = false } = {}) {
  const engine = isPostgresUrl(location) ? openPostgres(location, serving) : openSqlite(location);
  const { query, shared } = engine;
  const db: Db = { query, vault, engine: engine.name };
  const peers: Peers = new EventEmitter();
  const running = new Set<string>();

  return {
    /** For use outside transactions only: inside one, it would wait for it for ever. */
    db,

    /**
     * One transaction, on disk when it resolves. `work` must await nothing slow, and may be run
     * again if it loses a race with another process.
     */
    write: <Value>(work: (db: WritingDb) => Promise<Value>) =>
      engine.write((transaction) =>
        work({
          ...db,
          query: transaction,
          lock: async (...key) => void (await shared?.lock(transaction, vault.fingerprint(...key))),
        })
      ),

    /** One transaction of any size, for a command that has the database to itself. */
    writeInBulk: (work: (db: Db) => Promise<void>) =>
      query.transaction().execute((transaction) => work({ ...db, query: transaction })),

    /** Runs `work`, unless this process or another is running work of that name: then false. */
    async alone(name: string, work: () => Promise<void>): Promise<boolean> {
      if (running.has(name)) return false;
      running.add(name);
      const ran = shared ? shared.alone(name, work) : work().then(() => true);
      return ran.finally(() => running.delete(name));
    },

    /** Whether other processes may be using the same data. */
    isShared: Boolean(shared),
    peers,
    listenToPeers: async () => shared?.listen(peers),
    /** The other processes hear these if, and when, the transaction commits. */
    tellPeers: async (db: Db, messages: PeerMessage[]) => shared?.tell(db.query, messages),

    migrate: () =>
      engine.migrate().catch((error: Error) => {
        if (!/previously executed migration .* is missing/.test(error.message)) throw error;
        throw new Error('This data was written by a newer release. Run that one, or a later one.');
      }),
    emptyLog: engine.emptyLog,
    rewrite: engine.rewrite,
    close: engine.close,
  };
}

/** For a command. One that moves sealed data without reading it has no need of DATA_KEY. */
export async function withStore<Value>(
  location: string,
  use: (store: Store) => Promise<Value>,
  vault = createVault(randomBytes(KEY_BYTES))
) {
  const store = openStore(location, vault);
  try {
    return await use(store);
  } finally {
    await store.close();
  }
}
