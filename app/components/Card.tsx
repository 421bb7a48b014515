import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { createThemedStyles } from '../theme/createThemedStyles';

export function Card({ style, ...viewProps }: ViewProps): ReactNode {
  const styles = useStyles();
  return <View {...viewProps} style={[styles.card, style]} />;
}

const useStyles = createThemedStyles(colors => ({
  card: {
    gap: 10,
    padding: 16,
    borderRadius: 12,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
}));
