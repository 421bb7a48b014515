import { addDoc, collection, orderBy, query, serverTimestamp } from 'firebase/firestore';
import { getSignalsPath, type CallSignal } from '../../../domain/documents/call';
import type { Unsubscribe } from '../../ports/subscription';
import { watchQuery, type Observer } from '../queries/snapshots';
import type { SessionContext } from '../serviceContext';

export type Signal = Pick<CallSignal, 'type' | 'payload'>;

interface SignalChannel {
  /** While offline, Firestore queues the signal and keeps its order. */
  sendSignal(signal: Signal): void;
  /** Reports each of the other member's signals once, in the order sent. */
  watchSignals(observer: Observer<Signal>): Unsubscribe;
}

export function createSignalChannel(
  { firestore, userId }: SessionContext,
  callId: string,
): SignalChannel {
  const signals = collection(firestore, getSignalsPath(callId));
  let sentCount = 0;
  let receivedCount = 0;

  return {
    sendSignal(signal) {
      const fields = { sender_id: userId, sequence: sentCount, created_at: serverTimestamp() };
      sentCount += 1;
      // The rules deny a signal only after the call has ended, which watchCallDocument reports.
      addDoc(signals, { ...signal, ...fields }).catch(() => undefined);
    },
    watchSignals: observer =>
      watchQuery<CallSignal>(query(signals, orderBy('sequence')), {
        onData(documents) {
          for (const signal of documents) {
            if (signal.sender_id !== userId && signal.sequence >= receivedCount) {
              receivedCount = signal.sequence + 1;
              observer.onData(signal);
            }
          }
        },
        onError: observer.onError,
      }),
  };
}
