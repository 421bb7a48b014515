import type { Conversation, MessagePreview } from '../../../domain/documents/conversation';
import type { Message } from '../../../domain/documents/message';
import { truncateText } from '../../../domain/text';
import { insertRecentMessage } from '../../../domain/unread';
import { getConversations, getMessages, type Stored } from '../core/collections';
import { retryOnConflict } from '../core/conflicts';
import type { ServerContext } from '../core/context';

const PREVIEW_MAX_LENGTH = 80;

interface SummaryUpdate {
  conversation: Stored<Conversation>;
  /** False for a repeated delivery of the trigger. */
  isNewMessage: boolean;
}

function buildPreview(
  id: string,
  { sender_id, type, body, event, deleted }: Stored<Message>,
): MessagePreview {
  return { id, sender_id, type, body: truncateText(body, PREVIEW_MAX_LENGTH), event, deleted };
}

/** Updates the list preview and unread state. Returns null if the conversation no longer exists. */
export function updateConversationSummary(
  context: ServerContext,
  messageId: string,
  createdMessage: Stored<Message>,
): Promise<SummaryUpdate | null> {
  const conversationId = createdMessage.conversation_id;
  return retryOnConflict(async () => {
    const snapshot = await getConversations(context).doc(conversationId).get();
    const conversation = snapshot.data();
    if (!conversation) {
      return null;
    }
    // A late event must not restore a removed message's text or a deleted member's id.
    const message =
      conversation.history_revision === 0
        ? createdMessage
        : (await getMessages(context, conversationId).doc(messageId).get()).data();
    if (!message) {
      return null;
    }

    const recentMessages = insertRecentMessage(conversation.recent_messages, {
      id: messageId,
      sender_id: message.sender_id,
      created_ms: message.created_at.toMillis(),
    });
    if (!recentMessages) {
      return { conversation, isNewMessage: false };
    }
    const changes: Partial<Stored<Conversation>> = { recent_messages: recentMessages };
    if (recentMessages.at(-1)?.id === messageId) {
      changes.last_message = buildPreview(messageId, message);
      changes.last_message_at = message.created_at;
    }
    await snapshot.ref.update(changes, { lastUpdateTime: snapshot.updateTime });
    return { conversation, isNewMessage: true };
  });
}
