import type { FieldReasons, Service } from '@complaints/contracts';

import { submitFiling, useFilingDraft, useSubmissions } from '../../application/filing/filing';
import { ActionButton } from '../../components/ActionButton';
import { Notice } from '../../components/Notice';
import { asFailure } from '../../domain/failure';
import { failureText } from '../../i18n/failureText';
import { useTranslation } from '../../i18n/translation';
import { useAction } from '../shared/useAction';

type Props = Readonly<{
  service: Service;
  onFieldsRefused(fields: FieldReasons): void;
  /** It has something new to say, which should be brought into view. */
  onChange(): void;
}>;

/** The Submit button, and what became of pressing it. */
export function SubmitPanel({ service, onFieldsRefused, onChange }: Props) {
  const translation = useTranslation();
  const { t } = translation;
  const frozen = useFilingDraft(service, (draft) => !!draft?.frozenBody);
  const busy = useSubmissions((submissions) => !!submissions[service]);
  const { failure, run } = useAction(() =>
    submitFiling(service).catch((error) => {
      const refused = asFailure(error).details.fields;
      if (refused && !refused.attachmentIds) return onFieldsRefused(refused);
      onChange();
      throw error;
    })
  );
  const trouble = [
    failure && failure.code !== 'cancelled' && failureText(translation, failure),
    frozen && !busy && t('filing.unconfirmed'),
  ].filter(Boolean);
  return (
    <>
      {trouble.length > 0 && (
        <Notice tone={frozen ? 'attention' : 'alarm'} text={trouble.join(' ')} />
      )}
      <ActionButton
        label={t(failure?.code === 'timeout' ? 'app.retry' : 'filing.submit')}
        busy={busy}
        onPress={run}
      />
    </>
  );
}
