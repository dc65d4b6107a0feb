import AsyncStorage from '@react-native-async-storage/async-storage';
import { reloadAppAsync } from 'expo';
import { reloadAsync } from 'expo-updates';
import { I18nManager } from 'react-native';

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

/** On a phone 'left' flips with the layout, for Text but not for TextInput. */
export function textStartAlign(_rtl: boolean): 'left' | 'right' {
  return 'left';
}
