import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { POLICY_VALUES } from '../../i18n/policyValues';

const EFFECT_GROUPS = [
  {
    titleKey: 'removedTitle',
    icon: 'close-circle',
    color: 'dangerText',
    items: ['profile', 'friends', 'media'],
  },
  {
    titleKey: 'keptTitle',
    icon: 'archive-outline',
    color: 'textSecondary',
    items: ['messages', 'reports', 'suspension'],
  },
] as const;

export function DeletionEffects(): ReactNode {
  const { t } = useTranslation();
  return EFFECT_GROUPS.map(({ titleKey, icon, color, items }) => (
    <Card key={titleKey}>
      <AppText role="heading" isBold>
        {t(`deleteAccount.${titleKey}`)}
      </AppText>
      {items.map(item => (
        <View key={item} style={styles.item}>
          <Icon name={icon} size={18} color={color} />
          <AppText variant="caption" style={styles.text}>
            {t(`deleteAccount.items.${item}`, POLICY_VALUES)}
          </AppText>
        </View>
      ))}
    </Card>
  ));
}

const styles = StyleSheet.create({
  item: { flexDirection: 'row', gap: 10 },
  text: { flex: 1 },
});
