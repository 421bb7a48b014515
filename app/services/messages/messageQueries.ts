import type { QueryKey } from '@tanstack/react-query';
import {
  collection,
  doc,
  documentId,
  getDocFromServer,
  getDocsFromServer,
  limit,
  orderBy,
  query,
  startAfter,
  Timestamp,
  type CollectionReference,
  type DocumentSnapshot,
  type Query,
  type QueryConstraint,
} from 'firebase/firestore';
import type { Message } from '../../../domain/documents/message';
import type { WithId } from '../../../domain/documents/withId';
import type { SessionContext } from '../serviceContext';
import type { LiveQuery } from '../queries/liveQueries';
import { decodeDocument, watchQuery } from '../queries/snapshots';
import {
  mergeNewestPage,
  MESSAGE_PAGE_SIZE,
  prependOlderPage,
  type HistoryMessage,
  type MessageHistory,
} from './messageHistory';
import { getStoredHistory, saveStoredHistory, type HistoryVersion } from './storedHistory';

export function getMessagesRef(
  { firestore }: SessionContext,
  conversationId: string,
): CollectionReference {
  return collection(firestore, 'conversations', conversationId, 'messages');
}

function buildPageQuery(
  session: SessionContext,
  conversationId: string,
  ...cursors: QueryConstraint[]
): Query {
  return query(
    getMessagesRef(session, conversationId),
    orderBy('created_at', 'desc'),
    orderBy(documentId(), 'desc'),
    ...cursors,
    limit(MESSAGE_PAGE_SIZE),
  );
}

function decodeMessage(snapshot: DocumentSnapshot): HistoryMessage {
  return { ...decodeDocument<Message>(snapshot), isPending: snapshot.metadata.hasPendingWrites };
}

export function buildCursorValues(message: WithId<Message>): [Timestamp, string] {
  return [Timestamp.fromMillis(message.created_at), message.id];
}

/** Returns at most one page, oldest first. */
export async function fetchMessagePage(
  session: SessionContext,
  conversationId: string,
  ...cursors: QueryConstraint[]
): Promise<HistoryMessage[]> {
  const snapshot = await getDocsFromServer(buildPageQuery(session, conversationId, ...cursors));
  return snapshot.docs.map(decodeMessage).reverse();
}

export async function fetchMessage(
  session: SessionContext,
  conversationId: string,
  messageId: string,
): Promise<WithId<Message> | null> {
  const snapshot = await getDocFromServer(doc(getMessagesRef(session, conversationId), messageId));
  return snapshot.exists() ? decodeDocument<Message>(snapshot) : null;
}

function buildHistoryKey(conversation: HistoryVersion): QueryKey {
  return ['messageHistory', conversation.id, conversation.history_revision];
}

export function findCachedMessage(
  session: SessionContext,
  conversation: HistoryVersion,
  messageId: string,
): WithId<Message> | undefined {
  const history =
    session.queryClient.getQueryData<MessageHistory>(buildHistoryKey(conversation)) ??
    getStoredHistory(session, conversation);
  return history?.messages.find(message => message.id === messageId);
}

/** Listens to the newest page only, so the cost does not grow with the conversation. */
export function createHistoryQuery(
  session: SessionContext,
  conversation: HistoryVersion,
): LiveQuery<MessageHistory> {
  const queryKey = buildHistoryKey(conversation);
  return {
    queryKey,
    subscribe: ({ onData, onError }) =>
      watchQuery<Message>(
        buildPageQuery(session, conversation.id),
        {
          onData(newestFirst) {
            const page = newestFirst.reverse();
            onData(mergeNewestPage(session.queryClient.getQueryData(queryKey), page));
            saveStoredHistory(session, conversation, mergeNewestPage(undefined, page));
          },
          onError,
        },
        decodeMessage,
      ),
  };
}

export async function loadOlderMessages(
  session: SessionContext,
  conversation: HistoryVersion,
): Promise<void> {
  const queryKey = buildHistoryKey(conversation);
  const history = session.queryClient.getQueryData<MessageHistory>(queryKey);
  const oldestMessage = history?.messages[0];
  if (!oldestMessage || !history.hasOlder) {
    return;
  }
  const page = await fetchMessagePage(
    session,
    conversation.id,
    startAfter(...buildCursorValues(oldestMessage)),
  );
  session.queryClient.setQueryData<MessageHistory>(
    queryKey,
    current => current && prependOlderPage(current, page, oldestMessage.id),
  );
}
