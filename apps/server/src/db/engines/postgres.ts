import { randomUUID } from 'node:crypto';

import { CompiledQuery, Kysely } from 'kysely';
import pg from 'pg';

import { migrate } from '../migrations';
import type { Engine, HintedQuery, PeerMessage, Query } from './engine';
import { pipeliningDialect } from './postgresDriver';
import { CHANNEL, keepListening } from './postgresListener';
import { createPool, STALE_STATEMENT } from './postgresPool';

export const isPostgresUrl = (location: string) => /^postgres(ql)?:\/\//.test(location);

const SET_UP = `
  select pg_advisory_xact_lock(hashtextextended('set up', 0));
  create schema if not exists unlogged;
  create unlogged table if not exists unlogged."callCounts" (
    caller text primary key, calls integer not null, "resetsAt" text not null
  );
`;

const LOCK = 'select pg_advisory_xact_lock(hashtextextended($1, 0))';
const TRY_LOCK = 'select where pg_try_advisory_lock(hashtextextended($1, 0))';
const UNLOCK = 'select pg_advisory_unlock(hashtextextended($1, 0))';

/** The loser of a deadlock, or of a race for one key, sees the winner's rows on its next try. */
const WORTH_RETRYING = ['40P01', '23505', STALE_STATEMENT];
const TRIES = 4;

const run = (query: Query, text: string, ...values: unknown[]) =>
  query.executeQuery(CompiledQuery.raw(text, values));

const connect = (url: string, serving: boolean): Query =>
  new Kysely({ dialect: pipeliningDialect(createPool(url, serving)) });

export function openPostgres(url: string, serving: boolean): Engine {
  const query = connect(url, serving);
  const self = randomUUID();
  let stopListening: (() => Promise<void>) | undefined;

  return {
    name: 'postgres',
    query,

    async migrate() {
      const unhurried = connect(url, false);
      try {
        await migrate(unhurried);
        await run(unhurried, SET_UP);
      } finally {
        await unhurried.destroy();
      }
    },

    async write(work) {
      for (let tries = 1; ; tries++) {
        try {
          return await query.transaction().execute(work);
        } catch (error) {
          const { code = '' } = error as NodeJS.ErrnoException;
          if (tries === TRIES || !WORTH_RETRYING.includes(code)) throw error;
        }
      }
    },

    // PostgreSQL recycles its own log. A full rewrite would stop reads, so this only frees the space.
    emptyLog: async () => true,
    rewrite: async () => {
      const unhurried = connect(url, false);
      await run(unhurried, 'vacuum').finally(() => unhurried.destroy());
    },

    async close() {
      await stopListening?.();
      await query.destroy();
    },

    shared: {
      lock: (transaction, key) => run(transaction, LOCK, key),

      alone: (name, work) =>
        query.connection().execute(async (connection) => {
          if ((await run(connection, TRY_LOCK, name)).rows.length === 0) return false;
          await work().finally(() => run(connection, UNLOCK, name));
          return true;
        }),

      // Inside the transaction, NOTIFY would hold one lock of the whole database through the disk
      // sync, so that no two commits could share a sync.
      async tell(transaction, messages) {
        for (const message of messages) {
          const payload = pg.escapeLiteral([self, ...message].join(' '));
          const notify = CompiledQuery.raw(`notify ${CHANNEL}, ${payload}`);
          await transaction.executeQuery({ ...notify, followsCommit: true } as HintedQuery);
        }
      },

      async listen(peers) {
        stopListening = await keepListening(url, {
          onMessage(payload) {
            const [sender, ...message] = payload.split(' ');
            if (sender !== self) peers.emit('message', ...(message as PeerMessage));
          },
          onReconnect: () => peers.emit('gap'),
        });
      },
    },
  };
}
