import { DECLINE_COOLDOWN_MS } from '../../domain/documents/friendship';
import { DAY_MS } from '../../domain/time';
import { closeConversation } from '../../functions/src/conversations/conversationStore';
import { getMessages, getUsers } from '../../functions/src/core/collections';
import { endFriendship } from '../../functions/src/friends/endFriendship';
import { REQUESTS_PER_RECIPIENT_LIMIT } from '../../functions/src/friends/limits';
import { createBlockDocument, readFriendship } from '../fixtures/friends';
import { createConversation, createDevice, createMember } from '../support/factories';
import { setUpTestServer } from '../support/testServer';

const server = setUpTestServer();

async function createStrangers(requesterAge = 30, recipientAge = 30) {
  const [requester, recipient] = await Promise.all([
    createMember(server, { age: requesterAge }),
    createMember(server, { age: recipientAge }),
  ]);
  const conversation = await createConversation(server, requester, recipient);
  return {
    requester,
    recipient,
    conversation,
    sendRequest: (sender = requester) =>
      server.call(sender.id, 'sendFriendRequest', { conversation_id: conversation.id }),
    cancelRequest: () => server.call(requester.id, 'removeFriend', { user_id: recipient.id }),
    acceptRequest: () =>
      server.call(recipient.id, 'acceptFriendRequest', { user_id: requester.id }),
    declineRequest: () =>
      server.call(recipient.id, 'declineFriendRequest', { user_id: requester.id }),
    readState: async () => (await readFriendship(server, requester, recipient))?.state,
  };
}

async function createPendingRequest(requesterAge?: number, recipientAge?: number) {
  const pair = await createStrangers(requesterAge, recipientAge);
  await pair.sendRequest();
  return pair;
}

async function createDeclinedRequest() {
  const pair = await createPendingRequest();
  await pair.declineRequest();
  return pair;
}

describe('sending a request', () => {
  test('creates a pending friendship', async () => {
    const { requester, recipient, conversation } = await createPendingRequest();

    expect(await readFriendship(server, requester, recipient)).toMatchObject({
      state: 'pending',
      requested_by: requester.id,
      conversation_id: conversation.id,
      member_ids: conversation.member_ids,
      member_names: conversation.member_names,
    });
  });

  test('twice notifies the recipient once', async () => {
    const { requester, recipient, sendRequest } = await createStrangers();
    await createDevice(server, recipient.id);

    await sendRequest();
    await sendRequest();

    expect(server.pushSender.sent).toMatchObject([
      { payload: { type: 'friend_request', display_name: requester.display_name } },
    ]);
  });

  test('from both sides at once makes a friendship', async () => {
    const { requester, recipient, sendRequest, readState } = await createStrangers();
    await Promise.all([sendRequest(requester), sendRequest(recipient)]);
    expect(await readState()).toBe('accepted');
  });

  test("is refused in other members' conversation", async () => {
    const { sendRequest } = await createStrangers();
    const outsider = await createMember(server);
    await expect(sendRequest(outsider)).rejects.toMatchObject({ code: 'not_found' });
  });

  test('is refused in an AI conversation', async () => {
    const { conversation, sendRequest } = await createStrangers();
    await server.db.doc(`conversations/${conversation.id}`).update({ kind: 'ai' });
    await expect(sendRequest()).rejects.toMatchObject({ code: 'not_found' });
  });

  test('is refused in a closed conversation', async () => {
    const { conversation, sendRequest } = await createStrangers();
    await closeConversation(server, conversation.id);
    await expect(sendRequest()).rejects.toMatchObject({ code: 'conversation_closed' });
  });

  test('to a blocker gives the error of a closed conversation', async () => {
    const { requester, recipient, sendRequest } = await createStrangers();
    await createBlockDocument(server, recipient, requester);
    await expect(sendRequest()).rejects.toMatchObject({ code: 'conversation_closed' });
  });

  test('is refused across age groups', async () => {
    const { sendRequest } = await createStrangers(18, 17);
    await expect(sendRequest()).rejects.toMatchObject({ code: 'friend_age_group' });
  });

  test('and cancelling it repeatedly is rate limited', async () => {
    const { sendRequest, cancelRequest } = await createStrangers();
    for (let index = 0; index < REQUESTS_PER_RECIPIENT_LIMIT.maxCount; index += 1) {
      await sendRequest();
      await cancelRequest();
    }
    await expect(sendRequest()).rejects.toMatchObject({ code: 'rate_limited' });
  });
});

describe('accepting a request', () => {
  test('notifies the requester', async () => {
    const { requester, acceptRequest } = await createPendingRequest();
    await createDevice(server, requester.id);

    await acceptRequest();

    expect(server.pushSender.sent).toMatchObject([
      { payload: { type: 'friend_accepted', recipient_id: requester.id } },
    ]);
  });

  test('twice writes one system message', async () => {
    const { conversation, acceptRequest } = await createPendingRequest();

    await acceptRequest();
    await acceptRequest();

    const { docs } = await getMessages(server, conversation.id).get();
    expect(docs.map(message => message.get('event'))).toEqual(['friendship_started']);
  });

  test('is refused to the requester', async () => {
    const { requester, recipient } = await createPendingRequest();
    const acceptance = server.call(requester.id, 'acceptFriendRequest', { user_id: recipient.id });
    await expect(acceptance).rejects.toMatchObject({ code: 'not_found' });
  });

  test('is refused after it was cancelled', async () => {
    const { cancelRequest, acceptRequest } = await createPendingRequest();
    await cancelRequest();
    await expect(acceptRequest()).rejects.toMatchObject({ code: 'not_found' });
  });

  test('is refused after a block', async () => {
    const { requester, recipient, acceptRequest } = await createPendingRequest();
    await createBlockDocument(server, requester, recipient);
    await expect(acceptRequest()).rejects.toMatchObject({ code: 'conversation_closed' });
  });

  test('is refused while the requester is suspended', async () => {
    const { requester, acceptRequest } = await createPendingRequest();
    await getUsers(server).doc(requester.id).update({ status: 'suspended' });
    await expect(acceptRequest()).rejects.toMatchObject({ code: 'friend_unavailable' });
  });

  test('removes it if the requester has turned 18 since', async () => {
    const { acceptRequest, readState } = await createPendingRequest(17, 15);
    await server.clock.advance(200 * DAY_MS);

    await expect(acceptRequest()).rejects.toMatchObject({ code: 'friend_age_group' });
    expect(await readState()).toBeUndefined();
  });
});

describe('after a decline', () => {
  test('the requester cannot ask again before the cooldown ends', async () => {
    const { sendRequest } = await createDeclinedRequest();
    await server.clock.advance(DECLINE_COOLDOWN_MS - 1);
    await expect(sendRequest()).rejects.toMatchObject({
      code: 'friend_cooldown',
      details: { retryAfterMs: 1 },
    });
  });

  test('the requester can ask again in 7 days', async () => {
    const { sendRequest, readState } = await createDeclinedRequest();
    await server.clock.advance(7 * DAY_MS);
    await sendRequest();
    expect(await readState()).toBe('pending');
  });

  test('the member who declined can ask at once', async () => {
    const { recipient, sendRequest, readState } = await createDeclinedRequest();
    await sendRequest(recipient);
    expect(await readState()).toBe('pending');
  });

  test('the requester cannot reset the cooldown by ending the friendship', async () => {
    const { requester, recipient, sendRequest } = await createDeclinedRequest();
    await endFriendship(server, requester.id, recipient.id);
    await expect(sendRequest()).rejects.toMatchObject({ code: 'friend_cooldown' });
  });
});

test('a late decline leaves an accepted friendship alone', async () => {
  const { acceptRequest, declineRequest, readState } = await createPendingRequest();
  await acceptRequest();
  await declineRequest();
  expect(await readState()).toBe('accepted');
});

test("the recipient's endFriendship looks like a decline to the requester", async () => {
  const { requester, recipient, readState } = await createPendingRequest();
  await endFriendship(server, recipient.id, requester.id);
  expect(await readState()).toBe('declined');
});
