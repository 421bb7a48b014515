import { collection, query, where } from 'firebase/firestore';
import type { Friendship } from '../../../domain/documents/friendship';
import type { WithId } from '../../../domain/documents/withId';
import type { SessionContext } from '../serviceContext';
import type { LiveQuery } from '../queries/liveQueries';
import { buildPersistedKey } from '../queries/persistQueries';
import { watchQuery } from '../queries/snapshots';

export function createFriendshipsQuery({
  firestore,
  userId,
}: SessionContext): LiveQuery<WithId<Friendship>[]> {
  return {
    queryKey: buildPersistedKey('friendships'),
    subscribe: observer =>
      watchQuery<Friendship>(
        query(collection(firestore, 'friendships'), where('member_ids', 'array-contains', userId)),
        observer,
      ),
  };
}
