import { getBackoffDelay } from '../../../domain/backoff';
import { hasErrorCode, OperationError } from '../../../domain/errors';
import { UPLOAD_RETRY_COUNT } from '../../../domain/limits';
import { waitForDelay } from '../../../domain/time';
import type { Unsubscribe } from '../../ports/subscription';
import { updateOutboxEntry, type OutboxEntry } from '../../redux/slices/outboxSlice';
import { runDetached } from '../async';
import type { SessionContext } from '../serviceContext';
import { deliverEntry } from './deliverEntry';
import { removeEntry } from './outboxActions';

function isPermanentRefusal(error: unknown): error is OperationError {
  return (
    error instanceof OperationError &&
    !hasErrorCode(error, 'offline', 'server_unavailable', 'rate_limited', 'unauthenticated')
  );
}

/** Sends queued entries while the device is online: one at a time for each conversation, in order. */
export function startOutboxWorker(session: SessionContext): Unsubscribe {
  const { store, ports } = session;
  const busyConversationIds = new Set<string>();
  let isStopped = false;

  function listSendableEntries(): OutboxEntry[] {
    const { outbox, runtime } = store.getState();
    return runtime.isOnline && !isStopped ? outbox.filter(entry => entry.status === 'sending') : [];
  }

  // Going offline ends the loop and leaves the entry queued, so it costs no retry.
  async function sendWithRetries(entry: OutboxEntry): Promise<void> {
    const isSendable = (): boolean => listSendableEntries().some(({ id }) => id === entry.id);
    for (let attemptCount = 1; isSendable(); attemptCount += 1) {
      try {
        await deliverEntry(session, entry);
        removeEntry(session, entry);
      } catch (error) {
        if (isPermanentRefusal(error)) {
          store.dispatch(
            updateOutboxEntry({ id: entry.id, status: 'refused', refusalCode: error.code }),
          );
        } else if (!isSendable()) {
          return;
        } else if (entry.content.type !== 'text' && attemptCount > UPLOAD_RETRY_COUNT) {
          store.dispatch(updateOutboxEntry({ id: entry.id, status: 'upload_failed' }));
        } else {
          await waitForDelay(ports.clock, getBackoffDelay(attemptCount));
        }
      }
    }
  }

  function sendNextEntries(): void {
    for (const entry of listSendableEntries()) {
      if (!busyConversationIds.has(entry.conversationId)) {
        busyConversationIds.add(entry.conversationId);
        const sending = sendWithRetries(entry).finally(() => {
          busyConversationIds.delete(entry.conversationId);
          sendNextEntries();
        });
        runDetached('sendWithRetries', sending);
      }
    }
  }

  const unsubscribe = store.subscribe(sendNextEntries);
  sendNextEntries();
  return () => {
    isStopped = true;
    unsubscribe();
  };
}
