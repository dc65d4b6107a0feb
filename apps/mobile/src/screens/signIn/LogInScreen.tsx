import { PhoneAndPasswordBody } from '@complaints/contracts';

import { logIn } from '../../application/signIn/credentials';
import { ActionButton } from '../../components/ActionButton';
import { PhoneField } from '../../components/form/choiceFields';
import { TextField } from '../../components/form/textFields';
import { Page } from '../../components/Page';
import type { PhoneParts } from '../../domain/formValues';
import { useTranslation } from '../../i18n/translation';
import type { ScreenProps } from '../../navigation/routes';
import { readForm } from '../../validation/readForm';
import { useShortForm } from '../shared/useShortForm';
import { HelpButton } from './HelpButton';
import { LanguageSwitch } from './LanguageSwitch';
import { WaitingNotice } from './WaitingNotice';

export function LogInScreen({ navigation, route }: ScreenProps<'LogIn'>) {
  const { t } = useTranslation();
  const { form, footer, submit } = useShortForm({
    label: t('signIn.logIn'),
    initial: route.params && { phone: { country: '', number: route.params.phone } },
    read: (values) => readForm(PhoneAndPasswordBody, values),
    send: async (body, signal) => navigation.navigate('VerifyCode', await logIn(body, signal)),
  });
  const typedPhone = () => form.getValues('phone') as PhoneParts | undefined;
  return (
    <Page
      title={t('signIn.logIn')}
      onBack={() => navigation.popTo('Welcome')}
      actions={<LanguageSwitch />}
    >
      <WaitingNotice screen="LogIn" />
      <PhoneField form={form} name="phone" label={t('signIn.phone')} />
      <TextField
        form={form}
        name="password"
        label={t('signIn.password')}
        secret
        box={{ autoComplete: 'current-password', onSubmitEditing: submit }}
      />
      {footer}
      <ActionButton
        look="plain"
        label={t('signIn.forgot')}
        onPress={() => navigation.navigate('ForgotPassword', { phone: typedPhone() })}
      />
      <HelpButton />
    </Page>
  );
}
