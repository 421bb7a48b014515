import { doc } from 'firebase/firestore';
import {
  addOutboxEntry,
  removeOutboxEntry,
  updateOutboxEntry,
  type OutboxContent,
  type OutboxEntry,
} from '../../redux/slices/outboxSlice';
import { runDetached } from '../async';
import type { SessionContext } from '../serviceContext';
import { getMessagesRef } from '../messages/messageQueries';
import { buildEntryMediaKey } from './buildOutgoingMessage';

function generateMessageId(session: SessionContext, conversationId: string): string {
  return doc(getMessagesRef(session, conversationId)).id;
}

/** Queues a message for the outbox worker, and returns its id. */
export function enqueueMessage(
  session: SessionContext,
  conversationId: string,
  content: OutboxContent,
  replyToId: string | null = null,
): string {
  const id = generateMessageId(session, conversationId);
  session.store.dispatch(
    addOutboxEntry({
      id,
      conversationId,
      content,
      replyToId,
      queuedAt: session.ports.clock.now(),
      status: 'sending',
      refusalCode: null,
      uploadProgress: 0,
    }),
  );
  return id;
}

export function retryEntry({ store }: SessionContext, entry: OutboxEntry): void {
  store.dispatch(updateOutboxEntry({ id: entry.id, status: 'sending', uploadProgress: 0 }));
}

/** Removes `entry` and its local file. */
export function removeEntry({ store, ports }: SessionContext, entry: OutboxEntry): void {
  store.dispatch(removeOutboxEntry(entry.id));
  if (entry.content.type !== 'text') {
    runDetached('deleteFile', ports.files.deleteFile(entry.content.file.uri));
  }
}

/** Abandons a failed entry, and deletes its upload if one was stored. */
export function discardEntry(session: SessionContext, entry: OutboxEntry): void {
  removeEntry(session, entry);
  if (entry.content.type !== 'text' && session.mediaStore) {
    runDetached(
      'deleteMedia',
      session.mediaStore.delete(buildEntryMediaKey(entry, session.userId, entry.content.type)),
    );
  }
}
