import { getBirthdayTime } from '../../domain/age';
import { RING_TIMEOUT_MS } from '../../domain/documents/call';
import { getFriendships, getUsers } from '../../functions/src/core/collections';
import {
  createActiveCall,
  createCaller,
  createCallPair,
  createRingingCall,
  hasCallLock,
  readCallMessages,
  readStoredCall,
  readStoredCalls,
  startCall,
} from '../support/calls/callFixtures';
import { createConversation, createDevice, createMember } from '../support/factories';
import { setUpTestServer } from '../support/testServer';

const server = setUpTestServer();

test('a call between friends rings for 30 seconds', async () => {
  const { callId, caller, callee } = await createRingingCall(server);

  const call = await readStoredCall(server, callId);

  expect(call).toMatchObject({ state: 'ringing', caller_id: caller.id, callee_id: callee.id });
  expect(call?.deadline_at?.toMillis()).toBe(server.clock.now() + 30_000);
});

test("a call is pushed to each of the callee's devices", async () => {
  const pair = await createCallPair(server);
  await Promise.all([createDevice(server, pair.callee.id), createDevice(server, pair.callee.id)]);

  const { callId } = await createRingingCall(server, pair);

  const expectedPush = {
    type: 'call_started',
    call_id: callId,
    recipient_id: pair.callee.id,
    conversation_id: pair.conversation.id,
    display_name: pair.caller.display_name,
  };
  expect(server.pushSender.sent.map(({ payload }) => payload)).toEqual([
    expectedPush,
    expectedPush,
  ]);
});

describe('refusals', () => {
  test('check 5: a call between matched non-friends is refused with friends_only', async () => {
    const [caller, callee] = await Promise.all([createMember(server), createMember(server)]);
    const conversation = await createConversation(server, caller, callee);

    await expect(startCall(server, caller, conversation)).rejects.toMatchObject({
      code: 'friends_only',
    });
    expect(await readStoredCalls(server, conversation)).toEqual([]);
  });

  test.each(['pending', 'declined'] as const)('a %s friendship is not enough', async state => {
    const { caller, conversation, friendship } = await createCallPair(server);
    await getFriendships(server).doc(friendship.id).update({ state });

    await expect(startCall(server, caller, conversation)).rejects.toMatchObject({
      code: 'friends_only',
    });
  });

  test('a blocked caller gets the refusal of a non-friend, even while the blocker is busy', async () => {
    const { caller, callee, conversation } = await createCallPair(server);
    await server.call(callee.id, 'blockMember', { conversation_id: conversation.id });
    await createActiveCall(server, await createCaller(server, callee));

    await expect(startCall(server, caller, conversation)).rejects.toMatchObject({
      code: 'friends_only',
    });
  });

  test('a friendship that ends while the call is being created leaves no call', async () => {
    const { caller, callee, conversation, friendship } = await createCallPair(server);
    const createBatch = server.db.batch.bind(server.db);
    jest.spyOn(server.db, 'batch').mockImplementationOnce(() => {
      const batch = createBatch();
      const commit = batch.commit.bind(batch);
      batch.commit = () => getFriendships(server).doc(friendship.id).delete().then(commit);
      return batch;
    });

    await expect(startCall(server, caller, conversation)).rejects.toMatchObject({
      code: 'friends_only',
    });
    expect(await readStoredCalls(server, conversation)).toEqual([]);
    expect(await hasCallLock(server, callee)).toBe(false);
  });

  test('a suspended friend is unavailable', async () => {
    const { caller, callee, conversation } = await createCallPair(server);
    await getUsers(server).doc(callee.id).update({ status: 'suspended' });

    await expect(startCall(server, caller, conversation)).rejects.toMatchObject({
      code: 'callee_unavailable',
    });
  });

  test("another pair's conversation is not found", async () => {
    const { conversation } = await createCallPair(server);

    await expect(startCall(server, await createMember(server), conversation)).rejects.toMatchObject(
      { code: 'not_found' },
    );
  });

  test('calls are unavailable without a push provider', async () => {
    const { caller, conversation } = await createCallPair(server);
    const input = { conversation_id: conversation.id, installation_id: 'phone' };

    await expect(
      server.call(caller.id, 'startCall', input, { ports: { pushSender: null } }),
    ).rejects.toMatchObject({ code: 'provider_unavailable' });
  });
});

describe('one call a member', () => {
  test.each([
    ['ringing', 'caller', createRingingCall],
    ['ringing', 'callee', createRingingCall],
    ['active', 'caller', createActiveCall],
    ['active', 'callee', createActiveCall],
  ] as const)('in a %s call, the %s is busy', async (_state, role, createCall) => {
    const call = await createCall(server);
    const third = await createCaller(server, call[role]);

    await expect(startCall(server, third.caller, third.conversation)).rejects.toMatchObject({
      code: 'busy',
    });
  });

  test('of three friends who call one member at once, exactly one rings', async () => {
    const callee = await createMember(server);
    const pairs = await Promise.all([1, 2, 3].map(() => createCaller(server, callee)));

    const outcomes = await Promise.all(
      pairs.map(({ caller, conversation }) =>
        startCall(server, caller, conversation).then(
          () => 'ringing',
          error => error.code,
        ),
      ),
    );

    expect(outcomes.sort()).toEqual(['busy', 'busy', 'ringing']);
  });

  test('two friends who call each other at once get one active call', async () => {
    const { caller, callee, conversation } = await createCallPair(server);

    const results = await Promise.all([
      startCall(server, caller, conversation),
      startCall(server, callee, conversation),
    ]);

    expect(results.map(({ role }) => role).sort()).toEqual(['callee', 'caller']);
    expect(results[1].call_id).toBe(results[0].call_id);
    expect(await readStoredCalls(server, conversation)).toMatchObject([{ state: 'active' }]);
  });

  test("a member's second device cannot start another call", async () => {
    const { caller, conversation, callId } = await createActiveCall(server);
    const input = { conversation_id: conversation.id, installation_id: 'tablet' };

    await expect(server.call(caller.id, 'startCall', input)).rejects.toMatchObject({
      code: 'already_in_call',
    });
    expect(await readStoredCall(server, callId)).toMatchObject({ state: 'active' });
  });

  test('a device that restarted during a call can call again at once', async () => {
    const { caller, conversation, callId } = await createActiveCall(server);

    const nextCall = await startCall(server, caller, conversation);

    expect(await readStoredCall(server, callId)).toMatchObject({ end_reason: 'connection_lost' });
    expect(await readStoredCall(server, nextCall.call_id)).toMatchObject({ state: 'ringing' });
  });

  test("a crashed caller's expired call does not make the callee busy", async () => {
    const { callee, conversation } = await createRingingCall(server);
    const third = await createCaller(server, callee);
    await server.clock.advance(RING_TIMEOUT_MS);

    await startCall(server, third.caller, third.conversation);

    expect(await readCallMessages(server, conversation)).toMatchObject([{ event: 'call_missed' }]);
  });
});

describe('ICE settings', () => {
  test.each([
    [30, 30, 'all'],
    [15, 15, 'relay'],
    [18, 17, 'relay'],
    [17, 18, 'relay'],
  ])('a caller of %i and a callee of %i both get "%s"', async (callerAge, calleeAge, expected) => {
    const callee = await createMember(server, { age: calleeAge });
    const { caller, conversation } = await createCaller(server, callee, { age: callerAge });

    const started = await startCall(server, caller, conversation);
    const answered = await server.call(callee.id, 'answerCall', {
      call_id: started.call_id,
      installation_id: 'phone',
    });

    expect(started.ice_settings.iceTransportPolicy).toBe(expected);
    expect(answered.ice_settings.iceTransportPolicy).toBe(expected);
  });

  test('the birthdate decides, not the stored age group', async () => {
    const { caller, conversation } = await createCallPair(server, { age: 17 });
    server.clock.resetTime(getBirthdayTime(caller.birthdate, 18));

    const { ice_settings } = await startCall(server, caller, conversation);

    expect(ice_settings.iceTransportPolicy).toBe('all');
  });
});
