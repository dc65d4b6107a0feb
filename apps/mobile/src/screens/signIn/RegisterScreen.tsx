import { RegisterBody } from '@complaints/contracts';

import { register } from '../../application/signIn/credentials';
import { PhoneField } from '../../components/form/choiceFields';
import { IdNumberField, NewPasswordFields, TextField } from '../../components/form/textFields';
import { Footnote } from '../../components/Notice';
import { Page } from '../../components/Page';
import { useTranslation } from '../../i18n/translation';
import type { ScreenProps } from '../../navigation/routes';
import { readNewPasswordForm } from '../../validation/newPasswordForm';
import { usePhoneForm } from './usePhoneForm';

export function RegisterScreen({ navigation }: ScreenProps<'Register'>) {
  const { t, language } = useTranslation();
  const { form, footer } = usePhoneForm({
    read: (values) => readNewPasswordForm(RegisterBody, { ...values, locale: language }),
    askForCode: register,
  });
  return (
    <Page title={t('signIn.register')} onBack={navigation.goBack}>
      <Footnote icon="shield-lock-outline" text={t('signIn.whoSees')} />
      <TextField
        form={form}
        name="fullName"
        label={t('signIn.fullName')}
        box={{ autoComplete: 'name' }}
      />
      <IdNumberField
        form={form}
        name="nationalId"
        label={t('form.optional', { label: t('signIn.nationalId') })}
        hint={t('signIn.nationalIdHint')}
      />
      <PhoneField form={form} name="phone" label={t('signIn.phone')} />
      <NewPasswordFields form={form} name="password" label={t('signIn.password')} />
      {footer}
    </Page>
  );
}
