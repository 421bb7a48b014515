import type { QueryDocumentSnapshot } from 'firebase-admin/firestore';
import type { Call } from '../../../domain/documents/call';
import { getCollection, type Collection, type Stored } from '../core/collections';
import type { ServerContext } from '../core/context';

/**
 * call_locks/{userId} exists exactly while that member is in a ringing or active call: the batches
 * that create and finish a call also create and delete both of its locks.
 */
interface CallLock {
  call_id: string;
  /** The member's device in the call. Null for a callee who has not answered. */
  installation_id: string | null;
}

export type CallSnapshot = QueryDocumentSnapshot<Stored<Call>>;

export function getCalls(context: ServerContext): Collection<Call> {
  return getCollection(context, 'calls');
}

export function getCallLocks(context: ServerContext): Collection<CallLock> {
  return getCollection(context, 'call_locks');
}

export async function readCall(
  context: ServerContext,
  callId: string,
): Promise<CallSnapshot | null> {
  const snapshot = await getCalls(context).doc(callId).get();
  return snapshot.exists ? (snapshot as CallSnapshot) : null;
}

export async function readCallLock(
  context: ServerContext,
  userId: string,
): Promise<CallLock | null> {
  return (await getCallLocks(context).doc(userId).get()).data() ?? null;
}

/** True if `installation_id` is the device with which the member placed or answered the live call. */
export async function isDeviceInCall(
  context: ServerContext,
  userId: string,
  { call_id, installation_id }: { call_id: string; installation_id: string },
): Promise<boolean> {
  const lock = await readCallLock(context, userId);
  return lock?.call_id === call_id && lock.installation_id === installation_id;
}
