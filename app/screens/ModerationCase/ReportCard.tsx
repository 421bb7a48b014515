import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { listReasons } from '../../../domain/safety/caseRules';
import type { ReportView } from '../../../domain/safety/moderationViews';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ReasonTags } from '../../components/safety/ReasonTags';
import { WaitingTime } from '../../components/safety/WaitingTime';
import { useDecisionConfirmation } from '../../hooks/safety/useDecisionConfirmation';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { EvidenceList } from './EvidenceList';

interface ReportCardProps {
  report: ReportView;
  isInitiallyExpanded: boolean;
}

export function ReportCard({ report, isInitiallyExpanded }: ReportCardProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const confirmDecision = useDecisionConfirmation();
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);
  const { state, statements, reported_profile: profile } = report;
  const notes = new Set(statements.map(({ note }) => note).filter(note => note !== ''));

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <ReasonTags reasons={listReasons(statements)} />
        {state === 'open' ? (
          <WaitingTime sinceMs={report.created_at} />
        ) : (
          <AppText variant="small" color="successText" isBold>
            {t(`moderation.states.${state}`)}
          </AppText>
        )}
      </View>
      <View>
        <AppText variant="label">{t(`moderation.reporters.${report.reporter_age_group}`)}</AppText>
        {!report.counts_toward_suspension && (
          <AppText variant="small" color="textSecondary">
            {t('moderation.notCounted')}
          </AppText>
        )}
      </View>
      {[...notes].map(note => (
        <View key={note} style={styles.note}>
          <AppText selectable>{note}</AppText>
        </View>
      ))}
      {profile && (
        <View>
          <AppText variant="small" color="textSecondary">
            {t('moderation.profileCopy')}
          </AppText>
          <AppText variant="caption" isBold>
            {profile.display_name}
          </AppText>
          {profile.bio !== '' && <AppText variant="caption">{profile.bio}</AppText>}
        </View>
      )}
      {isExpanded && (
        <View style={styles.evidence}>
          <EvidenceList reportId={report.id} />
        </View>
      )}
      <View style={styles.row}>
        <Button
          variant="secondary"
          size="compact"
          label={isExpanded ? t('moderation.hideMessages') : t('moderation.showMessages')}
          style={styles.action}
          onPress={() => setIsExpanded(!isExpanded)}
        />
        {state === 'open' && (
          <Button
            variant="neutral"
            size="compact"
            label={t('moderation.decisions.dismiss.action')}
            style={styles.action}
            onPress={() => confirmDecision('dismissReport', { report_id: report.id })}
          />
        )}
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(colors => ({
  // In the dark theme, a partner's bubble has the card colour.
  card: { backgroundColor: colors.background },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 8,
  },
  note: { paddingStart: 10, borderStartWidth: 3, borderStartColor: colors.track },
  evidence: { gap: 6 },
  action: { flexGrow: 1 },
}));
