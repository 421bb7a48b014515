import { getPartnerId, type SharedByMembers } from '../../../domain/documents/conversation';
import { defineAction, listConversationIds, type ActionContext } from './action';

function listPartnerIds({ member }: ActionContext, documents: SharedByMembers[]) {
  return documents.flatMap(document => getPartnerId(document, member.account.id) ?? []);
}

function listRequesterIds({ member }: ActionContext) {
  return member
    .listFriendships('pending')
    .map(request => request.requested_by)
    .filter(requesterId => requesterId !== member.account.id);
}

export const friendActions = {
  viewProfile: defineAction({
    weight: 3,
    listTargets: context => listPartnerIds(context, context.member.listConversations()),
    performAction: ({ member }, user_id) => member.app.callOperation('getProfile', { user_id }),
  }),
  sendFriendRequest: defineAction({
    weight: 8,
    listTargets: listConversationIds,
    performAction: ({ member }, conversation_id) =>
      member.app.callOperation('sendFriendRequest', { conversation_id }),
  }),
  addContact: defineAction({
    weight: 3,
    listTargets: ({ simulation }) => simulation.members.map(({ account }) => account.phoneHash),
    performAction: ({ member }, phone_hash) =>
      member.app.callOperation('addContact', { phone_hash }),
  }),
  acceptFriendRequest: defineAction({
    weight: 40,
    listTargets: listRequesterIds,
    performAction: ({ member }, user_id) =>
      member.app.callOperation('acceptFriendRequest', { user_id }),
  }),
  declineFriendRequest: defineAction({
    weight: 5,
    listTargets: listRequesterIds,
    performAction: ({ member }, user_id) =>
      member.app.callOperation('declineFriendRequest', { user_id }),
  }),
  removeFriend: defineAction({
    weight: 0.5,
    listTargets: context => listPartnerIds(context, context.member.listFriendships('accepted')),
    performAction: ({ member }, user_id) => member.app.callOperation('removeFriend', { user_id }),
  }),
};
