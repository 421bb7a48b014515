import { useMemo, useState } from 'react';
import type { Conversation } from '../../../domain/documents/conversation';
import type { WithId } from '../../../domain/documents/withId';
import { countUnreadMessages } from '../../../domain/unread';
import { useSession } from '../../context/ServicesContext';
import { createReadPositionsQuery } from '../../services/conversations/activity';
import {
  CONVERSATION_PAGE_SIZE,
  createConversationListQuery,
} from '../../services/conversations/conversationQueries';
import { useUser } from '../account/useUser';
import { useLiveQuery } from '../useLiveQuery';

export interface ConversationListItem {
  conversation: WithId<Conversation>;
  unreadCount: number;
}

interface ConversationList {
  items: ConversationListItem[] | undefined;
  hasFailed: boolean;
  hasMore: boolean;
  loadMore(): void;
}

/** The member's conversations, newest first, without hidden and unaccepted ones. */
export function useConversationList(): ConversationList {
  const session = useSession();
  const hiddenIds = useUser().hidden_conversation_ids;
  const [pageCount, setPageCount] = useState(1);
  const { data: conversations, hasFailed } = useLiveQuery(
    createConversationListQuery(session, pageCount),
    { keepsPreviousData: true },
  );
  const readPositions = useLiveQuery(createReadPositionsQuery(session)).data;

  const items = useMemo(
    () =>
      conversations
        ?.filter(conversation => conversation.accepted && !hiddenIds.includes(conversation.id))
        .map(conversation => ({
          conversation,
          unreadCount: readPositions
            ? countUnreadMessages(
                conversation.recent_messages,
                session.userId,
                readPositions[conversation.id] ?? 0,
              )
            : 0,
        })),
    [conversations, hiddenIds, readPositions, session.userId],
  );
  const hasMore = conversations?.length === pageCount * CONVERSATION_PAGE_SIZE;

  return {
    items,
    hasFailed,
    hasMore,
    loadMore() {
      if (hasMore) {
        setPageCount(pageCount + 1);
      }
    },
  };
}
