import { DELETED_USER_ID } from '../../../../domain/documents/conversation';
import { retryOnConflict } from '../../core/conflicts';
import type { ServerContext } from '../../core/context';
import { processEach } from '../processEach';
import { getAnonymousBlockRef, getBlocks } from './blockStore';

/** Does nothing if the block is gone, after an unblock or a concurrent run of the deletion. */
function anonymizeBlock(context: ServerContext, blockId: string): Promise<void> {
  return retryOnConflict(async () => {
    const snapshot = await getBlocks(context).doc(blockId).get();
    const block = snapshot.data();
    if (!block) {
      return;
    }
    const batch = context.db.batch();
    batch.delete(snapshot.ref, { lastUpdateTime: snapshot.updateTime });
    batch.set(getAnonymousBlockRef(context, block.blocker_id, block.conversation_id), {
      ...block,
      blocked_id: DELETED_USER_ID,
      blocked_name: null,
    });
    await batch.commit();
  });
}

/**
 * Deletes the blocks that `userId` made. A block against `userId` is anonymised instead, so that
 * its owner can still report from the blocked list, or unblock to read the history.
 */
export async function deleteBlockData(context: ServerContext, userId: string): Promise<void> {
  const [ownBlocks, otherBlocks] = await Promise.all([
    getBlocks(context).where('blocker_id', '==', userId).get(),
    getBlocks(context).where('blocked_id', '==', userId).get(),
  ]);
  await processEach(ownBlocks.docs, snapshot => snapshot.ref.delete());
  await processEach(otherBlocks.docs, ({ id }) => anonymizeBlock(context, id));
}
