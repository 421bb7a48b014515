import { RING_TIMEOUT_MS } from '../../../domain/documents/call';
import { SECOND_MS } from '../../../domain/time';
import {
  setCall,
  type CallPartner,
  type CallPhase,
  type DeviceCall,
  type EndCause,
} from '../../redux/slices/callSlice';
import type { MemberSession } from '../session/memberSession';

export const CONNECTION_TIMEOUT_MS = 30 * SECOND_MS;

/** Every phase that waits for something has a timeout, so no failure leaves a call open. */
const PHASE_TIMEOUTS: Partial<Record<CallPhase, { timeoutMs: number; cause: EndCause }>> = {
  starting: { timeoutMs: CONNECTION_TIMEOUT_MS, cause: 'connection_failed' },
  outgoing: { timeoutMs: RING_TIMEOUT_MS, cause: 'no_answer' },
  incoming: { timeoutMs: RING_TIMEOUT_MS, cause: 'missed' },
  connecting: { timeoutMs: CONNECTION_TIMEOUT_MS, cause: 'connection_failed' },
  reconnecting: { timeoutMs: CONNECTION_TIMEOUT_MS, cause: 'connection_lost' },
};

type CallChanges = Partial<Omit<DeviceCall, 'endCause'> & { phase: Exclude<CallPhase, 'ended'> }>;

/** The state of one call on this device, and the owner of every resource that the call acquires. */
export interface CallMachine {
  session: MemberSession;
  getState(): DeviceCall;
  hasEnded(): boolean;
  /** Does nothing after the call has ended. */
  updateState(changes: CallChanges): void;
  /** Calls `observer` with the current state, then after each updateState. */
  observeState(observer: (state: DeviceCall) => void): void;
  /** Runs `cleanup` when the call ends, or immediately if it has ended. */
  addCleanup(cleanup: (cause: EndCause) => void): void;
  /** The only teardown. It runs the cleanups once, last added first. */
  endCall(cause: EndCause): void;
}

export function createCallMachine(
  session: MemberSession,
  initialFields: CallPartner & Pick<DeviceCall, 'callId' | 'phase'>,
): CallMachine {
  const observers: ((state: DeviceCall) => void)[] = [];
  const cleanups: ((cause: EndCause) => void)[] = [];
  let cancelPhaseTimer: (() => void) | undefined;
  let state: DeviceCall = {
    isMuted: false,
    isSpeakerOn: false,
    isOnHold: false,
    hasSystemScreen: true,
    connectedAt: null,
    endCause: null,
    refusal: null,
    ...initialFields,
  };

  function restartPhaseTimer(): void {
    cancelPhaseTimer?.();
    const timeout = PHASE_TIMEOUTS[state.phase];
    cancelPhaseTimer =
      timeout && session.ports.clock.setTimer(() => endCall(timeout.cause), timeout.timeoutMs);
  }

  function applyChanges(changes: Partial<DeviceCall>): void {
    const previousPhase = state.phase;
    state = { ...state, ...changes };
    if (state.phase !== previousPhase) {
      restartPhaseTimer();
    }
    session.store.dispatch(setCall(state));
  }

  function runCleanups(cause: EndCause): void {
    for (const cleanup of cleanups.splice(0).reverse()) {
      try {
        cleanup(cause);
      } catch (error) {
        console.warn('A call cleanup failed', error);
      }
    }
  }

  function hasEnded(): boolean {
    return state.phase === 'ended';
  }

  function endCall(cause: EndCause): void {
    if (!hasEnded()) {
      applyChanges({ phase: 'ended', endCause: cause });
      runCleanups(cause);
    }
  }

  restartPhaseTimer();
  session.store.dispatch(setCall(state));

  return {
    session,
    hasEnded,
    endCall,
    getState: () => state,
    updateState(changes) {
      if (!hasEnded()) {
        applyChanges(changes);
        observers.forEach(observer => observer(state));
      }
    },
    observeState(observer) {
      observers.push(observer);
      observer(state);
    },
    addCleanup(cleanup) {
      cleanups.push(cleanup);
      if (state.endCause !== null) {
        runCleanups(state.endCause);
      }
    },
  };
}
