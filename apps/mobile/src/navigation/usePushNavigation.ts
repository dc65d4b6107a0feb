import type { NavigationContainerRef } from '@react-navigation/native';
import { useEffect } from 'react';

import { useIsOpen } from '../application/session/session';
import { registerForPush, releaseTapOnceSynced, usePushes } from '../application/tracking/pushes';
import { useTracking } from '../application/tracking/requests';
import { ignoreFailure } from '../domain/failure';
import { useTranslation } from '../i18n/translation';
import { openPush } from '../screens/news/NewsBanner';
import type { StackRoutes } from './routes';

/**
 * Opens the request of a tapped push, through Log in if need be. It waits for the copy to hold
 * that request, so another account is shown nothing. `home` is the first screen of the stack.
 */
export function usePushNavigation(container: NavigationContainerRef<StackRoutes>, home?: string) {
  const { t } = useTranslation();
  const tapped = usePushes((pushes) => pushes.tapped);
  const isHeld = useTracking(({ requests }) => requests.some(({ id }) => id === tapped?.requestId));
  const open = useIsOpen();

  useEffect(() => {
    if (open) registerForPush(t('notifications.channel')).catch(ignoreFailure);
  }, [open, t]);

  useEffect(() => {
    if (tapped && home && container.getCurrentRoute()?.name === 'Welcome')
      container.navigate('LogIn');
    if (!tapped || !open || !isHeld || home !== 'Tabs') return;
    openPush(container, tapped);
    return releaseTapOnceSynced();
  }, [container, home, isHeld, open, tapped]);
}
