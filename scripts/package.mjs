// The `prepare` script: fills dist/ for `npm pack`, and for an install from a git URL.
import { cpSync, renameSync, rmSync } from 'node:fs';
import { dirname, join } from 'node:path';

import { buildServer, buildWeb, install, serverCli, webFolder } from './lib/prepare.mjs';
import { fromRoot, root } from './lib/run.mjs';

// Installing the checkout's own dependencies also runs `prepare`, and needs no package.
const startedInside = join(process.env.INIT_CWD ?? root, '/').startsWith(root);
if (startedInside && process.env.npm_command !== 'pack') process.exit();

// These describe the outer npm command, and would misdirect the ones below.
for (const name of ['global', 'location', 'prefix', 'dry_run', 'json']) {
  delete process.env[`npm_config_${name}`];
}

install();
buildServer();
buildWeb();
rmSync(fromRoot('dist'), { recursive: true, force: true });
const built = { recursive: true, filter: (path) => !/\.(map|sources)$/.test(path) };
cpSync(dirname(serverCli), fromRoot('dist'), built);
renameSync(fromRoot('dist/cli.js'), fromRoot('dist/cli.mjs'));
cpSync(webFolder, fromRoot('dist/web'), built);
