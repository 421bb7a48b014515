import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { BUBBLE_COLORS, type BubbleAuthor } from '../../../components/chat/Bubble';
import { useAppearance } from '../../../context/AppearanceContext';
import { useSession } from '../../../context/ServicesContext';
import { useMessageSummary } from '../../../hooks/conversations/useMessageSummary';
import { useReferencedMessage } from '../../../hooks/conversations/useReferencedMessage';
import { useConversationScope } from '../ConversationContext';

/** Loads the quoted message by id, so that a removal also applies to its quotes. */
export function Quote({
  messageId,
  author,
}: {
  messageId: string;
  author: BubbleAuthor;
}): ReactNode {
  const { t } = useTranslation();
  const { colors } = useAppearance();
  const { userId } = useSession();
  const scope = useConversationScope();
  const message = useReferencedMessage(scope, messageId);
  const summary = useMessageSummary(message, scope.isFriend);
  const { accent, detail, inset } = BUBBLE_COLORS[author];

  return (
    <View
      testID="quote"
      style={[styles.quote, { borderColor: colors[accent], backgroundColor: colors[inset] }]}
    >
      {message && (
        <AppText variant="small" color={accent} isBold numberOfLines={1}>
          {message.sender_id === userId ? t('message.you') : scope.partner.name}
        </AppText>
      )}
      <AppText variant="caption" color={detail} numberOfLines={2}>
        {summary ?? (message === null ? t('message.unavailable') : t('common.loading'))}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  quote: {
    marginTop: 2,
    paddingHorizontal: 10,
    paddingVertical: 6,
    borderRadius: 8,
    borderStartWidth: 3,
  },
});
