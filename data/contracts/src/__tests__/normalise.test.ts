import fc from 'fast-check';
import { expect, test } from 'vitest';

import {
  compact,
  countCharacters,
  isSamePassword,
  normalisers,
  tidyText,
  toE164,
} from '../normalise';
import { inDigitsFrom, seeded } from '../test-utils/forms';

test.each([
  ['00963 944 567 890', undefined, '+963944567890'],
  ['+49 0151-23456789', undefined, '+4915123456789'],
  ['0944567890', 'SY', '+963944567890'],
  ['\u202d+963 944 567 890\u202c', undefined, '+963944567890'],
  ['٠٠٩٦٣ (٩٤٤) ٥٦٧.٨٩٠', 'DE', '+963944567890'],
  ['0151/23456789', 'DE', '+4915123456789'],
  ['4915123456789', 'DE', '+4915123456789'],
  ['49 (0) 151 23456789', 'DE', '+4915123456789'],
  ['436641234567', 'AT', '+436641234567'],
  ['963944567890', 'SY', '+963944567890'],
  ['963944567890+', 'DE', '+963944567890'],
  ['+00963 944 567 890', undefined, '+963944567890'],
  // A local mobile number that happens to begin as its country code does.
  ['3931234567', 'IT', '+393931234567'],
  ['0944567890', 'AQ', null],
  ['0944567890', undefined, null],
  ['+963 9', undefined, null],
  ['+999 123 456 789', undefined, null],
  ['call +963944567890', undefined, null],
])('the phone %j, local to %s, is %s', (typed, country, number) => {
  expect(toE164(typed, country)).toBe(number);
});

test.each([
  ['123-456', '123456'],
  ['١٢٣ – ٤٥٦', '123456'],
  ['Your verification code: 123456. Do not share it with anyone.', '123456'],
  ['\u200fرمز التحقق: 123456. صالح لمدة 5 دقائق.\n07/01/2027 10:15', '123456'],
  ['1234567', '1234567'],
  ['123456 or 654321', '123456or654321'],
])('the code %j reads as %s', (typed, code) => {
  expect(normalisers.code(typed)).toBe(code);
});

test('a password keeps its digits as typed, yet is the same with 0-9', () => {
  expect(normalisers.password('كلمةسرية١٢')).toBe('كلمةسرية١٢');
  expect(isSamePassword('كلمةسرية١٢', 'كلمةسرية12')).toBe(true);
  expect(isSamePassword('Olive 12', 'olive 12')).toBe(false);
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
