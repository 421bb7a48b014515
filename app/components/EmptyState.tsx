import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '../theme/colors';
import { AppText } from './AppText';
import type { IconName } from './Icon';
import { IconCircle } from './IconCircle';

interface EmptyStateProps extends PropsWithChildren {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
}

/** `children` are the actions that lead out of the state. */
export function EmptyState({ icon, title, message, tone, children }: EmptyStateProps): ReactNode {
  return (
    <View style={styles.container}>
      <IconCircle icon={icon} size={74} tone={tone} />
      <AppText variant="heading" align="center">
        {title}
      </AppText>
      {message !== undefined && (
        <AppText color="textSecondary" align="center">
          {message}
        </AppText>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 12, padding: 24 },
});
