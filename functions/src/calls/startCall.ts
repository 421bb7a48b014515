import { randomUUID } from 'node:crypto';
import { getAgeGroup } from '../../../domain/age';
import {
  buildCallPush,
  getSignalsPath,
  isLiveCall,
  RING_TIMEOUT_MS,
  type Call,
} from '../../../domain/documents/call';
import { getPartnerId, isWritableConversation } from '../../../domain/documents/conversation';
import { OperationError, requireProvider } from '../../../domain/errors';
import { requireConversation } from '../conversations/conversationStore';
import { getTimestamp, getUsers, type Stored } from '../core/collections';
import { retryOnConflict } from '../core/conflicts';
import type { ServerContext } from '../core/context';
import type { Handler, MemberCaller } from '../core/handler';
import { sendPush } from '../push/sendPush';
import { findCallRefusal, issueIceSettings } from './callPolicy';
import { getCallLocks, getCalls, readCallLock, type CallSnapshot } from './callStore';
import {
  activateCall,
  finishCall,
  getCallOutcome,
  readCallEnforcingDeadline,
} from './callTransitions';
import { deleteCall } from './endCalls';

interface CallRequest {
  conversationId: string;
  installationId: string;
  caller: MemberCaller;
  callee: MemberCaller;
}

interface JoinedCall {
  callId: string;
  call: Stored<Call>;
}

async function requireCallee(
  context: ServerContext,
  callerId: string,
  conversationId: string,
): Promise<MemberCaller> {
  const conversation = await requireConversation(context, conversationId, callerId);
  const calleeId = getPartnerId(conversation, callerId);
  if (calleeId === null || !isWritableConversation(conversation)) {
    throw new OperationError('friends_only');
  }
  const [refusal, callee] = await Promise.all([
    findCallRefusal(context, { caller_id: callerId, callee_id: calleeId }),
    getUsers(context).doc(calleeId).get(),
  ]);
  const user = callee.data();
  if (refusal || !user) {
    throw new OperationError(refusal ?? 'callee_unavailable');
  }
  return { id: calleeId, user };
}

function buildCall(
  context: ServerContext,
  { conversationId, caller, callee }: CallRequest,
  callId: string,
): Stored<Call> {
  return {
    conversation_id: conversationId,
    caller_id: caller.id,
    callee_id: callee.id,
    member_ids: [caller.id, callee.id],
    member_names: { [caller.id]: caller.user.display_name, [callee.id]: callee.user.display_name },
    channel: getSignalsPath(callId),
    state: 'ringing',
    end_reason: null,
    requires_relay: [caller, callee].some(
      ({ user }) => getAgeGroup(user.birthdate, context.clock.now()) === 'teen',
    ),
    heartbeat_times: {},
    started_at: getTimestamp(context),
    answered_at: null,
    deadline_at: getTimestamp(context, RING_TIMEOUT_MS),
    ended_at: null,
  };
}

async function findLiveCall(
  context: ServerContext,
  userId: string,
): Promise<{ snapshot: CallSnapshot; installationId: string | null } | null> {
  const lock = await readCallLock(context, userId);
  const snapshot = lock && (await readCallEnforcingDeadline(context, lock.call_id));
  return snapshot && isLiveCall(snapshot.data())
    ? { snapshot, installationId: lock.installation_id }
    : null;
}

async function createOrAnswerCall(
  context: ServerContext,
  request: CallRequest,
): Promise<JoinedCall> {
  const { caller, callee, installationId } = request;
  const callerCall = await findLiveCall(context, caller.id);
  if (callerCall?.installationId === installationId) {
    // A device places no call during another, so its app has restarted since that call.
    const { snapshot } = callerCall;
    await finishCall(context, snapshot, getCallOutcome(snapshot.data(), 'connection_lost'));
    return createOrAnswerCall(context, request);
  }

  const calleeCall = (await findLiveCall(context, callee.id))?.snapshot;
  if (calleeCall?.data().state === 'ringing' && calleeCall.data().callee_id === caller.id) {
    await activateCall(context, calleeCall, installationId);
    return { callId: calleeCall.id, call: calleeCall.data() };
  }
  if (callerCall) {
    throw new OperationError('already_in_call');
  }
  if (calleeCall) {
    throw new OperationError('busy');
  }

  const callId = randomUUID();
  const call = buildCall(context, request, callId);
  const locks = getCallLocks(context);
  await context.db
    .batch()
    .create(getCalls(context).doc(callId), call)
    .create(locks.doc(caller.id), { call_id: callId, installation_id: installationId })
    .create(locks.doc(callee.id), { call_id: callId, installation_id: null })
    .commit();
  return { callId, call };
}

export const startCall: Handler<'startCall'> = async (context, caller, input) => {
  const request: CallRequest = {
    conversationId: input.conversation_id,
    installationId: input.installation_id,
    caller,
    callee: await requireCallee(context, caller.id, input.conversation_id),
  };
  requireProvider(context.pushSender);
  const { callId, call } = await retryOnConflict(() => createOrAnswerCall(context, request));

  // A block or a deletion that committed after requireCallee found no call to end.
  const refusal = await findCallRefusal(context, call);
  if (refusal) {
    await deleteCall(context, callId);
    throw new OperationError(refusal);
  }

  const role = call.caller_id === caller.id ? 'caller' : 'callee';
  if (role === 'caller') {
    await sendPush(context, buildCallPush('call_started', callId, call));
  }
  return { call_id: callId, role, ice_settings: issueIceSettings(context, callId, call) };
};
