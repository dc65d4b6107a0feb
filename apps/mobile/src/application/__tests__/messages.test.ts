import { phone, samplePdf, withStandIn } from '../../test-utils';
import { intercept, PULL, silence, UPLOAD } from '../../test-utils/link';
import { eventually, filledForm, withRunningApp } from '../../test-utils/runningApp';

const standIn = withStandIn({ CALLS_PER_MINUTE: '600' });
const app = withRunningApp();

const TEXT = 'Here is the receipt number. هذا رقم الإيصال';
let requestId;

const unsent = () => app.allDrafts().filter(({ queuedAt }) => queuedAt);

async function expectSent(...bodies) {
  await eventually(() => expect(unsent()).toEqual([]));
  const expected = bodies.map((body) => ({ body }));
  expect((await standIn.reviewer.read(requestId)).messages).toMatchObject(expected);
  expect(app.request(requestId).messages).toMatchObject(expected);
}

async function sendWithStalledFile() {
  const uploads = intercept(UPLOAD, silence);
  const id = app.write(requestId, TEXT);
  phone.willPick(samplePdf());
  await Promise.all([app.addFiles(id, 'documents'), app.sendMessage(id)]);
  await eventually(() => expect(uploads.calls).toHaveLength(1));
  return { id, uploads };
}

beforeEach(async () => {
  await app.open();
  await app.signIn(await standIn.registerCitizen());
  await app.type('complaint', filledForm('complaint', 'Nobody answered at the counter.'));
  requestId = await app.file('complaint');
  await standIn.reviewer.assign(requestId, 'traffic');
  await app.synced();
});

test('Send does not start offline, and the text stays in the box', async () => {
  const id = app.write(requestId, TEXT);
  phone.goOffline();
  await expect(app.sendMessage(id)).rejects.toMatchObject({ code: 'offline' });
  expect(app.allDrafts()).toMatchObject([{ text: TEXT, queuedAt: null }]);
});

test('a message accepted as the link dropped goes by itself after a restart, once', async () => {
  const id = app.write(requestId, TEXT);
  const taps = Promise.all([app.sendMessage(id), app.sendMessage(id)]);
  phone.goOffline();
  await taps;
  await app.restart();
  phone.goOnline();
  await expectSent(TEXT);
});

test('a message whose acknowledgement was lost shows as sent', async () => {
  const { socket } = app.openAccount();
  const { send } = socket;
  jest.spyOn(socket, 'send').mockImplementation((body) => send(body).then(silence));
  await app.sendMessage(app.write(requestId, TEXT));
  await expectSent(TEXT);
});

test('words typed after Send start a new message, which keeps its place in line', async () => {
  const { id, uploads } = await sendWithStalledFile();
  app.editMessage(id, 'Too late');
  await app.sendMessage(app.write(requestId, 'And one more thing'));
  uploads.stop();
  await app.restart();
  await expectSent(TEXT, 'And one more thing');
});

test('a text does not wait behind another request’s upload', async () => {
  intercept(UPLOAD, silence);
  await app.type('detainee', filledForm('detainee', 'Taken in June.'));
  await app.attach('detainee', samplePdf());
  await app.submitFiling('detainee');
  await app.sendMessage(app.write(requestId, TEXT));
  await eventually(() => expect(app.request(requestId).messages).toMatchObject([{ body: TEXT }]));
});

test('Cancel returns a message to the box, with what was typed since', async () => {
  const { id } = await sendWithStalledFile();
  app.write(requestId, 'Also');
  await app.cancelMessage(id);
  expect(app.allDrafts()).toMatchObject([{ text: `${TEXT}\nAlso`, files: [{}], queuedAt: null }]);
});

test('a message on a request that has since closed is refused, and keeps its text', async () => {
  const { id, uploads } = await sendWithStalledFile();
  await standIn.reviewer.setStatus(requestId, 'rejected', 'Too late.');
  await standIn.reviewer.setStatus(requestId, 'closed');
  uploads.stop();
  await app.restart();
  await eventually(() =>
    expect(app.draftAt(id)).toMatchObject({ text: TEXT, refusal: { code: 'chatClosed' } })
  );
});

test('300 staff messages take few pulls, and leave the citizen free to reply', async () => {
  const pulls = intercept(PULL);
  for (let count = 0; count < 300; count++)
    await standIn.reviewer.sendMessage(requestId, `${count}`);
  await app.sendMessage(app.write(requestId, TEXT));
  await eventually(() => expect(app.request(requestId).messages).toHaveLength(301));
  expect(pulls.calls.length).toBeLessThan(75);
});
