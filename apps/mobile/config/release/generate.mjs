// Writes the smaller files that a release bundles in place of those in replacements.json.
import { mkdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';

import subsetFont from 'subset-font';

import { compiledSchemas } from './compiledSchemas.mjs';
import { importedNames, trimPackage } from './trimPackage.mjs';

const require = createRequire(import.meta.url);
const folder = join(import.meta.dirname, '../../generated');

function iconsInUse(font) {
  const icons = readFileSync(join(import.meta.dirname, '../../src/theme/icons.ts'), 'utf8');
  const text = String.fromCodePoint(...icons.match(/0x[\da-f]+/g).map(Number));
  return subsetFont(readFileSync(require.resolve(font)), text);
}

function generate(name) {
  if (name.endsWith('.ttf')) return iconsInUse(name);
  const plugins = name === '@complaints/contracts' ? [compiledSchemas] : [];
  return trimPackage(name, importedNames(name), plugins);
}

mkdirSync(folder, { recursive: true });
for (const [name, file] of Object.entries(require('./replacements.json'))) {
  // Renamed into place, since another build may be reading it.
  const unfinished = join(folder, `${process.pid}.tmp`);
  writeFileSync(unfinished, await generate(name));
  renameSync(unfinished, join(folder, file));
}
