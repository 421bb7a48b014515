import { getUsers } from '../../../functions/src/core/collections';
import { cancelRunningSearch } from '../../../functions/src/matching/cancelRunningSearch';
import { excludePairFromMatching } from '../../../functions/src/matching/exclusions';
import { getQueuedRequests } from '../../../functions/src/matching/requestStore';
import { createMember, type TestMember } from '../../support/factories';
import {
  createBlock,
  createMembers,
  enqueueRequests,
  readConversations,
  readPartnerId,
  readRequest,
  readStates,
  resumeSearch,
  runBeforeNextBatchCommit,
  setUpMatchingServer,
  startSearches,
} from './matchingFixture';

const LOAD_TEST_TIMEOUT_MS = 180_000;

const server = setUpMatchingServer();

async function blockMember(blocker: TestMember, blocked: TestMember) {
  await createBlock(server, blocker, blocked);
  await excludePairFromMatching(server, blocker.id, blocked.id);
}

describe('a block during a search', () => {
  test('prevents the match', async () => {
    const [blocker, blocked] = await createMembers(server, 2);
    await startSearches(server, [blocker]);

    await blockMember(blocker, blocked);

    await startSearches(server, [blocked]);
    expect(await readStates(server, [blocker, blocked])).toEqual(['searching', 'searching']);
  });

  test("does not write to the blocked member's request", async () => {
    const [blocker, blocked] = await createMembers(server, 2);
    await enqueueRequests(server, [blocker, blocked]);

    await blockMember(blocker, blocked);

    const snapshot = await getQueuedRequests(server).doc(blocked.id).get();
    expect(snapshot.updateTime).toEqual(snapshot.createTime);
  });
});

describe('between the reads and the write of startSearch', () => {
  test('a block prevents the match', async () => {
    const [blocker, blocked] = await createMembers(server, 2);
    await startSearches(server, [blocked]);
    runBeforeNextBatchCommit(server, () => blockMember(blocker, blocked));

    await startSearches(server, [blocker]);

    expect(await readStates(server, [blocker, blocked])).toEqual(['searching', 'searching']);
  });

  test.each([
    ['suspended', 'suspended'],
    ['deleted', 'unauthenticated'],
  ] as const)('a change of status to %s rejects the search', async (status, code) => {
    const member = await createMember(server);
    runBeforeNextBatchCommit(server, async () => {
      await getUsers(server).doc(member.id).update({ status });
      await cancelRunningSearch(server, member.id);
    });

    await expect(startSearches(server, [member])).rejects.toMatchObject({ code });

    expect(await readRequest(server, member)).toBeUndefined();
  });

  test('a rename reaches the request', async () => {
    const member = await createMember(server);
    runBeforeNextBatchCommit(server, () =>
      server.call(member.id, 'savePublicDetails', { display_name: 'Juniper', bio: '' }),
    );

    await startSearches(server, [member]);

    expect((await readRequest(server, member)).display_name).toBe('Juniper');
  });
});

describe('between the scan and the commit of a match', () => {
  test('a block prevents the match', async () => {
    const [blocker, blocked] = await createMembers(server, 2);
    await enqueueRequests(server, [blocker, blocked]);
    runBeforeNextBatchCommit(server, () => blockMember(blocker, blocked));

    await resumeSearch(server, blocked);

    expect(await readStates(server, [blocker, blocked])).toEqual(['searching', 'searching']);
  });

  test('a cancel frees the partner for the next searcher', async () => {
    const [cancelling, partner, next] = await createMembers(server, 3);
    await enqueueRequests(server, [cancelling, partner, next]);
    runBeforeNextBatchCommit(server, () => server.call(cancelling.id, 'cancelSearch'));

    await resumeSearch(server, partner);

    expect(await readPartnerId(server, partner)).toBe(next.id);
    expect(await readConversations(server)).toHaveLength(1);
  });

  test('new searchers who find the lease held are matched by its holder', async () => {
    const scanned = await createMembers(server, 2);
    const lateArrivals = await createMembers(server, 2);
    await enqueueRequests(server, scanned);
    runBeforeNextBatchCommit(server, () => startSearches(server, lateArrivals));

    await resumeSearch(server, scanned[0]);

    expect(await readStates(server, lateArrivals)).toEqual(['matched', 'matched']);
  });
});

test(
  '200 simultaneous searches with racing cancels match nobody twice and strand no pair',
  async () => {
    const members = await createMembers(server, 200);
    // The lease holder's only timer is the gather delay, which ends as its scan starts.
    const firstScanStart = server.clock.waitForTimer();

    const searches = members.map(async (member, index) => {
      await server.call(member.id, 'startSearch', { intent: 'company' });
      if (index % 4 === 0) {
        await firstScanStart;
        await server.call(member.id, 'cancelSearch');
      }
    });
    await server.clock.advanceUntilSettled(Promise.all(searches));

    const requests = await Promise.all(members.map(member => readRequest(server, member)));
    const membershipsInRequests = requests
      .filter(request => request.state === 'matched')
      .map(request => `${request.user_id}:${request.matched_conversation_id}`);
    const membershipsInConversations = (await readConversations(server)).flatMap(conversation =>
      conversation.member_ids.map(memberId => `${memberId}:${conversation.id}`),
    );
    expect(membershipsInConversations.sort()).toEqual(membershipsInRequests.sort());
    expect(requests.filter(request => request.state === 'searching').length).toBeLessThanOrEqual(1);
  },
  LOAD_TEST_TIMEOUT_MS,
);
