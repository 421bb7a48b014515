import type { SentMessage, SimulatedMember } from '../members/simulatedMember';
import { listParticipants, type Simulation } from '../simulation';

/** A copy under another id would be a stored message that nobody sent. */
function checkNoDuplicates({ commitLog, membersById, results }: Simulation) {
  const sentIds = new Set(
    [...membersById.values()].flatMap(member => member.sentMessages.map(({ id }) => id)),
  );
  for (const { id, type } of commitLog.messages.values()) {
    if (type !== 'system') {
      results.recordCheck('delivery', `message ${id}`, sentIds.has(id), 'was never queued');
    }
  }
}

function checkOrder({ commitLog, results }: Simulation, { sentMessages }: SimulatedMember) {
  const previousIds = new Map<string, string>();
  for (const { id, conversationId, hasFailedUpload } of sentMessages) {
    if (hasFailedUpload || !commitLog.messages.has(id)) {
      continue;
    }
    const previousId = previousIds.get(conversationId);
    if (previousId) {
      const storedIds = commitLog.listMessages(conversationId).map(message => message.id);
      const isInOrder = storedIds.indexOf(previousId) < storedIds.indexOf(id);
      results.recordCheck('order', `message ${id}`, isInOrder, `is listed before ${previousId}`);
    }
    previousIds.set(conversationId, id);
  }
}

/** The history is deleted with the account of its last member. */
function isHistoryRetained(simulation: Simulation, { conversationId }: SentMessage) {
  return listParticipants(simulation, conversationId).some(account =>
    simulation.members.some(member => member.account === account),
  );
}

export async function checkMessages(simulation: Simulation, activeIds: Set<string>) {
  const { membersById, results, server } = simulation;
  const { docs } = await server.db.collectionGroup('messages').get();
  const storedMessages = new Map(docs.map(message => [message.id, message.data()]));

  checkNoDuplicates(simulation);
  for (const [memberId, member] of membersById) {
    checkOrder(simulation, member);
    for (const message of member.sentMessages) {
      const { id, content, status } = message;
      const caseId = `message ${id}`;
      const stored = storedMessages.get(id);
      if (status === 'acknowledged' && isHistoryRetained(simulation, message)) {
        const isIntact =
          stored?.conversation_id === message.conversationId &&
          stored.type === content.type &&
          stored.body === (content.type === 'text' ? content.body : '');
        results.recordCheck('delivery', caseId, isIntact, 'is missing or altered');
      } else if (status === 'sending' && activeIds.has(memberId)) {
        results.recordCheck('delivery', caseId, false, 'is stuck in the outbox');
      } else if (status === 'refused' && activeIds.has(memberId)) {
        // A suspended or deleted sender may not read, so cannot learn that a write had committed.
        results.recordCheck(
          'refusals',
          caseId,
          !stored,
          `is a ${content.type} message stored at ${stored?.created_at.toMillis()}`,
        );
      }
    }
  }
}
