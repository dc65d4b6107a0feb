const RTL_LETTERS =
  '\u05d0-\u05ea\u0620-\u064a\u066e\u066f\u0671-\u06d3\u0750-\u077f\ufb1d-\ufdff\ufe70-\ufefc';
const LTR_LETTERS =
  'A-Za-z\u00c0-\u00d6\u00d8-\u00f6\u00f8-\u02af\u0370-\u052f\u0904-\u1fff\u3041-\ud7ff';
const WORD = new RegExp(`([${RTL_LETTERS}]+)|[${LTR_LETTERS}]+`, 'g');

const DIGIT = '[0-9\u0660-\u0669\u06f0-\u06f9]';
const DIGITS = new RegExp(DIGIT, 'g');
const PART = `(?:\\(\\+?${DIGIT}+\\)|${DIGIT})`;
const NUMBER = new RegExp(`(?:\\+|\\b[A-Za-z]+-?)?${PART}(?:[ \u00a0-]?${PART})*`, 'g');
const FEWEST_DIGITS_IN_A_PHONE = 7;

/** By most of the letters, then by the first. Null where there is none. */
export function readsRightToLeft(text: string): boolean | null {
  let first: boolean | null = null;
  let lead = 0;
  for (const [word, rtl] of text.matchAll(WORD)) {
    first ??= !!rtl;
    lead += rtl ? word.length : -word.length;
  }
  return lead === 0 ? first : lead > 0;
}

/** By the first letter, which is how systems guess. Null where there is none. */
export function startsRightToLeft(text: string): boolean | null {
  const [first] = text.matchAll(WORD);
  return first ? !!first[1] : null;
}

/** Beside Arabic, the groups of a phone number or reference would otherwise swap places. */
export function isolateNumbers(text: string): string {
  return text.replace(NUMBER, (number) => {
    const others = number.replace(DIGITS, '');
    if (!others || number.length - others.length < FEWEST_DIGITS_IN_A_PHONE) return number;
    // Even inside an isolate, groups of Arabic-Indic digits run right to left unless a mark parts them.
    return `\u2066${number.replace(/[ \u00a0)-](?=\(?[\u0660-\u0669])/g, '$&\u200e')}\u2069`;
  });
}
