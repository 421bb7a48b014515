import { FieldValue, Filter } from 'firebase-admin/firestore';
import { REMATCH_COOLDOWN_MS } from '../../../domain/limits';
import { createBatchedReader, MAX_DISJUNCTION_COUNT } from '../core/batchedReads';
import { getConversations, getTimestamp, getUsers } from '../core/collections';
import { retryOnConflict, tryWrite } from '../core/conflicts';
import type { ServerContext } from '../core/context';
import { getBlocks } from '../safety/blocks/blockStore';
import { getQueuedRequests } from './requestStore';

async function queryBlockedIds(
  context: ServerContext,
  userIds: readonly string[],
): Promise<string[][]> {
  const { docs } = await getBlocks(context)
    .where('blocker_id', 'in', userIds)
    .select('blocker_id', 'blocked_id')
    .get();
  const blocks = docs.map(snapshot => snapshot.data());
  return userIds.map(userId =>
    blocks.filter(block => block.blocker_id === userId).map(block => block.blocked_id),
  );
}

/** Partners in conversations that are open, or that closed within REMATCH_COOLDOWN_MS. */
async function queryRecentPartnerIds(
  context: ServerContext,
  userIds: readonly string[],
): Promise<string[][]> {
  const { docs } = await getConversations(context)
    .where('member_ids', 'array-contains-any', userIds)
    .where(
      Filter.or(
        Filter.where('closed_at', '==', null),
        Filter.where('closed_at', '>', getTimestamp(context, -REMATCH_COOLDOWN_MS)),
      ),
    )
    .select('member_ids')
    .get();
  const memberIdLists = docs.map((conversation): string[] => conversation.get('member_ids'));
  return userIds.map(userId =>
    memberIdLists
      .filter(memberIds => memberIds.includes(userId))
      .flat()
      .filter(memberId => memberId !== userId),
  );
}

const loadBlockedIds = createBatchedReader(queryBlockedIds, MAX_DISJUNCTION_COUNT);
// The closed_at filter makes two branches for each user id.
const loadRecentPartnerIds = createBatchedReader(queryRecentPartnerIds, MAX_DISJUNCTION_COUNT / 2);

export async function loadExcludedIds(context: ServerContext, userId: string): Promise<string[]> {
  const [blockedIds, partnerIds] = await Promise.all([
    loadBlockedIds(context, userId),
    loadRecentPartnerIds(context, userId),
  ]);
  return [...new Set([...blockedIds, ...partnerIds])];
}

/**
 * Stops the running searches of two members from pairing. Call it after committing the block or the
 * conversation that `actorId` created. A match can commit until this resolves and never afterwards,
 * so query the pair's conversations after it.
 *
 * Only the actor's documents change, so the other member cannot detect a block.
 */
export async function excludePairFromMatching(
  context: ServerContext,
  actorId: string,
  otherUserId: string,
): Promise<void> {
  // Fails the precondition of an enqueueRequest that has already loaded its exclusions.
  await tryWrite(
    getUsers(context).doc(actorId).update('exclusion_revision', FieldValue.increment(1)),
  );
  await retryOnConflict(async () => {
    const snapshot = await getQueuedRequests(context).doc(actorId).get();
    if (snapshot.data()?.state === 'searching') {
      await snapshot.ref.update(
        { excluded_ids: FieldValue.arrayUnion(otherUserId) },
        { lastUpdateTime: snapshot.updateTime },
      );
    }
  });
}
