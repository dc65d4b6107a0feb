import assert from 'node:assert/strict';
import { test } from 'node:test';

import { compiledSchemas } from '../../apps/mobile/config/release/compiledSchemas.mjs';
import { importedNames, trimPackage } from '../../apps/mobile/config/release/trimPackage.mjs';

const names = ['check', 'serviceForms', 'RegisterBody', 'VerifyBody', 'MessageBody'];
const contracts = (plugins) => trimPackage('@complaints/contracts', names, plugins);
const load = (code) => import(`data:text/javascript,${encodeURIComponent(code)}`);

const answers = [
  ...[undefined, null, '', ' ', 7, true, {}, [], ['x', 'x'], Array(11).fill('x')],
  ...['de', 'child', 'employee', 'ar', '2013', '2007-03-27', '2099-01-01', '١٢٣٤٥٦'],
  ...['00963 944 567 890', 'كلمةسرية١٢', '😢'.repeat(200), '😢'.repeat(201), 'x'.repeat(3001)],
];

function verdicts({ check, serviceForms, ...bodies }) {
  const context = { today: '2027-01-06', isDepartment: (id) => id === 'de' };
  return Object.values({ ...serviceForms, ...bodies }).flatMap((schema) =>
    answers.map((answer) => {
      const input = Object.keys(schema.properties).map((name) => [name, answer]);
      return check(schema, Object.fromEntries(input), context);
    })
  );
}

test('compiled schemas give the verdicts of the source, without TypeBox or ajv', async () => {
  const compiled = await contracts([compiledSchemas]);
  assert.ok(!/typebox|ajv\/dist\/(?!runtime)/.test(compiled));
  assert.deepEqual(verdicts(await load(compiled)), verdicts(await load(await contracts([]))));
});

test('only the values that the app imports are kept', () => {
  const sources = [
    "import { other } from 'elsewhere';\nimport {\n  a,\n  type B,\n  c as d,\n} from 'lib';",
    "import type * as types from 'lib';\nexport { a, e } from 'lib';",
  ];
  assert.deepEqual(importedNames('lib', sources), ['a', 'c', 'e']);
  assert.throws(() => importedNames('lib', ["import * as all from 'lib';"]), /by name/);
});
