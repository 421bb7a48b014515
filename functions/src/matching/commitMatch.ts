import type { WriteBatch } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import { splitIntoBatches } from '../../../domain/batches';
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

// Fewer commits are quicker in a crowd, but one cancellation fails its whole batch.
const PAIRS_PER_BATCH = 20;

function addMatchToBatch(context: ServerContext, batch: WriteBatch, pair: CandidatePair): Match {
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
  batch.create(conversationRef, conversation);
  for (const { snapshot } of pair) {
    batch.update(
      snapshot.ref,
      { ...buildFinalState('matched'), matched_conversation_id: conversationRef.id },
      { lastUpdateTime: snapshot.updateTime },
    );
  }
  return { conversationId: conversationRef.id, pair };
}

/** If the batch conflicts, each of its pairs is retried alone. */
async function commitBatch(context: ServerContext, pairs: CandidatePair[]): Promise<Match[]> {
  const batch = context.db.batch();
  const matches = pairs.map(pair => addMatchToBatch(context, batch, pair));
  if (await tryWrite(batch.commit())) {
    return matches;
  }
  return pairs.length > 1 ? commitMatches(context, pairs, 1) : [];
}

/** Omits, and writes nothing for, each pair in which a request has changed since it was read. */
export async function commitMatches(
  context: ServerContext,
  pairs: CandidatePair[],
  pairsPerBatch = PAIRS_PER_BATCH,
): Promise<Match[]> {
  const commits = splitIntoBatches(pairs, pairsPerBatch).map(batchPairs =>
    commitBatch(context, batchPairs),
  );
  return (await Promise.all(commits)).flat();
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
