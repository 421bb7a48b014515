import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  serverTimestamp,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore';
import { MESSAGE_DEFAULTS } from '../../domain/documents/message';
import { createMemberWithPhone, readConversationsOf } from '../fixtures/friends';
import {
  createConversation,
  createFriendship,
  createMember,
  type TestMember,
} from '../support/factories';
import { setUpTestServer } from '../support/testServer';

const server = setUpTestServer();
const PERMISSION_DENIED = { code: 'permission-denied' };

describe('a friendship', () => {
  async function createRequest() {
    const [member, partner] = await Promise.all([createMember(server), createMember(server)]);
    const conversation = await createConversation(server, member, partner);
    const { id, ...fields } = await createFriendship(server, conversation, { state: 'pending' });
    return { member, fields, reference: doc(server.connectClient(member.id), 'friendships', id) };
  }

  function listFriendships(reader: TestMember, owner: TestMember) {
    const friendships = collection(server.connectClient(reader.id), 'friendships');
    return getDocs(query(friendships, where('member_ids', 'array-contains', owner.id)));
  }

  test('can be listed by its member', async () => {
    const { member } = await createRequest();
    expect((await listFriendships(member, member)).size).toBe(1);
  });

  test.each(['member', 'moderator'] as const)('cannot be listed by another %s', async role => {
    const { member } = await createRequest();
    const outsider = await createMember(server, { role });
    await expect(listFriendships(outsider, member)).rejects.toMatchObject(PERMISSION_DENIED);
  });

  test.each([{ state: 'accepted' }, { streak_count: 100 }, { 'day_flags.a': '2027-01-08' }])(
    'cannot be given %j by its member',
    async changes => {
      const { reference } = await createRequest();
      await expect(updateDoc(reference, changes)).rejects.toMatchObject(PERMISSION_DENIED);
    },
  );

  test('cannot be deleted by its member', async () => {
    const { reference } = await createRequest();
    await expect(deleteDoc(reference)).rejects.toMatchObject(PERMISSION_DENIED);
  });

  test('cannot be created by its member', async () => {
    const { fields, reference } = await createRequest();
    await server.db.doc(reference.path).delete();
    await expect(setDoc(reference, fields)).rejects.toMatchObject(PERMISSION_DENIED);
  });
});

describe('a phone hash', () => {
  test('cannot be read, even by its owner', async () => {
    const member = await createMemberWithPhone(server);
    const reference = doc(server.connectClient(member.id), 'contact_matches', member.phoneHash);
    await expect(getDoc(reference)).rejects.toMatchObject(PERMISSION_DENIED);
  });

  test('cannot be claimed by a direct write', async () => {
    const member = await createMember(server);
    const fields = { phone_hash: 'a'.repeat(64), user_id: member.id };
    const reference = doc(server.connectClient(member.id), 'contact_matches', fields.phone_hash);
    await expect(setDoc(reference, fields)).rejects.toMatchObject(PERMISSION_DENIED);
  });
});

describe.each(['requester', 'recipient'] as const)('after an Add from contacts, the %s', role => {
  async function addContact() {
    const [requester, recipient] = await Promise.all([
      createMember(server),
      createMemberWithPhone(server),
    ]);
    await server.call(requester.id, 'addContact', { phone_hash: recipient.phoneHash });
    return { requester, recipient };
  }

  async function sendText(sender: TestMember) {
    const [{ id }] = await readConversationsOf(server, sender);
    await setDoc(doc(server.connectClient(sender.id), `conversations/${id}/messages/first`), {
      ...MESSAGE_DEFAULTS,
      conversation_id: id,
      sender_id: sender.id,
      type: 'text',
      body: 'Hello',
      created_at: serverTimestamp(),
    });
  }

  test('cannot write before the acceptance', async () => {
    const members = await addContact();
    await expect(sendText(members[role])).rejects.toMatchObject(PERMISSION_DENIED);
  });

  test('can write after the acceptance', async () => {
    const members = await addContact();
    await server.call(members.recipient.id, 'acceptFriendRequest', {
      user_id: members.requester.id,
    });
    await expect(sendText(members[role])).resolves.toBeUndefined();
  });
});
