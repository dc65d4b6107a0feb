import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';

import type { PhotoKind } from '../../domain/fileKinds';
import { removeIfPresent } from '../storage/disk';
import { exposeFile } from '../storage/plainFiles';
import type { PhotoFormat } from '../types';
import { onWhite } from './onWhite';
import { fittedSize, JPEG_QUALITY } from './photoSize';

/**
 * GPS survives the picker's `exif: false`, and HEIC comes through as it is. Decoding turns the
 * pixels upright, and encoding them afresh leaves all metadata behind.
 */
export function reencodePhoto(
  bytes: Uint8Array,
  kind: PhotoKind,
  format: PhotoFormat
): Promise<Uint8Array> {
  const losesAlpha = format === 'jpeg' && (kind === 'webp' || kind === 'png');
  return withFittedImage(bytes, kind, async (image) => {
    const opaque = losesAlpha && (await onWhite(await encode(image, 'png')));
    if (!opaque) return encode(image, format);
    return withFittedImage(opaque, 'bmp', (flattened) => encode(flattened, format));
  });
}

async function withFittedImage(
  bytes: Uint8Array,
  extension: string,
  save: (image: ImageRef) => Promise<Uint8Array>
): Promise<Uint8Array> {
  const source = await exposeFile(bytes, `photo.${extension}`, `image/${extension}`);
  const held: { release(): void }[] = [source];
  try {
    const context = ImageManipulator.manipulate(source.uri);
    held.push(context);
    const render = async () => {
      const image = await context.renderAsync();
      held.push(image);
      return image;
    };

    const upright = await render();
    const size = fittedSize(upright);
    if (size.width === upright.width) return await save(upright);
    context.resize(size);
    return await save(await render());
  } finally {
    // Bitmaps are native memory, which the garbage collector frees too late for a cheap phone.
    for (const resource of held) resource.release();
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
