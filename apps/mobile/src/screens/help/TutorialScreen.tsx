import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { changePreferences } from '../../application/preferences';
import { ActionButton } from '../../components/ActionButton';
import { AppText } from '../../components/AppText';
import { Grow, Row } from '../../components/layout';
import { Page } from '../../components/Page';
import { IllustratedMessage } from '../../components/IllustratedMessage';
import { announce } from '../../device/ui/screenReader';
import { useTranslation } from '../../i18n/translation';
import { useFreshContent } from '../shared/useFreshContent';
import { LanguageSwitch } from '../signIn/LanguageSwitch';

export function TutorialScreen() {
  const { t, either } = useTranslation();
  const navigation = useNavigation();
  const slides = useFreshContent('tutorials');
  const [turned, setTurned] = useState(0);
  // The authority's own slides may arrive meanwhile, and be fewer.
  const index = Math.min(turned, slides.length - 1);
  const [slide, next] = slides.slice(index);
  const reopened = navigation.canGoBack();
  const finish = () => (reopened ? navigation.goBack() : changePreferences({ tutorialSeen: true }));

  function advance() {
    if (!next) return finish();
    setTurned(index + 1);
    announce(either(next.titleAr, next.titleEn));
  }

  const buttons = (
    <Row>
      {next && (
        <Grow>
          <ActionButton look="plain" label={t('signIn.skip')} onPress={finish} />
        </Grow>
      )}
      <Grow>
        <ActionButton
          label={t(next ? 'signIn.next' : 'signIn.done')}
          repeatable={!!next}
          onPress={advance}
        />
      </Grow>
    </Row>
  );
  return (
    <Page
      title={t('help.tutorials')}
      onBack={reopened ? finish : undefined}
      actions={!reopened && <LanguageSwitch />}
      footer={buttons}
      readOnly
    >
      {slide && (
        <IllustratedMessage
          picture={slide.id}
          title={either(slide.titleAr, slide.titleEn)}
          body={either(slide.bodyAr, slide.bodyEn)}
        />
      )}
      <AppText size="detail" tone="mutedInk" centred>
        {t('help.slide', { slide: index + 1, slides: slides.length })}
      </AppText>
    </Page>
  );
}
