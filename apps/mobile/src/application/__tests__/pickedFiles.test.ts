import { phone, samplePdf, samplePhoto, withStandIn } from '../../test-utils';
import { intercept, silence, UPLOAD } from '../../test-utils/link';
import { eventually, filledForm, withRunningApp } from '../../test-utils/runningApp';

const standIn = withStandIn();
const app = withRunningApp();

const PAPERS = samplePdf();
let citizen;

const attached = () => app.draftAt('detainee').files.map(({ fileName }) => fileName);
const sixPhotos = () =>
  Promise.all([1, 2, 3, 4, 5, 6].map((n) => samplePhoto({ name: `${n}.jpg`, width: 80 + n })));

function pick(...files) {
  phone.willPick(...files);
  return app.addFiles('detainee', 'documents');
}

beforeEach(async () => {
  citizen = await standIn.registerCitizen();
  await app.open();
  await app.signIn(citizen);
  await app.type('detainee', filledForm('detainee', 'Taken in June.'));
});

test('each bad file has its own refusal and spares the good one (acceptance check 4)', async () => {
  const refused = await app.attach(
    'detainee',
    samplePdf({ name: 'scan.pdf', sizeBytes: 12 * 1024 * 1024 }),
    { name: 'empty.pdf', bytes: new Uint8Array() },
    { name: 'notes.pdf', bytes: new Uint8Array(9) },
    { name: 'gone.pdf', bytes: null },
    PAPERS
  );
  expect(refused.map(([, cause]) => cause)).toEqual([
    'tooLarge',
    'empty',
    'wrongType',
    'unreadable',
  ]);
  expect(attached()).toEqual([PAPERS.name]);
});

test('the same bytes picked twice attach once', async () => {
  await app.attach('detainee', PAPERS, { ...PAPERS, name: 'copy.pdf' });
  await app.restart();
  expect(await app.attach('detainee', PAPERS)).toEqual([]);
  expect(attached()).toEqual([PAPERS.name]);
});

test('six photos outlive a kill just after they were picked', async () => {
  intercept(UPLOAD, silence);
  const photos = await sixPhotos();
  await pick(...photos);
  expect(attached().length).toBeLessThan(6);
  await app.restart();
  expect(await app.prepared('detainee')).toEqual([]);
  expect(attached()).toEqual(photos.map(({ name }) => name));
});

test('six photos outlive a session that ends while the picker is open', async () => {
  const photos = await sixPhotos();
  void pick(...photos);
  await app.endSession('expired');
  expect(phone.cacheFiles()).toEqual([]);
  await app.signIn(citizen);
  expect(await app.prepared('detainee')).toEqual([]);
  expect(attached()).toEqual(photos.map(({ name }) => name));
});

test('a file that a kill took before it was stored is named', async () => {
  const writing = jest.spyOn(app.openAccount().storage.drafts, 'writeFile');
  writing.mockImplementation(silence);
  void pick(PAPERS);
  await eventually(() => expect(writing).toHaveBeenCalled());
  await app.restart();
  expect(await app.prepared('detainee')).toEqual([[PAPERS.name, 'lost']]);
});

test('Submit waits for what was picked before it, and stops once if a file is refused', async () => {
  void pick(PAPERS, { name: 'a.txt', bytes: new Uint8Array(9) });
  await expect(app.file('detainee')).rejects.toMatchObject({ code: 'fileLeftOut' });
  expect(await app.prepared('detainee')).toEqual([['a.txt', 'wrongType']]);
  expect(app.request(await app.file('detainee')).attachments).toHaveLength(1);
});

test('a picker that fails after Submit stops the request', async () => {
  const picker = jest.spyOn(require('expo-document-picker'), 'getDocumentAsync');
  picker.mockRejectedValueOnce(new Error('The cloud file could not be read.'));
  void app.addFiles('detainee', 'documents');
  await expect(app.file('detainee')).rejects.toMatchObject({ code: 'fileLeftOut' });
});
