import { phone, samplePdf, samplePhoto } from '../../../test-utils';
import { sharp } from '../../../test-utils/sampleFiles';
import { reencodePhoto } from '../photos';
import { pickFiles } from '../pickers';

async function reencode(photo, format = 'jpeg') {
  phone.willPick(photo);
  const [file] = (await pickFiles('gallery')).files;
  return sharp(await reencodePhoto(file, format).finally(file.discard));
}

afterEach(() => {
  expect(phone.cacheFiles()).toEqual([]);
  expect(phone.state.heldBitmaps).toBe(0);
});

test('a large sideways photo leaves upright, under 4 megapixels, with no EXIF', async () => {
  const photo = await samplePhoto({ width: 4000, height: 3000, orientation: 6 });
  expect((await sharp(photo.bytes).metadata()).exif).toBeDefined();

  const { width, height, format, exif } = await (await reencode(photo)).metadata();
  expect({ width, height, format, exif }).toEqual({ width: 1643, height: 2190, format: 'jpeg' });
});

test('a small PNG stays a PNG of its size', async () => {
  const result = await reencode(await samplePhoto({ name: 'scan.png' }), 'png');
  expect(await result.metadata()).toMatchObject({ width: 80, height: 40, format: 'png' });
});

test('what cannot be decoded is refused', async () => {
  await expect(reencode(samplePdf({ name: 'photo.jpg' }))).rejects.toBeDefined();
});
