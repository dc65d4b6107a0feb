import { useFocusEffect, useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { watchBackButton } from '../../application/deviceActions';
import {
  editFiling,
  filingDraft,
  readFiling,
  useFilingDraft,
  useIsSubmitted,
} from '../../application/filing/filing';
import { useOpenLimitReached, useRequest } from '../../application/tracking/requests';
import { Notice } from '../../components/Notice';
import { Page } from '../../components/Page';
import { filingSteps, type FilingStep } from '../../domain/drafts';
import { useTranslation } from '../../i18n/translation';
import type { ScreenProps } from '../../navigation/routes';
import { AttachmentsStep } from './AttachmentsStep';
import { DetailsStep, type Detour } from './DetailsStep';
import { ReviewStep } from './ReviewStep';
import { StepProgress } from './StepProgress';

export function FilingScreen({ navigation, route }: ScreenProps<'Filing'>) {
  const { service } = route.params;
  const { t } = useTranslation();
  const scroller = useRef<KeyboardAwareScrollViewRef>(null);
  const [detour, setDetour] = useState<Detour | null>(null);
  const step = useFilingDraft(service, (draft) => draft?.step);
  // Only the review follows the whole draft, so that typing redraws one field.
  const reviewed = useFilingDraft(service, (draft) => (draft?.step === 'review' ? draft : null));
  const submitted = useIsSubmitted(service);
  const atLimit = useOpenLimitReached(service);
  const [requestId] = useState(useFilingDraft(service, (draft) => draft?.requestId ?? ''));
  const filed = !!useRequest(requestId) && !step;

  // Replacing acts on the screen in front, which a push may have opened over this one.
  const focused = useIsFocused();
  useEffect(() => {
    if (filed && focused) navigation.replace('Confirmation', { requestId });
  }, [filed, focused, navigation, requestId]);

  function goTo(next: FilingStep, reason: Detour | null = null) {
    setDetour(reason);
    editFiling(service, { step: next });
  }

  function goBack() {
    const draft = filingDraft(service);
    const fromReview = detour && draft && readFiling(draft).ok;
    const earlier = fromReview ? 'review' : step && filingSteps[filingSteps.indexOf(step) - 1];
    if (earlier && !submitted) goTo(earlier);
    else navigation.goBack();
    return true;
  }

  useFocusEffect(() => watchBackButton(goBack));

  return (
    <Page key={step} scroller={scroller} title={t(`service.${service}.name`)} onBack={goBack}>
      {step && <StepProgress step={step} />}
      {step === 'details' && atLimit && <Notice tone="attention" text={t('failure.openLimit')} />}
      {step === 'details' && (
        <DetailsStep
          service={service}
          detour={detour}
          onDone={() => goTo(detour ? 'review' : 'attachments')}
          onRefused={() => scroller.current?.scrollTo({ y: 0, animated: false })}
        />
      )}
      {step === 'attachments' && (
        <AttachmentsStep service={service} onDone={() => goTo('review')} />
      )}
      {reviewed && (
        <ReviewStep
          draft={reviewed}
          onDetour={(reason) => goTo('details', reason)}
          onChangeFiles={() => goTo('attachments', {})}
          onFailed={() => requestAnimationFrame(() => scroller.current?.scrollToEnd())}
        />
      )}
    </Page>
  );
}
