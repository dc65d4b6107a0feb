import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';

import pg from 'pg';

import { connectionSettings } from './postgresPool';

export const CHANNEL = 'announcements';

/** Every server holds this lock shared, and a command that needs them all stopped takes it whole. */
export const SERVING_LOCK = "hashtextextended('serving', 0)";

const HEARTBEAT_MS = 10_000;
const RECONNECT_MS = 500;

type Handlers = { onMessage: (payload: string) => void; onReconnect: () => void };

/** Rejects once the database stops answering, which an idle connection would never notice. */
async function keepAsking(client: pg.Client, signal: AbortSignal) {
  for (;;) {
    await sleep(HEARTBEAT_MS, undefined, { signal });
    await client.query('select');
  }
}

/** Listens on a connection of its own, which it makes again when lost. Gives the way to stop. */
export async function keepListening(url: string, { onMessage, onReconnect }: Handlers) {
  const stopping = new AbortController();

  async function connect() {
    const client = new pg.Client(connectionSettings(url, true));
    const lost = new AbortController();
    const drop = () => lost.abort();
    client.on('error', drop).on('notification', ({ payload }) => onMessage(payload!));
    stopping.signal.addEventListener('abort', drop, { signal: lost.signal });
    const ended = once(lost.signal, 'abort').then(() => client.end());
    try {
      // A client that is ended while it connects never says so.
      await Promise.race([client.connect(), ended]);
      await client.query(`select pg_advisory_lock_shared(${SERVING_LOCK}); listen ${CHANNEL}`);
      keepAsking(client, lost.signal).catch(drop);
      return { ended };
    } catch (error) {
      drop();
      throw error;
    }
  }

  async function reconnect(connection: { ended: Promise<void> } | undefined) {
    for (;;) {
      await connection?.ended;
      await sleep(RECONNECT_MS, undefined, stopping).catch(() => {});
      if (stopping.signal.aborted) return;
      connection = await connect().catch(() => undefined);
      if (connection) onReconnect();
    }
  }

  const stopped = reconnect(await connect());
  return () => {
    stopping.abort();
    return stopped;
  };
}
