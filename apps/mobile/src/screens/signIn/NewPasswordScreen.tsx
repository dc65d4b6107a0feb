import { ResetConfirmBody } from '@complaints/contracts';

import { finishPasswordReset } from '../../application/signIn/passwords';
import { ActionButton } from '../../components/ActionButton';
import { NewPasswordFields } from '../../components/form/textFields';
import { Notice } from '../../components/Notice';
import { Page } from '../../components/Page';
import { useTranslation } from '../../i18n/translation';
import type { ScreenProps } from '../../navigation/routes';
import { readNewPasswordForm } from '../../validation/newPasswordForm';
import { useShortForm } from '../shared/useShortForm';

/** Lies on a fresh Log in, which then says how it went. */
export function NewPasswordScreen({ navigation, route }: ScreenProps<'NewPassword'>) {
  const { t } = useTranslation();
  const { resetToken, phone } = route.params;
  const { form, footer, failure } = useShortForm({
    label: t('signIn.savePassword'),
    read: (values) => readNewPasswordForm(ResetConfirmBody, { ...values, resetToken }),
    send: (body, signal) => finishPasswordReset(body, signal).then(() => navigation.goBack()),
  });
  const startAgain = () =>
    navigation.replace('ForgotPassword', { phone: { country: '', number: phone } });
  return (
    <Page title={t('signIn.newPassword')} onBack={navigation.goBack}>
      {failure?.code === 'codeExpired' ? (
        <Notice tone="attention" text={t('signIn.resetExpired')}>
          <ActionButton label={t('signIn.startAgain')} onPress={startAgain} />
        </Notice>
      ) : (
        <>
          <NewPasswordFields form={form} name="password" label={t('signIn.newPassword')} />
          {footer}
        </>
      )}
    </Page>
  );
}
