import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Message, SystemEvent } from '../../../../domain/documents/message';
import { SECOND_MS } from '../../../../domain/time';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { useFormatters } from '../../../context/AppearanceContext';
import { createThemedStyles } from '../../../theme/createThemedStyles';

export function SystemMessage({
  message,
  event,
}: {
  message: Message;
  event: SystemEvent;
}): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatTime, formatTimer } = useFormatters();
  const color = event === 'call_missed' ? 'dangerText' : 'textSecondary';
  const duration =
    message.duration_s === null ? '' : ` (${formatTimer(message.duration_s * SECOND_MS)})`;
  return (
    <View style={styles.pill}>
      <Icon name={event === 'friendship_started' ? 'people' : 'call'} size={14} color={color} />
      <AppText
        variant="small"
        color={color}
        style={styles.text}
      >{`${t(`systemEvents.${event}`)}${duration} · ${formatTime(message.created_at)}`}</AppText>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  pill: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    gap: 6,
    marginVertical: 4,
    paddingHorizontal: 12,
    paddingVertical: 6,
    borderRadius: 16,
    backgroundColor: colors.surface,
  },
  text: { flexShrink: 1 },
}));
