import { FieldValue, type DocumentReference } from 'firebase-admin/firestore';
import type { Block } from '../../../../domain/documents/block';
import {
  DELETED_USER_ID,
  getPartnerId,
  getPartnerName,
  type SharedByMembers,
} from '../../../../domain/documents/conversation';
import type { WithId } from '../../../../domain/documents/withId';
import {
  closeConversation,
  queryConversationsBetween,
  requireConversation,
} from '../../conversations/conversationStore';
import { getTimestamp, getUsers, type Stored } from '../../core/collections';
import { retryOnConflict, tryWrite } from '../../core/conflicts';
import type { ServerContext } from '../../core/context';
import type { Handler } from '../../core/handler';
import { endFriendship } from '../../friends/endFriendship';
import { excludePairFromMatching } from '../../matching/exclusions';
import { getAnonymousBlockRef, getBlockRef, getBlocks } from './blockStore';

async function createBlockIfAbsent(
  blockRef: DocumentReference<Stored<Block>>,
  block: Stored<Block>,
): Promise<void> {
  await retryOnConflict(async () => {
    if (!(await blockRef.get()).exists) {
      await blockRef.create(block);
    }
  });
}

/** Stops the pair's matching, messages, friendship and call. Returns their conversation ids. */
async function disconnectPair(
  context: ServerContext,
  blockerId: string,
  blockedId: string,
): Promise<string[]> {
  await excludePairFromMatching(context, blockerId, blockedId);
  const { docs } = await queryConversationsBetween(context, blockerId, blockedId).select().get();
  await Promise.all(docs.map(({ id }) => closeConversation(context, id)));
  await endFriendship(context, blockerId, blockedId);
  return docs.map(({ id }) => id);
}

/** Idempotent. Hiding is the last step, so after a failure the blocker can still reach Block. */
export async function blockPartner(
  context: ServerContext,
  blockerId: string,
  conversation: WithId<SharedByMembers>,
): Promise<void> {
  const partnerId = getPartnerId(conversation, blockerId);
  const blockRef =
    partnerId === null
      ? getAnonymousBlockRef(context, blockerId, conversation.id)
      : getBlockRef(context, blockerId, partnerId);
  await createBlockIfAbsent(blockRef, {
    blocker_id: blockerId,
    blocked_id: partnerId ?? DELETED_USER_ID,
    blocked_name: getPartnerName(conversation, blockerId),
    conversation_id: conversation.id,
    hidden_conversation_ids: [conversation.id],
    created_at: getTimestamp(context),
  });

  const pairConversationIds =
    partnerId === null ? [] : await disconnectPair(context, blockerId, partnerId);
  const changes = {
    hidden_conversation_ids: FieldValue.arrayUnion(conversation.id, ...pairConversationIds),
  };
  // After a concurrent unblock the update of blockRef fails, and nothing is hidden.
  const batch = context.db.batch();
  batch.update(blockRef, changes);
  batch.update(getUsers(context).doc(blockerId), changes);
  await tryWrite(batch.commit());
}

export const blockMember: Handler<'blockMember'> = async (context, caller, input) => {
  const conversation = await requireConversation(context, input.conversation_id, caller.id);
  await blockPartner(context, caller.id, { ...conversation, id: input.conversation_id });
};

/** Another member's block gives the same result as a missing one, so it cannot be detected. */
export const unblockMember: Handler<'unblockMember'> = (context, caller, input) =>
  retryOnConflict(async () => {
    const snapshot = await getBlocks(context).doc(input.block_id).get();
    const block = snapshot.data();
    if (block?.blocker_id !== caller.id) {
      return;
    }
    const batch = context.db.batch();
    batch.delete(snapshot.ref, { lastUpdateTime: snapshot.updateTime });
    batch.update(getUsers(context).doc(caller.id), {
      hidden_conversation_ids: FieldValue.arrayRemove(...block.hidden_conversation_ids),
    });
    await batch.commit();
  });
