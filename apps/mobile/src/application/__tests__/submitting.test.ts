import { phone, samplePdf, withStandIn } from '../../test-utils';
import { cutLink, intercept, PULL, silence, SUBMIT, UPLOAD } from '../../test-utils/link';
import { eventually, filledForm, pause, withRunningApp } from '../../test-utils/runningApp';

const standIn = withStandIn();
const app = withRunningApp();

const TEXT = 'They took him at the bakery checkpoint.';
const PAPERS = samplePdf();
let citizen;

const filed = async () => (await standIn.call('/requests', citizen)).items;
const outboxEmpties = () => eventually(() => expect(app.allDrafts()).toEqual([]));
const called = ({ calls }) => eventually(() => expect(calls).not.toEqual([]));

beforeEach(async () => {
  citizen = await standIn.registerCitizen();
  await app.open();
  await app.signIn(citizen);
  await app.type('detainee', filledForm('detainee', TEXT), 'review');
});

test('a double tap files one request, tells of it and leaves the form empty', async () => {
  await Promise.all([1, 2].map(() => app.submitFiling('detainee')));
  await outboxEmpties();
  expect(app.useOutbox.getState().justFiled).toEqual((await filed()).map(({ id }) => id));
  expect(await filed()).toHaveLength(1);
});

test.each([
  ['never arrived', cutLink],
  ['met a full disk', async () => Response.json({ code: 'storageFull' }, { status: 507 })],
  ['lost its reply', (send) => send().then(cutLink)],
])('a request that %s is sent again by itself', async (_, spoil) => {
  intercept(PULL, silence);
  intercept(SUBMIT, (send, { number }) => (number === 1 ? spoil(send) : send()));
  const id = await app.file('detainee');
  expect(await filed()).toMatchObject([{ id }]);
});

test('a session that expires on an upload leaves the request submitted', async () => {
  const uploads = intercept(UPLOAD, async () => {
    uploads.stop();
    await app.submitFiling('detainee');
    return Response.json({ code: 'unauthorized' }, { status: 401 });
  });
  phone.willPick(PAPERS);
  await app.addFiles('detainee', 'documents');
  await eventually(() => expect(app.phase()).toBe('signedOut'));
  await app.signIn(citizen);
  await outboxEmpties();
  expect(await filed()).toHaveLength(1);
});

test('once its body has left, a draft cannot be edited, cancelled or discarded', async () => {
  const submits = intercept(SUBMIT, silence);
  await app.submitFiling('detainee');
  await called(submits);
  phone.goOffline();
  await app.restart();

  await app.cancelFiling('detainee');
  app.editFiling('detainee', { values: {} });
  await app.discardDraft('detainee');
  submits.stop();
  phone.goOnline();
  await outboxEmpties();
  expect(app.requests()).toMatchObject([{ fields: { description: TEXT } }]);
});

describe('while its file is stalled', () => {
  let uploads;

  beforeEach(async () => {
    uploads = intercept(UPLOAD, silence);
    await app.attach('detainee', PAPERS);
    await app.submitFiling('detainee');
    await called(uploads);
  });

  test('the screen stays awake, and the file cannot be removed from under the request', async () => {
    expect(phone.state.awakeTags.size).toBeGreaterThan(0);
    await app.removeFile(app.draftAt('detainee').files[0].id);
    expect(app.draftAt('detainee').files).toHaveLength(1);
  });

  test('Start over files neither it nor the new draft', async () => {
    void app.discardDraft('detainee');
    await app.type('detainee', filledForm('detainee', 'Half ty'));
    uploads.stop();
    await app.restart();
    await app.synced();
    expect(await filed()).toEqual([]);
    expect(app.allDrafts()).toMatchObject([{ queuedAt: null, values: { description: 'Half ty' } }]);
  });

  test('Cancel returns to the draft, which is not filed when the file arrives', async () => {
    await app.cancelFiling('detainee');
    uploads.stop();
    await app.restart();
    await app.uploaded('detainee');
    await app.synced();
    expect(await filed()).toEqual([]);
  });

  test('a Cancel that cannot be saved holds after a restart too', async () => {
    await app.saveAllDrafts();
    phone.state.failing.storageWrites = 1;
    await app.cancelFiling('detainee');
    await app.restart();
    expect(app.allDrafts()).toMatchObject([{ queuedAt: null, values: { description: TEXT } }]);
  });

  test('it outlives a logout, and goes only when its own account is back', async () => {
    await app.logOut();
    uploads.stop();
    const neighbour = await standIn.registerCitizen();
    await app.signIn(neighbour);
    await app.synced();
    expect([app.requests(), await filed()]).toEqual([[], []]);
    await app.logOut();

    await app.signIn(citizen);
    await outboxEmpties();
    expect(app.requests()).toMatchObject([{ attachments: [{ fileName: PAPERS.name }] }]);
  });
});

test('a submitted request’s files go before those of a draft', async () => {
  app.beginFiling('complaint');
  const stalled = intercept(new RegExp(app.draftAt('complaint').id), silence);
  await app.attach('complaint', PAPERS);
  await called(stalled);
  await app.attach('detainee', PAPERS);
  expect(app.request(await app.file('detainee')).attachments).toHaveLength(1);
});

test('a file that the server has dropped is uploaded again', async () => {
  await app.attach('detainee', PAPERS);
  await app.uploaded('detainee');
  const { id } = app.draftAt('detainee').files[0];
  await app.openAccount().api.deleteAttachment(id);
  expect(app.request(await app.file('detainee')).attachments).toMatchObject([{ id }]);
});

test('a refusal returns to the draft, and its cause outlives a restart', async () => {
  for (let open = 0; open < 5; open++) {
    await app.file('detainee');
    await app.type('detainee', filledForm('detainee', TEXT));
  }
  await expect(app.file('detainee')).rejects.toMatchObject({ code: 'openLimit' });
  await app.saveAllDrafts();
  await app.restart();
  expect(app.draftAt('detainee')).toMatchObject({ queuedAt: null, refusal: { code: 'openLimit' } });
});

test('a call that keeps failing is tried less and less often', async () => {
  const { calls } = intercept(SUBMIT, cutLink);
  await app.submitFiling('detainee');
  await pause(2000);
  expect(calls.length).toBeLessThan(4);
  expect(app.job(app.draftAt('detainee').id).failure).toMatchObject({ code: 'offline' });
});
