import { useEffect, useState } from 'react';

import { useSession } from '../../application/session/session';
import { canUseBiometrics, setBiometrics } from '../../application/signIn/biometricUnlock';
import { ignoreFailure } from '../../domain/failure';
import { useTranslation } from '../../i18n/translation';
import { useBiometricPrompt } from '../shared/useBiometricPrompt';
import { SettingSwitch } from './SettingSwitch';

export function BiometricToggle() {
  const { t } = useTranslation();
  const prompt = useBiometricPrompt();
  const on = useSession(({ biometricsOn }) => biometricsOn);
  const [possible, setPossible] = useState(false);
  useEffect(() => void canUseBiometrics().then(setPossible, ignoreFailure), []);
  if (!possible) return null;
  return (
    <SettingSwitch
      label={t('signIn.biometrics')}
      hint={t('signIn.biometricsBody')}
      on={on}
      onChange={(wanted) => setBiometrics(wanted, prompt)}
    />
  );
}
