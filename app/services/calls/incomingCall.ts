import { hasErrorCode } from '../../../domain/errors';
import type { IceSettings } from '../../../domain/operations/calls';
import type { CallPush } from '../../../domain/push';
import type { EndCause } from '../../redux/slices/callSlice';
import { runDetached } from '../async';
import { acquireAudio, reserveAudio } from './callAudio';
import type { CallMachine } from './callMachine';
import { notifyIfMissed, notifyWhileRinging } from './callNotifications';
import {
  getInstallationId,
  reportEndToServer,
  retryRequest,
  watchCallDocument,
  type CallStatus,
} from './callServer';
import { connectCall } from './connectCall';
import { detectSystemScreen, reportEndToSystem } from './systemCall';

/** Shortens the ring to the server's deadline, because the push may have been delayed. */
function applyRingDeadline(call: CallMachine, status: CallStatus | null): void {
  function stopRinging(cause: EndCause): void {
    if (call.getState().phase === 'incoming') {
      call.endCall(cause);
    }
  }

  if (status?.state === 'ringing') {
    const { clock } = call.session.ports;
    call.addCleanup(clock.setTimer(() => stopRinging('missed'), status.remaining_ms));
  } else if (status) {
    stopRinging(status.state === 'missed' ? 'missed' : 'remote_ended');
  }
}

function reportUnansweredEnd(call: CallMachine, push: CallPush): void {
  const { session } = call;
  let isAnswered = false;
  call.observeState(({ phase }) => {
    isAnswered = phase !== 'incoming';
  });
  call.addCleanup(cause => {
    if (isAnswered) {
      return;
    }
    if (cause === 'hung_up') {
      const request = retryRequest(session, () =>
        session.callOperation('declineCall', { call_id: push.call_id }),
      );
      runDetached('declineCall', request);
    } else {
      runDetached('notifyIfMissed', notifyIfMissed(session, push));
    }
  });
}

/** Resolves when the device is ringing. */
export async function startRinging(
  call: CallMachine,
  push: CallPush,
  statusRequest: Promise<CallStatus | null>,
): Promise<void> {
  reportUnansweredEnd(call, push);
  call.session.ports.calls.systemScreen.reportIncomingCall(push);
  reportEndToSystem(call, push.call_id);
  watchCallDocument(call, push.call_id, ({ caller_id }) =>
    call.updateState({ partnerId: caller_id }),
  );
  runDetached(
    'applyRingDeadline',
    statusRequest.then(status => applyRingDeadline(call, status)),
  );

  await Promise.all([reserveAudio(call), detectSystemScreen(call)]);
  if (!call.getState().hasSystemScreen) {
    await notifyWhileRinging(call, push);
  }
}

function getAnswerFailureCause(error: unknown): EndCause {
  if (hasErrorCode(error, 'answered_elsewhere')) {
    return 'answered_elsewhere';
  }
  return hasErrorCode(error, 'call_ended', 'not_found') ? 'remote_ended' : 'connection_failed';
}

/** Returns null if the call has ended, or after ending it with the server's refusal. */
async function requestAnswer(call: CallMachine, callId: string): Promise<IceSettings | null> {
  const { session } = call;
  const input = { call_id: callId, installation_id: getInstallationId(session) };
  try {
    return await retryRequest(session, async () =>
      call.hasEnded() ? null : (await session.callOperation('answerCall', input)).ice_settings,
    );
  } catch (error) {
    call.endCall(getAnswerFailureCause(error));
    return null;
  }
}

/** Does nothing unless the call is ringing on this device. */
export async function answerIncomingCall(call: CallMachine): Promise<void> {
  const { callId, phase, partnerName } = call.getState();
  if (callId === null || phase !== 'incoming') {
    return;
  }
  call.updateState({ phase: 'connecting' });
  call.session.ports.calls.systemScreen.reportJoinedCall(callId, partnerName);
  reportEndToServer(call, callId);

  // The recorder that reserveAudio stopped may still be releasing the microphone.
  await call.session.stopAudio();
  const audio = await acquireAudio(call);
  const iceSettings = audio && (await requestAnswer(call, callId));
  if (iceSettings) {
    connectCall(call, { callId, role: 'callee', audio, iceSettings });
  }
}
