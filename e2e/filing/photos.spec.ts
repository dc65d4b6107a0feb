import sharp from 'sharp';

import { fileRequest } from '../support/filing';
import { expect, test } from '../support/test';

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

/** A black square in the corner of a transparent page. */
async function transparentImage(format: 'png' | 'webp') {
  const buffer = await sharp({
    create: { width: 60, height: 60, channels: 4, background: 'black' },
  })
    .extend({ right: 240, bottom: 140, background: '#0000' })
    .toFormat(format)
    .toBuffer();
  return { name: `letter.${format}`, mimeType: `image/${format}`, buffer };
}

/** How light the first and last of sixteen cells are. */
async function corners(image: Buffer) {
  const cells = await sharp(image)
    .resize(4, 4, { fit: 'fill', kernel: 'nearest' })
    .greyscale()
    .raw()
    .toBuffer();
  return [cells.at(0), cells.at(-1)];
}

test('transparent images lie on white, for staff and in the dark viewer', async ({
  citizen,
  reviewer,
  page,
}) => {
  await page.emulateMedia({ colorScheme: 'dark' });
  await citizen.register();
  const images = [await transparentImage('webp'), await transparentImage('png')];
  const { attachments } = await reviewer.read(await fileRequest(citizen, 'detainee', images));

  const converted = attachments.find(({ fileName }) => fileName === 'letter.jpg');
  expect(await corners(await reviewer.download(converted?.id ?? ''))).toEqual([0, 255]);

  await citizen.press(`${citizen.words.files.open}: letter.png`);
  const shown = page.getByRole('img', { name: 'letter.png' });
  await expect.poll(async () => corners(await shown.screenshot())).toEqual([0, 255]);
});

test('the viewer follows a pinch and a drag, and its buttons do the same', async ({
  citizen,
  page,
}) => {
  await citizen.register('ar');
  const { files } = citizen.words;
  await fileRequest(citizen, 'detainee', [await transparentImage('png')]);
  await citizen.press(`${files.open}: letter.png`);
  const box = () => page.getByRole('img', { name: 'letter.png' }).boundingBox();
  await expect.poll(box).toMatchObject({ x: 0, width: 390 });

  const browser = await page.context().newCDPSession(page);
  async function slide(...fingers: [from: number, to: number][]) {
    for (let step = 0; step <= 20; step++) {
      const touchPoints = fingers.map(([from, to]) => ({
        x: from + ((to - from) * step) / 20,
        y: 400,
      }));
      await browser.send('Input.dispatchTouchEvent', {
        type: step ? 'touchMove' : 'touchStart',
        touchPoints,
      });
    }
    await browser.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  }

  await slide([155, 35], [235, 355]);
  await expect.poll(async () => (await box())?.x).toBeLessThan(-150);
  await slide([10, 380]);
  await slide([10, 380]);
  await expect.poll(async () => (await box())?.x).toBeCloseTo(0);

  await citizen.press(files.moveRight);
  await expect.poll(async () => (await box())?.x).toBeCloseTo(-195);
  citizen.audited = true;
  await citizen.check('viewer');
  await citizen.button(files.zoomOut).dblclick();
  await expect.poll(box).toMatchObject({ x: 0, width: 390 });
});
