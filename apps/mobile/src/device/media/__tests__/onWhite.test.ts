import fc from 'fast-check';

import { decodeImage } from '../../../test-utils/native/manipulator';
import { sharp } from '../../../test-utils/sampleFiles';
import { onWhite } from '../onWhite';

const pixels = fc.uint8Array({ minLength: 9 * 9 * 4, maxLength: 9 * 9 * 4 });
const side = fc.integer({ min: 1, max: 9 });

test.each(['srgb', 'rgb16', 'b-w'])(
  'a %s PNG lies on white as sharp would lay it',
  async (space) => {
    const agrees = fc.asyncProperty(pixels, side, side, async (data, width, height) => {
      const png = await sharp(data.subarray(0, width * height * 4), {
        raw: { width, height, channels: 4 },
      })
        .toColourspace(space)
        .png({ adaptiveFiltering: true })
        .toBuffer();
      const expected = await sharp(await sharp(png).toBuffer())
        .flatten({ background: 'white' })
        .raw()
        .toBuffer();
      const actual = await decodeImage(await onWhite(png))
        .raw()
        .toBuffer();

      const differences = Array.from(expected, (value, at) => Math.abs(value - actual[at]));
      expect(Math.max(...differences)).toBeLessThanOrEqual(2);
    });
    await fc.assert(agrees, { seed: 1, numRuns: 25 });
  }
);

test('a PNG with no alpha channel needs nothing', async () => {
  const create = { width: 2, height: 2, channels: 3, background: 'red' };
  expect(await onWhite(await sharp({ create }).png().toBuffer())).toBeNull();
});
