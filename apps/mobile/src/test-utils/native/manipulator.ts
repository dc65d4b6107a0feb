// Really decodes, turns upright, resizes and encodes, with sharp.
import { sharp } from '../sampleFiles';
import { nativeCall, state } from '../state';
import { leaveInCache } from './disk';

export const SaveFormat = { JPEG: 'jpeg', PNG: 'png' };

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
        const upright = sharp(state().files.get(uri)).autoOrient();
        const resized = upright.resize({ ...size, fit: 'fill' });
        return imageRef(await resized.raw().toBuffer({ resolveWithObject: true }));
      }),
    };
  },
};
