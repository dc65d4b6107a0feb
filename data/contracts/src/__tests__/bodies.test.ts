import { expect, test } from 'vitest';

import { PhoneAndPasswordBody, RegisterBody, VerifyBody } from '../schemas/account';
import { check } from '../check';
import { checkMessage, checkStatusMove, checkSubmission } from '../checkBodies';
import { forms, reasonsOf, rules } from '../test-utils/forms';

const id = '3f0c1a52-7d1e-4b8a-9c55-0e6f2b7a9d10';

test.each(['123456', '١٢٣٤٥٦', '۱۲۳۴۵۶', '123 456'])('the code %s is 123456', (code) => {
  expect(check(VerifyBody, { challengeId: id, code }, rules).value.code).toBe('123456');
});

test.each([
  ['كلمةسرية١٢', undefined],
  [' a1     ', undefined],
  ['abcdef1', 'tooShort'],
  ['abcdefgh', 'invalid'],
  ['١٢٣٤٥٦٧٨', 'invalid'],
  ['a1'.repeat(101), 'tooLong'],
])('choosing the password %j gives %s', (password, reason) => {
  expect(reasonsOf(check(RegisterBody, { password }, rules)).password).toBe(reason);
});

test('logging in judges the phone, but leaves a weak password to be simply wrong', () => {
  const validate = (phone) =>
    reasonsOf(check(PhoneAndPasswordBody, { phone, password: 'x' }, rules));
  expect(validate('00963944567890')).toEqual({});
  expect(validate('+96394')).toEqual({ phone: 'invalid' });
  expect(validate(' ')).toEqual({ phone: 'required' });
});

test.each([null, 7, 'text', []])('a body of %j lacks every field', (body) => {
  expect(reasonsOf(check(VerifyBody, body, rules))).toEqual({
    challengeId: 'required',
    code: 'required',
  });
});

test('a submission is checked with its form, and a refused one still gives its id', () => {
  const sound = { id, type: 'detainee', fields: forms.detainee, attachmentIds: [] };
  const unsound = {
    ...sound,
    fields: { ...forms.detainee, fullName: '' },
    attachmentIds: [id, id],
  };

  expect(checkSubmission({ ...sound, id: id.toUpperCase(), attachmentIds: null }, rules)).toEqual({
    ok: true,
    value: sound,
  });
  expect(checkSubmission(unsound, rules)).toEqual({
    ok: false,
    fields: { fullName: 'required', attachmentIds: 'invalid' },
    value: { id, type: 'detainee' },
  });
  expect(reasonsOf(checkSubmission({ id, type: 'other' }, rules))).toEqual({ type: 'invalid' });
});

test('a message needs text or a file', () => {
  const validate = (rest) => reasonsOf(checkMessage({ id, requestId: id, ...rest }, rules));
  expect(validate({ body: 'Hello' })).toEqual({});
  expect(validate({ attachmentIds: [id] })).toEqual({});
  expect(validate({ body: ' ' })).toEqual({ body: 'required' });
});

test('a question or a decision needs its note', () => {
  const needsOne = (status) => reasonsOf(checkStatusMove({ status }, rules)).note === 'required';
  const asked = ['underReview', 'needsInfo', 'resolved', 'rejected', 'closed'];
  expect(asked.filter(needsOne)).toEqual(['needsInfo', 'resolved', 'rejected']);
});
