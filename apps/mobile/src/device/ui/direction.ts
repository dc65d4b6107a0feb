import { getLocales } from 'expo-localization';

import type { Language } from '../types';

export { applyDirection, directedText, directionProps, textStartAlign } from './layoutDirection';

export function phoneLanguage(): Language {
  return getLocales()[0].languageCode === 'ar' ? 'ar' : 'en';
}

export function phoneCountry(): string | null {
  return getLocales()[0].regionCode;
}
