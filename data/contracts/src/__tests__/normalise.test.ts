import fc from 'fast-check';
import { expect, test } from 'vitest';

import { compact, countCharacters, normalisers, tidyText, toE164 } from '../normalise';
import { inDigitsFrom, seeded } from '../test-utils/forms';

test.each([
  ['00963 944 567 890', undefined, '+963944567890'],
  ['+49 0151-23456789', undefined, '+4915123456789'],
  ['0944567890', 'SY', '+963944567890'],
  ['\u202d+963 944 567 890\u202c', undefined, '+963944567890'],
  ['٠٠٩٦٣ (٩٤٤) ٥٦٧.٨٩٠', 'DE', '+963944567890'],
  ['0944567890', undefined, null],
  ['+963 9', undefined, null],
  ['+999 123 456 789', undefined, null],
  ['call +963944567890', undefined, null],
])('the phone %j, local to %s, is %s', (typed, country, number) => {
  expect(toE164(typed, country)).toBe(number);
});

test('Arabic-Indic and Persian digits read as 0-9', () => {
  fc.assert(
    fc.property(fc.nat().map(String), fc.constantFrom('٠', '۰'), (digits, zero) => {
      expect(compact(`\u200f ${inDigitsFrom(zero, digits)}`)).toBe(digits);
    }),
    seeded
  );
});

test('free text is trimmed, gets \\n line ends, and is otherwise kept', () => {
  expect(tidyText(' a\r\nb\rc  ٣\u200d😀\n')).toBe('a\nb\nc  ٣\u200d😀');
  expect(tidyText('\u200f \u200b')).toBe('');
});

test('a password is NFKC-normalised and never trimmed', () => {
  expect(normalisers.password(' ﻻe\u0301１ ')).toBe(' لاé1 ');
});

test('characters are counted as code points', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary' }), (text) => {
      expect(countCharacters(text)).toBe([...text].length);
    }),
    seeded
  );
});

test.each(['text', 'compact', 'password'])(
  'the server keeps what the app normalised as %s',
  (name) => {
    fc.assert(
      fc.property(fc.string({ unit: 'grapheme' }), (typed) => {
        const once = normalisers[name](typed);
        expect(normalisers[name](once)).toBe(once);
      }),
      seeded
    );
  }
);
