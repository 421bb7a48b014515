import type { PairingCandidate } from '../../../domain/pairing';

/** `languages` is null for every intent except language practice. */
type PoolCriteria = Pick<PairingCandidate, 'age_group' | 'intent' | 'languages'>;

/** The requests that can pair with one another. One lease covers one pool. */
export interface Pool {
  id: string;
  /** One queue, or for language practice one queue for each direction of the language pair. */
  queueIds: string[];
}

export function getQueueId({ age_group, intent, languages }: PoolCriteria): string {
  const direction = languages ? [languages.native, languages.learning] : [];
  return [age_group, intent, ...direction].join('-');
}

export function getPool(criteria: PoolCriteria): Pool {
  const queueId = getQueueId(criteria);
  if (!criteria.languages) {
    return { id: queueId, queueIds: [queueId] };
  }
  const { native, learning } = criteria.languages;
  const oppositeQueueId = getQueueId({
    ...criteria,
    languages: { native: learning, learning: native },
  });
  return {
    id: native < learning ? queueId : oppositeQueueId,
    queueIds: [queueId, oppositeQueueId],
  };
}
