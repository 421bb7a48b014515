import { disableNetwork } from 'firebase/firestore';
import { updateRuntime } from '../../app/redux/slices/runtimeSlice';
import { STATUS_TIMEOUT_MS } from '../../app/services/calls/callReceiver';
import { buildCallPush, RING_TIMEOUT_MS } from '../../domain/documents/call';
import { OperationError } from '../../domain/errors';
import {
  createCallDevice,
  createDevicePair,
  createRingingDevices,
  stopCallDevices,
  waitUntil,
} from '../support/calls/callDevice';
import { createRingingCall, hangUpCall, readStoredCall } from '../support/calls/callFixtures';
import { createFakeCallPorts } from '../support/calls/createFakeCallPorts';
import { createMember } from '../support/factories';
import { setUpTestServer } from '../support/testServer';

const server = setUpTestServer();
afterEach(stopCallDevices);

/** Starts a call before the callee has a device, so that the test delivers the push itself. */
async function createUndeliveredCall() {
  const call = await createRingingCall(server);
  const storedCall = await readStoredCall(server, call.callId);
  return { ...call, push: buildCallPush('call_started', call.callId, storedCall!) };
}

describe('a call push', () => {
  test('that arrives after the call ended does not ring, and announces the missed call', async () => {
    const { caller, callee, callId, push } = await createUndeliveredCall();
    await hangUpCall(server, caller, callId);
    const device = await createCallDevice(server, callee);

    await device.controller.receiveCall(push);

    expect(device.systemScreen.rungCallIds).toEqual([]);
    expect([...device.notifications.values()]).toMatchObject([
      { title: caller.display_name, body: 'Missed call' },
    ]);
  });

  test('that iOS displayed after the call ended is dismissed', async () => {
    const { caller, callee, callId, push } = await createUndeliveredCall();
    await hangUpCall(server, caller, callId);
    const device = await createCallDevice(server, callee);

    device.systemScreen.emitEvent({ type: 'displayed', push });

    await device.waitForPhase('ended');
    expect(device.systemScreen.calls.size).toBe(0);
  });

  test('does not ring after the push that stops it', async () => {
    const { callee, push } = await createUndeliveredCall();
    const device = await createCallDevice(server, callee);

    await device.controller.receiveCall({ ...push, type: 'call_stopped' });
    await device.controller.receiveCall(push);

    expect(device.systemScreen.rungCallIds).toEqual([]);
  });

  test('that is delivered twice rings once', async () => {
    const { callee, callId, push } = await createUndeliveredCall();
    const device = await createCallDevice(server, callee);

    await Promise.all([device.controller.receiveCall(push), device.controller.receiveCall(push)]);

    expect(device.systemScreen.rungCallIds).toEqual([callId]);
    expect(device.systemScreen.calls.get(callId)).toBe('ringing');
  });

  test('for another account does not ring', async () => {
    const { push } = await createUndeliveredCall();
    const device = await createCallDevice(server, await createMember(server));

    await device.controller.receiveCall(push);

    expect(device.systemScreen.rungCallIds).toEqual([]);
    expect(device.notifications.size).toBe(0);
  });

  test('rings without confirmation if the server is slow', async () => {
    const { callee, callId, push } = await createUndeliveredCall();
    const device = await createCallDevice(server, callee);
    device.callOperation.mockImplementationOnce(async (name, input) => {
      await device.waitForPhase('incoming');
      return server.call(callee.id, name, input);
    });

    const delivery = device.controller.receiveCall(push);
    await device.clock.waitForTimer();
    await device.clock.advance(STATUS_TIMEOUT_MS);
    await delivery;

    expect(device.systemScreen.rungCallIds).toEqual([callId]);
  });

  test("that is delayed rings until the server's deadline, and records the miss", async () => {
    const { callee, callId, push } = await createUndeliveredCall();
    const device = await createCallDevice(server, callee);
    await server.clock.advance(RING_TIMEOUT_MS - 5000);
    await device.controller.receiveCall(push);

    await server.clock.advance(5000);
    await device.clock.advance(5000);

    expect(device.systemScreen.endReasons.get(callId)).toBe('missed');
    await waitUntil(() => device.notifications.size === 1);
    expect(await readStoredCall(server, callId)).toMatchObject({ state: 'missed' });
  });
});

test('the stop push alone stops the ringing', async () => {
  const { caller, callee } = await createRingingDevices(server);
  await disableNetwork(callee.session.firestore);

  caller.controller.hangUpCall();

  await callee.waitForPhase('ended');
  expect(callee.systemScreen.calls.size).toBe(0);
});

test('an answer given before the app started is sent to the server', async () => {
  const { callee, callId, push } = await createUndeliveredCall();
  const callPorts = createFakeCallPorts();
  callPorts.systemScreen.emitEvent({ type: 'displayed', push });
  callPorts.systemScreen.emitEvent({ type: 'answered', callId });

  const device = await createCallDevice(server, callee, callPorts);

  await waitUntil(() => device.webRtc.connections.length === 1);
  expect(await readStoredCall(server, callId)).toMatchObject({ state: 'active' });
});

test('an answer is retried after a network failure', async () => {
  const { callee, callId } = await createRingingDevices(server);
  callee.callOperation.mockRejectedValueOnce(new OperationError('offline'));

  const answer = callee.controller.answerCall();
  await waitUntil(() => callee.callOperation.mock.lastCall?.[0] === 'answerCall');
  await callee.clock.advance(500);
  await answer;

  expect(await readStoredCall(server, callId)).toMatchObject({ state: 'active' });
});

test("answering on one device stops the member's other device, with no missed call", async () => {
  const { pair, caller, callee } = await createDevicePair(server);
  const tablet = await createCallDevice(server, pair.callee);
  await caller.startCall(pair);
  await tablet.waitForPhase('incoming');

  await callee.controller.answerCall();

  await callee.waitForPhase('connected');
  expect(tablet.systemScreen.calls.size).toBe(0);
  expect(tablet.notifications.size).toBe(0);
});

test('of two devices that answer at once, one connects', async () => {
  const { pair, caller, callee } = await createDevicePair(server);
  const devices = [callee, await createCallDevice(server, pair.callee)];
  await caller.startCall(pair);

  await Promise.all(devices.map(({ controller }) => controller.answerCall()));

  await caller.waitForPhase('connected');
  expect(devices.map(device => device.getCall()?.endCause).sort()).toEqual([
    'answered_elsewhere',
    null,
  ]);
});

test('two devices that call each other at once connect in one call without ringing', async () => {
  const { pair, caller, callee } = await createDevicePair(server);

  await Promise.all([caller.startCall(pair), callee.startCall(pair)]);

  await Promise.all([caller.waitForPhase('connected'), callee.waitForPhase('connected')]);
  expect(callee.getCallId()).toBe(caller.getCallId());
  expect([...caller.systemScreen.rungCallIds, ...callee.systemScreen.rungCallIds]).toEqual([]);
});

test("without the system's screen, a notification lasts as long as the ring", async () => {
  const { pair, caller, callee } = await createDevicePair(server);
  callee.systemScreen.isAccountEnabled = false;

  await caller.startCall(pair);
  expect([...callee.notifications.keys()]).toEqual([caller.getCallId()]);

  await callee.controller.answerCall();
  expect(callee.notifications.size).toBe(0);
});

test('an offline device starts no call', async () => {
  const { pair, caller } = await createDevicePair(server);
  caller.session.store.dispatch(updateRuntime({ isOnline: false }));

  await expect(caller.startCall(pair)).rejects.toMatchObject({ code: 'offline' });
});

test('a device without a push provider starts no call', async () => {
  const { pair, caller } = await createDevicePair(server);
  caller.session.ports.pushGateway = null;

  await expect(caller.startCall(pair)).rejects.toMatchObject({ code: 'provider_unavailable' });
});
