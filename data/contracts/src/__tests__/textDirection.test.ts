import { expect, test } from 'vitest';

import { isolateNumbers, readsRightToLeft } from '../textDirection';

test.each([
  ['PDF الجواز مرفق، هل وصل؟', true],
  ['سامر was taken in June', false],
  ['هو is', true],
  ['2013_scan.pdf', false],
  ['راجع https://www.example.org/complaints/appeal للتفاصيل', true],
  ['بريدي layla.haddad@example.org', true],
  ['أرفقت scan_of_passport.pdf', true],
  ['سامر was taken.He is my son.', false],
  ['٠٩٤٤ 567', null],
])('whether %s reads right to left is %s', (text, rtl) => {
  expect(readsRightToLeft(text)).toBe(rtl);
});

test.each([
  '+963 944 567 890',
  '(011) 234-5678',
  'R-2027-000123',
  'N1234567',
  '0151/234 567 89',
  '0944 - 567 - 890',
  '0944  567  890',
  '0944–567–890',
  '0944\u202f567\u2011890',
  '+ 963 944 567 890',
  '(+963) 944 - 567890',
  '+33.6.12.34.56.78',
  '50 000',
])('%s is kept in one piece', (number) => {
  expect(isolateNumbers(`الرقم ${number} لطفا`)).toBe(`الرقم \u2066${number}\u2069 لطفا`);
});

test.each([
  'الغرف 3 4 5',
  'رقمي 0944567890',
  'في 2013/6/27',
  'بين 2013 - 2015',
  'في 27/3/2013 10:30',
])('%s is left alone', (text) => {
  expect(isolateNumbers(text)).toBe(text);
});

test.each([
  ['موعدك 2027-01-15 10:30', '2027-01-15'],
  ['في 27/3/2013 0944 567 890', '0944 567 890'],
  ['رقمي 0944 567 890. 30 يومًا مضت', '0944 567 890'],
])('in %s, only %s is one piece', (text, number) => {
  expect(isolateNumbers(text)).toBe(text.replace(number, `\u2066${number}\u2069`));
});
