import { VerifyBody } from '@complaints/contracts';
import { useEffect, useState } from 'react';

import {
  forgetChallenge,
  resendCode,
  useChallenge,
  verifyCode,
} from '../../application/signIn/challenge';
import { ActionButton } from '../../components/ActionButton';
import { AppText } from '../../components/AppText';
import { TextField } from '../../components/form/textFields';
import { FailureNotice, Notice } from '../../components/Notice';
import { Page } from '../../components/Page';
import { useTranslation } from '../../i18n/translation';
import type { ScreenProps } from '../../navigation/routes';
import { readForm } from '../../validation/readForm';
import { useAction } from '../shared/useAction';
import { useShortForm } from '../shared/useShortForm';
import { restartAtLogIn } from './restartAtLogIn';

function ResendButton() {
  const { t } = useTranslation();
  const resendAt = useChallenge((challenge) => challenge.resendAt);
  const [now, setNow] = useState(Date.now);
  const [resent, setResent] = useState(false);
  const resending = useAction(() => resendCode().then(() => setResent(true)));
  useEffect(() => {
    const ticking = setInterval(() => setNow(Date.now()), 1000);
    return () => clearInterval(ticking);
  }, []);
  const seconds = Math.ceil((resendAt - now) / 1000);
  return (
    <>
      {resent && seconds > 0 && <Notice tone="action" text={t('signIn.resent')} />}
      <FailureNotice {...resending} />
      <ActionButton
        look="plain"
        label={t(seconds > 0 ? 'signIn.resendIn' : 'signIn.resend', { seconds })}
        disabled={seconds > 0}
        busy={resending.busy}
        onPress={resending.run}
      />
    </>
  );
}

export function VerifyCodeScreen({ navigation }: ScreenProps<'VerifyCode'>) {
  const { t } = useTranslation();
  const { id, purpose, phone } = useChallenge();
  useEffect(() => navigation.addListener('beforeRemove', forgetChallenge), [navigation]);
  const { form, footer, submit } = useShortForm({
    label: t('signIn.verify'),
    read(values) {
      const reading = readForm(VerifyBody, { ...values, challengeId: id });
      return reading.ok ? reading : { ok: false, problems: { code: { code: 'codeDigits' } } };
    },
    async send({ code }) {
      if ((await verifyCode(code)) === 'spent') restartAtLogIn(navigation, phone);
      else if (purpose === 'reset') navigation.replace('NewPassword');
      else if (purpose === 'changePhone')
        navigation.popTo('Tabs', { screen: 'Account', params: { changed: 'phoneChanged' } });
    },
  });
  return (
    <Page title={t('signIn.verifyTitle')} onBack={navigation.goBack}>
      <AppText>{t('signIn.codeSent', { phone })}</AppText>
      <TextField
        form={form}
        name="code"
        label={t('signIn.code')}
        box={{
          digits: true,
          inputMode: 'numeric',
          autoComplete: 'one-time-code',
          onSubmitEditing: submit,
        }}
      />
      {footer}
      <ResendButton />
    </Page>
  );
}
