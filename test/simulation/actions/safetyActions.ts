import { createUserQuery } from '../../../app/services/account/userDocument';
import { retryRequest } from '../../../app/services/calls/callServer';
import { createBlocksQuery } from '../../../app/services/safety/blocksQuery';
import { getPartnerId } from '../../../domain/documents/conversation';
import { addMember } from '../simulation';
import { defineAction, enableIf, listConversationIds, type ActionContext } from './action';

/** Everyone reports their partner in the lowest slot, so that reports add up to suspensions. */
function listReportTargets({ simulation, member }: ActionContext) {
  const conversations = member.listConversations();
  return simulation.members
    .flatMap(({ account }) =>
      conversations.filter(item => getPartnerId(item, member.account.id) === account.id),
    )
    .slice(0, 1);
}

async function deleteAccount({ simulation, member, random }: ActionContext) {
  await retryRequest(member.app, () =>
    member.app.callOperation('deleteAccount', { confirmation: 'DELETE' }),
  );
  await member.signOut();
  await member.killApp();
  await addMember(simulation, simulation.members.indexOf(member), random);
}

export const safetyActions = {
  blockMember: defineAction({
    weight: 1.5,
    listTargets: listConversationIds,
    performAction: ({ member }, conversation_id) =>
      member.app.callOperation('blockMember', { conversation_id }),
  }),
  unblockMember: defineAction({
    weight: 1.5,
    listTargets: ({ member }) => member.readQuery(createBlocksQuery) ?? [],
    performAction: ({ member }, block) =>
      member.app.callOperation('unblockMember', { block_id: block.id }),
  }),
  reportMember: defineAction({
    weight: 1,
    listTargets: listReportTargets,
    performAction: ({ member }, { id }) =>
      member.app.callOperation('reportMember', { conversation_id: id, reason: 'spam' }),
  }),
  deleteAccount: defineAction({
    weight: 0.4,
    listTargets: ({ member }) => enableIf(member.listConversations().length > 0),
    performAction: deleteAccount,
  }),
  deleteSuspendedAccount: defineAction({
    weight: 20,
    listTargets: ({ member }) =>
      enableIf(member.readQuery(createUserQuery)?.status === 'suspended'),
    performAction: deleteAccount,
  }),
};
