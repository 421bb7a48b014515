import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createThemedStyles } from '../../theme/createThemedStyles';

// Keeps the bar visible before the first progress event.
const MIN_WIDTH_PERCENT = 8;

export function PageProgress({ fraction }: { fraction: number }): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('article.loading')}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.bar, { width: `${Math.max(percent, MIN_WIDTH_PERCENT)}%` }]} />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  track: { position: 'absolute', top: 0, start: 0, end: 0, backgroundColor: colors.track },
  bar: { height: 3, backgroundColor: colors.primaryText },
}));
