import { randomBytes } from 'node:crypto';
import { MAX_HASHES_PER_REQUEST } from '../../domain/operations/friends';
import { DAY_MS } from '../../domain/time';
import { enforceRateLimit } from '../../functions/src/core/rateLimit';
import { CONTACT_HASH_LIMIT } from '../../functions/src/friends/limits';
import {
  createBlockDocument,
  createMemberWithPhone,
  readConversationsOf,
  readFriendship,
  serializeDatabase,
} from '../fixtures/friends';
import {
  createConversation,
  createDevice,
  createMember,
  type TestMember,
} from '../support/factories';
import { setUpTestServer } from '../support/testServer';

const server = setUpTestServer();

function generateHashes(count: number) {
  return Array.from({ length: count }, () => randomBytes(32).toString('hex'));
}

async function matchContacts(member: TestMember, phoneHashes: string[]) {
  return (await server.call(member.id, 'matchContacts', { phone_hashes: phoneHashes })).matches;
}

function addContact(member: TestMember, contact: { phoneHash: string }) {
  return server.call(member.id, 'addContact', { phone_hash: contact.phoneHash });
}

function createContacts(memberAge = 30, contactAge = 30) {
  return Promise.all([
    createMemberWithPhone(server, { age: memberAge }),
    createMemberWithPhone(server, { age: contactAge }),
  ]);
}

const HIDDEN_CONTACT_CASES: Record<string, () => Promise<[TestMember, { phoneHash: string }]>> = {
  "a teen's number in an adult's book": () => createContacts(30, 15),
  "an adult's number in a teen's book": () => createContacts(15, 30),
  'the number of a teen who has turned 18 before the daily job': async () => {
    const contacts = await createContacts(15, 17);
    await server.clock.advance(200 * DAY_MS);
    return contacts;
  },
  "a suspended member's number": () =>
    Promise.all([createMember(server), createMemberWithPhone(server, { status: 'suspended' })]),
  "a blocked member's number": async () => {
    const [member, contact] = await createContacts();
    await createBlockDocument(server, member, contact);
    return [member, contact];
  },
  "a blocker's number": async () => {
    const [member, contact] = await createContacts();
    await createBlockDocument(server, contact, member);
    return [member, contact];
  },
  "the caller's own number": async () => {
    const member = await createMemberWithPhone(server);
    return [member, member];
  },
  'an unregistered number': async () => [
    await createMember(server),
    { phoneHash: generateHashes(1)[0] },
  ],
};

describe.each(Object.entries(HIDDEN_CONTACT_CASES))('%s', (_description, createCase) => {
  test('is not matched', async () => {
    const [member, contact] = await createCase();
    expect(await matchContacts(member, [contact.phoneHash])).toEqual([]);
  });

  test('cannot be added, and the error gives no reason', async () => {
    const [member, contact] = await createCase();
    await expect(addContact(member, contact)).rejects.toMatchObject({
      code: 'contact_unavailable',
    });
  });
});

describe('matchContacts', () => {
  test("finds a member's hash in a full request, and returns no private field", async () => {
    const [member, contact] = await createContacts();
    const phoneHashes = [...generateHashes(MAX_HASHES_PER_REQUEST - 1), contact.phoneHash];

    expect(await matchContacts(member, phoneHashes)).toEqual([
      { phone_hash: contact.phoneHash, user_id: contact.id, display_name: contact.display_name },
    ]);
  });

  test('stores no uploaded hash', async () => {
    const [phoneHash] = generateHashes(1);
    const member = await createMember(server);

    await matchContacts(member, [phoneHash]);

    const database = await serializeDatabase(server);
    expect(database).toContain(member.id);
    expect(database).not.toContain(phoneHash);
  });

  test('allows 10,000 hashes a day', async () => {
    const member = await createMember(server);
    await enforceRateLimit(server, `contactHashes:${member.id}`, CONTACT_HASH_LIMIT, 9_990);

    await expect(matchContacts(member, generateHashes(10))).resolves.toEqual([]);
    await expect(matchContacts(member, generateHashes(1))).rejects.toMatchObject({
      code: 'rate_limited',
    });
  });

  test.each([
    ['a plain number', ['+12025550142']],
    ['an oversized request', generateHashes(MAX_HASHES_PER_REQUEST + 1)],
  ])('refuses %s', async (_description, phoneHashes) => {
    const member = await createMember(server);
    await expect(matchContacts(member, phoneHashes)).rejects.toMatchObject({
      code: 'invalid_input',
    });
  });
});

describe('addContact', () => {
  test('twice opens one conversation, which awaits acceptance', async () => {
    const [member, contact] = await createContacts();

    await addContact(member, contact);
    await addContact(member, contact);

    const request = await readFriendship(server, member, contact);
    expect(await readConversationsOf(server, member)).toMatchObject([
      { id: request?.conversation_id, kind: 'human', accepted: false, closed_at: null },
    ]);
  });

  test('notifies the contact', async () => {
    const [member, contact] = await createContacts();
    await createDevice(server, contact.id);

    await addContact(member, contact);

    expect(server.pushSender.sent).toMatchObject([{ payload: { type: 'friend_request' } }]);
  });

  test('refuses a user id', async () => {
    const [member, contact] = await createContacts();
    const addition = server.call(member.id, 'addContact', { user_id: contact.id });
    await expect(addition).rejects.toMatchObject({ code: 'invalid_input' });
  });

  test('from both sides at once makes one accepted conversation', async () => {
    const [member, contact] = await createContacts();
    await Promise.all([addContact(member, contact), addContact(contact, member)]);
    expect(await readConversationsOf(server, member)).toMatchObject([{ accepted: true }]);
  });

  test('uses the open conversation of an earlier match', async () => {
    const [member, contact] = await createContacts();
    const { id } = await createConversation(server, member, contact);

    await addContact(member, contact);

    expect(await readConversationsOf(server, member)).toMatchObject([{ id }]);
  });

  test('moves to the conversation of a match that committed during the Add', async () => {
    const [member, contact] = await createContacts();
    const runTransaction = server.db.runTransaction.bind(server.db);
    jest.spyOn(server.db, 'runTransaction').mockImplementationOnce(async update => {
      const result = await runTransaction(update);
      await createConversation(server, member, contact);
      return result;
    });

    await addContact(member, contact);

    const request = await readFriendship(server, member, contact);
    const conversations = await readConversationsOf(server, member);
    expect(conversations.filter(({ closed_at }) => closed_at === null)).toMatchObject([
      { id: request?.conversation_id, intent: 'company' },
    ]);
  });

  test('has its conversation closed by a decline', async () => {
    const [member, contact] = await createContacts();
    await addContact(member, contact);

    await server.call(contact.id, 'declineFriendRequest', { user_id: member.id });

    expect(await readConversationsOf(server, member)).toMatchObject([
      { closed_at: expect.anything() },
    ]);
  });

  test('opens no conversation during the cooldown of a decline', async () => {
    const [member, contact] = await createContacts();
    await addContact(member, contact);
    await server.call(contact.id, 'declineFriendRequest', { user_id: member.id });

    await expect(addContact(member, contact)).rejects.toMatchObject({ code: 'friend_cooldown' });
    expect(await readConversationsOf(server, member)).toHaveLength(1);
  });
});
