import { useMemo } from 'react';
import { getGuideConversationId } from '../../../domain/guide/conversation';
import { screenMessage } from '../../../domain/guide/screening/screenText';
import { useSession } from '../../context/ServicesContext';
import { useMessages } from '../conversations/useMessages';

interface GuideMessages extends ReturnType<typeof useMessages> {
  isAwaitingAnswer: boolean;
  /** True while a message about self-harm or abuse is in the outbox. */
  hasUnsentCrisis: boolean;
}

export function useGuideMessages(): GuideMessages {
  const { userId } = useSession();
  // The server never edits an AI conversation's messages.
  const history = useMessages({ id: getGuideConversationId(userId), history_revision: 0 });

  const outboxState = useMemo(() => {
    const unsentMessages = history.messages.filter(message => message.outboxEntry);
    return {
      // The listener can deliver an answer first, which would list it above the queued message.
      messages: history.messages.filter(
        message => !unsentMessages.some(({ id }) => id === message.reply_to_id),
      ),
      isAwaitingAnswer: unsentMessages.some(message => message.outboxEntry?.status === 'sending'),
      hasUnsentCrisis: unsentMessages.some(message => screenMessage(message.body) === 'crisis'),
    };
  }, [history.messages]);

  return { ...history, ...outboxState };
}
