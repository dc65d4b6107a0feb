import { ResetBody } from '@complaints/contracts';

import { askPasswordReset } from '../../application/signIn/credentials';
import { AppText } from '../../components/AppText';
import { PhoneField } from '../../components/form/choiceFields';
import { Page } from '../../components/Page';
import { useTranslation } from '../../i18n/translation';
import type { ScreenProps } from '../../navigation/routes';
import { readForm } from '../../validation/readForm';
import { HelpButton } from './HelpButton';
import { usePhoneForm } from './usePhoneForm';

export function ForgotPasswordScreen({ navigation, route }: ScreenProps<'ForgotPassword'>) {
  const { t } = useTranslation();
  const { form, footer } = usePhoneForm({
    initial: route.params,
    read: (values) => readForm(ResetBody, values),
    askForCode: ({ phone }, signal) => askPasswordReset(phone, signal),
  });
  return (
    <Page title={t('signIn.forgot')} onBack={navigation.goBack}>
      <AppText>{t('signIn.forgotBody')}</AppText>
      <PhoneField form={form} name="phone" label={t('signIn.phone')} />
      {footer}
      <HelpButton />
    </Page>
  );
}
