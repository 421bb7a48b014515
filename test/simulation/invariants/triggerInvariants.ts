import { isDeepStrictEqual } from 'node:util';
import { RECENT_MESSAGE_COUNT } from '../../../domain/unread';
import { getConversations } from '../../../functions/src/core/collections';
import type { Simulation } from '../simulation';

/** The summary and the pushes must be those of one delivery of each event, in order. */
export async function checkTriggerEffects({ commitLog, results, server }: Simulation) {
  for (const snapshot of (await getConversations(server).get()).docs) {
    const messages = commitLog.listMessages(snapshot.id);
    if (messages.length === 0) {
      continue;
    }
    const caseId = `conversation ${snapshot.id}`;

    const memberMessageCount = messages.filter(({ type }) => type !== 'system').length;
    const pushCount = server.pushSender.sent.filter(
      ({ payload }) => payload.type === 'message' && payload.conversation_id === snapshot.id,
    ).length;
    results.recordCheck(
      'triggers',
      caseId,
      pushCount <= memberMessageCount,
      `${pushCount} pushes announced ${memberMessageCount} messages`,
    );

    // After a deletion the trigger rereads the message, so real and simulated times are mixed.
    const { history_revision, recent_messages, last_message } = snapshot.data();
    if (history_revision === 0) {
      const expectedIds = messages.slice(-RECENT_MESSAGE_COUNT).map(({ id }) => id);
      const recentIds = recent_messages.map(({ id }) => id);
      results.recordCheck(
        'triggers',
        caseId,
        isDeepStrictEqual(recentIds, expectedIds) && last_message?.id === expectedIds.at(-1),
        `the summary has [${recentIds}] and previews ${last_message?.id}, expected [${expectedIds}]`,
      );
    }
  }
}
