import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../AppText';
import { Icon } from '../Icon';

/** A flame before `text`. It is grey while the streak is zero. */
export function StreakLabel({ dayCount, text }: { dayCount: number; text: string }): ReactNode {
  const color = dayCount > 0 ? 'warningText' : 'textSecondary';
  return (
    <View style={styles.label}>
      <Icon name={dayCount > 0 ? 'flame' : 'flame-outline'} size={16} color={color} />
      <AppText variant="caption" color={color} isBold style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  label: { flexDirection: 'row', alignItems: 'center', flexShrink: 1, gap: 3 },
  text: { flexShrink: 1 },
});
