import { CALL_HEARTBEAT_TIMEOUT_MS, RING_TIMEOUT_MS } from '../../domain/documents/call';
import { DAY_MS } from '../../domain/time';
import {
  deleteCallData,
  endCallsBetween,
  endCallsOfUser,
} from '../../functions/src/calls/endCalls';
import {
  createActiveCall,
  createRingingCall,
  hangUpCall,
  hasCallLock,
  readCallMessages,
  readStoredCall,
  readStoredCalls,
} from '../support/calls/callFixtures';
import { setUpTestServer } from '../support/testServer';

const server = setUpTestServer();
const ORDINARY_HANG_UP = { state: 'ended', end_reason: 'hung_up' };

test('a block ends a live call as an ordinary hang-up', async () => {
  const { callee, conversation, callId } = await createActiveCall(server);

  await server.call(callee.id, 'blockMember', { conversation_id: conversation.id });

  expect(await readStoredCall(server, callId)).toMatchObject(ORDINARY_HANG_UP);
});

test('unfriending ends a live call', async () => {
  const { caller, callee, callId } = await createActiveCall(server);

  await server.call(callee.id, 'removeFriend', { user_id: caller.id });

  expect(await readStoredCall(server, callId)).toMatchObject(ORDINARY_HANG_UP);
});

test('endCallsBetween leaves the calls that the two have with others', async () => {
  const [first, second] = await Promise.all([createActiveCall(server), createActiveCall(server)]);

  await endCallsBetween(server, first.caller.id, second.caller.id);

  expect(await readStoredCall(server, first.callId)).toMatchObject({ state: 'active' });
  expect(await readStoredCall(server, second.callId)).toMatchObject({ state: 'active' });
});

test('endCallsOfUser ends a ringing call once', async () => {
  const { caller, conversation } = await createRingingCall(server);

  await Promise.all([endCallsOfUser(server, caller.id), endCallsOfUser(server, caller.id)]);

  expect(await readCallMessages(server, conversation)).toMatchObject([{ event: 'call_missed' }]);
});

test("deleteCallData deletes a member's finished and live calls, locks and signals", async () => {
  const finishedCall = await createActiveCall(server);
  const { caller, callee, conversation } = finishedCall;
  await hangUpCall(server, caller, finishedCall.callId);
  const liveCall = await createActiveCall(server, finishedCall);
  const signals = server.db.collection(`calls/${liveCall.callId}/signals`);
  await signals.add({ sender_id: caller.id });

  await deleteCallData(server, caller.id);

  expect(await readStoredCalls(server, conversation)).toEqual([]);
  expect((await signals.get()).size).toBe(0);
  expect(await hasCallLock(server, caller)).toBe(false);
  expect(await hasCallLock(server, callee)).toBe(false);
});

describe('sweepCalls', () => {
  test('marks an abandoned ringing call as missed, and leaves a call within its deadline', async () => {
    const [ringingCall, activeCall] = await Promise.all([
      createRingingCall(server),
      createActiveCall(server),
    ]);
    await server.clock.advance(RING_TIMEOUT_MS);

    await server.runSweep('sweepCalls');

    expect(await readStoredCall(server, ringingCall.callId)).toMatchObject({ state: 'missed' });
    expect(await readStoredCall(server, activeCall.callId)).toMatchObject({ state: 'active' });
  });

  test('frees both members of a call whose devices have died', async () => {
    const { caller, callee, callId } = await createActiveCall(server);
    await server.clock.advance(CALL_HEARTBEAT_TIMEOUT_MS);

    await server.runSweep('sweepCalls');

    expect(await readStoredCall(server, callId)).toMatchObject({ end_reason: 'connection_lost' });
    expect(await hasCallLock(server, caller)).toBe(false);
    expect(await hasCallLock(server, callee)).toBe(false);
  });

  test('deletes a call a day after it ended, and keeps its message', async () => {
    const { caller, callId, conversation } = await createActiveCall(server);
    await hangUpCall(server, caller, callId);
    await server.clock.advance(DAY_MS);

    await server.runSweep('sweepCalls');

    expect(await readStoredCall(server, callId)).toBeUndefined();
    expect(await readCallMessages(server, conversation)).toHaveLength(1);
  });
});
