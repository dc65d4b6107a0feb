import { Notice } from '../../components/Notice';
import type { Failure } from '../../domain/failure';
import { failureText } from '../../i18n/failureText';
import { useTranslation } from '../../i18n/translation';

/** Why Submit or Send did not start. */
export function NotQueuedNotice({ failure }: Readonly<{ failure: Failure | null }>) {
  const translation = useTranslation();
  if (!failure || failure.code === 'cancelled') return null;
  const text =
    failure.code === 'offline'
      ? translation.t('outbox.offline')
      : failureText(translation, failure);
  return <Notice tone="alarm" text={text} />;
}
