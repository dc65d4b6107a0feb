import { useState } from 'react';

import { useHasUnsent } from '../../application/outbox/status';
import { logOut } from '../../application/session/session';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { MenuRow } from '../../components/MenuRow';
import { useTranslation } from '../../i18n/translation';

/** Logs out at once, unless something would then be left waiting. */
export function LogOutRow() {
  const { t } = useTranslation();
  const hasUnsent = useHasUnsent();
  const [asking, setAsking] = useState(false);
  return (
    <>
      <MenuRow
        icon="logout"
        label={t('account.logOut')}
        onPress={hasUnsent ? () => setAsking(true) : logOut}
      />
      {asking && (
        <ConfirmDialog
          action={t('account.logOut')}
          body={t(hasUnsent ? 'account.logOutUnsent' : 'account.logOutAllSent')}
          onConfirm={logOut}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
