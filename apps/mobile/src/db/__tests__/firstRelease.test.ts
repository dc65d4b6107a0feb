// firstRelease.json is a fake phone's storage as the first release left it, for a made-up account.
// Never make it again: every later release must open it. A new format gets a fixture of its own.
import { phone, samplePdf, withStandIn } from '../../test-utils';
import { eventually, withRunningApp } from '../../test-utils/runningApp';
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

test.each([1, 2])(
  'all that the first release stored opens offline, at launch %i',
  async (launch) => {
    restorePhone();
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
