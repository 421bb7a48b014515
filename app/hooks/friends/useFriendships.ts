import { useCallback } from 'react';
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

/** Returns undefined until the friendships have loaded. */
export type RelationshipLookup = (partnerId: string | null) => Relationship | undefined;

/** Lets the rows of a list share one subscription. */
export function useRelationshipLookup(): RelationshipLookup {
  const { userId } = useSession();
  const friendships = useFriendships().data;
  const nowMs = useNow(MINUTE_MS);
  return useCallback(
    partnerId => {
      const friendshipId = partnerId === null ? null : getFriendshipId(userId, partnerId);
      const friendship = friendships?.find(({ id }) => id === friendshipId);
      return friendships && getRelationship(friendship, userId, nowMs);
    },
    [friendships, userId, nowMs],
  );
}

export function useRelationship(partnerId: string | null): Relationship | undefined {
  return useRelationshipLookup()(partnerId);
}

/** The number of requests that await the member's answer. */
export function useFriendRequestCount(): number {
  const { userId } = useSession();
  return (useFriendships().data ?? []).filter(
    ({ state, requested_by }) => state === 'pending' && requested_by !== userId,
  ).length;
}
