import { useRecyclingState } from '@shopify/flash-list';
import { memo, useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';
import { Bubble } from '../../../components/chat/Bubble';
import { useSession } from '../../../context/ServicesContext';
import type { ListedMessage } from '../../../hooks/conversations/useMessages';
import { shouldCoverMessage } from '../../../hooks/conversations/useMessageSummary';
import { useConversationScope } from '../ConversationContext';
import { CoveredMessage } from './CoveredMessage';
import { DeliveryFailure } from './DeliveryFailure';
import { DeliveryStatus } from './DeliveryStatus';
import { MessageContent } from './MessageContent';
import { Quote } from './Quote';
import { useMessageMenu } from './useMessageMenu';

export const MessageRow = memo(function MessageRowContent({
  message,
  isRead,
}: {
  message: ListedMessage;
  isRead: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const { userId } = useSession();
  const { isFriend } = useConversationScope();
  const showMessageMenu = useMessageMenu(message);
  const [isRevealed, setIsRevealed] = useRecyclingState(false, [message.id]);
  const isObscene = useMemo(
    () => shouldCoverMessage(message, userId, isFriend),
    [message, userId, isFriend],
  );
  const author = message.sender_id === userId ? 'own' : 'partner';

  if (isObscene && !isRevealed) {
    return (
      <Bubble author={author} timeMs={message.created_at}>
        <CoveredMessage onShow={() => setIsRevealed(true)} />
      </Bubble>
    );
  }
  return (
    <>
      <Pressable
        testID="message"
        // Grouping a media bubble would hide its own controls from a screen reader.
        accessible={message.type === 'text'}
        accessibilityActions={[{ name: 'longpress', label: t('message.menu') }]}
        onAccessibilityAction={showMessageMenu}
        onLongPress={showMessageMenu}
      >
        <Bubble
          author={author}
          timeMs={message.created_at}
          status={
            author === 'own' && <DeliveryStatus entry={message.outboxEntry} isRead={isRead} />
          }
        >
          {message.reply_to_id !== null && !message.deleted && (
            <Quote messageId={message.reply_to_id} author={author} />
          )}
          <MessageContent message={message} author={author} onLongPress={showMessageMenu} />
        </Bubble>
      </Pressable>
      {message.outboxEntry && (
        <DeliveryFailure entry={message.outboxEntry} onShowMenu={showMessageMenu} />
      )}
    </>
  );
});
