import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { CaseSummary } from '../../../domain/safety/moderationViews';
import { AppText } from '../AppText';
import { Avatar } from '../Avatar';
import { ReasonTags } from './ReasonTags';
import { WaitingTime } from './WaitingTime';

export function CaseOverview({ summary }: { summary: CaseSummary }): ReactNode {
  const { t } = useTranslation();
  const { member, open_report_count, reasons, suspension, queued_at } = summary;
  const name = member?.display_name ?? t('common.deletedUser');
  return (
    <View style={styles.overview}>
      <Avatar userId={member?.id ?? null} name={name} />
      <View style={styles.details}>
        <View style={styles.line}>
          <AppText isBold>{name}</AppText>
          {open_report_count > 0 && <WaitingTime sinceMs={queued_at} />}
        </View>
        <View style={styles.line}>
          <AppText variant="caption" color="textSecondary">
            {t('moderation.openCount', { count: open_report_count })}
          </AppText>
          {member && (
            <AppText variant="small" color="textSecondary">
              {t(`ageGroups.${member.age_group}`)}
            </AppText>
          )}
        </View>
        {suspension && (
          <AppText variant="caption" color="warningText" isBold>
            {t(`moderation.suspensions.${suspension.source}`)}
          </AppText>
        )}
        {reasons.length > 0 && <ReasonTags reasons={reasons} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  overview: { flexDirection: 'row', gap: 12 },
  details: { flex: 1, gap: 4 },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 8,
  },
});
