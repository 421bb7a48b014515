import { endConversation } from './endConversation';

export const conversationHandlers = { endConversation };
