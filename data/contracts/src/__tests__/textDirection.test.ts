import { expect, test } from 'vitest';

import { isolateNumbers, readsRightToLeft } from '../textDirection';

test.each([
  ['PDF الجواز مرفق، هل وصل؟', true],
  ['سامر was taken in June', false],
  ['هو is', true],
  ['٠٩٤٤ 567', null],
])('whether %s reads right to left is %s', (text, rtl) => {
  expect(readsRightToLeft(text)).toBe(rtl);
});

test.each(['+963 944 567 890', '(011) 234-5678', 'R-2027-000123', 'N1234567'])(
  '%s is kept in one piece',
  (number) => {
    expect(isolateNumbers(`الرقم ${number} لطفا`)).toBe(`الرقم \u2066${number}\u2069 لطفا`);
  }
);

test.each(['الغرف 3 4 5', 'رقمي 0944567890', 'في 2013/6/27'])('%s is left alone', (text) => {
  expect(isolateNumbers(text)).toBe(text);
});
