// Usage: build.mjs [server | web [output folder]]
import { existsSync, readdirSync } from 'node:fs';
import { join, resolve } from 'node:path';

import { buildServer, buildWeb, install } from './lib/prepare.mjs';
import { fail } from './lib/run.mjs';

const [only, output] = process.argv.slice(2);
const folder = output && resolve(output);

if (only && only !== 'server' && only !== 'web')
  fail('Build "server", "web" or, with neither, both.');
// Expo empties its output folder first.
if (folder && existsSync(folder) && readdirSync(folder).length > 0) {
  if (!existsSync(join(folder, '.sources'))) fail(`${folder} is neither empty nor a web build.`);
}

install();
if (only !== 'web') buildServer();
if (only !== 'server') buildWeb(folder);
