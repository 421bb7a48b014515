import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../theme/createThemedStyles';
import { AppText } from './AppText';

/** `label` tells a screen reader what is counted. */
export function Badge({ text, label = text }: { text: string; label?: string }): ReactNode {
  const styles = useStyles();
  return (
    <View role="img" aria-label={label} style={styles.badge}>
      <AppText variant="small" color="onFill" isBold>
        {text}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  badge: {
    minWidth: 20,
    minHeight: 20,
    paddingHorizontal: 6,
    borderRadius: 20,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.primaryFill,
  },
}));
