import { useMutation } from '@tanstack/react-query';
import { useMemo } from 'react';
import { shallowEqual } from 'react-redux';
import type { Message } from '../../../domain/documents/message';
import type { WithId } from '../../../domain/documents/withId';
import { useSession } from '../../context/ServicesContext';
import { useStoreSelector } from '../../redux/hooks';
import type { OutboxEntry } from '../../redux/slices/outboxSlice';
import { createHistoryQuery, loadOlderMessages } from '../../services/messages/messageQueries';
import { getStoredHistory, type HistoryVersion } from '../../services/messages/storedHistory';
import { buildOutgoingMessage } from '../../services/outbox/buildOutgoingMessage';
import { useLiveQuery } from '../useLiveQuery';

/** A message that the server has, or one that is still in the outbox. */
export interface ListedMessage extends WithId<Message> {
  outboxEntry?: OutboxEntry;
}

export interface MessagePaging {
  hasOlder: boolean;
  isLoadingOlder: boolean;
  loadOlder(): void;
}

interface Messages {
  /** Oldest first. */
  messages: ListedMessage[];
  isLoaded: boolean;
  hasFailed: boolean;
  paging: MessagePaging;
}

export function useMessages(conversation: HistoryVersion): Messages {
  const session = useSession();
  const live = useLiveQuery(createHistoryQuery(session, conversation), { discardsOnUnmount: true });
  const history = live.data ?? getStoredHistory(session, conversation);
  const entries = useStoreSelector(
    state => state.outbox.filter(entry => entry.conversationId === conversation.id),
    shallowEqual,
  );
  const olderPage = useMutation({ mutationFn: () => loadOlderMessages(session, conversation) });

  const messages = useMemo(
    () => [
      // The listener also reports unacknowledged writes. Their outbox entries take precedence.
      ...(history?.messages ?? []).filter(
        message => !entries.some(entry => entry.id === message.id),
      ),
      ...entries.map(entry => ({
        ...buildOutgoingMessage(entry, session.userId),
        id: entry.id,
        outboxEntry: entry,
      })),
    ],
    [history, entries, session.userId],
  );
  const hasOlder = history?.hasOlder ?? false;

  return {
    messages,
    isLoaded: history !== undefined,
    hasFailed: live.hasFailed,
    paging: {
      hasOlder,
      isLoadingOlder: olderPage.isPending,
      loadOlder() {
        if (hasOlder && !olderPage.isPending) {
          olderPage.mutate();
        }
      },
    },
  };
}
