import { defaultContent } from '@complaints/contracts';

import { helpSearch } from '../helpSearch';

const search = helpSearch(defaultContent.faq);
const idsFor = (query) => search(query).map(({ id }) => id);

test.each([
  ['SMS', 'code'],
  ['no sms code', 'code'],
  ['كود', 'code'],
  ['ما وصلني الكود', 'code'],
  ['track', 'follow'],
  ['Tracking my complaint', 'follow'],
  ['متابعة الطلب', 'follow'],
  ['reset password', 'forgotPassword'],
  ['كلمة السر', 'forgotPassword'],
  ['change password', 'changeDetails'],
  ['fingerprint', 'biometrics'],
  ['بصمه', 'biometrics'],
  ['معتقل', 'unknownDates'],
  ['كيف احذف حسابي؟', 'deletion'],
  ['my phone was stolen', 'lostSim'],
  ['ضاعت الشريحة', 'lostSim'],
  ['How long?', 'howLong'],
  ['appeal', 'disagree'],
  ['اعتراض', 'disagree'],
  ['تعديل الطلب', 'mistake'],
  ['notifications', 'notifications'],
  ['الاشعارات', 'notifications'],
  ['print', 'copy'],
  ["I didn't get the code", 'code'],
  ['login', 'forgotPassword'],
  ['ممنوع من السفر', 'chooseService'],
  ['بدي اشتكي', 'chooseService'],
  ['وين ابني', 'unknownDates'],
  ['رفضوا طلبي', 'disagree'],
  ['قديش بدو وقت الجواب', 'howLong'],
  ['كيف بحذف حسابي', 'deletion'],
  ['مين بيشوف طلبي', 'privacy'],
  ['is it safe', 'privacy'],
  ['file too big', 'attachments'],
  ['تغيير اللغة', 'language'],
  ['screenshot', 'copy'],
])('"%s" finds the question on %s first', (query, id) => {
  expect(idsFor(query)[0]).toBe(id);
});

test('a question that matches more words comes before one that matches fewer', () => {
  const entry = (id, questionEn, answerEn) => ({
    id,
    questionEn,
    answerEn,
    questionAr: '',
    answerAr: '',
  });
  const faq = [
    entry('one', 'Is there a fee?', 'No.'),
    entry('none', 'Where is the office?', 'In town.'),
    entry('two', 'What does it cost?', 'A visa has a fee.'),
  ];
  expect(helpSearch(faq)('visa fees').map(({ id }) => id)).toEqual(['two', 'one']);
});

test('a query that says nothing yet keeps every question, and a stray word finds none', () => {
  expect(search(' how do I ?')).toEqual(defaultContent.faq);
  expect(search('giraffe')).toEqual([]);
});
