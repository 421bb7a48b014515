import { CALL_HEARTBEAT_TIMEOUT_MS, RING_TIMEOUT_MS } from '../../domain/documents/call';
import { getFriendships } from '../../functions/src/core/collections';
import {
  createActiveCall,
  createCallPair,
  createRingingCall,
  hangUpCall,
  hasCallLock,
  readCallMessages,
  readStoredCall,
} from '../support/calls/callFixtures';
import { createDevice, createMember } from '../support/factories';
import { setUpTestServer } from '../support/testServer';

const server = setUpTestServer();

type TestCall = Awaited<ReturnType<typeof createRingingCall>>;

const answerCall = ({ callee, input }: TestCall) => server.call(callee.id, 'answerCall', input);
const declineCall = ({ callee, callId }: TestCall) =>
  server.call(callee.id, 'declineCall', { call_id: callId });
const cancelCall = ({ caller, callId }: TestCall) => hangUpCall(server, caller, callId);
const getStatus = ({ callee, callId }: TestCall) =>
  server.call(callee.id, 'getCallStatus', { call_id: callId });

async function expireRing(call: TestCall) {
  await server.clock.advance(RING_TIMEOUT_MS);
  await getStatus(call);
}

describe('a ringing call', () => {
  test.each([
    ['answered', answerCall],
    ['declined', declineCall],
    ['cancelled', cancelCall],
    ['expired', expireRing],
  ])("stops ringing on the callee's devices when it is %s", async (_name, stopRinging) => {
    const pair = await createCallPair(server);
    await createDevice(server, pair.callee.id);

    await stopRinging(await createRingingCall(server, pair));

    expect(server.pushSender.sent.map(({ payload }) => payload.type)).toEqual([
      'call_started',
      'call_stopped',
    ]);
  });

  test.each([
    ['declined', 'call_declined', declineCall],
    ['cancelled', 'call_missed', cancelCall],
    ['expired', 'call_missed', expireRing],
  ])('that is %s adds one %s message', async (_name, event, stopRinging) => {
    const call = await createRingingCall(server);

    await stopRinging(call);
    await stopRinging(call);

    expect(await readCallMessages(server, call.conversation)).toEqual([
      { event, duration_s: null },
    ]);
  });

  test('reports the time that it has left', async () => {
    const call = await createRingingCall(server);
    await server.clock.advance(RING_TIMEOUT_MS - 1);

    expect(await getStatus(call)).toEqual({ state: 'ringing', remaining_ms: 1 });
  });

  test('cannot be answered after 30 seconds', async () => {
    const call = await createRingingCall(server);
    await server.clock.advance(RING_TIMEOUT_MS);

    await expect(answerCall(call)).rejects.toMatchObject({ code: 'call_ended' });
    expect(await readStoredCall(server, call.callId)).toMatchObject({ state: 'missed' });
  });

  test('cannot be answered or declined by its caller', async () => {
    const call = await createRingingCall(server);
    const asCaller = { ...call, callee: call.caller };

    await expect(answerCall(asCaller)).rejects.toMatchObject({ code: 'forbidden' });
    await expect(declineCall(asCaller)).rejects.toMatchObject({ code: 'forbidden' });
  });

  test('cannot be extended with a heartbeat', async () => {
    const { caller, input } = await createRingingCall(server);

    await expect(server.call(caller.id, 'renewCall', input)).rejects.toMatchObject({
      code: 'forbidden',
    });
  });

  test('is not found by a third member', async () => {
    const stranger = await createMember(server);
    const call = { ...(await createRingingCall(server)), caller: stranger, callee: stranger };

    for (const request of [answerCall, declineCall, cancelCall, getStatus]) {
      await expect(request(call)).rejects.toMatchObject({ code: 'not_found' });
    }
  });

  test('that is answered and cancelled at once ends with one message', async () => {
    const call = await createRingingCall(server);

    await Promise.allSettled([answerCall(call), cancelCall(call)]);

    expect(await readCallMessages(server, call.conversation)).toHaveLength(1);
    expect(await hasCallLock(server, call.callee)).toBe(false);
  });

  test('accepts the upper-case id that CallKit reports', async () => {
    const call = await createRingingCall(server);

    expect(await getStatus({ ...call, callId: call.callId.toUpperCase() })).toMatchObject({
      state: 'ringing',
    });
  });
});

describe("the callee's other device", () => {
  test('cannot answer an answered call, while the answering device can repeat its request', async () => {
    const call = await createActiveCall(server);
    const tabletInput = { ...call.input, installation_id: 'tablet' };

    await expect(answerCall({ ...call, input: tabletInput })).rejects.toMatchObject({
      code: 'answered_elsewhere',
    });
    await expect(answerCall(call)).resolves.toHaveProperty('ice_settings');
  });

  test('cannot end an answered call by declining or hanging up', async () => {
    const call = await createActiveCall(server);

    await declineCall(call);
    await server.call(call.callee.id, 'endCall', {
      call_id: call.callId,
      installation_id: 'tablet',
      reason: 'hung_up',
    });

    expect(await readStoredCall(server, call.callId)).toMatchObject({ state: 'active' });
  });
});

describe('an active call', () => {
  test('that both members hang up adds one message with its duration', async () => {
    const { caller, callee, callId, conversation } = await createActiveCall(server);
    await server.clock.advance(42_000);

    await Promise.all([hangUpCall(server, caller, callId), hangUpCall(server, callee, callId)]);

    expect(await readCallMessages(server, conversation)).toEqual([
      { event: 'call_ended', duration_s: 42 },
    ]);
  });

  test('loses its signals when it ends', async () => {
    const { caller, callId } = await createActiveCall(server);
    const signals = server.db.collection(`calls/${callId}/signals`);
    await signals.add({ sender_id: caller.id, type: 'candidate' });

    await hangUpCall(server, caller, callId);

    expect((await signals.get()).size).toBe(0);
  });

  test('is not ended by a late hang-up for the previous call', async () => {
    const previousCall = await createActiveCall(server);
    await cancelCall(previousCall);
    const call = await createActiveCall(server, previousCall);

    await cancelCall(previousCall);

    expect(await getStatus(call)).toMatchObject({ state: 'active' });
    expect(await hasCallLock(server, call.caller)).toBe(true);
  });

  test('continues while both members send heartbeats', async () => {
    const call = await createActiveCall(server);

    for (let heartbeatCount = 0; heartbeatCount < 3; heartbeatCount += 1) {
      await server.clock.advance(CALL_HEARTBEAT_TIMEOUT_MS - 1);
      await Promise.all(
        [call.caller, call.callee].map(({ id }) => server.call(id, 'renewCall', call.input)),
      );
    }

    expect(await getStatus(call)).toMatchObject({ state: 'active' });
  });

  test("expires without one member's heartbeats, and lasts until the last of them", async () => {
    const { caller, callee, input, conversation } = await createActiveCall(server);
    await server.clock.advance(20_000);
    await server.call(callee.id, 'renewCall', input);
    await server.clock.advance(40_000);
    await server.call(caller.id, 'renewCall', input);
    await server.clock.advance(CALL_HEARTBEAT_TIMEOUT_MS - 40_000);

    await expect(server.call(caller.id, 'renewCall', input)).rejects.toMatchObject({
      code: 'call_ended',
    });
    expect(await readCallMessages(server, conversation)).toEqual([
      { event: 'call_ended', duration_s: 20 },
    ]);
  });

  test('ends at the next heartbeat if the friendship is gone', async () => {
    const { caller, input, callId, friendship } = await createActiveCall(server);
    await getFriendships(server).doc(friendship.id).delete();

    await expect(server.call(caller.id, 'renewCall', input)).rejects.toMatchObject({
      code: 'call_ended',
    });
    expect(await readStoredCall(server, callId)).toMatchObject({ state: 'ended' });
  });
});
