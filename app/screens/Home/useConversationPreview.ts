import { useTranslation } from 'react-i18next';
import type { Conversation } from '../../../domain/documents/conversation';
import type { WithId } from '../../../domain/documents/withId';
import { useMessageSummary } from '../../hooks/conversations/useMessageSummary';
import { useIsFriend } from '../../hooks/friends/useIsFriend';
import { useStoreSelector } from '../../redux/hooks';
import type { ColorName } from '../../theme/colors';

/** The second line of a list row. What the device has not sent takes precedence over the last message. */
export function useConversationPreview(
  conversation: WithId<Conversation>,
  partnerId: string | null,
): { text: string; color: ColorName } {
  const { t } = useTranslation();
  const lastMessageSummary = useMessageSummary(conversation.last_message, useIsFriend(partnerId));
  const outboxStatus = useStoreSelector(
    state => state.outbox.find(entry => entry.conversationId === conversation.id)?.status,
  );
  // Ignoring the open conversation's draft keeps its row from rendering at each keystroke.
  const draft = useStoreSelector(({ drafts, runtime }) =>
    runtime.visibleConversationId === conversation.id ? undefined : drafts[conversation.id],
  );
  const draftText = draft?.recording ? t('message.kinds.voice') : draft?.text.trim();

  if (outboxStatus) {
    return {
      text: t(`message.status.${outboxStatus}`),
      color: outboxStatus === 'sending' ? 'textSecondary' : 'dangerText',
    };
  }
  if (conversation.closed_at !== null && !conversation.last_message?.deleted) {
    return { text: t('conversation.closed'), color: 'textSecondary' };
  }
  if (draftText) {
    return { text: t('home.draft', { text: draftText }), color: 'warningText' };
  }
  return lastMessageSummary === null
    ? { text: t('home.sayHello'), color: 'primaryText' }
    : { text: lastMessageSummary, color: 'textSecondary' };
}
