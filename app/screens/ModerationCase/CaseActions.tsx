import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { REPORT_REASONS } from '../../../domain/documents/user';
import type { OperationOutput } from '../../../domain/operations';
import { Button } from '../../components/Button';
import { useDialogs } from '../../context/DialogContext';
import { useDecisionConfirmation } from '../../hooks/safety/useDecisionConfirmation';

export function CaseActions({ summary, reports }: OperationOutput<'getCase'>): ReactNode {
  const { t } = useTranslation();
  const { showMenu } = useDialogs();
  const confirmDecision = useDecisionConfirmation();
  const isSuspendedByModerator = summary.suspension?.source === 'moderator';

  function showReasonMenu(operationName: 'warnMember' | 'suspendMember'): void {
    const reportIds = reports.filter(report => report.state === 'open').map(report => report.id);
    showMenu({
      title: t('moderation.chooseReason'),
      actions: REPORT_REASONS.map(reason => ({
        label: t(`report.reasons.${reason}`),
        onPress: () =>
          confirmDecision(operationName, { case_id: summary.id, report_ids: reportIds, reason }),
      })),
    });
  }

  return (
    <View style={styles.actions}>
      {summary.suspension && (
        <Button
          variant="secondary"
          size="compact"
          label={t('moderation.decisions.reinstate.action')}
          style={styles.action}
          onPress={() => confirmDecision('reinstateMember', { case_id: summary.id })}
        />
      )}
      {!isSuspendedByModerator && summary.member && (
        <Button
          variant="secondary"
          size="compact"
          label={t('moderation.decisions.warn.action')}
          style={styles.action}
          onPress={() => showReasonMenu('warnMember')}
        />
      )}
      {(!isSuspendedByModerator || summary.open_report_count > 0) && (
        <Button
          variant="danger"
          size="compact"
          label={t('moderation.decisions.suspend.action')}
          style={styles.action}
          onPress={() => showReasonMenu('suspendMember')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  action: { flexGrow: 1 },
});
