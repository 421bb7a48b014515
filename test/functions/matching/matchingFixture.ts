import type { Intent } from '../../../domain/catalog';
import { getPartnerId } from '../../../domain/documents/conversation';
import { getConversations, getTimestamp } from '../../../functions/src/core/collections';
import { enqueueRequest } from '../../../functions/src/matching/enqueueRequest';
import { getQueuedRequests } from '../../../functions/src/matching/requestStore';
import { createMember, type MemberOverrides, type TestMember } from '../../support/factories';
import { ManualClock } from '../../support/manualClock';
import { createTestServer, type TestServer } from '../../support/testServer';

/** Each test gets its own emulator project, because all members of a project share its pools. */
export function setUpMatchingServer() {
  const server = {} as TestServer;
  beforeEach(() => {
    Object.assign(server, createTestServer());
  });
  afterEach(() => server.close());
  return server;
}

export function createMembers(server: TestServer, count: number, overrides?: MemberOverrides) {
  return Promise.all(Array.from({ length: count }, () => createMember(server, overrides)));
}

export async function createBlock(server: TestServer, blocker: TestMember, blocked: TestMember) {
  await server.db
    .doc(`blocks/${blocker.id}_${blocked.id}`)
    .set({ blocker_id: blocker.id, blocked_id: blocked.id, created_at: getTimestamp(server) });
}

/** Completes a startSearch for each member in turn, each at a later time than the previous one. */
export async function startSearches(
  server: TestServer,
  members: TestMember[],
  intent: Intent = 'company',
) {
  for (const member of members) {
    await server.clock.advanceUntilSettled(server.call(member.id, 'startSearch', { intent }));
    await server.clock.advance(1);
  }
}

/** Writes the requests in order without running the matcher, like calls that crash in between. */
export async function enqueueRequests(
  server: TestServer,
  members: TestMember[],
  intent: Intent = 'company',
) {
  await Promise.all(
    members.map((member, index) => {
      const clock = new ManualClock(server.clock.now() + index);
      return enqueueRequest({ ...server, clock }, member.id, intent);
    }),
  );
  await server.clock.advance(members.length);
}

export function resumeSearch(server: TestServer, member: TestMember) {
  return server.clock.advanceUntilSettled(server.call(member.id, 'resumeSearch'));
}

export function sweepSearches(server: TestServer) {
  return server.clock.advanceUntilSettled<unknown>(server.runSweep('sweepSearches'));
}

export async function readRequest(server: TestServer, member: TestMember) {
  return (await getQueuedRequests(server).doc(member.id).get()).data()!;
}

export function readStates(server: TestServer, members: TestMember[]) {
  return Promise.all(members.map(async member => (await readRequest(server, member))?.state));
}

/** Returns the id of the member's matched partner, or null without a match. */
export async function readPartnerId(server: TestServer, member: TestMember) {
  const conversationId = (await readRequest(server, member)).matched_conversation_id;
  if (conversationId === null) {
    return null;
  }
  const conversation = await getConversations(server).doc(conversationId).get();
  return getPartnerId(conversation.data()!, member.id);
}

export async function readConversations(server: TestServer) {
  const { docs } = await getConversations(server).get();
  return docs.map(snapshot => ({ ...snapshot.data(), id: snapshot.id }));
}

/** Completes `action` between the reads of the next db.batch() caller and its commit. */
export function runBeforeNextBatchCommit(server: TestServer, action: () => Promise<unknown>) {
  const batch = server.db.batch();
  const commit = batch.commit.bind(batch);
  batch.commit = async () => {
    await action();
    return commit();
  };
  jest.spyOn(server.db, 'batch').mockReturnValueOnce(batch);
}
