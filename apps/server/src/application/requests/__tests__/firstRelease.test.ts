import { cpSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import Sqlite from 'better-sqlite3';
import { expect, onTestFinished, test, vi } from 'vitest';

import { citizen, ok, phoneCopy, serverRows } from '../../../test-utils/client';
import { tempFolder } from '../../../test-utils/folders';
import { realServer } from '../../../test-utils/servers';

const fixture = join(import.meta.dirname, '../../../../fixtures/0.1.0');
const DATA_KEY = Buffer.from('a key for made-up test data only').toString('base64');

/** Serves what release 0.1.0 stored, after running `statement` on it. */
async function upgraded(statement = '') {
  const { at, account } = JSON.parse(readFileSync(join(fixture, 'expected.json'), 'utf8'));
  const DATA_DIR = tempFolder();
  cpSync(join(fixture, 'data'), DATA_DIR, { recursive: true });
  new Sqlite(join(DATA_DIR, 'database.sqlite')).exec(statement).close();
  vi.useFakeTimers({ toFake: ['Date'], now: new Date(at) });
  onTestFinished(() => void vi.useRealTimers());
  const { url, staff } = await realServer({ DATA_DIR, DATA_KEY });
  return { staff, owner: citizen(url, account) };
}

test('all that release 0.1.0 stored is in the change feed', async () => {
  const { owner } = await upgraded();
  const copy = phoneCopy();

  await copy.pull(owner);

  expect(Object.keys(copy.rows.notifications)).toHaveLength(9);
  expect(copy.rows).toEqual(await serverRows(owner));
});

test("a citizen's reply that waited before the upgrade is in the reviewers' list", async () => {
  const { staff } = await upgraded(`
    insert into messages
    select type, id, 'citizen', '', iif(type = 'complaint', '2999', '1999'), null from requests
  `);

  const { items } = await ok(staff.get('/admin/requests?citizenWroteLast=true'));

  expect(items).toMatchObject([{ type: 'complaint' }]);
});
