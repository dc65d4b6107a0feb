import { PhoneAndPasswordBody } from '@complaints/contracts';

import { askPhoneChange } from '../../application/signIn/credentials';
import { PhoneField } from '../../components/form/choiceFields';
import { TextField } from '../../components/form/textFields';
import { Page } from '../../components/Page';
import { useTranslation } from '../../i18n/translation';
import type { ScreenProps } from '../../navigation/routes';
import { readForm } from '../../validation/readForm';
import { useShortForm } from '../shared/useShortForm';

export function ChangePhoneScreen({ navigation }: ScreenProps<'ChangePhone'>) {
  const { t } = useTranslation();
  const { form, footer } = useShortForm({
    label: t('signIn.sendCode'),
    read: (values) => readForm(PhoneAndPasswordBody, values),
    send: (body) => askPhoneChange(body).then(() => navigation.navigate('VerifyCode')),
    blame: ({ code }) => code === 'wrongCredentials' && ['password', t('account.wrongPassword')],
  });
  return (
    <Page title={t('account.changePhone')} onBack={navigation.goBack}>
      <PhoneField form={form} name="phone" label={t('account.newPhone')} />
      <TextField form={form} name="password" label={t('account.currentPassword')} secret />
      {footer}
    </Page>
  );
}
