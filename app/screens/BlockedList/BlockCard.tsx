import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Block } from '../../../domain/documents/block';
import type { WithId } from '../../../domain/documents/withId';
import { HOUR_MS } from '../../../domain/time';
import { AppText } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { useFormatters } from '../../context/AppearanceContext';
import { useDialogs } from '../../context/DialogContext';
import { useReportSheet } from '../../context/SafetyContext';
import { useNow } from '../../hooks/useNow';
import { useOperation } from '../../hooks/useOperation';

export function BlockCard({ block }: { block: WithId<Block> }): ReactNode {
  const { t } = useTranslation();
  const { formatDay } = useFormatters();
  const nowMs = useNow(HOUR_MS);
  const { showConfirmation } = useDialogs();
  const openReportSheet = useReportSheet();
  const unblock = useOperation('unblockMember');
  const name = block.blocked_name ?? t('common.deletedUser');

  function confirmUnblock(): void {
    showConfirmation({
      title: t('blockedList.unblockTitle', { name }),
      message: t('blockedList.unblockMessage'),
      confirmLabel: t('blockedList.unblock'),
      onConfirm: () => unblock.mutateAsync({ block_id: block.id }),
    });
  }

  return (
    <Card style={styles.card}>
      <View style={styles.member}>
        <Avatar userId={block.blocked_name === null ? null : block.blocked_id} name={name} />
        <View style={styles.details}>
          <AppText isBold>{name}</AppText>
          <AppText variant="caption" color="textSecondary">
            {formatDay(block.created_at, nowMs)}
          </AppText>
        </View>
      </View>
      <View style={styles.actions}>
        <Button
          variant="dangerTint"
          size="compact"
          label={t('report.action')}
          accessibilityLabel={t('blockedList.reportMember', { name })}
          style={styles.action}
          onPress={() =>
            openReportSheet({ conversationId: block.conversation_id, partnerName: name })
          }
        />
        <Button
          variant="secondary"
          size="compact"
          label={t('blockedList.unblock')}
          accessibilityLabel={t('blockedList.unblockMember', { name })}
          style={styles.action}
          onPress={confirmUnblock}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: 12 },
  member: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  details: { flex: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  action: { flexGrow: 1 },
});
