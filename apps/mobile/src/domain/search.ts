import { westernDigits } from '@complaints/contracts';

// Decomposing splits hamza and accents off their letters, so one range removes them all.
const MARKS = /[\u0300-\u036f\u0621\u0640\u064b-\u065f\u0670\u061c\u200b-\u200f\u202a-\u202e]/g;
const VARIANTS: Record<string, string> = { ة: 'ه', ى: 'ي', ی: 'ي', ک: 'ك', ٱ: 'ا', '’': "'" };

/** Text without the differences that people do not type consistently. */
export function searchKey(text: string): string {
  return westernDigits(text)
    .toLowerCase()
    .normalize('NFKD')
    .replace(MARKS, '')
    .replace(/[ةىیکٱ’]/g, (letter) => VARIANTS[letter] ?? letter);
}
