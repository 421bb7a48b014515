import type { QueryDocumentSnapshot } from 'firebase-admin/firestore';
import type { Conversation } from '../../../domain/documents/conversation';
import { hasErrorCode, OperationError } from '../../../domain/errors';
import type { NotificationPush } from '../../../domain/push';
import {
  buildHumanConversation,
  queryConversationsBetween,
} from '../conversations/conversationStore';
import { getConversations, getTimestamp, type Stored } from '../core/collections';
import type { ServerContext } from '../core/context';
import type { Handler } from '../core/handler';
import { enforceRateLimit } from '../core/rateLimit';
import { excludePairFromMatching } from '../matching/exclusions';
import { sendPush } from '../push/sendPush';
import { getContactMatches } from './contactMatchStore';
import { getFriendshipRef } from './friendshipStore';
import { REQUESTS_PER_RECIPIENT_LIMIT } from './limits';
import { assertConversationOpen, requireEligiblePair, type MemberPair } from './eligibility';
import { writeRequest } from './transitions';

interface ContactRequest {
  pair: MemberPair;
  push: NotificationPush | null;
}

// Outside any transaction: closeDuplicateConversation handles a match that this query misses.
async function findOpenConversations(
  context: ServerContext,
  { actor, partner }: MemberPair,
): Promise<QueryDocumentSnapshot<Stored<Conversation>>[]> {
  const { docs } = await queryConversationsBetween(context, actor.id, partner.id).get();
  return docs.filter(snapshot => snapshot.data().closed_at === null);
}

/** Makes the request in the pair's open conversation, or in a new one that awaits acceptance. */
function commitContactRequest(
  context: ServerContext,
  actorId: string,
  phoneHash: string,
): Promise<ContactRequest> {
  return context.db.runTransaction(async transaction => {
    const match = (await transaction.get(getContactMatches(context).doc(phoneHash))).data();
    if (!match || match.user_id === actorId) {
      throw new OperationError('contact_unavailable');
    }
    const friendshipRef = getFriendshipRef(context, actorId, match.user_id);
    const existing = (await transaction.get(friendshipRef)).data();
    const pair = await requireEligiblePair(context, transaction, actorId, match.user_id);

    let conversationId =
      existing && existing.state !== 'declined'
        ? existing.conversation_id
        : (await findOpenConversations(context, pair))[0]?.id;
    if (conversationId === undefined) {
      const conversationRef = getConversations(context).doc();
      const origin = { intent: null, accepted: false };
      const conversation = buildHumanConversation(context, [pair.actor, pair.partner], origin);
      transaction.create(conversationRef, conversation);
      conversationId = conversationRef.id;
    } else {
      await assertConversationOpen(context, transaction, conversationId);
    }
    return { pair, push: writeRequest(context, transaction, pair, conversationId, existing) };
  });
}

/** If the matcher paired the two during the Add, moves the request to the match's conversation. */
async function closeDuplicateConversation(context: ServerContext, pair: MemberPair): Promise<void> {
  const conversations = await findOpenConversations(context, pair);
  const matched = conversations.find(snapshot => snapshot.data().intent !== null);
  const added = conversations.find(snapshot => snapshot.data().intent === null);
  if (!matched || !added) {
    return;
  }
  const friendshipRef = getFriendshipRef(context, pair.actor.id, pair.partner.id);
  await context.db.runTransaction(async transaction => {
    if ((await transaction.get(friendshipRef)).data()?.conversation_id === added.id) {
      transaction.update(friendshipRef, { conversation_id: matched.id });
      transaction.update(added.ref, { closed_at: getTimestamp(context) });
    }
  });
}

/** A member whom the caller cannot add must be indistinguishable from an unregistered number. */
function rethrowWithoutReason(error: unknown): never {
  if (hasErrorCode(error, 'conversation_closed', 'friend_unavailable', 'friend_age_group')) {
    throw new OperationError('contact_unavailable');
  }
  throw error;
}

export const addContact: Handler<'addContact'> = async (context, caller, { phone_hash }) => {
  // The key is the hash, not its owner, so the limit does not reveal whether it is registered.
  const limitKey = `contactRequest:${caller.id}:${phone_hash}`;
  await enforceRateLimit(context, limitKey, REQUESTS_PER_RECIPIENT_LIMIT);

  const { pair, push } = await commitContactRequest(context, caller.id, phone_hash).catch(
    rethrowWithoutReason,
  );
  await excludePairFromMatching(context, caller.id, pair.partner.id);
  await closeDuplicateConversation(context, pair);
  if (push) {
    await sendPush(context, push);
  }
};
