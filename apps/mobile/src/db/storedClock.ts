import AsyncStorage from '@react-native-async-storage/async-storage';

import { ignoreFailure } from '../domain/failure';
import { resumeServerClock } from '../domain/serverClock';

const NAME = 'serverClock';

/** So that a phone whose clock is wrong also knows the date when it opens with no connection. */
export async function loadServerClock(): Promise<void> {
  resumeServerClock(JSON.parse((await AsyncStorage.getItem(NAME)) ?? 'null'), (reading) => {
    AsyncStorage.setItem(NAME, JSON.stringify(reading)).catch(ignoreFailure);
  });
}
