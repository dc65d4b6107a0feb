import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useProfile } from '../application/session/profile';
import { resumeChallenge } from '../application/signIn/challenge';
import { ignoreFailure } from '../domain/failure';

/** After a restart, returns to the code that was awaited, for the same person only. */
export function useAwaitedCode(stage: string): void {
  const navigation = useNavigation();
  const userId = useProfile(({ user }) => user?.id);
  const accountId = stage === 'signedIn' ? userId : undefined;
  const ready = stage === 'signedOut' || accountId !== undefined;

  useEffect(() => {
    if (!ready) return;
    let current = true;
    resumeChallenge(accountId)
      .then((sent) => current && sent && navigation.navigate('VerifyCode', sent))
      .catch(ignoreFailure);
    return () => void (current = false);
  }, [navigation, ready, accountId]);
}
