import { phone, samplePdf, withStandIn } from '../../test-utils';
import { eventually, filledForm, pause, withRunningApp } from '../../test-utils/runningApp';

const standIn = withStandIn();
const app = withRunningApp();

const PAPERS = samplePdf({ sizeBytes: 20_000 });
let citizen;

const filed = async () => (await standIn.call('/requests', citizen)).items;
const submitted = async () => standIn.reviewer.read(await app.submitFiling('detainee'));

beforeEach(async () => {
  citizen = await standIn.registerCitizen();
  await app.open();
  await app.signIn(citizen);
  await app.type('detainee', filledForm('detainee', 'Taken in June.'), 'review');
});

describe('a nearly full disk', () => {
  test('refuses a file that it can keep only part of', async () => {
    phone.state.roomPerFile = 5000;
    expect((await app.attach('detainee', PAPERS)).refused).toMatchObject([{ refusal: 'notSaved' }]);
    expect(app.draftAt('detainee').files).toEqual([]);
  });

  test('never sends part of a file, and is not taken for a lost link', async () => {
    phone.goOffline();
    await app.attach('detainee', PAPERS);
    await app.runUploads();
    phone.state.roomPerFile = 5000;
    phone.goOnline();
    await expect(submitted()).rejects.toMatchObject({ code: 'phoneStorage' });
    expect(app.useConnection.getState().online).toBe(true);

    phone.state.roomPerFile = Infinity;
    expect((await submitted()).attachments).toMatchObject([{ sizeBytes: PAPERS.bytes.length }]);
  });

  test('leaves the draft open to change when Submit cannot save it', async () => {
    phone.state.failing.storageWrites = 1;
    await expect(submitted()).rejects.toMatchObject({ code: 'phoneStorage' });
    expect(app.draftAt('detainee').frozenBody).toBeNull();
    expect(await filed()).toEqual([]);
  });

  test('is reported until the draft that it refused is saved', async () => {
    phone.state.failing.storageWrites = 1;
    app.editFiling('detainee', { step: 'details' });
    app.beginFiling('complaint');
    await app.saveDraft(app.draftAt('complaint'));
    expect(app.useDrafts.getState().unsaved).toEqual(['detainee']);
    await app.saveAllDrafts();
    expect(app.useDrafts.getState().unsaved).toEqual([]);
  });
});

test('a file that both the phone and the server have lost can be removed', async () => {
  await app.attach('detainee', PAPERS);
  await app.runUploads();
  const [{ id }] = app.draftAt('detainee').files;
  await app.openAccount().api.deleteAttachment(id);
  await app.openAccount().drafts.deleteFile(id);
  await expect(submitted()).rejects.toMatchObject({ code: 'fileLost' });

  await app.removeFile('detainee', id);
  expect((await submitted()).attachments).toEqual([]);
});

test('a file refused after Submit was pressed stops the submission once', async () => {
  const attaching = app.attach('detainee', PAPERS, { name: 'a.txt', bytes: new Uint8Array(9) });
  while (app.picksOf('detainee').preparing === 0) await Promise.resolve();
  await expect(submitted()).rejects.toMatchObject({ code: 'fileLeftOut' });
  expect((await attaching).refused).toMatchObject([{ fileName: 'a.txt' }]);

  expect((await submitted()).attachments).toHaveLength(1);
  expect(app.picksOf('detainee').refused).toEqual([]);
});

test('an upload whose reply was lost is not sent again, even after a restart', async () => {
  const send = fetch;
  let uploads = 0;
  globalThis.fetch = async (url, options) => {
    const reply = await send(url, options);
    return url.endsWith('/attachments') && ++uploads ? new Promise(() => {}) : reply;
  };
  await app.attach('detainee', PAPERS);
  await eventually(() => expect(uploads).toBe(1));
  await app.restart();

  expect((await submitted()).attachments).toHaveLength(1);
  expect(uploads).toBe(1);
});

test('getting past a damaged stored copy keeps the drafts', async () => {
  await eventually(() => expect(phone.rawStorage()).toContain(`${citizen.user.id}user`));
  await app.kill();
  const [database] = phone.state.databases.values();
  database.exec("UPDATE account_copies SET sealed = 'AAAA' || sealed");
  await app.open();
  expect(app.phase()).toBe('unreadable');

  await app.eraseUnreadableData();
  expect(app.phase()).toBe('signedIn');
  expect(app.draftAt('detainee').values.description).toBe('Taken in June.');
});

test('one call that keeps failing does not set the others off in a loop', async () => {
  const send = fetch;
  let failures = 0;
  globalThis.fetch = async (url, options) => {
    if (!url.endsWith('/notifications')) return pause(20).then(() => send(url, options));
    failures++;
    throw new TypeError('Network request failed');
  };
  phone.toForeground();
  await pause(600);
  expect(failures).toBeGreaterThan(0);
  expect(failures).toBeLessThan(5);
});
