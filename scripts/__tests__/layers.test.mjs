import assert from 'node:assert/strict';
import { test } from 'node:test';

import { ESLint } from 'eslint';

import { fromRoot, root } from '../lib/run.mjs';

const eslint = new ESLint({ cwd: root, ruleFilter: ({ ruleId }) => /^no-restricted/.test(ruleId) });

const cases = [
  ['mobile', 'screens/filing', '../../application/drafts', true],
  ['mobile', 'screens/filing', '../../navigation/routes', true],
  ['mobile', 'screens/filing', '../../navigation/Tabs', false],
  ['mobile', 'screens/filing', '../../db/drafts', false],
  ['mobile', 'screens', '../device/storage/secrets', false],
  ['mobile', 'components', '../device/ui/calendar', true],
  ['mobile', 'components', '../application', false],
  ['mobile', 'theme', '../device/ui/direction', true],
  ['mobile', 'sync', '../db/requests', false],
  ['mobile', 'device', '../i18n', false],
  ['mobile', 'domain', 'react-native', false],
  ['server', 'http', '../application/submit', true],
  ['server', 'application', '../http/routes', false],
  ['server', 'db', '../sms/kannel', false],
];

async function isAllowed(app, folder, code) {
  const filePath = fromRoot('apps', app, 'src', folder, 'example.ts');
  const [{ errorCount }] = await eslint.lintText(code, { filePath });
  return errorCount === 0;
}

for (const [app, folder, target, allowed] of cases) {
  test(`${app} ${folder} ${allowed ? 'may' : 'may not'} import ${target}`, async () => {
    assert.equal(await isAllowed(app, folder, `import { x } from '${target}';`), allowed);
  });
}

test('only the device layer asks which platform this is', async () => {
  const code = "import { Platform } from 'react-native';";
  assert.equal(await isAllowed('mobile', 'device', code), true);
  assert.equal(await isAllowed('mobile', 'navigation', code), false);
});

test('the app may not use what Hermes lacks, and the server may', async () => {
  const lacking = [
    'a.toSorted()',
    'Object.groupBy(a)',
    'a.b.values().map(f)',
    'crypto.randomUUID()',
  ];
  for (const code of lacking) {
    assert.equal(await isAllowed('mobile', 'device', code), false, code);
    assert.equal(await isAllowed('mobile', 'domain', code), false, code);
    assert.equal(await isAllowed('../data/contracts', '', code), false, code);
    assert.equal(await isAllowed('server', 'db', code), true, code);
  }
  assert.equal(await isAllowed('mobile', 'domain', 'Object.values(a).map(f)'), true);
});
