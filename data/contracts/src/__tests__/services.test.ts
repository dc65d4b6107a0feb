import fc from 'fast-check';
import { expect, test } from 'vitest';

import { check } from '../check';
import { reasons } from '../errors';
import { countCharacters } from '../normalise';
import { serviceForms, services } from '../services';
import { checkForm, forms, reasonsOf, rules, seeded } from '../test-utils/forms';

test.each(services)('a sound %s form passes unchanged, without unknown keys', (service) => {
  expect(checkForm(service, { status: 'resolved' })).toEqual({ ok: true, value: forms[service] });
});

test.each(services)('an empty %s form names every field that is not optional', (service) => {
  const required = Object.keys(forms[service]).filter((name) => forms[service][name] !== null);
  expect(reasonsOf(check(serviceForms[service], {}, rules))).toEqual(
    Object.fromEntries(required.map((name) => [name, 'required']))
  );
});

test.each([
  ['travelBan', 'dateOfBirth', '٢٠٠٧-٠٣-٢٧', '2007-03-27'],
  ['travelBan', 'dateOfBirth', rules.today, rules.today],
  ['travelBan', 'passportNumber', '\u200fN ۰۰۷', 'N007'],
  ['travelBan', 'countryOfResidence', 'de', 'DE'],
  ['complaint', 'employee', '  ', null],
  ['detainee', 'detentionDate', '2027', '2027'],
  ['detainee', 'detentionDate', '1991-01', '1991-01'],
  ...['<b>hi</b>', '=1+1', "'; --"].map((text) => ['detainee', 'fullName', text, text]),
])('%s: %s %j is kept as %j', (service, name, typed, kept) => {
  expect(checkForm(service, { [name]: typed }).value[name]).toBe(kept);
});

test.each([
  ['travelBan', 'dateOfBirth', '2027-01-07', 'future'],
  ['travelBan', 'dateOfBirth', '1990-02-31', 'invalid'],
  ['travelBan', 'dateOfBirth', '90-01-01', 'invalid'],
  ['travelBan', 'dateOfBirth', '1990', 'invalid'],
  ['travelBan', 'countryOfResidence', 'ZZ', 'invalid'],
  ['travelBan', 'nationalId', '1'.repeat(41), 'tooLong'],
  ['travelBan', 'reason', ` ${'😀'.repeat(19)} `, 'tooShort'],
  ['complaint', 'departmentId', 'nowhere', 'invalid'],
  ['complaint', 'incidentPlace', 7, 'invalid'],
  ['detainee', 'detentionDate', '2027-02', 'future'],
  ['detainee', 'detentionDate', '1990-12-31', 'beforeBirth'],
  ['detainee', 'dateOfBirth', '2030', 'future'],
  ['detainee', 'description', '\u200f', 'required'],
])('%s: %s %j is refused as %s, and nothing else is', (service, name, typed, reason) => {
  expect(reasonsOf(checkForm(service, { [name]: typed }))).toEqual({ [name]: reason });
});

test('the counter and the check agree on 3,000 characters with emoji and line breaks', () => {
  const description = 'م\n😀'.repeat(1000);
  expect(countCharacters(description)).toBe(3000);
  expect(checkForm('complaint', { description }).ok).toBe(true);
  expect(reasonsOf(checkForm('complaint', { description: `${description}.` }))).toEqual({
    description: 'tooLong',
  });
});

test.each(services)(
  'any value in a %s form is refused with a reason, or passes twice',
  (service) => {
    const names = Object.keys(forms[service]);
    const anything = fc.oneof(fc.anything(), fc.string({ unit: 'grapheme' }));
    fc.assert(
      fc.property(fc.constantFrom(...names), anything, (name, value) => {
        const checked = checkForm(service, { [name]: value });
        if (checked.ok) expect(checkForm(service, checked.value)).toEqual(checked);
        else expect(reasons).toContain(checked.fields[name] ?? checked.fields.detentionDate);
      }),
      seeded
    );
  }
);
