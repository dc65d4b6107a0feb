import { defaultContent, limits, services, statuses, statusName } from '@complaints/contracts';

import { ar } from '../ar';
import { en } from '../en';

const stringsIn = (tree) =>
  typeof tree === 'string' ? [tree] : Object.values(tree).flatMap(stringsIn);

test.each([
  ['answerEn', 'en', en],
  ['answerAr', 'ar', ar],
])('every name in bold in %s is on a screen of the app', (answer, locale, strings) => {
  const statusNames = services.map((type) =>
    statuses.map((status) => statusName({ type, status }, locale))
  );
  const onScreens = stringsIn([strings, statusNames]);
  const names = defaultContent.faq.flatMap((item) =>
    [...item[answer].matchAll(/\*\*(.+?):?\*\*/g)].map(([, name]) => name)
  );
  expect(names.length).toBeGreaterThan(20);
  expect(names.filter((name) => !onScreens.includes(name))).toEqual([]);
});

test.each([
  ['createAccount', [limits.passwordMinLength, limits.codeLength]],
  ['code', [limits.resendWaitSeconds, limits.codeLifetimeSeconds / 60, limits.codeTries]],
  ['attachments', [limits.filesPerSubmission, limits.fileBytes / 2 ** 20]],
  ['openLimit', [limits.openRequestsPerService]],
  ['statuses', [limits.autoCloseDays]],
  ['chat', [limits.messageLength, limits.filesPerMessage]],
  ['disagree', [limits.autoCloseDays]],
  ['deletion', [limits.erasePromiseDays]],
])('the answer on %s gives the limits %j', (id, expected) => {
  const { answerAr, answerEn } = defaultContent.faq.find((item) => item.id === id);
  for (const answer of [answerAr, answerEn]) {
    const withoutListNumbers = answer.replace(/^\d\. |,/gm, '');
    expect(withoutListNumbers.match(/\d+/g).map(Number)).toEqual(expected);
  }
});
