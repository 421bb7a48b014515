import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { useFormatters } from '../../../context/AppearanceContext';
import type { OutboxEntry } from '../../../redux/slices/outboxSlice';

/** The ticks of an own message. `entry` is set until the server acknowledges the message. */
export function DeliveryStatus({
  entry,
  isRead,
}: {
  entry: OutboxEntry | undefined;
  isRead: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();

  if (!entry) {
    return (
      <View role="img" aria-label={isRead ? t('message.status.read') : t('message.status.sent')}>
        <Icon
          name={isRead ? 'checkmark-done' : 'checkmark'}
          size={15}
          color={isRead ? 'readTick' : 'ownBubbleDetail'}
        />
      </View>
    );
  }
  if (entry.status !== 'sending') {
    return <Icon name="alert-circle" size={15} color="onFill" />;
  }
  return (
    <>
      <Icon name="time-outline" size={13} color="ownBubbleDetail" />
      <AppText variant="tiny" color="ownBubbleDetail">
        {t('message.status.sending')}
      </AppText>
      {entry.uploadProgress > 0 && (
        <AppText variant="tiny" color="ownBubbleDetail">
          {formatPercent(entry.uploadProgress)}
        </AppText>
      )}
    </>
  );
}
