import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { resolve } from 'node:path';
import { createInterface } from 'node:readline';

const root = resolve(__dirname, '../..');

export const WEB_BUILD = resolve(root, process.env.WEB_BUILD ?? 'apps/mobile/dist/web');
export const ADMIN_TOKEN = 'the-reviewer-of-the-browser-tests';
export const CODE = '123456';

export type StandIn = { url: string; stop: () => Promise<void> };

/** The built server, in memory, on a free port, serving the web build. */
export async function startStandIn(): Promise<StandIn> {
  const child = spawn(
    process.execPath,
    [resolve(root, 'apps/server/dist/cli.js'), 'stand-in', '--web', WEB_BUILD],
    {
      env: { PORT: '0', ADMIN_TOKEN, CALLS_PER_MINUTE: '100000' },
      stdio: ['ignore', 'pipe', 'inherit'],
    }
  );
  const closed = once(child, 'close');
  async function stop() {
    child.kill();
    await closed;
  }

  for await (const line of createInterface(child.stdout)) {
    const url = /http:\/\/[\d.]+:\d+/.exec(line)?.[0];
    if (url) return { url, stop };
  }
  throw new Error('The stand-in did not start. `npm test -- e2e` builds it first.');
}
