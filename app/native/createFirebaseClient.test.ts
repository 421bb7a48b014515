import { deleteApp, getApp } from 'firebase/app';
import { terminate } from 'firebase/firestore';
import { httpsCallable } from 'firebase/functions';
import { createFirebaseClient } from './createFirebaseClient';

const mockStorage = { getItem: jest.fn(), setItem: jest.fn(), removeItem: jest.fn() };
jest.mock('@react-native-async-storage/async-storage', () => ({
  createAsyncStorage: () => mockStorage,
}));

globalThis.URL = jest.requireActual('react-native/Libraries/Blob/URL').URL;
const fetchSpy = jest.spyOn(globalThis, 'fetch');

function createClient() {
  return createFirebaseClient({ apiKey: 'key', projectId: 'demo-porchlight' });
}

beforeEach(() => {
  mockStorage.getItem.mockResolvedValue(null);
  fetchSpy.mockRejectedValue(new TypeError('Network request failed'));
});
afterEach(() => deleteApp(getApp()));

test("addresses the deployed function despite React Native's URL class", async () => {
  fetchSpy.mockResolvedValue(Response.json({ result: null }));
  await httpsCallable(createClient().functions, 'api')();
  expect(fetchSpy.mock.lastCall?.[0]).toBe(
    'https://us-central1-demo-porchlight.cloudfunctions.net/api',
  );
});

test('reads the persisted session from AsyncStorage', async () => {
  await createClient().auth.authStateReady();
  expect(mockStorage.getItem).toHaveBeenCalledWith('firebase:authUser:key:[DEFAULT]');
});

test('createFirestore returns a new instance after terminate', async () => {
  const client = createClient();
  const terminatedInstance = client.createFirestore();
  await terminate(terminatedInstance);
  expect(client.createFirestore()).not.toBe(terminatedInstance);
});
