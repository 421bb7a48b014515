import type { Conversation } from '../../../domain/documents/conversation';
import { OperationError, requireProvider } from '../../../domain/errors';
import { getGuideConversationId } from '../../../domain/guide/conversation';
import { buildInitialState } from '../conversations/conversationStore';
import { getConversations, getUsers, type Stored } from '../core/collections';
import type { ServerContext } from '../core/context';
import type { Handler } from '../core/handler';
import { getUsageRef } from './usageStore';

function buildGuideConversation(context: ServerContext, userId: string): Stored<Conversation> {
  return {
    kind: 'ai',
    member_a: userId,
    member_b: null,
    member_ids: [userId],
    member_names: {},
    accepted: true,
    intent: null,
    shared_interests: [],
    ...buildInitialState(context),
  };
}

export const openGuideChat: Handler<'openGuideChat'> = async (context, caller) => {
  requireProvider(context.guide);
  const usageRef = getUsageRef(context, caller.id);

  await context.db.runTransaction(async transaction => {
    // Reading the user here stops a request that races with a deletion from recreating the data.
    const user = (await transaction.get(getUsers(context).doc(caller.id))).data();
    if (user?.status !== 'active') {
      throw new OperationError('forbidden');
    }
    if ((await transaction.get(usageRef)).exists) {
      return;
    }
    transaction.set(
      getConversations(context).doc(getGuideConversationId(caller.id)),
      buildGuideConversation(context, caller.id),
    );
    transaction.set(usageRef, { message_counts: {}, reservations: [], break_timer: null });
  });
};
