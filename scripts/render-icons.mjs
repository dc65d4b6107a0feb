// Renders the app's icons from public/mark.svg. Run it after changing the drawing.
import { fileURLToPath } from 'node:url';

import sharp from 'sharp';

const GROUND = '#fbfbf9';

const asset = (name) => fileURLToPath(new URL(`../apps/mobile/assets/${name}`, import.meta.url));

/** The drawing leaves the margin that Android's adaptive icons need; the others crop it. */
const mark = (margin) => {
  const side = 2 * (1024 - 2 * margin);
  return sharp(asset('../public/mark.svg'), { density: 144 }).extract({
    left: 2 * margin,
    top: 2 * margin,
    width: side,
    height: side,
  });
};

await mark(0).resize(1024).toFile(asset('icon-foreground.png'));
await mark(130).resize(1024).flatten({ background: GROUND }).toFile(asset('icon.png'));
await mark(220).resize(48).flatten({ background: GROUND }).toFile(asset('favicon.png'));
await mark(240).resize(96).linear(0, 255).toFile(asset('icon-notification.png'));
