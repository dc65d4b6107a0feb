import { useEffect, useEffectEvent } from 'react';

import { setBiometrics, skipBiometrics, unlock } from '../../application/signIn/biometricUnlock';
import { endSession } from '../../application/session/session';
import { ActionButton } from '../../components/ActionButton';
import { FailureNotice } from '../../components/Notice';
import { Page } from '../../components/Page';
import { IllustratedMessage } from '../../components/IllustratedMessage';
import { useTranslation } from '../../i18n/translation';
import { useAction } from '../shared/useAction';
import { useBiometricPrompt } from '../shared/useBiometricPrompt';

export function BiometricOfferScreen() {
  const { t } = useTranslation();
  const prompt = useBiometricPrompt();
  const enabling = useAction(() => setBiometrics(true, prompt));
  return (
    <Page title={t('signIn.biometrics')}>
      <IllustratedMessage
        picture="biometrics"
        title={t('signIn.biometricsBenefit')}
        body={t('signIn.biometricsBody')}
      />
      <FailureNotice {...enabling} />
      <ActionButton
        label={t('signIn.enable')}
        icon="fingerprint"
        busy={enabling.busy}
        onPress={enabling.run}
      />
      <ActionButton look="plain" label={t('signIn.skip')} onPress={skipBiometrics} />
    </Page>
  );
}

export function UnlockScreen() {
  const { t } = useTranslation();
  const prompt = useBiometricPrompt();
  const unlocking = useAction(() => unlock(prompt));
  const askAtOnce = useEffectEvent(unlocking.run);
  useEffect(() => void askAtOnce(), []);
  return (
    <Page title={t('app.name')}>
      <IllustratedMessage
        picture="locked"
        title={t('signIn.appLocked')}
        body={t('signIn.appLockedBody')}
      />
      <FailureNotice {...unlocking} />
      <ActionButton
        label={t('signIn.unlock')}
        icon="fingerprint"
        busy={unlocking.busy}
        onPress={unlocking.run}
      />
      <ActionButton
        look="plain"
        label={t('signIn.usePassword')}
        onPress={() => endSession('usePassword')}
      />
    </Page>
  );
}
