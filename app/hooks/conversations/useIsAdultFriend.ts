import { skipToken, useQuery } from '@tanstack/react-query';
import { useServices } from '../../context/ServicesContext';
import { buildPersistedKey } from '../../services/queries/persistQueries';

/** Persisted, so that a photo can be queued offline. An adult is never asked about again. */
export function useIsAdultFriend(friendId: string | null): boolean {
  const { callOperation } = useServices();
  const { data } = useQuery({
    queryKey: buildPersistedKey('isAdult', friendId ?? ''),
    queryFn:
      friendId === null
        ? skipToken
        : async () =>
            (await callOperation('getProfile', { user_id: friendId })).age_group === 'adult',
    staleTime: query => (query.state.data ? Infinity : 0),
  });
  return data ?? false;
}
