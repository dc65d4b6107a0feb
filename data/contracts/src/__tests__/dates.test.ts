import fc from 'fast-check';
import { expect, test } from 'vitest';

import { endsBefore, isCalendarDate, latestToday } from '../dates';
import { seeded } from '../test-utils/forms';

const twoDigits = (highest) => fc.nat(highest).map((number) => String(number).padStart(2, '0'));

test('a date exists exactly when the calendar gives it back', () => {
  const years = fc.integer({ min: 1900, max: 2100 });
  fc.assert(
    fc.property(years, twoDigits(13), twoDigits(32), (year, month, day) => {
      const date = `${year}-${month}-${day}`;
      const rolled = new Date(Date.UTC(year, month - 1, day)).toISOString();
      expect(isCalendarDate(date)).toBe(rolled.startsWith(date));
    }),
    { ...seeded, numRuns: 3000 }
  );
});

test.each([
  ['2013', true],
  ['2013-06', true],
  ['2000-02-29', true],
  ['1900-02-29', false],
  ['1899-12-31', false],
  ['90', false],
  ['2013-6', false],
  ['2013-06-01T00:00', false],
])('%s is a calendar date: %s', (date, exists) => {
  expect(isCalendarDate(date)).toBe(exists);
});

test.each([
  ['2012', '2013-01-01', true],
  ['2013-05-31', '2013-06', true],
  ['2013', '2013-06-15', false],
  ['2013-06-15', '2013', false],
  ['2013-06-15', '2013-06-15', false],
])('%s ends before %s begins: %s', (date, other, before) => {
  expect(endsBefore(date, other)).toBe(before);
});

test("nobody's today is later than the server's", () => {
  expect(latestToday(new Date('2027-01-07T00:30:00+03:00'))).toBe('2027-01-07');
  expect(latestToday(new Date('2027-01-07T00:00:00+14:00'))).toBe('2027-01-07');
  expect(latestToday(new Date('2027-01-06T23:59:59+14:00'))).toBe('2027-01-06');
});
