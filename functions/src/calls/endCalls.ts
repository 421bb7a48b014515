import { getSignalsPath, isLiveCall } from '../../../domain/documents/call';
import { retryOnConflict } from '../core/conflicts';
import type { ServerContext } from '../core/context';
import { getCalls, readCallLock } from './callStore';
import { finishCall, getCallOutcome, readCallEnforcingDeadline } from './callTransitions';

/** Records an ordinary hang-up, so that the other member cannot infer a block or a suspension. */
function hangUpCall(context: ServerContext, callId: string): Promise<void> {
  return retryOnConflict(async () => {
    const snapshot = await readCallEnforcingDeadline(context, callId);
    if (snapshot && isLiveCall(snapshot.data())) {
      await finishCall(context, snapshot, getCallOutcome(snapshot.data(), 'hung_up'));
    }
  });
}

/** Idempotent. Call it after the write that ends the friendship has committed. */
export async function endCallsBetween(
  context: ServerContext,
  userId: string,
  otherUserId: string,
): Promise<void> {
  const [lock, otherLock] = await Promise.all([
    readCallLock(context, userId),
    readCallLock(context, otherUserId),
  ]);
  if (lock && lock.call_id === otherLock?.call_id) {
    await hangUpCall(context, lock.call_id);
  }
}

/** Idempotent. Call it after the write that changes the user's status has committed. */
export async function endCallsOfUser(context: ServerContext, userId: string): Promise<void> {
  const lock = await readCallLock(context, userId);
  if (lock) {
    await hangUpCall(context, lock.call_id);
  }
}

/** Deletes the call document last, so that a repeated run finds what an interrupted one left. */
export async function deleteCall(context: ServerContext, callId: string): Promise<void> {
  await hangUpCall(context, callId);
  await context.db.recursiveDelete(context.db.collection(getSignalsPath(callId)));
  await getCalls(context).doc(callId).delete();
}

/** Idempotent. Ends the user's live call, and deletes every call document and signal naming them. */
export async function deleteCallData(context: ServerContext, userId: string): Promise<void> {
  const calls = await getCalls(context).where('member_ids', 'array-contains', userId).get();
  for (const { id } of calls.docs) {
    await deleteCall(context, id);
  }
}
