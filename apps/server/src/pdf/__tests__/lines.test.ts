import fc from 'fast-check';
import { expect, test } from 'vitest';

import { linesOf } from '../lines';

const lay = (text, width = 200) =>
  linesOf(text, { width, weight: '400Regular', rightToLeft: true, measure: (run) => run.length });

/** The characters of the glyphs that get drawn, from left to right. */
const asDrawn = ({ runs }) =>
  runs
    .flatMap(({ text, typeface }) => typeface.font.layout(text).glyphs)
    .map(({ codePoints }) => String.fromCodePoint(...codePoints))
    .join('')
    .replaceAll('\u00a0', ' ');

const backwards = (word) => [...word].reverse().join('');
const [request, phone] = ['طلب', 'هاتف'];

test.each([
  [
    `${request} R-2027-000123 ${phone}.`,
    `.${backwards(phone)} R-2027-000123 ${backwards(request)}`,
  ],
  [`${phone} +963 944 567 890`, `+963 944 567 890 ${backwards(phone)}`],
  [`${phone} ٠٩٤٤ ٥٦٧ ٨٩٠`, `٠٩٤٤ ٥٦٧ ٨٩٠ ${backwards(phone)}`],
  [`${request} (${phone})`, `(${backwards(phone)}) ${backwards(request)}`],
  [`PDF ${request} ${phone}`, `${backwards(phone)} ${backwards(request)} PDF`],
  [`${request} 😢 🙏 ${phone}`, `${backwards(phone)} 🙏 😢 ${backwards(request)}`],
  [`30 days for the ${request} ${phone}.`, `30 days for the ${backwards(`${request} ${phone}`)}.`],
])('%s is drawn in order', (text, drawn) => {
  expect(lay(text).map(asDrawn)).toEqual([drawn]);
});

test('lines are broken before they are ordered, and never inside a phone number', () => {
  expect(lay(`${request} ${phone} +963 944 567 890 ${request}`, 20).map(asDrawn)).toEqual([
    backwards(`${request} ${phone}`),
    `${backwards(request)} +963 944 567 890`,
  ]);
});

test('Arabic letters take their joined forms', () => {
  const [{ text, typeface }] = lay('ععع')[0].runs;
  expect(new Set(typeface.font.layout(text).glyphs.map(({ id }) => id)).size).toBe(3);
});

test('whatever the mix, no letter is lost and no line is too wide', () => {
  const unit = fc.constantFrom(...'abğЖسلم12٣٤ +-.،\n\t\u200f\u202e\u2066😢');
  const visible = (text) => [...text.replace(/[\s\p{Cf}]/gu, '')].sort();
  fc.assert(
    fc.property(fc.string({ unit, maxLength: 120, size: 'max' }), (text) => {
      const lines = lay(text, 12);
      const drawn = lines.flatMap(({ runs }) => runs.map((run) => run.text)).join('');
      expect(visible(drawn)).toEqual(visible(text));
      expect(Math.max(...lines.map(({ width }) => width))).toBeLessThanOrEqual(12);
    }),
    { seed: 1, numRuns: 200 }
  );
});
