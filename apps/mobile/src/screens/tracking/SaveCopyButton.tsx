import { useState } from 'react';

import { saveCopy } from '../../application/tracking/saveCopy';
import { ActionButton } from '../../components/ActionButton';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { FailureNotice } from '../../components/Notice';
import type { TrackedRequest } from '../../domain/trackedRequests';
import { useTranslation } from '../../i18n/translation';
import { useScreenAction } from '../shared/useScreenAction';

export function SaveCopyButton({ request }: Readonly<{ request: TrackedRequest }>) {
  const { t } = useTranslation();
  const [warning, setWarning] = useState(false);
  const saving = useScreenAction((signal) => saveCopy(request, signal));
  return (
    <>
      <ActionButton
        look="outlined"
        icon="tray-arrow-down"
        label={t('tracking.saveCopy')}
        busy={saving.busy}
        onPress={() => setWarning(true)}
      />
      <FailureNotice {...saving} />
      {warning && (
        <ConfirmDialog
          action={t('tracking.save')}
          body={t('tracking.saveCopyWarning')}
          onConfirm={saving.run}
          onClose={() => setWarning(false)}
        />
      )}
    </>
  );
}
