import fs from 'node:fs';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { enqueueMessage } from '../../app/services/outbox/outboxActions';
import { createPair } from '../support/factories';
import { NodeDevice } from '../support/nodeDevice';
import { waitForEmptyOutbox } from '../support/nodeDeviceWaits';
import { setUpTestServer } from '../support/testServer';

const server = setUpTestServer();
const RULES = fs.readFileSync('firestore.rules', 'utf8');

const loadRules = rules =>
  initializeTestEnvironment({ projectId: server.projectId, firestore: { rules } });

test('a denial that neither the account nor the conversation explains is retried', async () => {
  const { member, conversation } = await createPair(server);
  await loadRules(RULES.replace('&& isValidMessage(request.resource.data)', '&& false'));
  const { session, killApp } = await new NodeDevice(server, member.id).launchApp();
  const id = enqueueMessage(session, conversation.id, {
    type: 'text',
    body: 'Hello',
    correctsId: null,
  });
  await server.clock.waitForTimer();

  await loadRules(RULES);
  await server.clock.advanceUntilSettled(waitForEmptyOutbox(session));

  expect(
    (await server.db.doc(`conversations/${conversation.id}/messages/${id}`).get()).exists,
  ).toBe(true);
  await session.stopSession();
  await killApp();
});
