import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { useMemo, useState } from 'react';

import { useIsOpen } from '../application/session/session';
import { Grow } from '../components/layout';
import { useTranslation } from '../i18n/translation';
import { NewsBanner, type FrontRoute } from '../screens/news/NewsBanner';
import { ErrorBoundary } from '../screens/shared/ErrorBoundary';
import { usePalette } from '../theme/palette';
import { guardCapture } from './captureGuard';
import type { RouteName, StackRoutes } from './routes';
import { ScreenStack } from './ScreenStack';
import { usePushNavigation } from './usePushNavigation';

const screens = <ScreenStack />;

function Navigation() {
  const { t, rtl } = useTranslation();
  const container = useNavigationContainerRef<StackRoutes>();
  const background = usePalette().ground;
  const theme = useMemo(
    () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }),
    [background]
  );
  const open = useIsOpen();
  const [routes, setRoutes] = useState<readonly FrontRoute[]>([]);
  usePushNavigation(container, routes[0]?.name);

  function onNavigated() {
    guardCapture(container.getCurrentRoute()?.name as RouteName | undefined);
    setRoutes((container.getRootState()?.routes ?? []) as FrontRoute[]);
  }
  return (
    <NavigationContainer
      ref={container}
      direction={rtl ? 'rtl' : 'ltr'}
      theme={theme}
      documentTitle={{ formatter: () => t('app.name') }}
      onReady={onNavigated}
      onStateChange={onNavigated}
    >
      <Grow>
        {screens}
        {open && routes[0]?.name === 'Tabs' && <NewsBanner route={routes.at(-1)!} />}
      </Grow>
    </NavigationContainer>
  );
}

export const AppNavigation = () => (
  <ErrorBoundary>
    <Navigation />
  </ErrorBoundary>
);
