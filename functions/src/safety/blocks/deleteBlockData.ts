import { DELETED_USER_ID } from '../../../../domain/documents/conversation';
import type { ServerContext } from '../../core/context';
import { processEach } from '../processEach';
import { getAnonymousBlockRef, getBlocks } from './blockStore';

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
  await processEach(otherBlocks.docs, snapshot => {
    const block = snapshot.data();
    const batch = context.db.batch();
    batch.delete(snapshot.ref, { lastUpdateTime: snapshot.updateTime });
    batch.set(getAnonymousBlockRef(context, block.blocker_id, block.conversation_id), {
      ...block,
      blocked_id: DELETED_USER_ID,
      blocked_name: null,
    });
    return batch.commit();
  });
}
