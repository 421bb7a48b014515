import fc from 'fast-check';
import { AGE_GROUPS } from './age';
import { INTERESTS, type Intent, type LanguagePair } from './catalog';
import { pairCandidates, type PairingCandidate } from './pairing';

const NOW_MS = 100;
const PROPERTY_OPTIONS = { seed: 20, numRuns: 500 };

// Small value ranges, so that ties, exclusions and crossed languages are frequent.
const USER_IDS = Array.from({ length: 24 }, (_, index) => `user${index}`);
const candidatesArbitrary = fc
  .array(
    fc.record({
      age_group: fc.constantFrom(...AGE_GROUPS),
      intent: fc.constantFrom<Intent>('company', 'new_perspective', 'language_practice'),
      interests: fc.shuffledSubarray(INTERESTS.slice(0, 5), { minLength: 1 }),
      languages: fc.constantFrom<LanguagePair | null>(
        { native: 'en', learning: 'es' },
        { native: 'es', learning: 'en' },
        { native: 'es', learning: 'hi' },
        null,
      ),
      excluded_ids: fc.subarray(USER_IDS, { maxLength: 6 }).map(userIds => new Set(userIds)),
      created_at: fc.nat(20),
      expires_at: fc.integer({ min: NOW_MS - 1, max: NOW_MS + 15 }),
    }),
    { maxLength: USER_IDS.length, size: 'max' },
  )
  .map(records => records.map((record, index) => ({ ...record, user_id: USER_IDS[index] })));

function isAllowedPair(first: PairingCandidate, second: PairingCandidate) {
  const directions = [
    [first, second],
    [second, first],
  ];
  return directions.every(
    ([own, other]) =>
      own !== other &&
      own.expires_at > NOW_MS &&
      own.age_group === other.age_group &&
      own.intent === other.intent &&
      !own.excluded_ids.has(other.user_id) &&
      (own.intent !== 'language_practice' ||
        (own.languages !== null && own.languages.learning === other.languages?.native)),
  );
}

/** Ranks every allowed pair by searcher age, overlap and partner age, and takes them in turn. */
function pairByBruteForce(candidates: PairingCandidate[]) {
  function getAgeRank(candidate: PairingCandidate) {
    return candidate.created_at * candidates.length + candidates.indexOf(candidate);
  }

  function countOverlap([first, second]: PairingCandidate[]) {
    const interests = [...first.interests, ...second.interests];
    return interests.length - new Set(interests).size;
  }

  const rankedPairs = candidates
    .flatMap(searcher => candidates.map(partner => [searcher, partner]))
    .filter(([searcher, partner]) => isAllowedPair(searcher, partner))
    .sort(
      (first, second) =>
        getAgeRank(first[0]) - getAgeRank(second[0]) ||
        countOverlap(second) - countOverlap(first) ||
        getAgeRank(first[1]) - getAgeRank(second[1]),
    );
  const pairs: PairingCandidate[][] = [];
  for (const pair of rankedPairs) {
    if (!pairs.flat().some(candidate => pair.includes(candidate))) {
      pairs.push(pair);
    }
  }
  return pairs;
}

function assertForAllPools(assertion: (candidates: PairingCandidate[]) => void) {
  fc.assert(fc.property(candidatesArbitrary, assertion), PROPERTY_OPTIONS);
}

test('returns the same pairs as a brute-force ranking', () => {
  assertForAllPools(candidates => {
    expect(pairCandidates(candidates, NOW_MS).pairs).toEqual(pairByBruteForce(candidates));
  });
});

test('returns each unexpired candidate exactly once', () => {
  assertForAllPools(candidates => {
    const { pairs, unpaired } = pairCandidates(candidates, NOW_MS);
    const returnedIds = [...pairs.flat(), ...unpaired].map(candidate => candidate.user_id);
    const expectedIds = candidates
      .filter(candidate => candidate.expires_at > NOW_MS)
      .map(candidate => candidate.user_id);

    expect(returnedIds.sort()).toEqual(expectedIds.sort());
  });
});

test('leaves no allowed pair unpaired', () => {
  assertForAllPools(candidates => {
    expect(pairByBruteForce(pairCandidates(candidates, NOW_MS).unpaired)).toEqual([]);
  });
});
