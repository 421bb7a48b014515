import { isLiveCall } from '../../../domain/documents/call';
import { OperationError } from '../../../domain/errors';
import { retryOnConflict } from '../core/conflicts';
import type { ServerContext } from '../core/context';
import type { Handler } from '../core/handler';
import { findCallRefusal, issueIceSettings } from './callPolicy';
import { isDeviceInCall, type CallSnapshot } from './callStore';
import {
  activateCall,
  buildHeartbeatFields,
  DECLINED_OUTCOME,
  finishCall,
  getCallOutcome,
  readCallEnforcingDeadline,
} from './callTransitions';

/** Throws not_found unless the call exists and `userId` is one of its members. */
async function requireCall(
  context: ServerContext,
  callId: string,
  userId: string,
): Promise<CallSnapshot> {
  const snapshot = await readCallEnforcingDeadline(context, callId);
  if (!snapshot?.data().member_ids.includes(userId)) {
    throw new OperationError('not_found');
  }
  return snapshot;
}

/** Throws call_ended unless the call is live. Ends a call whose members may no longer talk. */
async function requireLiveCall(
  context: ServerContext,
  callId: string,
  userId: string,
): Promise<CallSnapshot> {
  const snapshot = await requireCall(context, callId, userId);
  const call = snapshot.data();
  if (!isLiveCall(call)) {
    throw new OperationError('call_ended');
  }
  if (await findCallRefusal(context, call)) {
    await finishCall(context, snapshot, getCallOutcome(call, 'hung_up'));
    throw new OperationError('call_ended');
  }
  return snapshot;
}

export const getCallStatus: Handler<'getCallStatus'> = (context, member, input) =>
  retryOnConflict(async () => {
    const { state, deadline_at } = (await requireCall(context, input.call_id, member.id)).data();
    return { state, remaining_ms: deadline_at ? deadline_at.toMillis() - context.clock.now() : 0 };
  });

/** Idempotent for the device that answered. */
export const answerCall: Handler<'answerCall'> = (context, member, input) =>
  retryOnConflict(async () => {
    const snapshot = await requireLiveCall(context, input.call_id, member.id);
    const call = snapshot.data();
    if (call.callee_id !== member.id) {
      throw new OperationError('forbidden');
    }
    if (call.state === 'ringing') {
      await activateCall(context, snapshot, input.installation_id);
    } else if (!(await isDeviceInCall(context, member.id, input))) {
      throw new OperationError('answered_elsewhere');
    }
    return { ice_settings: issueIceSettings(context, snapshot.id, call) };
  });

/** Does nothing once the call has been answered, possibly on another of the callee's devices. */
export const declineCall: Handler<'declineCall'> = (context, member, input) =>
  retryOnConflict(async () => {
    const snapshot = await requireCall(context, input.call_id, member.id);
    if (snapshot.data().callee_id !== member.id) {
      throw new OperationError('forbidden');
    }
    if (snapshot.data().state === 'ringing') {
      await finishCall(context, snapshot, DECLINED_OUTCOME);
    }
  });

export const renewCall: Handler<'renewCall'> = (context, member, input) =>
  retryOnConflict(async () => {
    const snapshot = await requireLiveCall(context, input.call_id, member.id);
    const call = snapshot.data();
    if (call.state !== 'active' || !(await isDeviceInCall(context, member.id, input))) {
      throw new OperationError('forbidden');
    }
    await snapshot.ref.update(
      buildHeartbeatFields({ ...call.heartbeat_times, [member.id]: context.clock.now() }),
      { lastUpdateTime: snapshot.updateTime },
    );
    return { ice_settings: issueIceSettings(context, snapshot.id, call) };
  });

/** Idempotent. A callee's hang-up that overtakes their own answer declines the call. */
export const endCall: Handler<'endCall'> = (context, member, input) =>
  retryOnConflict(async () => {
    const snapshot = await requireCall(context, input.call_id, member.id);
    const call = snapshot.data();
    if (call.state === 'ringing' && call.callee_id === member.id) {
      await finishCall(context, snapshot, DECLINED_OUTCOME);
    } else if (await isDeviceInCall(context, member.id, input)) {
      await finishCall(context, snapshot, getCallOutcome(call, input.reason));
    }
  });
