import AsyncStorage from '@react-native-async-storage/async-storage';

import { readableWhileLocked } from '../device/push/backgroundCheck';
import { storedSecret } from './storedSecret';

type NewsToken = Readonly<{
  token: string;
  accountId: string;
  /** A hash of the session that asked for it, and whose logout ends it. */
  session: string;
  renewAt: number;
}>;

export const storedNewsToken = storedSecret<NewsToken>('newsToken', readableWhileLocked);

// Only random ids, so they need no key, which a locked phone could not read.
const TOLD = 'toldNotifications';

export async function readToldIds(): Promise<string[]> {
  return JSON.parse((await AsyncStorage.getItem(TOLD)) ?? '[]');
}

export function storeToldIds(ids: readonly string[]): Promise<void> {
  return ids.length
    ? AsyncStorage.setItem(TOLD, JSON.stringify(ids))
    : AsyncStorage.removeItem(TOLD);
}
