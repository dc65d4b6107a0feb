import { randomFillSync } from 'node:crypto';

import { phone, samplePdf, withStandIn } from '../../test-utils';
import { cutLink, DOWNLOAD, intercept, silence, UPLOAD } from '../../test-utils/link';
import { eventually, filledForm, withRunningApp } from '../../test-utils/runningApp';

const standIn = withStandIn();
const app = withRunningApp();

const SCAN = samplePdf({ name: 'جواز السفر (١).PDF', sizeBytes: 1_000_000 });
randomFillSync(SCAN.bytes, 16);
let citizen;

async function bytesIn({ calls }) {
  const parts = await Promise.all(calls.map(({ body }) => body.get('file').bytes()));
  return parts.reduce((sum, { length }) => sum + length, 0);
}

function bytesAskedIn({ calls }) {
  const ranges = calls.map(({ headers }) => headers.Range.match(/\d+/g));
  return ranges.reduce((sum, [first, last]) => sum + (last - first) + 1, 0);
}

async function fileScan() {
  await app.attach('detainee', SCAN);
  return app.request(await app.file('detainee')).attachments[0];
}

/** Filed from another phone, as far as this one knows. */
async function remoteScan() {
  const file = await fileScan();
  await app.logOut();
  await app.signIn(citizen);
  return file;
}

const open = (file) => app.exposeImage(file, { signal: new AbortController().signal });

async function expectToOpen(file) {
  const { uri, release } = await open(file);
  expect(Buffer.compare(phone.state.files.get(uri), SCAN.bytes)).toBe(0);
  release();
}

beforeEach(async () => {
  citizen = await standIn.registerCitizen();
  await app.open();
  await app.signIn(citizen);
  await app.type('detainee', filledForm('detainee', 'Taken in June.'));
});

test('a file goes up and comes down whole over a link that keeps being cut', async () => {
  const cutNowAndThen = (send, { number }) => (number % 9 === 4 ? cutLink() : send());
  const uploads = intercept(UPLOAD, cutNowAndThen);
  const file = await remoteScan();
  expect(file.fileName).toBe(SCAN.name);
  expect(await bytesIn(uploads)).toBeLessThan(1.25 * SCAN.bytes.length);

  const downloads = intercept(DOWNLOAD, cutNowAndThen);
  await expectToOpen(file);
  expect(bytesAskedIn(downloads)).toBeLessThan(1.25 * SCAN.bytes.length);
});

test('an upload carries on after a kill, from what the server holds', async () => {
  const before = intercept(UPLOAD, (send, { number }) => (number > 8 ? silence() : send()));
  await app.attach('detainee', SCAN);
  await eventually(() => expect(before.calls).toHaveLength(10));
  const { doneBytes } = app.job(app.draftAt('detainee').files[0].id);
  expect(doneBytes).toBe(await bytesIn({ calls: before.calls.slice(0, 8) }));
  before.stop();

  const after = intercept(UPLOAD);
  await app.restart();
  await app.file('detainee');
  expect(await bytesIn(after)).toBe(SCAN.bytes.length - doneBytes);
});

test('an upload whose last reply was lost is not sent again', async () => {
  const uploads = intercept(UPLOAD, (send) => send().then(cutLink));
  await app.attach('detainee', samplePdf());
  expect(app.request(await app.file('detainee')).attachments).toHaveLength(1);
  expect(uploads.calls).toHaveLength(1);
});

test('a download carries on after a kill, from what the phone holds', async () => {
  const file = await remoteScan();
  const before = intercept(DOWNLOAD, (send, { number }) => (number > 8 ? silence() : send()));
  void open(file);
  await eventually(() => expect(before.calls).toHaveLength(10));
  await app.synced();
  before.stop();
  await app.restart();

  const after = intercept(DOWNLOAD);
  await expectToOpen(file);
  expect(bytesAskedIn({ calls: [...before.calls.slice(0, 8), ...after.calls] })).toBe(
    SCAN.bytes.length
  );
});

test('a proxy that ignores ranges still delivers the file', async () => {
  const file = await remoteScan();
  intercept(DOWNLOAD, (send, { options }) => delete options.headers.Range && send());
  await expectToOpen(file);
});

test.each([
  ['a portal’s page', new Uint8Array(SCAN.bytes.length), 'text/html'],
  ['a file of another length', SCAN.bytes.subarray(5), 'application/pdf'],
])('%s is not taken for the file', async (_, body, type) => {
  const file = await remoteScan();
  const headers = { 'content-type': type, 'content-length': String(body.length) };
  const portal = intercept(DOWNLOAD, async () => new Response(body, { headers }));
  const opening = expectToOpen(file);
  await eventually(() => expect(app.job(file.id).failure).toMatchObject({ code: 'offline' }));
  portal.stop();
  await opening;
});

test.each([
  ['sent', fileScan],
  ['opened', () => remoteScan().then((file) => expectToOpen(file).then(() => file))],
])('a file that was %s opens offline, rests encrypted and goes at logout', async (_, get) => {
  const file = await get();
  await expectToOpen(file);
  phone.goOffline();
  await app.restart();
  await expectToOpen(file);
  expect(phone.rawStorage()).not.toContain('%PDF');

  await app.logOut();
  expect([...phone.state.files.keys()].filter((uri) => uri.includes('vault'))).toEqual([]);
});

test('past the limit, the longest unused file is dropped, and never a draft’s', async () => {
  const file = await fileScan();
  app.beginFiling('complaint');
  await app.attach('complaint', SCAN);
  const { files } = app.openAccount().storage;
  for (let count = 0; count < 11; count++) {
    await files.write(`other ${count}`, new Uint8Array(10 * 1024 * 1024));
    if (count === 5) await expectToOpen(file);
  }

  phone.goOffline();
  await expectToOpen(file);
  await expectToOpen(app.draftAt('complaint').files[0]);
  const kept = [...phone.state.files.keys()].filter((uri) => uri.includes('other'));
  expect(kept.map((uri) => Number(/\d+$/.exec(decodeURI(uri))))).toEqual([
    2, 3, 4, 5, 6, 7, 8, 9, 10,
  ]);
});
