import { retryJobs } from '../../application/outbox/queue';
import { useJob } from '../../application/outbox/status';
import type { FileInfo } from '../../application/tracking/viewFiles';
import { ActionButton } from '../../components/ActionButton';
import { AppText } from '../../components/AppText';
import { ProgressBar } from '../../components/ProgressBar';
import { useTranslation, type TranslationKey } from '../../i18n/translation';
import { useSpoken } from '../shared/useSpoken';
import { holdUpText } from './holdUpText';

type Props = Readonly<{ file: FileInfo; label: TranslationKey }>;

/** One file on its way up or down. */
export function TransferProgress({ file, label }: Props) {
  const translation = useTranslation();
  const { t } = translation;
  const { doneBytes, failure } = useJob(file.id);
  const percent = Math.floor((doneBytes / file.sizeBytes) * 100);
  const heldUp = failure && holdUpText(translation, failure);
  useSpoken(heldUp && `${file.fileName}: ${heldUp}`);
  return (
    <>
      <AppText size="tag" tone={!failure ? 'mutedInk' : failure.retryable ? 'attention' : 'alarm'}>
        {heldUp ?? t(label, { percent })}
      </AppText>
      {failure?.retryable !== false && <ProgressBar label={file.fileName} percent={percent} />}
      {failure && (
        <ActionButton
          look="outlined"
          label={t('app.retry')}
          about={file.fileName}
          onPress={() => retryJobs([file.id])}
        />
      )}
    </>
  );
}
