import type { SeededRandom } from '../../bench/support/seededRandom';
import type { SimulatedMember } from '../members/simulatedMember';
import type { Simulation } from '../simulation';

export interface ActionContext {
  simulation: Simulation;
  member: SimulatedMember;
  random: SeededRandom;
}

export interface Action<Target = unknown> {
  /** The relative probability among the actions that have a target. */
  weight: number;
  worksOffline?: boolean;
  /** What the member could apply the action to, according to their own device. */
  listTargets(context: ActionContext): readonly Target[];
  performAction(context: ActionContext, target: Target): unknown;
}

/** Infers the type of the target from `listTargets`. */
export function defineAction<Target>(action: Action<Target>): Action {
  return action;
}

/** The targets of an action that takes none. */
export function enableIf(isEnabled: boolean) {
  return isEnabled ? [null] : [];
}

/** Includes closed conversations, as a stale or modified client would. The server must refuse. */
export function listConversationIds({ member }: ActionContext) {
  return member.listConversations().map(({ id }) => id);
}

export function listFriendConversationIds({ member }: ActionContext) {
  return member.listFriendships('accepted').map(friendship => friendship.conversation_id);
}
