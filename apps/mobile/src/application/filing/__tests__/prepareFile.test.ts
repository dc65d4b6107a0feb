import { fileMimes, limits } from '@complaints/contracts';
import { strToU8, zipSync } from 'fflate';

import { pickFiles } from '../../../device/media/pickers';
import { phone, samplePdf, samplePhoto } from '../../../test-utils';
import { sharp } from '../../../test-utils/sampleFiles';
import { prepareFile, readPick } from '../prepareFile';

async function pickAndPrepare(file, source = 'documents') {
  phone.willPick(file);
  const [picked] = (await pickFiles(source)).files;
  const bytes = await readPick(picked, source);
  picked.discard();
  return typeof bytes === 'string' ? bytes : prepareFile({ name: picked.name, bytes, source });
}

afterEach(() => {
  expect(phone.cacheFiles()).toEqual([]);
  expect(phone.state.heldBitmaps).toBe(0);
});

test('a large sideways photo leaves upright, under 4 megapixels, with no EXIF', async () => {
  const photo = await samplePhoto({ width: 4000, height: 3000, orientation: 6 });
  expect((await sharp(photo.bytes).metadata()).exif).toBeDefined();

  const { bytes } = await pickAndPrepare(photo);
  const { width, height, format, exif } = await sharp(bytes).metadata();
  expect({ width, height, format, exif }).toEqual({ width: 1643, height: 2190, format: 'jpeg' });
});

test('a small PNG stays a PNG of its size', async () => {
  const { bytes } = await pickAndPrepare(await samplePhoto({ name: 'scan.png' }));
  expect(await sharp(bytes).metadata()).toMatchObject({ width: 80, height: 40, format: 'png' });
});

test('black text on a transparent WebP leaves on white', async () => {
  const webp = await sharp({ create: { width: 16, height: 16, channels: 4, background: 'black' } })
    .extend({ right: 33, bottom: 24, background: '#0000' })
    .webp()
    .toBuffer();
  const { fileName, bytes } = await pickAndPrepare({ name: 'letter.webp', bytes: webp });

  const pixels = await sharp(bytes).greyscale().raw().toBuffer();
  expect([fileName, pixels.at(0), pixels.at(-1)]).toEqual(['letter.jpg', 0, 255]);
});

test("only the app's camera may give a photo over the limit", async () => {
  const { name, bytes } = await samplePhoto();
  const large = { name, bytes: Buffer.concat([bytes], limits.fileBytes + 1) };

  expect(await pickAndPrepare(large, 'gallery')).toBe('photoTooLarge');
  expect(await pickAndPrepare(large, 'documents')).toBe('tooLarge');
  expect((await pickAndPrepare(large, 'camera')).bytes.length).toBeLessThan(limits.fileBytes);
  expect(await pickAndPrepare(samplePdf({ sizeBytes: limits.fileBytes + 1 }), 'camera')).toBe(
    'tooLarge'
  );
});

test.each([
  ['trailer\n<< /Root 1 0 R /Encrypt 12 0 R >>', true],
  ['<</Type/XRef/Encrypt<</Filter/Standard>>>>', true],
  ['<< /Title (How to /Encrypt a file) /EncryptMetadata false >>', false],
])(
  'a PDF with %j is taken untouched, and may need a password: %s',
  async (text, passwordProtected) => {
    const pdf = samplePdf({ sizeBytes: 9000 });
    pdf.bytes.set(strToU8(text), 4000);
    expect(await pickAndPrepare(pdf)).toMatchObject({ bytes: pdf.bytes, passwordProtected });
  }
);

const docm = zipSync({
  '[Content_Types].xml': strToU8('"application/vnd.ms-word.document.macroEnabled.main+xml"'),
  'word/document.xml': strToU8('<document/>'),
});

test.each([
  ['letter.docm', docm, 'wrongType'],
  ['nothing.pdf', new Uint8Array(), 'empty'],
  ['purged.pdf', null, 'unreadable'],
  ['cut.jpg', Uint8Array.of(0xff, 0xd8, 0xff), 'unreadable'],
  ['new.heic', strToU8('\0\0\0\0ftypheic'), 'heic'],
])('%s is refused', async (name, bytes, refusal) => {
  expect(await pickAndPrepare({ name, bytes })).toBe(refusal);
});

test('a PDF after a line break is a PDF', async () => {
  const prepared = await pickAndPrepare({ name: 'scan', bytes: strToU8('\n%PDF-1.4\n') });
  expect(prepared).toMatchObject({ fileName: 'scan.pdf', mime: fileMimes.pdf });
});
