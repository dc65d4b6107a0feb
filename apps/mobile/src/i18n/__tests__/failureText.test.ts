import { renderHook } from '@testing-library/react-native';
import { createElement } from 'react';

import { Failure } from '../../domain/failure';
import { failureText } from '../failureText';
import { LanguageContext, useTranslation } from '../translation';

async function textOf(language, code, details) {
  const wrapper = ({ children }) => createElement(LanguageContext, { value: language }, children);
  const { result } = await renderHook(useTranslation, { wrapper });
  return failureText(result.current, new Failure(code, details));
}

test.each([
  ['resendTooSoon', 42, '42 seconds', '42 ثانية'],
  ['rateLimited', 61, '2 minutes', 'دقيقتين'],
  ['rateLimited', 420, '7 minutes', '7 دقائق'],
  ['rateLimited', 893, '15 minutes', '15 دقيقة'],
  ['sendLimit', 3590, '1 hour', 'ساعة'],
  ['codeLocked', 86_100, '24 hours', '24 ساعة'],
])('%s for %i seconds says %s', async (code, retryAfterSeconds, english, arabic) => {
  expect(await textOf('en', code, { retryAfterSeconds })).toContain(`in ${english}.`);
  expect(await textOf('ar', code, { retryAfterSeconds })).toContain(`بعد ${arabic}.`);
});

test('only a lock that a resend lifts advises one', async () => {
  expect(await textOf('en', 'codeLocked', {})).toContain('Resend');
  expect(await textOf('en', 'codeLocked', { retryAfterSeconds: 86_400 })).not.toContain('Resend');
});
