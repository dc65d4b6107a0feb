// Really decodes, turns upright, resizes and encodes, with sharp. As on Android, what is
// transparent turns black in a JPEG.
import { sharp } from '../sampleFiles';
import { nativeCall, state } from '../state';
import { leaveInCache } from './disk';

export const SaveFormat = { JPEG: 'jpeg', PNG: 'png' };

/** Both systems also read a 24-bit BMP, which sharp does not. */
export function decodeImage(bytes) {
  const file = Buffer.from(bytes);
  if (file.toString('latin1', 0, 2) !== 'BM') return sharp(file).autoOrient();
  const [start, width, height] = [10, 18, 22].map((at) => file.readUInt32LE(at));
  const rowBytes = (file.length - start) / height;
  const rows = Array.from({ length: height }, (_, y) =>
    file.subarray(start + y * rowBytes).subarray(0, 3 * width)
  );
  // Read backwards, its rows and colours are in order, and each row is mirrored.
  return sharp(Buffer.concat(rows).reverse(), { raw: { width, height, channels: 3 } }).flop();
}

function imageRef({ data, info: { width, height, channels } }) {
  state().heldBitmaps++;
  return {
    width,
    height,
    release: () => void state().heldBitmaps--,
    saveAsync: nativeCall(async ({ format, compress }) => {
      const bytes = await sharp(data, { raw: { width, height, channels } })
        .toFormat(format, format === 'jpeg' ? { quality: compress * 100 } : {})
        .toBuffer();
      return { uri: leaveInCache('ImageManipulator', `image.${format}`, bytes), width, height };
    }),
  };
}

export const ImageManipulator = {
  manipulate(uri) {
    let size = {};
    return {
      resize: (newSize) => void (size = newSize),
      release() {},
      renderAsync: nativeCall(async () => {
        const upright = decodeImage(state().files.get(uri));
        const resized = upright.resize({ ...size, fit: 'fill' });
        return imageRef(await resized.raw().toBuffer({ resolveWithObject: true }));
      }),
    };
  },
};
