import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';

import { refreshContent, useContent } from '../../application/content';
import { ActionButton } from '../../components/ActionButton';
import { Copy } from '../../components/Copy';
import { InputBox } from '../../components/InputBox';
import { Page } from '../../components/Page';
import { searchOver } from '../../domain/search';
import { useWords } from '../../i18n/words';
import { LoadState } from '../shared/LoadState';
import { useLoading } from '../shared/useLoading';
import { FaqEntry } from './FaqEntry';

export function HelpScreen() {
  const { t, either } = useWords();
  const navigation = useNavigation();
  const faq = useContent((content) => content.faq);
  const loading = useLoading(() => refreshContent('faq'));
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
        glyph="play-circle-outline"
        label={t('help.tutorials')}
        onPress={() => navigation.navigate('Tutorial')}
      />
      <Copy role="heading" size="header">
        {t('help.faq')}
      </Copy>
      <InputBox
        aria-label={t('app.search')}
        placeholder={t('app.search')}
        value={query}
        onChangeText={setQuery}
      />
      {faq.length === 0 && <LoadState {...loading} />}
      {faq.length > 0 && found.length === 0 && <Copy tone="mutedInk">{t('app.noMatches')}</Copy>}
      {found.map((item) => (
        <FaqEntry key={item.id} item={item} />
      ))}
    </Page>
  );
}
