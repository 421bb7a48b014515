import { getCallLocks, getCalls } from '../../../functions/src/calls/callStore';
import { getMessages } from '../../../functions/src/core/collections';
import type { ServerContext } from '../../../functions/src/core/context';
import {
  createConversation,
  createFriendship,
  createMember,
  type MemberOverrides,
  type TestMember,
} from '../factories';
import type { createServerActions } from '../serverActions';

type Server = ServerContext & ReturnType<typeof createServerActions>;

/** The installation that the helpers below use for every member. */
const INSTALLATION_ID = 'phone';

/** Creates a new friend of `callee`. */
export async function createCaller(
  server: ServerContext,
  callee: TestMember,
  overrides: MemberOverrides = {},
) {
  const caller = await createMember(server, overrides);
  const conversation = await createConversation(server, caller, callee);
  return { caller, callee, conversation, friendship: await createFriendship(server, conversation) };
}

export type CallPair = Awaited<ReturnType<typeof createCaller>>;

export async function createCallPair(server: ServerContext, overrides: MemberOverrides = {}) {
  return createCaller(server, await createMember(server, overrides), overrides);
}

export function startCall(server: Server, member: { id: string }, conversation: { id: string }) {
  return server.call(member.id, 'startCall', {
    conversation_id: conversation.id,
    installation_id: INSTALLATION_ID,
  });
}

/** `input` is the input of answerCall and renewCall for either member. */
export async function createRingingCall(server: Server, existingPair?: CallPair) {
  const pair = existingPair ?? (await createCallPair(server));
  const { call_id } = await startCall(server, pair.caller, pair.conversation);
  return { ...pair, callId: call_id, input: { call_id, installation_id: INSTALLATION_ID } };
}

export async function createActiveCall(server: Server, existingPair?: CallPair) {
  const call = await createRingingCall(server, existingPair);
  await server.call(call.callee.id, 'answerCall', call.input);
  return call;
}

export function hangUpCall(server: Server, member: { id: string }, callId: string) {
  return server.call(member.id, 'endCall', {
    call_id: callId,
    installation_id: INSTALLATION_ID,
    reason: 'hung_up',
  });
}

export async function readStoredCall(server: ServerContext, callId: string) {
  return (await getCalls(server).doc(callId).get()).data();
}

/** Returns the calls of a conversation, in no particular order. */
export async function readStoredCalls(server: ServerContext, conversation: { id: string }) {
  const { docs } = await getCalls(server).where('conversation_id', '==', conversation.id).get();
  return docs.map(snapshot => ({ ...snapshot.data(), id: snapshot.id }));
}

export async function readCallMessages(server: ServerContext, conversation: { id: string }) {
  const { docs } = await getMessages(server, conversation.id).orderBy('created_at', 'desc').get();
  return docs.reverse().map(snapshot => ({
    event: snapshot.data().event,
    duration_s: snapshot.data().duration_s,
  }));
}

export async function hasCallLock(server: ServerContext, member: { id: string }) {
  return (await getCallLocks(server).doc(member.id).get()).exists;
}
