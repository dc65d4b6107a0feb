import { expect, test } from 'vitest';

import { answersOf, hasNeutralAnswer, prefillFor, serviceName, subjectOf } from '../answers';
import { serviceDefinitions, serviceForms, services } from '../services';
import { formatCalendarDate } from '../serviceStrings';

const departments = [{ id: 'traffic', nameAr: 'إدارة المرور', nameEn: 'Traffic' }];

const shown = (type, fields, locale = 'en') =>
  Object.fromEntries(
    answersOf({ type, fields }, locale, departments).map(({ label, value }) => [label, value])
  );

test.each(services)('the %s answers come in the order of its form', (service) => {
  expect(Object.keys(serviceDefinitions[service].kinds)).toEqual(
    Object.keys(serviceForms[service].properties)
  );
});

test('each answer is put in words by its kind, and a field that was not asked is left out', () => {
  const fields = {
    subject: 'service',
    departmentId: 'traffic',
    employee: null,
    incidentDate: '2024-03-27',
    incidentPlace: '2024-03-27',
  };
  expect(shown('complaint', fields)).toEqual({
    'What is the complaint about?': 'A department’s service',
    'Department you are complaining about': 'Traffic',
    'Date of the incident': '27 March 2024',
    'Place of the incident': '2024-03-27',
    'What happened?': 'Not given',
  });
  expect(shown('travelBan', { countryOfResidence: 'DE' }, 'ar')).toMatchObject({
    'بلد الإقامة الحالي': 'ألمانيا',
  });
});

test.each([
  ['1990-01-01', '1 January 1990', '1990/1/1'],
  ['2013-06', 'June 2013', '2013/6'],
  ['2013', '2013', '2013'],
])('%s is %s, and %s in Arabic', (date, english, arabic) => {
  expect([formatCalendarDate(date, 'en'), formatCalendarDate(date, 'ar')]).toEqual([
    english,
    arabic,
  ]);
});

test.each([
  ['complaint', 'Traffic', false],
  ['travelBan', 'Samer', false],
  ['detainee', 'Samer', true],
  ['pension', null, true],
])('a %s request is about %s, and whether its answer is neutral is %s', (type, about, neutral) => {
  const fields = { departmentId: 'traffic', fullName: 'Samer' };
  expect(subjectOf({ type, fields }, 'en', departments)).toBe(about);
  expect(hasNeutralAnswer(type)).toBe(neutral);
});

test('a service, field or choice from a newer server is shown as it was sent', () => {
  expect(serviceName('pension', 'ar')).toBe('طلب');
  expect(shown('pension', { startDate: '2020-01', note: null })).toEqual({ startDate: '2020-01' });
  expect(shown('detainee', { relationship: 'neighbour', nickname: 'Abu Ali' })).toMatchObject({
    'The detainee is my…': 'neighbour',
    nickname: 'Abu Ali',
  });
});

test('only the form about the applicant starts with the account’s details', () => {
  const user = { fullName: 'Layla Haddad', nationalId: null };
  expect(prefillFor('travelBan', user)).toEqual({ fullName: 'Layla Haddad', nationalId: '' });
  expect(prefillFor('detainee', user)).toEqual({});
});
