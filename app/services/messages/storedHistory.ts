/** The newest page of each recent conversation, persisted for offline reading. */
import type { Conversation } from '../../../domain/documents/conversation';
import type { WithId } from '../../../domain/documents/withId';
import type { SessionContext } from '../serviceContext';
import { buildPersistedKey } from '../queries/persistQueries';
import { MESSAGE_PAGE_SIZE, type MessageHistory } from './messageHistory';

export type HistoryVersion = Pick<WithId<Conversation>, 'id' | 'history_revision'>;

interface StoredHistory {
  conversationId: string;
  revision: number;
  history: MessageHistory;
}

const KEY_NAME = 'messages';

/** Returns undefined if the server has edited messages since the page was stored. */
export function getStoredHistory(
  { queryClient }: SessionContext,
  conversation: HistoryVersion,
): MessageHistory | undefined {
  const stored = queryClient.getQueryData<StoredHistory>(
    buildPersistedKey(KEY_NAME, conversation.id),
  );
  return stored?.revision === conversation.history_revision ? stored.history : undefined;
}

/** Omits pending messages, because no listener corrects the stored copy after it detaches. */
export function saveStoredHistory(
  { queryClient }: SessionContext,
  conversation: HistoryVersion,
  history: MessageHistory,
): void {
  const messages = history.messages.filter(message => !message.isPending);
  queryClient.setQueryData<StoredHistory>(buildPersistedKey(KEY_NAME, conversation.id), {
    conversationId: conversation.id,
    revision: conversation.history_revision,
    history: {
      messages: messages.slice(-MESSAGE_PAGE_SIZE),
      hasOlder: history.hasOlder || messages.length > MESSAGE_PAGE_SIZE,
    },
  });
}

export function pruneStoredHistories({ queryClient }: SessionContext, retainedIds: string[]): void {
  for (const [queryKey, stored] of queryClient.getQueriesData<StoredHistory>({
    queryKey: buildPersistedKey(KEY_NAME),
  })) {
    if (stored && !retainedIds.includes(stored.conversationId)) {
      queryClient.removeQueries({ queryKey });
    }
  }
}
