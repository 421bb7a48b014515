import { hashKey, keepPreviousData, skipToken, useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { useSession } from '../context/ServicesContext';
import { buildFailureKey, type LiveQuery } from '../services/queries/liveQueries';

export interface LiveResult<Data> {
  /** Undefined until the listener or the device's storage supplies a value. */
  data: Data | undefined;
  /** True while the listener waits to retry. */
  hasFailed: boolean;
}

interface LiveQueryOptions {
  /** Returns the previous key's data until the new key has its own. */
  keepsPreviousData?: boolean;
  /** Discards the cached data when the last component that uses it unmounts. */
  discardsOnUnmount?: boolean;
}

/** Keeps `liveQuery` attached while the component is mounted. Null disables it. */
export function useLiveQuery<Data>(
  liveQuery: LiveQuery<Data> | null,
  options: LiveQueryOptions = {},
): LiveResult<Data> {
  const { liveQueries } = useSession();
  const queryKey = liveQuery?.queryKey ?? ['disabled'];
  const queryHash = hashKey(queryKey);

  const retainQuery = useEffectEvent(() =>
    liveQuery ? liveQueries.retainQuery(liveQuery) : undefined,
  );
  useEffect(() => retainQuery(), [queryHash]);

  const { data } = useQuery<unknown>({
    queryKey,
    queryFn: skipToken,
    ...(options.keepsPreviousData && { placeholderData: keepPreviousData }),
    ...(options.discardsOnUnmount && { gcTime: 0 }),
  });
  const failure = useQuery<boolean>({ queryKey: buildFailureKey(queryKey), queryFn: skipToken });
  return { data: data as Data | undefined, hasFailed: failure.data ?? false };
}
