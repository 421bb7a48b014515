import { hashKey, type QueryClient, type QueryKey } from '@tanstack/react-query';
import { getBackoffDelay } from '../../../domain/backoff';
import type { Unsubscribe } from '../../ports/subscription';
import { observeStore } from '../../redux/store';
import type { AppContext } from '../serviceContext';
import type { Observer } from './snapshots';

/** A Firestore listener whose results are written to the query cache under `queryKey`. */
export interface LiveQuery<Data> {
  queryKey: QueryKey;
  subscribe(observer: Observer<Data>): Unsubscribe;
}

export interface LiveQueryRegistry {
  /**
   * Keeps the listener attached while the app is in the foreground, and retries it with backoff.
   * Callers with equal keys share one listener. Returns the function that releases it.
   */
  retainQuery<Data>(liveQuery: LiveQuery<Data>): Unsubscribe;
  stopAllQueries(): void;
}

interface Registration {
  liveQuery: LiveQuery<unknown>;
  referenceCount: number;
  /** Removes the listener, or cancels its pending retry. */
  detach?: Unsubscribe;
}

/** The cache holds true under this key from a listener's error until its next result. */
export function buildFailureKey(queryKey: QueryKey): QueryKey {
  return ['listenerFailure', ...queryKey];
}

export function createLiveQueryRegistry(
  { ports, store }: AppContext,
  queryClient: QueryClient,
): LiveQueryRegistry {
  const registrations = new Map<string, Registration>();
  let isStopped = false;

  function attachListener(registration: Registration, previousFailureCount: number): void {
    const { queryKey } = registration.liveQuery;
    const failureKey = buildFailureKey(queryKey);
    let failureCount = previousFailureCount;
    registration.detach = registration.liveQuery.subscribe({
      onData(data) {
        failureCount = 0;
        queryClient.setQueryData(queryKey, data);
        if (queryClient.getQueryData(failureKey)) {
          queryClient.setQueryData(failureKey, false);
        }
      },
      onError() {
        failureCount += 1;
        queryClient.setQueryData(failureKey, true);
        registration.detach = ports.clock.setTimer(
          () => attachListener(registration, failureCount),
          getBackoffDelay(failureCount),
        );
      },
    });
  }

  function syncListener(registration: Registration): void {
    registration.detach?.();
    registration.detach = undefined;
    if (!isStopped && store.getState().runtime.isForeground) {
      attachListener(registration, 0);
    }
  }

  const stopObserving = observeStore(
    store,
    state => state.runtime.isForeground,
    () => registrations.forEach(syncListener),
  );

  return {
    retainQuery(liveQuery) {
      const queryHash = hashKey(liveQuery.queryKey);
      const registration: Registration = registrations.get(queryHash) ?? {
        liveQuery,
        referenceCount: 0,
      };
      registration.referenceCount += 1;
      if (registration.referenceCount === 1) {
        registrations.set(queryHash, registration);
        syncListener(registration);
      }
      return () => {
        registration.referenceCount -= 1;
        if (registration.referenceCount === 0) {
          registration.detach?.();
          registrations.delete(queryHash);
        }
      };
    },
    stopAllQueries() {
      isStopped = true;
      stopObserving();
      registrations.forEach(syncListener);
    },
  };
}
