import { INTERESTS } from '../../domain/catalog';
import { sweeps } from '../../functions/src/sweeps';
import type { SeededRandom } from '../bench/support/seededRandom';
import { createMemberWithPhone } from '../fixtures/friends';
import { getBirthdate } from './calendar';
import { createEnvironment } from './environment';
import { getRealName } from './members/privacyMonitor';
import { SimulatedMember } from './members/simulatedMember';
import { ApiServer } from './server/apiServer';
import { CommitLog } from './server/commitLog';
import { Invocations } from './server/invocations';
import { TriggerDispatcher } from './server/triggerDispatcher';

const INTEREST_COUNT = 5;

export type Simulation = ReturnType<typeof startSimulation>;

/** Starts the server side, with no members yet. */
export function startSimulation(random: SeededRandom) {
  const environment = createEnvironment(random);
  const invocations = new Invocations(environment.results);
  const triggers = new TriggerDispatcher(environment, invocations);
  const commitLog = new CommitLog(environment, triggers);
  const api = new ApiServer(environment, invocations);
  commitLog.startListening();
  return {
    ...environment,
    invocations,
    triggers,
    commitLog,
    api,
    /** The current members, by slot. A new member takes the slot of a deleted one. */
    members: [] as SimulatedMember[],
    /** Includes the deleted members. */
    membersById: new Map<string, SimulatedMember>(),
    /** Least recently active first. */
    foregroundMembers: new Set<SimulatedMember>(),
    createdMemberCount: 0,
  };
}

export async function addMember(simulation: Simulation, slot: number, random: SeededRandom) {
  const memberIndex = simulation.createdMemberCount;
  simulation.createdMemberCount += 1;
  const [native, learning] = random.drawSample(['en', 'es'] as const, 2);
  const account = await createMemberWithPhone(simulation.server, {
    real_name: getRealName(memberIndex),
    birthdate: getBirthdate(memberIndex),
    interests: random.drawSample(INTERESTS, INTEREST_COUNT),
    languages: { native, learning },
  });
  const member = new SimulatedMember(simulation, account);
  simulation.privacy.registerAccount(account);
  simulation.membersById.set(account.id, member);
  member.device.setForeground(false);
  await member.launchApp();
  simulation.members[slot] = member;
}

export function runSweep({ invocations, server }: Simulation, name: keyof typeof sweeps) {
  return invocations.runInvocation<unknown>(name, () => sweeps[name].run(server));
}

/** Returns the accounts between which the conversation was created. */
export function listParticipants({ commitLog, membersById }: Simulation, conversationId: string) {
  const { member_ids } = commitLog.conversations.get(conversationId)!;
  return member_ids.map(id => membersById.get(id)!.account);
}
