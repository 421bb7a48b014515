import { DELETED_USER_ID, type Conversation } from '../../../../domain/documents/conversation';
import { getConversations, getMessages, getTimestamp, type Stored } from '../../core/collections';
import { retryOnConflict } from '../../core/conflicts';
import type { ServerContext } from '../../core/context';
import { processEach } from '../processEach';
import { getFormerMembers } from './deletionStore';

const MESSAGE_PAGE_SIZE = 400;

function buildAnonymizedFields(
  conversation: Stored<Conversation>,
  userId: string,
): Partial<Stored<Conversation>> {
  function anonymizeSender<Item extends { sender_id: string | null }>(item: Item): Item {
    return item.sender_id === userId ? { ...item, sender_id: DELETED_USER_ID } : item;
  }

  const { member_a, member_b, member_ids, member_names, last_message } = conversation;
  return {
    member_a: member_a === userId ? DELETED_USER_ID : member_a,
    member_b: member_b === userId ? DELETED_USER_ID : member_b,
    member_ids: member_ids.filter(id => id !== userId),
    member_names: Object.fromEntries(Object.entries(member_names).filter(([id]) => id !== userId)),
    last_message: last_message && anonymizeSender(last_message),
    recent_messages: conversation.recent_messages.map(anonymizeSender),
    history_revision: conversation.history_revision + 1,
  };
}

/** Closes the conversation, and removes `userId` from its document but not from its messages. */
function anonymizeSummary(
  context: ServerContext,
  conversationId: string,
  userId: string,
): Promise<void> {
  return retryOnConflict(async () => {
    const snapshot = await getConversations(context).doc(conversationId).get();
    const conversation = snapshot.data();
    if (conversation) {
      await snapshot.ref.update(
        {
          ...buildAnonymizedFields(conversation, userId),
          closed_at: conversation.closed_at ?? getTimestamp(context),
        },
        { lastUpdateTime: snapshot.updateTime },
      );
    }
  });
}

/** An updated message leaves the query, so an interrupted run resumes without a cursor. */
async function anonymizeMessages(
  context: ServerContext,
  conversationId: string,
  userId: string,
): Promise<void> {
  const pageQuery = getMessages(context, conversationId)
    .where('sender_id', '==', userId)
    .select()
    .limit(MESSAGE_PAGE_SIZE);
  for (let page = await pageQuery.get(); !page.empty; page = await pageQuery.get()) {
    const batch = context.db.batch();
    for (const { ref } of page.docs) {
      batch.update(ref, { sender_id: DELETED_USER_ID, media_key: null });
    }
    await batch.commit();
  }
}

async function anonymizeHistory(
  context: ServerContext,
  conversationId: string,
  userId: string,
): Promise<void> {
  const conversationRef = getConversations(context).doc(conversationId);
  const remainingMemberIds = (await conversationRef.get()).data()?.member_ids ?? [];
  if (remainingMemberIds.length === 0) {
    await context.db.recursiveDelete(conversationRef);
    return;
  }
  await anonymizeMessages(context, conversationId, userId);
  await conversationRef.collection('activity').doc(userId).delete();
  // A late message trigger can have copied the id back, and devices must discard their copies.
  await anonymizeSummary(context, conversationId, userId);
}

/** Closes the member's human conversations, which then show "Deleted user". */
export async function leaveConversations(context: ServerContext, userId: string): Promise<void> {
  const { docs } = await getConversations(context)
    .where('member_ids', 'array-contains', userId)
    .where('kind', '==', 'human')
    .select()
    .get();
  await processEach(docs, async ({ id }) => {
    await getFormerMembers(context)
      .doc(`${id}_${userId}`)
      .set({ conversation_id: id, user_id: userId, is_anonymized: false });
    await anonymizeSummary(context, id, userId);
  });
}

/** Removes `userId` from the messages of the conversations that leaveConversations recorded. */
export async function anonymizeHistories(context: ServerContext, userId: string): Promise<void> {
  const { docs } = await getFormerMembers(context)
    .where('user_id', '==', userId)
    .where('is_anonymized', '==', false)
    .get();
  await processEach(docs, async formerMember => {
    await anonymizeHistory(context, formerMember.data().conversation_id, userId);
    await formerMember.ref.update({ is_anonymized: true });
  });
}
