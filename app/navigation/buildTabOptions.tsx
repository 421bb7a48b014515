import type { BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../components/AppText';
import { Badge } from '../components/Badge';
import { Icon, type IconName } from '../components/Icon';
import { useFormatters } from '../context/AppearanceContext';
import type { ColorName } from '../theme/colors';
import type { TabRoutes } from './routes';

const TAB_ICONS: Record<keyof TabRoutes, { active: IconName; inactive: IconName }> = {
  Home: { active: 'home', inactive: 'home-outline' },
  Friends: { active: 'people', inactive: 'people-outline' },
  News: { active: 'newspaper', inactive: 'newspaper-outline' },
  Me: { active: 'person-circle', inactive: 'person-circle-outline' },
};

function getTabColor(isFocused: boolean): ColorName {
  return isFocused ? 'primaryText' : 'textSecondary';
}

interface TabLabelProps {
  title: string;
  badgeCount: number;
  isFocused: boolean;
}

// The badge follows the title, so the visible text is in the same order as the spoken label.
function TabLabel({ title, badgeCount, isFocused }: TabLabelProps): ReactNode {
  const { formatBadgeCount } = useFormatters();
  return (
    <>
      <AppText
        variant="tiny"
        color={getTabColor(isFocused)}
        isBold={isFocused}
        allowFontScaling={false}
        numberOfLines={1}
        style={styles.title}
      >
        {title}
      </AppText>
      {badgeCount > 0 && (
        <View style={styles.badge}>
          <Badge text={formatBadgeCount(badgeCount)} />
        </View>
      )}
    </>
  );
}

export function buildTabOptions(
  t: TFunction,
  name: keyof TabRoutes,
  badgeCount: number,
): BottomTabNavigationOptions {
  const title = t(`tabs.${name}`);
  return {
    title,
    headerShown: false,
    tabBarLabelPosition: 'below-icon',
    tabBarAccessibilityLabel:
      badgeCount > 0 ? t('tabs.withBadge', { title, count: badgeCount }) : title,
    tabBarIcon: ({ focused }) => (
      <Icon
        size={24}
        name={TAB_ICONS[name][focused ? 'active' : 'inactive']}
        color={getTabColor(focused)}
      />
    ),
    tabBarLabel: ({ focused }) => (
      <TabLabel title={title} badgeCount={badgeCount} isFocused={focused} />
    ),
  };
}

const styles = StyleSheet.create({
  title: { flexShrink: 0, marginTop: -2 },
  badge: { position: 'absolute', top: 1, start: '50%', marginStart: 6 },
});
