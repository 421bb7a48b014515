import { selectLiveCall } from '../../../app/redux/slices/callSlice';
import {
  defineAction,
  enableIf,
  listConversationIds,
  listFriendConversationIds,
  type ActionContext,
} from './action';

function getLiveCall({ member }: ActionContext) {
  return selectLiveCall(member.app.store.getState());
}

function startCall({ member }: ActionContext, conversationId: string) {
  return member.app.calls.startCall({ conversationId, partnerId: null, partnerName: '' });
}

export const callActions = {
  callAnyone: defineAction({
    weight: 2,
    listTargets: listConversationIds,
    performAction: startCall,
  }),
  callFriend: defineAction({
    weight: 10,
    listTargets: listFriendConversationIds,
    performAction: startCall,
  }),
  answerCall: defineAction({
    weight: 100,
    listTargets: context => enableIf(getLiveCall(context)?.phase === 'incoming'),
    performAction: ({ member }) => member.app.calls.answerCall(),
  }),
  hangUpCall: defineAction({
    weight: 20,
    worksOffline: true,
    listTargets: context => enableIf(getLiveCall(context) !== null),
    performAction: ({ member }) => member.app.calls.hangUpCall(),
  }),
};
