import { createContext, use } from 'react';
import type { Conversation } from '../../../domain/documents/conversation';
import type { Partner } from '../../hooks/conversations/usePartner';

/** The facts that message rows and the composer need. It does not change when a message arrives. */
export interface ConversationScope extends Pick<Conversation, 'history_revision' | 'intent'> {
  id: string;
  partner: Partner;
  isFriend: boolean;
  isWritable: boolean;
}

export const ConversationContext = createContext<ConversationScope | null>(null);

export function useConversationScope(): ConversationScope {
  const scope = use(ConversationContext);
  if (!scope) {
    throw new Error('useConversationScope requires a ConversationContext ancestor');
  }
  return scope;
}
