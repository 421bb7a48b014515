import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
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
import { buildTabOptions } from './buildTabOptions';
import type { ScreenProps, TabRoutes } from './routes';
import { useCallNavigation } from './useCallNavigation';
import { useMatchNavigation } from './useMatchNavigation';
import { useNotificationNavigation } from './useNotificationNavigation';

const Tab = createBottomTabNavigator<TabRoutes>();

/** Stays mounted under every member screen, so it also hosts the effects that outlive a screen. */
export function TabNavigator({ navigation }: ScreenProps<'Tabs'>): ReactNode {
  const { t } = useTranslation();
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

  return (
    <Tab.Navigator
      screenOptions={({ route }) => buildTabOptions(t, route.name, badgeCounts[route.name] ?? 0)}
    >
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Friends" component={FriendsScreen} />
      <Tab.Screen name="News" component={NewsScreen} />
      <Tab.Screen name="Me" component={MeScreen} />
    </Tab.Navigator>
  );
}
