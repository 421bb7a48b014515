import type { AgeGroup } from '../../../domain/age';
import { splitIntoBatches } from '../../../domain/batches';
import { OperationError } from '../../../domain/errors';
import { MAX_HASHES_PER_REQUEST, type MatchedContact } from '../../../domain/operations/friends';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../domain/time';
import type { SessionContext } from '../serviceContext';
import { assertNotAborted, type TaskControls } from './forEachInSlices';

const RECORD_NAME = 'contactMatches';
// 64 bits of each hash keep the record of 50,000 numbers under Android's limit of 2 MB.
const CACHE_KEY_LENGTH = 16;

const UNMATCHED_MAX_AGE_MS = DAY_MS;
// A block, a suspension or a removed number withdraws a match without notice.
const MATCHED_MAX_AGE_MS = HOUR_MS;
const MANUAL_REFRESH_MAX_AGE_MS = MINUTE_MS;

/** The facts about the member that decide whom the server matches them with. */
export interface MatchScope {
  ageGroup: AgeGroup;
  /** Changes when the member blocks or unblocks someone. */
  hiddenConversationCount: number;
}

interface MatchCache extends MatchScope {
  /** When the server was last asked about each hash, by cache key. */
  checkTimes: Record<string, number>;
  matches: MatchedContact[];
}

export interface SyncResult {
  matches: MatchedContact[];
  /** The reason why some hashes were not checked. They keep their cached result. */
  matchError: OperationError | null;
}

type SyncContext = Pick<SessionContext, 'memberStorage' | 'callOperation'>;

function getCacheKey(phoneHash: string): string {
  return phoneHash.slice(0, CACHE_KEY_LENGTH);
}

/** Returns the stored results that still hold for `scope`, without numbers that were deleted. */
async function readCache(
  { memberStorage }: SyncContext,
  phoneHashes: Set<string>,
  scope: MatchScope,
): Promise<MatchCache> {
  const cache: MatchCache = { ...scope, checkTimes: {}, matches: [] };
  const stored = await memberStorage.readRecord<MatchCache>(RECORD_NAME);
  if (stored?.ageGroup !== scope.ageGroup) {
    return cache;
  }
  for (const hash of phoneHashes) {
    const key = getCacheKey(hash);
    cache.checkTimes[key] = stored.checkTimes[key] ?? 0;
  }
  cache.matches = stored.matches.filter(match => phoneHashes.has(match.phone_hash));
  if (stored.hiddenConversationCount !== scope.hiddenConversationCount) {
    for (const match of cache.matches) {
      cache.checkTimes[getCacheKey(match.phone_hash)] = 0;
    }
  }
  return cache;
}

/** A full disk costs only a repeated request, so it does not fail the sync. */
async function writeCache({ memberStorage }: SyncContext, cache: MatchCache): Promise<void> {
  try {
    await memberStorage.writeRecord(RECORD_NAME, cache);
  } catch (error) {
    console.warn(`writeRecord failed for "${RECORD_NAME}"`, error);
  }
}

/** New hashes come first, then the oldest, so a book above the daily limit is covered in turn. */
function selectStaleHashes(
  cache: MatchCache,
  phoneHashes: Set<string>,
  isManualRefresh: boolean,
  nowMs: number,
): string[] {
  const matchedHashes = new Set(cache.matches.map(match => match.phone_hash));
  function getMaxAge(hash: string): number {
    if (isManualRefresh) {
      return MANUAL_REFRESH_MAX_AGE_MS;
    }
    return matchedHashes.has(hash) ? MATCHED_MAX_AGE_MS : UNMATCHED_MAX_AGE_MS;
  }
  return (
    [...phoneHashes]
      .map(hash => ({ hash, ageMs: nowMs - (cache.checkTimes[getCacheKey(hash)] ?? 0) }))
      // The age is negative after the device's clock is set back.
      .filter(({ hash, ageMs }) => Math.abs(ageMs) >= getMaxAge(hash))
      .sort((first, second) => second.ageMs - first.ageMs)
      .map(({ hash }) => hash)
  );
}

/** Asks the server about the hashes that are new or stale, and returns every known match. */
export async function syncMatches(
  context: SyncContext,
  phoneHashes: Set<string>,
  { scope, isManualRefresh }: { scope: MatchScope; isManualRefresh: boolean },
  { clock, signal, onProgress }: TaskControls,
): Promise<SyncResult> {
  const cache = await readCache(context, phoneHashes, scope);
  const staleHashes = selectStaleHashes(cache, phoneHashes, isManualRefresh, clock.now());
  const batches = splitIntoBatches(staleHashes, MAX_HASHES_PER_REQUEST);

  try {
    for (const [index, batch] of batches.entries()) {
      assertNotAborted(signal);
      onProgress(index / batches.length);
      const { matches } = await context.callOperation('matchContacts', { phone_hashes: batch });
      const checkedHashes = new Set(batch);
      const checkTimeMs = clock.now();
      cache.matches = [
        ...cache.matches.filter(match => !checkedHashes.has(match.phone_hash)),
        ...matches,
      ];
      for (const hash of batch) {
        cache.checkTimes[getCacheKey(hash)] = checkTimeMs;
      }
      // Each batch has used part of the daily limit, so it is saved before the next one starts.
      await writeCache(context, cache);
    }
    return { matches: cache.matches, matchError: null };
  } catch (error) {
    if (error instanceof OperationError) {
      return { matches: cache.matches, matchError: error };
    }
    throw error;
  }
}

/** Removes a cached match that the server no longer honours. */
export async function removeCachedMatch(context: SyncContext, phoneHash: string): Promise<void> {
  const cache = await context.memberStorage.readRecord<MatchCache>(RECORD_NAME);
  if (cache) {
    const matches = cache.matches.filter(match => match.phone_hash !== phoneHash);
    await writeCache(context, { ...cache, matches });
  }
}
