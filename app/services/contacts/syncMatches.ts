import { splitIntoBatches } from '../../../domain/batches';
import { OperationError } from '../../../domain/errors';
import { MAX_HASHES_PER_REQUEST, type MatchedContact } from '../../../domain/operations/friends';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../domain/time';
import type { SessionContext } from '../serviceContext';
import {
  forEachInSlices,
  yieldToEventLoop,
  type ProgressListener,
  type TaskControls,
} from './forEachInSlices';
import {
  getCacheKey,
  readMatchCache,
  writeMatchCache,
  type MatchCache,
  type MatchScope,
} from './matchCache';

const UNMATCHED_MAX_AGE_MS = DAY_MS;
// A block, a suspension or a removed number withdraws a match without notice.
const MATCHED_MAX_AGE_MS = HOUR_MS;
const MANUAL_REFRESH_MAX_AGE_MS = MINUTE_MS;
const NEVER_CHECKED_MS = 0;

export interface SyncOptions {
  scope: MatchScope;
  isManualRefresh: boolean;
}

export interface SyncResult {
  matches: MatchedContact[];
  /** The reason why some hashes were not checked. They keep their cached result. */
  matchError: OperationError | null;
}

interface HashGroup {
  timeMs: number;
  hashes: string[];
}

/** New hashes come first, then the oldest, so a book above the daily limit is covered in turn. */
async function groupByCheckTime(
  phoneHashes: Set<string>,
  cache: MatchCache,
  scope: MatchScope,
  controls: TaskControls,
): Promise<HashGroup[]> {
  const checkTimes = new Map<string, number>();
  await forEachInSlices(cache.checks, controls, ({ timeMs, keys }) =>
    keys.forEach(key => checkTimes.set(key, timeMs)),
  );
  if (cache.hiddenConversationCount !== scope.hiddenConversationCount) {
    cache.matches.forEach(match => checkTimes.delete(getCacheKey(match.phone_hash)));
  }

  const groups = new Map<number, HashGroup>();
  await forEachInSlices([...phoneHashes], controls, hash => {
    const timeMs = checkTimes.get(getCacheKey(hash)) ?? NEVER_CHECKED_MS;
    const group = groups.get(timeMs) ?? { timeMs, hashes: [] };
    group.hashes.push(hash);
    groups.set(timeMs, group);
  });
  return [...groups.values()].sort((first, second) => first.timeMs - second.timeMs);
}

function selectStaleHashes(
  groups: HashGroup[],
  matches: MatchedContact[],
  isManualRefresh: boolean,
  nowMs: number,
): string[] {
  const matchedHashes = new Set(matches.map(match => match.phone_hash));
  return groups.flatMap(({ timeMs, hashes }) => {
    // The difference is negative after the device's clock is set back.
    const ageMs = Math.abs(nowMs - timeMs);
    if (ageMs >= (isManualRefresh ? MANUAL_REFRESH_MAX_AGE_MS : UNMATCHED_MAX_AGE_MS)) {
      return hashes;
    }
    return ageMs >= MATCHED_MAX_AGE_MS ? hashes.filter(hash => matchedHashes.has(hash)) : [];
  });
}

/** Asks the server about the hashes that are new or stale, and returns every known match. */
export async function syncMatches(
  { memberStorage, callOperation }: Pick<SessionContext, 'memberStorage' | 'callOperation'>,
  phoneHashes: Set<string>,
  { scope, isManualRefresh }: SyncOptions,
  controls: TaskControls,
  onProgress?: ProgressListener,
): Promise<SyncResult> {
  const cache = await readMatchCache(memberStorage, scope);
  const groups = await groupByCheckTime(phoneHashes, cache, scope, controls);
  // Both leave out the numbers that are no longer in the address book.
  const checks = groups
    .filter(({ timeMs }) => timeMs !== NEVER_CHECKED_MS)
    .map(({ timeMs, hashes }) => ({ timeMs, keys: hashes.map(getCacheKey) }));
  let matches = cache.matches.filter(match => phoneHashes.has(match.phone_hash));

  const staleHashes = selectStaleHashes(groups, matches, isManualRefresh, controls.clock.now());
  const batches = splitIntoBatches(staleHashes, MAX_HASHES_PER_REQUEST);
  try {
    for (const [index, batch] of batches.entries()) {
      onProgress?.(index / batches.length);
      await yieldToEventLoop(controls);
      const response = await callOperation('matchContacts', { phone_hashes: batch });
      const checkedHashes = new Set(batch);
      matches = [
        ...matches.filter(match => !checkedHashes.has(match.phone_hash)),
        ...response.matches,
      ];
      checks.push({ timeMs: controls.clock.now(), keys: batch.map(getCacheKey) });
      // Each batch has used part of the daily limit, so it is saved before the next one starts.
      await writeMatchCache(memberStorage, { ...scope, checks, matches });
    }
    return { matches, matchError: null };
  } catch (error) {
    if (error instanceof OperationError) {
      return { matches, matchError: error };
    }
    throw error;
  }
}
