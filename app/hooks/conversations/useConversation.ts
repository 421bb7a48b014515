import type { Conversation } from '../../../domain/documents/conversation';
import type { WithId } from '../../../domain/documents/withId';
import { useSession } from '../../context/ServicesContext';
import {
  createConversationListQuery,
  createConversationQuery,
} from '../../services/conversations/conversationQueries';
import { useLiveQuery, type LiveResult } from '../useLiveQuery';

/** Prefers the persisted first page of the list, which is available at once and offline. */
export function useConversation(conversationId: string): LiveResult<WithId<Conversation> | null> {
  const session = useSession();
  const firstPage = useLiveQuery(createConversationListQuery(session, 1)).data;
  const { data, hasFailed } = useLiveQuery(createConversationQuery(session, conversationId));
  return { data: firstPage?.find(({ id }) => id === conversationId) ?? data, hasFailed };
}
