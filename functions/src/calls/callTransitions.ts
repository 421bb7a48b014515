import { Timestamp } from 'firebase-admin/firestore';
import {
  buildCallPush,
  CALL_HEARTBEAT_TIMEOUT_MS,
  type Call,
  type CallEndReason,
} from '../../../domain/documents/call';
import { SECOND_MS } from '../../../domain/time';
import { buildServerMessage } from '../conversations/buildServerMessage';
import { getMessages, getTimestamp, type Stored } from '../core/collections';
import type { ServerContext } from '../core/context';
import { sendPush } from '../push/sendPush';
import { getCallLocks, readCall, type CallSnapshot } from './callStore';

// Each transition requires that `snapshot` is still current. Run it inside retryOnConflict.

interface CallOutcome {
  state: 'ended' | 'missed' | 'declined';
  end_reason: CallEndReason | null;
}

export const DECLINED_OUTCOME: CallOutcome = { state: 'declined', end_reason: null };

/** A call that stops before it is answered is missed, whatever `reason` is. */
export function getCallOutcome(call: Stored<Call>, reason: CallEndReason): CallOutcome {
  return call.state === 'ringing'
    ? { state: 'missed', end_reason: null }
    : { state: 'ended', end_reason: reason };
}

export function buildHeartbeatFields(
  heartbeatTimes: Call['heartbeat_times'],
): Pick<Stored<Call>, 'heartbeat_times' | 'deadline_at'> {
  const oldestHeartbeatMs = Math.min(...Object.values(heartbeatTimes));
  return {
    heartbeat_times: heartbeatTimes,
    deadline_at: Timestamp.fromMillis(oldestHeartbeatMs + CALL_HEARTBEAT_TIMEOUT_MS),
  };
}

/** Answers a ringing call on `installationId`, and stops the ringing on the callee's other devices. */
export async function activateCall(
  context: ServerContext,
  snapshot: CallSnapshot,
  installationId: string,
): Promise<void> {
  const call = snapshot.data();
  const nowMs = context.clock.now();
  const changes: Partial<Stored<Call>> = {
    state: 'active',
    answered_at: Timestamp.fromMillis(nowMs),
    ...buildHeartbeatFields({ [call.caller_id]: nowMs, [call.callee_id]: nowMs }),
  };
  await context.db
    .batch()
    .update(snapshot.ref, changes, { lastUpdateTime: snapshot.updateTime })
    .update(getCallLocks(context).doc(call.callee_id), { installation_id: installationId })
    .commit();
  await sendPush(context, buildCallPush('call_stopped', snapshot.id, call));
}

/** Atomically finishes a live call, frees both members and adds the conversation's message. */
export async function finishCall(
  context: ServerContext,
  snapshot: CallSnapshot,
  outcome: CallOutcome,
  endedAt: Timestamp = getTimestamp(context),
): Promise<void> {
  const call = snapshot.data();
  const message = buildServerMessage({
    conversation_id: call.conversation_id,
    type: 'system',
    event: `call_${outcome.state}`,
    duration_s: call.answered_at
      ? Math.round((endedAt.toMillis() - call.answered_at.toMillis()) / SECOND_MS)
      : null,
  });
  await context.db
    .batch()
    .update(
      snapshot.ref,
      { ...outcome, deadline_at: null, ended_at: endedAt },
      { lastUpdateTime: snapshot.updateTime },
    )
    .delete(getCallLocks(context).doc(call.caller_id))
    .delete(getCallLocks(context).doc(call.callee_id))
    .create(getMessages(context, call.conversation_id).doc(`call_${snapshot.id}`), message)
    .commit();

  if (call.state === 'ringing') {
    await sendPush(context, buildCallPush('call_stopped', snapshot.id, call));
  }
  // Signals contain IP addresses, so they do not outlive the call.
  await context.db.recursiveDelete(context.db.collection(call.channel));
}

/** Reads a call, and first finishes it if its deadline has passed. */
export async function readCallEnforcingDeadline(
  context: ServerContext,
  callId: string,
): Promise<CallSnapshot | null> {
  const snapshot = await readCall(context, callId);
  const deadlineMs = snapshot?.data().deadline_at?.toMillis();
  if (!snapshot || deadlineMs === undefined || deadlineMs > context.clock.now()) {
    return snapshot;
  }
  const call = snapshot.data();
  // An abandoned call's duration runs to the last time at which both devices were known to be in it.
  const endedMs = call.state === 'active' ? deadlineMs - CALL_HEARTBEAT_TIMEOUT_MS : deadlineMs;
  const outcome = getCallOutcome(call, 'connection_lost');
  await finishCall(context, snapshot, outcome, Timestamp.fromMillis(endedMs));
  return readCall(context, callId);
}
