import { useQuery } from '@tanstack/react-query';
import type { Message } from '../../../domain/documents/message';
import type { WithId } from '../../../domain/documents/withId';
import { useSession } from '../../context/ServicesContext';
import { fetchMessage, findCachedMessage } from '../../services/messages/messageQueries';
import type { HistoryVersion } from '../../services/messages/storedHistory';

/** The message that a quote or a correction refers to. Null if it cannot be loaded. */
export function useReferencedMessage(
  conversation: HistoryVersion,
  messageId: string,
): WithId<Message> | null | undefined {
  const session = useSession();
  const { data, isError } = useQuery<WithId<Message> | null>({
    queryKey: ['message', conversation.id, conversation.history_revision, messageId],
    queryFn: () => fetchMessage(session, conversation.id, messageId),
    initialData: () => findCachedMessage(session, conversation, messageId),
    // A message changes only together with history_revision.
    staleTime: Infinity,
  });
  return isError ? null : data;
}
