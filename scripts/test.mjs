// Usage: npm test [-- stage ...]
import { existsSync, readdirSync } from 'node:fs';

import { checkPhoneBundles, checkWebBuild } from './checks/sizes.mjs';
import { findChromium } from './lib/chromium.mjs';
import { buildServer, buildWeb, install } from './lib/prepare.mjs';
import { fail, fromRoot, run } from './lib/run.mjs';

const npm = (script, cwd, env) => run('npm', ['run', '--silent', script], { cwd, env });
const nodeTest = (...files) => run(process.execPath, ['--test', '--test-reporter=spec', ...files]);

const POSTGRES = '/usr/lib/postgresql';
const hasPostgres =
  existsSync(POSTGRES) &&
  readdirSync(POSTGRES).some(
    (version) => version >= 15 && existsSync(`${POSTGRES}/${version}/bin/initdb`)
  );

const stages = {
  prettier: () => run('npx', ['prettier', '--check', '--cache', '.']),
  eslint: () => run('npx', ['eslint', '--max-warnings', '0', '.']),
  types() {
    for (const cwd of ['data/contracts', 'apps/server', 'apps/mobile']) npm('typecheck', cwd);
  },
  scripts() {
    const folder = 'scripts/__tests__';
    nodeTest(...readdirSync(fromRoot(folder)).map((name) => `${folder}/${name}`));
  },
  contracts: () => npm('test', 'data/contracts'),
  server() {
    buildServer();
    npm('test', 'apps/server');
  },
  postgres: () => run('npx', ['vitest', 'run', '--mode', 'postgres'], { cwd: 'apps/server' }),
  mobile: () => npm('test', 'apps/mobile'),
  web: checkWebBuild,
  async e2e() {
    buildServer();
    buildWeb();
    npm('test', 'e2e', { CHROMIUM_PATH: await findChromium() });
  },
  prebuild: () => nodeTest('scripts/checks/prebuild.test.mjs'),
  phones: checkPhoneBundles,
};

const asked = process.argv.slice(2);
const names = Object.keys(stages);
if (asked.some((name) => !names.includes(name))) fail(`The stages are: ${names.join(', ')}.`);

install();
for (const name of asked.length > 0 ? asked : names) {
  console.log(`\n== ${name}`);
  const started = Date.now();
  if (name === 'postgres' && !hasPostgres) {
    console.log("== postgres was skipped: Debian's postgresql is not installed");
    continue;
  }
  await stages[name]();
  console.log(`== ${name} passed in ${Math.round((Date.now() - started) / 1000)} s`);
}
