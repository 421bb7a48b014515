import { updateDevice } from '../../app/redux/slices/deviceSlice';
import { CONNECTION_TIMEOUT_MS } from '../../app/services/calls/callMachine';
import { RING_TIMEOUT_MS } from '../../domain/documents/call';
import { OperationError } from '../../domain/errors';
import { endCallsOfUser } from '../../functions/src/calls/endCalls';
import { getUsers } from '../../functions/src/core/collections';
import {
  createConnectedDevices,
  createDevicePair,
  createRingingDevices,
  stopCallDevices,
} from '../support/calls/callDevice';
import {
  createActiveCall,
  createCaller,
  hasCallLock,
  readCallMessages,
} from '../support/calls/callFixtures';
import { setUpTestServer } from '../support/testServer';

const server = setUpTestServer();
afterEach(stopCallDevices);

type Devices = Awaited<ReturnType<typeof createRingingDevices>>;

const NOTHING_HELD = {
  microphoneCount: 0,
  connectionCount: 0,
  systemCallCount: 0,
  isAudioReserved: false,
};

function getHeldResources({ webRtc, systemScreen, session }: Devices['caller']) {
  return {
    microphoneCount: webRtc.openMicrophoneCount,
    connectionCount: webRtc.connections.filter(({ state }) => state !== 'closed').length,
    systemCallCount: systemScreen.calls.size,
    isAudioReserved: session.store.getState().voice.isAudioReserved,
  };
}

const ENDINGS = [
  {
    name: 'the caller cancels',
    createDevices: createRingingDevices,
    endCall: ({ caller }: Devices) => caller.controller.hangUpCall(),
    expected: { callerCause: 'hung_up', event: 'call_missed' },
  },
  {
    name: "the callee declines on the system's screen",
    createDevices: createRingingDevices,
    endCall: ({ callee, callId }: Devices) =>
      callee.systemScreen.emitEvent({ type: 'ended', callId }),
    expected: { callerCause: 'declined', event: 'call_declined' },
  },
  {
    name: 'nobody answers',
    createDevices: createRingingDevices,
    endCall: ({ caller }: Devices) => caller.clock.advance(RING_TIMEOUT_MS),
    expected: { callerCause: 'no_answer', event: 'call_missed' },
  },
  {
    name: 'the callee answers and denies the microphone',
    createDevices: createRingingDevices,
    endCall({ callee }: Devices) {
      callee.requestPermission.mockResolvedValue('denied');
      return callee.controller.answerCall();
    },
    expected: { callerCause: 'declined', event: 'call_declined' },
  },
  {
    name: 'ICE never connects',
    createDevices: createRingingDevices,
    async endCall({ caller, callee }: Devices) {
      caller.webRtc.dropRoute();
      await callee.controller.answerCall();
      await caller.waitForPhase('connecting');
      await caller.clock.advance(CONNECTION_TIMEOUT_MS);
    },
    expected: { callerCause: 'connection_failed', event: 'call_ended' },
  },
  {
    name: 'the callee hangs up',
    createDevices: createConnectedDevices,
    endCall: ({ callee }: Devices) => callee.controller.hangUpCall(),
    expected: { callerCause: 'remote_ended', event: 'call_ended' },
  },
  {
    name: "the caller hangs up on the system's screen",
    createDevices: createConnectedDevices,
    endCall: ({ caller, callId }: Devices) =>
      caller.systemScreen.emitEvent({ type: 'ended', callId }),
    expected: { callerCause: 'hung_up', event: 'call_ended' },
  },
  {
    name: 'the callee fails to reconnect',
    createDevices: createConnectedDevices,
    endCall({ callee }: Devices) {
      callee.webRtc.dropRoute();
      return callee.clock.advance(CONNECTION_TIMEOUT_MS);
    },
    expected: { callerCause: 'connection_lost', event: 'call_ended' },
  },
  {
    name: 'the callee signs out',
    createDevices: createConnectedDevices,
    endCall: ({ callee }: Devices) =>
      callee.session.store.dispatch(updateDevice({ lastUserId: null })),
    expected: { callerCause: 'remote_ended', event: 'call_ended' },
  },
  {
    name: 'the callee is suspended',
    createDevices: createConnectedDevices,
    async endCall({ pair }: Devices) {
      await getUsers(server).doc(pair.callee.id).update({ status: 'suspended' });
      await endCallsOfUser(server, pair.callee.id);
    },
    expected: { callerCause: 'remote_ended', event: 'call_ended' },
  },
];

test.each(ENDINGS)(
  'when $name, both devices release everything',
  async ({ createDevices, endCall, expected }) => {
    const devices = await createDevices(server);
    const { pair, caller, callee } = devices;

    await endCall(devices);

    await Promise.all([caller.waitForPhase('ended'), callee.waitForPhase('ended')]);
    expect([caller, callee].map(getHeldResources)).toEqual([NOTHING_HELD, NOTHING_HELD]);
    expect(caller.getCall()?.endCause).toBe(expected.callerCause);
    expect(await readCallMessages(server, pair.conversation)).toMatchObject([
      { event: expected.event },
    ]);
  },
);

test('a refused call keeps its refusal and releases everything', async () => {
  const { pair, caller } = await createDevicePair(server);
  await createActiveCall(server, await createCaller(server, pair.callee));

  await caller.startCall(pair);

  expect(caller.getCall()).toMatchObject({ endCause: 'refused', refusal: { code: 'busy' } });
  expect(getHeldResources(caller)).toEqual(NOTHING_HELD);
});

test('a hang-up while the microphone opens releases it and calls nobody', async () => {
  const { pair, caller } = await createDevicePair(server);
  const openCallAudio = caller.webRtc.openCallAudio.bind(caller.webRtc);
  caller.webRtc.openCallAudio = () => {
    caller.controller.hangUpCall();
    return openCallAudio();
  };

  await caller.startCall(pair);

  expect(getHeldResources(caller)).toEqual(NOTHING_HELD);
  expect(caller.callOperation).not.toHaveBeenCalled();
});

test('a hang-up during the startCall request cancels the call that it creates', async () => {
  const { pair, caller, callee } = await createDevicePair(server);
  caller.callOperation.mockImplementationOnce((name, input) => {
    caller.controller.hangUpCall();
    return server.call(pair.caller.id, name, input);
  });

  await caller.startCall(pair);

  await callee.waitForPhase('ended');
  expect(await hasCallLock(server, pair.callee)).toBe(false);
  expect(getHeldResources(caller)).toEqual(NOTHING_HELD);
});

test('a hang-up without a connection reaches the server on a retry', async () => {
  const { pair, caller, callee } = await createConnectedDevices(server);
  caller.callOperation.mockRejectedValueOnce(new OperationError('offline'));

  caller.controller.hangUpCall();
  await caller.clock.waitForTimer();
  await caller.clock.advance(500);

  await callee.waitForPhase('ended');
  expect(await hasCallLock(server, pair.caller)).toBe(false);
});

test('an ended call leaves no timer running', async () => {
  const { caller, callee } = await createConnectedDevices(server);
  caller.webRtc.dropRoute();

  callee.controller.hangUpCall();

  await caller.waitForPhase('ended');
  expect(caller.clock.pendingTimerCount).toBe(0);
});
