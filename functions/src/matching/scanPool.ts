import { pairCandidates } from '../../../domain/pairing';
import type { ServerContext } from '../core/context';
import { getQueueId, type Pool } from './pools';
import {
  queryQueue,
  toCandidate,
  type Candidate,
  type CandidatePair,
  type RequestSnapshot,
} from './requestStore';

export const PAGE_SIZE = 200;
const PROBE_SIZE = 2;

interface QueueCursor {
  queueId: string;
  lastSnapshot?: RequestSnapshot;
  isExhausted: boolean;
}

/** Reads the queue's next `pageSize` requests and advances `cursor`. */
async function readNextPage(
  context: ServerContext,
  cursor: QueueCursor,
  pageSize: number,
): Promise<Candidate[]> {
  if (cursor.isExhausted) {
    return [];
  }
  const query = queryQueue(context, cursor.queueId).limit(pageSize);
  const { docs } = await (
    cursor.lastSnapshot ? query.startAfter(cursor.lastSnapshot) : query
  ).get();
  cursor.lastSnapshot = docs.at(-1);
  cursor.isExhausted = docs.length < pageSize;
  return docs.map(toCandidate);
}

/** A further pair needs an unread request, and a request from each of the pool's queues. */
function canFindMorePairs(cursors: QueueCursor[], unpaired: Candidate[]): boolean {
  const unpairedQueueIds = new Set(unpaired.map(getQueueId));
  return (
    cursors.some(cursor => !cursor.isExhausted) &&
    cursors.every(cursor => !cursor.isExhausted || unpairedQueueIds.has(cursor.queueId))
  );
}

/**
 * Reads the pool oldest first and yields the pairs of each page. Unpaired requests carry over to
 * the next page, so they neither hide the requests behind them nor miss a partner among those.
 */
export async function* scanPool(
  context: ServerContext,
  pool: Pool,
  firstPageSize = PAGE_SIZE,
): AsyncGenerator<CandidatePair[]> {
  const cursors = pool.queueIds.map((queueId): QueueCursor => ({ queueId, isExhausted: false }));
  let unpaired: Candidate[] = [];
  for (let pageSize = firstPageSize; canFindMorePairs(cursors, unpaired); pageSize = PAGE_SIZE) {
    const pages = await Promise.all(cursors.map(cursor => readNextPage(context, cursor, pageSize)));
    const result = pairCandidates([...unpaired, ...pages.flat()], context.clock.now());
    unpaired = result.unpaired;
    yield result.pairs;
  }
}

/** Usually reads PROBE_SIZE requests a queue, even if one direction of a language pool is long. */
export async function findCompatiblePair(
  context: ServerContext,
  pool: Pool,
): Promise<CandidatePair | null> {
  for await (const [pair] of scanPool(context, pool, PROBE_SIZE)) {
    if (pair) {
      return pair;
    }
  }
  return null;
}
