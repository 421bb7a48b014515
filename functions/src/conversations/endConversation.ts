import type { Handler } from '../core/handler';
import { closeConversation, requireConversation } from './conversationStore';

export const endConversation: Handler<'endConversation'> = async (context, caller, input) => {
  await requireConversation(context, input.conversation_id, caller.id);
  await closeConversation(context, input.conversation_id);
};
