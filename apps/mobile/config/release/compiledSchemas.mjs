// An esbuild plugin that runs TypeBox and ajv at build time, so that the app carries neither.
import { readdirSync, readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';

import { build } from 'esbuild';

const contractsIndex = createRequire(import.meta.url).resolve('@complaints/contracts');
const source = dirname(contractsIndex);
const validatorFile = join(source, 'validator.ts');
const requireAsContracts = createRequire(contractsIndex);

const json = JSON.stringify;
const isObject = (value) => typeof value === 'object' && value !== null;

function isData(value) {
  if (!isObject(value)) return typeof value !== 'function';
  return [Object, Array].includes(value.constructor) && Object.values(value).every(isData);
}

/** Each file's exports, by its path. */
async function evaluate(files) {
  const contents = files.map((file) => `export * as ${json(file)} from ${json(file)};`).join('');
  const { outputFiles } = await build({
    stdin: { contents, resolveDir: source },
    bundle: true,
    format: 'esm',
    write: false,
  });
  return import(`data:text/javascript,${encodeURIComponent(outputFiles[0].text)}`);
}

/** Functions still come from the source, which stays out of the bundle unless one is used. */
function asData(file, exports) {
  const constants = Object.entries(exports)
    .filter(([, value]) => isData(value))
    .map(([name, value]) => `export const ${name} = ${json(value)};`);
  return [`export * from ${json(`${file}?source`)};`, ...constants].join('\n');
}

/** The fields of every object schema within `value`. */
function fieldsIn(value) {
  if (!isObject(value)) return [];
  const own = value.type === 'object' ? Object.values(value.properties ?? {}) : [];
  return [...own, ...Object.values(value).flatMap(fieldsIn)];
}

function compileValidators(modules) {
  const Ajv = requireAsContracts('ajv');
  const ajv = new Ajv({
    ...modules[validatorFile].ajvOptions,
    messages: false,
    code: { source: true, esm: true },
  });
  // Forms and bodies are flat. Only answers nest, and nothing checks those.
  const flat = fieldsIn(modules).filter((field) => fieldsIn(field).length === 0);
  const fields = [...new Set(flat.map((field) => json(field)))];
  const names = fields.map((_, index) => `field${index}`);
  names.forEach((name, index) => ajv.addSchema(JSON.parse(fields[index]), name));

  return `${requireAsContracts('ajv/dist/standalone')(ajv)}
    const validators = { ${names.map((name, index) => `${json(fields[index])}: ${name}`)} };
    export const validatorFor = (field) => validators[JSON.stringify(field)];`;
}

export const compiledSchemas = {
  name: 'compiled-schemas',
  async setup({ onLoad, onResolve }) {
    const schemaFiles = readdirSync(source, { recursive: true })
      .filter((name) => name.endsWith('.ts') && !/__tests__|test-utils/.test(name))
      .map((name) => join(source, name))
      .filter((file) => readFileSync(file, 'utf8').includes('@sinclair/typebox'));
    const modules = await evaluate(schemaFiles);

    onResolve({ filter: /\?source$/ }, ({ path }) => ({
      path: path.replace(/\?source$/, ''),
      suffix: '?source',
      sideEffects: false,
    }));
    onLoad({ filter: /\.ts$/ }, ({ path, suffix }) => {
      if (suffix || !modules[path]) return undefined;
      return {
        contents: path === validatorFile ? compileValidators(modules) : asData(path, modules[path]),
      };
    });
  },
};
