import { QueryObserver, skipToken } from '@tanstack/react-query';
import { endBefore } from 'firebase/firestore';
import type { Conversation } from '../../../domain/documents/conversation';
import type { WithId } from '../../../domain/documents/withId';
import { getGuideConversationId } from '../../../domain/guide/conversation';
import { SECOND_MS } from '../../../domain/time';
import type { Unsubscribe } from '../../ports/subscription';
import { createSerialQueue, runDetached } from '../async';
import type { SessionContext } from '../serviceContext';
import { createConversationListQuery } from '../conversations/conversationQueries';
import { MESSAGE_PAGE_SIZE } from './messageHistory';
import { buildCursorValues, fetchMessagePage } from './messageQueries';
import { getStoredHistory, pruneStoredHistories, saveStoredHistory } from './storedHistory';

// Lets Home render first, and collapses a burst of messages into one fetch.
const PREFETCH_DELAY_MS = SECOND_MS;

async function prefetchConversation(
  session: SessionContext,
  conversation: WithId<Conversation>,
): Promise<void> {
  const { runtime } = session.store.getState();
  const stored = getStoredHistory(session, conversation);
  const messages = stored?.messages ?? [];
  const lastMessageId = conversation.last_message?.id;
  const isCurrent =
    stored && (!lastMessageId || messages.some(message => message.id === lastMessageId));
  if (isCurrent || !runtime.isOnline) {
    return;
  }

  const newestMessage = messages.at(-1);
  const cursors = newestMessage ? [endBefore(...buildCursorValues(newestMessage))] : [];
  const newerMessages = await fetchMessagePage(session, conversation.id, ...cursors);
  // The conversation's own listener may have stored a newer page during the fetch.
  if (getStoredHistory(session, conversation) === stored) {
    // Messages can be missing between the stored ones and a full page.
    const history =
      newerMessages.length === MESSAGE_PAGE_SIZE
        ? { messages: newerMessages, hasOlder: true }
        : { messages: [...messages, ...newerMessages], hasOlder: stored?.hasOlder ?? false };
    saveStoredHistory(session, conversation, history);
  }
}

/** Stores the newest messages of listed conversations, so that unopened ones are readable offline. */
export function startMessagePrefetch(session: SessionContext): Unsubscribe {
  const enqueueTask = createSerialQueue();
  const { queryKey } = createConversationListQuery(session, 1);
  const observer = new QueryObserver<WithId<Conversation>[]>(session.queryClient, {
    queryKey,
    queryFn: skipToken,
  });
  let cancelTimer: Unsubscribe | undefined;
  let isStopped = false;

  async function prefetchConversations(conversations: WithId<Conversation>[]): Promise<void> {
    pruneStoredHistories(session, [
      getGuideConversationId(session.userId),
      ...conversations.map(({ id }) => id),
    ]);
    for (const conversation of conversations) {
      if (!isStopped) {
        await prefetchConversation(session, conversation);
      }
    }
  }

  const stopObserving = observer.subscribe(({ data }) => {
    cancelTimer?.();
    if (data) {
      cancelTimer = session.ports.clock.setTimer(
        () =>
          runDetached(
            'prefetchConversations',
            enqueueTask(() => prefetchConversations(data)),
          ),
        PREFETCH_DELAY_MS,
      );
    }
  });

  return () => {
    isStopped = true;
    cancelTimer?.();
    stopObserving();
  };
}
