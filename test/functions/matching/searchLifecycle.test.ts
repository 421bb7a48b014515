import { MINUTE_MS } from '../../../domain/time';
import { createDevice, createMember } from '../../support/factories';
import {
  createBlock,
  createMembers,
  readConversations,
  readRequest,
  readStates,
  resumeSearch,
  setUpMatchingServer,
  startSearches,
  sweepSearches,
} from './matchingFixture';

const server = setUpMatchingServer();

describe('a match', () => {
  test('opens a conversation with the intent, the names and the shared interests', async () => {
    const first = await createMember(server, { interests: ['music', 'books'] });
    const second = await createMember(server, { interests: ['films', 'books'] });

    await startSearches(server, [first, second], 'shared_interest');

    expect(await readConversations(server)).toMatchObject([
      {
        kind: 'human',
        accepted: true,
        closed_at: null,
        intent: 'shared_interest',
        shared_interests: ['books'],
        member_names: { [first.id]: first.display_name, [second.id]: second.display_name },
      },
    ]);
  });

  test("sends each member a push with the partner's name", async () => {
    const [first, second] = await createMembers(server, 2);
    await Promise.all([createDevice(server, first.id), createDevice(server, second.id)]);

    await startSearches(server, [first, second]);

    const [conversation] = await readConversations(server);
    const commonFields = { type: 'match', conversation_id: conversation.id };
    const payloads = server.pushSender.sent.map(push => push.payload);
    expect(payloads).toHaveLength(2);
    expect(payloads).toEqual(
      expect.arrayContaining([
        { ...commonFields, recipient_id: first.id, display_name: second.display_name },
        { ...commonFields, recipient_id: second.id, display_name: first.display_name },
      ]),
    );
  });

  test('uses a display name that changed during the search', async () => {
    const [renamed, partner] = await createMembers(server, 2);
    await startSearches(server, [renamed]);
    await server.call(renamed.id, 'savePublicDetails', { display_name: 'Juniper', bio: '' });

    await startSearches(server, [partner]);

    const [conversation] = await readConversations(server);
    expect(conversation.member_names[renamed.id]).toBe('Juniper');
  });
});

describe('a repeated startSearch', () => {
  test('with the same intent leaves the request unchanged', async () => {
    const member = await createMember(server);
    await startSearches(server, [member]);
    const originalRequest = await readRequest(server, member);
    await server.clock.advance(MINUTE_MS);

    await startSearches(server, [member]);

    expect(await readRequest(server, member)).toEqual(originalRequest);
  });

  test('with another intent moves the request to that pool', async () => {
    const [member, inOldPool, inNewPool] = await createMembers(server, 3);
    await startSearches(server, [member], 'company');

    await startSearches(server, [member], 'new_perspective');

    await startSearches(server, [inOldPool], 'company');
    await startSearches(server, [inNewPool], 'new_perspective');
    expect(await readStates(server, [inOldPool, inNewPool])).toEqual(['searching', 'matched']);
  });

  test('after expiry starts a new search', async () => {
    const member = await createMember(server);
    await startSearches(server, [member]);
    await server.clock.advance(30 * MINUTE_MS);
    const restartMs = server.clock.now();

    await startSearches(server, [member]);

    const { expires_at } = await readRequest(server, member);
    expect(expires_at.toMillis()).toBe(restartMs + 30 * MINUTE_MS);
  });
});

describe('cancelSearch', () => {
  test('removes the request from its pool', async () => {
    const [first, second] = await createMembers(server, 2);
    await startSearches(server, [first]);

    await server.call(first.id, 'cancelSearch');

    await startSearches(server, [second]);
    expect(await readStates(server, [first, second])).toEqual(['cancelled', 'searching']);
  });

  test("removes other members' ids from the request", async () => {
    const [blocker, blocked] = await createMembers(server, 2);
    await createBlock(server, blocker, blocked);
    await startSearches(server, [blocker]);

    await server.call(blocker.id, 'cancelSearch');

    expect(JSON.stringify(await readRequest(server, blocker))).not.toContain(blocked.id);
  });

  test('does not undo a match', async () => {
    const members = await createMembers(server, 2);
    await startSearches(server, members);

    await server.call(members[0].id, 'cancelSearch');

    expect(await readStates(server, members)).toEqual(['matched', 'matched']);
  });
});

test.each(['cancelSearch', 'resumeSearch'] as const)('%s creates no request', async name => {
  const member = await createMember(server);

  await server.call(member.id, name);

  expect(await readRequest(server, member)).toBeUndefined();
});

describe('expiry', () => {
  test('a request does not match after 30 minutes, even before the sweep', async () => {
    const [overdue, recent] = await createMembers(server, 2);
    await startSearches(server, [overdue]);
    await server.clock.advance(30 * MINUTE_MS);

    await startSearches(server, [recent]);
    await resumeSearch(server, overdue);

    expect(await readConversations(server)).toEqual([]);
  });

  test('the sweep expires only overdue requests', async () => {
    const [overdue, recent] = await createMembers(server, 2);
    await startSearches(server, [overdue], 'company');
    await server.clock.advance(2 * MINUTE_MS);
    await startSearches(server, [recent], 'new_perspective');
    await server.clock.advance(29 * MINUTE_MS);

    await sweepSearches(server);

    expect(await readStates(server, [overdue, recent])).toEqual(['expired', 'searching']);
  });

  test('a search made at 17 expires at the 18th birthday in UTC-12', async () => {
    const birthdayMs = Date.parse('2030-06-15T12:00:00Z');
    server.clock.resetTime(birthdayMs - 10 * MINUTE_MS);
    const member = await createMember(server, { birthdate: '2012-06-15' });

    await startSearches(server, [member]);

    expect((await readRequest(server, member)).expires_at.toMillis()).toBe(birthdayMs);
  });

  test('a member who turns 18 during the gather delay does not match a teen', async () => {
    server.clock.resetTime(Date.parse('2030-06-15T11:59:59.900Z'));
    const newAdult = await createMember(server, { birthdate: '2012-06-15' });
    const teen = await createMember(server, { age: 15 });

    await startSearches(server, [newAdult, teen]);

    expect(await readConversations(server)).toEqual([]);
  });
});
