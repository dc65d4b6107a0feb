import type { FieldReasons, Service } from '@complaints/contracts';

import { submitFiling, useFilingDraft, useIsSubmitted } from '../../application/filing/filing';
import { ActionButton } from '../../components/ActionButton';
import { asFailure } from '../../domain/failure';
import { useTranslation } from '../../i18n/translation';
import { useAction } from '../shared/useAction';
import { NotQueuedNotice } from './NotQueuedNotice';
import { SubmissionStatus } from './SubmissionStatus';

type Props = Readonly<{
  service: Service;
  onFieldsRefused(fields: FieldReasons): void;
}>;

/** The Submit button, and what became of pressing it. */
export function SubmitPanel({ service, onFieldsRefused }: Props) {
  const { t } = useTranslation();
  const submitted = useIsSubmitted(service);
  const refusal = useFilingDraft(service, (draft) => draft?.refusal);
  const { failure, run } = useAction(() =>
    submitFiling(service).catch((error) => {
      const { fields } = asFailure(error).details;
      return fields ? onFieldsRefused(fields) : Promise.reject(error);
    })
  );
  const refusedFields = refusal?.fields;
  return (
    <>
      <SubmissionStatus service={service} />
      <NotQueuedNotice failure={failure} />
      {refusedFields && (
        <ActionButton
          look="outlined"
          label={t('form.summary')}
          onPress={() => onFieldsRefused(refusedFields)}
        />
      )}
      {!submitted && <ActionButton label={t('filing.submit')} onPress={run} />}
    </>
  );
}
