import { Timestamp } from 'firebase-admin/firestore';
import { DAY_MS, toUtcDate } from '../../domain/time';
import { handleMessageCreated } from '../../functions/src/conversations/handleMessageCreated';
import { getFriendships, getTimestamp } from '../../functions/src/core/collections';
import { getContactMatches } from '../../functions/src/friends/contactMatchStore';
import { deleteFriendData } from '../../functions/src/friends/deleteFriendData';
import { recordStreakMessage } from '../../functions/src/friends/recordStreakMessage';
import { createMemberWithPhone, readConversationsOf, readFriendship } from '../fixtures/friends';
import {
  createConversation,
  createFriendship,
  createMember,
  createMessage,
  deliverMessage,
} from '../support/factories';
import { setUpTestServer } from '../support/testServer';

const server = setUpTestServer();
const NO_DAY_FLAGS = { a: null, b: null };

async function createFriends(overrides: Parameters<typeof createFriendship>[2] = {}) {
  const [member, friend] = await Promise.all([createMember(server), createMember(server)]);
  const conversation = await createConversation(server, member, friend);
  const { id } = await createFriendship(server, conversation, overrides);
  return { member, friend, conversation, friendshipRef: getFriendships(server).doc(id) };
}

function parseTimestamp(time: string) {
  return Timestamp.fromDate(new Date(time));
}

describe('a streak', () => {
  test.each([
    { description: 'check 7: grows after yesterday', lastDay: '2027-01-07', expectedCount: 4 },
    { description: 'resets after a missed day', lastDay: '2027-01-06', expectedCount: 1 },
  ])('$description', async ({ lastDay, expectedCount }) => {
    const { member, friend, conversation } = await createFriends({
      streak_count: 3,
      streak_last_day: lastDay,
    });
    const fields = { created_at: parseTimestamp('2027-01-08T09:00Z') };

    await deliverMessage(server, conversation.id, member.id, fields);
    await deliverMessage(server, conversation.id, friend.id, fields);

    expect(await readFriendship(server, member, friend)).toMatchObject({
      streak_count: expectedCount,
      streak_last_day: '2027-01-08',
    });
  });

  test('is right after concurrent, repeated triggers from both sides of midnight', async () => {
    const { member, friend, conversation } = await createFriends({
      streak_count: 3,
      streak_last_day: '2027-01-07',
    });
    const messages = await Promise.all(
      ['2027-01-09T00:00:00.000Z', '2027-01-08T23:59:59.999Z'].flatMap(time =>
        [member, friend].map(sender =>
          createMessage(server, conversation.id, sender.id, { created_at: parseTimestamp(time) }),
        ),
      ),
    );

    await Promise.all(
      [...messages, ...messages].map(({ id, ...message }) =>
        handleMessageCreated(server, id, message),
      ),
    );

    expect((await readFriendship(server, member, friend))?.streak_count).toBe(5);
  });

  test("is not written for a sender's second message of a day", async () => {
    const { member, friend, friendshipRef } = await createFriends();
    await recordStreakMessage(server, member.id, friend.id, parseTimestamp('2027-01-08T09:00Z'));
    const { updateTime } = await friendshipRef.get();

    await recordStreakMessage(server, member.id, friend.id, parseTimestamp('2027-01-08T21:00Z'));

    expect((await friendshipRef.get()).updateTime).toEqual(updateTime);
  });

  test('ignores system messages', async () => {
    const { member, friend, conversation } = await createFriends();
    await deliverMessage(server, conversation.id, null, { type: 'system', event: 'call_missed' });
    expect((await readFriendship(server, member, friend))?.day_flags).toEqual(NO_DAY_FLAGS);
  });

  test('ignores messages while the request is pending', async () => {
    const { member, friend, conversation } = await createFriends({ state: 'pending' });
    await deliverMessage(server, conversation.id, member.id);
    expect((await readFriendship(server, member, friend))?.day_flags).toEqual(NO_DAY_FLAGS);
  });

  test('ignores the late trigger of a message from before the acceptance', async () => {
    const { member, friend } = await createFriends({ accepted_at: getTimestamp(server) });
    await recordStreakMessage(server, member.id, friend.id, getTimestamp(server, -1));
    expect((await readFriendship(server, member, friend))?.day_flags).toEqual(NO_DAY_FLAGS);
  });
});

describe('unfriending', () => {
  test('deletes the friendship and leaves the conversation open', async () => {
    const { member, friend } = await createFriends();

    await server.call(member.id, 'removeFriend', { user_id: friend.id });

    expect(await readFriendship(server, member, friend)).toBeUndefined();
    expect(await readConversationsOf(server, member)).toMatchObject([{ closed_at: null }]);
  });

  test('ends a ringing call', async () => {
    const { member, friend, conversation } = await createFriends();
    const { call_id } = await server.call(friend.id, 'startCall', {
      conversation_id: conversation.id,
      installation_id: 'caller',
    });

    await server.call(member.id, 'removeFriend', { user_id: friend.id });

    expect((await server.db.doc(`calls/${call_id}`).get()).get('state')).toBe('missed');
  });

  test('makes a later friendship start its streak from zero', async () => {
    const { member, friend, conversation } = await createFriends({
      streak_count: 9,
      streak_last_day: toUtcDate(server.clock.now() - DAY_MS),
    });

    await server.call(member.id, 'removeFriend', { user_id: friend.id });
    await server.call(member.id, 'sendFriendRequest', { conversation_id: conversation.id });
    await server.call(friend.id, 'acceptFriendRequest', { user_id: member.id });

    expect(await readFriendship(server, member, friend)).toMatchObject({
      state: 'accepted',
      streak_count: 0,
    });
  });
});

describe('ending a conversation', () => {
  test('ends its friendship', async () => {
    const { member, friend, conversation } = await createFriends();
    await server.call(member.id, 'endConversation', { conversation_id: conversation.id });
    expect(await readFriendship(server, member, friend)).toBeUndefined();
  });

  test('leaves the friendship of a newer conversation alone', async () => {
    const { member, friend } = await createFriends();
    const older = await createConversation(server, member, friend, {
      closed_at: getTimestamp(server),
    });

    await server.call(member.id, 'endConversation', { conversation_id: older.id });

    expect((await readFriendship(server, member, friend))?.state).toBe('accepted');
  });
});

describe('deleteFriendData', () => {
  test.each(['pending', 'accepted', 'declined'] as const)(
    'deletes a friendship that is %s',
    async state => {
      const { member, friend } = await createFriends({ state });
      await deleteFriendData(server, member.id);
      expect(await readFriendship(server, member, friend)).toBeUndefined();
    },
  );

  test('deletes the phone hash, even without a user document', async () => {
    const member = await createMemberWithPhone(server);
    await server.db.doc(`users/${member.id}`).delete();

    await deleteFriendData(server, member.id);

    expect((await getContactMatches(server).doc(member.phoneHash).get()).exists).toBe(false);
  });
});
