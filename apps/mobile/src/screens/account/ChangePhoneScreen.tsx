import { countryOfPhone, PhoneAndPasswordBody } from '@complaints/contracts';

import { useProfile } from '../../application/session/profile';
import { askPhoneChange } from '../../application/signIn/credentials';
import { PhoneField } from '../../components/form/choiceFields';
import { TextField } from '../../components/form/textFields';
import { Page } from '../../components/Page';
import { useTranslation } from '../../i18n/translation';
import type { ScreenProps } from '../../navigation/routes';
import { readForm } from '../../validation/readForm';
import { usePhoneForm } from '../signIn/usePhoneForm';

export function ChangePhoneScreen({ navigation }: ScreenProps<'ChangePhone'>) {
  const { t } = useTranslation();
  const country = useProfile(({ user }) => user && countryOfPhone(user.phone));
  const { form, footer } = usePhoneForm({
    initial: country ? { phone: { country, number: '' } } : {},
    read: (values) => readForm(PhoneAndPasswordBody, values),
    askForCode: askPhoneChange,
    blame: {
      wrongCredentials: ['password', t('account.wrongPassword')],
      samePhone: ['phone', t('account.samePhone')],
    },
  });
  return (
    <Page title={t('account.changePhone')} onBack={navigation.goBack}>
      <PhoneField form={form} name="phone" label={t('account.newPhone')} />
      <TextField form={form} name="password" label={t('account.currentPassword')} secret />
      {footer}
    </Page>
  );
}
