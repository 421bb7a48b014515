import type { SystemEndReason } from '../../ports/calls';
import type { EndCause } from '../../redux/slices/callSlice';
import type { CallMachine } from './callMachine';

const SYSTEM_END_REASONS: Partial<Record<EndCause, SystemEndReason>> = {
  missed: 'missed',
  answered_elsewhere: 'answered_elsewhere',
  connection_failed: 'failed',
  connection_lost: 'failed',
  microphone_denied: 'failed',
  microphone_failed: 'failed',
};

/** Closes the system's call screen when the call ends. */
export function reportEndToSystem({ session, addCleanup }: CallMachine, callId: string): void {
  const { systemScreen } = session.ports.calls;
  addCleanup(cause => systemScreen.reportEndedCall(callId, SYSTEM_END_REASONS[cause] ?? 'ended'));
}

export async function detectSystemScreen(call: CallMachine): Promise<void> {
  call.updateState({ hasSystemScreen: await call.session.ports.calls.systemScreen.isEnabled() });
}
