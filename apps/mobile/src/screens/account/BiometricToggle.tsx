import { useEffect, useState } from 'react';
import { Switch } from 'react-native';

import { canUseBiometrics, setBiometrics } from '../../application/signIn/biometricUnlock';
import { useSession } from '../../application/session/session';
import { AppText } from '../../components/AppText';
import { Grow, Panel, Row } from '../../components/layout';
import { FailureNotice } from '../../components/Notice';
import { ignoreFailure } from '../../domain/failure';
import { usePalette } from '../../theme/palette';
import { useAction } from '../shared/useAction';
import { useBiometricPrompt } from '../shared/useBiometricPrompt';

export function BiometricToggle() {
  const prompt = useBiometricPrompt();
  const { action } = usePalette();
  const on = useSession(({ biometricsOn }) => biometricsOn);
  const [possible, setPossible] = useState(false);
  const switching = useAction(() => setBiometrics(!on, prompt));
  useEffect(() => void canUseBiometrics().then(setPossible, ignoreFailure), []);
  if (!possible) return null;
  return (
    <Panel>
      <Row>
        <Grow>
          <AppText>{prompt.message}</AppText>
        </Grow>
        <Switch
          aria-label={prompt.message}
          value={on}
          onValueChange={switching.run}
          trackColor={{ true: action }}
        />
      </Row>
      <FailureNotice {...switching} />
    </Panel>
  );
}
