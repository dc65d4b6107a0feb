import { phone, samplePdf, samplePhoto } from '../../../test-utils';
import { openSystemSettings, pickFiles, recoverPickedFiles } from '../pickers';
import { sweepPlainFiles } from '../../storage/plainFiles';

test.each(['camera', 'gallery', 'documents'])('%s gives the file as it is', async (source) => {
  const photo = await samplePhoto({ name: 'صورة.jpg' });
  phone.willPick(photo);
  const [file] = (await pickFiles(source)).files;

  expect(file.name).toBe('صورة.jpg');
  expect(await file.measure()).toBe(photo.bytes.length);
  expect(await file.read()).toEqual(photo.bytes);
  expect(phone.state.asked).toEqual(source === 'camera' ? ['camera'] : []);

  file.discard();
  expect(phone.cacheFiles()).toEqual([]);
  expect(await pickFiles(source)).toEqual({ outcome: 'cancelled' });
});

test('a refused camera leaves the settings and the document picker', async () => {
  phone.state.allows.camera = false;
  expect(await pickFiles('camera')).toEqual({ outcome: 'denied' });

  openSystemSettings();
  expect(phone.state.settingsOpened).toBe(1);

  phone.willPick(samplePdf());
  expect((await pickFiles('documents')).outcome).toBe('picked');
});

test('refusing the storage that an old Android camera asks for is a refused camera', async () => {
  phone.state.allows.storage = false;
  expect(await pickFiles('camera')).toEqual({ outcome: 'denied' });
});

test('a purged file is unreadable, not empty, and spoils no other', async () => {
  phone.willPick({ name: 'gone.pdf', bytes: null }, samplePdf({ sizeBytes: 50 }));
  const [gone, fine] = (await pickFiles('documents')).files;

  await expect(gone.measure()).rejects.toThrow();
  gone.discard();
  expect(await fine.measure()).toBe(50);
});

test('a choice that fails leaves no plain copy, and spares an earlier one', async () => {
  phone.willPick(samplePdf({ sizeBytes: 50 }));
  const [earlier] = (await pickFiles('documents')).files;
  phone.willPick(samplePdf(), { ...samplePdf(), fails: true });
  await expect(pickFiles('documents')).rejects.toThrow();

  expect(await earlier.measure()).toBe(50);
  expect(phone.cacheFiles()).toHaveLength(1);
});

test("discarding never deletes the user's own file", async () => {
  const uri = 'file:///photos/original.jpg';
  phone.state.files.set(uri, Uint8Array.of(1));
  phone.willPick({ uri });
  const [file] = (await pickFiles('gallery')).files;

  file.discard();
  expect(file.name).toBe('original.jpg');
  expect(phone.state.files.has(uri)).toBe(true);
});

test('a photo taken behind a killed app outlives only the first sweep', async () => {
  const photo = await samplePhoto();
  phone.leavePendingPhoto(await samplePhoto({ name: 'older.png' }));
  phone.leavePendingPhoto(photo);
  const files = await recoverPickedFiles();
  await sweepPlainFiles();

  expect(await Promise.all(files.map((file) => file.read()))).toEqual([photo.bytes]);
  expect(phone.cacheFiles()).toHaveLength(1);
  await sweepPlainFiles();
  expect(phone.cacheFiles()).toEqual([]);
});

test('a camera closed without a shot behind a killed app leaves no photo', async () => {
  phone.leavePendingPhoto({ name: 'photo.jpg', bytes: new Uint8Array() });
  expect(await recoverPickedFiles()).toEqual([]);
});
