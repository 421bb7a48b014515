import { doc, getDoc } from 'firebase/firestore';
import type { Interest, LanguagePair } from '../../../domain/catalog';
import { DAY_MS, MINUTE_MS } from '../../../domain/time';
import { getTimestamp } from '../../../functions/src/core/collections';
import { createConversation, createMember } from '../../support/factories';
import {
  createBlock,
  createMembers,
  enqueueRequests,
  readConversations,
  readPartnerId,
  readRequest,
  readStates,
  resumeSearch,
  setUpMatchingServer,
  startSearches,
} from './matchingFixture';

const server = setUpMatchingServer();

describe('age group and intent', () => {
  test.each([
    [13, 17],
    [18, 70],
  ])('members aged %i and %i get one shared conversation', async (firstAge, secondAge) => {
    const first = await createMember(server, { age: firstAge });
    const second = await createMember(server, { age: secondAge });

    await startSearches(server, [first, second]);

    const conversations = await readConversations(server);
    const expected = { state: 'matched', matched_conversation_id: conversations[0].id };
    expect(conversations).toHaveLength(1);
    expect(await readRequest(server, first)).toMatchObject(expected);
    expect(await readRequest(server, second)).toMatchObject(expected);
  });

  test('a teen and an adult do not match', async () => {
    const members = [
      await createMember(server, { age: 17 }),
      await createMember(server, { age: 18 }),
    ];

    await startSearches(server, members);

    expect(await readStates(server, members)).toEqual(['searching', 'searching']);
  });

  test('the birthdate overrides a stale age_group label', async () => {
    const newAdult = await createMember(server, { age: 18, age_group: 'teen' });
    const teen = await createMember(server, { age: 16 });
    const adult = await createMember(server);

    await startSearches(server, [teen, newAdult, adult]);

    expect(await readPartnerId(server, newAdult)).toBe(adult.id);
  });

  test('different intents do not match', async () => {
    const [first, second] = await createMembers(server, 2);

    await startSearches(server, [first], 'company');
    await startSearches(server, [second], 'new_perspective');

    expect(await readStates(server, [first, second])).toEqual(['searching', 'searching']);
  });
});

describe('languages', () => {
  const languages: LanguagePair = { native: 'en', learning: 'es' };

  test.each([
    ['es', 'en', 'matched'],
    ['en', 'es', 'searching'],
    ['es', 'fr', 'searching'],
    ['fr', 'en', 'searching'],
  ] as const)('practice from en to es and from %s to %s: %s', async (native, learning, state) => {
    const first = await createMember(server, { languages });
    const second = await createMember(server, { languages: { native, learning } });

    await startSearches(server, [first, second], 'language_practice');

    expect(await readStates(server, [first, second])).toEqual([state, state]);
  });

  test('other intents ignore languages', async () => {
    const members = await createMembers(server, 2, { languages });

    await startSearches(server, members, 'company');

    expect(await readStates(server, members)).toEqual(['matched', 'matched']);
  });

  test('practice without a language pair is refused', async () => {
    const member = await createMember(server, { languages: null });

    await expect(startSearches(server, [member], 'language_practice')).rejects.toMatchObject({
      code: 'languages_required',
    });
  });
});

describe('exclusions', () => {
  test.each([
    ['earlier', 0, 1],
    ['later', 1, 0],
  ])('a block by the %s searcher prevents the match', async (_, blockerIndex, blockedIndex) => {
    const members = await createMembers(server, 2);
    await createBlock(server, members[blockerIndex], members[blockedIndex]);

    await startSearches(server, members);

    expect(await readStates(server, members)).toEqual(['searching', 'searching']);
  });

  test("a blocked member's request does not reveal the blocker", async () => {
    const [blocker, blocked] = await createMembers(server, 2);
    await createBlock(server, blocker, blocked);

    await startSearches(server, [blocker, blocked]);

    const request = await getDoc(
      doc(server.connectClient(blocked.id), 'match_requests', blocked.id),
    );
    expect(request.get('state')).toBe('searching');
    expect(JSON.stringify(request.data())).not.toContain(blocker.id);
  });

  test.each([true, false])(
    'an open conversation (accepted: %s) prevents the match',
    async accepted => {
      const [first, second] = await createMembers(server, 2);
      await createConversation(server, first, second, { accepted });

      await startSearches(server, [first, second]);

      expect(await readStates(server, [first, second])).toEqual(['searching', 'searching']);
    },
  );

  test.each([
    ['just under 7 days', 'searching', 7 * DAY_MS - MINUTE_MS],
    ['7 days', 'matched', 7 * DAY_MS],
  ])('%s after their conversation closed, a pair is %s', async (_, state, elapsedMs) => {
    const [first, second] = await createMembers(server, 2);
    await createConversation(server, first, second, {
      closed_at: getTimestamp(server, -elapsedMs),
    });

    await startSearches(server, [first, second]);

    expect(await readStates(server, [first, second])).toEqual([state, state]);
  });

  test('a pair that ends its conversation and searches again is not rematched', async () => {
    const members = await createMembers(server, 2);
    await startSearches(server, members);
    const [conversation] = await readConversations(server);
    await server.call(members[0].id, 'endConversation', { conversation_id: conversation.id });

    await startSearches(server, members);

    expect(await readStates(server, members)).toEqual(['searching', 'searching']);
  });
});

describe('ranking', () => {
  async function enqueueMembers(...interestLists: Interest[][]) {
    const members = await Promise.all(
      interestLists.map(interests => createMember(server, { interests })),
    );
    await enqueueRequests(server, members);
    return members;
  }

  test('the largest interest overlap outranks an older request', async () => {
    const [searcher, , newest] = await enqueueMembers(
      ['music', 'books'],
      ['music'],
      ['books', 'music'],
    );

    await resumeSearch(server, searcher);

    expect(await readPartnerId(server, searcher)).toBe(newest.id);
  });

  test('the oldest request wins at equal overlap', async () => {
    const [searcher, older] = await enqueueMembers(['music', 'books'], ['books'], ['music']);

    await resumeSearch(server, searcher);

    expect(await readPartnerId(server, searcher)).toBe(older.id);
  });

  test('members with no shared interest still match', async () => {
    const [first, second] = await enqueueMembers(['music'], ['books']);

    await resumeSearch(server, first);

    expect(await readPartnerId(server, first)).toBe(second.id);
  });
});
