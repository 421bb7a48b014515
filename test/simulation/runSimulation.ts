import pLimit from 'p-limit';
import { createSerialQueue } from '../../app/services/async';
import { waitForDelay } from '../../domain/time';
import { SeededRandom } from '../bench/support/seededRandom';
import { createServerActions } from '../support/serverActions';
import { performRandomAction } from './actions/performRandomAction';
import { DAYS_PER_PERIOD, getMorningTime, getNoonTime, isTeenAt } from './calendar';
import { forkRandom } from './environment';
import { checkInvariants } from './invariants/checkInvariants';
import type { SimulatedMember } from './members/simulatedMember';
import { jumpClock, settleSimulation } from './settleSimulation';
import { addMember, startSimulation, type Simulation } from './simulation';

interface SimulationOptions {
  seed: number;
  memberCount: number;
  actionCount: number;
}

const CONCURRENT_ACTION_COUNT = 8;
const MAX_FOREGROUND_COUNT = 10;
const DAILY_ACTIONS_PER_MEMBER = 8;
const MEAN_THINK_TIME_MS = 400;

/** Gives each member a friend of their age group, so a short run has streaks, photos and calls. */
async function createFirstFriendships({ members, server }: Simulation) {
  const { call } = createServerActions(server);
  const accounts = members.map(member => member.account);
  for (const isTeen of [true, false]) {
    const ageGroup = accounts.filter(account => isTeenAt(account, server.clock.now()) === isTeen);
    for (let index = 1; index < ageGroup.length; index += 2) {
      const [requester, recipient] = [ageGroup[index - 1], ageGroup[index]];
      await call(requester.id, 'addContact', { phone_hash: recipient.phoneHash });
      await call(recipient.id, 'acceptFriendRequest', { user_id: requester.id });
    }
  }
}

/** Only the most recently active members keep the app in the foreground. */
async function switchToMember({ foregroundMembers }: Simulation, member: SimulatedMember) {
  foregroundMembers.delete(member);
  foregroundMembers.add(member);
  if (foregroundMembers.size > MAX_FOREGROUND_COUNT) {
    const [leastRecent] = foregroundMembers;
    foregroundMembers.delete(leastRecent);
    leastRecent.device.setForeground(false);
  }
  await member.enterForeground();
}

/** One member's actions run in order. Those of different members overlap. */
async function performActions(simulation: Simulation, random: SeededRandom, actionCount: number) {
  const queuesBySlot = simulation.members.map(() => createSerialQueue());
  const turns = Array.from({ length: actionCount }, () => ({
    slot: random.drawIndex(queuesBySlot.length),
    random: forkRandom(random),
  }));
  await pLimit(CONCURRENT_ACTION_COUNT).map(turns, turn =>
    queuesBySlot[turn.slot](async () => {
      const member = simulation.members[turn.slot];
      await switchToMember(simulation, member);
      await performRandomAction({ simulation, member, random: turn.random });
      await waitForDelay(simulation.clock, turn.random.drawExponential(MEAN_THINK_TIME_MS));
    }),
  );
}

async function passBirthday(simulation: Simulation, dayIndex: number) {
  const noonMs = getNoonTime(dayIndex);
  await jumpClock(simulation, () => noonMs);
  for (const { account } of simulation.members) {
    if (isTeenAt(account, noonMs - 1) && !isTeenAt(account, noonMs)) {
      simulation.results.countEvent('member turned 18');
    }
  }
}

async function runCheckpoint(simulation: Simulation) {
  simulation.faults.isEnabled = false;
  await settleSimulation(simulation);
  await checkInvariants(simulation);
  simulation.faults.isEnabled = true;
}

/** Stops at the first checkpoint that finds a breach. It leaves its servers and devices running. */
export async function runSimulation({ seed, memberCount, actionCount }: SimulationOptions) {
  const startMs = Date.now();
  const random = new SeededRandom(seed);
  const simulation = startSimulation(forkRandom(random));
  const { results } = simulation;
  // The services warn of each failed background task, and the faults cause hundreds.
  console.warn = message => results.countEvent(`warning ${message}`);
  await Promise.all(
    Array.from({ length: memberCount }, (_, slot) => addMember(simulation, slot, random)),
  );
  await createFirstFriendships(simulation);

  let remainingCount = actionCount;
  for (let dayIndex = 0; remainingCount > 0; dayIndex += 1) {
    const dailyCount = Math.min(remainingCount, memberCount * DAILY_ACTIONS_PER_MEMBER);
    await jumpClock(simulation, () => getMorningTime(dayIndex));
    await performActions(simulation, random, Math.floor(dailyCount / 2));
    await passBirthday(simulation, dayIndex);
    await performActions(simulation, random, Math.ceil(dailyCount / 2));
    remainingCount -= dailyCount;
    const elapsedS = Math.round((Date.now() - startMs) / 1000);
    console.error(
      `Seed ${seed}, day ${dayIndex + 1}: ${actionCount - remainingCount} of ${actionCount} actions in ${elapsedS} s`,
    );
    if (remainingCount === 0 || (dayIndex + 1) % DAYS_PER_PERIOD === 0) {
      await runCheckpoint(simulation);
      if (results.hasBreaches()) {
        break;
      }
    }
  }
  return results;
}
