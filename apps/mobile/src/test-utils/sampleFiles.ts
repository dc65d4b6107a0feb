// Files for phone.willPick, made on the spot.

export const sharp = (...args) => outsideJest.require('sharp')(...args);

/** White, with a black square in the corner that is stored first. */
export async function samplePhoto({
  name = 'photo.jpg',
  width = 80,
  height = 40,
  orientation = 1,
} = {}) {
  const fill = (size, background) => ({ create: { ...size, channels: 3, background } });
  const bytes = await sharp(fill({ width, height }, 'white'))
    .composite([{ input: fill({ width: 16, height: 16 }, 'black'), top: 0, left: 0 }])
    .withMetadata({ orientation })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '33/1 30/1 0/1' } })
    .toFormat(name.endsWith('.png') ? 'png' : 'jpeg')
    .toBuffer();
  return { name, bytes: new Uint8Array(bytes) };
}

export function samplePdf({ name = 'papers.pdf', sizeBytes = 2000 } = {}) {
  const bytes = new Uint8Array(sizeBytes).fill(0x20);
  bytes.set(Buffer.from('%PDF-1.7\n'));
  return { name, bytes };
}
