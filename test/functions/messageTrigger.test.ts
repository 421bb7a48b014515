import { Timestamp } from 'firebase-admin/firestore';
import { DEFAULT_PREFERENCES } from '../../domain/documents/user';
import { handleMessageCreated } from '../../functions/src/conversations/handleMessageCreated';
import { handleDeviceWritten } from '../../functions/src/push/handleDeviceWritten';
import {
  createConversation,
  createDevice,
  createMember,
  createMessage,
  deliverMessage,
} from '../support/factories';
import { setUpTestServer } from '../support/testServer';

const server = setUpTestServer();

async function createChat(recipientOverrides = {}) {
  const [sender, recipient] = await Promise.all([
    createMember(server),
    createMember(server, recipientOverrides),
  ]);
  const { id } = await createConversation(server, sender, recipient);
  const device = await createDevice(server, recipient.id);
  return { id, sender, recipient, device, conversationRef: server.db.doc(`conversations/${id}`) };
}

const runTrigger = message => handleMessageCreated(server, message.id, message);
const hasDevice = async ({ id }) => (await server.db.doc(`devices/${id}`).get()).exists;

test('a push names its recipient and the sender, and carries no text', async () => {
  const { id, sender, recipient } = await createChat();

  await deliverMessage(server, id, sender.id, { body: 'A secret' });

  expect(server.pushSender.sent.map(({ payload }) => payload)).toEqual([
    {
      type: 'message',
      recipient_id: recipient.id,
      conversation_id: id,
      display_name: sender.display_name,
    },
  ]);
});

test('a repeated trigger counts and pushes the message once', async () => {
  const { id, sender, conversationRef } = await createChat();
  const message = await createMessage(server, id, sender.id);

  await Promise.all([runTrigger(message), runTrigger(message)]);
  await runTrigger(message);

  expect((await conversationRef.get()).get('recent_messages')).toHaveLength(1);
  expect(server.pushSender.sent).toHaveLength(1);
});

test('a late trigger does not replace a newer preview', async () => {
  const { id, sender, conversationRef } = await createChat();
  const older = await createMessage(server, id, sender.id, { body: 'older' });
  await deliverMessage(server, id, sender.id, { body: 'newer' });

  await runTrigger(older);

  expect((await conversationRef.get()).get('last_message.body')).toBe('newer');
});

test('a late trigger does not restore the text of a removed message', async () => {
  const { id, sender, conversationRef } = await createChat();
  const message = await createMessage(server, id, sender.id, { body: 'abuse' });
  await conversationRef.collection('messages').doc(message.id).update({ body: '', deleted: true });
  await conversationRef.update({ history_revision: 1 });

  await runTrigger(message);

  expect((await conversationRef.get()).get('last_message')).toMatchObject({
    body: '',
    deleted: true,
  });
});

test('no push is sent while message notifications are off', async () => {
  const { id, sender } = await createChat({
    preferences: { ...DEFAULT_PREFERENCES, notify_messages: false },
  });

  await deliverMessage(server, id, sender.id);

  expect(server.pushSender.sent).toEqual([]);
});

test('a device whose token the push service rejects is deleted', async () => {
  const { id, sender, device } = await createChat();
  server.pushSender.invalidTokens.add(device.push_token);

  await deliverMessage(server, id, sender.id);

  expect(await hasDevice(device)).toBe(false);
});

test.each(['older', 'newer'])(
  'the trigger of the %s registration leaves a token with its newest account',
  async triggeringName => {
    const older = await createDevice(server, 'first-user', {
      updated_at: Timestamp.fromMillis(1000),
    });
    const newer = await createDevice(server, 'second-user', { push_token: older.push_token });

    await handleDeviceWritten(server, { older, newer }[triggeringName].id);

    expect([await hasDevice(older), await hasDevice(newer)]).toEqual([false, true]);
  },
);

test('an outsider cannot end a conversation', async () => {
  const [{ id }, outsider] = await Promise.all([createChat(), createMember(server)]);

  await expect(
    server.call(outsider.id, 'endConversation', { conversation_id: id }),
  ).rejects.toMatchObject({ code: 'not_found' });
});
