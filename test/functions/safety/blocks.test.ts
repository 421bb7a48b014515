import { REMATCH_COOLDOWN_MS } from '../../../domain/limits';
import { getFriendships, getMatchRequests } from '../../../functions/src/core/collections';
import { getBlocks, isBlockedEitherWay } from '../../../functions/src/safety/blocks/blockStore';
import { writeClientMessage } from '../../support/clientMessages';
import {
  createConversation,
  createFriendship,
  createMember,
  createPair,
} from '../../support/factories';
import { deleteAndPurge, readConversation, readUser } from '../../support/safety';
import { setUpTestServer } from '../../support/testServer';

const server = setUpTestServer();

function blockPartner(userId: string, conversationId: string) {
  return server.call(userId, 'blockMember', { conversation_id: conversationId });
}

async function listBlocksBy(userId: string) {
  const { docs } = await getBlocks(server).where('blocker_id', '==', userId).get();
  return docs.map(snapshot => ({ ...snapshot.data(), id: snapshot.id }));
}

test('a block stops messages in both directions', async () => {
  const { member, partner, conversation } = await createPair(server);
  await writeClientMessage(server.connectClient(partner.id), conversation.id, partner.id);

  await blockPartner(member.id, conversation.id);

  for (const { id } of [member, partner]) {
    await expect(
      writeClientMessage(server.connectClient(id), conversation.id, id),
    ).rejects.toMatchObject({ code: 'permission-denied' });
  }
});

test('a block hides every conversation of the pair from the blocker', async () => {
  const { member, partner, conversation } = await createPair(server);
  const otherConversation = await createConversation(server, member, partner);

  await blockPartner(member.id, conversation.id);

  expect((await readUser(server, member.id))?.hidden_conversation_ids).toEqual([
    conversation.id,
    otherConversation.id,
  ]);
  expect((await readConversation(server, otherConversation.id))?.closed_at).not.toBeNull();
});

test('the blocked member sees only that the conversation closed', async () => {
  const { member, partner, conversation } = await createPair(server);
  const conversationBefore = await readConversation(server, conversation.id);
  const partnerBefore = await readUser(server, partner.id);

  await blockPartner(member.id, conversation.id);

  expect(await readConversation(server, conversation.id)).toEqual({
    ...conversationBefore,
    closed_at: expect.anything(),
  });
  expect(await readUser(server, partner.id)).toEqual(partnerBefore);
});

test('a block ends the friendship and its live call', async () => {
  const { member, partner, conversation } = await createPair(server);
  const friendship = await createFriendship(server, conversation);
  const callInput = { conversation_id: conversation.id, installation_id: 'phone' };
  const { call_id } = await server.call(partner.id, 'startCall', callInput);

  await blockPartner(member.id, conversation.id);

  expect((await getFriendships(server).doc(friendship.id).get()).exists).toBe(false);
  expect(await server.call(partner.id, 'getCallStatus', { call_id })).toMatchObject({
    state: 'missed',
  });
  await expect(server.call(partner.id, 'startCall', callInput)).rejects.toMatchObject({
    code: 'friends_only',
  });
});

test('a blocked pair is not matched after the rematch cooldown', async () => {
  const { member, partner, conversation } = await createPair(server);
  await blockPartner(member.id, conversation.id);
  await server.clock.advance(REMATCH_COOLDOWN_MS + 1);

  for (const { id } of [member, partner]) {
    await server.clock.advanceUntilSettled(server.call(id, 'startSearch', { intent: 'company' }));
  }

  expect((await getMatchRequests(server).doc(partner.id).get()).get('state')).toBe('searching');
});

test('concurrent blocks of one member store one block', async () => {
  const { member, partner, conversation } = await createPair(server);

  await Promise.all([
    blockPartner(member.id, conversation.id),
    blockPartner(member.id, conversation.id),
  ]);

  expect(await listBlocksBy(member.id)).toMatchObject([
    { blocked_id: partner.id, blocked_name: partner.display_name },
  ]);
});

test('a non-member of the conversation cannot block through it', async () => {
  const { conversation } = await createPair(server);
  const nonMember = await createMember(server);

  await expect(blockPartner(nonMember.id, conversation.id)).rejects.toMatchObject({
    code: 'not_found',
  });
});

test('an unblock restores the history but not the conversation or the friendship', async () => {
  const { member, partner, conversation } = await createPair(server);
  const friendship = await createFriendship(server, conversation);
  await blockPartner(member.id, conversation.id);

  await server.call(member.id, 'unblockMember', { block_id: `${member.id}_${partner.id}` });

  expect(await isBlockedEitherWay(server, member.id, partner.id)).toBe(false);
  expect((await readUser(server, member.id))?.hidden_conversation_ids).toEqual([]);
  expect((await readConversation(server, conversation.id))?.closed_at).not.toBeNull();
  expect((await getFriendships(server).doc(friendship.id).get()).exists).toBe(false);
});

test('an unblock by the blocked member succeeds and changes nothing', async () => {
  const { member, partner, conversation } = await createPair(server);
  await blockPartner(member.id, conversation.id);

  await server.call(partner.id, 'unblockMember', { block_id: `${member.id}_${partner.id}` });

  expect(await isBlockedEitherWay(server, partner.id, member.id)).toBe(true);
});

test('a block stays listed, anonymised, after the blocked member deletes their account', async () => {
  const { member, partner, conversation } = await createPair(server);
  await blockPartner(member.id, conversation.id);

  await deleteAndPurge(server, partner.id);

  expect(await listBlocksBy(member.id)).toMatchObject([
    { blocked_id: 'deleted', blocked_name: null, conversation_id: conversation.id },
  ]);
});

test('a deleted member can be blocked and unblocked', async () => {
  const { member, partner, conversation } = await createPair(server);
  await deleteAndPurge(server, partner.id);

  await blockPartner(member.id, conversation.id);
  expect((await readUser(server, member.id))?.hidden_conversation_ids).toEqual([conversation.id]);

  const [block] = await listBlocksBy(member.id);
  await server.call(member.id, 'unblockMember', { block_id: block.id });
  expect((await readUser(server, member.id))?.hidden_conversation_ids).toEqual([]);
});
