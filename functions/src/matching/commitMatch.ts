import * as logger from 'firebase-functions/logger';
import { buildHumanConversation } from '../conversations/conversationStore';
import { getConversations } from '../core/collections';
import { tryWrite } from '../core/conflicts';
import type { ServerContext } from '../core/context';
import { sendPush } from '../push/sendPush';
import { buildFinalState, type Candidate, type CandidatePair } from './requestStore';

export interface Match {
  conversationId: string;
  pair: CandidatePair;
}

/** Returns null, and writes nothing, if either request has changed since it was read. */
export async function commitMatch(
  context: ServerContext,
  pair: CandidatePair,
): Promise<Match | null> {
  const [first, second] = pair;
  const conversationRef = getConversations(context).doc();
  const conversation = buildHumanConversation(
    context,
    [
      { ...first, id: first.user_id },
      { ...second, id: second.user_id },
    ],
    { intent: first.intent, accepted: true },
  );
  const batch = context.db.batch().create(conversationRef, conversation);
  for (const { snapshot } of pair) {
    batch.update(
      snapshot.ref,
      { ...buildFinalState('matched'), matched_conversation_id: conversationRef.id },
      { lastUpdateTime: snapshot.updateTime },
    );
  }
  return (await tryWrite(batch.commit())) ? { conversationId: conversationRef.id, pair } : null;
}

/** Never rejects: the match is committed, and both devices also learn of it from their requests. */
export async function announceMatch(context: ServerContext, match: Match): Promise<void> {
  function notifyMember(recipient: Candidate, partner: Candidate): Promise<void> {
    return sendPush(context, {
      type: 'match',
      recipient_id: recipient.user_id,
      conversation_id: match.conversationId,
      display_name: partner.display_name,
    });
  }

  const [first, second] = match.pair;
  try {
    await Promise.all([notifyMember(first, second), notifyMember(second, first)]);
  } catch (error) {
    logger.error(`announceMatch failed for conversation "${match.conversationId}"`, error);
  }
}
