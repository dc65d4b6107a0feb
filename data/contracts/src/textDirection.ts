const RTL_LETTERS =
  '\u05d0-\u05ea\u0620-\u064a\u066e\u066f\u0671-\u06d3\u0750-\u077f\ufb1d-\ufdff\ufe70-\ufefc';
const LTR_LETTERS =
  'A-Za-z\u00c0-\u00d6\u00d8-\u00f6\u00f8-\u02af\u0370-\u052f\u0904-\u1fff\u3041-\ud7ff';
const WORD = new RegExp(`([${RTL_LETTERS}]+)|[${LTR_LETTERS}]+`, 'g');

/** Links, mail addresses and file names are Latin in a sentence of any language. */
const withoutAddresses = (text: string) =>
  text.replace(/[!-~]+/g, (run) => (/\.[a-z]{2}/.test(run) ? ' ' : run));

const DIGIT = '[0-9\u0660-\u0669\u06f0-\u06f9]';
const DIGITS = new RegExp(DIGIT, 'g');
const SPACE = '[ \u00a0\u2009\u202f]';
const DASH = '[-\u2010-\u2015\u2212]';
const PART = `(?:\\(\\+?${DIGIT}+\\)|${DIGIT})`;

// These keep their order unaided, and are no part of a number that stands beside them.
const DATE = `${DIGIT}{1,4}[/.]${DIGIT}{1,2}[/.]${DIGIT}{1,4}(?![/.]?${DIGIT})`;
const DATE_OR_TIME = `${DATE}|${DIGIT}{1,2}(?::${DIGIT}{2})+`;

const NARROW_GAP = `(?:${SPACE}|${DASH})(?!${DATE_OR_TIME})`;
const WIDE_GAP = `(?:${SPACE}|${DASH}|/){1,3}(?!${DATE_OR_TIME})|\\.`;
const groupsPartedBy = (gap: string) => `${PART}(?:(?:${gap})?${PART})*`;

// Only what starts with + or 0 may have wide gaps: `2013 - 2015` is two numbers.
const PHONE = `(?:\\+${SPACE}?|(?=\\(?[+0\u0660\u06f0]))${groupsPartedBy(WIDE_GAP)}`;
const OTHER_NUMBER = `(?:\\b[A-Za-z]+-?)?${groupsPartedBy(NARROW_GAP)}`;
const NUMBER = new RegExp(`(${DATE_OR_TIME})|${PHONE}|${OTHER_NUMBER}`, 'g');

const FEWEST_DIGITS_IN_A_PHONE = 7;
const THOUSANDS = new RegExp(`^${DIGIT}{1,3}${SPACE}${DIGIT}{3}$`);

function isMostlyRightToLeft(text: string): boolean | null {
  let first: boolean | null = null;
  let lead = 0;
  for (const [word, rtl] of text.matchAll(WORD)) {
    first ??= !!rtl;
    lead += rtl ? word.length : -word.length;
  }
  return lead === 0 ? first : lead > 0;
}

/** By most of the letters, then by the first. Null where there is none. */
export function readsRightToLeft(text: string): boolean | null {
  return isMostlyRightToLeft(withoutAddresses(text)) ?? isMostlyRightToLeft(text);
}

/** By the first letter, which is how systems guess. Null where there is none. */
export function startsRightToLeft(text: string): boolean | null {
  const [first] = text.matchAll(WORD);
  return first ? !!first[1] : null;
}

/** Beside Arabic, the groups of a phone number or reference would otherwise swap places. */
export function isolateNumbers(text: string): string {
  return text.replace(NUMBER, (number, dateOrTime?: string) => {
    const others = number.replace(DIGITS, '');
    const long = number.length - others.length >= FEWEST_DIGITS_IN_A_PHONE;
    if (dateOrTime || !others || !(long || THOUSANDS.test(number))) return number;
    // Even inside an isolate, groups of Arabic-Indic digits run right to left unless a mark parts them.
    return `\u2066${number.replace(/[^\u0660-\u0669(+](?=\(?[\u0660-\u0669])/g, '$&\u200e')}\u2069`;
  });
}
