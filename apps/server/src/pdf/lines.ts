import { isolateNumbers, readsRightToLeft } from '@complaints/contracts';
import bidiFactory from 'bidi-js';

import { typefaces, type Typeface, type Weight } from './fonts';

// pdfkit shapes one Arabic word rightly, but knows nothing of direction beyond it. So text is cut
// into runs that it cannot get wrong, broken into lines, and only then is each line put in order.

type Run = { text: string; start: number; typeface: Typeface };
export type MeasuredRun = Run & { width: number };

/** Its runs go from left to right. */
export type Line = { runs: MeasuredRun[]; width: number; rightToLeft: boolean };

export type LineOptions = {
  width: number;
  weight: Weight;
  /** For a paragraph with no letters. */
  rightToLeft: boolean;
  measure: (text: string, typeface: Typeface) => number;
};

const bidi = bidiFactory();
const graphemes = new Intl.Segmenter();

const ARABIC_LETTER = /^(?=\p{L})\p{Script_Extensions=Arabic}/u;
/** The shaper reverses any run that holds one of these, Arabic-Indic digits included. */
const REVERSING = /\p{Script=Arabic}|\p{Script=Hebrew}/u;
/** The joiners stay, since they shape their neighbours. */
const INVISIBLE = /(?![\u200c\u200d])[\p{Cc}\p{Cf}]/gu;

const widthOf = (runs: MeasuredRun[]) => runs.reduce((sum, run) => sum + run.width, 0);

function drawable(grapheme: string, weight: Weight) {
  const faces = typefaces(weight);
  // Text copied from a PDF holds presentation forms, which fonts have only as plain letters.
  for (const text of [grapheme, grapheme.normalize('NFKC')]) {
    const typeface = faces.find((face) => face.covers(text));
    if (typeface) return { text, typeface };
  }
  return { text: grapheme, typeface: faces[0]! };
}

/** A run is part of one word, in one font and one direction. A space is a run of its own. */
function runsOf(paragraph: string, levels: Uint8Array, weight: Weight): Run[] {
  const runs: Run[] = [];
  let growing: Run | undefined;
  for (const { segment, index: start } of graphemes.segment(paragraph)) {
    const { text, typeface } = drawable(segment.replace(INVISIBLE, ''), weight);
    if (!text) continue;
    const backwards = levels[start]! % 2 === 1;
    const joins = backwards ? ARABIC_LETTER.test(text) : text !== ' ' && !REVERSING.test(text);
    if (joins && growing?.typeface === typeface && levels[growing.start] === levels[start]) {
      growing.text += text;
    } else {
      runs.push({ text: (backwards && bidi.getMirroredCharacter(text)) || text, start, typeface });
      growing = joins ? runs.at(-1) : undefined;
    }
  }
  return runs;
}

/** Halves a run until its parts fit a line. */
function measured(run: Run, options: LineOptions): MeasuredRun[] {
  const width = options.measure(run.text, run.typeface);
  const cut =
    width > options.width && graphemes.segment(run.text).containing(run.text.length / 2)?.index;
  if (!cut) return [{ ...run, width }];
  const halves = [
    { ...run, text: run.text.slice(0, cut) },
    { ...run, text: run.text.slice(cut), start: run.start + cut },
  ];
  return halves.flatMap((half) => measured(half, options));
}

/** Each word begins with the space before it, if it has one. */
function wordsOf(runs: MeasuredRun[]): MeasuredRun[][] {
  const words: MeasuredRun[][] = [[]];
  for (const run of runs) {
    if (run.text === ' ') words.push([]);
    words.at(-1)!.push(run);
  }
  return words;
}

function wrap(runs: MeasuredRun[], width: number): MeasuredRun[][] {
  const unbreakable = wordsOf(runs).flatMap((word) =>
    widthOf(word) > width ? word.map((run) => [run]) : [word]
  );
  const lines: MeasuredRun[][] = [[]];
  for (const part of unbreakable) {
    const line = lines.at(-1)!;
    if (widthOf(line) + widthOf(part) <= width) line.push(...part);
    else lines.push(part.filter((run) => run.text !== ' '));
  }
  return lines;
}

const keepNumbersWhole = (text: string) =>
  text.replace(/\u2066[^\u2066\u2069]*\u2069/g, (number) => number.replaceAll(' ', '\u00a0'));

function linesOfParagraph(typed: string, options: LineOptions): Line[] {
  const rightToLeft = readsRightToLeft(typed) ?? options.rightToLeft;
  const paragraph = keepNumbersWhole(
    isolateNumbers(typed.normalize().replaceAll('\t', ' ').trim())
  );
  // bidi-js reads UTF-16 units, and would take each half of an emoji for a Latin letter.
  const units = paragraph.replace(/[\ud800-\udfff]/g, '*');
  const embedding = bidi.getEmbeddingLevels(units, rightToLeft ? 'rtl' : 'ltr');
  const runs = runsOf(paragraph, embedding.levels, options.weight);

  return wrap(
    runs.flatMap((run) => measured(run, options)),
    options.width
  ).map((line) => {
    const order = bidi.getReorderedIndices(units, embedding, line[0]?.start, line.at(-1)?.start);
    const placeOf = (run: Run) => order.indexOf(run.start, line[0]!.start);
    const ordered = line.toSorted((one, other) => placeOf(one) - placeOf(other));
    return { runs: ordered, width: widthOf(line), rightToLeft };
  });
}

/** Each paragraph takes the direction of most of its letters, as in the app. */
export function linesOf(text: string, options: LineOptions): Line[] {
  const paragraphs = text.replace(/\n\s*\n/g, '\n\n').split(/[\n\u2028\u2029]/);
  return paragraphs.flatMap((paragraph) => linesOfParagraph(paragraph, options));
}
