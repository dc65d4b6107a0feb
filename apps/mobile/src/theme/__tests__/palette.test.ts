import { palettes, withoutGreen } from '../palette';

const TONES = ['ink', 'mutedInk', 'action', 'alarm', 'attention', 'progress'];
const SURFACES = ['ground', 'panel', 'field', 'tabBar', 'actionTint'];

/** As WCAG 2.2 defines it. */
function luminance(colour) {
  const [red, green, blue] = [...Buffer.from(colour.slice(1), 'hex')]
    .map((channel) => channel / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(...colours) {
  const levels = colours.map((colour) => luminance(colour) + 0.05);
  return Math.max(...levels) / Math.min(...levels);
}

const all = Object.entries(palettes).flatMap(([name, palette]) => [
  [name, palette],
  [`neutral ${name}`, withoutGreen(palette)],
]);

describe.each(all)('the %s palette', (_, palette) => {
  test.each([
    ...TONES.flatMap((tone) => SURFACES.map((surface) => [tone, surface, 4.5])),
    ['onAction', 'action', 4.5],
    ['onAction', 'alarm', 4.5],
    ['onAction', 'ink', 4.5],
    ['outline', 'ground', 3],
    ['outline', 'field', 3],
  ])('%s on %s has a contrast of at least %d', (front, back, least) => {
    expect(contrast(palette[front], palette[back])).toBeGreaterThanOrEqual(least);
  });
});
