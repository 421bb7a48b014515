import { collection, doc, limit, orderBy, query, where } from 'firebase/firestore';
import type { Conversation } from '../../../domain/documents/conversation';
import type { WithId } from '../../../domain/documents/withId';
import type { SessionContext } from '../serviceContext';
import type { LiveQuery } from '../queries/liveQueries';
import { buildPersistedKey } from '../queries/persistQueries';
import { watchDocument, watchQuery } from '../queries/snapshots';

export const CONVERSATION_PAGE_SIZE = 20;

/** The newest `pageCount` pages of human conversations. Only the first page is persisted. */
export function createConversationListQuery(
  { firestore, userId }: SessionContext,
  pageCount: number,
): LiveQuery<WithId<Conversation>[]> {
  return {
    queryKey: pageCount === 1 ? buildPersistedKey('conversations') : ['conversations', pageCount],
    subscribe: observer =>
      watchQuery<Conversation>(
        query(
          collection(firestore, 'conversations'),
          where('member_ids', 'array-contains', userId),
          where('kind', '==', 'human'),
          orderBy('last_message_at', 'desc'),
          limit(pageCount * CONVERSATION_PAGE_SIZE),
        ),
        observer,
      ),
  };
}

export function createConversationQuery(
  { firestore }: SessionContext,
  conversationId: string,
): LiveQuery<WithId<Conversation> | null> {
  return {
    queryKey: ['conversation', conversationId],
    subscribe: observer =>
      watchDocument<Conversation>(doc(firestore, 'conversations', conversationId), observer),
  };
}
