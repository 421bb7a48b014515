import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Conversation } from '../../../domain/documents/conversation';
import type { WithId } from '../../../domain/documents/withId';
import { MessageList } from '../../components/chat/MessageList';
import { TypingDots } from '../../components/chat/TypingDots';
import { LoadingState } from '../../components/LoadingState';
import { useUser } from '../../hooks/account/useUser';
import { usePartnerActivity } from '../../hooks/conversations/useActivity';
import { useMessages } from '../../hooks/conversations/useMessages';
import { useReadTracking } from '../../hooks/conversations/useReadTracking';
import { useConversationScope } from './ConversationContext';
import { IntroductionCard } from './IntroductionCard';
import { MessageRow } from './messages/MessageRow';
import { SystemMessage } from './messages/SystemMessage';

export function ConversationMessages({
  conversation,
}: {
  conversation: WithId<Conversation>;
}): ReactNode {
  const { t } = useTranslation();
  const user = useUser();
  const { partner, isWritable } = useConversationScope();
  const { messages, isLoaded, hasFailed, paging } = useMessages(conversation);
  const sharesActivity = user.preferences.share_activity;
  const newestReceivedAt =
    messages.filter(message => message.sender_id !== user.id).at(-1)?.created_at ?? 0;
  const { readAt, isTyping } = usePartnerActivity(
    conversation.id,
    sharesActivity ? partner.id : null,
    newestReceivedAt,
  );
  useReadTracking(conversation.id, newestReceivedAt, sharesActivity && isWritable);

  if (!isLoaded && messages.length === 0 && conversation.last_message !== null) {
    return <LoadingState error={hasFailed} />;
  }
  return (
    <MessageList
      messages={messages}
      paging={paging}
      renderMessage={message =>
        message.event ? (
          <SystemMessage message={message} event={message.event} />
        ) : (
          <MessageRow message={message} isRead={message.created_at <= readAt} />
        )
      }
      introduction={
        conversation.intent && (
          <IntroductionCard
            intent={conversation.intent}
            sharedInterests={conversation.shared_interests}
            hasOpeners={isWritable && !messages.some(message => message.sender_id === user.id)}
          />
        )
      }
      footer={
        isTyping &&
        isWritable && <TypingDots label={t('conversation.typing', { name: partner.name })} />
      }
    />
  );
}
