import { retryOnConflict } from '../core/conflicts';
import type { ServerContext } from '../core/context';
import { buildFinalState, getQueuedRequests } from './requestStore';

/**
 * Idempotent. A match can commit until this resolves and never afterwards. For a suspension or a
 * deletion, write the user's status first: that write rejects a startSearch that is in flight.
 */
export async function cancelRunningSearch(context: ServerContext, userId: string): Promise<void> {
  await retryOnConflict(async () => {
    const snapshot = await getQueuedRequests(context).doc(userId).get();
    if (snapshot.data()?.state === 'searching') {
      await snapshot.ref.update(buildFinalState('cancelled'), {
        lastUpdateTime: snapshot.updateTime,
      });
    }
  });
}
