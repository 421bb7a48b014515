import { useEffect } from 'react';
import type { Conversation } from '../../../domain/documents/conversation';
import type { WithId } from '../../../domain/documents/withId';
import { useSession } from '../../context/ServicesContext';
import {
  createConversationListQuery,
  createConversationQuery,
} from '../../services/conversations/conversationQueries';
import { useLiveQuery, type LiveResult } from '../useLiveQuery';

/** Reads from the persisted first page of the list. Only other conversations need a listener. */
export function useConversation(conversationId: string): LiveResult<WithId<Conversation> | null> {
  const session = useSession();
  const firstPage = useLiveQuery(createConversationListQuery(session, 1)).data;
  const listed = firstPage?.find(({ id }) => id === conversationId);
  const { data, hasFailed } = useLiveQuery(
    listed ? null : createConversationQuery(session, conversationId),
  );

  // If the conversation leaves the first page, its own query starts from the last listed value.
  useEffect(() => {
    session.queryClient.setQueryData(
      createConversationQuery(session, conversationId).queryKey,
      listed,
    );
  }, [session, conversationId, listed]);

  return { data: listed ?? data, hasFailed };
}
