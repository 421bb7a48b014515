import { Children, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../theme/createThemedStyles';
import { AppText } from './AppText';

export function SettingsGroup({
  title,
  children,
}: PropsWithChildren<{ title?: string }>): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.group}>
      {title !== undefined && (
        <AppText role="heading" isBold>
          {title}
        </AppText>
      )}
      <View style={styles.card}>
        {Children.map(children, row => row && <View style={styles.row}>{row}</View>)}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  group: { gap: 10 },
  card: { gap: 1, borderRadius: 18, overflow: 'hidden' },
  row: { backgroundColor: colors.card },
}));
