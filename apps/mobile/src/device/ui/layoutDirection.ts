import AsyncStorage from '@react-native-async-storage/async-storage';
import { reloadAppAsync } from 'expo';
import { reloadAsync } from 'expo-updates';
import { I18nManager, Platform } from 'react-native';

import { withDirectionMarks } from '../../domain/textDirection';
import type { Language } from '../types';

const RELOADED_FOR = 'direction.reloadedFor';

/** May reload the app, so save the language first. */
export async function applyDirection(language: Language): Promise<void> {
  const rtl = language === 'ar';
  // Both, or English on an Arabic phone would stay right-to-left.
  I18nManager.allowRTL(rtl);
  I18nManager.forceRTL(rtl);
  if (I18nManager.isRTL === rtl) return AsyncStorage.removeItem(RELOADED_FOR);

  // A phone that takes the direction only at a full restart must not reload for ever.
  if ((await AsyncStorage.getItem(RELOADED_FOR)) === language) return;
  await AsyncStorage.setItem(RELOADED_FOR, language);
  // expo-updates rejects in development.
  await (__DEV__ ? reloadAppAsync() : reloadAsync());
}

/** Spread on the root View. On a phone, I18nManager has already set the direction. */
export function directionProps(_rtl: boolean): object {
  return {};
}

/** The side where text of this direction starts. A mirrored layout swaps the two names, for Text. */
export function textStartAlign(rtl: boolean): 'left' | 'right' {
  return rtl === I18nManager.isRTL ? 'left' : 'right';
}

/** Android ignores `writingDirection`, and goes by each paragraph's first letter. */
export function directedText(text: string, rtl: boolean): string {
  return Platform.OS === 'android' ? withDirectionMarks(text, rtl) : text;
}
