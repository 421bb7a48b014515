import { setImmediate } from 'node:timers/promises';
import { DeviceEventEmitter, NativeModules } from 'react-native';
import { createFakeLifecycle } from '../../test/native/fakeLifecycle';
import { createNetworkMonitor } from './createNetworkMonitor';

// Runs NetInfo's own JavaScript on a fake native module.
jest.mock('@react-native-community/netinfo', () => {
  require('react-native').NativeModules.RNCNetInfo = {
    configure() {},
    addListener() {},
    removeListeners() {},
    getCurrentState: jest.fn(),
  };
  return jest.requireActual('@react-native-community/netinfo');
});

const fetchSpy = jest.spyOn(globalThis, 'fetch').mockRejectedValue(new Error('Unexpected fetch'));

function setNativeState(isConnected: boolean | null) {
  NativeModules.RNCNetInfo.getCurrentState.mockResolvedValue({ isConnected });
}

function emitNativeState(state: { type: string; isConnected: boolean }) {
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', state);
}

async function subscribeToNetwork(isConnected: boolean | null) {
  setNativeState(isConnected);
  const lifecycle = createFakeLifecycle();
  const monitor = createNetworkMonitor(lifecycle);
  const reportedStates: boolean[] = [];
  monitor.subscribe(isOnline => reportedStates.push(isOnline));
  await setImmediate();
  return { lifecycle, monitor, reportedStates };
}

test('reports nothing while the state is unknown', async () => {
  expect((await subscribeToNetwork(null)).reportedStates).toEqual([]);
});

test('reports only changes of connectivity', async () => {
  const { reportedStates } = await subscribeToNetwork(true);
  emitNativeState({ type: 'cellular', isConnected: true });
  emitNativeState({ type: 'none', isConnected: false });
  expect(reportedStates).toEqual([true, false]);
});

test('reports the known state to a later subscriber', async () => {
  const { monitor } = await subscribeToNetwork(false);
  const listener = jest.fn();
  monitor.subscribe(listener);
  expect(listener.mock.calls).toEqual([[false]]);
});

test('reports a change that happened while the app was suspended', async () => {
  const { lifecycle, reportedStates } = await subscribeToNetwork(false);
  setNativeState(true);
  lifecycle.setForeground(true);
  await setImmediate();
  expect(reportedStates).toEqual([false, true]);
});

test('sends no reachability request', async () => {
  await subscribeToNetwork(true);
  expect(fetchSpy).not.toHaveBeenCalled();
});
