import { useFocusEffect, useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { watchBackButton } from '../../application/deviceActions';
import { editFiling, useFilingDraft, useIsSubmitted } from '../../application/filing/filing';
import { useRequest } from '../../application/tracking/requests';
import { filingSteps, type FilingStep } from '../../domain/drafts';
import type { ScreenProps } from '../../navigation/routes';
import { useFreshContent } from '../shared/useFreshContent';
import { AttachmentsStep } from './AttachmentsStep';
import { DetailsStep, type Detour } from './DetailsStep';
import { ReviewStep } from './ReviewStep';
import { StepPage } from './StepPage';

const position = (step: FilingStep) => filingSteps.indexOf(step);

export function FilingScreen({ navigation, route }: ScreenProps<'Filing'>) {
  const { service } = route.params;
  useFreshContent('departments');
  // The draft keeps the furthest step reached, which is where it reopens.
  const furthest = useFilingDraft(service, (draft) => draft?.step);
  const [chosen, setChosen] = useState(furthest ?? 'details');
  const [detour, setDetour] = useState<Detour | null>(null);
  const submitted = useIsSubmitted(service);
  const step = submitted ? 'review' : chosen;
  const [requestId] = useState(useFilingDraft(service, (draft) => draft?.requestId ?? ''));
  const filed = !!useRequest(requestId) && !furthest;

  // Replacing acts on the screen in front, which a push may have opened over this one.
  const focused = useIsFocused();
  useEffect(() => {
    if (filed && focused) navigation.replace('Confirmation', { requestId });
  }, [filed, focused, navigation, requestId]);

  function goTo(next: FilingStep, reason: Detour | null = null) {
    setChosen(next);
    setDetour(reason);
    if (furthest && position(next) > position(furthest)) editFiling(service, { step: next });
  }

  function goBack() {
    const earlier = detour ? 'review' : filingSteps[position(step) - 1];
    if (earlier && furthest && !submitted) goTo(earlier);
    else navigation.goBack();
    return true;
  }

  useFocusEffect(() => watchBackButton(goBack));

  const page = { service, onBack: goBack };
  if (filed) return null;
  if (!furthest) return <StepPage {...page} step={step} />;
  switch (step) {
    case 'details':
      return (
        <DetailsStep
          {...page}
          detour={detour}
          onDone={() => goTo(detour ? 'review' : 'attachments')}
        />
      );
    case 'attachments':
      return <AttachmentsStep {...page} fromReview={!!detour} onDone={() => goTo('review')} />;
    case 'review':
      return (
        <ReviewStep
          {...page}
          onDetour={(reason) => goTo('details', reason)}
          onChangeFiles={() => goTo('attachments', {})}
        />
      );
  }
}
