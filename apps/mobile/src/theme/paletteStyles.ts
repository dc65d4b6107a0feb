import { StyleSheet } from 'react-native';

import { usePalette, type Palette } from './palette';

function stylesOf(palette: Palette) {
  function stylesFor<Property extends string>(property: Property) {
    const entries = Object.entries(palette).map(([role, colour]) => [role, { [property]: colour }]);
    return StyleSheet.create<Record<keyof Palette, Record<Property, string>>>(
      Object.fromEntries(entries)
    );
  }
  return {
    text: stylesFor('color'),
    fill: stylesFor('backgroundColor'),
    edge: stylesFor('borderColor'),
  };
}

const made = new Map<Palette, ReturnType<typeof stylesOf>>();

/** The palette as ready-made styles, for parts that a screen draws by the dozen. */
export function usePaletteStyles() {
  const palette = usePalette();
  if (!made.has(palette)) made.set(palette, stylesOf(palette));
  return made.get(palette)!;
}
