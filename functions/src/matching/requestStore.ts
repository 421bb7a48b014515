import type { Query, QueryDocumentSnapshot } from 'firebase-admin/firestore';
import type { LanguagePair } from '../../../domain/catalog';
import type { MatchRequest } from '../../../domain/documents/matchRequest';
import type { PairingCandidate } from '../../../domain/pairing';
import { getMatchRequests, type Collection, type Stored } from '../core/collections';
import type { ServerContext } from '../core/context';

/** A match request with the fields that only the server uses. Its owner can read all of them. */
export interface QueuedRequest extends MatchRequest {
  queue_id: string;
  display_name: string;
  /** Null for every intent except language practice. */
  languages: LanguagePair | null;
  /** The owner's own blocks and conversation partners. Never who has blocked the owner. */
  excluded_ids: string[];
}

export type RequestSnapshot = QueryDocumentSnapshot<Stored<QueuedRequest>>;

export interface Candidate extends PairingCandidate {
  display_name: string;
  snapshot: RequestSnapshot;
}

export type CandidatePair = [Candidate, Candidate];

export function getQueuedRequests(context: ServerContext): Collection<QueuedRequest> {
  return getMatchRequests(context) as Collection<QueuedRequest>;
}

export function querySearchingRequests(context: ServerContext): Query<Stored<QueuedRequest>> {
  return getQueuedRequests(context).where('state', '==', 'searching');
}

export function queryQueue(context: ServerContext, queueId: string): Query<Stored<QueuedRequest>> {
  return querySearchingRequests(context).where('queue_id', '==', queueId).orderBy('created_at');
}

export function isSearchRunning(context: ServerContext, request: Stored<MatchRequest>): boolean {
  return request.state === 'searching' && request.expires_at.toMillis() > context.clock.now();
}

/** The update that ends a search. It clears excluded_ids, so no other member's id is retained. */
export function buildFinalState(
  state: Exclude<MatchRequest['state'], 'searching'>,
): Pick<QueuedRequest, 'state' | 'excluded_ids'> {
  return { state, excluded_ids: [] };
}

export function toCandidate(snapshot: RequestSnapshot): Candidate {
  const request = snapshot.data();
  return {
    ...request,
    excluded_ids: new Set(request.excluded_ids),
    created_at: request.created_at.toMillis(),
    expires_at: request.expires_at.toMillis(),
    snapshot,
  };
}
