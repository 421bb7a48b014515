import type { CallPush } from '../../../domain/push';

jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));
jest.mock('react-native-webrtc', () => ({
  RTCAudioSession: { audioSessionDidActivate: jest.fn(), audioSessionDidDeactivate: jest.fn() },
}));

const CALL_ID = '0b6f1c1e-5a54-4c0f-9d6b-2f1a7c3e8d90';
const NATIVE_CALL = { callUUID: CALL_ID.toUpperCase() };
const PUSH: CallPush = {
  type: 'call_started',
  call_id: CALL_ID,
  recipient_id: 'callee',
  conversation_id: 'conversation',
  display_name: '911',
};
const DISPLAYED_BY_PUSH = { ...NATIVE_CALL, errorCode: '', fromPushKit: '1', payload: PUSH };

/** Loads the adapter over CallKeep's real JavaScript. Only the native module is replaced. */
function setUpCallScreen(platform: 'android' | 'ios', version = 35) {
  jest.resetModules();
  const { AppRegistry, DeviceEventEmitter, NativeModules, Platform } = require('react-native');
  Object.defineProperties(Platform, { OS: { value: platform }, Version: { value: version } });
  const nativeModule: Record<string, jest.Mock> = new Proxy(
    {},
    { get: (methods: Record<string, jest.Mock>, name: string) => (methods[name] ??= jest.fn()) },
  );
  NativeModules.RNCallKeep = nativeModule;
  const registerTask = jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation();

  const {
    createSystemCallScreen,
  }: typeof import('./createSystemCallScreen') = require('./createSystemCallScreen');
  const screen = createSystemCallScreen();
  const listener = jest.fn();
  screen.startListening(listener, { channelName: 'Calls', title: 'Call in progress' });
  return {
    screen,
    nativeModule,
    getEvents: () => listener.mock.calls.map(([event]) => event),
    emitEvent: (name: string, data?: unknown) => DeviceEventEmitter.emit(`RNCallKeep${name}`, data),
    runHeadlessTask: (): Promise<void> =>
      (registerTask as jest.Mock).mock.lastCall[1]()(NATIVE_CALL),
  };
}

afterEach(() => jest.useRealTimers());

describe.each(['android', 'ios'] as const)('on %s', platform => {
  test.each([
    ['DidPerformSetMutedCallAction', { muted: true }, { isMuted: true }],
    ['DidToggleHoldAction', { hold: true }, { isOnHold: true }],
    ['DidChangeAudioRoute', { output: 'SPEAKER' }, { isSpeakerOn: true }],
    ['DidChangeAudioRoute', { output: 'Speaker' }, { isSpeakerOn: true }],
    ['DidChangeAudioRoute', { output: 'BluetoothHFP' }, { isSpeakerOn: false }],
  ])('%s with %j reports %j', (name, data, controls) => {
    const { screen, emitEvent, getEvents } = setUpCallScreen(platform);
    screen.reportJoinedCall(CALL_ID, 'Ada');

    emitEvent(name, { ...NATIVE_CALL, ...data });

    expect(getEvents()).toEqual([{ type: 'controls_changed', callId: CALL_ID, controls }]);
  });

  test("a hang-up on the system's screen is reported with a lower-case id", () => {
    const { emitEvent, getEvents } = setUpCallScreen(platform);

    emitEvent('PerformEndCallAction', NATIVE_CALL);

    expect(getEvents()).toEqual([{ type: 'ended', callId: CALL_ID }]);
  });

  test('joining a ringing call answers it', () => {
    const { screen, nativeModule } = setUpCallScreen(platform);
    screen.reportIncomingCall(PUSH);

    screen.reportJoinedCall(CALL_ID, 'Ada');

    expect(nativeModule.answerIncomingCall).toHaveBeenCalledWith(CALL_ID);
    expect(nativeModule.startCall).not.toHaveBeenCalled();
  });

  test('a call that the system answered is not answered again', () => {
    const { screen, nativeModule, emitEvent } = setUpCallScreen(platform);
    screen.reportIncomingCall(PUSH);
    emitEvent('PerformAnswerCallAction', NATIVE_CALL);

    screen.reportJoinedCall(CALL_ID, 'Ada');

    expect(nativeModule.answerIncomingCall).not.toHaveBeenCalled();
  });

  test("a missed call ends with the platform's code for it", () => {
    const { screen, nativeModule } = setUpCallScreen(platform);
    screen.reportIncomingCall(PUSH);

    screen.reportEndedCall(CALL_ID, 'missed');

    const expectedCode = { android: 6, ios: 3 }[platform];
    expect(nativeModule.reportEndCallWithUUID).toHaveBeenCalledWith(CALL_ID, expectedCode);
  });

  test.each([
    [true, 'Speaker'],
    [false, 'Phone'],
  ])('setSpeakerOn(%s) selects the route "%s"', async (isSpeakerOn, expectedRoute) => {
    const { screen, nativeModule } = setUpCallScreen(platform);

    await screen.setSpeakerOn(CALL_ID, isSpeakerOn);

    expect(nativeModule.setAudioRoute).toHaveBeenCalledWith(CALL_ID, expectedRoute);
  });
});

describe('CallKit', () => {
  test('the events of a cold start are replayed in order, then cleared', () => {
    const { nativeModule, emitEvent, getEvents } = setUpCallScreen('ios');

    emitEvent('DidLoadWithEvents', [
      { name: 'RNCallKeepDidDisplayIncomingCall', data: DISPLAYED_BY_PUSH },
      { name: 'RNCallKeepPerformAnswerCallAction', data: NATIVE_CALL },
      { name: 'RNCallKeepDidActivateAudioSession' },
    ]);

    expect(getEvents()).toEqual([
      { type: 'displayed', push: PUSH },
      { type: 'answered', callId: CALL_ID },
    ]);
    const { RTCAudioSession } = require('react-native-webrtc');
    expect(RTCAudioSession.audioSessionDidActivate).toHaveBeenCalled();
    expect(nativeModule.clearInitialEvents).toHaveBeenCalled();
  });

  test('a call that PushKit displayed is not displayed again', () => {
    const { screen, nativeModule, emitEvent } = setUpCallScreen('ios');
    emitEvent('DidDisplayIncomingCall', DISPLAYED_BY_PUSH);

    screen.reportIncomingCall(PUSH);

    expect(nativeModule.displayIncomingCall).not.toHaveBeenCalled();
  });

  test.each([{ payload: '' }, { errorCode: 'CallUUIDAlreadyExists' }])(
    'a display event with %j is ignored',
    fields => {
      const { emitEvent, getEvents } = setUpCallScreen('ios');

      emitEvent('DidDisplayIncomingCall', { ...DISPLAYED_BY_PUSH, ...fields });

      expect(getEvents()).toEqual([]);
    },
  );

  test('a call silenced by Do Not Disturb joins CallKit as an outgoing call', () => {
    const { screen, nativeModule, emitEvent } = setUpCallScreen('ios');
    screen.reportIncomingCall(PUSH);
    emitEvent('DidDisplayIncomingCall', { ...NATIVE_CALL, errorCode: 'FilteredByDoNotDisturb' });

    screen.reportJoinedCall(CALL_ID, 'Ada');
    screen.reportConnectedCall(CALL_ID);

    expect(nativeModule.startCall).toHaveBeenCalledWith(CALL_ID, 'Ada', 'Ada', 'generic', false);
    expect(nativeModule.reportConnectedOutgoingCallWithUUID).toHaveBeenCalledWith(CALL_ID);
  });

  test.each(['DidReceiveStartCallAction', 'DidDisplayIncomingCall'])(
    '%s for a call that has already ended dismisses it',
    name => {
      const { nativeModule, emitEvent } = setUpCallScreen('ios');

      emitEvent(name, NATIVE_CALL);

      expect(nativeModule.reportEndCallWithUUID).toHaveBeenCalledWith(NATIVE_CALL.callUUID, 2);
    },
  );

  test('a provider reset ends the call', () => {
    const { screen, emitEvent, getEvents } = setUpCallScreen('ios');
    screen.reportJoinedCall(CALL_ID, 'Ada');

    emitEvent('ProviderReset');

    expect(getEvents()).toEqual([{ type: 'ended', callId: CALL_ID }]);
  });
});

describe('Telecom', () => {
  test('start-up registers a managed account without prompting', () => {
    const { nativeModule } = setUpCallScreen('android');

    expect(nativeModule.registerPhoneAccount.mock.lastCall).toMatchObject([
      { selfManaged: false, foregroundService: { notificationTitle: 'Call in progress' } },
    ]);
    expect(nativeModule.registerEvents).toHaveBeenCalled();
    expect(nativeModule.checkPhoneAccountPermission).not.toHaveBeenCalled();
  });

  test('a display name is never dialled as a number', () => {
    const { screen, nativeModule } = setUpCallScreen('android');

    screen.reportJoinedCall(CALL_ID, '911');

    expect(nativeModule.startCall).toHaveBeenCalledWith(CALL_ID, 'Porchlight', '911', false);
  });

  test('the headless task lasts until the call has ended', async () => {
    jest.useFakeTimers();
    const { screen, runHeadlessTask } = setUpCallScreen('android');
    screen.reportIncomingCall(PUSH);
    const onResolved = jest.fn();
    void runHeadlessTask().then(onResolved);

    await jest.advanceTimersByTimeAsync(120_000);
    expect(onResolved).not.toHaveBeenCalled();

    screen.reportEndedCall(CALL_ID, 'ended');
    await jest.advanceTimersByTimeAsync(11_000);
    expect(onResolved).toHaveBeenCalled();
  });

  test('a connection created after its call ended is disconnected', async () => {
    const { nativeModule, runHeadlessTask } = setUpCallScreen('android');

    await runHeadlessTask();

    expect(nativeModule.reportEndCallWithUUID).toHaveBeenCalledWith(NATIVE_CALL.callUUID, 2);
  });

  test.each([
    [29, 'android.permission.READ_PHONE_STATE'],
    [30, 'android.permission.READ_PHONE_NUMBERS'],
  ])('set-up on API %i requests %s, then opens the accounts', async (version, permission) => {
    const { screen, nativeModule } = setUpCallScreen('android', version);

    await screen.openSetup();

    const { requestMultiple } = require('react-native-permissions');
    expect(requestMultiple).toHaveBeenCalledWith(['android.permission.CALL_PHONE', permission]);
    expect(nativeModule.openPhoneAccounts).toHaveBeenCalled();
  });

  test("set-up opens the app's settings if the permission is blocked", async () => {
    const { screen, nativeModule } = setUpCallScreen('android');
    const { requestMultiple, openSettings } = require('react-native-permissions');
    requestMultiple.mockResolvedValue({ 'android.permission.CALL_PHONE': 'blocked' });

    await screen.openSetup();

    expect(openSettings).toHaveBeenCalled();
    expect(nativeModule.openPhoneAccounts).not.toHaveBeenCalled();
  });
});
