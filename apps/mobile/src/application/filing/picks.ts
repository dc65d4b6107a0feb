import type { FileRefusal } from '../../domain/fileKinds';
import { accountStore } from '../session/openAccount';

export type Picks = Readonly<{
  /** How many picked files are still being prepared. */
  preparing: number;
  trouble: 'denied' | 'failed' | null;
  refused: readonly { fileName: string; refusal: FileRefusal }[];
}>;

const NO_PICKS: Picks = { preparing: 0, trouble: null, refused: [] };

/** What became of each draft's last pick. It outlives the step, which the user may leave first. */
const store = accountStore<Record<string, Picks | undefined>>({});

export const picksOf = (key: string) => store.getState()[key] ?? NO_PICKS;

export const usePicks = (key: string) => store((picks) => picks[key] ?? NO_PICKS);

export function notePicks(key: string, change: (picks: Picks) => Partial<Picks>): void {
  store.setState({ [key]: { ...picksOf(key), ...change(picksOf(key)) } });
}

export function forgetPicks(key: string): void {
  notePicks(key, () => ({ trouble: null, refused: [] }));
}
