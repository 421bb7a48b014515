import { QueryClient } from '@tanstack/react-query';
import { hasErrorCode } from '../../../domain/errors';
import { MINUTE_MS } from '../../../domain/time';

const MAX_RETRY_COUNT = 2;

/** Offline, requests fail at once with a named error instead of pausing behind a spinner. */
export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        staleTime: MINUTE_MS,
        retry: (failureCount, error) =>
          failureCount < MAX_RETRY_COUNT && hasErrorCode(error, 'server_unavailable'),
      },
      mutations: { networkMode: 'always' },
    },
  });
}
