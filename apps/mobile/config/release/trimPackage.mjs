// Metro bundles a package whole. esbuild keeps only what the app imports from it.
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { build } from 'esbuild';
import ts from 'typescript';

const app = join(import.meta.dirname, '../..');

function appSources() {
  const files = readdirSync(join(app, 'src'), { recursive: true }).map((name) => join('src', name));
  return ['App.tsx', 'index.ts', ...files]
    .filter((file) => /\.tsx?$/.test(file) && !/__tests__|test-utils/.test(file))
    .map((file) => readFileSync(join(app, file), 'utf8'));
}

function namesIn({ importClause, exportClause, isTypeOnly, moduleSpecifier }) {
  if (isTypeOnly || importClause?.isTypeOnly) return [];
  const named = (exportClause ?? importClause?.namedBindings)?.elements;
  if (!named || importClause?.name) {
    throw new Error(`The app must import from ${moduleSpecifier.text} by name.`);
  }
  return named
    .filter((each) => !each.isTypeOnly)
    .map((each) => (each.propertyName ?? each.name).text);
}

/** The values that the app imports from a package. */
export function importedNames(name, sources = appSources()) {
  const names = sources
    .filter((text) => text.includes(name))
    .flatMap((text) => ts.createSourceFile('source.tsx', text, ts.ScriptTarget.Latest).statements)
    .filter(({ moduleSpecifier }) => moduleSpecifier?.text === name)
    .flatMap(namesIn);
  return [...new Set(names)].sort();
}

/** One module with only those exports of the package, and what they need. */
export async function trimPackage(name, exports, plugins = []) {
  const { outputFiles } = await build({
    stdin: { contents: `export { ${exports} } from '${name}';`, resolveDir: app },
    absWorkingDir: app,
    bundle: true,
    external: ['react'],
    format: 'esm',
    plugins,
    write: false,
  });
  return outputFiles[0].text;
}
