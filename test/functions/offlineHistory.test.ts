import { createConversationListQuery } from '../../app/services/conversations/conversationQueries';
import { MESSAGE_PAGE_SIZE } from '../../app/services/messages/messageHistory';
import { createHistoryQuery } from '../../app/services/messages/messageQueries';
import { getStoredHistory } from '../../app/services/messages/storedHistory';
import { enqueueMessage } from '../../app/services/outbox/outboxActions';
import { closeConversation } from '../../functions/src/conversations/conversationStore';
import {
  createConversation,
  createMember,
  createMessage,
  deliverMessage,
} from '../support/factories';
import { NodeDevice, type RunningApp } from '../support/nodeDevice';
import { waitForCache, waitForEmptyOutbox, waitForQueryData } from '../support/nodeDeviceWaits';
import { setUpTestServer } from '../support/testServer';

const server = setUpTestServer();
let app: RunningApp;

afterEach(async () => {
  await app.session.stopSession();
  await app.killApp();
});

async function launchWithConversation() {
  const [member, partner] = await Promise.all([createMember(server), createMember(server)]);
  const conversation = await createConversation(server, member, partner);
  app = await new NodeDevice(server, member.id).launchApp();
  const { session } = app;

  async function sendAndLeaveBeforeAcknowledgement() {
    const historyQuery = createHistoryQuery(session, conversation);
    const leaveConversation = session.liveQueries.retainQuery(historyQuery);
    await waitForQueryData(session, historyQuery);
    const content = { type: 'text', body: 'Hello', correctsId: null } as const;
    const messageId = enqueueMessage(session, conversation.id, content);
    await waitForQueryData(
      session,
      historyQuery,
      ({ messages }) => messages.at(-1)?.id === messageId,
    );
    leaveConversation();
    return messageId;
  }

  const readHistory = () => getStoredHistory(session, conversation)!;
  const listStoredIds = () => readHistory().messages.map(({ id }) => id);
  return { conversation, partner, readHistory, listStoredIds, sendAndLeaveBeforeAcknowledgement };
}

test('a message sent just before leaving is in the offline copy once', async () => {
  const { conversation, partner, listStoredIds, sendAndLeaveBeforeAcknowledgement } =
    await launchWithConversation();
  const messageId = await sendAndLeaveBeforeAcknowledgement();
  await waitForEmptyOutbox(app.session);

  const reply = await deliverMessage(server, conversation.id, partner.id);
  app.session.liveQueries.retainQuery(createConversationListQuery(app.session, 1));
  await server.clock.advanceUntilSettled(
    waitForCache(app.session, () => listStoredIds().includes(reply.id)),
  );

  expect(listStoredIds()).toEqual([messageId, reply.id]);
});

test('a refused message is not in the offline copy', async () => {
  const { conversation, listStoredIds, sendAndLeaveBeforeAcknowledgement } =
    await launchWithConversation();
  await closeConversation(server, conversation.id);

  await sendAndLeaveBeforeAcknowledgement();

  expect(listStoredIds()).toEqual([]);
});

test('an unacknowledged message does not make a long offline copy look complete', async () => {
  const { conversation, partner, readHistory, sendAndLeaveBeforeAcknowledgement } =
    await launchWithConversation();
  await Promise.all(
    Array.from({ length: MESSAGE_PAGE_SIZE }, () =>
      createMessage(server, conversation.id, partner.id),
    ),
  );

  await sendAndLeaveBeforeAcknowledgement();

  expect(readHistory().hasOlder).toBe(true);
});
