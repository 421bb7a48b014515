import { OperationError } from '../../../domain/errors';
import type { OperationOutput } from '../../../domain/operations';
import { acquireAudio, reserveAudio } from './callAudio';
import type { CallMachine } from './callMachine';
import { getInstallationId, reportEndToServer, watchCallDocument } from './callServer';
import { connectCall } from './connectCall';
import { detectSystemScreen, reportEndToSystem } from './systemCall';

/** Returns null after ending the call with the server's refusal. */
async function requestCall(call: CallMachine): Promise<OperationOutput<'startCall'> | null> {
  try {
    return await call.session.callOperation('startCall', {
      conversation_id: call.getState().conversationId,
      installation_id: getInstallationId(call.session),
    });
  } catch (error) {
    if (!(error instanceof OperationError)) {
      throw error;
    }
    call.updateState({ refusal: { code: error.code, details: error.details } });
    call.endCall('refused');
    return null;
  }
}

/** Resolves when the call has left the "starting" phase. */
export async function placeCall(call: CallMachine): Promise<void> {
  await Promise.all([reserveAudio(call), detectSystemScreen(call)]);
  const audio = await acquireAudio(call);
  const response = audio && (await requestCall(call));
  if (!response) {
    return;
  }

  const { call_id: callId, role, ice_settings: iceSettings } = response;
  // If the member hung up during the request, this cancels the call that the server just created.
  reportEndToServer(call, callId);
  if (call.hasEnded()) {
    return;
  }
  call.updateState({ callId, phase: 'outgoing' });
  call.session.ports.calls.systemScreen.reportJoinedCall(callId, call.getState().partnerName);
  reportEndToSystem(call, callId);

  const connectionOptions = { callId, role, audio, iceSettings };
  watchCallDocument(call, callId, ({ state }) => {
    if (state === 'active' && call.getState().phase === 'outgoing') {
      connectCall(call, connectionOptions);
    }
  });
  if (role === 'callee') {
    connectCall(call, connectionOptions);
  }
}
