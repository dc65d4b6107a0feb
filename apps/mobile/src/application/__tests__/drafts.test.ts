import { phone, samplePdf, STAND_IN_CODE, withStandIn } from '../../test-utils';
import { eventually, filledForm, withRunningApp } from '../../test-utils/runningApp';

const standIn = withStandIn();
const app = withRunningApp();

const TEXT = 'They took him at the bakery checkpoint. أخذوه من الحاجز';
const PASSPORT = samplePdf({ name: 'جواز السفر (١).PDF' });
let citizen;

const expireSession = () =>
  standIn.call('/auth/logout', { token: app.openAccount().token, body: {} });
const filed = async () => (await standIn.call('/requests', citizen)).items;

async function writeInquiry() {
  await app.type('detainee', filledForm('detainee', TEXT), 'attachments');
  await app.attach('detainee', PASSPORT);
  await app.runUploads();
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
  expect(app.draftAt('detainee').frozenBody).toBeNull();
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
  expect(app.useRequests.getState().items).toEqual([]);
  await app.logOut();

  await app.signIn(citizen);
  expectInquiryBack();
  const { id } = app.draftAt('detainee').files[0];
  expect(await app.openAccount().drafts.readFile(id)).toEqual(PASSPORT.bytes);
});

test('when the session expires on the second upload, the text and both files are kept', async () => {
  await writeInquiry();
  const send = fetch;
  globalThis.fetch = async (url, options) => {
    if (url.endsWith('/attachments')) {
      globalThis.fetch = send;
      await expireSession();
    }
    return send(url, options);
  };
  await app.attach('detainee', samplePdf());
  await eventually(() => expect(app.useSession.getState().notice).toBe('expired'));

  await app.signIn(citizen);
  const request = await standIn.reviewer.read(await app.submitFiling('detainee'));
  expect(request.fields.description).toBe(TEXT);
  expect(request.attachments.map((file) => file.fileName)).toEqual([PASSPORT.name, 'papers.pdf']);
});

test('the raw stores hold nothing personal', async () => {
  await app.type('travelBan', filledForm('travelBan', TEXT));
  const { refNo } = await standIn.reviewer.read(await app.submitFiling('travelBan'));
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

test('a double tap files one request and leaves the form empty', async () => {
  await writeInquiry();
  const [first, second] = await Promise.all([1, 2].map(() => app.submitFiling('detainee')));
  expect(second).toBe(first);
  expect(await filed()).toHaveLength(1);
  await app.restart();
  expect(app.allDrafts()).toEqual([]);
});

test('after a lost reply and a restart, the draft is frozen and files once', async () => {
  await writeInquiry();
  const send = fetch;
  globalThis.fetch = async (url, options) => {
    const reply = await send(url, options);
    if (options?.method === 'POST') throw new TypeError('Network request failed');
    return reply;
  };
  await expect(app.submitFiling('detainee')).rejects.toMatchObject({ code: 'offline' });
  globalThis.fetch = send;
  phone.goOffline();
  await app.restart();

  app.editFiling('detainee', { values: {} });
  const { values, requestId } = app.draftAt('detainee');
  expect(values.description).toBe(TEXT);

  // Once the list shows that it arrived, the user has nothing left to do.
  phone.goOnline();
  await eventually(() => expect(app.allDrafts()).toEqual([]));
  expect(await filed()).toMatchObject([{ id: requestId }]);
});

test('a file that the server has dropped is uploaded again', async () => {
  await writeInquiry();
  const { id } = app.draftAt('detainee').files[0];
  await app.openAccount().api.deleteAttachment(id);
  const request = await standIn.reviewer.read(await app.submitFiling('detainee'));
  expect(request.attachments).toMatchObject([{ id }]);
});

test('each bad file has its own refusal and spares the good one (acceptance check 4)', async () => {
  app.beginFiling('complaint');
  const { refused } = await app.attach(
    'complaint',
    samplePdf({ sizeBytes: 12 * 1024 * 1024 }),
    { name: 'empty.pdf', bytes: new Uint8Array() },
    { name: 'notes.pdf', bytes: new Uint8Array(9) },
    { name: 'gone.pdf', bytes: null },
    PASSPORT
  );
  const refusals = refused.map(({ refusal }) => refusal);
  expect(refusals).toEqual(['tooLarge', 'empty', 'wrongType', 'unreadable']);
  expect(app.draftAt('complaint').files).toMatchObject([{ fileName: PASSPORT.name }]);
});

test('deleting the account erases its drafts, files and key', async () => {
  await writeInquiry();
  await app.askDeletion();
  await app.verifyCode(STAND_IN_CODE);

  const { asyncStorage, files, keychain } = phone.state;
  const names = [...asyncStorage.keys(), ...files.keys(), ...keychain.keys()];
  expect(names.filter((name) => name.includes(citizen.user.id))).toEqual([]);
  expect(app.useSession.getState()).toMatchObject({ phase: 'signedOut', notice: 'deleted' });
});

test('a deletion code that never arrived does not erase drafts at a later 401', async () => {
  await writeInquiry();
  await app.askDeletion();
  const reachingFetch = globalThis.fetch;
  globalThis.fetch = () => Promise.reject(new TypeError('Network request failed'));
  await expect(app.verifyCode(STAND_IN_CODE)).rejects.toMatchObject({ code: 'offline' });
  globalThis.fetch = reachingFetch;

  const later = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 6 * 60_000);
  await app.refreshProfile();
  later.mockRestore();
  await expireSession();
  await eventually(() => expect(app.phase()).toBe('signedOut'));
  await app.signIn(citizen);
  expectInquiryBack();
});
