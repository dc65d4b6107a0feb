import {
  defaultDepartments,
  PhoneAndPasswordBody,
  ResetConfirmBody,
  VerifyBody,
} from '@complaints/contracts';

import { filledForm } from '../../test-utils/runningApp';
import { readNewPasswordForm } from '../newPasswordForm';
import { readForm } from '../readForm';
import { readServiceForm, uncheckedFields } from '../serviceForm';
import { readTypedDate } from '../typedDate';

const TEXT = 'Nobody answered at the counter.';
const parts = (day, month, year) => ({ day, month, year });
const read = (service, change) =>
  readServiceForm(service, { ...filledForm(service, TEXT), ...change }, defaultDepartments);
const readPhone = (country, number) =>
  readForm(PhoneAndPasswordBody, { phone: { country, number }, password: 'x' });

afterEach(() => jest.useRealTimers());

test.each(['١٢٣٤٥٦', '۱۲۳۴۵۶', '123 456', '123-456', 'رمز التحقق: 123456. لا تشاركه مع أحد.'])(
  'the code %s reads as 123456',
  (code) => {
    expect(readForm(VerifyBody, { challengeId: 'c', code }).value.code).toBe('123456');
  }
);

test.each([
  ['DE', '00963 944 567 890', '+963944567890'],
  ['', '+49 0151-23456789', '+4915123456789'],
  ['DE', '0151/23456789', '+4915123456789'],
  ['DE', '4915123456789', '+4915123456789'],
  ['SY', '0944567890', '+963944567890'],
  ['SY', '٠٩٤٤٥٦٧٨٩٠', '+963944567890'],
  ['DE', '\u202d+963 944 567 890\u202c', '+963944567890'],
])('with "%s" picked, the phone %s is %s', (country, number, e164) => {
  expect(readPhone(country, number).value.phone).toBe(e164);
});

test('a local number with no country asks for one', () => {
  expect(readPhone('', '0944567890').problems).toEqual({ phone: { code: 'countryCodeNeeded' } });
});

test('an Arabic password is accepted, and its confirmation must match', () => {
  const values = { resetToken: 't', password: 'كلمةسرية١٢', confirmation: 'كلمةسرية١٢' };
  expect(readNewPasswordForm(ResetConfirmBody, values).ok).toBe(true);
  expect(readNewPasswordForm(ResetConfirmBody, { ...values, confirmation: 'x' }).problems).toEqual({
    confirmation: { code: 'passwordsDiffer' },
  });
});

test('a password is sent as typed, and its confirmation may use the other digits', () => {
  const values = { resetToken: 't', password: 'كلمةسرية١٢', confirmation: 'كلمةسرية12' };
  expect(readNewPasswordForm(ResetConfirmBody, values).value.password).toBe('كلمةسرية١٢');
});

test.each([
  [parts('٢٧', '٣', '٢٠٠٧'), false, '2007-03-27'],
  [parts('1', '1', '1990'), false, '1990-01-01'],
  [parts('29', '2', '2024'), false, '2024-02-29'],
  [parts('', '', '2013'), true, '2013'],
  [parts('', '6', '2013'), true, '2013-06'],
  [parts('31', '2', '2023'), false, { code: 'noSuchDay', count: 28 }],
  [parts('1', '1', '90'), false, { code: 'yearDigits' }],
  [parts('1', '13', '1990'), false, { code: 'noSuchMonth' }],
  [parts('1', 'May', '1990'), false, { code: 'digitsOnly' }],
  [parts('', '', '2013'), false, { code: 'dateIncomplete' }],
  [parts('4', '', '2013'), true, { code: 'monthNeeded' }],
])('the date %j (approximate: %s) reads as %j', (typed, approximate, expected) => {
  expect(readTypedDate(typed, approximate)).toEqual(expected);
});

test("today's date is accepted at 00:30, and tomorrow's is not (acceptance check 5)", () => {
  jest.useFakeTimers({ now: new Date(2027, 0, 6, 0, 30) });
  expect(read('complaint', { incidentDate: parts('6', '1', '2027') }).ok).toBe(true);
  expect(read('travelBan', { dateOfBirth: parts('7', '1', '2027') }).problems).toEqual({
    dateOfBirth: { code: 'future' },
  });
});

test('a detention cannot come before the birth', () => {
  expect(read('detainee', { detentionDate: parts('', '', '2001') }).problems).toEqual({
    detentionDate: { code: 'beforeBirth' },
  });
});

test('3,000 characters with emoji and line breaks fit, and one more does not', () => {
  const description = '😀\nب'.repeat(1000);
  expect(read('complaint', { description }).value.description).toBe(description);
  expect(read('complaint', { description: `${description}!` }).problems).toEqual({
    description: { code: 'tooLong', count: 3000 },
  });
});

test.each(['<b>hi</b>', '=1+1', "'; --"])('%s stays as typed', (incidentPlace) => {
  expect(read('complaint', { incidentPlace }).value.incidentPlace).toBe(incidentPlace);
});

test('the employee is sent only when the subject is an employee', () => {
  expect(read('complaint', { employee: 'Adel' }).value.employee).toBeNull();
  expect(read('complaint', { employee: 'Adel', subject: 'employee' }).value.employee).toBe('Adel');
});

test('a removed department spoils only that answer', () => {
  const values = { ...filledForm('complaint', TEXT), departmentId: 'abolished' };
  expect(read('complaint', values).problems).toEqual({ departmentId: { code: 'choose' } });
  expect(uncheckedFields('complaint', values)).toMatchObject({
    incidentDate: '2007-03-27',
    description: TEXT,
  });
});
