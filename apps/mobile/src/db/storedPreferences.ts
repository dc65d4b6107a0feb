import AsyncStorage from '@react-native-async-storage/async-storage';

import { firstLaunchPreferences, type Preferences } from '../domain/preferences';

const NAME = 'preferences';

export async function readPreferences(): Promise<Preferences> {
  return { ...firstLaunchPreferences, ...JSON.parse((await AsyncStorage.getItem(NAME)) ?? '{}') };
}

export function storePreferences(preferences: Preferences): Promise<void> {
  return AsyncStorage.setItem(NAME, JSON.stringify(preferences));
}
