import { ResetBody } from '@complaints/contracts';

import { askPasswordReset } from '../../application/signIn/credentials';
import { PhoneField } from '../../components/form/choiceFields';
import { Page } from '../../components/Page';
import { useTranslation } from '../../i18n/translation';
import type { ScreenProps } from '../../navigation/routes';
import { readForm } from '../../validation/readForm';
import { useShortForm } from '../shared/useShortForm';

export function ForgotPasswordScreen({ navigation }: ScreenProps<'ForgotPassword'>) {
  const { t } = useTranslation();
  const { form, footer } = useShortForm({
    label: t('signIn.sendCode'),
    read: (values) => readForm(ResetBody, values),
    send: ({ phone }) => askPasswordReset(phone).then(() => navigation.navigate('VerifyCode')),
  });
  return (
    <Page title={t('signIn.forgot')} onBack={navigation.goBack}>
      <PhoneField form={form} name="phone" label={t('signIn.phone')} />
      {footer}
    </Page>
  );
}
