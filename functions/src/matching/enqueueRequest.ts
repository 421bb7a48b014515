import { Timestamp } from 'firebase-admin/firestore';
import { ADULT_AGE, getAgeGroup, getBirthdayTime } from '../../../domain/age';
import type { Intent } from '../../../domain/catalog';
import { OperationError } from '../../../domain/errors';
import { SEARCH_TTL_MS } from '../../../domain/limits';
import { getBatchedSnapshot } from '../core/batchedReads';
import { getUsers, type Stored } from '../core/collections';
import { retryOnConflict } from '../core/conflicts';
import type { ServerContext } from '../core/context';
import type { MemberCaller } from '../core/handler';
import { loadExcludedIds } from './exclusions';
import { getPool, getQueueId, type Pool } from './pools';
import { getQueuedRequests, isSearchRunning, type QueuedRequest } from './requestStore';

function buildRequest(
  { id, user }: MemberCaller,
  intent: Intent,
  nowMs: number,
): Omit<Stored<QueuedRequest>, 'excluded_ids'> {
  const isLanguagePractice = intent === 'language_practice';
  if (isLanguagePractice && !user.languages) {
    throw new OperationError('languages_required');
  }
  const criteria = {
    age_group: getAgeGroup(user.birthdate, nowMs),
    intent,
    languages: isLanguagePractice ? user.languages : null,
  };
  const ageGroupEndMs =
    criteria.age_group === 'teen' ? getBirthdayTime(user.birthdate, ADULT_AGE) : Infinity;
  return {
    ...criteria,
    queue_id: getQueueId(criteria),
    user_id: id,
    display_name: user.display_name,
    interests: user.interests,
    state: 'searching',
    matched_conversation_id: null,
    created_at: Timestamp.fromMillis(nowMs),
    expires_at: Timestamp.fromMillis(Math.min(nowMs + SEARCH_TTL_MS, ageGroupEndMs)),
  };
}

/**
 * Writes the member's request and returns its pool. A search that is already running in the same
 * queue is left unchanged, so it keeps its position.
 */
export function enqueueRequest(
  context: ServerContext,
  userId: string,
  intent: Intent,
): Promise<Pool> {
  const userRef = getUsers(context).doc(userId);
  const requestRef = getQueuedRequests(context).doc(userId);

  return retryOnConflict(async () => {
    const [userSnapshot, requestSnapshot] = await Promise.all([
      getBatchedSnapshot(context, userRef),
      getBatchedSnapshot(context, requestRef),
    ]);
    const user = userSnapshot.data();
    if (user?.status !== 'active') {
      throw new OperationError(user?.status === 'suspended' ? 'suspended' : 'unauthenticated');
    }
    const fields = buildRequest({ id: userId, user }, intent, context.clock.now());
    const previous = requestSnapshot.data();
    if (previous?.queue_id === fields.queue_id && isSearchRunning(context, previous)) {
      return getPool(previous);
    }

    const request = { ...fields, excluded_ids: await loadExcludedIds(context, userId) };
    const batch = context.db.batch();
    // This write changes nothing. Its precondition rejects the batch after a concurrent suspension,
    // deletion, rename or excludePairFromMatching, each of which updates the user document.
    batch.update(
      userRef,
      { auth_subject: user.auth_subject },
      { lastUpdateTime: userSnapshot.updateTime },
    );
    if (previous) {
      batch.update(requestRef, request, { lastUpdateTime: requestSnapshot.updateTime });
    } else {
      batch.create(requestRef, request);
    }
    await batch.commit();
    return getPool(request);
  });
}
