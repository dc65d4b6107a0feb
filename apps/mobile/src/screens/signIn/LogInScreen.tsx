import { PhoneAndPasswordBody } from '@complaints/contracts';

import { logIn } from '../../application/signIn/credentials';
import { useSession } from '../../application/session/session';
import { ActionButton } from '../../components/ActionButton';
import { PhoneField } from '../../components/form/choiceFields';
import { TextField } from '../../components/form/textFields';
import { Notice } from '../../components/Notice';
import { Page } from '../../components/Page';
import { useTranslation } from '../../i18n/translation';
import type { ScreenProps } from '../../navigation/routes';
import { readForm } from '../../validation/readForm';
import { useShortForm } from '../shared/useShortForm';

export function LogInScreen({ navigation, route }: ScreenProps<'LogIn'>) {
  const { t } = useTranslation();
  const notice = useSession((session) => session.notice);
  const { form, footer, submit } = useShortForm({
    label: t('signIn.logIn'),
    initial: route.params && { phone: { country: '', number: route.params.phone } },
    read: (values) => readForm(PhoneAndPasswordBody, values),
    send: (body) => logIn(body).then(() => navigation.navigate('VerifyCode')),
  });
  return (
    <Page title={t('signIn.logIn')} onBack={() => navigation.popTo('Welcome')}>
      {notice && <Notice tone="attention" text={t(`notice.${notice}`)} />}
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
        onPress={() => navigation.navigate('ForgotPassword')}
      />
    </Page>
  );
}
