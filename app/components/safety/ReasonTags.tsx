import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ReportReason } from '../../../domain/documents/user';
import { isUrgentReason } from '../../../domain/safety/caseRules';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { AppText } from '../AppText';
import { Icon } from '../Icon';

export function ReasonTags({ reasons }: { reasons: ReportReason[] }): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <View style={styles.tags}>
      {reasons.map(reason => {
        const isUrgent = isUrgentReason(reason);
        return (
          <View key={reason} style={[styles.tag, isUrgent && styles.urgent]}>
            {isUrgent && <Icon name="alert-circle" size={14} color="dangerText" />}
            <AppText variant="small" color={isUrgent ? 'dangerText' : 'primaryText'} isBold>
              {t(`report.reasons.${reason}`)}
            </AppText>
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  tags: { flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: 12,
    backgroundColor: colors.primaryTint,
  },
  urgent: { backgroundColor: colors.dangerTint },
}));
