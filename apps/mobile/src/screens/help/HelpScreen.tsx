import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';

import { ActionButton } from '../../components/ActionButton';
import { AppText } from '../../components/AppText';
import { InputBox } from '../../components/InputBox';
import { Page } from '../../components/Page';
import { searchOver } from '../../domain/search';
import { useTranslation } from '../../i18n/translation';
import { useFreshContent } from '../shared/useFreshContent';
import { FaqEntry } from './FaqEntry';

export function HelpScreen() {
  const { t, either } = useTranslation();
  const navigation = useNavigation();
  const faq = useFreshContent('faq');
  const [query, setQuery] = useState('');
  const search = useMemo(
    () =>
      searchOver(faq, (item) =>
        either(`${item.questionAr} ${item.answerAr}`, `${item.questionEn} ${item.answerEn}`)
      ),
    [faq, either]
  );
  const found = search(query);
  return (
    <Page title={t('tabs.Help')}>
      <ActionButton
        look="outlined"
        icon="play-circle-outline"
        label={t('help.tutorials')}
        onPress={() => navigation.navigate('Tutorial')}
      />
      <AppText role="heading" size="header">
        {t('help.faq')}
      </AppText>
      <InputBox
        aria-label={t('app.search')}
        placeholder={t('app.search')}
        value={query}
        onChangeText={setQuery}
      />
      {found.length === 0 && <AppText tone="mutedInk">{t('app.noMatches')}</AppText>}
      {found.map((item) => (
        <FaqEntry key={item.id} item={item} />
      ))}
    </Page>
  );
}
