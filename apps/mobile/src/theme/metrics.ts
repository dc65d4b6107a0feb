export const GUTTER = 16;
export const GAP = 12;
export const TOUCH = 48;
export const PRESSED = { opacity: 0.6 };

/** Bars that do not scroll grow no further with the system's text size, to leave room. */
export const FIXED_TEXT_SCALE = 2;

export const radii = { panel: 16, input: 12, sheet: 20, full: 999 };

// Arabic needs more room between lines than Latin does.
export const typeScale = {
  title: { fontFamily: 'PlexBold', fontSize: 24, lineHeight: 36 },
  header: { fontFamily: 'PlexBold', fontSize: 18, lineHeight: 28 },
  strong: { fontFamily: 'PlexBold', fontSize: 16, lineHeight: 26 },
  body: { fontFamily: 'PlexRegular', fontSize: 16, lineHeight: 26 },
  compact: { fontFamily: 'PlexRegular', fontSize: 15, lineHeight: 23 },
  detail: { fontFamily: 'PlexRegular', fontSize: 13, lineHeight: 21 },
  tag: { fontFamily: 'PlexBold', fontSize: 13, lineHeight: 21 },
  tab: { fontFamily: 'PlexRegular', fontSize: 12, lineHeight: 20 },
};
