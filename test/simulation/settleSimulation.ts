import { selectLiveCall } from '../../app/redux/slices/callSlice';
import { CALL_HEARTBEAT_TIMEOUT_MS } from '../../domain/documents/call';
import type { SimulatedMember } from './members/simulatedMember';
import { pollUntil } from './pollUntil';
import { runSweep, type Simulation } from './simulation';

/** In real time. It exceeds the Firestore client's longest backoff, and only a breach uses it up. */
export const SETTLE_TIMEOUT_MS = 120_000;
const MAX_SWEEP_ATTEMPT_COUNT = 3;

async function waitForServer(isIdle: () => boolean) {
  if (!(await pollUntil(isIdle, SETTLE_TIMEOUT_MS))) {
    throw new Error(`A request or trigger is still running after ${SETTLE_TIMEOUT_MS} ms`);
  }
}

/** No request spans a jump, but queued messages, calls, searches and triggers do. */
export async function jumpClock({ api, clock }: Simulation, getTargetTime: () => number) {
  await waitForServer(() => api.activeRequestCount === 0);
  clock.jumpToTime(getTargetTime());
}

async function expireLeasesAndCalls(simulation: Simulation) {
  for (let attemptCount = 1; attemptCount <= MAX_SWEEP_ATTEMPT_COUNT; attemptCount += 1) {
    await jumpClock(simulation, () => simulation.clock.now() + CALL_HEARTBEAT_TIMEOUT_MS);
    const outcomes = [
      await runSweep(simulation, 'sweepCalls'),
      await runSweep(simulation, 'sweepSearches'),
      await runSweep(simulation, 'purgeDeletedAccounts'),
    ];
    if (outcomes.every(({ status }) => status === 'fulfilled')) {
      return;
    }
  }
}

function isMemberIdle({ app, sentMessages }: SimulatedMember) {
  return (
    selectLiveCall(app.store.getState()) === null &&
    sentMessages.every(({ status }) => status !== 'sending')
  );
}

/**
 * Reconnects every device, lets each lease and call expire, and waits until nothing is in flight.
 * Nobody hangs up: the product has to free each member by itself.
 */
export async function settleSimulation(simulation: Simulation) {
  const { api, commitLog, members, triggers } = simulation;
  members.forEach(member => member.setOnline(true));
  await expireLeasesAndCalls(simulation);
  // After a timeout, the invariants name the member who is stuck.
  await pollUntil(() => members.every(isMemberIdle), SETTLE_TIMEOUT_MS);
  await waitForServer(() => api.activeRequestCount === 0);
  await commitLog.synchronizeLog();
  await waitForServer(() => triggers.pendingDeliveryCount === 0);
}
