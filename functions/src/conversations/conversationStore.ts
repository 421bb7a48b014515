import type { Query } from 'firebase-admin/firestore';
import type { Intent, Interest } from '../../../domain/catalog';
import type { Conversation } from '../../../domain/documents/conversation';
import { OperationError } from '../../../domain/errors';
import { getConversations, getTimestamp, type Stored } from '../core/collections';
import { retryOnConflict } from '../core/conflicts';
import type { ServerContext } from '../core/context';

interface Participant {
  id: string;
  display_name: string;
  interests: Interest[];
}

type StateField =
  | 'last_message'
  | 'recent_messages'
  | 'history_revision'
  | 'created_at'
  | 'last_message_at'
  | 'closed_at';

export function buildInitialState(context: ServerContext): Pick<Stored<Conversation>, StateField> {
  const createdAt = getTimestamp(context);
  return {
    last_message: null,
    recent_messages: [],
    history_revision: 0,
    created_at: createdAt,
    last_message_at: createdAt,
    closed_at: null,
  };
}

/** Sorts the ids into member_a and member_b, so that one query finds a pair's conversations. */
export function buildHumanConversation(
  context: ServerContext,
  [first, second]: [Participant, Participant],
  origin: { intent: Intent | null; accepted: boolean },
): Stored<Conversation> {
  const [memberA, memberB] = first.id < second.id ? [first, second] : [second, first];
  return {
    ...origin,
    kind: 'human',
    member_a: memberA.id,
    member_b: memberB.id,
    member_ids: [memberA.id, memberB.id],
    member_names: { [memberA.id]: memberA.display_name, [memberB.id]: memberB.display_name },
    shared_interests: memberA.interests.filter(interest => memberB.interests.includes(interest)),
    ...buildInitialState(context),
  };
}

export function queryConversationsBetween(
  context: ServerContext,
  userId: string,
  otherUserId: string,
): Query<Stored<Conversation>> {
  const [memberA, memberB] = [userId, otherUserId].sort();
  return getConversations(context)
    .where('member_a', '==', memberA)
    .where('member_b', '==', memberB);
}

/** Throws not_found unless the human conversation exists and `userId` is one of its members. */
export async function requireConversation(
  context: ServerContext,
  conversationId: string,
  userId: string,
): Promise<Stored<Conversation>> {
  const conversation = (await getConversations(context).doc(conversationId).get()).data();
  if (conversation?.kind !== 'human' || !conversation.member_ids.includes(userId)) {
    throw new OperationError('not_found');
  }
  return conversation;
}

/** Idempotent. Records neither who closed it nor why, so a block is indistinguishable. */
export async function closeConversation(
  context: ServerContext,
  conversationId: string,
): Promise<void> {
  await retryOnConflict(async () => {
    const snapshot = await getConversations(context).doc(conversationId).get();
    if (snapshot.data()?.closed_at === null) {
      await snapshot.ref.update(
        { closed_at: getTimestamp(context) },
        { lastUpdateTime: snapshot.updateTime },
      );
    }
  });
}
