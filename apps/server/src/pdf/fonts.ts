import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';

import { create, type Font } from 'fontkit';

export type Weight = '400Regular' | '700Bold';

export type Typeface = { name: string; font: Font; covers: (text: string) => boolean };

/** The app's own, then one for the rest of Latin, Greek and Cyrillic, then emoji. */
const families = {
  'ibm-plex-sans-arabic': 'IBMPlexSansArabic',
  'noto-sans': 'NotoSans',
  'noto-emoji': 'NotoEmoji',
};

const { resolve } = createRequire(import.meta.url);

function load(weight: Weight): Typeface[] {
  return Object.entries(families).map(([folder, family]) => {
    const name = `${family}_${weight}`;
    const bytes = readFileSync(resolve(`@expo-google-fonts/${folder}/${weight}/${name}.ttf`));
    const font = create(bytes) as Font;
    const has = (character: string) => font.hasGlyphForCodePoint(character.codePointAt(0)!);
    return { name, font, covers: (text) => [...text.replace(/\p{DI}/gu, '')].every(has) };
  });
}

const loaded: Partial<Record<Weight, Typeface[]>> = {};

/** In order of preference. Kept open, since reading their tables costs more than a document. */
export const typefaces = (weight: Weight) => (loaded[weight] ??= load(weight));
