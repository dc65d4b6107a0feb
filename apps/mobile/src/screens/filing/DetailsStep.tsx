import { serviceForms, type FieldReasons } from '@complaints/contracts';
import { useEffect, useEffectEvent, useState } from 'react';

import { useContent } from '../../application/content';
import { editFiling, filingDraft } from '../../application/filing/filing';
import { useOpenLimitReached } from '../../application/tracking/requests';
import { ActionButton } from '../../components/ActionButton';
import { ErrorSummary } from '../../components/form/ErrorSummary';
import { useCheckedForm } from '../../components/form/useCheckedForm';
import { Footnote, Notice } from '../../components/Notice';
import { useTranslation } from '../../i18n/translation';
import { problemsFor } from '../../validation/readForm';
import { readServiceForm } from '../../validation/serviceForm';
import { serviceEntries } from '../services/entries';
import { formLabels } from '../services/ServiceField';
import { AtHand } from './AtHand';
import { StepPage, type StepProps } from './StepPage';

/** Why the user came back from the review: to change a field, or because some were refused. */
export type Detour = Readonly<{ focus?: string; refused?: FieldReasons }>;

type Props = StepProps & Readonly<{ detour: Detour | null; onDone(): void }>;

export function DetailsStep({ service, onBack, detour, onDone }: Props) {
  const translation = useTranslation();
  const { t } = translation;
  const departments = useContent((content) => content.departments);
  const atLimit = useOpenLimitReached(service);
  const [attempt, setAttempt] = useState(detour?.refused ? 1 : 0);
  const { form, validate, showRefusal } = useCheckedForm(
    filingDraft(service)?.values ?? {},
    (values) => readServiceForm(service, values, departments),
    (values) => editFiling(service, { values })
  );

  const arrive = useEffectEvent(() => {
    if (!detour) return;
    if (validate().ok && detour.refused) {
      const problems = problemsFor(serviceForms[service], detour.refused);
      Object.entries(problems).forEach((entry) => showRefusal(...entry));
    }
    if (detour.focus) form.setFocus(detour.focus);
  });
  useEffect(() => arrive(), []);

  const proceed = () => (validate().ok ? onDone() : setAttempt(attempt + 1));
  const { Form } = serviceEntries[service];
  return (
    <StepPage
      step="details"
      service={service}
      onBack={onBack}
      footer={
        <ActionButton
          label={t(detour ? 'filing.backToReview' : 'app.continue')}
          onPress={proceed}
        />
      }
    >
      {atLimit && <Notice tone="attention" text={t('failure.openLimit')} />}
      <AtHand service={service} />
      <Footnote icon="lock-outline" text={t('filing.saved')} />
      <ErrorSummary form={form} labels={formLabels(translation, service)} attempt={attempt} />
      <Form form={form} />
    </StepPage>
  );
}
