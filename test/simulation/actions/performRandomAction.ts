import { OperationError } from '../../../domain/errors';
import type { Action, ActionContext } from './action';
import { callActions } from './callActions';
import { friendActions } from './friendActions';
import { messageActions } from './messageActions';
import { safetyActions } from './safetyActions';
import { searchActions } from './searchActions';
import { systemActions } from './systemActions';

const ACTIONS: Record<string, Action> = {
  ...callActions,
  ...friendActions,
  ...messageActions,
  ...safetyActions,
  ...searchActions,
  ...systemActions,
};

/** Draws only among the actions that have a target, so no draw is wasted. */
function drawAction(context: ActionContext) {
  const candidates = Object.entries(ACTIONS)
    .filter(([, action]) => context.member.device.isOnline || action.worksOffline)
    .map(([name, action]) => ({ name, action, targets: action.listTargets(context) }))
    .filter(({ targets }) => targets.length > 0);
  const totalWeight = candidates.reduce((total, { action }) => total + action.weight, 0);
  let remainingWeight = context.random.drawFraction() * totalWeight;
  return candidates.find(({ action }) => {
    remainingWeight -= action.weight;
    return remainingWeight < 0;
  })!;
}

export async function performRandomAction(context: ActionContext) {
  const { name, action, targets } = drawAction(context);
  context.simulation.results.countEvent(`action ${name}`);
  try {
    await action.performAction(context, targets[context.random.drawIndex(targets.length)]);
  } catch (error) {
    // A refusal or a lost connection is an ordinary outcome, which a screen would display.
    if (!(error instanceof OperationError)) {
      throw error;
    }
  }
}
