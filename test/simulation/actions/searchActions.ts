import { createMatchRequestQuery } from '../../../app/services/matching/matchRequestQuery';
import { INTENTS } from '../../../domain/catalog';
import { defineAction, enableIf, type ActionContext } from './action';

function enableIfSearching({ member }: ActionContext) {
  return enableIf(member.readQuery(createMatchRequestQuery)?.state === 'searching');
}

export const searchActions = {
  startSearch: defineAction({
    weight: 12,
    // "company" is repeated, so that one pool has contention.
    listTargets: () => [...INTENTS, 'company', 'company', 'company'] as const,
    performAction: ({ member }, intent) => member.app.callOperation('startSearch', { intent }),
  }),
  cancelSearch: defineAction({
    weight: 5,
    listTargets: enableIfSearching,
    performAction: ({ member }) => member.app.callOperation('cancelSearch', {}),
  }),
  resumeSearch: defineAction({
    weight: 3,
    listTargets: enableIfSearching,
    performAction: ({ member }) => member.app.callOperation('resumeSearch', {}),
  }),
};
