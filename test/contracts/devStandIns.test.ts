import { createStore, observeField, type Store } from '../../dev/browser/device/store';
import { startStandInServer } from '../../dev/server/startStandInServer';
import { createDiskMediaStorage } from '../../dev/standIns/diskMediaStorage';
import { fixedTextGuide } from '../../dev/standIns/fixedTextGuide';
import { createHttpMediaStore } from '../../dev/standIns/httpMediaStore';
import { createInboxSmsSender, fetchInbox } from '../../dev/standIns/inbox';
import { createRelayPushGateway, createRelayPushSender } from '../../dev/standIns/relayPush';
import { createSharedClock } from '../../dev/standIns/sharedClock';
import { setUpTempDirectory } from '../support/tempDirectory';
import { describeGuideContract } from './guideContract';
import { describeMediaStorageContract } from './mediaStorageContract';
import { describeMediaStoreContract } from './mediaStoreContract';
import { buildPayload, collectPushes, describePushContract, registerGateway } from './pushContract';
import { describeSmsContract } from './smsContract';

const dataDirectory = setUpTempDirectory();
let server: Awaited<ReturnType<typeof startStandInServer>>;
let network: Store<{ isOnline: boolean }>;

beforeAll(async () => {
  server = await startStandInServer(dataDirectory, 0);
});
beforeEach(() => {
  network = createStore({ isOnline: true });
});
// Going offline ends the gateways' polling.
afterEach(() => network.updateState({ isOnline: false }));
afterAll(() => server.close());

function createGateway(storedItems = new Map<string, string>()) {
  const storage = {
    getItem: async (key: string) => storedItems.get(key) ?? null,
    async setItem(key: string, value: string) {
      storedItems.set(key, value);
    },
  };
  return createRelayPushGateway(server.origin, storage, {
    subscribe: listener => observeField(network, 'isOnline', listener),
  });
}

function createMediaSubject() {
  return {
    storage: createDiskMediaStorage(dataDirectory, server.origin),
    createMediaStore: createHttpMediaStore,
    clock: createSharedClock(dataDirectory),
  };
}

describeMediaStorageContract('on disk', createMediaSubject);
describeMediaStoreContract('over HTTP', createMediaSubject);
describeGuideContract('fixed text', () => fixedTextGuide);

describeSmsContract('inbox', () => ({
  sender: createInboxSmsSender(server.origin),
  phoneNumber: '+12025550100',
  readTexts: async () => (await fetchInbox(server.origin)).map(({ text }) => text),
}));

describePushContract('relay', () => ({
  sender: createRelayPushSender(server.origin),
  gateway: createGateway(),
  unknownToken: 'unknown',
}));

describe('the push relay', () => {
  test('holds pushes while the device is offline, and delivers them in order afterwards', async () => {
    const gateway = createGateway();
    const target = await registerGateway(gateway);
    const payloads = [buildPayload(), buildPayload()];
    network.updateState({ isOnline: false });
    for (const payload of payloads) {
      await createRelayPushSender(server.origin).sendPush(target, payload);
    }

    const pushes = collectPushes(gateway, payloads[1]);
    network.updateState({ isOnline: true });

    expect(await pushes).toEqual(payloads);
  });

  test('delivers to a restarted app that has not registered again', async () => {
    const storedItems = new Map<string, string>();
    const target = await registerGateway(createGateway(storedItems));
    network.updateState({ isOnline: false });
    network = createStore({ isOnline: true });
    const payload = buildPayload();

    const pushes = collectPushes(createGateway(storedItems), payload);
    await createRelayPushSender(server.origin).sendPush(target, payload);

    expect(await pushes).toEqual([payload]);
  });
});
