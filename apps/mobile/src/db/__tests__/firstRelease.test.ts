// firstRelease.json is a fake phone's storage as the first release left it, for a made-up account.
// Never make it again: every later release must open it. A new format gets a fixture of its own.
import { phone, samplePdf, withStandIn } from '../../test-utils';
import { withRunningApp } from '../../test-utils/runningApp';
import stored from './firstRelease.json';

withStandIn();
const app = withRunningApp();

function restorePhone() {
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

test('all that the first release stored opens, with no network', async () => {
  restorePhone();
  phone.goOffline();
  await app.open();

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
  expect(app.readFiling(inquiry).ok).toBe(true);
  const { copies, drafts } = app.openAccount();
  expect(await drafts.readFile(inquiry.files[0].id)).toEqual(samplePdf({ sizeBytes: 64 }).bytes);

  const { items } = app.useRequests.getState();
  expect(items).toMatchObject([{ type: 'complaint', status: 'underReview' }]);
  const requestId = items[0].id;
  expect(await copies.read(`request/${requestId}`)).toMatchObject({
    fields: { description: 'Nobody answered at the counter.' },
  });
  expect(await copies.read(`chat/${requestId}`)).toMatchObject({
    items: [{ body: 'Which counter was it?' }],
  });
  expect(app.allDrafts()).toContainEqual(
    expect.objectContaining({ requestId, text: 'The second one' })
  );
  expect(app.useNotifications.getState().items).toMatchObject([{ requestId }, { requestId }]);
});
