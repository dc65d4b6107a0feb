import { createContext, use } from 'react';

const light = {
  ground: '#fbfbf9',
  panel: '#f1efec',
  field: '#ffffff',
  divider: '#e0ddd8',
  tabBar: '#f4f2ef',
  ink: '#1b1b1b',
  mutedInk: '#626262',
  outline: '#858585',
  action: '#00734f',
  onAction: '#ffffff',
  actionTint: '#e0f0e8',
  alarm: '#c0262d',
  attention: '#845400',
  progress: '#1d5c96',
};

export type Palette = typeof light;
export type Tone = 'ink' | 'mutedInk' | 'action' | 'onAction' | 'alarm' | 'attention' | 'progress';

const dark: Palette = {
  ground: '#121212',
  panel: '#232323',
  field: '#2b2b2b',
  divider: '#383838',
  tabBar: '#1e1e1e',
  ink: '#eaeaea',
  mutedInk: '#a1a1a1',
  outline: '#7a7a7a',
  action: '#00aa77',
  onAction: '#121212',
  actionTint: '#102a21',
  alarm: '#ff8589',
  attention: '#e8b659',
  progress: '#8ab8ee',
};

export const palettes = { light, dark };

const neutralLight = { ...light, action: light.ink, actionTint: '#e8e6e2' };
const neutralDark = { ...dark, action: dark.ink, actionTint: '#333333' };

/** For where the accent would read as good news. */
export const withoutGreen = (palette: Palette) => (palette === dark ? neutralDark : neutralLight);

export const PaletteContext = createContext(light);

export function usePalette(): Palette {
  return use(PaletteContext);
}
