import { getFriendshipId, type Friendship } from '../../../domain/documents/friendship';
import type { WithId } from '../../../domain/documents/withId';
import { MINUTE_MS } from '../../../domain/time';
import { useSession } from '../../context/ServicesContext';
import { createFriendshipsQuery } from '../../services/friends/friendshipsQuery';
import { getRelationship, type Relationship } from '../../services/friends/relationship';
import { useLiveQuery, type LiveResult } from '../useLiveQuery';
import { useNow } from '../useNow';

/** The member's friendships in every state. */
export function useFriendships(): LiveResult<WithId<Friendship>[]> {
  return useLiveQuery(createFriendshipsQuery(useSession()));
}

/** Undefined until the friendships have loaded. */
export function useRelationship(partnerId: string | null): Relationship | undefined {
  const { userId } = useSession();
  const friendships = useFriendships().data;
  const nowMs = useNow(MINUTE_MS);
  const friendshipId = partnerId === null ? null : getFriendshipId(userId, partnerId);
  const friendship = friendships?.find(({ id }) => id === friendshipId);
  return friendships && getRelationship(friendship, userId, nowMs);
}

/** The number of requests that await the member's answer. */
export function useFriendRequestCount(): number {
  const { userId } = useSession();
  return (useFriendships().data ?? []).filter(
    ({ state, requested_by }) => state === 'pending' && requested_by !== userId,
  ).length;
}
