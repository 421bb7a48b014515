import { AppState, DeviceEventEmitter, Platform, type AppStateStatus } from 'react-native';
import { appLifecycle } from './appLifecycle';

function subscribeToLifecycle(platform: 'android' | 'ios', initialState: AppStateStatus) {
  jest.replaceProperty(Platform, 'OS', platform);
  AppState.currentState = initialState;
  const reportedStates: boolean[] = [];
  const unsubscribe = appLifecycle.subscribe(isForeground => reportedStates.push(isForeground));
  const [, emitAppState] = (AppState.addEventListener as jest.Mock).mock.lastCall;
  return { reportedStates, emitAppState, unsubscribe };
}

test('reports a headless start as background, synchronously', () => {
  expect(subscribeToLifecycle('android', 'background').reportedStates).toEqual([false]);
});

test.each([
  ['ios', 'inactive'],
  ['android', 'background'],
] as const)('on %s, a system dialog ("%s") counts as foreground', (platform, dialogState) => {
  const { reportedStates, emitAppState } = subscribeToLifecycle(platform, 'active');
  emitAppState(dialogState);
  emitAppState('active');
  expect(reportedStates).toEqual([true]);
});

test('on iOS, reports leaving and returning', () => {
  const { reportedStates, emitAppState } = subscribeToLifecycle('ios', 'active');
  emitAppState('background');
  emitAppState('active');
  expect(reportedStates).toEqual([true, false, true]);
});

test('on Android, reports leaving when the activity stops', () => {
  const { reportedStates, emitAppState } = subscribeToLifecycle('android', 'active');
  emitAppState('background');
  DeviceEventEmitter.emit('activityStopped');
  expect(reportedStates).toEqual([true, false]);
});

test('reports nothing after unsubscribe', () => {
  const { reportedStates, unsubscribe } = subscribeToLifecycle('android', 'active');
  unsubscribe();
  DeviceEventEmitter.emit('activityStopped');
  expect(reportedStates).toEqual([true]);
});
