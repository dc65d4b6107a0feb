import { ResetConfirmBody } from '@complaints/contracts';

import { useChallenge } from '../../application/signIn/challenge';
import { finishPasswordReset } from '../../application/signIn/credentials';
import { NewPasswordFields } from '../../components/form/textFields';
import { Page } from '../../components/Page';
import { useTranslation } from '../../i18n/translation';
import type { ScreenProps } from '../../navigation/routes';
import { readNewPasswordForm } from '../../validation/newPasswordForm';
import { useShortForm } from '../shared/useShortForm';
import { restartAtLogIn } from './restartAtLogIn';

export function NewPasswordScreen({ navigation }: ScreenProps<'NewPassword'>) {
  const { t } = useTranslation();
  const { resetToken, phone } = useChallenge();
  const { form, footer } = useShortForm({
    label: t('signIn.savePassword'),
    read: (values) => readNewPasswordForm(ResetConfirmBody, { ...values, resetToken }),
    send: ({ password }) =>
      finishPasswordReset(password).then(() => restartAtLogIn(navigation, phone)),
  });
  return (
    <Page title={t('signIn.newPassword')} onBack={navigation.goBack}>
      <NewPasswordFields form={form} name="password" label={t('signIn.newPassword')} />
      {footer}
    </Page>
  );
}
