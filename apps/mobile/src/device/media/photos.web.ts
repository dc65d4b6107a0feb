import type { PhotoKind } from '../../domain/fileKinds';
import { bytesOf, toBlob } from '../storage/blobs.web';
import { fittedSize, JPEG_QUALITY } from './photoSize';
import type { PhotoFormat } from '../types';

// expo-image-manipulator's web version resizes pixel by pixel in JavaScript, freezing the page.
export async function reencodePhoto(
  bytes: Uint8Array,
  _kind: PhotoKind,
  format: PhotoFormat
): Promise<Uint8Array> {
  const upright = await createImageBitmap(toBlob(bytes, ''));
  try {
    const { width, height } = fittedSize(upright);
    const canvas = new OffscreenCanvas(width, height);
    const context = canvas.getContext('2d');
    if (!context) throw new Error('The browser gave no canvas.');
    // JPEG would make what is transparent black.
    context.fillStyle = 'white';
    if (format === 'jpeg') context.fillRect(0, 0, width, height);
    // Bilinear over mipmaps: no aliasing, and none of the sharpened noise that costs bytes.
    context.imageSmoothingQuality = 'medium';
    context.drawImage(upright, 0, 0, width, height);
    return bytesOf(await canvas.convertToBlob({ type: `image/${format}`, quality: JPEG_QUALITY }));
  } finally {
    upright.close();
  }
}
