/** The writes that move a friendship between states. Each joins the caller's transaction. */
import { randomUUID } from 'node:crypto';
import { FieldValue, type Transaction } from 'firebase-admin/firestore';
import { DECLINE_COOLDOWN_MS, type Friendship } from '../../../domain/documents/friendship';
import { OperationError } from '../../../domain/errors';
import type { NotificationPush } from '../../../domain/push';
import { INITIAL_STREAK } from '../../../domain/streak';
import { buildServerMessage } from '../conversations/buildServerMessage';
import { getConversations, getMessages, getTimestamp, type Stored } from '../core/collections';
import type { ServerContext } from '../core/context';
import { getFriendshipRef } from './friendshipStore';
import type { MemberPair } from './eligibility';

function buildPush(
  type: NotificationPush['type'],
  { actor, partner }: MemberPair,
  conversationId: string,
): NotificationPush {
  return {
    type,
    recipient_id: partner.id,
    conversation_id: conversationId,
    display_name: actor.display_name,
  };
}

function buildRequest({ actor, partner }: MemberPair, conversationId: string): Stored<Friendship> {
  const [low, high] = actor.id < partner.id ? [actor, partner] : [partner, actor];
  return {
    ...INITIAL_STREAK,
    user_low: low.id,
    user_high: high.id,
    member_ids: [low.id, high.id],
    member_names: { [low.id]: low.display_name, [high.id]: high.display_name },
    conversation_id: conversationId,
    state: 'pending',
    requested_by: actor.id,
  };
}

/** Accepts a pending request. Returns the push to send after the commit. */
export function writeAcceptance(
  context: ServerContext,
  transaction: Transaction,
  pair: MemberPair,
  conversationId: string,
): NotificationPush {
  transaction.update(getFriendshipRef(context, pair.actor.id, pair.partner.id), {
    state: 'accepted',
    conversation_id: conversationId,
    accepted_at: FieldValue.serverTimestamp(),
  });
  transaction.update(getConversations(context).doc(conversationId), { accepted: true });
  transaction.create(
    getMessages(context, conversationId).doc(`friendship_${randomUUID()}`),
    buildServerMessage({
      conversation_id: conversationId,
      type: 'system',
      event: 'friendship_started',
    }),
  );
  return buildPush('friend_accepted', pair, conversationId);
}

/**
 * Makes the actor's request, or accepts the partner's if the two crossed. Returns the push to send
 * after the commit, or null for a repeated request.
 */
export function writeRequest(
  context: ServerContext,
  transaction: Transaction,
  pair: MemberPair,
  conversationId: string,
  existing: Stored<Friendship> | undefined,
): NotificationPush | null {
  const isOwnRequest = existing?.requested_by === pair.actor.id;
  if (existing?.state === 'accepted') {
    return null;
  }
  if (existing?.state === 'pending') {
    return isOwnRequest ? null : writeAcceptance(context, transaction, pair, conversationId);
  }
  if (existing?.declined_at && isOwnRequest) {
    const retryAfterMs =
      existing.declined_at.toMillis() + DECLINE_COOLDOWN_MS - context.clock.now();
    if (retryAfterMs > 0) {
      throw new OperationError('friend_cooldown', { retryAfterMs });
    }
  }
  transaction.set(
    getFriendshipRef(context, pair.actor.id, pair.partner.id),
    buildRequest(pair, conversationId),
  );
  return buildPush('friend_request', pair, conversationId);
}

/** Ends a pending request, and closes its conversation if an Add from contacts opened it. */
export async function closeRequest(
  context: ServerContext,
  transaction: Transaction,
  request: Stored<Friendship>,
  outcome: 'declined' | 'withdrawn',
): Promise<void> {
  const conversationRef = getConversations(context).doc(request.conversation_id);
  const conversation = (await transaction.get(conversationRef)).data();
  if (conversation?.accepted === false && conversation.closed_at === null) {
    transaction.update(conversationRef, { closed_at: getTimestamp(context) });
  }
  const friendshipRef = getFriendshipRef(context, request.user_low, request.user_high);
  if (outcome === 'declined') {
    transaction.update(friendshipRef, { state: 'declined', declined_at: getTimestamp(context) });
  } else {
    transaction.delete(friendshipRef);
  }
}
