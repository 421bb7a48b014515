import { CONNECTION_TIMEOUT_MS } from '../../app/services/calls/callMachine';
import { getSignalsPath } from '../../domain/documents/call';
import {
  test as callTest,
  connectCall,
  expectConnected,
  expectReleased,
  getCallScreen,
  getSystemButton,
  ringCallee,
  type Friends,
} from '../e2e/steps/call';
import { expectAudio, readCallStats } from '../e2e/steps/callAudio';
import type { Backend } from '../e2e/support/backend';
import { expect } from '../e2e/support/fixtures';
import { readStoredCalls } from '../support/calls/callFixtures';
import { startTurnServer } from './turnServer';

interface Relay {
  startRelay(secret?: string): Promise<void>;
  stopRelay(): Promise<void>;
}

const test = callTest.extend<{ relay: Relay }>({
  async relay({}, provide, testInfo) {
    const relay: Relay = {
      stopRelay: async () => {},
      async startRelay(secret) {
        relay.stopRelay = await startTurnServer(testInfo.outputDir, secret);
      },
    };
    await provide(relay);
    await relay.stopRelay();
  },
});

test.use({ memberOverrides: { age: 15 } });

/** Returns the distinct types of the candidates that the two phones have sent each other. */
async function readSignalledCandidateTypes(server: Backend, { conversation }: Friends) {
  const [call] = await readStoredCalls(server, conversation);
  const { docs } = await server.db.collection(getSignalsPath(call.id)).get();
  const payloads = docs.map(signal => signal.data().payload).join('\n');
  return [...new Set(payloads.match(/(?<= typ )\w+/g))];
}

test("a teens' call carries audio through the relay, and signals no other candidate", async ({
  server,
  relay,
  friends,
}) => {
  const { callerPhone, calleePhone } = friends;
  await relay.startRelay();

  await connectCall(friends);

  await expectAudio(callerPhone, calleePhone);
  expect((await readCallStats(callerPhone)).localCandidateType).toBe('relay');
  expect((await readCallStats(calleePhone)).localCandidateType).toBe('relay');
  expect(await readSignalledCandidateTypes(server, friends)).toEqual(['relay']);
});

test('a call survives a restart of the relay', async ({ relay, friends }) => {
  const { callerPhone, calleePhone } = friends;
  await relay.startRelay();
  await connectCall(friends);

  await relay.stopRelay();
  await expect(getCallScreen(callerPhone)).toContainText('Reconnecting');
  await relay.startRelay();

  await expectConnected(callerPhone, calleePhone);
  await expectAudio(callerPhone, calleePhone);
});

test("if the relay refuses the credentials, a teens' call fails and never goes direct", async ({
  server,
  relay,
  friends,
}) => {
  const { callerPhone, calleePhone } = friends;
  await relay.startRelay('another-secret');
  await ringCallee(friends);

  await getSystemButton(calleePhone, 'Answer').click();
  for (const { page } of [callerPhone, calleePhone]) {
    await page.waitForFunction(
      () => window.recordedMedia.connections[0]?.iceGatheringState === 'complete',
    );
  }
  expect(await readSignalledCandidateTypes(server, friends)).toEqual([]);
  // If the callee's timeout fired first, the caller would see an ordinary hang-up.
  await callerPhone.advanceClock(CONNECTION_TIMEOUT_MS);

  await expect(getCallScreen(callerPhone)).toContainText("The call couldn't connect");
  await expectReleased(callerPhone, calleePhone);
});
