import { WriteBatch } from 'firebase-admin/firestore';
import { MINUTE_MS } from '../../../domain/time';
import { getOrCreateUserId } from '../../../functions/src/accounts/identities';
import { buildServerMessage } from '../../../functions/src/conversations/buildServerMessage';
import { handleMessageCreated } from '../../../functions/src/conversations/handleMessageCreated';
import { getMessages } from '../../../functions/src/core/collections';
import { createMember, createMessage, createPair } from '../../support/factories';
import {
  deleteAndPurge,
  readConversation,
  readMessage,
  readUser,
  requestDeletion,
} from '../../support/safety';
import { setUpTestServer } from '../../support/testServer';

const LARGE_HISTORY_TIMEOUT_MS = 3 * MINUTE_MS;

const server = setUpTestServer();
afterEach(() => jest.restoreAllMocks());

async function createMessages(conversationId: string, senderId: string, messageCount: number) {
  const batch = server.db.batch();
  for (let index = 0; index < messageCount; index += 1) {
    batch.create(
      getMessages(server, conversationId).doc(),
      buildServerMessage({
        conversation_id: conversationId,
        sender_id: senderId,
        type: 'text',
        body: 'Hello',
      }),
    );
  }
  await batch.commit();
}

async function countMessages(conversationId: string, senderId: string) {
  const query = getMessages(server, conversationId).where('sender_id', '==', senderId);
  return (await query.count().get()).data().count;
}

test.each(['DELETE', 'delete ', ' Delete', 'ＤＥＬＥＴＥ'])(
  'the confirmation "%s" deletes the account',
  async confirmation => {
    const member = await createMember(server);

    await server.call(member.id, 'deleteAccount', { confirmation });

    expect(await readUser(server, member.id)).toMatchObject({
      status: 'deleted',
      real_name: '',
      birthdate: '',
    });
  },
);

test.each(['', 'DELET', "don't delete", undefined])(
  'the confirmation "%s" deletes nothing',
  async confirmation => {
    const member = await createMember(server);

    await expect(server.call(member.id, 'deleteAccount', { confirmation })).rejects.toMatchObject({
      code: 'confirmation_mismatch',
    });

    expect((await readUser(server, member.id))?.status).toBe('active');
  },
);

test('the request closes conversations and removes the name before any sweep', async () => {
  const { member, partner, conversation } = await createPair(server);

  await requestDeletion(server, member.id);

  const updated = await readConversation(server, conversation.id);
  expect(updated?.member_names).toEqual({ [partner.id]: partner.display_name });
  expect(updated?.closed_at).not.toBeNull();
});

test('concurrent requests both succeed', async () => {
  const member = await createMember(server);

  const results = await Promise.all([
    requestDeletion(server, member.id),
    requestDeletion(server, member.id),
  ]);

  expect(results).toEqual([{}, {}]);
});

test('the old token cannot create the account again', async () => {
  const { id, real_name, birthdate } = await createMember(server);

  await deleteAndPurge(server, id);

  await expect(
    server.call(id, 'savePrivateDetails', { real_name, birthdate }),
  ).rejects.toMatchObject({ code: 'unauthenticated' });
});

test('the purge leaves a new account with the same address and name unchanged', async () => {
  const { member, partner } = await createPair(server);
  const { email, display_name } = member;
  await requestDeletion(server, member.id);
  const newAccount = await createMember(server, { email, display_name });

  await server.runSweep('purgeDeletedAccounts');

  expect(await getOrCreateUserId(server, email)).toBe(newAccount.id);
  expect(await server.call(partner.id, 'checkDisplayName', { display_name })).toEqual({
    available: false,
  });
});

test("the purge anonymises the member's messages and keeps the partner's", async () => {
  const { member, partner, conversation } = await createPair(server);
  const ownMessage = await createMessage(server, conversation.id, member.id, { body: 'Bye' });
  const partnerMessage = await createMessage(server, conversation.id, partner.id);

  await deleteAndPurge(server, member.id);

  expect(await readMessage(server, ownMessage)).toMatchObject({
    sender_id: 'deleted',
    body: 'Bye',
  });
  expect(await readMessage(server, partnerMessage)).toMatchObject({ sender_id: partner.id });
});

test('a message trigger that arrives after the purge does not restore the id', async () => {
  const { member, conversation } = await createPair(server);
  const { id, ...message } = await createMessage(server, conversation.id, member.id);
  await deleteAndPurge(server, member.id);

  await handleMessageCreated(server, id, message);

  expect(JSON.stringify(await readConversation(server, conversation.id))).not.toContain(member.id);
});

test('a conversation is deleted once both members are', async () => {
  const { member, partner, conversation } = await createPair(server);
  const message = await createMessage(server, conversation.id, member.id);
  await deleteAndPurge(server, member.id);

  await deleteAndPurge(server, partner.id);

  expect(await readConversation(server, conversation.id)).toBeUndefined();
  expect(await readMessage(server, message)).toBeUndefined();
});

test('the sweep completes a request that failed after its commit', async () => {
  const member = await createMember(server);
  jest.spyOn(server.auth, 'deleteUser').mockRejectedValueOnce(new Error('Auth is unavailable'));
  await requestDeletion(server, member.id);
  expect(await server.auth.getUser(member.id)).toMatchObject({ uid: member.id });

  await server.runSweep('purgeDeletedAccounts');

  await expect(server.auth.getUser(member.id)).rejects.toMatchObject({
    code: 'auth/user-not-found',
  });
});

test('an account that fails to purge does not stop another', async () => {
  const members = await Promise.all([createMember(server), createMember(server)]);
  await Promise.all(members.map(({ id }) => requestDeletion(server, id)));
  jest.spyOn(server.auth, 'deleteUser').mockImplementation(async userId => {
    if (userId === members[0].id) {
      throw new Error('Auth is unavailable');
    }
  });

  await expect(server.runSweep('purgeDeletedAccounts')).rejects.toThrow('Auth is unavailable');

  expect(await readUser(server, members[1].id)).toBeUndefined();
});

test(
  'a purge of 3,000 messages resumes after a crash',
  async () => {
    const { member, conversation } = await createPair(server);
    for (let batchIndex = 0; batchIndex < 6; batchIndex += 1) {
      await createMessages(conversation.id, member.id, 500);
    }
    await requestDeletion(server, member.id);
    const { commit } = WriteBatch.prototype;
    const commitSpy = jest.spyOn(WriteBatch.prototype, 'commit').mockImplementation(async function (
      this: WriteBatch,
    ) {
      if ((await countMessages(conversation.id, 'deleted')) >= 1000) {
        throw new Error('Simulated crash');
      }
      return commit.call(this);
    });
    await expect(server.runSweep('purgeDeletedAccounts')).rejects.toThrow('Simulated crash');
    expect(await countMessages(conversation.id, member.id)).toBeGreaterThan(0);
    commitSpy.mockRestore();

    await server.runSweep('purgeDeletedAccounts');

    expect(await countMessages(conversation.id, 'deleted')).toBe(3000);
    expect(await readUser(server, member.id)).toBeUndefined();
  },
  LARGE_HISTORY_TIMEOUT_MS,
);
