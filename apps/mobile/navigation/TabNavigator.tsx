import {
  BottomTabBar,
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { UnsentWritesNotice } from '../components/offline/UnsentWritesNotice';
import { Icon, type IconName } from '../components/ui/Icon';
import { useTabBarHeight } from '../hooks/core/use-tab-bar-height';
import { useTheme } from '../hooks/core/use-theme';
import { useChatsTabBadge } from '../hooks/notifications/use-chats-tab-badge';
import { formatBadgeCount } from '../lib/i18n/list-count';
import { ProfileScreen } from '../screens/account/ProfileScreen';
import { ChatsScreen } from '../screens/chat/ChatsScreen';
import { EventsScreen } from '../screens/events/EventsScreen';
import { MapScreen } from '../screens/map/MapScreen';
import { CommunityScreen } from '../screens/posts/CommunityScreen';
import { usePreferencesStore } from '../stores/preferences-store';
import { typography } from '../theme/tokens';
import type { TabParams } from './route-params';

const Tab = createBottomTabNavigator<TabParams>();

const TAB_ICON_SIZE = 26;
const TAB_ICONS: Record<keyof TabParams, IconName> = {
  Map: 'map',
  Events: 'calendar-blank',
  Community: 'account-group',
  Chats: 'chat',
  Profile: 'account-circle',
};

function renderTabBar(props: BottomTabBarProps) {
  return (
    <>
      <UnsentWritesNotice />
      <BottomTabBar {...props} />
    </>
  );
}

export function TabNavigator() {
  const { t, i18n } = useTranslation('navigation');
  const formatKey = usePreferencesStore(({ units, dateOrder }) => `${units}/${dateOrder}`);
  const { colors } = useTheme();
  const height = useTabBarHeight();
  const badge = useChatsTabBadge();
  const unreadOptions = {
    tabBarBadge: formatBadgeCount(badge.count),
    tabBarBadgeStyle: [styles.badge, { backgroundColor: colors.danger, color: colors.onAccent }],
    tabBarAccessibilityLabel: badge.label,
  };

  return (
    <Tab.Navigator
      tabBar={renderTabBar}
      // Formatted dates and numbers are memoised, so a change of format remounts the open tabs.
      screenLayout={({ children }) => (
        <Fragment key={`${i18n.language}/${formatKey}`}>{children}</Fragment>
      )}
      screenOptions={({ route }) => ({
        headerShown: false,
        title: t(`tabs.${route.name}`),
        tabBarAccessibilityLabel: t(`tabs.${route.name}`),
        tabBarInactiveTintColor: colors.secondaryText,
        tabBarIcon: ({ color }) => (
          <Icon name={TAB_ICONS[route.name]} size={TAB_ICON_SIZE} color={color} />
        ),
        // Scaled labels do not fit five tabs. This is already the default on iOS.
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: typography.tabLabel,
        tabBarStyle: { height },
      })}
    >
      <Tab.Screen name="Map" component={MapScreen} />
      <Tab.Screen name="Events" component={EventsScreen} />
      <Tab.Screen name="Community" component={CommunityScreen} />
      <Tab.Screen
        name="Chats"
        component={ChatsScreen}
        options={badge.count > 0 ? unreadOptions : {}}
      />
      <Tab.Screen name="Profile" component={ProfileScreen} />
    </Tab.Navigator>
  );
}

const styles = StyleSheet.create({
  badge: { fontSize: typography.tabLabel.fontSize, fontWeight: '600' },
});
