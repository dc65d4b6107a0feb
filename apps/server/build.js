import { cpSync, readFileSync } from 'node:fs';

import { build } from 'esbuild';

const published = JSON.parse(readFileSync(new URL('../../package.json', import.meta.url), 'utf8'));

await build({
  absWorkingDir: import.meta.dirname,
  entryPoints: ['src/cli.ts'],
  outfile: 'dist/cli.js',
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  // The package installs only what has native code or files of its own. The rest is bundled, so
  // that it runs at the versions that were tested.
  external: Object.keys(published.dependencies),
  // Bundled CommonJS libraries still `require` Node's modules.
  banner: {
    js: "const require = process.getBuiltinModule('module').createRequire(import.meta.url);",
  },
  logLevel: 'warning',
});

const here = (path) => new URL(path, import.meta.url);
cpSync(here('src/db/engines/sqliteWorker.mjs'), here('dist/sqliteWorker.mjs'));
