import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Bubble } from '../../components/chat/Bubble';
import { ErrorText } from '../../components/ErrorText';
import { useSession } from '../../context/ServicesContext';
import type { ListedMessage } from '../../hooks/conversations/useMessages';
import { discardEntry, retryEntry } from '../../services/outbox/outboxActions';
import { DeliveryStatus } from '../Conversation/messages/DeliveryStatus';

export function MemberMessage({ message }: { message: ListedMessage }): ReactNode {
  const { t } = useTranslation();
  const session = useSession();
  const entry = message.outboxEntry;
  return (
    <View testID="message">
      <Bubble
        author="own"
        timeMs={message.created_at}
        status={<DeliveryStatus entry={entry} isRead={false} />}
      >
        <AppText selectable color="onFill">
          {message.body}
        </AppText>
      </Bubble>
      {entry?.status === 'refused' && (
        <View style={styles.failure}>
          <ErrorText error={entry.refusalCode} />
          <View style={styles.actions}>
            <Button
              variant="text"
              size="compact"
              label={t('common.discard')}
              onPress={() => discardEntry(session, entry)}
            />
            <Button
              variant="secondary"
              size="compact"
              label={t('common.retry')}
              onPress={() => retryEntry(session, entry)}
            />
          </View>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  failure: { maxWidth: '85%', alignSelf: 'flex-end', gap: 6, paddingTop: 6 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: 4 },
});
