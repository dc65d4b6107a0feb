import { readFileSync } from 'node:fs';

import { build } from 'esbuild';

const { dependencies } = JSON.parse(readFileSync(new URL('package.json', import.meta.url), 'utf8'));

await build({
  absWorkingDir: import.meta.dirname,
  entryPoints: ['src/cli.ts'],
  outfile: 'dist/cli.js',
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  // The contracts are source, so they go into the bundle; published libraries stay outside it.
  external: Object.keys(dependencies).filter(
    (name) => !dependencies[name].startsWith('workspace:')
  ),
  logLevel: 'warning',
});
