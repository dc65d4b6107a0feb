import { existsSync, readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

import { expo, releaseSettings } from '../lib/expo.mjs';
import { buildWeb, webFolder } from '../lib/prepare.mjs';
import { fail, fromRoot } from '../lib/run.mjs';

const WEB_BUDGET = 1_500_000;
const ANDROID_BUDGET = 5_300_000;

function checkBudget(label, files, budget) {
  const bytes = files.reduce((sum, file) => sum + statSync(file).size, 0);
  const line = `${label}: ${Math.round(bytes / 1000)} KB of ${budget / 1000} KB`;
  if (bytes === 0 || bytes > budget) fail(line);
  console.log(line);
}

export function checkWebBuild() {
  buildWeb();
  const asServed = readdirSync(webFolder, { recursive: true })
    .map((name) => join(webFolder, name))
    .filter((file) => statSync(file).isFile() && !/\.(br|gz)$/.test(file))
    .map((file) => (existsSync(`${file}.br`) ? `${file}.br` : file));
  checkBudget('Web build, as served', asServed, WEB_BUDGET);
}

/** The phone bundles also catch an import that only the web accepts. */
export function checkPhoneBundles() {
  const folder = fromRoot('apps/mobile/dist/phones');
  const platforms = ['--platform', 'android', '--platform', 'ios'];
  expo(['export', ...platforms, '--source-maps', '--output-dir', folder], { env: releaseSettings });
  const { bundle, assets } = JSON.parse(readFileSync(join(folder, 'metadata.json'))).fileMetadata
    .android;
  const files = [bundle, ...assets.map(({ path }) => path)].map((name) => join(folder, name));
  checkBudget('Android bytecode and assets', files, ANDROID_BUDGET);
}
