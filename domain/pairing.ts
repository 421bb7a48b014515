import type { AgeGroup } from './age';
import type { Intent, Interest, LanguagePair } from './catalog';

export interface PairingCandidate {
  user_id: string;
  age_group: AgeGroup;
  intent: Intent;
  interests: Interest[];
  languages: LanguagePair | null;
  /** This candidate's own exclusions. An entry on either side prevents a pair. */
  excluded_ids: ReadonlySet<string>;
  created_at: number;
  expires_at: number;
}

function areLanguagesCrossed(first: LanguagePair | null, second: LanguagePair | null): boolean {
  return (
    first !== null &&
    second !== null &&
    first.native === second.learning &&
    first.learning === second.native
  );
}

function areCompatible(first: PairingCandidate, second: PairingCandidate): boolean {
  return (
    first.user_id !== second.user_id &&
    first.age_group === second.age_group &&
    first.intent === second.intent &&
    (first.intent !== 'language_practice' ||
      areLanguagesCrossed(first.languages, second.languages)) &&
    !first.excluded_ids.has(second.user_id) &&
    !second.excluded_ids.has(first.user_id)
  );
}

/** Returns the compatible candidate with the largest interest overlap. The oldest wins a tie. */
export function selectPartner<Candidate extends PairingCandidate>(
  searcher: PairingCandidate,
  candidatesOldestFirst: Iterable<Candidate>,
): Candidate | null {
  let partner: Candidate | null = null;
  let largestOverlap = -1;
  for (const candidate of candidatesOldestFirst) {
    if (!areCompatible(searcher, candidate)) {
      continue;
    }
    const overlap = candidate.interests.filter(tag => searcher.interests.includes(tag)).length;
    if (overlap > largestOverlap) {
      partner = candidate;
      largestOverlap = overlap;
    }
  }
  return partner;
}

/**
 * Pairs the candidates that have not expired at `nowMs`. They select a partner oldest first, so
 * rare interests cannot starve a request. No two candidates in `unpaired` are compatible.
 */
export function pairCandidates<Candidate extends PairingCandidate>(
  candidates: Candidate[],
  nowMs: number,
): { pairs: [Candidate, Candidate][]; unpaired: Candidate[] } {
  const remaining = new Set(
    candidates
      .filter(candidate => candidate.expires_at > nowMs)
      .sort((first, second) => first.created_at - second.created_at),
  );
  const pairs: [Candidate, Candidate][] = [];
  const unpaired: Candidate[] = [];
  for (const searcher of remaining) {
    remaining.delete(searcher);
    const partner = selectPartner(searcher, remaining);
    if (partner) {
      remaining.delete(partner);
      pairs.push([searcher, partner]);
    } else {
      unpaired.push(searcher);
    }
  }
  return { pairs, unpaired };
}
