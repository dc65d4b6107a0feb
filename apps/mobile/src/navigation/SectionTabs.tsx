import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useRequests } from '../application/tracking/requests';
import { AppText } from '../components/AppText';
import { AppIcon } from '../components/AppIcon';
import { Touchable } from '../components/layout';
import { UnreadBadge } from '../components/UnreadBadge';
import { unreadOf } from '../domain/trackedRequests';
import { useTranslation } from '../i18n/translation';
import { AccountScreen } from '../screens/account/AccountScreen';
import { ServicesScreen } from '../screens/filing/ServicesScreen';
import { HelpScreen } from '../screens/help/HelpScreen';
import { ErrorBoundary } from '../screens/shared/ErrorBoundary';
import { OnceOpen } from '../screens/shared/OnceOpen';
import { NotificationsScreen } from '../screens/tracking/NotificationsScreen';
import { RequestListScreen } from '../screens/tracking/RequestListScreen';
import { FIXED_TEXT_SCALE, radii } from '../theme/metrics';
import { usePalette } from '../theme/palette';
import type { TabRoutes } from './routes';

const Sections = createBottomTabNavigator<TabRoutes>();

const icons = {
  Requests: 'file-document-multiple-outline',
  New: 'plus-circle-outline',
  Notifications: 'bell-outline',
  Help: 'help-circle-outline',
  Account: 'account-outline',
} as const;

/** Our own bar, because the library's has a fixed height that clips large or Arabic labels. */
function SectionBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const palette = usePalette();
  const unread = useRequests().reduce((sum, request) => sum + unreadOf(request).length, 0);
  return (
    <View
      role="tablist"
      style={[styles.bar, { backgroundColor: palette.tabBar, paddingBottom: insets.bottom }]}
    >
      {state.routes.map((route, index) => {
        const name = route.name as keyof TabRoutes;
        const selected = index === state.index;
        const count = name === 'Notifications' ? unread : 0;
        const label = t(`tabs.${name}`);
        return (
          <Touchable
            key={name}
            role="tab"
            aria-selected={selected}
            aria-label={count ? `${label}, ${t('tracking.unread', { count })}` : label}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          >
            <View style={[styles.pill, selected && { backgroundColor: palette.actionTint }]}>
              <AppIcon name={icons[name]} tone={selected ? 'action' : 'mutedInk'} />
              <UnreadBadge count={count} />
            </View>
            <AppText
              size="tab"
              maxFontSizeMultiplier={FIXED_TEXT_SCALE}
              tone={selected ? 'action' : 'mutedInk'}
            >
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

type Layout = Readonly<{ children: ReactNode }>;

const guarded = ({ children }: Layout) => <ErrorBoundary>{children}</ErrorBoundary>;

const onceOpen = (layout: Layout) => <OnceOpen>{guarded(layout)}</OnceOpen>;

export function SectionTabs() {
  return (
    <Sections.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <SectionBar {...props} />}
      detachInactiveScreens
    >
      <Sections.Screen name="Requests" component={RequestListScreen} layout={guarded} />
      <Sections.Group screenLayout={onceOpen}>
        <Sections.Screen name="New" component={ServicesScreen} />
        <Sections.Screen name="Notifications" component={NotificationsScreen} />
        <Sections.Screen name="Help" component={HelpScreen} />
        <Sections.Screen name="Account" component={AccountScreen} />
      </Sections.Group>
    </Sections.Navigator>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', flexWrap: 'wrap' },
  tab: { flexGrow: 1, alignItems: 'center', paddingVertical: 7, paddingHorizontal: 5 },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 12,
    paddingVertical: 4,
    borderRadius: radii.full,
  },
});
