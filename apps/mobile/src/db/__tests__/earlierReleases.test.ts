// Each JSON file here is a fake phone's storage as a release left it, for a made-up account.
// Never make one again: every later release must open it.
import { writeFileSync } from 'node:fs';

import { version } from '../../../package.json';
import { phone, samplePdf, withStandIn } from '../../test-utils';
import { intercept, silence, UPLOAD } from '../../test-utils/link';
import { eventually, filledForm, withRunningApp } from '../../test-utils/runningApp';

const standIn = withStandIn();
const app = withRunningApp();

function restorePhone(stored) {
  const Sqlite = outsideJest.require('better-sqlite3');
  const bytesOf = (base64) => Buffer.from(base64, 'base64');
  const mapOf = (entries, read = (value) => value) =>
    new Map(Object.entries(entries).map(([name, value]) => [name, read(value)]));
  Object.assign(phone.state, {
    keychain: mapOf(stored.keychain),
    asyncStorage: mapOf(stored.asyncStorage),
    folders: new Set(stored.folders),
    files: mapOf(stored.files, (file) => new Uint8Array(bytesOf(file))),
    databases: mapOf(stored.databases, (image) => new Sqlite(bytesOf(image))),
  });
}

test.each([1, 2])(
  'all that the first release stored opens offline, at launch %i',
  async (launch) => {
    restorePhone(require('./firstRelease.json'));
    phone.goOffline();
    await app.open();
    if (launch === 2) {
      await eventually(() => expect(phone.rawStorage()).not.toContain('chat/'));
      await app.restart();
    }

    expect(app.phase()).toBe('signedIn');
    expect(app.useProfile.getState().user.fullName).toBe('Samira Haddad');
    const { usePreferences } = require('../../application/preferences');
    expect(usePreferences.getState()).toMatchObject({ language: 'en', appearance: 'dark' });

    const inquiry = app.draftAt('detainee');
    expect(inquiry).toMatchObject({
      step: 'attachments',
      values: {
        fullName: 'يوسف الحداد',
        dateOfBirth: { day: '27', month: '3', year: '2007' },
        description: 'أخذوه من الحاجز',
      },
      files: [{ fileName: 'passport.pdf' }],
    });
    // Only the link stands in the way, so the answers are valid.
    await expect(app.submitFiling('detainee')).rejects.toMatchObject({ code: 'offline' });
    const { drafts } = app.openAccount().storage;
    expect(await drafts.readFile(inquiry.files[0].id)).toEqual(samplePdf({ sizeBytes: 64 }).bytes);

    const [request, ...others] = app.requests();
    expect(others).toEqual([]);
    expect(request).toMatchObject({
      type: 'complaint',
      status: 'underReview',
      fields: { description: 'Nobody answered at the counter.' },
      messages: [{ body: 'Which counter was it?' }],
      notifications: [{ kind: 'status' }, { kind: 'message' }],
    });
    expect(app.useTracking.getState().syncedAt).toEqual(expect.any(String));
    expect(app.allDrafts()).toContainEqual(
      expect.objectContaining({ requestId: request.id, text: 'The second one' })
    );
  }
);

const [SENT, UNSENT] = [64, 96].map((sizeBytes) => samplePdf({ sizeBytes }));

test('all that 0.2.0 stored opens offline', async () => {
  restorePhone(require('./0.2.0.json'));
  phone.goOffline();
  await app.open();

  expect(app.useProfile.getState().user.fullName).toBe('Samira Haddad');
  expect(app.requests()).toMatchObject([
    {
      status: 'underReview',
      fields: { description: 'Nobody answered at the counter.' },
      messages: [{ body: 'Which counter was it?' }],
      notifications: [{ read: false }, { read: true }],
    },
  ]);
  expect(app.useOutbox.getState().readMarks).toMatchObject([{ kind: 'message' }]);
  expect(app.allDrafts()).toContainEqual(expect.objectContaining({ text: 'The second one' }));
  const inquiry = app.draftAt('detainee');
  expect(inquiry).toMatchObject({
    queuedAt: expect.any(String),
    fields: { description: 'أخذوه من الحاجز' },
  });
  const { drafts, files } = app.openAccount().storage;
  expect(await drafts.readFile(inquiry.files[0].id)).toEqual(UNSENT.bytes);
  expect(await files.read(app.requests()[0].attachments[0].id)).toEqual(SENT.bytes);
});

if (process.env.RECORD_FIXTURE && process.env.EXPO_OS === 'android') {
  test('this release’s fixture is recorded', async () => {
    await app.open();
    await app.signIn(await standIn.registerCitizen());
    await app.type('complaint', filledForm('complaint', 'Nobody answered at the counter.'));
    await app.attach('complaint', SENT);
    const id = await app.file('complaint');
    await standIn.reviewer.assign(id, 'traffic');
    const { sentAt } = await standIn.reviewer.sendMessage(id, 'Which counter was it?');
    await app.synced();

    for (const calls of [UPLOAD, /read$/]) intercept(calls, silence);
    app.markRead(id, 'message', sentAt);
    app.write(id, 'The second one');
    await app.type('detainee', filledForm('detainee', 'أخذوه من الحاجز'));
    await app.attach('detainee', UNSENT);
    await app.submitFiling('detainee');
    await app.synced();
    await app.kill();

    const { keychain, asyncStorage, folders, files, databases } = phone.state;
    const base64 = (bytes) => Buffer.from(bytes).toString('base64');
    const objectOf = (map, write = (value) => value) =>
      Object.fromEntries([...map].map(([name, value]) => [name, write(value)]));
    const stored = {
      keychain: objectOf(keychain),
      asyncStorage: objectOf(asyncStorage),
      folders: [...folders],
      files: objectOf(files, base64),
      databases: objectOf(databases, (database) => base64(database.serialize())),
    };
    writeFileSync(`${__dirname}/${version}.json`, JSON.stringify(stored), { flag: 'wx' });
  });
}
