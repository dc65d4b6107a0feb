import { StyleSheet } from 'react-native';

import { palettes, usePalette, type Palette } from './palette';

function paintOf(palette: Palette) {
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

const light = paintOf(palettes.light);
const dark = paintOf(palettes.dark);

/** The palette as ready-made styles, for parts that a screen draws by the dozen. */
export function usePaint() {
  return usePalette() === palettes.dark ? dark : light;
}
