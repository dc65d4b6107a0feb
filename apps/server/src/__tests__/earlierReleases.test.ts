import { randomUUID } from 'node:crypto';
import { cpSync, mkdirSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { expect, onTestFinished, test, vi } from 'vitest';

import { citizen, ok } from '../test-utils/client';
import { tempFolder } from '../test-utils/folders';
import { forms, png } from '../test-utils/samples';
import { realServer } from '../test-utils/servers';

// Each release keeps a folder of made-up data here, which every later release must open.
// Add one with: RECORD_RELEASE=<version> npx vitest run earlierReleases
const fixtures = join(import.meta.dirname, '../../fixtures');
const DATA_KEY = Buffer.from('a key for made-up test data only').toString('base64');

async function record(folder) {
  mkdirSync(folder);
  const { signUp, staff, stop } = await realServer({ DATA_DIR: join(folder, 'data'), DATA_KEY });
  const owner = await signUp({ fullName: 'ليلى حداد', nationalId: '01020304050', locale: 'ar' });
  const paths = ['/account', '/requests', '/notifications'];
  let file;
  for (const type of Object.keys(forms)) {
    const id = randomUUID();
    file = await ok(owner.upload(id, { fileName: 'صورة.png', bytes: png }));
    await ok(owner.submit({ id, type, attachmentIds: [file.id] }));
    await ok(staff.assign(id));
    await ok(staff.say(id, 'Please send more.'));
    await ok(staff.move(id, type === 'complaint' ? 'resolved' : 'needsInfo'));
    paths.push(`/requests/${id}`, `/requests/${id}/messages`);
  }
  const answers = {};
  for (const path of paths) answers[path] = await ok(owner.get(path));
  await stop();
  rmSync(join(folder, 'data/lock'));
  const account = { token: owner.token, user: owner.user };
  const expected = { at: new Date(), account, fileId: file.id, answers };
  writeFileSync(join(folder, 'expected.json'), JSON.stringify(expected, null, 2));
}

test('the data folder of every release still opens and reads the same', async () => {
  if (process.env.RECORD_RELEASE) await record(join(fixtures, process.env.RECORD_RELEASE));
  onTestFinished(() => void vi.useRealTimers());
  expect(readdirSync(fixtures)).toContain('0.1.0');

  for (const release of readdirSync(fixtures)) {
    const expected = JSON.parse(readFileSync(join(fixtures, release, 'expected.json'), 'utf8'));
    const DATA_DIR = tempFolder();
    cpSync(join(fixtures, release, 'data'), DATA_DIR, { recursive: true });
    vi.useFakeTimers({ toFake: ['Date'], now: new Date(expected.at) });
    const { url, logIn } = await realServer({ DATA_DIR, DATA_KEY });
    const owner = citizen(url, expected.account);

    for (const [path, answer] of Object.entries(expected.answers)) {
      expect(await ok(owner.get(path))).toMatchObject(answer);
    }
    expect(await ok(owner.get(`/attachments/${expected.fileId}`))).toEqual(png);
    expect((await ok((await logIn(owner.user.phone)).submit())).refNo).toMatch(/-000004$/);
  }
});
