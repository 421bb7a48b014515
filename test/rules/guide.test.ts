import { deleteDoc, doc, getDoc, serverTimestamp, setDoc, updateDoc } from 'firebase/firestore';
import { MESSAGE_DEFAULTS } from '../../domain/documents/message';
import { createGuideChat } from '../fixtures/guideChat';
import { createMember } from '../support/factories';
import { setUpTestServer } from '../support/testServer';

const server = setUpTestServer();
const PERMISSION_DENIED = { code: 'permission-denied' };
let chat: Awaited<ReturnType<typeof createGuideChat>>;

beforeAll(async () => {
  chat = await createGuideChat(server);
  await chat.sendMessage('hi', 'first');
});

describe.each([
  { name: 'the daily count', getPath: () => chat.usageRef.path, changes: { message_counts: {} } },
  {
    name: 'the AI conversation',
    getPath: () => `conversations/${chat.conversationId}`,
    changes: { kind: 'human' },
  },
  {
    name: 'an AI reply',
    getPath: () => `conversations/${chat.conversationId}/messages/first_answer`,
    changes: { body: 'Forged' },
  },
])('$name', ({ getPath, changes }) => {
  const getRefAs = (userId: string) => doc(server.connectClient(userId), getPath());

  test('can be read by its owner', async () => {
    expect((await getDoc(getRefAs(chat.member.id))).exists()).toBe(true);
  });

  test.each(['member', 'moderator'] as const)('cannot be read by another %s', async role => {
    const other = await createMember(server, { role });
    await expect(getDoc(getRefAs(other.id))).rejects.toMatchObject(PERMISSION_DENIED);
  });

  test('cannot be updated by its owner', async () => {
    await expect(updateDoc(getRefAs(chat.member.id), changes)).rejects.toMatchObject(
      PERMISSION_DENIED,
    );
  });

  test('cannot be deleted by its owner', async () => {
    await expect(deleteDoc(getRefAs(chat.member.id))).rejects.toMatchObject(PERMISSION_DENIED);
  });
});

test.each(['member', 'guide'])('the owner cannot write a message as the %s', async author => {
  const messageRef = doc(
    server.connectClient(chat.member.id),
    `conversations/${chat.conversationId}/messages/forged`,
  );
  const write = setDoc(messageRef, {
    ...MESSAGE_DEFAULTS,
    conversation_id: chat.conversationId,
    sender_id: author === 'member' ? chat.member.id : null,
    type: 'text',
    body: 'Unscreened text',
    created_at: serverTimestamp(),
  });
  await expect(write).rejects.toMatchObject(PERMISSION_DENIED);
});
