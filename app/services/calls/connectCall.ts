import type { IceSettings } from '../../../domain/operations/calls';
import { SECOND_MS } from '../../../domain/time';
import type { CallAudio, ConnectionState } from '../../ports/calls';
import type { CallMachine } from './callMachine';
import { startHeartbeat } from './callServer';
import { createNegotiator, type CallRole } from './negotiator';
import { createSignalChannel } from './signalChannel';
import { startInterval } from './startInterval';

export const ICE_RESTART_INTERVAL_MS = 8 * SECOND_MS;

interface ConnectionOptions {
  callId: string;
  role: CallRole;
  audio: CallAudio;
  iceSettings: IceSettings;
}

function applyConnectionState(call: CallMachine, callId: string, state: ConnectionState): void {
  const { clock, calls } = call.session.ports;
  const { connectedAt } = call.getState();
  if (call.hasEnded()) {
    return;
  }
  if (connectedAt === null) {
    if (state === 'connected') {
      call.updateState({ phase: 'connected', connectedAt: clock.now() });
      calls.systemScreen.reportConnectedCall(callId);
    } else if (state === 'failed') {
      call.endCall('connection_failed');
    }
  } else if (state === 'connected') {
    call.updateState({ phase: 'connected' });
  } else if (state === 'disconnected' || state === 'failed') {
    call.updateState({ phase: 'reconnecting' });
  }
}

/** Calls `restartIce` when the call starts reconnecting, and periodically until it stops. */
function restartWhileReconnecting(call: CallMachine, restartIce: () => void): void {
  let stopInterval: (() => void) | null = null;
  call.observeState(({ phase }) => {
    if (phase !== 'reconnecting') {
      stopInterval?.();
      stopInterval = null;
    } else if (!stopInterval) {
      stopInterval = startInterval(call.session.ports.clock, restartIce, ICE_RESTART_INTERVAL_MS);
      restartIce();
    }
  });
  call.addCleanup(() => stopInterval?.());
}

/** Carries the audio of a call that the server has made active, until the call ends. */
export function connectCall(call: CallMachine, options: ConnectionOptions): void {
  if (call.hasEnded()) {
    return;
  }
  const { callId, role, audio } = options;
  let { iceSettings } = options;
  call.updateState({ phase: 'connecting' });

  const { sendSignal, watchSignals } = createSignalChannel(call.session, callId);
  const connection = audio.createPeerConnection(iceSettings, {
    onCandidate: candidate => sendSignal({ type: 'candidate', payload: JSON.stringify(candidate) }),
    onStateChange: state => applyConnectionState(call, callId, state),
  });
  call.addCleanup(() => connection.close());

  function handleNegotiationError(error: unknown): void {
    if (!call.hasEnded()) {
      console.warn('The WebRTC negotiation failed', error);
      call.endCall('connection_failed');
    }
  }

  const negotiator = createNegotiator({
    role,
    connection,
    sendSignal,
    getIceSettings: () => iceSettings,
  });
  const unsubscribe = watchSignals({
    onData: signal => negotiator.handleSignal(signal).catch(handleNegotiationError),
    onError: () => call.endCall('remote_ended'),
  });
  call.addCleanup(() => unsubscribe());

  startHeartbeat(call, callId, renewedSettings => {
    iceSettings = renewedSettings;
  });
  restartWhileReconnecting(call, () => negotiator.restartIce().catch(handleNegotiationError));
  negotiator.startNegotiation().catch(handleNegotiationError);
}
