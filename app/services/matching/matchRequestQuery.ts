import { doc } from 'firebase/firestore';
import type { MatchRequest } from '../../../domain/documents/matchRequest';
import type { SessionContext } from '../serviceContext';
import type { LiveQuery } from '../queries/liveQueries';
import { buildPersistedKey } from '../queries/persistQueries';
import { watchDocument } from '../queries/snapshots';

export function createMatchRequestQuery({
  firestore,
  userId,
}: SessionContext): LiveQuery<MatchRequest | null> {
  return {
    queryKey: buildPersistedKey('matchRequest'),
    subscribe: observer =>
      watchDocument<MatchRequest>(doc(firestore, 'match_requests', userId), observer),
  };
}
