import type { ReactNode } from 'react';
import { View } from 'react-native';
import { MINUTE_MS } from '../../../domain/time';
import { useFormatters } from '../../context/AppearanceContext';
import { useNow } from '../../hooks/useNow';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { AppText } from '../AppText';

export function DateLine({ timeMs }: { timeMs: number }): ReactNode {
  const styles = useStyles();
  const { formatDay } = useFormatters();
  const nowMs = useNow(MINUTE_MS);
  return (
    <View style={styles.row}>
      <View style={styles.line} />
      <AppText variant="small" color="textSecondary">
        {formatDay(timeMs, nowMs)}
      </AppText>
      <View style={styles.line} />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 12 },
  line: { flex: 1, height: 1, backgroundColor: colors.border },
}));
