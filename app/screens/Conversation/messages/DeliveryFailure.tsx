import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Touchable } from '../../../components/Touchable';
import { useSession } from '../../../context/ServicesContext';
import { useErrorMessage } from '../../../hooks/useErrorMessage';
import type { OutboxEntry } from '../../../redux/slices/outboxSlice';
import { retryEntry } from '../../../services/outbox/outboxActions';

export function DeliveryFailure({
  entry,
  onShowMenu,
}: {
  entry: OutboxEntry;
  onShowMenu(): void;
}): ReactNode {
  const { t } = useTranslation();
  const session = useSession();
  const getErrorMessage = useErrorMessage();
  if (entry.status === 'sending') {
    return null;
  }
  // The footer already says that the conversation has ended.
  const hasOwnReason = entry.refusalCode !== null && entry.refusalCode !== 'conversation_closed';
  return (
    <Touchable
      onPress={entry.status === 'refused' ? onShowMenu : () => retryEntry(session, entry)}
      style={styles.failure}
    >
      <AppText variant="caption" color="dangerText" isBold>
        {t(`message.status.${entry.status}`)}
      </AppText>
      {hasOwnReason && (
        <AppText variant="small" color="textSecondary">
          {getErrorMessage(entry.refusalCode)}
        </AppText>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  failure: { maxWidth: '75%', alignSelf: 'flex-end', alignItems: 'flex-end', paddingTop: 4 },
});
