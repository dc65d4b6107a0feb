import { useState } from 'react';

import { discardDraft } from '../../application/filing/draftFiles';
import { cancelMessage } from '../../application/outbox/messages';
import { useRequest } from '../../application/tracking/requests';
import { ActionButton } from '../../components/ActionButton';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { Row } from '../../components/layout';
import type { MessageDraft } from '../../domain/drafts';
import { useTranslation } from '../../i18n/translation';
import { FileLine } from '../files/FileLine';
import { PickNotices } from './PickNotices';
import { RefusalCause } from './RefusalCause';
import { SendingProgress } from './SendingProgress';

/** What a bubble holds under the text of a message that is still in the outbox. */
export function UnsentMessage({ draft }: Readonly<{ draft: MessageDraft }>) {
  const { t } = useTranslation();
  const closed = useRequest(draft.requestId)?.status === 'closed';
  const [asking, setAsking] = useState(false);
  const takeBack = () => cancelMessage(draft.id);
  return (
    <>
      {draft.files.map((file) => (
        <FileLine key={file.id} file={file} />
      ))}
      <PickNotices draftKey={draft.id} />
      {draft.refusal ? (
        <>
          <RefusalCause title={t('outbox.notSent')} code={draft.refusal.code} />
          <Row wrap>
            {!closed && (
              <ActionButton look="outlined" label={t('outbox.edit')} onPress={takeBack} />
            )}
            <ActionButton look="plain" label={t('files.remove')} onPress={() => setAsking(true)} />
          </Row>
        </>
      ) : (
        <SendingProgress draft={draft} onCancel={takeBack} />
      )}
      {asking && (
        <ConfirmDialog
          danger
          action={t('files.remove')}
          body={t('outbox.discardBody')}
          onConfirm={() => discardDraft(draft.id)}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
