import { useState } from 'react';

import { retrySending } from '../../application/outbox/queue';
import { useSendingStatus } from '../../application/outbox/status';
import { ActionButton } from '../../components/ActionButton';
import { AppText } from '../../components/AppText';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { Row } from '../../components/layout';
import { ProgressBar } from '../../components/ProgressBar';
import { isPreparing, unsentFiles, type Draft } from '../../domain/drafts';
import { useTranslation } from '../../i18n/translation';
import { useSpoken } from '../shared/useSpoken';
import { holdUpText } from './holdUpText';

type Props = Readonly<{ draft: Draft; onCancel(): void }>;

/** Where a request or a message in the outbox stands, and what can be done about it. */
export function SendingProgress({ draft, onCancel }: Props) {
  const translation = useTranslation();
  const { t } = translation;
  const { failure, progress } = useSendingStatus(draft);
  // Cancel stands where Submit or Retry just stood, so an impatient tap must not act at once.
  const [asking, setAsking] = useState(false);
  const percent = Math.floor((progress ?? 0) * 100);
  const heldUp = failure && holdUpText(translation, failure);
  const moving =
    unsentFiles(draft).length > 0
      ? t('outbox.sendingFiles', { percent })
      : t(isPreparing(draft) ? 'files.preparing' : 'outbox.sending');
  useSpoken(heldUp);

  return (
    <>
      <AppText size="detail" tone={heldUp ? 'attention' : 'ink'}>
        {heldUp ?? moving}
      </AppText>
      {progress !== null && <ProgressBar label={t('outbox.sending')} percent={percent} />}
      {(failure || !draft.dispatched) && (
        <Row wrap>
          {failure && (
            <ActionButton
              look="outlined"
              label={t('app.retry')}
              onPress={() => retrySending(draft.id)}
            />
          )}
          {!draft.dispatched && (
            <ActionButton look="plain" label={t('outbox.cancel')} onPress={() => setAsking(true)} />
          )}
        </Row>
      )}
      {failure?.retryable && (
        <AppText size="detail" tone="mutedInk">
          {t('outbox.carriesOn')}
        </AppText>
      )}
      {asking && !draft.dispatched && (
        <ConfirmDialog
          action={t('outbox.stop')}
          body={t('outbox.stopBody')}
          dismissal={t('outbox.keepSending')}
          onConfirm={onCancel}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
