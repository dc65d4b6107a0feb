const FIRST_LETTER =
  /([\u05d0-\u05ea\u0620-\u064a\u066e-\u06d3\u0750-\u077f\ufb1d-\ufdff\ufe70-\ufefc])|[A-Za-z\u00c0-\u052f\u0900-\u1fff\u3040-\ud7ff]/;
const PHONE_OR_REFERENCE = /R-\d{4}-\d+|\+?[\d\u0660-\u0669](?:[ -]?[\d\u0660-\u0669]){6,}/g;

/** By the first letter, or null where there is none. */
export function readsRightToLeft(text: string): boolean | null {
  const letter = FIRST_LETTER.exec(text);
  return letter ? letter[1] !== undefined : null;
}

/** Inside Arabic, the groups of a phone number or reference would otherwise swap places. */
export function isolateNumbers(text: string): string {
  return text.replace(PHONE_OR_REFERENCE, '\u2066$&\u2069');
}

/** On a line of its own, a reference is never split at a hyphen. */
export function referenceOnOwnLine(title: string): string {
  return title.replace(' R-', '\nR-');
}
