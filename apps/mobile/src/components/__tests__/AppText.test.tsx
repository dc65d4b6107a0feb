import { render, screen } from '@testing-library/react-native';
import { I18nManager, Platform, StyleSheet } from 'react-native';

import { LanguageContext } from '../../i18n/translation';
import { AppText } from '../AppText';

/** By React Native's TextLayoutManager.kt and RCTAttributedTextUtils.mm. */
function asThePhoneLaysOut({ props }) {
  const { textAlign, writingDirection } = StyleSheet.flatten(props.style);
  const side = (textAlign === 'left') === I18nManager.isRTL ? 'right' : 'left';
  return props.children.split('\n').map((line) => {
    const [first = ''] = /[\p{L}\u200e\u200f]/u.exec(line.replace(/\u2066.*?\u2069/g, '')) ?? [];
    const guessed = /[\p{Script=Arabic}\u200f]/u.test(first) ? 'rtl' : 'ltr';
    return `${Platform.OS === 'ios' ? writingDirection : guessed} ${side}`;
  });
}

describe.each([
  ['ar', 'right'],
  ['en', 'left'],
])('with the interface in %s', (language, pageSide) => {
  async function layOut(text) {
    const mirrored = jest.replaceProperty(I18nManager, 'isRTL', language === 'ar');
    await render(<LanguageContext value={language}>{text}</LanguageContext>);
    const lines = screen.getAllByText(/./).flatMap(asThePhoneLaysOut);
    mirrored.restore();
    return lines;
  }

  test('each paragraph takes the direction of most of its letters, and is aligned to it', async () => {
    const paragraphs = {
      'PDF الجواز مرفق، هل وصل؟': 'rtl right',
      '+963 944 567 890': 'rtl right',
      'سامر was taken in June.': 'ltr left',
      '30 days are allowed for an appeal.': 'ltr left',
      'رقمي ٠٩٤٤ ٥٦٧ ٨٩٠': 'rtl right',
    };
    const text = Object.keys(paragraphs).join('\n');
    expect(await layOut(<AppText typed>{text}</AppText>)).toEqual(Object.values(paragraphs));
  });

  test('a reference alone reads left to right, and stays under its label', async () => {
    expect(await layOut(<AppText typed>R-2027-000123</AppText>)).toEqual([`ltr ${pageSide}`]);
  });
});
