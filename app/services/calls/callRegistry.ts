import { createCallMachine, type CallMachine } from './callMachine';

/** Tracks the one call that a device can be in, and the calls that it has finished with. */
export interface CallRegistry {
  /** Requires that getLiveCall returns null. */
  createCall: typeof createCallMachine;
  getLiveCall(): CallMachine | null;
  /** Pushes repeat and arrive in any order, so these ids must never ring again. */
  finishedCallIds: Set<string>;
}

export function createCallRegistry(): CallRegistry {
  const finishedCallIds = new Set<string>();
  let latestCall: CallMachine | null = null;

  return {
    finishedCallIds,
    getLiveCall: () => (latestCall?.hasEnded() ? null : latestCall),
    createCall(session, initialFields) {
      const call = createCallMachine(session, initialFields);
      call.addCleanup(() => {
        const { callId } = call.getState();
        if (callId !== null) {
          finishedCallIds.add(callId);
        }
      });
      latestCall = call;
      return call;
    },
  };
}
