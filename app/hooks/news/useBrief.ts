import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import type { Interest } from '../../../domain/catalog';
import { buildBrief, type Brief } from '../../../domain/news/brief';
import { MINUTE_MS } from '../../../domain/time';
import { useSession } from '../../context/ServicesContext';
import { useIsOnline, useStoreSelector } from '../../redux/hooks';
import { fetchNewsSections } from '../../services/news/fetchNewsSections';
import { buildPersistedKey } from '../../services/queries/persistQueries';

const STALE_TIME_MS = 10 * MINUTE_MS;

interface BriefResult {
  /** Undefined until the server or the device's storage supplies it. Null if it has no articles. */
  brief: Brief | null | undefined;
  error: Error | null;
  /** Rejects if the request fails, and `brief` then keeps its value. */
  refetchBrief(): Promise<unknown>;
}

/** A stale brief is refetched whenever its screen becomes visible or the device reconnects. */
export function useBrief(interests: Interest[]): BriefResult {
  const session = useSession();
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const isForeground = useStoreSelector(state => state.runtime.isForeground);

  const { data, error, refetch } = useQuery({
    queryKey: buildPersistedKey('newsSections'),
    queryFn: () => fetchNewsSections(session),
    staleTime: STALE_TIME_MS,
    enabled: isFocused && isOnline && isForeground,
  });

  return {
    brief: data && buildBrief(interests, data),
    error,
    refetchBrief: () => refetch({ throwOnError: true }),
  };
}
