import type { Service } from '@complaints/contracts';

import { useFilingDraft } from '../../application/filing/filing';
import { ActionButton } from '../../components/ActionButton';
import { AppText } from '../../components/AppText';
import { useTranslation } from '../../i18n/translation';
import { DraftFileRow } from '../outbox/DraftFileRow';
import { FileAdder } from '../files/FileAdder';
import { PickNotices } from '../outbox/PickNotices';

export function AttachmentsStep({
  service,
  onDone,
}: Readonly<{ service: Service; onDone(): void }>) {
  const { t } = useTranslation();
  const files = useFilingDraft(service, (draft) => draft?.files);
  return (
    <>
      <AppText>{t('files.rules')}</AppText>
      <AppText size="detail" tone="mutedInk">
        {t('files.location')}
      </AppText>
      {files?.map((file) => (
        <DraftFileRow key={file.id} draftKey={service} file={file} />
      ))}
      <PickNotices draftKey={service} />
      <FileAdder draftKey={service} />
      <ActionButton label={t('app.continue')} onPress={onDone} />
    </>
  );
}
