import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { changePreferences } from '../../application/preferences';
import { ActionButton } from '../../components/ActionButton';
import { AppText } from '../../components/AppText';
import { Page } from '../../components/Page';
import { IllustratedMessage } from '../../components/IllustratedMessage';
import { announce } from '../../device/ui/screenReader';
import { useTranslation } from '../../i18n/translation';
import { useFreshContent } from '../shared/useFreshContent';

export function TutorialScreen() {
  const { t, either } = useTranslation();
  const navigation = useNavigation();
  const slides = useFreshContent('tutorials');
  const [index, setIndex] = useState(0);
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
        <IllustratedMessage
          picture={slide.id}
          title={either(slide.titleAr, slide.titleEn)}
          body={either(slide.bodyAr, slide.bodyEn)}
        />
      )}
      <AppText size="detail" tone="mutedInk" centred>
        {t('filing.step', { step: index + 1, steps: slides.length })}
      </AppText>
      <ActionButton label={t(next ? 'signIn.next' : 'signIn.done')} onPress={advance} />
      {next && <ActionButton look="plain" label={t('signIn.skip')} onPress={finish} />}
    </Page>
  );
}
