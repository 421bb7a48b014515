import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Touchable } from '../../components/Touchable';
import { useFormatters } from '../../context/AppearanceContext';
import { useFriendRequestCount } from '../../hooks/friends/useFriendships';
import { createThemedStyles } from '../../theme/createThemedStyles';

const SECTIONS = ['friends', 'contacts'] as const;
export type FriendsSection = (typeof SECTIONS)[number];

interface SectionTabsProps {
  selectedSection: FriendsSection;
  onSelect(section: FriendsSection): void;
}

export function SectionTabs({ selectedSection, onSelect }: SectionTabsProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatBadgeCount } = useFormatters();
  const requestCount = useFriendRequestCount();
  return (
    <View role="tablist" style={styles.tabs}>
      {SECTIONS.map(section => {
        const title = t(`friends.sections.${section}`);
        const isSelected = section === selectedSection;
        const hasBadge = section === 'friends' && requestCount > 0;
        return (
          <Touchable
            key={section}
            role="tab"
            aria-selected={isSelected}
            aria-label={hasBadge ? t('tabs.withBadge', { title, count: requestCount }) : title}
            onPress={() => onSelect(section)}
            style={[styles.tab, isSelected && styles.selectedTab]}
          >
            <AppText
              isBold
              align="center"
              color={isSelected ? 'primaryText' : 'textSecondary'}
              style={styles.title}
            >
              {title}
            </AppText>
            {hasBadge && <Badge text={formatBadgeCount(requestCount)} />}
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  tabs: {
    flexDirection: 'row',
    paddingHorizontal: 16,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.background,
  },
  tab: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: 48,
    borderBottomWidth: 3,
    borderBottomColor: colors.background,
  },
  selectedTab: { borderBottomColor: colors.primaryText },
  title: { flexShrink: 1 },
}));
