import type { OperationName } from '../../../domain/operations';
import { queryConversationsBetween } from '../../../functions/src/conversations/conversationStore';
import { getFriendshipRef } from '../../../functions/src/friends/friendshipStore';
import type { RequestRecord } from '../server/apiServer';
import { listParticipants, type Simulation } from '../simulation';

const BLOCKING_OPERATIONS: OperationName[] = ['blockMember', 'reportMember'];
const CONTACT_OPERATIONS: OperationName[] = [
  'startCall',
  'sendFriendRequest',
  'acceptFriendRequest',
  'addContact',
];

/** From the end of the request that blocked to the start of the first that could have unblocked. */
interface BlockInterval {
  blockerId: string;
  blockedId: string;
  realStartMs: number;
  realEndMs: number;
}

/** Returns the member at whom the request is aimed. */
function findTargetId(simulation: Simulation, { userId, input }: RequestRecord) {
  if (input.conversation_id) {
    return listParticipants(simulation, input.conversation_id).find(({ id }) => id !== userId)?.id;
  }
  const accounts = [...simulation.membersById.values()].map(member => member.account);
  return input.user_id ?? accounts.find(({ phoneHash }) => phoneHash === input.phone_hash)?.id;
}

/** Built from the requests, not the block documents, so a block that was never stored counts. */
function listBlockIntervals(simulation: Simulation): BlockInterval[] {
  const { requests } = simulation.api;
  return requests
    .filter(({ name, outcome }) => BLOCKING_OPERATIONS.includes(name) && outcome === 'ok')
    .flatMap(block => {
      const blockerId = block.userId!;
      const blockedId = findTargetId(simulation, block);
      const unblockTimes = requests
        .filter(({ input }) => input.block_id === `${blockerId}_${blockedId}`)
        .filter(unblock => unblock.realEndMs >= block.realStartMs)
        .map(unblock => unblock.realStartMs);
      const realEndMs = Math.min(...unblockTimes);
      return blockedId ? [{ blockerId, blockedId, realStartMs: block.realEndMs, realEndMs }] : [];
    });
}

function checkInterval(simulation: Simulation, interval: BlockInterval) {
  const { api, commitLog, membersById, results } = simulation;
  const pairIds = [interval.blockerId, interval.blockedId];
  const isPair = (ids: unknown[]) => pairIds.every(id => ids.includes(id));

  function checkAttempt(caseId: string, realMs: number, isAccepted: boolean) {
    if (realMs > interval.realStartMs && realMs < interval.realEndMs) {
      const breach = `accepted ${realMs - interval.realStartMs} ms after the block`;
      results.recordCheck('blocks', caseId, !isAccepted, breach);
    }
  }

  const conversations = [...commitLog.conversations.values()].filter(({ member_ids }) =>
    isPair(member_ids),
  );
  for (const { id, realCommitMs } of conversations) {
    checkAttempt(`conversation ${id}`, realCommitMs, true);
  }
  for (const message of pairIds.flatMap(id => membersById.get(id)!.sentMessages)) {
    if (conversations.some(({ id }) => id === message.conversationId)) {
      const stored = commitLog.messages.get(message.id);
      const realMs = stored?.created_at.toMillis() ?? message.realQueuedMs;
      checkAttempt(`message ${message.id}`, realMs, stored !== undefined);
    }
  }
  for (const [index, request] of api.requests.entries()) {
    if (
      CONTACT_OPERATIONS.includes(request.name) &&
      request.realEndMs < interval.realEndMs &&
      isPair([request.userId, findTargetId(simulation, request)])
    ) {
      checkAttempt(`${request.name} #${index}`, request.realStartMs, request.outcome === 'ok');
    }
  }
}

async function checkPairIsDisconnected(
  { server, results }: Simulation,
  { blockerId, blockedId }: BlockInterval,
) {
  const [friendship, conversations] = await Promise.all([
    getFriendshipRef(server, blockerId, blockedId).get(),
    queryConversationsBetween(server, blockerId, blockedId).get(),
  ]);
  const friendshipState = friendship.data()?.state ?? 'absent';
  const openCount = conversations.docs.filter(item => item.data().closed_at === null).length;
  results.recordCheck(
    'blocks',
    `block of ${blockedId} by ${blockerId}`,
    openCount === 0 && ['absent', 'declined'].includes(friendshipState),
    `${openCount} conversations are open and the friendship is ${friendshipState}`,
  );
}

export async function checkBlocks(simulation: Simulation) {
  for (const interval of listBlockIntervals(simulation)) {
    checkInterval(simulation, interval);
    if (interval.realEndMs === Infinity) {
      await checkPairIsDisconnected(simulation, interval);
    }
  }
}
