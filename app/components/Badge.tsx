import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../theme/createThemedStyles';
import { AppText } from './AppText';

export function Badge({ text }: { text: string }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.badge}>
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
