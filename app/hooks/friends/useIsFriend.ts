import { useFriendships } from './useFriendships';

export function useIsFriend(partnerId: string | null): boolean {
  const friendships = useFriendships().data ?? [];
  return (
    partnerId !== null &&
    friendships.some(
      ({ state, member_ids }) => state === 'accepted' && member_ids.includes(partnerId),
    )
  );
}
