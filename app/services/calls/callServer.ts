import { doc } from 'firebase/firestore';
import { getBackoffDelay } from '../../../domain/backoff';
import { CALL_HEARTBEAT_INTERVAL_MS, type Call } from '../../../domain/documents/call';
import { hasErrorCode } from '../../../domain/errors';
import type { OperationOutput } from '../../../domain/operations';
import type { IceSettings } from '../../../domain/operations/calls';
import { waitForDelay } from '../../../domain/time';
import type { EndCause } from '../../redux/slices/callSlice';
import { runDetached } from '../async';
import { watchDocument } from '../queries/snapshots';
import type { AppContext } from '../serviceContext';
import type { CallMachine } from './callMachine';
import { startInterval } from './startInterval';

const MAX_ATTEMPT_COUNT = 7;

/** The causes that the device learns from the server, and so need not report to it. */
const SERVER_END_CAUSES: EndCause[] = ['remote_ended', 'missed', 'answered_elsewhere', 'declined'];

export type CallStatus = OperationOutput<'getCallStatus'>;

function isTransientError(error: unknown): boolean {
  return hasErrorCode(error, 'offline', 'server_unavailable');
}

/** Repeats an idempotent `request` for about 30 s while it fails for lack of a connection. */
export async function retryRequest<Result>(
  { ports }: AppContext,
  request: () => Promise<Result>,
): Promise<Result> {
  for (let attemptCount = 1; ; attemptCount += 1) {
    try {
      return await request();
    } catch (error) {
      if (!isTransientError(error) || attemptCount === MAX_ATTEMPT_COUNT) {
        throw error;
      }
      await waitForDelay(ports.clock, getBackoffDelay(attemptCount));
    }
  }
}

export function getInstallationId({ store }: AppContext): string {
  return store.getState().device.installationId;
}

/** Resolves to null if the server is unreachable. A call that was deleted counts as ended. */
export async function fetchCallStatus(
  context: AppContext,
  callId: string,
): Promise<CallStatus | null> {
  try {
    return await context.callOperation('getCallStatus', { call_id: callId });
  } catch (error) {
    return isTransientError(error) ? null : { state: 'ended', remaining_ms: 0 };
  }
}

/** Tells the server when this device leaves the call. If that fails, the call's deadline ends it. */
export function reportEndToServer({ session, addCleanup }: CallMachine, callId: string): void {
  addCleanup(cause => {
    if (SERVER_END_CAUSES.includes(cause)) {
      return;
    }
    const request = retryRequest(session, () =>
      session.callOperation('endCall', {
        call_id: callId,
        installation_id: getInstallationId(session),
        reason: cause === 'hung_up' ? 'hung_up' : 'connection_lost',
      }),
    );
    runDetached('endCall', request);
  });
}

export function startHeartbeat(
  call: CallMachine,
  callId: string,
  onIceSettings: (settings: IceSettings) => void,
): void {
  const { session } = call;
  const input = { call_id: callId, installation_id: getInstallationId(session) };

  async function sendHeartbeat(): Promise<void> {
    try {
      onIceSettings((await session.callOperation('renewCall', input)).ice_settings);
    } catch (error) {
      if (!isTransientError(error)) {
        call.endCall('remote_ended');
      }
    }
  }

  call.addCleanup(startInterval(session.ports.clock, sendHeartbeat, CALL_HEARTBEAT_INTERVAL_MS));
}

function getEndCause(call: CallMachine, document: Call): EndCause | null {
  const isCaller = document.caller_id === call.session.userId;
  const { phase, connectedAt } = call.getState();
  const failureCause = connectedAt === null ? 'connection_failed' : 'connection_lost';
  if (document.answered_at !== null && phase === 'incoming') {
    return 'answered_elsewhere';
  }
  switch (document.state) {
    case 'ringing':
    case 'active':
      return null;
    case 'missed':
      return isCaller ? 'no_answer' : 'missed';
    case 'declined':
      return isCaller ? 'declined' : 'remote_ended';
    case 'ended':
      return document.end_reason === 'connection_lost' ? failureCause : 'remote_ended';
  }
}

/** Ends the call when the server does. Unlike a LiveQuery, it stays attached in the background. */
export function watchCallDocument(
  call: CallMachine,
  callId: string,
  onLiveDocument: (document: Call) => void,
): void {
  const unsubscribe = watchDocument<Call>(doc(call.session.firestore, 'calls', callId), {
    onData(document) {
      const cause = document && getEndCause(call, document);
      if (document && cause === null) {
        onLiveDocument(document);
      } else {
        call.endCall(cause ?? 'remote_ended');
      }
    },
    // Firestore retries network errors itself. This is a denial: a suspension or a deleted call.
    onError: () => call.endCall('remote_ended'),
  });
  call.addCleanup(() => unsubscribe());
}
