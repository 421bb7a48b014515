import { getTimestamp } from '../core/collections';
import { tryWrite } from '../core/conflicts';
import type { ServerContext } from '../core/context';
import { getPool, type Pool } from './pools';
import { buildFinalState, querySearchingRequests } from './requestStore';
import { resumeMatcher } from './runMatcher';
import { PAGE_SIZE } from './scanPool';

async function expireRequests(context: ServerContext): Promise<void> {
  const overdueQuery = querySearchingRequests(context)
    .where('expires_at', '<=', getTimestamp(context))
    .limit(PAGE_SIZE);
  let overdueCount: number;
  do {
    const { docs } = await overdueQuery.get();
    await Promise.all(
      docs.map(({ ref, updateTime }) =>
        tryWrite(ref.update(buildFinalState('expired'), { lastUpdateTime: updateTime })),
      ),
    );
    overdueCount = docs.length;
  } while (overdueCount === PAGE_SIZE);
}

/** Skips from one queue_id to the next, so it costs one read for each non-empty queue. */
async function listActivePools(context: ServerContext): Promise<Pool[]> {
  const poolsById = new Map<string, Pool>();
  const query = querySearchingRequests(context).orderBy('queue_id').orderBy('created_at').limit(1);
  let request = (await query.get()).docs[0]?.data();
  while (request) {
    const pool = getPool(request);
    poolsById.set(pool.id, pool);
    request = (await query.startAfter(request.queue_id).get()).docs[0]?.data();
  }
  return [...poolsById.values()];
}

/** Expires overdue requests, and recovers stalled pools in which no device calls resumeSearch. */
export async function sweepSearches(context: ServerContext): Promise<void> {
  await expireRequests(context);
  const pools = await listActivePools(context);
  await Promise.all(pools.map(pool => resumeMatcher(context, pool)));
}
