import { disableNetwork } from 'firebase/firestore';
import { ICE_RESTART_INTERVAL_MS } from '../../app/services/calls/connectCall';
import { CALL_HEARTBEAT_INTERVAL_MS } from '../../domain/documents/call';
import { OperationError } from '../../domain/errors';
import { createCoturnIceProvider } from '../../functions/src/calls/createCoturnIceProvider';
import { createConnectedDevices, stopCallDevices, waitUntil } from '../support/calls/callDevice';
import { setUpTestServer } from '../support/testServer';

const server = setUpTestServer();
afterEach(stopCallDevices);

async function sendHeartbeat(device: Awaited<ReturnType<typeof createConnectedDevices>>['caller']) {
  await device.clock.advance(CALL_HEARTBEAT_INTERVAL_MS);
  await Promise.allSettled(device.callOperation.mock.results.map(({ value }) => value));
}

test("the system's screens learn that the call has connected", async () => {
  const { caller, callee, callId } = await createConnectedDevices(server);

  expect(caller.systemScreen.calls.get(callId)).toBe('connected');
  expect(callee.systemScreen.calls.get(callId)).toBe('connected');
});

test('muting in the app disables the microphone and tells the system', async () => {
  const { caller } = await createConnectedDevices(server);

  caller.controller.setMuted(true);

  expect(caller.webRtc.isMicrophoneEnabled).toBe(false);
  expect(caller.systemScreen.isMuted).toBe(true);
});

test('a hold silences both directions, and resuming keeps an earlier mute', async () => {
  const { caller, callId } = await createConnectedDevices(server);
  async function setOnHold(isOnHold: boolean) {
    caller.systemScreen.emitEvent({ type: 'controls_changed', callId, controls: { isOnHold } });
    await waitUntil(() => caller.getCall()?.isOnHold === isOnHold);
  }

  await setOnHold(true);
  expect(caller.webRtc).toMatchObject({ isMicrophoneEnabled: false, isPlaybackEnabled: false });

  caller.controller.setMuted(true);
  await setOnHold(false);
  expect(caller.webRtc).toMatchObject({ isMicrophoneEnabled: false, isPlaybackEnabled: true });
});

test.each(['caller', 'callee'] as const)(
  'a %s who loses the connection recovers it with an ICE restart',
  async role => {
    const devices = await createConnectedDevices(server);
    const device = devices[role];

    device.webRtc.dropRoute();
    expect(device.getCall()?.phase).toBe('reconnecting');
    device.webRtc.hasRoute = true;

    await device.waitForPhase('connected');
    expect(devices.caller.webRtc.connections[0].iceRestartCount).toBe(1);
  },
);

test('an ICE restart is requested again while the connection stays down', async () => {
  const { callee, callId } = await createConnectedDevices(server);
  const restartRequests = server.db
    .collection(`calls/${callId}/signals`)
    .where('type', '==', 'restart');

  callee.webRtc.dropRoute();
  await callee.clock.advance(2 * ICE_RESTART_INTERVAL_MS);

  await waitUntil(async () => (await restartRequests.get()).size === 3);
  expect(callee.getCall()?.phase).toBe('reconnecting');
});

test("an ICE restart uses the last heartbeat's TURN credentials", async () => {
  const { caller } = await createConnectedDevices(server);
  server.iceProvider = createCoturnIceProvider(['turn:renewed.example.com'], 'secret');
  await sendHeartbeat(caller);

  caller.webRtc.dropRoute();
  caller.webRtc.hasRoute = true;

  await caller.waitForPhase('connected');
  expect(caller.webRtc.connections[0].settings.iceServers).toMatchObject([
    { urls: ['turn:renewed.example.com'] },
  ]);
});

test('a failed heartbeat does not end the call', async () => {
  const { caller } = await createConnectedDevices(server);
  caller.callOperation.mockRejectedValueOnce(new OperationError('server_unavailable'));

  await sendHeartbeat(caller);

  expect(caller.callOperation).toHaveBeenLastCalledWith('renewCall', expect.anything());
  expect(caller.getCall()?.phase).toBe('connected');
});

test('a device whose listener missed the end learns of it from its heartbeat', async () => {
  const { pair, caller, callee } = await createConnectedDevices(server);
  await disableNetwork(callee.session.firestore);
  await server.call(pair.caller.id, 'removeFriend', { user_id: pair.callee.id });
  await caller.waitForPhase('ended');

  await sendHeartbeat(callee);

  expect(callee.getCall()?.endCause).toBe('remote_ended');
});

test('a second call rings on a device that has not yet learned that the first ended', async () => {
  const { pair, caller, callee } = await createConnectedDevices(server);
  await disableNetwork(callee.session.firestore);
  caller.controller.hangUpCall();

  await caller.startCall(pair);

  expect(callee.getCall()).toMatchObject({ phase: 'incoming', callId: caller.getCallId() });
  expect([...callee.systemScreen.calls]).toEqual([[caller.getCallId(), 'ringing']]);
});
