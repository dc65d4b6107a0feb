import type { Locale } from '@complaints/contracts';

export const appearances = ['system', 'light', 'dark'] as const;
export type Appearance = (typeof appearances)[number];

/** The phone's own settings. Nothing here is personal, so it rests unencrypted. */
export type Preferences = Readonly<{
  /** Null until the first launch's choice. */
  language: Locale | null;
  appearance: Appearance;
  tutorialSeen: boolean;
}>;

export const firstLaunchPreferences: Preferences = {
  language: null,
  appearance: 'system',
  tutorialSeen: false,
};
