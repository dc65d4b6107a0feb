import { EventEmitter } from 'node:events';
import { isIPv6, type AddressInfo } from 'node:net';

import type { FastifyInstance } from 'fastify';
import type { Logger } from 'pino';

import { createBackground } from '../application/background';
import type { Context } from '../application/context';
import { runDueJobs, runQuickJobs } from '../application/jobs';
import type { MovableClock } from '../application/movableClock';
import { catchUpWithLedger } from '../application/operations/replay';
import { sweepAtStart } from '../application/operations/sweep';
import { MINUTE, SECOND } from '../application/time';
import { addEndpoint } from '../http/api';
import { addApiPage } from '../http/apiPage';
import { callerAddress } from '../http/callerAddress';
import type { Endpoint } from '../http/endpoint';
import { createHttpServer, JSON_BODY_BYTES } from '../http/httpServer';
import { endpoints } from '../http/routes';
import { dateByClock } from '../http/routes/clock';
import { addWebBuild } from '../http/webBuild';
import { attachSockets } from '../realtime/socketServer';
import { loadContent } from './content';
import type { Data } from './dataFolder';
import { describeFault } from './log';
import type { readCommonSettings } from './settings';

export type ServerOptions = ReturnType<typeof readCommonSettings> &
  Pick<Context, 'drawCode' | 'sendText'> & {
    adminToken: string;
    data: Data;
    log: Logger;
    /** All that a real server must not have. */
    standIn?: { clock: MovableClock; endpoints: Endpoint[]; webFolder?: string };
  };

export type RunningServer = { url: string; app: FastifyInstance; stop: () => Promise<void> };

const SHUTDOWN_PATIENCE = 20 * SECOND;

/** Room for all the phones that reconnect at once after a restart. */
const BACKLOG = 8192;

function createContext(options: ServerOptions): Context {
  const { data, log, standIn, adminToken, smsPerHour, callsPerMinute, timeZone } = options;
  const logFault = (error: unknown) => log.error(describeFault(error));
  return {
    store: data.store,
    files: data.files,
    strays: data.strays,
    ledger: data.ledger,
    measureDisk: data.measureDisk,
    content: loadContent(options.contentDir),
    policy: { adminToken, smsPerHour, callsPerMinute, timeZone },
    now: standIn?.clock.now ?? (() => new Date().toISOString()),
    drawCode: options.drawCode,
    sendText: options.sendText,
    announcements: new EventEmitter(),
    background: createBackground(logFault),
    logFault,
    logWarning: (message, details = {}) => log.warn(details, message),
  };
}

/** Makes good whatever a crash, a long stop or an older database has left undone. */
async function recover(context: Context) {
  await catchUpWithLedger(context);
  // A database that comes back may be a standby that was behind.
  context.store.peers.on('gap', () => (context.ledger.needsReplay = true));
  await sweepAtStart(context);
  await runQuickJobs(context);
}

/** Takes no new calls, lets those under way finish, and cuts off any that outlast its patience. */
async function drain(app: FastifyInstance, context: Context, closeSockets: () => void) {
  const sweep = setInterval(() => {
    closeSockets();
    app.server.closeIdleConnections();
  }, 100);
  const cutOff = setTimeout(() => app.server.closeAllConnections(), SHUTDOWN_PATIENCE);
  await app.close();
  clearInterval(sweep);
  clearTimeout(cutOff);
  await context.background.finish();
}

async function listen(options: ServerOptions): Promise<RunningServer> {
  const { host, port, tls, standIn, log, data } = options;
  const context = createContext(options);
  const addressOf = callerAddress(options.proxies);

  const app = await createHttpServer(context, { tls, strictTransport: !standIn, log });
  if (standIn) {
    dateByClock(app, standIn.clock);
    await addApiPage(app);
  }
  for (const endpoint of [...endpoints, ...(standIn?.endpoints ?? [])]) {
    addEndpoint(app, { context, addressOf, documented: Boolean(standIn) }, endpoint);
  }
  if (standIn?.webFolder) await addWebBuild(app, standIn.webFolder);
  const closeSockets = attachSockets(app.server, context, {
    addressOf,
    payloadBytes: JSON_BODY_BYTES,
  });

  await recover(context);
  await app.listen({ host, port, backlog: BACKLOG });
  const jobs = setInterval(() => context.background.add(runDueJobs(context)), MINUTE);

  const boundPort = (app.server.address() as AddressInfo).port;
  return {
    url: `${tls ? 'https' : 'http'}://${isIPv6(host) ? `[${host}]` : host}:${boundPort}`,
    app,
    async stop() {
      clearInterval(jobs);
      await drain(app, context, closeSockets);
      await data.close();
    },
  };
}

/** Owns `options.data` from here on, and closes it if the server cannot start. */
export function startServer(options: ServerOptions): Promise<RunningServer> {
  return listen(options).catch(async (error) => {
    await options.data.close();
    throw error;
  });
}
