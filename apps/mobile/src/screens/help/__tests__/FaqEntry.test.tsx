import { render, screen } from '@testing-library/react-native';

import { LanguageContext } from '../../../i18n/translation';
import { FaqEntry } from '../FaqEntry';

test("a phone number in an authority's Arabic answer keeps its groups in order", async () => {
  const item = { questionAr: 'كيف أتصل بكم؟', answerAr: 'اتصل على **+963 11 222 3333** صباحًا.' };
  await render(
    <LanguageContext value="ar">
      <FaqEntry item={item} startsOpen />
    </LanguageContext>
  );
  expect(screen.getByText('\u2066+963 11 222 3333\u2069')).toBeOnTheScreen();
});
