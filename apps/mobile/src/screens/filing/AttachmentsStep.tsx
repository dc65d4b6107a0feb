import type { Service } from '@complaints/contracts';

import { useFilingDraft } from '../../application/filing';
import { ActionButton } from '../../components/ActionButton';
import { Copy } from '../../components/Copy';
import { useWords } from '../../i18n/words';
import { DraftFileRow } from '../files/DraftFileRow';
import { FileAdder } from '../files/FileAdder';
import { PickNotices } from '../files/PickNotices';

export function AttachmentsStep({
  service,
  onDone,
}: Readonly<{ service: Service; onDone(): void }>) {
  const { t } = useWords();
  const files = useFilingDraft(service, (draft) => draft?.files);
  return (
    <>
      <Copy>{t('files.rules')}</Copy>
      <Copy size="detail" tone="mutedInk">
        {t('files.location')}
      </Copy>
      {files?.map((file) => (
        <DraftFileRow key={file.id} draftKey={service} file={file} />
      ))}
      <PickNotices draftKey={service} />
      <FileAdder draftKey={service} />
      <ActionButton label={t('app.continue')} onPress={onDone} />
    </>
  );
}
