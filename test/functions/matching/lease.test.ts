import { acquireLease, LEASE_TTL_MS, releaseLease } from '../../../functions/src/matching/lease';
import { MATCHER_TIME_LIMIT_MS } from '../../../functions/src/matching/runMatcher';
import { PAGE_SIZE } from '../../../functions/src/matching/scanPool';
import { countDocuments } from '../../bench/support/countDocuments';
import { createMember } from '../../support/factories';
import { ManualClock } from '../../support/manualClock';
import {
  createMembers,
  enqueueRequests,
  readConversations,
  readStates,
  resumeSearch,
  runBeforeNextBatchCommit,
  setUpMatchingServer,
  startSearches,
  sweepSearches,
} from './matchingFixture';

const server = setUpMatchingServer();

describe('a crashed lease holder', () => {
  /** The second startSearch takes the lease, then waits on a clock that never advances. */
  async function createStalledPair() {
    const [waiting, holder] = await createMembers(server, 2);
    await startSearches(server, [waiting]);
    const clock = new ManualClock(server.clock.now());
    void server.call(holder.id, 'startSearch', { intent: 'company' }, { ports: { clock } });
    await clock.waitForTimer();
    return [waiting, holder];
  }

  test('keeps the pool until its lease expires', async () => {
    const members = await createStalledPair();
    await server.clock.advance(LEASE_TTL_MS - 1);

    await resumeSearch(server, members[0]);

    expect(await readStates(server, members)).toEqual(['searching', 'searching']);
  });

  test('is replaced by resumeSearch', async () => {
    const members = await createStalledPair();
    await server.clock.advance(LEASE_TTL_MS);

    await resumeSearch(server, members[0]);

    expect(await readStates(server, members)).toEqual(['matched', 'matched']);
  });

  test('is replaced by the sweep', async () => {
    const members = await createStalledPair();
    await server.clock.advance(LEASE_TTL_MS);

    await sweepSearches(server);

    expect(await readStates(server, members)).toEqual(['matched', 'matched']);
  });
});

describe('a holder that outlives its lease', () => {
  test('cannot match a pair that its successor has matched', async () => {
    const members = await createMembers(server, 2);
    await enqueueRequests(server, members);
    const clock = new ManualClock(server.clock.now() + LEASE_TTL_MS);
    runBeforeNextBatchCommit(server, async () => {
      await clock.advanceUntilSettled(
        server.call(members[1].id, 'resumeSearch', {}, { ports: { clock } }),
      );
      expect(await readConversations(server)).toHaveLength(1);
    });

    await resumeSearch(server, members[0]);

    expect(await readConversations(server)).toHaveLength(1);
  });

  test("cannot release its successor's lease", async () => {
    const expiredLease = await acquireLease(server, 'pool');
    await server.clock.advance(LEASE_TTL_MS);
    await acquireLease(server, 'pool');

    await releaseLease(expiredLease!);

    expect(await acquireLease(server, 'pool')).toBeNull();
  });
});

test('one of many simultaneous callers acquires the lease', async () => {
  const leases = await Promise.all(Array.from({ length: 50 }, () => acquireLease(server, 'pool')));

  expect(leases.filter(lease => lease !== null)).toHaveLength(1);
});

test('callers in one process who all read a free lease send one write', async () => {
  const freeLeaseSnapshots = await server.db.getAll(server.db.doc('match_leases/pool'));
  jest.spyOn(server.db, 'getAll').mockResolvedValue(freeLeaseSnapshots);

  const { writeCount } = await countDocuments(server.db, () =>
    Promise.all([acquireLease(server, 'pool'), acquireLease(server, 'pool')]),
  );

  expect(writeCount).toBe(1);
});

test('a holder releases the lease after a failed commit', async () => {
  const members = await createMembers(server, 2);
  await enqueueRequests(server, members);
  runBeforeNextBatchCommit(server, () => Promise.reject(new Error('Commit failed')));
  await expect(resumeSearch(server, members[0])).rejects.toThrow('Commit failed');

  await resumeSearch(server, members[1]);

  expect(await readStates(server, members)).toEqual(['matched', 'matched']);
});

test('the sweep pairs every pool in which no call took the lease', async () => {
  await enqueueRequests(server, await createMembers(server, 2));
  await enqueueRequests(server, await createMembers(server, 2, { age: 15 }));
  const learners = [
    await createMember(server, { languages: { native: 'en', learning: 'hi' } }),
    await createMember(server, { languages: { native: 'hi', learning: 'en' } }),
  ];
  await enqueueRequests(server, learners, 'language_practice');

  await sweepSearches(server);

  expect(await readConversations(server)).toHaveLength(3);
});

test('a holder at its time limit hands the remaining pages to the next caller', async () => {
  const members = await createMembers(server, PAGE_SIZE + 2);
  const secondPage = members.slice(PAGE_SIZE);
  await enqueueRequests(server, members);
  // Only the holder's clock advances, so the next caller needs a released lease, not an expired one.
  const clock = new ManualClock(server.clock.now());
  runBeforeNextBatchCommit(server, () => clock.advance(MATCHER_TIME_LIMIT_MS));

  await clock.advanceUntilSettled(
    server.call(members[0].id, 'resumeSearch', {}, { ports: { clock } }),
  );
  expect(await readStates(server, secondPage)).toEqual(['searching', 'searching']);

  await resumeSearch(server, secondPage[0]);
  expect(await readStates(server, secondPage)).toEqual(['matched', 'matched']);
});
