import type { EventEmitter } from 'node:events';

import type { CompiledQuery, Kysely } from 'kysely';

import type { Tables } from '../tables';

export type EngineName = 'sqlite' | 'postgres';

export type Query = Kysely<Tables>;

/** With what an engine may use to save waiting. */
export type HintedQuery<Row = unknown> = CompiledQuery<Row> & {
  /** Other calls' statements may wait behind it. */
  isBrief?: boolean;
  /** Its caller reads neither rows nor a count, so a transaction can go on without its answer. */
  givesNothing?: boolean;
  /** It has no parameters, and runs just after its transaction commits, or not at all. */
  followsCommit?: boolean;
};

/** The database cannot be reached or is not answering, which may pass. */
export class DatabaseDown extends Error {
  override name = 'DatabaseDown';
}

/** What one process tells the others: a name, then ids. */
export type PeerMessage = [name: string, ...ids: string[]];

/** After a `gap`, messages may have been missed. */
export type Peers = EventEmitter<{ message: PeerMessage; gap: [] }>;

/** All that differs between SQLite and PostgreSQL. */
export type Engine = {
  name: EngineName;
  query: Query;
  migrate: () => Promise<void>;
  write: <Value>(work: (transaction: Query) => Promise<Value>) => Promise<Value>;
  /** Drops the old page images in the write-ahead log. False while a backup is reading them. */
  emptyLog: () => Promise<boolean>;
  /** Drops the stale copies of erased rows, as far as the engine allows. */
  rewrite: () => Promise<void>;
  close: () => Promise<void>;

  /** Only for an engine that several processes share. */
  shared?: {
    lock: (transaction: Query, key: string) => Promise<unknown>;
    alone: (name: string, work: () => Promise<void>) => Promise<boolean>;
    tell: (transaction: Query, messages: PeerMessage[]) => Promise<unknown>;
    listen: (peers: Peers) => Promise<void>;
  };
};
