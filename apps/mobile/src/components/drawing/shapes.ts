/** Drawings are made on a square of this side. */
export const CANVAS = 96;

/**
 * `paper`, `tinted` and `solid` are filled. `line` and `faint` are drawn on paper, and `mark` on a
 * solid. `cutout` is a hole in a solid.
 */
export type Pen = 'paper' | 'tinted' | 'solid' | 'cutout' | 'line' | 'faint' | 'mark';

/** SVG paths from back to front. */
export type Layers = readonly (readonly [pen: Pen, path: string, transform?: string])[];

export function circle(x: number, y: number, radius: number): string {
  const half = `a${radius} ${radius} 0 1 0`;
  return `M${x - radius} ${y}${half} ${2 * radius} 0${half} ${-2 * radius} 0z`;
}

export function box(x: number, y: number, width: number, height: number, radius: number): string {
  const corner = (right: number, down: number) =>
    `a${radius} ${radius} 0 0 1 ${right * radius} ${down * radius}`;
  const [across, along] = [width - 2 * radius, height - 2 * radius];
  return (
    `M${x + radius} ${y}h${across}${corner(1, 1)}v${along}${corner(-1, 1)}` +
    `h${-across}${corner(-1, -1)}v${-along}${corner(1, -1)}z`
  );
}

/** A speech bubble whose tail hangs from one of its lower corners. */
export function bubble(
  x: number,
  y: number,
  width: number,
  height: number,
  tail: 'left' | 'right'
): string {
  const top = `M${x} ${y + 6}a6 6 0 0 1 6-6h${width - 12}a6 6 0 0 1 6 6`;
  return tail === 'left'
    ? `${top}v${height - 12}a6 6 0 0 1-6 6H${x + 8}l-8 6z`
    : `${top}v${height}l-8-6H${x + 6}a6 6 0 0 1-6-6z`;
}

/** A page with its corner turned down. */
export function sheet(x: number, y: number, width: number, height: number): Layers {
  const outline = `M${x} ${y + 4}a4 4 0 0 1 4-4h${width - 15}l11 11v${height - 15}a4 4 0 0 1-4 4H${x + 4}a4 4 0 0 1-4-4z`;
  return [
    ['paper', outline],
    ['tinted', `M${x + width - 11} ${y}v8a3 3 0 0 0 3 3h8z`],
  ];
}
