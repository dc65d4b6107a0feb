import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';

import { expo, releaseSettings } from '../lib/expo.mjs';
import { buildWeb, webFolder } from '../lib/prepare.mjs';
import { fail, fromRoot } from '../lib/run.mjs';

const WEB_BUDGET = 900_000;
const ANDROID_BUDGET = 5_000_000;

function checkBudget(label, { folder, extension, sizeOf, budget }) {
  const bytes = readdirSync(folder, { recursive: true })
    .filter((name) => name.endsWith(extension))
    .reduce((sum, name) => sum + sizeOf(join(folder, name)), 0);
  const line = `${label}: ${Math.round(bytes / 1000)} KB of ${budget / 1000} KB`;
  if (bytes === 0 || bytes > budget) fail(line);
  console.log(line);
}

export function checkWebBuild() {
  buildWeb();
  checkBudget('Web scripts, gzipped', {
    folder: webFolder,
    extension: '.js',
    sizeOf: (file) => gzipSync(readFileSync(file)).length,
    budget: WEB_BUDGET,
  });
}

/** The phone bundles also catch an import that only the web accepts. */
export function checkPhoneBundles() {
  const folder = fromRoot('apps/mobile/dist/phones');
  const platforms = ['--platform', 'android', '--platform', 'ios'];
  expo(['export', ...platforms, '--source-maps', '--output-dir', folder], { env: releaseSettings });
  checkBudget('Android bytecode', {
    folder: join(folder, '_expo/static/js/android'),
    extension: '.hbc',
    sizeOf: (file) => statSync(file).size,
    budget: ANDROID_BUDGET,
  });
}
