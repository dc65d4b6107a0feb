// Writes apps/server/fixtures/<this version>, which every later release must open. Run it last
// before a release, and never for one that is out.
import { install } from './lib/prepare.mjs';
import { run } from './lib/run.mjs';

install();
run('npx', ['vitest', 'run', '--mode', 'fixture'], { cwd: 'apps/server' });
run('npx', ['prettier', '--write', '--log-level', 'warn', 'apps/server/fixtures']);
