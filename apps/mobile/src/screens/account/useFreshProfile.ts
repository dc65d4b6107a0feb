import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { useConnection } from '../../application/session/connection';
import { refreshProfile, useProfile } from '../../application/session/profile';

/** The stored account at once, then the server's: another phone or a lost reply may have changed it. */
export function useFreshProfile() {
  const online = useConnection((connection) => connection.online);
  const [failed, setFailed] = useState(false);
  useFocusEffect(
    useCallback(() => {
      if (!online) return;
      refreshProfile().then(
        () => setFailed(false),
        () => setFailed(true)
      );
    }, [online])
  );
  return { user: useProfile(({ user }) => user), unchecked: failed || !online };
}
