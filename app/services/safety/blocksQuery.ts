import { collection, query, where } from 'firebase/firestore';
import type { Block } from '../../../domain/documents/block';
import type { WithId } from '../../../domain/documents/withId';
import type { LiveQuery } from '../queries/liveQueries';
import { buildPersistedKey } from '../queries/persistQueries';
import { watchQuery } from '../queries/snapshots';
import type { SessionContext } from '../serviceContext';

export function createBlocksQuery({
  firestore,
  userId,
}: SessionContext): LiveQuery<WithId<Block>[]> {
  return {
    queryKey: buildPersistedKey('blocks'),
    subscribe: observer =>
      watchQuery<Block>(
        query(collection(firestore, 'blocks'), where('blocker_id', '==', userId)),
        observer,
      ),
  };
}
