// expo-image-manipulator cannot fill a background, and Android saves what is transparent as black.
import { unzlibSync } from 'fflate/browser';

/** By PNG colour type: grey with alpha, and RGB with alpha. */
const CHANNELS_WITH_ALPHA: Record<number, number> = { 4: 2, 6: 4 };
const IDAT = 0x49444154;
const BMP_HEADER_BYTES = 54;
const ROWS_BETWEEN_PAUSES = 32;

const viewOf = (bytes: Uint8Array) => new DataView(bytes.buffer, bytes.byteOffset, bytes.length);

function inflateRows(png: Uint8Array): Uint8Array {
  const view = viewOf(png);
  const deflated = new Uint8Array(png.length);
  let filled = 0;
  for (let at = 8; at < png.length; at += 12 + view.getUint32(at)) {
    if (view.getUint32(at + 4) !== IDAT) continue;
    deflated.set(png.subarray(at + 8, at + 8 + view.getUint32(at)), filled);
    filled += view.getUint32(at);
  }
  return unzlibSync(deflated.subarray(0, filled));
}

function predict(filter: number, left: number, up: number, upLeft: number): number {
  if (filter < 4) return filter === 1 ? left : filter === 2 ? up : (left + up) >> 1;
  const fromLeft = Math.abs(up - upLeft);
  const fromUp = Math.abs(left - upLeft);
  const fromUpLeft = Math.abs(left + up - 2 * upLeft);
  if (fromLeft <= fromUp && fromLeft <= fromUpLeft) return left;
  return fromUp <= fromUpLeft ? up : upLeft;
}

function unfilter(filter: number, row: Uint8Array, above: Uint8Array, pixelBytes: number): void {
  for (let at = 0; filter > 0 && at < row.length; at++) {
    const left = at - pixelBytes;
    row[at]! += predict(filter, row[left] ?? 0, above[at]!, above[left] ?? 0);
  }
}

/** 24 bits a pixel, in blue, green, red order, with the last row first. */
function emptyBmp(width: number, height: number, rowBytes: number): Uint8Array {
  const bmp = new Uint8Array(BMP_HEADER_BYTES + height * rowBytes);
  const onePlaneOf24Bits = 1 | (24 << 16);
  const header = [bmp.length, 0, BMP_HEADER_BYTES, 40, width, height, onePlaneOf24Bits];
  bmp.set(new TextEncoder().encode('BM'));
  header.forEach((value, index) => viewOf(bmp).setUint32(2 + 4 * index, value, true));
  return bmp;
}

/** A PNG that the phone wrote, laid on white as a BMP. Null if it has no alpha channel. */
export async function onWhite(png: Uint8Array): Promise<Uint8Array | null> {
  const view = viewOf(png);
  const channels = CHANNELS_WITH_ALPHA[view.getUint8(25)];
  if (!channels) return null;
  const [width, height] = [view.getUint32(16), view.getUint32(20)];
  const sampleBytes = view.getUint8(24) / 8;
  const pixelBytes = channels * sampleBytes;
  const colourStep = channels === 4 ? sampleBytes : 0;

  const rows = inflateRows(png);
  const bmpRowBytes = 4 * Math.ceil((3 * width) / 4);
  const bmp = emptyBmp(width, height, bmpRowBytes);
  let above: Uint8Array = new Uint8Array(width * pixelBytes);
  for (let y = 0; y < height; y++) {
    const start = y * (1 + above.length);
    const row = rows.subarray(start + 1, start + 1 + above.length);
    unfilter(rows[start]!, row, above, pixelBytes);
    above = row;

    let out = BMP_HEADER_BYTES + (height - 1 - y) * bmpRowBytes;
    for (let at = 0; at < row.length; at += pixelBytes) {
      const alpha = row[at + pixelBytes - sampleBytes]! / 255;
      for (let colour = 2; colour >= 0; colour--) {
        bmp[out++] = 255 - alpha * (255 - row[at + colour * colourStep]!);
      }
    }
    // Lets the screen answer taps meanwhile.
    if (y % ROWS_BETWEEN_PAUSES === 0) await new Promise((resume) => setTimeout(resume));
  }
  return bmp;
}
