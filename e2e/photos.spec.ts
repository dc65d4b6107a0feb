import sharp from 'sharp';

import { fileRequest } from './support/filing';
import { expect, test } from './support/test';

/** Stored with one black corner, which each orientation shows somewhere else. */
async function photoIn(orientation: number) {
  const corner = { create: { width: 150, height: 100, channels: 3, background: 'black' } } as const;
  const buffer = await sharp(corner)
    .extend({ right: 450, bottom: 300, background: 'white' })
    .withMetadata({ orientation })
    .jpeg()
    .toBuffer();
  return { name: `${orientation}.jpg`, mimeType: 'image/jpeg', buffer };
}

async function asShown(photo: Buffer) {
  const upright = await sharp(photo).autoOrient().toBuffer({ resolveWithObject: true });
  const cells = await sharp(upright.data)
    .resize(4, 4, { fit: 'fill' })
    .greyscale()
    .raw()
    .toBuffer();
  return { width: upright.info.width, darkest: cells.indexOf(Math.min(...cells)) };
}

test('all eight orientations arrive upright, with no EXIF', async ({ citizen, reviewer }) => {
  const photos = await Promise.all([1, 2, 3, 4, 5, 6, 7, 8].map(photoIn));
  await citizen.register();
  const { attachments } = await reviewer.read(await fileRequest(citizen, 'detainee', photos));

  for (const { name, buffer } of photos) {
    const sent = attachments.find(({ fileName }) => fileName === name);
    const arrived = await reviewer.download(sent?.id ?? '');
    expect((await sharp(arrived).metadata()).exif).toBeUndefined();
    expect(await asShown(arrived), name).toEqual(await asShown(buffer));
  }
});
