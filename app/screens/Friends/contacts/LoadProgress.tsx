import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { MATCHING_START_PERCENT } from '../../../services/contacts/loadContacts';
import { createThemedStyles } from '../../../theme/createThemedStyles';

export function LoadProgress({ percent }: { percent: number }): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const stage = percent < MATCHING_START_PERCENT ? 'reading' : 'matching';
  const label = t(`contacts.progress.${stage}`);
  return (
    <View style={styles.container}>
      <AppText variant="label" align="center">
        {label}
      </AppText>
      <View
        accessible
        role="progressbar"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={styles.track}
      >
        <View style={[styles.fill, { width: `${percent}%` }]} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  container: { flex: 1, justifyContent: 'center', gap: 14, paddingHorizontal: 48 },
  track: { height: 6, borderRadius: 3, overflow: 'hidden', backgroundColor: colors.track },
  fill: { height: 6, backgroundColor: colors.primaryText },
}));
