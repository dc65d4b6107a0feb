import { useState } from 'react';

import { eraseUnreadableData, launch } from '../../application/session/launch';
import { logOut, useSession } from '../../application/session/session';
import { ActionButton } from '../../components/ActionButton';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { FailureNotice, Notice } from '../../components/Notice';
import { Page } from '../../components/Page';
import { useTranslation } from '../../i18n/translation';
import { useAction } from '../shared/useAction';

export function LaunchTroubleScreen() {
  const { t } = useTranslation();
  const { phase, unopened } = useSession();
  const damaged = !!unopened && phase === 'unreadable';
  const [asking, setAsking] = useState(false);
  const retrying = useAction(launch);
  const erasing = useAction(eraseUnreadableData);
  return (
    <Page title={t('app.name')}>
      <Notice tone="alarm" text={t(phase === 'otherTab' ? 'app.otherTab' : 'app.unreadable')} />
      <ActionButton label={t('app.retry')} busy={retrying.busy} onPress={retrying.run} />
      {damaged && <ActionButton look="outlined" label={t('account.logOut')} onPress={logOut} />}
      {damaged && (
        <ActionButton
          look="plain"
          danger
          label={t('app.eraseSaved')}
          onPress={() => setAsking(true)}
        />
      )}
      <FailureNotice {...erasing} />
      {asking && (
        <ConfirmDialog
          danger
          action={t('app.eraseSaved')}
          body={t('app.eraseSavedBody')}
          onConfirm={erasing.run}
          onClose={() => setAsking(false)}
        />
      )}
    </Page>
  );
}
