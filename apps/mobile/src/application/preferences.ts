import type { Locale } from '@complaints/contracts';
import { create } from 'zustand';

import { readPreferences, storePreferences } from '../db/storedPreferences';
import { applyDirection, phoneLanguage } from '../device/ui/direction';
import { ignoreFailure } from '../domain/failure';
import { firstLaunchPreferences, type Preferences } from '../domain/preferences';

export const usePreferences = create<Preferences>(() => firstLaunchPreferences);

export function languageOf(preferences = usePreferences.getState()): Locale {
  return preferences.language ?? phoneLanguage();
}

export async function loadPreferences(): Promise<void> {
  usePreferences.setState(await readPreferences());
  await applyDirection(languageOf());
}

export function changePreferences(change: Partial<Preferences>): void {
  usePreferences.setState(change);
  // A change of direction reloads the app, so the choice is stored first.
  storePreferences(usePreferences.getState())
    .then(() => applyDirection(languageOf()))
    .catch(ignoreFailure);
}
