import type { MatchRequest } from '../../../domain/documents/matchRequest';
import { useSession } from '../../context/ServicesContext';
import { createMatchRequestQuery } from '../../services/matching/matchRequestQuery';
import { useLiveQuery } from '../useLiveQuery';

/** Null if the member has never searched, undefined while loading. */
export function useMatchRequest(): MatchRequest | null | undefined {
  return useLiveQuery(createMatchRequestQuery(useSession())).data;
}

export function isSearchRunning(request: MatchRequest | null | undefined, nowMs: number): boolean {
  return request?.state === 'searching' && nowMs < request.expires_at;
}
