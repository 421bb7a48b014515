import type { AgeGroup } from '../../../domain/age';
import type { MatchedContact } from '../../../domain/operations/friends';
import type { RecordStorage } from '../storage/recordStorage';

const RECORD_NAME = 'contactMatches';
// 64 bits of each hash keep the record of 50,000 numbers under Android's limit of 2 MB.
const CACHE_KEY_LENGTH = 16;

/** The facts about the member that decide whom the server matches them with. */
export interface MatchScope {
  ageGroup: AgeGroup;
  /** Changes when the member blocks or unblocks someone. */
  hiddenConversationCount: number;
}

export interface MatchCache extends MatchScope {
  /** When the server was asked about each cache key. A later entry overrides an earlier one. */
  checks: { timeMs: number; keys: string[] }[];
  matches: MatchedContact[];
}

export function getCacheKey(phoneHash: string): string {
  return phoneHash.slice(0, CACHE_KEY_LENGTH);
}

/** Returns an empty cache if none is stored for the member's age group. */
export async function readMatchCache(
  storage: RecordStorage,
  scope: MatchScope,
): Promise<MatchCache> {
  const cache = await storage.readRecord<MatchCache>(RECORD_NAME);
  return cache?.ageGroup === scope.ageGroup ? cache : { ...scope, checks: [], matches: [] };
}

/** A full disk costs only a repeated request, so it never rejects. */
export async function writeMatchCache(storage: RecordStorage, cache: MatchCache): Promise<void> {
  try {
    await storage.writeRecord(RECORD_NAME, cache);
  } catch (error) {
    console.warn(`writeRecord failed for "${RECORD_NAME}"`, error);
  }
}

/** Removes a match that the server no longer honours. */
export async function removeCachedMatch(storage: RecordStorage, phoneHash: string): Promise<void> {
  const cache = await storage.readRecord<MatchCache>(RECORD_NAME);
  if (cache) {
    const matches = cache.matches.filter(match => match.phone_hash !== phoneHash);
    await writeMatchCache(storage, { ...cache, matches });
  }
}
