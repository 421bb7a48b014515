import { getPartnerId } from '../../../domain/documents/conversation';
import type { Message } from '../../../domain/documents/message';
import type { Stored } from '../core/collections';
import type { ServerContext } from '../core/context';
import { recordStreakMessage } from '../friends/recordStreakMessage';
import { sendPush } from '../push/sendPush';
import { updateConversationSummary } from './updateConversationSummary';

/** Idempotent and independent of order: triggers are delivered at least once, in any order. */
export async function handleMessageCreated(
  context: ServerContext,
  messageId: string,
  message: Stored<Message>,
): Promise<void> {
  const update = await updateConversationSummary(context, messageId, message);
  const senderId = message.sender_id;
  if (!update || senderId === null) {
    return;
  }
  const senderName = update.conversation.member_names[senderId];
  const recipientId = getPartnerId(update.conversation, senderId);
  if (senderName === undefined || recipientId === null) {
    return;
  }
  if (update.isNewMessage) {
    await sendPush(context, {
      type: 'message',
      recipient_id: recipientId,
      conversation_id: message.conversation_id,
      display_name: senderName,
    });
  }
  await recordStreakMessage(context, senderId, recipientId, message.created_at);
}
