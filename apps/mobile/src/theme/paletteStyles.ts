import { StyleSheet } from 'react-native';

import { palettes, usePalette, type Palette } from './palette';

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

const light = stylesOf(palettes.light);
const dark = stylesOf(palettes.dark);

/** The palette as ready-made styles, for parts that a screen draws by the dozen. */
export function usePaletteStyles() {
  return usePalette() === palettes.dark ? dark : light;
}
