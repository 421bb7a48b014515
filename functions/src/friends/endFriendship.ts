import { endCallsBetween } from '../calls/endCalls';
import type { ServerContext } from '../core/context';
import type { Handler } from '../core/handler';
import { getFriendshipRef } from './friendshipStore';
import { closeRequest } from './transitions';

/**
 * Ends a friendship and its live call. A pending request is withdrawn if `actorId` made it and
 * declined otherwise, so its sender cannot tell a block from a decline. An earlier decline keeps
 * its cooldown. With `conversationId`, a friendship of another conversation is left alone.
 * Idempotent.
 */
export async function endFriendship(
  context: ServerContext,
  actorId: string,
  otherUserId: string,
  conversationId?: string,
): Promise<void> {
  const friendshipRef = getFriendshipRef(context, actorId, otherUserId);
  const hasEnded = await context.db.runTransaction(async transaction => {
    const friendship = (await transaction.get(friendshipRef)).data();
    if (friendship && conversationId && friendship.conversation_id !== conversationId) {
      return false;
    }
    if (friendship?.state === 'accepted') {
      transaction.delete(friendshipRef);
    } else if (friendship?.state === 'pending') {
      const outcome = friendship.requested_by === actorId ? 'withdrawn' : 'declined';
      await closeRequest(context, transaction, friendship, outcome);
    }
    return true;
  });
  if (hasEnded) {
    await endCallsBetween(context, actorId, otherUserId);
  }
}

export const removeFriend: Handler<'removeFriend'> = (context, caller, input) =>
  endFriendship(context, caller.id, input.user_id);
