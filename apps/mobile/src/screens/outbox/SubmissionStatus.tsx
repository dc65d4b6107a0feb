import type { Service } from '@complaints/contracts';

import { useIsSubmitted } from '../../application/filing/filing';
import { AppText } from '../../components/AppText';
import { useTranslation } from '../../i18n/translation';

/** Where a submitted draft stands, the same on the card and the list. */
export function SubmissionStatus({ service }: Readonly<{ service: Service }>) {
  const { t } = useTranslation();
  return (
    useIsSubmitted(service) && (
      <AppText size="tag" tone="attention">
        {t('filing.awaitingReceipt')}
      </AppText>
    )
  );
}
