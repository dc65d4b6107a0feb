import { useNavigation } from '@react-navigation/native';
import { useEffect, useMemo, useState } from 'react';

import { ActionButton } from '../../components/ActionButton';
import { AppText } from '../../components/AppText';
import { IllustratedMessage } from '../../components/IllustratedMessage';
import { InputBox } from '../../components/InputBox';
import { Page } from '../../components/Page';
import { announce } from '../../device/ui/screenReader';
import { helpSearch } from '../../domain/helpSearch';
import { useTranslation } from '../../i18n/translation';
import type { ScreenProps } from '../../navigation/routes';
import { useFreshContent } from '../shared/useFreshContent';
import { AuthorityContact } from './AuthorityContact';
import { FaqEntry } from './FaqEntry';

const TYPING_PAUSE_MS = 800;

/** The question whose id is `topic` comes first, already open. */
function Questions({ topic }: Readonly<{ topic?: string }>) {
  const { t } = useTranslation();
  const faq = useFreshContent('faq');
  const [query, setQuery] = useState('');
  const searching = query !== '';
  // Indexed at the first key, so that the screen opens without that work.
  const search = useMemo(() => (searching ? helpSearch(faq) : null), [faq, searching]);
  const found = search?.(query) ?? [
    ...faq.filter(({ id }) => id === topic),
    ...faq.filter(({ id }) => id !== topic),
  ];

  useEffect(() => {
    if (!query) return;
    const tell = () => announce(t('app.matches', { found: found.length }));
    const waiting = setTimeout(tell, TYPING_PAUSE_MS);
    return () => clearTimeout(waiting);
  }, [query, found.length, t]);

  return (
    <>
      <AppText role="heading" size="header">
        {t('help.faq')}
      </AppText>
      <InputBox
        aria-label={t('app.search')}
        placeholder={t('app.search')}
        enterKeyHint="search"
        value={query}
        onChangeText={setQuery}
      />
      {found.length === 0 && <IllustratedMessage picture="noResults" body={t('help.noMatches')} />}
      {found.map((item) => (
        <FaqEntry key={item.id} item={item} startsOpen={item.id === topic} />
      ))}
    </>
  );
}

function HelpPage({ topic, onBack }: Readonly<{ topic?: string; onBack?(): void }>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Page title={t('tabs.Help')} onBack={onBack}>
      <ActionButton
        look="outlined"
        icon="play-circle-outline"
        label={t('help.tutorials')}
        onPress={() => navigation.navigate('Tutorial')}
      />
      <Questions topic={topic} />
      <AuthorityContact />
    </Page>
  );
}

export function HelpScreen() {
  return <HelpPage />;
}

export function SignInHelpScreen({ navigation, route }: ScreenProps<'SignInHelp'>) {
  return <HelpPage topic={route.params.topic} onBack={navigation.goBack} />;
}
