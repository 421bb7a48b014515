import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon, type IconName } from '../components/Icon';
import { useAppearance } from '../context/AppearanceContext';
import { useSession } from '../context/ServicesContext';
import { useRingingCall } from '../hooks/calls/useRingingCall';
import { useConversationList } from '../hooks/conversations/useConversationList';
import { useFriendRequestCount } from '../hooks/friends/useFriendships';
import { useSearchRecovery } from '../hooks/matching/useSearchRecovery';
import { FriendsScreen } from '../screens/Friends/FriendsScreen';
import { HomeScreen } from '../screens/Home/HomeScreen';
import { MeScreen } from '../screens/Me/MeScreen';
import { NewsScreen } from '../screens/News/NewsScreen';
import { startDeviceRegistration } from '../services/notifications/deviceRegistration';
import type { ScreenProps, TabRoutes } from './routes';
import { useCallNavigation } from './useCallNavigation';
import { useMatchNavigation } from './useMatchNavigation';
import { useNotificationNavigation } from './useNotificationNavigation';

const Tab = createBottomTabNavigator<TabRoutes>();

const TAB_ICONS: Record<keyof TabRoutes, { active: IconName; inactive: IconName }> = {
  Home: { active: 'home', inactive: 'home-outline' },
  Friends: { active: 'people', inactive: 'people-outline' },
  News: { active: 'newspaper', inactive: 'newspaper-outline' },
  Me: { active: 'person-circle', inactive: 'person-circle-outline' },
};

function createTabIcon(name: keyof TabRoutes): BottomTabNavigationOptions['tabBarIcon'] {
  return ({ focused }) => (
    <Icon
      size={24}
      name={TAB_ICONS[name][focused ? 'active' : 'inactive']}
      color={focused ? 'primaryText' : 'textSecondary'}
    />
  );
}

/** Stays mounted under every member screen, so it also hosts the effects that outlive a screen. */
export function TabNavigator({ navigation }: ScreenProps<'Tabs'>): ReactNode {
  const { t } = useTranslation();
  const { colors, formatters } = useAppearance();
  const session = useSession();
  const unreadCount = (useConversationList().items ?? []).reduce(
    (sum, item) => sum + item.unreadCount,
    0,
  );
  const badgeCounts: Partial<Record<keyof TabRoutes, number>> = {
    Home: unreadCount,
    Friends: useFriendRequestCount(),
  };

  useEffect(() => startDeviceRegistration(session), [session]);
  useSearchRecovery();
  useMatchNavigation(navigation);
  useNotificationNavigation(navigation);
  useCallNavigation(navigation);
  useRingingCall();

  function getTabOptions(name: keyof TabRoutes): BottomTabNavigationOptions {
    const title = t(`tabs.${name}`);
    const badgeCount = badgeCounts[name] ?? 0;
    return {
      title,
      headerShown: false,
      tabBarIcon: createTabIcon(name),
      tabBarInactiveTintColor: colors.textSecondary,
      tabBarBadge: badgeCount > 0 ? formatters.formatBadgeCount(badgeCount) : undefined,
      tabBarAccessibilityLabel:
        badgeCount > 0 ? t('tabs.withBadge', { title, count: badgeCount }) : title,
    };
  }

  return (
    <Tab.Navigator screenOptions={({ route }) => getTabOptions(route.name)}>
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Friends" component={FriendsScreen} />
      <Tab.Screen name="News" component={NewsScreen} />
      <Tab.Screen name="Me" component={MeScreen} />
    </Tab.Navigator>
  );
}
