import type { CallPush } from '../../../domain/push';
import { SECOND_MS, waitForDelay } from '../../../domain/time';
import { runDetached } from '../async';
import type { AppContext } from '../serviceContext';
import type { MemberSession } from '../session/memberSession';
import type { SessionManager } from '../session/sessionManager';
import type { CallMachine } from './callMachine';
import { notifyIfMissed } from './callNotifications';
import type { CallRegistry } from './callRegistry';
import { fetchCallStatus, type CallStatus } from './callServer';
import { startRinging } from './incomingCall';

/** After this long without the server's confirmation, the device rings on the push alone. */
export const STATUS_TIMEOUT_MS = 2 * SECOND_MS;

interface CallReceiver {
  /** Asks the server first, so that a push for a call that has ended does not ring. */
  verifyPush(push: CallPush): Promise<void>;
  /** Starts or stops ringing without waiting for the server. */
  applyPush(push: CallPush): Promise<void>;
}

function waitUntilStarted(call: CallMachine): Promise<void> {
  return new Promise(resolve => {
    call.addCleanup(() => resolve());
    call.observeState(({ phase }) => {
      if (phase !== 'starting') {
        resolve();
      }
    });
  });
}

/** Decides what each call push means, given the call that the device is already in. */
export function createCallReceiver(
  context: AppContext,
  sessions: SessionManager,
  { createCall, getLiveCall, finishedCallIds }: CallRegistry,
): CallReceiver {
  const { clock, calls } = context.ports;

  async function findRecipientSession(push: CallPush): Promise<MemberSession | null> {
    const session = await sessions.waitForSession();
    return session?.userId === push.recipient_id ? session : null;
  }

  function waitForStatus(request: Promise<CallStatus | null>): Promise<CallStatus | null> {
    return Promise.race([request, waitForDelay(clock, STATUS_TIMEOUT_MS).then(() => null)]);
  }

  /** The server admits one call a member, so either `liveCall` or the call of `push` is over. */
  async function replaceStaleCall(liveCall: CallMachine, push: CallPush): Promise<void> {
    const status = await waitForStatus(fetchCallStatus(context, push.call_id));
    if (status?.state === 'ringing') {
      liveCall.endCall('remote_ended');
      await applyPush(push);
    } else {
      calls.systemScreen.reportEndedCall(push.call_id, 'ended');
    }
  }

  async function applyPush(
    push: CallPush,
    statusRequest?: Promise<CallStatus | null>,
  ): Promise<void> {
    const session = await findRecipientSession(push);
    const callId = push.call_id;
    const liveCall = getLiveCall();

    if (!session || finishedCallIds.has(callId)) {
      calls.systemScreen.reportEndedCall(callId, 'ended');
    } else if (liveCall?.getState().callId === callId) {
      // The device that answered also receives the push that stops the member's other devices.
      if (push.type === 'call_stopped' && liveCall.getState().phase === 'incoming') {
        liveCall.endCall('remote_ended');
      }
    } else if (liveCall?.getState().phase === 'starting') {
      // If both friends called at once, startCall is about to return this push's call.
      runDetached(
        'verifyPush',
        waitUntilStarted(liveCall).then(() => verifyPush(push)),
      );
    } else if (push.type === 'call_stopped') {
      finishedCallIds.add(callId);
      calls.systemScreen.reportEndedCall(callId, 'ended');
      await notifyIfMissed(session, push);
    } else if (liveCall) {
      await replaceStaleCall(liveCall, push);
    } else {
      const call = createCall(session, {
        callId,
        phase: 'incoming',
        conversationId: push.conversation_id,
        partnerId: null,
        partnerName: push.display_name,
      });
      await startRinging(call, push, statusRequest ?? fetchCallStatus(context, callId));
    }
  }

  async function verifyPush(push: CallPush): Promise<void> {
    if (push.type === 'call_stopped' || !(await findRecipientSession(push))) {
      return applyPush(push);
    }
    const statusRequest = fetchCallStatus(context, push.call_id);
    const status = await waitForStatus(statusRequest);
    const hasStopped = status && status.state !== 'ringing';
    return applyPush(hasStopped ? { ...push, type: 'call_stopped' } : push, statusRequest);
  }

  return { verifyPush, applyPush };
}
