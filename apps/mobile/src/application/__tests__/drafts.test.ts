import { phone, samplePdf, STAND_IN_CODE, withStandIn } from '../../test-utils';
import { intercept, UPLOAD } from '../../test-utils/link';
import { eventually, filledForm, withRunningApp } from '../../test-utils/runningApp';

const standIn = withStandIn();
const app = withRunningApp();

const TEXT = 'They took him at the bakery checkpoint. أخذوه من الحاجز';
const PASSPORT = samplePdf({ name: 'جواز السفر (١).PDF' });
let citizen;

const expireSession = () =>
  standIn.call('/auth/logout', { token: app.openAccount().token, body: {} });

async function writeInquiry() {
  await app.type('detainee', filledForm('detainee', TEXT), 'attachments');
  await app.attach('detainee', PASSPORT);
  await app.uploaded('detainee');
}

function expectInquiryBack() {
  expect(app.draftAt('detainee')).toMatchObject({
    step: 'attachments',
    values: filledForm('detainee', TEXT),
    files: [{ fileName: PASSPORT.name }],
  });
}

beforeEach(async () => {
  citizen = await standIn.registerCitizen();
  await app.open();
  await app.signIn(citizen);
});

test('after a power cut, two half-written drafts return, each at its step', async () => {
  await app.type('complaint', { description: 'Half a' });
  await writeInquiry();
  phone.goOffline();
  await app.restart();

  expect(app.draftAt('complaint')).toMatchObject({
    step: 'details',
    values: { description: 'Half a' },
  });
  expectInquiryBack();
  await expect(app.submitFiling('detainee')).rejects.toMatchObject({ code: 'offline' });
  expect(app.draftAt('detainee').queuedAt).toBeNull();
});

test('a draft outlives an offline logout, and a second account sees none of it', async () => {
  await writeInquiry();
  phone.goOffline();
  await app.logOut();
  expect(app.allDrafts()).toEqual([]);
  phone.goOnline();

  await app.signIn(await standIn.registerCitizen({ fullName: 'Omar Saleh' }));
  await app.restart();
  expect(app.allDrafts()).toEqual([]);
  expect(app.requests()).toEqual([]);
  await app.logOut();

  await app.signIn(citizen);
  expectInquiryBack();
  const { id } = app.draftAt('detainee').files[0];
  expect(await app.openAccount().storage.drafts.readFile(id)).toEqual(PASSPORT.bytes);
});

test('when the session expires on the second upload, the text and both files are kept', async () => {
  await writeInquiry();
  const uploads = intercept(UPLOAD, async (send) => {
    uploads.stop();
    await expireSession();
    return send();
  });
  phone.willPick(samplePdf({ sizeBytes: 3000 }));
  await app.addFiles('detainee', 'documents');
  await eventually(() => expect(app.phase()).toBe('signedOut'));

  await app.signIn(citizen);
  const request = await standIn.reviewer.read(await app.file('detainee'));
  expect(request.fields.description).toBe(TEXT);
  expect(request.attachments.map((file) => file.fileName)).toEqual([PASSPORT.name, 'papers.pdf']);
});

test('the raw stores hold nothing personal', async () => {
  await app.type('travelBan', filledForm('travelBan', TEXT));
  await app.attach('travelBan', PASSPORT);
  const { refNo } = await standIn.reviewer.read(await app.file('travelBan'));
  await writeInquiry();
  const { token } = app.openAccount();
  await app.kill();

  const raw = phone.rawStorage();
  expect(raw).toContain('draft/');
  const typed = [
    'bakery checkpoint',
    'الحاجز',
    'Maryam',
    'يوسف',
    'N0012345',
    PASSPORT.name,
    '%PDF-1',
  ];
  const known = [citizen.fullName, citizen.phone, citizen.password, token, refNo];
  const secrets = [...typed, ...known, 'detainee', 'travelBan'];
  expect(secrets.filter((secret) => raw.includes(secret))).toEqual([]);
});

const storedForCitizen = () => {
  const { asyncStorage, files, keychain } = phone.state;
  const names = [...asyncStorage.keys(), ...files.keys(), ...keychain.keys()];
  return names.filter((name) => name.includes(citizen.user.id));
};

test.each(['open', 'closed'])(
  'a deletion on another phone erases the drafts, files and key here, with the app %s',
  async (state) => {
    await writeInquiry();
    expect(storedForCitizen()).not.toEqual([]);
    if (state === 'closed') await app.kill();
    const { challengeId } = await standIn.call('/account/deletion', { ...citizen, body: {} });
    await standIn.call('/auth/otp/verify', { body: { challengeId, code: STAND_IN_CODE } });
    if (state === 'closed') await app.open();

    await eventually(() => expect(storedForCitizen()).toEqual([]));
    expect(app.phase()).toBe('signedOut');
  }
);

test('an offline logout ends the session on the server once there is a link', async () => {
  const { token } = app.openAccount();
  phone.goOffline();
  await app.logOut();
  await app.restart();
  expect(app.phase()).toBe('signedOut');
  await standIn.call('/account', { token });

  phone.goOnline();
  await eventually(() => expect(standIn.call('/account', { token })).rejects.toThrow('401'));
  await eventually(() => expect(JSON.stringify([...phone.state.keychain])).not.toContain(token));
});
