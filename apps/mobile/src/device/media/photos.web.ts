import { bytesOf, toBlob } from '../storage/blobs.web';
import { fittedSize, JPEG_QUALITY } from './photoSize';
import type { PhotoFormat, PickedFile } from '../types';

// expo-image-manipulator's web version resizes pixel by pixel in JavaScript, freezing the page.
export async function reencodePhoto(file: PickedFile, format: PhotoFormat): Promise<Uint8Array> {
  const upright = await createImageBitmap(toBlob(await file.read(), ''));
  try {
    const { width, height } = fittedSize(upright);
    const canvas = new OffscreenCanvas(width, height);
    const context = canvas.getContext('2d');
    if (!context) throw new Error('The browser gave no canvas.');
    // Bilinear over mipmaps: no aliasing, and none of the sharpened noise that costs bytes.
    context.imageSmoothingQuality = 'medium';
    context.drawImage(upright, 0, 0, width, height);
    return bytesOf(await canvas.convertToBlob({ type: `image/${format}`, quality: JPEG_QUALITY }));
  } finally {
    upright.close();
  }
}
