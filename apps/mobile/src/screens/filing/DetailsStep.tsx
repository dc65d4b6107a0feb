import { serviceForms, type FieldReasons, type Service } from '@complaints/contracts';
import { useEffect, useEffectEvent, useState } from 'react';

import { useContent } from '../../application/content';
import { editFiling, filingDraft } from '../../application/filing/filing';
import { ActionButton } from '../../components/ActionButton';
import { AppText } from '../../components/AppText';
import { ErrorSummary } from '../../components/form/ErrorSummary';
import { useCheckedForm } from '../../components/form/useCheckedForm';
import { useTranslation } from '../../i18n/translation';
import { problemsFor } from '../../validation/readForm';
import { readServiceForm } from '../../validation/serviceForm';
import { fieldLabel } from '../shared/useAnswers';
import { ComplaintForm } from './ComplaintForm';
import { DetaineeForm } from './DetaineeForm';
import { TravelBanForm } from './TravelBanForm';

/** Why the user came back from the review: to change a field, or because some were refused. */
export type Detour = Readonly<{ focus?: string; refused?: FieldReasons }>;

type Props = Readonly<{
  service: Service;
  detour: Detour | null;
  onDone(): void;
  onRefused(): void;
}>;

const forms = { complaint: ComplaintForm, travelBan: TravelBanForm, detainee: DetaineeForm };

export function DetailsStep({ service, detour, onDone, onRefused }: Props) {
  const translation = useTranslation();
  const { t } = translation;
  const departments = useContent((content) => content.departments);
  const [attempt, setAttempt] = useState(0);
  const { form, validate, showRefusal } = useCheckedForm(
    filingDraft(service)?.values ?? {},
    (values) => readServiceForm(service, values, departments),
    (values) => editFiling(service, { values })
  );

  const arrive = useEffectEvent(() => {
    if (detour?.focus) form.setFocus(detour.focus);
    if (!detour?.refused || !validate().ok) return;
    const problems = problemsFor(serviceForms[service], detour.refused);
    Object.entries(problems).forEach((entry) => showRefusal(...entry));
  });
  useEffect(() => arrive(), []);

  function proceed() {
    if (validate().ok) return onDone();
    setAttempt(attempt + 1);
    onRefused();
  }

  const labels: Record<string, string> = {};
  for (const [name, rule] of Object.entries(serviceForms[service].properties)) {
    const label = fieldLabel(translation, service, name);
    labels[name] = rule.nullable ? t('form.optional', { label }) : label;
  }
  const Form = forms[service];
  return (
    <>
      <ErrorSummary form={form} labels={labels} attempt={attempt} />
      <AppText size="detail" tone="mutedInk">
        {t('filing.saved')}
      </AppText>
      <Form field={(name) => ({ form, name, label: labels[name] ?? name })} />
      <ActionButton label={t(detour ? 'filing.backToReview' : 'app.continue')} onPress={proceed} />
    </>
  );
}
