import { PATIENCE_MS } from '../../domain/timing';
import type { Failure } from '../../domain/failure';
import { failureText } from '../../i18n/failureText';
import type { Translation } from '../../i18n/translation';

/** Why something that carries on by itself is not moving. */
export function holdUpText(translation: Translation, failure: Failure): string {
  const { t } = translation;
  if (failure.code === 'offline') return t('outbox.waiting');
  if (failure.code === 'timeout') return t('outbox.stalled', { seconds: PATIENCE_MS / 1000 });
  return failureText(translation, failure);
}
