/** About 190 dots an inch along an A4 page, at which small print still reads. */
const MOST_PIXELS = 3_600_000;

export const JPEG_QUALITY = 0.8;

type Size = { width: number; height: number };

/** The same shape within the pixel budget, never enlarged. */
export function fittedSize({ width, height }: Size): Size {
  const scale = Math.min(1, Math.sqrt(MOST_PIXELS / (width * height)));
  const fit = (side: number) => Math.max(1, Math.floor(side * scale));
  return { width: fit(width), height: fit(height) };
}
