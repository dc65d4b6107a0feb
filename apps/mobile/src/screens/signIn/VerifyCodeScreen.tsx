import { formatPhone, VerifyBody, type CodePurpose } from '@complaints/contracts';
import { useEffect, useState } from 'react';

import {
  abandonChallenge,
  resendCode,
  verifyCode,
  type Verification,
} from '../../application/signIn/challenge';
import { ActionButton } from '../../components/ActionButton';
import { AppText } from '../../components/AppText';
import { TextField } from '../../components/form/textFields';
import { FailureNotice, Notice } from '../../components/Notice';
import { Page } from '../../components/Page';
import type { FormValues } from '../../domain/formValues';
import { useTranslation } from '../../i18n/translation';
import type { ScreenProps } from '../../navigation/routes';
import type { Reading } from '../../validation/problems';
import { readForm } from '../../validation/readForm';
import { useScreenAction } from '../shared/useScreenAction';
import { useShortForm } from '../shared/useShortForm';
import { HelpButton } from './HelpButton';
import { LanguageSwitch } from './LanguageSwitch';
import { ResendButton } from './ResendButton';

function wordingFor(purpose: CodePurpose) {
  const deleting = purpose === 'delete';
  // The server does not say whether a reset's number has an account, or was sent anything.
  const unsure = purpose === 'reset';
  return {
    title: deleting ? 'account.confirmDeletion' : 'signIn.verifyTitle',
    action: deleting ? 'account.deleteNow' : 'signIn.verify',
    sent: unsure ? 'signIn.codeSentIfKnown' : 'signIn.codeSent',
    resent: unsure ? 'signIn.resentIfKnown' : 'signIn.resent',
  } as const;
}

const unbroken = (text: string) => text.replaceAll(' ', '\u00a0');

function readCode(values: FormValues): Reading<string> {
  // The use case adds the real challenge.
  const reading = readForm(VerifyBody, { ...values, challengeId: 'awaited' });
  if (reading.ok) return { ok: true, value: reading.value.code };
  return { ok: false, problems: { code: { code: 'codeDigits' } } };
}

type CodeFormProps = ScreenProps<'VerifyCode'> & Readonly<{ resent: boolean; onResent(): void }>;

function CodeForm({ navigation, route, resent, onResent }: CodeFormProps) {
  const { t } = useTranslation();
  const { purpose, phone } = route.params;
  const wording = wordingFor(purpose);

  // A fresh Log in with the phone filled in. An earlier one may still hold a wrong password.
  const logIn = [{ name: 'Welcome' }, { name: 'LogIn', params: { phone } }] as const;
  const goToLogIn = () => navigation.reset({ index: 1, routes: [...logIn] });

  function goOn(verification: Verification) {
    if (verification.outcome === 'spent') goToLogIn();
    else if (verification.outcome === 'resetAllowed') {
      const params = { phone, resetToken: verification.resetToken };
      navigation.reset({ index: 2, routes: [...logIn, { name: 'NewPassword', params }] });
    } else if (purpose === 'changePhone') navigation.popTo('Tabs', { screen: 'Account' });
  }

  const resending = useScreenAction((signal) => resendCode(signal).then(onResent));
  const { form, footer, submit, failure } = useShortForm({
    label: t(wording.action),
    danger: purpose === 'delete',
    read: readCode,
    send: (code, signal) => verifyCode(code, signal).then(goOn),
  });

  if (failure?.code === 'phoneTaken') {
    const registering = purpose === 'register';
    return (
      <Notice tone="attention" text={t(registering ? 'failure.phoneTaken' : 'account.phoneTaken')}>
        {registering && <ActionButton label={t('signIn.logIn')} onPress={goToLogIn} />}
        <ActionButton look="outlined" label={t('signIn.otherNumber')} onPress={navigation.goBack} />
      </Notice>
    );
  }
  if (resending.failure?.code === 'codeExpired') {
    return (
      <Notice tone="attention" text={t('signIn.cannotResend')}>
        <ActionButton label={t('signIn.startAgain')} onPress={navigation.goBack} />
      </Notice>
    );
  }
  // Such a lock holds for a new code too.
  const lockedForNow = failure?.code === 'codeLocked' && !!failure.details.retryAfterSeconds;
  return (
    <>
      {purpose === 'delete' && <Notice tone="attention" text={t('account.codeDeletes')} />}
      <AppText>{t(wording.sent, { phone: unbroken(formatPhone(phone)) })}</AppText>
      <TextField
        form={form}
        name="code"
        label={t('signIn.code')}
        box={{
          digits: true,
          inputMode: 'numeric',
          autoComplete: 'one-time-code',
          // Closing the keyboard must not delete an account.
          onSubmitEditing: purpose === 'delete' ? undefined : submit,
        }}
      />
      {footer}
      {resent && !failure && !resending.failure && (
        <Notice tone="action" text={t(wording.resent)} />
      )}
      <FailureNotice {...resending} />
      {!lockedForNow && <ResendButton busy={resending.busy} onPress={resending.run} />}
    </>
  );
}

export function VerifyCodeScreen(props: ScreenProps<'VerifyCode'>) {
  const { t } = useTranslation();
  const { navigation, route } = props;
  const [resends, setResends] = useState(0);
  useEffect(() => navigation.addListener('beforeRemove', abandonChallenge), [navigation]);
  return (
    <Page
      title={t(wordingFor(route.params.purpose).title)}
      onBack={navigation.goBack}
      actions={<LanguageSwitch />}
    >
      {/* Each new code gets a new form, without the last one's digits or error. */}
      <CodeForm
        key={resends}
        {...props}
        resent={resends > 0}
        onResent={() => setResends(resends + 1)}
      />
      <HelpButton topic="code" />
    </Page>
  );
}
