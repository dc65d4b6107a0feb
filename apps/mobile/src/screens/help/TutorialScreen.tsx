import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { refreshContent, useContent } from '../../application/content';
import { changePreferences } from '../../application/preferences';
import { ActionButton } from '../../components/ActionButton';
import { Copy } from '../../components/Copy';
import { Page } from '../../components/Page';
import { Poster } from '../../components/Poster';
import { announce } from '../../device/screenReader';
import { useWords } from '../../i18n/words';
import { useLoading } from '../shared/useLoading';

export function TutorialScreen() {
  const { t, either } = useWords();
  const navigation = useNavigation();
  const slides = useContent((content) => content.slides);
  const [index, setIndex] = useState(0);
  useLoading(() => refreshContent('slides'));
  const [slide, next] = slides.slice(index);
  const reopened = navigation.canGoBack();
  const finish = () => (reopened ? navigation.goBack() : changePreferences({ tutorialSeen: true }));

  function advance() {
    if (!next) return finish();
    setIndex(index + 1);
    announce(either(next.titleAr, next.titleEn));
  }

  return (
    <Page title={t('help.tutorials')} onBack={reopened ? finish : undefined}>
      {slide && (
        <Poster
          picture={slide.id}
          title={either(slide.titleAr, slide.titleEn)}
          body={either(slide.bodyAr, slide.bodyEn)}
        />
      )}
      <Copy size="detail" tone="mutedInk" centred>
        {t('filing.step', { step: index + 1, steps: slides.length })}
      </Copy>
      <ActionButton label={t(next ? 'signIn.next' : 'signIn.done')} onPress={advance} />
      {next && <ActionButton look="plain" label={t('signIn.skip')} onPress={finish} />}
    </Page>
  );
}
