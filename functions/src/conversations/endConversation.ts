import { getPartnerId } from '../../../domain/documents/conversation';
import type { Handler } from '../core/handler';
import { endFriendship } from '../friends/endFriendship';
import { closeConversation, requireConversation } from './conversationStore';

export const endConversation: Handler<'endConversation'> = async (context, caller, input) => {
  const conversation = await requireConversation(context, input.conversation_id, caller.id);
  await closeConversation(context, input.conversation_id);
  const partnerId = getPartnerId(conversation, caller.id);
  if (partnerId !== null) {
    await endFriendship(context, caller.id, partnerId, input.conversation_id);
  }
};
