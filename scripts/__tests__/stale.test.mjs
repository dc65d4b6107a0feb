import assert from 'node:assert/strict';
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';

import { whenStale } from '../lib/stale.mjs';

test('a build runs again only after a source has changed, or after it failed', (t) => {
  const folder = mkdtempSync(join(tmpdir(), 'stale-'));
  t.after(() => rmSync(folder, { recursive: true }));
  const target = { sources: [`${folder}/`], stamp: join(folder, 'dist/.sources') };
  const build = t.mock.fn();
  mkdirSync(join(folder, 'src/__tests__'), { recursive: true });
  writeFileSync(join(folder, 'src/a.ts'), 'one');

  whenStale(target, build);
  writeFileSync(join(folder, 'src/__tests__/a.test.ts'), 'not a source');
  whenStale(target, build);
  assert.equal(build.mock.callCount(), 1);

  writeFileSync(join(folder, 'src/a.ts'), 'two');
  assert.throws(() => whenStale(target, () => assert.fail()));
  whenStale(target, build);
  assert.equal(build.mock.callCount(), 2);
});
