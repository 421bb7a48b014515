import type { Transaction } from 'firebase-admin/firestore';
import { getAgeGroup } from '../../../domain/age';
import type { User } from '../../../domain/documents/user';
import type { WithId } from '../../../domain/documents/withId';
import { OperationError } from '../../../domain/errors';
import { getConversations, getUsers, type Stored } from '../core/collections';
import type { ServerContext } from '../core/context';
import { getBlockRef } from '../safety/blocks/blockStore';

export interface MemberPair {
  /** The member who called the operation. */
  actor: WithId<Stored<User>>;
  partner: WithId<Stored<User>>;
}

export function isSameAgeGroup(
  { clock }: ServerContext,
  user: Stored<User>,
  otherUser: Stored<User>,
): boolean {
  const nowMs = clock.now();
  return getAgeGroup(user.birthdate, nowMs) === getAgeGroup(otherUser.birthdate, nowMs);
}

/**
 * Throws unless the two members may start a friendship. The reads join `transaction`, so it cannot
 * commit after a block, a suspension or an account deletion.
 */
export async function requireEligiblePair(
  context: ServerContext,
  transaction: Transaction,
  actorId: string,
  partnerId: string,
): Promise<MemberPair> {
  const [users, blocks] = await Promise.all([
    transaction.getAll(getUsers(context).doc(actorId), getUsers(context).doc(partnerId)),
    transaction.getAll(
      getBlockRef(context, actorId, partnerId),
      getBlockRef(context, partnerId, actorId),
    ),
  ]);
  const [actor, partner] = users.map(snapshot => snapshot.data());
  // A block gives the same error as the closed conversation that follows it.
  if (blocks.some(snapshot => snapshot.exists)) {
    throw new OperationError('conversation_closed');
  }
  if (actor?.status !== 'active' || partner?.status !== 'active') {
    throw new OperationError('friend_unavailable');
  }
  if (!isSameAgeGroup(context, actor, partner)) {
    throw new OperationError('friend_age_group');
  }
  return { actor: { ...actor, id: actorId }, partner: { ...partner, id: partnerId } };
}

export async function assertConversationOpen(
  context: ServerContext,
  transaction: Transaction,
  conversationId: string,
): Promise<void> {
  const snapshot = await transaction.get(getConversations(context).doc(conversationId));
  if (snapshot.data()?.closed_at !== null) {
    throw new OperationError('conversation_closed');
  }
}
