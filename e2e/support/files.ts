import { strToU8, zipSync } from 'fflate';
import sharp from 'sharp';

export type Upload = { name: string; mimeType: string; buffer: Buffer };

const canvas = (width: number, height: number) =>
  sharp({ create: { width, height, channels: 3, background: '#4a7c9b' } });

/** As a camera saves it: stored 600 × 400, marked to be shown 400 × 600, with a location. */
export async function sidewaysPhoto(name: string): Promise<Upload> {
  const buffer = await canvas(600, 400)
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '33/1 30/1 0/1' } })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
  return { name, mimeType: 'image/jpeg', buffer };
}

export async function png(name: string): Promise<Upload> {
  return { name, mimeType: 'image/png', buffer: await canvas(300, 200).png().toBuffer() };
}

export function pdf(name: string, sizeBytes = 2048): Upload {
  const buffer = Buffer.alloc(sizeBytes, ' ');
  buffer.write('%PDF-1.7\n');
  return { name, mimeType: 'application/pdf', buffer };
}

export function docx(name: string): Upload {
  const archive = zipSync({
    '[Content_Types].xml': strToU8('<Types/>'),
    'word/document.xml': strToU8('<document/>'),
  });
  const mimeType = 'application/vnd.openxmlformats-officedocument.wordprocessingml.document';
  return { name, mimeType, buffer: Buffer.from(archive) };
}
