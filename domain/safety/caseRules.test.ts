import fc from 'fast-check';
import { REPORT_REASONS } from '../documents/user';
import { computeSuspension, listReasons } from './caseRules';

const SETTINGS = { seed: 1, numRuns: 200 };

function createReportsArbitrary(reporterIds: string[]) {
  return fc.array(
    fc.record({
      reporter_id: fc.constantFrom(...reporterIds),
      reason: fc.constantFrom(...REPORT_REASONS),
      counts_toward_suspension: fc.boolean(),
    }),
    { maxLength: 12 },
  );
}

const reportsArbitrary = createReportsArbitrary(['a', 'b', 'c', 'd', 'e']);

test('no number of reports from two members causes a suspension', () => {
  fc.assert(
    fc.property(createReportsArbitrary(['a', 'b']), reports => {
      expect(computeSuspension(null, [], reports)).toBeNull();
    }),
    SETTINGS,
  );
});

test('closing reports never starts a suspension', () => {
  fc.assert(
    fc.property(reportsArbitrary, fc.nat(12), (reports, closedCount) => {
      expect(computeSuspension(null, reports, reports.slice(closedCount))).toBeNull();
    }),
    SETTINGS,
  );
});

test("no change of reports alters a moderator's suspension", () => {
  const suspension = { source: 'moderator', reason: 'spam' } as const;
  fc.assert(
    fc.property(reportsArbitrary, reportsArbitrary, (previous, current) => {
      expect(computeSuspension(suspension, previous, current)).toEqual(suspension);
    }),
    SETTINGS,
  );
});

test('listReasons returns distinct reasons, most severe first', () => {
  const reasons = ['spam', 'underage', 'harassment', 'spam', 'sexual_content'] as const;

  expect(listReasons(reasons.map(reason => ({ reason })))).toEqual([
    'underage',
    'sexual_content',
    'harassment',
    'spam',
  ]);
});
