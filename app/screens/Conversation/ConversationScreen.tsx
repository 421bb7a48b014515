import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { isWritableConversation, type Conversation } from '../../../domain/documents/conversation';
import type { WithId } from '../../../domain/documents/withId';
import { EmptyState } from '../../components/EmptyState';
import { FriendshipBar } from '../../components/friends/FriendshipBar';
import { Header } from '../../components/Header';
import { LoadingState } from '../../components/LoadingState';
import { Screen } from '../../components/Screen';
import { useUser } from '../../hooks/account/useUser';
import { useConversation } from '../../hooks/conversations/useConversation';
import { usePartner } from '../../hooks/conversations/usePartner';
import { useIsFriend } from '../../hooks/friends/useIsFriend';
import { useStopAudioOnBlur } from '../../hooks/useStopAudioOnBlur';
import type { ScreenProps } from '../../navigation/routes';
import { ConversationFooter } from './ConversationFooter';
import { ConversationContext } from './ConversationContext';
import { ConversationHeader } from './ConversationHeader';
import { ConversationMessages } from './ConversationMessages';

function LoadedConversation({ conversation }: { conversation: WithId<Conversation> }): ReactNode {
  const { id, history_revision, intent } = conversation;
  const partner = usePartner(conversation);
  const isFriend = useIsFriend(partner.id);
  const isWritable = isWritableConversation(conversation);
  const scope = useMemo(
    () => ({ id, history_revision, intent, partner, isFriend, isWritable }),
    [id, history_revision, intent, partner, isFriend, isWritable],
  );
  useStopAudioOnBlur();

  return (
    <ConversationContext value={scope}>
      <Screen header={<ConversationHeader conversation={conversation} />}>
        <FriendshipBar conversation={conversation} />
        <ConversationMessages conversation={conversation} />
        <ConversationFooter isClosed={conversation.closed_at !== null} />
      </Screen>
    </ConversationContext>
  );
}

export function ConversationScreen({ route }: ScreenProps<'Conversation'>): ReactNode {
  const { conversationId } = route.params;
  const { t } = useTranslation();
  const { data: conversation, hasFailed } = useConversation(conversationId);
  const isUnavailable =
    useUser().hidden_conversation_ids.includes(conversationId) || conversation === null;

  if (conversation && !isUnavailable) {
    return <LoadedConversation key={conversationId} conversation={conversation} />;
  }
  return (
    <Screen header={<Header title={t('conversation.title')} />}>
      {isUnavailable ? (
        <EmptyState icon="eye-off-outline" title={t('conversation.unavailable')} />
      ) : (
        <LoadingState error={hasFailed} />
      )}
    </Screen>
  );
}
