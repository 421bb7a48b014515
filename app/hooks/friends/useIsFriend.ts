import { useSession } from '../../context/ServicesContext';
import { createFriendshipsQuery } from '../../services/friends/friendshipsQuery';
import { useLiveQuery } from '../useLiveQuery';

export function useIsFriend(partnerId: string | null): boolean {
  const friendships = useLiveQuery(createFriendshipsQuery(useSession())).data ?? [];
  return (
    partnerId !== null &&
    friendships.some(
      ({ state, member_ids }) => state === 'accepted' && member_ids.includes(partnerId),
    )
  );
}
