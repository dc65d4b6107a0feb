import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';

import type { Push } from '../application/tracking/pushes';
import { useIsOpen } from '../application/session/session';
import { useTranslation } from '../i18n/translation';
import { PushBanner } from '../screens/shared/PushBanner';
import { usePalette } from '../theme/palette';
import { guardCapture } from './captureGuard';
import type { RouteName, StackRoutes } from './routes';
import { ScreenStack, useStage } from './ScreenStack';

export function AppNavigation() {
  const { t, rtl } = useTranslation();
  const container = useNavigationContainerRef();
  const stage = useStage();
  const open = useIsOpen();
  const colors = { ...DefaultTheme.colors, background: usePalette().ground };
  const guard = () => guardCapture(container.getCurrentRoute()?.name as RouteName | undefined);
  const isInOpenChat = ({ kind, requestId }: Push) => {
    const { name, params } = container.getCurrentRoute() ?? {};
    return (
      kind === 'message' &&
      name === 'Chat' &&
      (params as StackRoutes['Chat']).requestId === requestId
    );
  };
  return (
    <NavigationContainer
      ref={container}
      direction={rtl ? 'rtl' : 'ltr'}
      theme={{ ...DefaultTheme, colors }}
      documentTitle={{ formatter: () => t('app.name') }}
      onReady={guard}
      onStateChange={guard}
    >
      {stage === 'signedIn' && open && <PushBanner isOnScreen={isInOpenChat} />}
      <ScreenStack />
    </NavigationContainer>
  );
}
