import { useEffect, useEffectEvent } from 'react';

import { setBiometrics, skipBiometrics, unlock } from '../../application/biometricUnlock';
import { endSession } from '../../application/session';
import { ActionButton } from '../../components/ActionButton';
import { FailureNotice } from '../../components/Notice';
import { Page } from '../../components/Page';
import { Poster } from '../../components/Poster';
import { useWords } from '../../i18n/words';
import { useAction } from '../shared/useAction';
import { useBiometricPrompt } from '../shared/useBiometricPrompt';

export function BiometricOfferScreen() {
  const { t } = useWords();
  const prompt = useBiometricPrompt();
  const enabling = useAction(() => setBiometrics(true, prompt));
  return (
    <Page title={t('signIn.biometrics')}>
      <Poster picture="account" body={t('signIn.biometricsBody')} />
      <FailureNotice {...enabling} />
      <ActionButton
        label={t('signIn.enable')}
        glyph="fingerprint"
        busy={enabling.busy}
        onPress={enabling.run}
      />
      <ActionButton look="plain" label={t('signIn.skip')} onPress={skipBiometrics} />
    </Page>
  );
}

export function UnlockScreen() {
  const { t } = useWords();
  const prompt = useBiometricPrompt();
  const unlocking = useAction(() => unlock(prompt));
  const askAtOnce = useEffectEvent(unlocking.run);
  useEffect(() => void askAtOnce(), []);
  return (
    <Page title={t('app.name')}>
      <Poster picture="account" title={t('signIn.biometrics')} />
      <FailureNotice {...unlocking} />
      <ActionButton
        label={t('signIn.unlock')}
        glyph="fingerprint"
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
