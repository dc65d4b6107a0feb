import { phone, samplePdf, withStandIn } from '../../test-utils';
import { eventually, filledForm, withRunningApp } from '../../test-utils/runningApp';

const standIn = withStandIn();
const app = withRunningApp();

const PAPERS = samplePdf({ sizeBytes: 20_000 });
let citizen;

const filed = async () => (await standIn.call('/requests', citizen)).items;
const submitted = async () => standIn.reviewer.read(await app.file('detainee'));

beforeEach(async () => {
  citizen = await standIn.registerCitizen();
  await app.open();
  await app.signIn(citizen);
  await app.type('detainee', filledForm('detainee', 'Taken in June.'), 'review');
});

describe('a nearly full disk', () => {
  test('refuses a file that it can keep only part of', async () => {
    phone.state.roomPerFile = 5000;
    expect(await app.attach('detainee', PAPERS)).toEqual([[PAPERS.name, 'notSaved']]);
    expect(app.draftAt('detainee').files).toEqual([]);
  });

  test('leaves the draft open to change when Submit cannot save it', async () => {
    phone.state.failing.storageWrites = 1;
    await expect(submitted()).rejects.toMatchObject({ code: 'phoneStorage' });
    expect(app.draftAt('detainee').queuedAt).toBeNull();
    expect(await filed()).toEqual([]);
  });

  test('gets back the room of a file that is removed', async () => {
    await app.attach('detainee', PAPERS);
    await app.uploaded('detainee');
    const [{ id }] = app.draftAt('detainee').files;
    phone.state.failing.storageWrites = Infinity;
    await app.removeFile(id);
    expect([...phone.state.files.keys()].join()).not.toContain(id);
  });

  test('still shows a submitted request after a restart, if it could not store the answer', async () => {
    await app.synced();
    const { syncedAt } = app.useTracking.getState();
    const [database] = phone.state.databases.values();
    database.exec(
      "CREATE TRIGGER full BEFORE INSERT ON change_log BEGIN SELECT RAISE(ABORT, 'full'); END"
    );
    const id = await app.file('detainee');
    await app.synced();
    phone.goOffline();
    await app.restart();
    expect(app.allDrafts()).toMatchObject([{ id, dispatched: true }]);
    expect(app.useTracking.getState().syncedAt).toBe(syncedAt);
  });

  test('is reported until the draft that it refused is saved', async () => {
    phone.state.failing.storageWrites = 1;
    app.editFiling('detainee', { step: 'details' });
    await eventually(() => expect(app.useOutbox.getState().unsaved).toHaveLength(1));
    await app.saveAllDrafts();
    expect(app.useOutbox.getState().unsaved).toEqual([]);
  });
});

test('a file that both the phone and the server have lost can be removed', async () => {
  await app.attach('detainee', PAPERS);
  await app.uploaded('detainee');
  const [{ id }] = app.draftAt('detainee').files;
  await app.openAccount().api.deleteAttachment(id);
  await app.openAccount().storage.drafts.deleteFile(id);
  await expect(submitted()).rejects.toMatchObject({ code: 'fileLost' });

  await app.removeFile(id);
  expect(app.draftAt('detainee').refusal).toBeNull();
  expect((await submitted()).attachments).toEqual([]);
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

test('getting past one damaged draft keeps the others', async () => {
  await app.type('complaint', { description: 'Half a' });
  const { id } = app.draftAt('complaint');
  await app.kill();
  phone.state.asyncStorage.set(`draft/${citizen.user.id}/${id}`, 'A'.repeat(80));
  await app.open();
  await app.eraseUnreadableData();
  expect(app.allDrafts()).toMatchObject([{ service: 'detainee' }]);
});

test('a page that could not be stored is not skipped by the next', async () => {
  const requestId = await app.file('detainee');
  await standIn.reviewer.assign(requestId, 'prisons');
  await app.synced();
  const [database] = phone.state.databases.values();
  database.pragma('query_only = on');
  await standIn.reviewer.sendMessage(requestId, 'One');
  await app.synced();
  database.pragma('query_only = off');
  await standIn.reviewer.sendMessage(requestId, 'Two');
  await app.synced();

  phone.goOffline();
  await app.restart();
  expect(app.request(requestId).messages).toMatchObject([{ body: 'One' }, { body: 'Two' }]);
});
