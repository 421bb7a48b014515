import { getPartnerId } from '../../../domain/documents/conversation';
import { hasErrorCode, OperationError } from '../../../domain/errors';
import { requireConversation } from '../conversations/conversationStore';
import type { ServerContext } from '../core/context';
import type { Handler } from '../core/handler';
import { enforceRateLimit } from '../core/rateLimit';
import { sendPush } from '../push/sendPush';
import { getFriendshipRef } from './friendshipStore';
import { REQUESTS_PER_RECIPIENT_LIMIT } from './limits';
import { assertConversationOpen, requireEligiblePair } from './eligibility';
import { closeRequest, writeAcceptance, writeRequest } from './transitions';

/** Does nothing unless `requesterId` has a pending request to `recipientId`. */
async function closeIncomingRequest(
  context: ServerContext,
  recipientId: string,
  requesterId: string,
  outcome: 'declined' | 'withdrawn',
): Promise<void> {
  const friendshipRef = getFriendshipRef(context, recipientId, requesterId);
  await context.db.runTransaction(async transaction => {
    const request = (await transaction.get(friendshipRef)).data();
    if (request?.state === 'pending' && request.requested_by === requesterId) {
      await closeRequest(context, transaction, request, outcome);
    }
  });
}

export const sendFriendRequest: Handler<'sendFriendRequest'> = async (context, caller, input) => {
  const conversationId = input.conversation_id;
  const conversation = await requireConversation(context, conversationId, caller.id);
  const partnerId = getPartnerId(conversation, caller.id);
  if (partnerId === null) {
    throw new OperationError('conversation_closed');
  }
  const limitKey = `friendRequest:${caller.id}:${partnerId}`;
  await enforceRateLimit(context, limitKey, REQUESTS_PER_RECIPIENT_LIMIT);

  const friendshipRef = getFriendshipRef(context, caller.id, partnerId);
  const push = await context.db.runTransaction(async transaction => {
    const existing = (await transaction.get(friendshipRef)).data();
    await assertConversationOpen(context, transaction, conversationId);
    const pair = await requireEligiblePair(context, transaction, caller.id, partnerId);
    return writeRequest(context, transaction, pair, conversationId, existing);
  });
  if (push) {
    await sendPush(context, push);
  }
};

export const acceptFriendRequest: Handler<'acceptFriendRequest'> = async (
  context,
  caller,
  { user_id: requesterId },
) => {
  const friendshipRef = getFriendshipRef(context, caller.id, requesterId);
  try {
    const push = await context.db.runTransaction(async transaction => {
      const request = (await transaction.get(friendshipRef)).data();
      if (request?.state === 'accepted') {
        return null;
      }
      if (request?.state !== 'pending' || request.requested_by !== requesterId) {
        throw new OperationError('not_found');
      }
      await assertConversationOpen(context, transaction, request.conversation_id);
      const pair = await requireEligiblePair(context, transaction, caller.id, requesterId);
      return writeAcceptance(context, transaction, pair, request.conversation_id);
    });
    if (push) {
      await sendPush(context, push);
    }
  } catch (error) {
    // One of the two has turned 18 since the request, so it must not stay on either's list.
    if (hasErrorCode(error, 'friend_age_group')) {
      await closeIncomingRequest(context, caller.id, requesterId, 'withdrawn');
    }
    throw error;
  }
};

export const declineFriendRequest: Handler<'declineFriendRequest'> = (context, caller, input) =>
  closeIncomingRequest(context, caller.id, input.user_id, 'declined');
