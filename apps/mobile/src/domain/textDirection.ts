import { isolateNumbers, readsRightToLeft, startsRightToLeft } from '@complaints/contracts';

/** Neighbouring paragraphs that read the same way. `rtl` is null where there are no words. */
export type TextBlock = { text: string; rtl: boolean | null };

// Each takes the blank lines above it.
const PARAGRAPH = /\s*\S[^\n]*/g;
const HEBREW_OR_ARABIC = /[\u0590-\u077f\ufb1d-\ufefc]/;

/** The letter in a reference or passport number says nothing of the language around it. */
const withoutIsolates = (text: string) => text.replace(/\u2066[^\u2069]*\u2069/g, '');

/** Splits what someone wrote wherever its direction changes. */
export function directionBlocks(text: string): TextBlock[] {
  const blocks: TextBlock[] = [];
  for (const paragraph of text.match(PARAGRAPH) ?? [text]) {
    const rtl = readsRightToLeft(withoutIsolates(isolateNumbers(paragraph)));
    const last = blocks.at(-1);
    if (last && (rtl === null || last.rtl === null || last.rtl === rtl)) {
      last.text += paragraph;
      last.rtl ??= rtl;
    } else {
      blocks.push({ text: paragraph.replace(/^\n/, ''), rtl });
    }
  }
  return blocks;
}

/** Only text with Arabic letters or digits needs the marks. */
export function withOrderedNumbers(text: string, rtl: boolean): string {
  return rtl || HEBREW_OR_ARABIC.test(text) ? isolateNumbers(text) : text;
}

/** Starts a paragraph with a mark wherever its first letter would give it the wrong direction. */
export function withDirectionMarks(text: string, rtl: boolean): string {
  return text.replace(/[^\n]+/g, (paragraph) =>
    (startsRightToLeft(withoutIsolates(paragraph)) ?? false) === rtl
      ? paragraph
      : (rtl ? '\u200f' : '\u200e') + paragraph
  );
}

/** On a line of its own, a reference is never split at a hyphen. */
export function referenceOnOwnLine(title: string): string {
  return title.replace(' R-', '\nR-');
}
