// Each step is skipped when its sources have not changed.
import { existsSync, readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';

import { expo } from './expo.mjs';
import { precompress } from './precompress.mjs';
import { fromRoot, run } from './run.mjs';
import { whenStale } from './stale.mjs';

// Through npx, so that a user needs only Node. pnpm 11 does not run on Node 20.
const PNPM = 'pnpm@10.34.11';

const lockfile = fromRoot('pnpm-lock.yaml');
const sharedSources = [lockfile, fromRoot('tsconfig.base.json'), fromRoot('data/contracts/')];

export const serverCli = fromRoot('apps/server/dist/cli.js');
export const webFolder = fromRoot('apps/mobile/dist/web');

export function install() {
  const installed = fromRoot('node_modules/.pnpm/lock.yaml');
  if (existsSync(installed)) {
    if (readFileSync(installed).equals(readFileSync(lockfile))) return;
    // Over an older install, pnpm goes on skipping a package that was optional and now is needed.
    rmSync(fromRoot('node_modules'), { recursive: true });
  }
  run('npx', ['--yes', PNPM, 'install', '--frozen-lockfile'], {
    // Otherwise NODE_ENV=production would leave out the build tools.
    env: { NODE_ENV: 'development' },
  });
}

export function buildServer() {
  const sources = [...sharedSources, fromRoot('apps/server/')];
  whenStale({ sources, stamp: fromRoot('apps/server/dist/.sources') }, () =>
    run('npm', ['run', '--silent', 'build'], { cwd: 'apps/server' })
  );
}

export function buildWeb(folder = webFolder) {
  const sources = [...sharedSources, fromRoot('apps/mobile/')];
  whenStale({ sources, stamp: join(folder, '.sources') }, () => {
    expo(['export', '--platform', 'web', '--output-dir', folder], {
      env: { EXPO_PUBLIC_SERVER_URL: undefined },
    });
    precompress(folder);
  });
}
