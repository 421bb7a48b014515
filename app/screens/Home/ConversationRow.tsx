import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { Badge } from '../../components/Badge';
import { Touchable } from '../../components/Touchable';
import { useFormatters } from '../../context/AppearanceContext';
import type { ConversationListItem } from '../../hooks/conversations/useConversationList';
import { usePartner } from '../../hooks/conversations/usePartner';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { useConversationPreview } from './useConversationPreview';

export const ConversationRow = memo(function ConversationRowContent({
  conversation,
  unreadCount,
  nowMs,
}: ConversationListItem & { nowMs: number }): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatListTime, formatBadgeCount } = useFormatters();
  const partner = usePartner(conversation);
  const preview = useConversationPreview(conversation, partner.id);
  const time = formatListTime(conversation.last_message_at, nowMs);
  const isUnread = unreadCount > 0;

  return (
    <Touchable
      testID="conversation-row"

      onPress={() => navigation.navigate('Conversation', { conversationId: conversation.id })}
      style={styles.row}
    >
      <Avatar userId={partner.id} name={partner.name} />
      <View style={styles.details}>
        <View style={styles.line}>
          <AppText isBold numberOfLines={1} style={styles.text}>
            {partner.name}
          </AppText>
          <AppText variant="small" color={isUnread ? 'primaryText' : 'textSecondary'}>
            {time}
          </AppText>
        </View>
        <View style={styles.line}>
          <AppText
            variant="caption"
            color={preview.color}
            isBold={isUnread}
            numberOfLines={1}
            style={styles.text}
          >
            {preview.text}
          </AppText>
          {isUnread && (
            <Badge
              label={t('home.unread', { count: unreadCount })}
              text={formatBadgeCount(unreadCount)}
            />
          )}
        </View>
      </View>
    </Touchable>
  );
});

const useStyles = createThemedStyles(colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 16,
    paddingVertical: 12,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  details: { flex: 1, gap: 2 },
  line: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  text: { flex: 1 },
}));
