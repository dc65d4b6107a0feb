import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';

import { pino } from 'pino';
import { onTestFinished } from 'vitest';

import { serve } from '../commands/serve';
import { startStandIn } from '../commands/standIn';
import { people } from './client';
import { onEngine, onPostgres } from './engine';
import { tempFolder } from './folders';

export const ADMIN_TOKEN = 'the-token-of-the-reviewers-0123456789';
export const CODE = '123456';
export const WRONG_CODE = '000000';

const unlimited = { PORT: '0', ADMIN_TOKEN, CALLS_PER_MINUTE: '1000000' };

function stoppedWithTest(server) {
  let stopping;
  const stop = () => (stopping ??= server.stop());
  onTestFinished(stop);
  return { ...server, stop };
}

/** A stand-in of this test's own, in this process. */
export async function standIn(settings = {}, webFolder?) {
  const all = { ...unlimited, ...(onPostgres && { DATA_DIR: tempFolder() }), ...settings };
  const server = stoppedWithTest(await startStandIn(onEngine(all), webFolder));
  return { ...server, ...people(server.url, ADMIN_TOKEN, () => CODE) };
}

/** Takes texts as Kannel's `sendsms` does. Set `status` to refuse them, or null to hang. */
export async function smsGateway() {
  const server = createServer((request, response) => {
    const text = Object.fromEntries(new URL(request.url, 'http://gateway').searchParams);
    gateway.texts.push(text);
    if (gateway.status) response.writeHead(gateway.status).end();
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const gateway = {
    status: 202,
    texts: [],
    url: `http://127.0.0.1:${server.address().port}/cgi-bin/sendsms?username=u&password=sms-secret`,
    codeFor: (phone) => gateway.texts.findLast((text) => text.to === phone)?.text.match(/\d{6}/)[0],
    close: () => void server.close().closeAllConnections(),
  };
  onTestFinished(gateway.close);
  return gateway;
}

/** All that `serve` needs, with a new folder and key. */
export function realSettings(gateway, settings = {}) {
  return {
    ...unlimited,
    DATA_DIR: tempFolder(),
    DATA_KEY: randomBytes(32).toString('base64'),
    SMS_URL: gateway.url,
    TRUST_PROXY: '127.0.0.1',
    ...settings,
  };
}

/** A real server of this test's own, in this process. */
export async function realServer(overrides = {}, givenGateway?) {
  const gateway = givenGateway ?? (await smsGateway());
  const settings = realSettings(gateway, overrides);
  const logLines = [];
  const log = pino({}, { write: (line) => logLines.push(line) });
  const server = stoppedWithTest(await serve(onEngine(settings), log));
  const everyone = people(server.url, ADMIN_TOKEN, gateway.codeFor);
  return { ...server, ...everyone, gateway, settings, logLines };
}
