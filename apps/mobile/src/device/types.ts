// What an adapter and its .web sibling share; the sibling cannot import the file that it replaces.
import type { SQLiteDatabase } from 'expo-sqlite';

export type Language = 'ar' | 'en';

export type BiometricPrompt = { message: string; cancel: string };

export type TokenRelease =
  | { outcome: 'released'; token: string }
  | { outcome: 'failed' | 'cancelled' | 'lockedOut' | 'voided' };

export type PlainFile = { uri: string; release(): void };

export type PickSource = 'camera' | 'gallery' | 'documents';

export type PickedFile = {
  name: string;
  measure(): Promise<number>;
  read(): Promise<Uint8Array>;
  /** Removes the picker's copy, never the user's own file. */
  discard(): void;
};

export type PickResult =
  { outcome: 'picked'; files: PickedFile[] } | { outcome: 'cancelled' } | { outcome: 'denied' };

export type PhotoFormat = 'jpeg' | 'png';

export type Push = { requestId: string; kind: 'status' | 'message'; text: string };

export interface PushGateway {
  register(token: string): Promise<void>;
  onReceive(handler: (push: Push) => void): () => void;
  onOpen(handler: (push: Push) => void): () => void;
}

export type Database = Pick<
  SQLiteDatabase,
  'execAsync' | 'runAsync' | 'getAllAsync' | 'getFirstAsync'
>;
