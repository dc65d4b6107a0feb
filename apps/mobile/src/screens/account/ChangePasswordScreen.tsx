import { PasswordChangeBody } from '@complaints/contracts';
import { useState } from 'react';

import { changePassword, logOutToTryPassword } from '../../application/signIn/passwords';
import { ActionButton } from '../../components/ActionButton';
import { NewPasswordFields, TextField } from '../../components/form/textFields';
import { Notice } from '../../components/Notice';
import { Page } from '../../components/Page';
import { useTranslation } from '../../i18n/translation';
import type { ScreenProps } from '../../navigation/routes';
import { readNewPasswordForm } from '../../validation/newPasswordForm';
import { useShortForm } from '../shared/useShortForm';

export function ChangePasswordScreen({ navigation }: ScreenProps<'ChangePassword'>) {
  const { t } = useTranslation();
  const [inDoubt, setInDoubt] = useState(false);
  const { form, footer } = useShortForm({
    label: t('signIn.savePassword'),
    read: (values) => readNewPasswordForm(PasswordChangeBody, values, 'newPassword'),
    async send(body, signal) {
      if ((await changePassword(body, signal)) === 'changed') navigation.goBack();
      else setInDoubt(true);
    },
    blame: {
      wrongCredentials: ['oldPassword', t('account.wrongPassword')],
      samePassword: ['newPassword', t('account.samePassword')],
    },
  });
  return (
    <Page title={t('account.changePassword')} onBack={navigation.goBack}>
      {inDoubt ? (
        <Notice tone="attention" text={t('notice.tryNewPassword')}>
          <ActionButton label={t('signIn.logIn')} onPress={logOutToTryPassword} />
        </Notice>
      ) : (
        <>
          <TextField form={form} name="oldPassword" label={t('account.currentPassword')} secret />
          <NewPasswordFields form={form} name="newPassword" label={t('signIn.newPassword')} />
          {footer}
        </>
      )}
    </Page>
  );
}
