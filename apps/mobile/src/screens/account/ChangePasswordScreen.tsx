import { PasswordChangeBody } from '@complaints/contracts';

import { changePassword } from '../../application/signIn/credentials';
import { NewPasswordFields, TextField } from '../../components/form/textFields';
import { Page } from '../../components/Page';
import { useTranslation } from '../../i18n/translation';
import type { ScreenProps } from '../../navigation/routes';
import { readNewPasswordForm } from '../../validation/newPasswordForm';
import { useShortForm } from '../shared/useShortForm';

export function ChangePasswordScreen({ navigation }: ScreenProps<'ChangePassword'>) {
  const { t } = useTranslation();
  const { form, footer } = useShortForm({
    label: t('signIn.savePassword'),
    read: (values) => readNewPasswordForm(PasswordChangeBody, values, 'newPassword'),
    async send(body) {
      await changePassword(body);
      navigation.popTo('Tabs', { screen: 'Account', params: { changed: 'passwordChanged' } });
    },
    blame: ({ code }) => code === 'wrongCredentials' && ['oldPassword', t('account.wrongPassword')],
  });
  return (
    <Page title={t('account.changePassword')} onBack={navigation.goBack}>
      <TextField form={form} name="oldPassword" label={t('account.currentPassword')} secret />
      <NewPasswordFields form={form} name="newPassword" label={t('signIn.newPassword')} />
      {footer}
    </Page>
  );
}
