import { collection, query, where } from 'firebase/firestore';
import { buildCallPush, type Call } from '../../../domain/documents/call';
import type { CallPush } from '../../../domain/push';
import type { LiveQuery } from '../queries/liveQueries';
import { watchQuery } from '../queries/snapshots';
import type { SessionContext } from '../serviceContext';

/** Gives the push of the call that is ringing for the member, or null if there is none. */
export function createRingingCallQuery({
  firestore,
  userId,
}: SessionContext): LiveQuery<CallPush | null> {
  return {
    queryKey: ['ringingCall'],
    subscribe: observer =>
      watchQuery<Call>(
        query(
          collection(firestore, 'calls'),
          where('member_ids', 'array-contains', userId),
          where('state', '==', 'ringing'),
        ),
        {
          onData(calls) {
            const call = calls.find(({ callee_id }) => callee_id === userId);
            observer.onData(call ? buildCallPush('call_started', call.id, call) : null);
          },
          onError: observer.onError,
        },
      ),
  };
}
