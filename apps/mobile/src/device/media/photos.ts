import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';

import { removeIfPresent } from '../storage/disk';
import { fittedSize, JPEG_QUALITY } from './photoSize';
import type { PhotoFormat, PickedFile } from '../types';

/**
 * GPS survives the picker's `exif: false`, and HEIC comes through as it is. Decoding turns the
 * pixels upright, and encoding them afresh leaves all metadata behind.
 */
export async function reencodePhoto(file: PickedFile, format: PhotoFormat): Promise<Uint8Array> {
  const context = ImageManipulator.manipulate(file.uri);
  const held: { release(): void }[] = [context];
  const render = async () => {
    const image = await context.renderAsync();
    held.push(image);
    return image;
  };

  try {
    const upright = await render();
    const size = fittedSize(upright);
    if (size.width === upright.width) return await encode(upright, format);
    context.resize(size);
    return await encode(await render(), format);
  } finally {
    // Bitmaps are native memory, which the garbage collector frees too late for a cheap phone.
    for (const nativeObject of held) nativeObject.release();
  }
}

async function encode(image: ImageRef, format: PhotoFormat): Promise<Uint8Array> {
  const { uri } = await image.saveAsync({
    format: format === 'png' ? SaveFormat.PNG : SaveFormat.JPEG,
    compress: JPEG_QUALITY,
  });
  const saved = new File(uri);
  return saved.bytes().finally(() => removeIfPresent(saved));
}
